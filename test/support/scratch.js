const { mkdirSync, mkdtempSync } = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');
const SCRATCH = path.join(ROOT, '.cache/scratch');

/** A new empty folder, which the next `npm test` clears away. */
function scratchFolder() {
  mkdirSync(SCRATCH, { recursive: true });
  return mkdtempSync(SCRATCH + path.sep);
}

module.exports = { ROOT, SCRATCH, scratchFolder };

// Exports the web dashboard, with a service worker so that it opens with no signal.
const { execFileSync } = require('node:child_process');
const { readFileSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const REGISTER = "<script>navigator.serviceWorker.register('/serviceWorker.js')</script>";

const [folder = 'dist', ...flags] = process.argv.slice(2);
const expo = require.resolve('expo/bin/cli');
execFileSync(
  process.execPath,
  [expo, 'export', '--platform', 'web', '--output-dir', folder, ...flags],
  { stdio: 'inherit' },
);

const hashed = readdirSync(folder, { recursive: true })
  .map((file) => `/${file.split(path.sep).join('/')}`)
  .filter((file) => /[\da-f]{32}[^/]*(?<!\.map)$/.test(file));
const worker = readFileSync(path.join(__dirname, 'serviceWorker.js'), 'utf8');
writeFileSync(
  path.join(folder, 'serviceWorker.js'),
  `const FILES = ${JSON.stringify(['/', ...hashed])};\n${worker}`,
);

const page = path.join(folder, 'index.html');
writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTER}</body>`));

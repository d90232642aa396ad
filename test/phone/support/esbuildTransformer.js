// A Jest transformer for precompiled libraries, which only need converting from ESM to CommonJS.
// With a cold cache, Babel spends most of a run on them.
const { transformSync } = require('esbuild');

exports.process = (source, sourcefile) =>
  transformSync(source, { sourcefile, format: 'cjs', loader: 'jsx', jsx: 'automatic' });

const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { appEnvironment, startSupabase } = require('../../support/localSupabase');
const { ROOT } = require('../../support/scratch');
const { serveFolder } = require('../../support/staticServer');

/** Starts Supabase, then builds and serves the app, unless APP_URL names one that is running. */
module.exports = async () => {
  if (process.env.APP_URL) return undefined;
  startSupabase();
  const folder = path.join(ROOT, '.cache/web');
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', folder],
    { cwd: ROOT, env: appEnvironment() },
  );
  const { url, close } = await serveFolder(folder);
  process.env.APP_URL = url;
  return close;
};

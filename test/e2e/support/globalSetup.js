const { TEST_BUILD, exportApp } = require('../../support/builds');
const { appEnvironment, startSupabase } = require('../../support/localSupabase');
const { serveFolder } = require('../../support/staticServer');

/** Starts Supabase, then builds and serves the app, unless APP_URL names one that is running. */
module.exports = async () => {
  if (process.env.APP_URL) return undefined;
  startSupabase();
  exportApp(TEST_BUILD, ['--platform', 'web', '--no-minify'], appEnvironment());
  const { url, close } = await serveFolder(TEST_BUILD);
  process.env.APP_URL = url;
  return close;
};

const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { ROOT } = require('./scratch');

/** Where the browser tests keep the web build that talks to the local Supabase. */
const TEST_BUILD = path.join(ROOT, '.cache/web');

const SETTINGS = /^(BILLING_ADAPTER|NODE_ENV|EXPO_PUBLIC_\w+)$/;

/** The environment of a fresh clone: no server, no billing adapter and no .env. */
function bareEnvironment() {
  const inheritedVariables = Object.entries(process.env).filter(([name]) => !SETTINGS.test(name));
  return {
    ...Object.fromEntries(inheritedVariables),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  };
}

const run = (args, env) => execFileSync(process.execPath, args, { cwd: ROOT, env });

const exportApp = (folder, flags, env = bareEnvironment()) =>
  run([require.resolve('expo/bin/cli'), 'export', '--output-dir', folder, ...flags], env);

/** What `npm run build:web` makes on a fresh clone. */
const buildWebRelease = (folder, flags = []) =>
  run(['scripts/buildWeb.js', folder, ...flags], bareEnvironment());

module.exports = { TEST_BUILD, bareEnvironment, buildWebRelease, exportApp };

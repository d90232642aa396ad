// Starts and describes the Supabase that the CLI runs on this computer.
const { execFileSync } = require('node:child_process');
const { ROOT } = require('./scratch');

/** Runs the CLI. SUPABASE_CLI_FLAGS adds flags to every call, to address a separate instance. */
function cli(args, options) {
  const flags = process.env.SUPABASE_CLI_FLAGS?.split(' ') ?? [];
  return execFileSync('supabase', [...args, ...flags], { cwd: ROOT, encoding: 'utf8', ...options });
}

/** `{ API_URL, DB_URL, ANON_KEY, SERVICE_ROLE_KEY }`. Child processes inherit the answer. */
function supabaseStatus() {
  process.env.SUPABASE_STATUS ??= cli(['status', '-o', 'json']);
  return JSON.parse(process.env.SUPABASE_STATUS);
}

/** Starts Supabase on an empty database with the migrations and the dev seed. */
function startSupabase() {
  cli(['start']);
  cli(['db', 'reset']);
  return supabaseStatus();
}

/** The environment that builds the app against this Supabase, with the billing fake. */
function appEnvironment() {
  const { API_URL, ANON_KEY } = supabaseStatus();
  return {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_SUPABASE_URL: API_URL,
    EXPO_PUBLIC_SUPABASE_KEY: ANON_KEY,
    BILLING_ADAPTER: 'dev/billingFake.js',
  };
}

module.exports = { appEnvironment, cli, startSupabase, supabaseStatus };

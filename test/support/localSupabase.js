// Starts and describes the Supabase that the CLI runs on this computer.
const { execFileSync, spawnSync } = require('node:child_process');
const { startMailSink } = require('./mailSink');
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

/** Where the mail sink listens, and how functions reach this computer from where they run. */
function network() {
  const containers = spawnSync('docker', ['info'], { stdio: 'ignore' }).status === 0;
  if (!containers) return { sinkHost: '127.0.0.1', secrets: { SMTP_HOST: '127.0.0.1' } };
  return {
    // Only Docker Desktop forwards containers to loopback.
    sinkHost: process.platform === 'linux' ? '0.0.0.0' : '127.0.0.1',
    secrets: {
      SMTP_HOST: 'host.docker.internal',
      PORTAL_URL: 'http://127.0.0.1:54321/functions/v1/portal',
    },
  };
}

/**
 * Starts Supabase afresh: the current functions with any further `secrets`, an empty database with
 * the migrations and the dev seed, and a sink for the functions' e-mail.
 */
function startSupabase(secrets) {
  const { sinkHost, secrets: addresses } = network();
  cli(['stop']);
  startMailSink(sinkHost, (port) => {
    const mail = { SMTP_PORT: String(port), SMTP_FROM: 'mail@ridgebook.example' };
    const env = { ...process.env, ...addresses, ...mail, ...secrets };
    cli(['start'], { env });
    cli(['db', 'reset'], { env });
    return supabaseStatus().API_URL;
  });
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

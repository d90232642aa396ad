// Starts and describes the Supabase that the CLI runs on this computer.
const { execFileSync, spawnSync } = require('node:child_process');
const { bareEnvironment } = require('./builds');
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

// How an empty Supabase is started, where the mail sink listens, and how functions reach this computer.
const IN_DOCKER = {
  start: ['start'],
  // Only Docker Desktop forwards containers to loopback.
  sinkHost: process.platform === 'linux' ? '0.0.0.0' : '127.0.0.1',
  secrets: {
    SMTP_HOST: 'host.docker.internal',
    PORTAL_URL: 'http://127.0.0.1:54321/functions/v1/portal',
  },
};
const ON_HOST = {
  start: ['db', 'reset'],
  sinkHost: '127.0.0.1',
  secrets: { SMTP_HOST: '127.0.0.1' },
};

/**
 * Starts Supabase afresh: the current functions with any further `secrets`, an empty database with
 * the migrations and the dev seed, and a sink for the functions' e-mail.
 */
function startSupabase(secrets) {
  const setup =
    spawnSync('docker', ['info'], { stdio: 'ignore' }).status === 0 ? IN_DOCKER : ON_HOST;
  cli(['stop', '--no-backup']);
  startMailSink(setup.sinkHost, (port) => {
    const mail = { SMTP_PORT: String(port), SMTP_FROM: 'Ridgebook <mail@ridgebook.example>' };
    cli(setup.start, { env: { ...process.env, ...setup.secrets, ...mail, ...secrets } });
    return supabaseStatus().API_URL;
  });
  const status = supabaseStatus();
  const warmUpScript = require.resolve('./warmUpSupabase');
  execFileSync(process.execPath, [warmUpScript, status.API_URL, status.SERVICE_ROLE_KEY]);
  return status;
}

/** The environment that builds the app against this Supabase, with the billing fake. */
function appEnvironment() {
  const { API_URL, ANON_KEY } = supabaseStatus();
  return {
    ...bareEnvironment(),
    EXPO_PUBLIC_SUPABASE_URL: API_URL,
    EXPO_PUBLIC_SUPABASE_KEY: ANON_KEY,
    BILLING_ADAPTER: 'dev/billingFake.js',
  };
}

module.exports = { appEnvironment, cli, startSupabase, supabaseStatus };

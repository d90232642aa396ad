// npm run dev [-- expo's flags]: the app on a fresh local Supabase, with the demo company and the
// billing fake.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { appEnvironment, startSupabase } from '../test/support/localSupabase';
import { MAIL } from '../test/support/mailSink';
import { seedDemoCompany } from './demo/company';
import { LOGINS } from './logins';

async function main(flags) {
  console.log('Starting Supabase with a fresh demo company…');
  startSupabase({ DASHBOARD_URL: 'http://localhost:8081' });
  await seedDemoCompany(LOGINS);
  console.table(LOGINS);
  console.log(`Invitations and documents are mailed to ${path.relative('.', MAIL)}.`);

  const expo = [require.resolve('expo/bin/cli'), 'start', '--web', ...flags];
  const { status } = spawnSync(process.execPath, expo, { stdio: 'inherit', env: appEnvironment() });
  process.exit(status ?? 1);
}

main(process.argv.slice(2));

import path from 'node:path';
import { openStore } from '../../../src/shared/db/store';
import { nodeDevice } from '../device';
import { scratchFolder } from '../scratch';
import { openNodeSqlite } from '../sqlite';

export class PowerCut extends Error {}

/**
 * A device whose clock can be set and whose power can fail. `stepsLeft` counts down with each
 * database statement and each request; at zero nothing works until `restart`.
 */
export async function fragilePhone(account, { name, clockErrorMs }) {
  const folder = scratchFolder();
  const phone = { ...account, name, clockErrorMs, folder, stepsLeft: Infinity };
  let sqlite;

  phone.step = () => {
    phone.stepsLeft -= 1;
    if (phone.stepsLeft < 0) throw new PowerCut();
  };

  // A dead phone's open transaction is rolled back, as SQLite does when it next opens the file.
  const fragile =
    (call) =>
    async (statement, ...rest) => {
      if (statement !== 'rollback') phone.step();
      return call(statement, ...rest);
    };

  phone.close = () => sqlite?.close();

  phone.restart = async () => {
    await phone.close();
    phone.stepsLeft = Infinity;
    sqlite = openNodeSqlite(path.join(folder, 'ridgebook.db'));
    phone.device = await nodeDevice({
      folder,
      database: ':memory:',
      sqlite: { exec: fragile(sqlite.exec), all: fragile(sqlite.all), run: fragile(sqlite.run) },
      supabase: account.supabase,
      now: () => Date.now() + phone.clockErrorMs,
    });
    // The process never really dies, so waiting for the disk would only slow the run.
    await sqlite.exec('pragma synchronous = off');
    if (phone.store) phone.store = await openStore(phone.device, phone.store.membership);
  };

  await phone.restart();
  return phone;
}

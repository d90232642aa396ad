import { AMONG } from '../db/caches/accountRows';
import { decodeRows, putLists, rowOf } from '../db/rows';
import { tables } from '../db/tables';
import { releaseWaitingFor } from './refusals';
import { localKeys } from './wire';

/**
 * A row with a queued edit keeps that edit and takes only what the server owns, such as its number.
 * The server's version goes beside the edit, for Discard.
 */
async function keepBesideEdit(tx, name, keys, values) {
  const { columns } = tables[name];
  const theirs = rowOf(keys, values);
  const mine = (await tx.first(`select * from {${name}} where id = ?`, [theirs.id])) ?? theirs;
  const merged = keys.map((key) => (columns[key]?.serverOwned ? theirs : mine)[key]);
  await tx.run('update {outbox} set previous = ? where entityId = ? and entity = ?', [
    JSON.stringify(decodeRows(name, [theirs])[0]),
    theirs.id,
    name,
  ]);
  return merged;
}

async function mergeWithOutbox(tx, name, keys, rows) {
  const ids = rows.map((values) => values[keys.indexOf('id')]);
  await releaseWaitingFor(tx, [name, ...ids]);
  const queued = await tx.all(
    `select distinct entityId from {outbox} where entityId ${AMONG} and entity = ?`,
    [JSON.stringify(ids), name],
  );
  const merged = [...rows];
  for (const { entityId } of queued) {
    const at = ids.indexOf(entityId);
    merged[at] = await keepBesideEdit(tx, name, keys, rows[at]);
  }
  return merged;
}

/** Stores the tables of one reply. Those that this version does not know are passed over. */
export async function storePage(tx, page) {
  const anyQueued = await tx.first('select 1 from {outbox} limit 1');
  for (const [name, { columns, rows }] of Object.entries(page)) {
    if (!tables[name]) continue;
    const keys = localKeys(name, columns);
    await putLists(tx, name, keys, anyQueued ? await mergeWithOutbox(tx, name, keys, rows) : rows);
  }
  if (page.workspaces) {
    await tx.run('update memberships set name = (select name from {workspaces}) where key = ?', [
      tx.membership.key,
    ]);
  }
}

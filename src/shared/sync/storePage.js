import { AMONG } from '../db/caches/accountRows';
import { decodeRows, putColumns, putRows, rowAt } from '../db/rows';
import { tables } from '../db/tables';
import { releaseWaitingFor } from './refusals';
import { localColumns } from './wire';

/**
 * A row with a queued edit keeps that edit and takes only what the server owns, such as its number.
 * The server's version goes beside the edit, for Discard.
 */
async function keepBesideEdit(tx, name, theirs) {
  const merged = (await tx.get(name, theirs.id)) ?? theirs;
  for (const [key, { serverOwned }] of Object.entries(tables[name].columns)) {
    if (serverOwned) merged[key] = theirs[key];
  }
  await putRows(tx, name, [merged]);
  await tx.run('update {outbox} set previous = ? where entityId = ? and entity = ?', [
    JSON.stringify(theirs),
    theirs.id,
    name,
  ]);
}

/** Deals with the rows that have a queued edit, and resolves to the columns of the others. */
async function withoutQueued(tx, name, columns) {
  const found = await tx.all(
    `select entityId from {outbox} where entityId ${AMONG} and entity = ?`,
    [JSON.stringify(columns.id), name],
  );
  const queued = new Set(found.map(({ entityId }) => columns.id.indexOf(entityId)));
  for (const at of queued)
    await keepBesideEdit(tx, name, ...decodeRows(name, [rowAt(columns, at)]));

  const others = (column) =>
    Array.isArray(column) ? column.filter((_, at) => !queued.has(at)) : column;
  return Object.fromEntries(Object.entries(columns).map(([key, column]) => [key, others(column)]));
}

/** Stores the tables of one reply. Those that this version does not know are passed over. */
export async function storePage(tx, page) {
  const anyQueued = await tx.first('select 1 from {outbox} limit 1');
  for (const name of Object.keys(tables).filter((known) => page[known])) {
    const columns = localColumns(name, page[name]);
    if (anyQueued) await releaseWaitingFor(tx, [name, ...columns.id]);
    await putColumns(tx, name, anyQueued ? await withoutQueued(tx, name, columns) : columns);
  }
  if (page.workspaces) {
    await tx.run('update memberships set name = (select name from {workspaces}) where key = ?', [
      tx.membership.key,
    ]);
  }
}

import { UNSENT } from '../media/uploadQueue';
import { syncValues } from './syncValues';

/**
 * Takes the newest entry out of the queue if it is an unlogged edit of the same row, saved alone.
 * So a run of them, such as the strokes on a photo, goes up as one.
 */
const takeSuperseded = (tx, table, row, madeOnFree) =>
  tx.first(
    `delete from {outbox} as o
     where seq = (select max(seq) from {outbox}) and entity = ? and entityId = ? and madeOnFree = ?
       and activity is null and baseEditedAt is not null and lastError is null
       and not exists (select 1 from {outbox} where groupId = o.groupId and seq < o.seq)
     returning previous, baseEditedAt`,
    [table.name, row.id, madeOnFree],
  );

/**
 * Queues one row change for the server, inside the transaction that made it. `previous` is the row
 * as it stood before, and later the server's version: what Discard restores.
 */
export async function queueChange(tx, { id, groupId, table, row, previous, activity, madeOnFree }) {
  const synced = (source) =>
    JSON.stringify(Object.fromEntries(Object.keys(table.columns).map((key) => [key, source[key]])));
  const superseded = previous && !activity && (await takeSuperseded(tx, table, row, madeOnFree));
  const base = superseded || {
    previous: previous && synced(previous),
    baseEditedAt: previous && previous.editedAt,
  };
  await tx.run(
    `insert into {outbox}
       (id, groupId, entity, entityId, op, payload, activity, previous, baseEditedAt, madeOnFree)
     values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      groupId,
      table.name,
      row.id,
      row.deletedAt ? 'delete' : 'upsert',
      synced(row),
      activity && JSON.stringify(activity),
      base.previous,
      base.baseEditedAt,
      madeOnFree,
    ],
  );
}

/** How many records the server lacks in whole or part. A photo counts once, with all its files. */
export async function unsentCount(reader) {
  const { count } = await reader.first(
    `select count(*) as count from (
       select entityId from {outbox} where entity != 'files'
       union select f.ownerId from {files} f where ${UNSENT})`,
  );
  return count;
}

/**
 * The last entry that may go up, or 0 if none is waiting. Without sync that is the end of the work
 * queued before this device learned of the downgrade.
 */
export async function lastSendable(reader, access) {
  if (access.status !== 'active') return 0;
  const last = await reader.first(
    `select seq from {outbox} where lastError is null and (? or not madeOnFree or seq <= ?)
     order by seq desc limit 1`,
    [access.syncs, await syncValues(reader).getValue('lastBeforeDowngrade')],
  );
  return last?.seq ?? 0;
}

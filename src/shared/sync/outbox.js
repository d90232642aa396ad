/**
 * Queues one row change for the server, inside the transaction that made it. `previous` is the row
 * as it stood before, so the oldest entry for a row holds what Discard restores.
 */
export function queueChange(tx, { id, groupId, table, row, previous, activity, madeOnFree }) {
  const synced = (source) =>
    JSON.stringify(Object.fromEntries(Object.keys(table.columns).map((key) => [key, source[key]])));
  return tx.run(
    `insert into {outbox} (id, groupId, entity, entityId, op, payload, activity, previous, madeOnFree)
     values (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      groupId,
      table.name,
      row.id,
      row.deletedAt ? 'delete' : 'upsert',
      synced(row),
      activity && JSON.stringify(activity),
      previous && synced(previous),
      madeOnFree,
    ],
  );
}

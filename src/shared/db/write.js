// The one write path: check plan and role, then write the row, its outbox entry and its activity
// entry, all inside the caller's transaction.
import { LIMITS } from '#invoicing/limits.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { readAccess } from '../access/access';
import { checkWrite } from '../access/checkWrite';
import { queueChange } from '../sync/outbox';
import { putRows } from './rows';
import { tables } from './tables';
import { checkRow, sameValue, storable } from './validate';

const blankRow = (table) =>
  Object.fromEntries(
    Object.entries(table.stored).map(([key, type]) => [key, type.initial ?? null]),
  );

const isReady = (table, row) => Boolean(row) && (table.ready?.(row) ?? true);

/** An edit is always later than the version that it was made on, whatever the clock says. */
const after = (earlier, now) =>
  now > earlier ? now : new Date(Date.parse(earlier) + 1).toISOString();

function activityOf(table, row, queued, { action, label, amount = null, log = true }) {
  if (!log || !table.label) return null;
  const fullLabel = label ?? table.label(row);
  return {
    action: action ?? (row.deletedAt ? 'deleted' : queued ? 'edited' : 'created'),
    label: fullLabel && Array.from(fullLabel).slice(0, LIMITS.name).join(''),
    amount,
  };
}

/**
 * `tx` with `insert`, `update`, `save` and `remove`, each resolving to the row as written. Their
 * last argument words the activity entry: `{ action, label, amount }`, or `{ log: false }`.
 */
export async function writerOn(tx) {
  const access = await readAccess(tx);
  const groupId = tx.newId();

  async function commit(table, row, before, wording = {}) {
    const queued = isReady(table, before) ? before : null;
    checkRow(table, row, queued);
    // Finishing a held row is never refused: it was checked when it began.
    if (!before || queued) await checkWrite(tx, access, table, row, before);
    await putRows(tx, table.name, [row]);
    if (!isReady(table, row)) return row;

    const id = tx.newId();
    const activity = activityOf(table, row, queued, wording);
    await queueChange(tx, {
      id,
      groupId,
      table,
      row,
      previous: queued,
      activity,
      madeOnFree: !access.syncs,
    });
    if (activity) {
      const entry = { id, createdAt: row.editedAt, createdBy: tx.memberId, editedAt: row.editedAt };
      await putRows(tx, 'activity_entries', [
        { ...entry, ...activity, entityType: table.name, entityId: row.id },
      ]);
    }
    return row;
  }

  function insert(name, values, wording) {
    const now = tx.now();
    const stamps = { id: tx.newId(), createdAt: now, createdBy: tx.memberId, editedAt: now };
    return commit(
      tables[name],
      { ...blankRow(tables[name]), ...stamps, ...storable(values) },
      null,
      wording,
    );
  }

  async function update(name, id, values, wording) {
    const before = await tx.get(name, id);
    if (!before) throw new Refusal(t('common.error.gone'));
    const changes = storable(values);
    if (Object.keys(changes).every((key) => sameValue(changes[key], before[key]))) return before;
    const row = { ...before, ...changes, editedAt: after(before.editedAt, tx.now()) };
    return commit(tables[name], row, before, wording);
  }

  return {
    ...tx,
    access,
    insert,
    update,
    /** Updates the row with `values.id` if there is one, and inserts otherwise. */
    save: async (name, values, wording) =>
      (await tx.get(name, values.id))
        ? update(name, values.id, values, wording)
        : insert(name, values, wording),
    remove: (name, id, wording) => update(name, id, { deletedAt: tx.now() }, wording),
  };
}

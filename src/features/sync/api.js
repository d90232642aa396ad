import { differingFields, dismissNotices, listNotices } from '../../shared/sync/notices';
import { entriesBoundTo } from '../../shared/sync/refusals';
import { saveDocument } from '../documents/api';

// One entry stands for each refused record: what merely waits for it is left out.
const REFUSED = `
  from {outbox} o where lastError is not null
    and not exists (select 1 from {outbox} where groupId = o.groupId and seq < o.seq)
    and not exists (select 1 from {outbox}
      where entityId = o.entityId and entity = o.entity and seq < o.seq and lastError is not null)
    and not exists (select 1 from {outbox} where entityId != o.entityId and groupId != o.groupId
      and entityId = iif(o.entity = 'files', o.payload ->> 'ownerId', o.waitsFor))`;

const POINTERS = { clientId: 'clients', projectId: 'projects', assigneeId: 'members' };

/** `{ refused, notices }`: what needs the user's attention. */
export const countProblems = (reader) =>
  reader.first(
    `select (select count(*) ${REFUSED}) as refused,
       (select count(*) from {sync_notices} where kind != 'contested') as notices`,
  );

/** How many records of each table are waiting to go up. Files are counted with the uploads. */
export const countWaiting = (reader) =>
  reader.all(
    `select entity, count(*) as count from (
       select entity, min(seq) as seq from {outbox}
       where lastError is null and entity != 'files' group by entityId)
     group by entity order by min(seq)`,
  );

async function nameOf(reader, entity, row) {
  const own = row.name ?? row.title ?? row.number ?? row.provisionalNumber ?? row.vendor;
  if (own) return own;
  const owner =
    (await reader.get('documents', row.documentId)) ??
    (await reader.get('inventory_items', entity === 'inventory_prices' ? row.id : row.itemId)) ??
    (await reader.get('projects', row.projectId)) ??
    (await reader.get('clients', row.clientId));
  return owner && nameOf(reader, null, owner);
}

/** `{ entity, row, name }`, where `name` is the row's own or that of what it belongs to. */
const recordOf = async (reader, entity, row) => ({
  entity,
  row,
  name: await nameOf(reader, entity, row),
});

const queuedRecord = (reader, { entity, payload }) => recordOf(reader, entity, JSON.parse(payload));

export async function listRefused(reader, { limit = -1, offset = 0 } = {}) {
  const entries = await reader.all(`select * ${REFUSED} order by seq limit ? offset ?`, [
    limit,
    offset,
  ]);
  return Promise.all(
    entries.map(async (entry) => ({
      groupId: entry.groupId,
      reason: entry.lastError,
      record: await queuedRecord(reader, entry),
    })),
  );
}

/** What stands or falls with a refused save, and so what can be done about it. */
export async function readRefusedSave(reader, groupId) {
  const entries = await entriesBoundTo(reader, groupId);
  const records = entries.filter(({ entity }) => entity !== 'files');
  const capture = records.find((entry) => entry.entity === 'evidence' && entry.irreplaceable);
  const movable = await reader.all(
    `select entityId from {outbox} where lastError is not null and entity = 'evidence'
       and baseEditedAt is null and payload ->> 'projectId' = ?`,
    [capture ? JSON.parse(capture.payload).projectId : null],
  );
  const payments = records.filter(({ entity }) => entity === 'payments');
  return {
    followers: Math.max(new Set(records.map(({ entityId }) => entityId)).size - 1, 0),
    discardable: !entries.some((entry) => entry.irreplaceable),
    evidenceIds: movable.map(({ entityId }) => entityId),
    payments: await Promise.all(payments.map((entry) => queuedRecord(reader, entry))),
  };
}

async function shownValue(reader, key, value) {
  if (!POINTERS[key]) return value;
  const target = await reader.get(POINTERS[key], value);
  return target?.name ?? target?.email ?? null;
}

async function describeNotice(reader, notice) {
  const { entity, mine, theirs } = notice;
  const keys = theirs ? differingFields(entity, mine, theirs) : [];
  const fields = [];
  // `done` says as much as its time does.
  for (const key of keys.filter((each) => each !== 'doneAt')) {
    fields.push({
      key,
      mine: await shownValue(reader, key, mine[key]),
      theirs: await shownValue(reader, key, theirs[key]),
    });
  }
  return { ...notice, fields, record: await recordOf(reader, entity, theirs ?? mine) };
}

export const listDescribedNotices = async (reader, page) =>
  Promise.all((await listNotices(reader, page)).map((notice) => describeNotice(reader, notice)));

/** Puts back the fields `keys` of a lost edit, as a new edit that is subject to every rule. */
export async function restoreLostEdit(store, { id, entity, entityId, mine }, keys) {
  const values = Object.fromEntries(
    keys.flatMap((key) => (key === 'done' ? [key, 'doneAt'] : key)).map((key) => [key, mine[key]]),
  );
  if (entity === 'documents') await saveDocument(store, { id: entityId, ...values });
  else await store.write((tx) => tx.update(entity, entityId, values));
  await dismissNotices(store, id);
}

// A refused save stays in the outbox with its reason, until its cause changes or the user decides.
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { readAccess } from '../access/access';
import { AMONG } from '../db/caches/accountRows';
import { putRows } from '../db/rows';
import { tables } from '../db/tables';
import { noteUndone } from './notices';
import { lastSendable } from './outbox';
import { deleteFileRows, finishPurge } from './purge';

const RELEASE = 'update {outbox} set lastError = null, waitsFor = null where lastError is not null';

// These pass once something else happens, so they are no reason to undo anything.
const WORTH_WAITING = ['parent', 'plan'];

/** A condition on {outbox}: the entry holds what must never be thrown away. */
const IRREPLACEABLE = `(entity = 'payments' or (entity = 'evidence' and baseEditedAt is null)
  or (entity = 'files' and payload ->> 'variant' = 'original'))`;

/**
 * The entries of a save, and of every save that stands or falls with it: later changes to its rows,
 * and whatever points to a row that it creates.
 */
export const entriesBoundTo = (reader, groupId) =>
  reader.all(
    `with recursive bound (groupId) as (
       select ? union
       select later.groupId from bound join {outbox} o using (groupId) join {outbox} later
         on later.entityId = o.entityId and later.entity = o.entity and later.seq > o.seq
       union
       select later.groupId from bound join {outbox} o using (groupId) join {outbox} later
         on later.waitsFor = o.entityId and later.lastError is not null and later.entityId != o.entityId
       where o.baseEditedAt is null)
     select *, ${IRREPLACEABLE} as irreplaceable from {outbox}
     where groupId in bound order by seq`,
    [groupId],
  );

/** Deletes a row and those of its files that the server has. Resolves to the files' local paths. */
async function deleteRowWithSyncedFiles(tx, entity, entityId) {
  await tx.run(`delete from {${entity}} where id = ?`, [entityId]);
  const condition = "ownerTable = ? and ownerId = ? and coalesce(syncState, 'synced') = 'synced'";
  return deleteFileRows(tx, condition, [entity, entityId]);
}

/** Takes entries back, newest first. Resolves to the paths of the files that no row needs now. */
async function undo(tx, entries) {
  const paths = [];
  for (const { seq, id, entity, entityId, previous } of [...entries].reverse()) {
    await tx.run('delete from {outbox} where seq = ?', [seq]);
    await tx.run('delete from {activity_entries} where id = ?', [id]);
    if (previous) await putRows(tx, entity, [JSON.parse(previous)]);
    else if (entity === 'files') paths.push(...(await deleteFileRows(tx, 'id = ?', [entityId])));
    else paths.push(...(await deleteRowWithSyncedFiles(tx, entity, entityId)));
  }
  return paths;
}

/** Records the server's refusal of one save, or undoes the save if its tables ask for that. */
export async function keepRefusal(tx, { id, code, message, waitsFor }) {
  const entries = await tx.all('select * from {outbox} where groupId = ? order by seq', [id]);
  if (!entries.length) return;
  const undoes = entries.every(({ entity }) => tables[entity].undoWhenRefused);
  if (undoes && !WORTH_WAITING.includes(code)) {
    await undo(tx, entries);
    await noteUndone(tx, entries[0], message);
    return;
  }
  await tx.run('update {outbox} set lastError = ?, waitsFor = ? where groupId = ?', [
    message,
    waitsFor ?? entries[0].entityId,
    id,
  ]);
}

export const releaseAll = (tx) => tx.run(RELEASE);

/** Lets the saves go again that wait for one of `causes`: ids of rows, or names of tables. */
export const releaseWaitingFor = (tx, causes) =>
  tx.run(`${RELEASE} and waitsFor ${AMONG}`, [JSON.stringify(causes)]);

async function release(tx, groupId) {
  const seqs = (await entriesBoundTo(tx, groupId)).map((entry) => entry.seq);
  await tx.run(`${RELEASE} and seq ${AMONG}`, [JSON.stringify(seqs)]);
}

export const retrySave = (store, groupId) => store.transaction((tx) => release(tx, groupId));

/** Throws away a refused save with all that is bound to it, and puts back the server's versions. */
export async function discardSave(store, groupId) {
  const paths = await store.transaction(async (tx) => {
    const entries = await entriesBoundTo(tx, groupId);
    if (entries.some((entry) => entry.irreplaceable)) throw new Refusal(t('sync.refused.kept'));
    // One that is still on its way may yet be accepted, or turn out to need this one.
    if (await lastSendable(tx, await readAccess(tx))) {
      throw new Refusal(t('sync.refused.syncFirst'));
    }
    return undo(tx, entries);
  });
  await finishPurge(store, paths);
}

/** Puts evidence that the server has never accepted into another project, and lets it go again. */
export const moveUnsentEvidence = (store, evidenceIds, projectId) =>
  store.transaction(async (tx) => {
    const params = [projectId, JSON.stringify(evidenceIds)];
    await tx.run(`update {evidence} set projectId = ? where id ${AMONG}`, params);
    await tx.run(
      `update {outbox} set payload = json_set(payload, '$.projectId', ?)
       where entity = 'evidence' and entityId ${AMONG}`,
      params,
    );
    await releaseAll(tx);
  });

import { readAccess } from '../access/access';
import { AMONG } from '../db/caches/accountRows';
import { callRpc } from '../server/callServer';
import { dropContested } from './notices';
import { lastSendable } from './outbox';
import { keepRefusal } from './refusals';
import { syncValues } from './syncValues';
import { serverRow } from './wire';

const MOST_ENTRIES = 500;
const MOST_BYTES = 400_000;
const LEAST_BYTES = 16_000;

/** The next whole saves, oldest first, until they fill `room` bytes. */
async function readBatch(store, lastSeq, room) {
  const candidates = await store.all(
    `select groupId, length(payload) as size from {outbox}
     where lastError is null and seq <= ? order by seq limit ?`,
    [lastSeq, MOST_ENTRIES],
  );
  const groupIds = new Set();
  let bytes = 0;
  for (const { groupId, size } of candidates) {
    groupIds.add(groupId);
    bytes += size;
    if (bytes >= room) break;
  }
  const entries = await store.all(
    `select seq, id, groupId, entity, payload, baseEditedAt, activity, madeOnFree from {outbox}
     where groupId ${AMONG} order by seq`,
    [JSON.stringify([...groupIds])],
  );
  return { saves: savesOf(entries), bytes };
}

function savesOf(entries) {
  const saves = new Map();
  for (const { seq, id, groupId, entity, payload, baseEditedAt, activity, madeOnFree } of entries) {
    if (!saves.has(groupId)) {
      saves.set(groupId, { id: groupId, imported: Boolean(madeOnFree), changes: [] });
    }
    saves.get(groupId).changes.push({
      id,
      sequence: seq,
      table: entity,
      row: serverRow(entity, JSON.parse(payload)),
      base: baseEditedAt,
      activity: JSON.parse(activity),
    });
  }
  return [...saves.values()];
}

const idsOf = (saves) => JSON.stringify(saves.map((save) => save.id));

const countAttempt = (tx, saves) =>
  tx.run(`update {outbox} set attempts = attempts + 1 where groupId ${AMONG}`, [idsOf(saves)]);

async function send(store, deviceId, { saves, bytes }) {
  try {
    return await callRpc(store.supabase, 'push_changes', {
      p_workspace_id: store.workspaceId,
      p_device_id: deviceId,
      p_sent_at: store.now(),
      p_saves: saves,
    });
  } catch (error) {
    // Its size may be the cause, so batches stay smaller until the queue is empty.
    if (error.code === 'timeout' || error.code === 'server') {
      await store.transaction(async (tx) => {
        await countAttempt(tx, saves);
        await syncValues(tx).setValue('batchBytes', Math.max(bytes / 4, LEAST_BYTES));
      });
    }
    throw error;
  }
}

async function settle(tx, saves, refused) {
  const refusedIds = new Set(refused.map((refusal) => refusal.id));
  const done = saves.filter((save) => !refusedIds.has(save.id));
  await dropContested(
    tx,
    done.map((save) => save.id),
  );
  await tx.run(`delete from {outbox} where groupId ${AMONG}`, [idsOf(done)]);
  await countAttempt(tx, refused);
  // Newest first, which is the order to undo them in.
  for (const refusal of [...refused].reverse()) await keepRefusal(tx, refusal);
}

/** Sends what is waiting in the outbox. Resolves to whether a document now awaits its number. */
export async function push(store, deviceId) {
  const lastSeq = await lastSendable(store, await readAccess(store));
  if (!lastSeq) return false;
  const reduced = await syncValues(store).getValue('batchBytes');
  const nextBatch = () => readBatch(store, lastSeq, reduced ?? MOST_BYTES);

  let unnumbered = false;
  for (let batch = await nextBatch(); batch.saves.length; batch = await nextBatch()) {
    const reply = await send(store, deviceId, batch);
    await store.transaction((tx) => settle(tx, batch.saves, reply.refused));
    unnumbered = reply.unnumbered;
  }
  if (reduced) await store.transaction((tx) => syncValues(tx).setValue('batchBytes', null));
  return unnumbered;
}

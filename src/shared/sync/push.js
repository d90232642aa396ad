import { readAccess } from '../access/access';
import { AMONG } from '../db/caches/accountRows';
import { callRpc } from '../server/callServer';
import { lastSendable } from './outbox';
import { keepRefusal } from './refusals';
import { serverRow } from './wire';

const BATCH_ENTRIES = 500;
const BATCH_BYTES = 500_000;

/** The next whole saves, oldest first. A batch that keeps failing shrinks, down to one save. */
async function readBatch(store, lastSeq) {
  const candidates = await store.all(
    `select groupId, attempts, length(payload) as bytes from {outbox}
     where lastError is null and seq <= ? order by seq limit ?`,
    [lastSeq, BATCH_ENTRIES],
  );
  if (!candidates.length) return [];

  const groupIds = new Set();
  let room = BATCH_BYTES / 4 ** candidates[0].attempts;
  for (const { groupId, bytes } of candidates) {
    groupIds.add(groupId);
    room -= bytes;
    if (room <= 0) break;
  }
  return store.all(
    `select seq, id, groupId, entity, payload, baseEditedAt, activity, madeOnFree from {outbox}
     where groupId ${AMONG} order by seq`,
    [JSON.stringify([...groupIds])],
  );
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

async function send(store, deviceId, saves) {
  try {
    return await callRpc(store.supabase, 'push_changes', {
      p_workspace_id: store.workspaceId,
      p_device_id: deviceId,
      p_sent_at: store.now(),
      p_saves: saves,
    });
  } catch (error) {
    if (error.code === 'timeout' || error.code === 'server') {
      await store.transaction((tx) =>
        tx.run(`update {outbox} set attempts = attempts + 1 where groupId ${AMONG}`, [
          idsOf(saves),
        ]),
      );
    }
    throw error;
  }
}

async function settle(tx, saves, refused) {
  const refusedIds = new Set(refused.map((refusal) => refusal.id));
  const done = saves.filter((save) => !refusedIds.has(save.id));
  await tx.run(`delete from {outbox} where groupId ${AMONG}`, [idsOf(done)]);
  await tx.run('update {outbox} set attempts = attempts / 2 where attempts > 0');
  // Newest first, which is the order to undo them in.
  for (const refusal of [...refused].reverse()) await keepRefusal(tx, refusal);
}

/** Sends what is waiting in the outbox. Resolves to whether a document now awaits its number. */
export async function push(store, deviceId) {
  const lastSeq = await lastSendable(store, await readAccess(store));
  let unnumbered = false;
  for (;;) {
    const saves = savesOf(await readBatch(store, lastSeq));
    if (!saves.length) return unnumbered;
    const reply = await send(store, deviceId, saves);
    await store.transaction((tx) => settle(tx, saves, reply.refused));
    unnumbered = reply.unnumbered;
  }
}

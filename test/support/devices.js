import { randomUUID } from 'node:crypto';
import { installWorkspace } from '../../src/features/workspaces/api';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { serverRow } from '../../src/shared/sync/wire';
import { newClient } from './accounts';
import { nodeDevice } from './device';

/** The same account signed in on a new device, which has not synced yet. */
export async function blankDevice({ login, user, store }, { fetch, ...parts } = {}) {
  const supabase = newClient({ fetch });
  const { error } = await supabase.auth.signInWithPassword(login);
  if (error) throw error;
  const device = await nodeDevice({ supabase, ...parts });
  const rows = {
    workspace: await store.get('workspaces', store.workspaceId),
    member: await store.get('members', store.memberId),
  };
  return { login, user, supabase, device, store: await installWorkspace(device, rows) };
}

/** The same account on a second device, both in sync. It has the shape that `newOwner` gives. */
export async function secondDevice(owner, options) {
  await syncOnce(owner.store);
  const second = await blankDevice(owner, options);
  await syncOnce(second.store);
  return second;
}

/**
 * Pushes one row (camelCase) past the app's own checks, as a tampered device would. Resolves to the
 * refusal `{ code, message }`, or null if it was accepted.
 */
export async function pushRaw(supabase, workspaceId, table, row, { imported = false } = {}) {
  const now = new Date().toISOString();
  const change = {
    id: randomUUID(),
    sequence: 1,
    table,
    row: serverRow(table, { id: randomUUID(), createdAt: now, ...row, editedAt: now }),
    base: row.editedAt ?? null,
  };
  const { data, error } = await supabase.rpc('push_changes', {
    p_workspace_id: workspaceId,
    p_device_id: randomUUID(),
    p_sent_at: now,
    p_saves: [{ id: randomUUID(), imported, changes: [change] }],
  });
  return error ?? data.refused[0] ?? null;
}

export async function syncInOrder(...devices) {
  for (const { store } of devices) await syncOnce(store);
}

/** One column of a device's table, sorted. */
export const columnOf = async (store, table, column) =>
  (await store.all(`select ${column} from {${table}} order by 1`)).map((row) => row[column]);

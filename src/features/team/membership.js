// What a person does about their own place in a workspace. Most of it also runs outside one.
import { readStanding } from '../../shared/access/access';
import { deviceValues } from '../../shared/db/values';
import { callRpc } from '../../shared/server/callServer';
import { adoptRemoval } from '../../shared/sync/place';
import { whileSignedIn } from '../../shared/sync/signedIn';
import { installWorkspace } from '../workspaces/api';

const USED_CODE = 'usedInvitationCode';

/** Accepts an invitation and resolves to the workspace's store on this device. */
export async function joinWorkspace(device, { code, name }) {
  const args = { p_code: code, p_name: name };
  const rows = await callRpc(device.supabase, 'accept_invitation', args).catch((error) => {
    throw error.code === 'invitation' ? Object.assign(error, { field: 'code' }) : error;
  });
  const store = await installWorkspace(device, rows);
  await deviceValues(device).setValue(USED_CODE, { code, key: store.membership.key });
  return store;
}

/**
 * The code last accepted here, if it led to one of `memberships`, or else null. Its link stays the
 * app's opening address, and people keep it as a bookmark.
 */
export async function usedCode(device, memberships) {
  const used = await deviceValues(device).getValue(USED_CODE);
  return memberships.some(({ key }) => key === used?.key) ? used.code : null;
}

/**
 * What leaving would mean for each of the caller's workspaces, as `{ workspaceId, name, outcome,
 * successors }`. The outcome is 'leave', 'handOver' for the last admin, or 'close' for a sole member.
 */
export const listDepartures = (device) => callRpc(device.supabase, 'list_departures');

/** Leaves a workspace. Its last admin names the member who takes over. */
export const leaveWorkspace = (device, workspaceId, successorId = null) =>
  callRpc(device.supabase, 'leave_workspace', {
    p_workspace_id: workspaceId,
    p_successor_id: successorId,
  });

/**
 * For one account's `stores` that are not syncing: drops each workspace that it is no longer in, and
 * reopens each that it has rejoined on another device. Resolves to the ids of its workspaces.
 */
export async function followMemberships(stores) {
  const [any] = stores;
  const before = await Promise.all(stores.map(readStanding));
  const departures = await whileSignedIn(any, null, () => listDepartures(any));
  const current = departures.map(({ workspaceId }) => workspaceId);
  for (const [at, store] of stores.entries()) {
    const [wasIn, isIn] = [before[at].status === 'active', current.includes(store.workspaceId)];
    if (wasIn && !isIn) await adoptRemoval(store);
    if (isIn && !wasIn) {
      await store.transaction((tx) =>
        tx.run("update {members} set status = 'active' where id = ?", [tx.memberId]),
      );
    }
  }
  return current;
}

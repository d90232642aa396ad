// What a person does about their own place in a workspace. Most of it also runs outside one.
import { deviceValues } from '../../shared/db/values';
import { callRpc } from '../../shared/server/callServer';
import { installWorkspace } from '../workspaces/api';

const USED_CODE = 'usedInvitationCode';

/** Accepts an invitation and resolves to the workspace's store on this device. */
export async function joinWorkspace(device, { code, name }) {
  const args = { p_code: code, p_name: name };
  const rows = await callRpc(device.supabase, 'accept_invitation', args).catch((error) => {
    throw error.code === 'invitation' ? Object.assign(error, { field: 'code' }) : error;
  });
  const store = await installWorkspace(device, rows);
  await deviceValues(device).setValue(USED_CODE, code);
  return store;
}

/** The code last accepted here. Its link stays the app's opening address after it has been used. */
export const usedCode = (device) => deviceValues(device).getValue(USED_CODE);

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

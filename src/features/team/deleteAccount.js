import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { eraseMembership, listMemberships } from '../../shared/db/memberships';
import { openStore } from '../../shared/db/store';
import { callRpc } from '../../shared/server/callServer';
import { listLeftovers } from './leftovers';
import { leaveWorkspace, listDepartures } from './membership';

const closes = ({ outcome }) => outcome === 'close';

/**
 * What deleting the account would mean: its `departures`, and how many captures and payments on
 * this device are `unsent` to workspaces that carry on.
 */
export async function planDeletion(device, userId) {
  const departures = await listDepartures(device);
  const closing = departures.filter(closes).map(({ workspaceId }) => workspaceId);
  let unsent = 0;
  for (const copy of await listMemberships(device, userId)) {
    if (closing.includes(copy.workspaceId)) continue;
    const { captures, payments } = await listLeftovers(await openStore(device, copy));
    unsent += captures.length + payments.length;
  }
  return { departures, unsent };
}

async function removeClosedFiles(supabase) {
  const batches = await callRpc(supabase, 'list_closed_files');
  for (const { bucket, names } of batches) {
    const { data, error } = await supabase.storage.from(bucket).remove(names);
    if (!data?.length) throw new Refusal(t('team.deletion.filesRemain'), { cause: error });
  }
  if (batches.length) await removeClosedFiles(supabase);
}

/**
 * Leaves or closes each of the `departures` that the user agreed to, removes the closed workspaces'
 * files, and deletes the account. `successors` holds member ids by workspace id. If it is cut
 * short, a second run picks up where it stopped.
 */
export async function deleteAccount(device, departures, successors = {}) {
  for (const { workspaceId } of departures.filter((each) => !closes(each))) {
    await leaveWorkspace(device, workspaceId, successors[workspaceId]);
  }
  for (const { workspaceId } of departures.filter(closes)) {
    await callRpc(device.supabase, 'close_workspace', { p_workspace_id: workspaceId });
  }
  await removeClosedFiles(device.supabase);
  await callRpc(device.supabase, 'delete_account');
}

/** Erases what the device holds for a deleted account, once none of it is open. */
export async function eraseAccountCopies(device, userId) {
  for (const copy of await listMemberships(device, userId)) await eraseMembership(device, copy);
}

import { openStore } from '../../shared/db/store';
import { saveMembership } from '../../shared/db/memberships';
import { putRows } from '../../shared/db/rows';
import { callRpc } from '../../shared/server/callServer';

/** Makes this device's copy of a workspace, from its row and the user's member row. */
export async function installWorkspace(device, { workspace, member }) {
  const membership = await saveMembership(device, {
    userId: member.userId,
    workspaceId: workspace.id,
    memberId: member.id,
    name: workspace.name,
  });
  const store = await openStore(device, membership);
  await store.transaction(async (tx) => {
    await putRows(tx, 'workspaces', [workspace]);
    await putRows(tx, 'members', [member]);
  });
  return store;
}

/** Creates a Free workspace for `user`, or on the device alone when `user` is null. */
export async function createWorkspace(device, user, { name, currency, taxRate, ownerName = null }) {
  const now = new Date(device.now()).toISOString();
  const stamps = { createdAt: now, editedAt: now };
  const workspace = { id: device.newId(), name, currency, plan: 'free', ...stamps };
  const member = {
    id: device.newId(),
    userId: user?.id ?? null,
    email: user?.email ?? null,
    name: ownerName,
    role: 'admin',
    status: 'active',
    joinedAt: now,
    ...stamps,
  };
  if (user) {
    await callRpc(device.supabase, 'create_workspace', {
      p_workspace_id: workspace.id,
      p_member_id: member.id,
      p_name: name,
      p_currency: currency,
      p_member_name: ownerName,
    });
  }
  const store = await installWorkspace(device, { workspace, member });
  const settings = {
    id: workspace.id,
    defaultTaxRate: taxRate,
    email: member.email,
    locale: device.locale,
  };
  await store.write((tx) => tx.insert('business_settings', settings, { log: false }));
  return store;
}

import { listMemberships, saveMembership } from '../../shared/db/memberships';
import { putRows } from '../../shared/db/rows';
import { openStore } from '../../shared/db/store';
import { callQuery, callRpc } from '../../shared/server/callServer';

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

const registerWorkspace = (device, workspace, member) =>
  callRpc(device.supabase, 'create_workspace', {
    p_workspace_id: workspace.id,
    p_member_id: member.id,
    p_name: workspace.name,
    p_currency: workspace.currency,
    p_member_name: member.name,
  });

/**
 * Creates a Free workspace for `user`, or on the device alone when `user` is null. Trying again
 * with the same `id` and `memberId`, after a lost reply, makes no second one.
 */
export async function createWorkspace(
  device,
  user,
  { id = device.newId(), memberId = device.newId(), name, currency, taxRate, ownerName = null },
) {
  const now = new Date(device.now()).toISOString();
  const stamps = { createdAt: now, editedAt: now };
  const workspace = { id, name, currency, plan: 'free', ...stamps };
  const member = {
    id: memberId,
    userId: user?.id ?? null,
    email: user?.email ?? null,
    name: ownerName,
    role: 'admin',
    status: 'active',
    joinedAt: now,
    ...stamps,
  };
  if (user) await registerWorkspace(device, workspace, member);
  const store = await installWorkspace(device, { workspace, member });
  const settings = { id, defaultTaxRate: taxRate, email: member.email, locale: device.locale };
  await store.write((tx) => tx.insert('business_settings', settings, { log: false }));
  return store;
}

/** Gives a workspace that belonged to the device alone to `user`. Every id in it stays the same. */
export async function adoptWorkspace(device, user, membership) {
  const store = await openStore(device, membership);
  await registerWorkspace(
    device,
    await store.get('workspaces', store.workspaceId),
    await store.get('members', store.memberId),
  );
  await store.transaction(async (tx) => {
    await tx.run('update {members} set userId = ?, email = ? where id = ?', [
      user.id,
      user.email,
      tx.memberId,
    ]);
    await tx.run('update memberships set userId = ? where key = ?', [user.id, membership.key]);
  });
}

const STAMPS = 'id, createdAt:created_at, editedAt:edited_at';
const withInstants = (row) => ({
  ...row,
  createdAt: new Date(row.createdAt).toISOString(),
  editedAt: new Date(row.editedAt).toISOString(),
});

/** Installs each workspace of `user` that this device lacks, and resolves to how many those were. */
export async function discoverWorkspaces(device, user) {
  const { supabase } = device;
  const [members, workspaces, known] = await Promise.all([
    callQuery(
      supabase
        .from('members')
        .select(`${STAMPS}, workspaceId:workspace_id, userId:user_id, email, name, role, status`)
        .match({ user_id: user.id, status: 'active' }),
    ),
    callQuery(supabase.from('workspaces').select(`${STAMPS}, name, currency, plan`)),
    listMemberships(device, user.id),
  ]);
  const missing = members.filter(
    (member) => !known.some(({ workspaceId }) => workspaceId === member.workspaceId),
  );
  for (const member of missing) {
    const workspace = workspaces.find(({ id }) => id === member.workspaceId);
    await installWorkspace(device, {
      workspace: withInstants(workspace),
      member: withInstants(member),
    });
  }
  return missing.length;
}

/** Each membership with its workspace's present name and whether it holds work that the server lacks. */
export const describeMemberships = (device, memberships) =>
  Promise.all(
    memberships.map(async (membership) => {
      const store = await openStore(device, membership);
      const facts = await store.first(
        `select name, exists (select 1 from {outbox})
           or exists (select 1 from {files} where syncState != 'synced')
           or exists (select 1 from {evidence} where sha256 is null) as hasUnsent
         from {workspaces}`,
      );
      return { ...membership, ...facts };
    }),
  );

// Members live on the server, which guards seats and roles; the device reads its copy of them.
import { t } from '../../i18n';
import { planRefusal, readAccess } from '../../shared/access/access';
import { putRows } from '../../shared/db/rows';
import { searchCondition } from '../../shared/db/search';
import { callRpc } from '../../shared/server/callServer';

export const ROLES = ['field', 'admin'];

/** What the screens call a member. */
export const nameOf = (member) => member.name ?? member.email ?? t('team.formerMember');

/** `projectCount` stops at one above this, so its cost does not grow with the project history. */
export const MAX_PROJECT_COUNT = 99;

const FIRST_ADMIN = `select id from {members} where status = 'active' and role = 'admin'
  order by joinedAt, id limit 1`;

// `state` is the status, with 'expired' for an invitation that has run out. Past the plan's seats,
// the members who joined last are read-only, as in the server's private.over_seat_limit.
const MEMBERS = `
  select m.*,
    iif(m.status = 'invited' and m.inviteExpiresAt <= ?, 'expired', m.status) as state,
    m.status = 'active' and m.id not in (
      select id from {members} where status = 'active'
      order by id = (${FIRST_ADMIN}) desc, joinedAt, id limit ?) as readOnly,
    (select count(*) from (
      select 1 from {assignments} a cross join {projects} p on p.id = a.projectId
      where a.memberId = m.id and a.deletedAt is null and p.deletedAt is null
      limit ${MAX_PROJECT_COUNT + 1})) as projectCount
  from {members} m`;

async function selectMembers(store, condition, params) {
  const { limits } = await readAccess(store);
  return store.all(`${MEMBERS} where ${condition} order by m.status, m.role, m.searchText`, [
    store.now(),
    limits.seats,
    ...params,
  ]);
}

/** Members, invitations and former members. An invitation that was revoked leaves no one behind. */
export function listMembers(store, { search } = {}) {
  const { sql, params } = searchCondition(search, 'm.searchText');
  return selectMembers(
    store,
    `(m.status != 'removed' or m.joinedAt is not null) and ${sql}`,
    params,
  );
}

export const readMember = async (store, id) =>
  (await selectMembers(store, 'm.id = ?', [id]))[0] ?? null;

/** `{ members, invitations, used, total }`. Active members and open invitations take seats. */
export async function readSeats(store) {
  const { limits } = await readAccess(store);
  const everyone = await listMembers(store);
  const count = (state) => everyone.filter((member) => member.state === state).length;
  const [members, invitations] = [count('active'), count('invited')];
  return { members, invitations, used: members + invitations, total: limits.seats };
}

/** Refuses before the form opens, so that nobody types a list that cannot be invited. */
export async function checkRoomToInvite(store) {
  if (!(await readAccess(store)).has('team')) throw planRefusal('team');
  const { used, total } = await readSeats(store);
  if (used >= total) throw planRefusal('seats');
}

/** Calls a function that returns members, and stores them ahead of the next pull. */
export async function callForMembers(store, name, args) {
  const members = await callRpc(store.supabase, name, {
    p_workspace_id: store.workspaceId,
    ...args,
  });
  await store.transaction((tx) => putRows(tx, 'members', members));
  return members;
}

/** The member as the server has them now, with their very latest sync. */
export const refreshMember = async (store, id) =>
  (await callForMembers(store, 'read_member', { p_member_id: id }))[0];

export const revokeInvitation = (store, id) =>
  callForMembers(store, 'revoke_invitation', { p_member_id: id });

export const removeMember = (store, id) =>
  callForMembers(store, 'remove_member', { p_member_id: id });

export const setRole = (store, id, role) =>
  callForMembers(store, 'set_member_role', { p_member_id: id, p_role: role });

/** Renames the signed-in member. A device-only workspace has no server row to update. */
export async function setOwnName(store, name) {
  if (store.membership.userId) {
    await callForMembers(store, 'set_own_name', { p_name: name });
    return;
  }
  await store.transaction((tx) =>
    tx.run('update {members} set name = ? where id = ?', [name, tx.memberId]),
  );
}

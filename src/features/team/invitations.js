import { Refusal } from '../../../lib/errors';
import { callFunction } from '../../shared/server/callServer';
import { callForMembers } from './api';
import { setAssignments } from './assignments';

const JOIN_URL = 'joinUrl';

/** Where the server's invitation links lead; null until this device has mailed one. */
export const knownJoinUrl = (store) => store.getValue(JOIN_URL);

async function requestMail(store, memberIds) {
  try {
    return await callFunction(store.supabase, 'invite', {
      workspaceId: store.workspaceId,
      memberIds,
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { problems: Object.fromEntries(memberIds.map((id) => [id, error.message])) };
  }
}

/** The invitations already stand, so a failure is noted on each as its `mailProblem`, not thrown. */
async function mailInvitations(store, members) {
  const { joinUrl, problems } = await requestMail(
    store,
    members.map(({ id }) => id),
  );
  const mailed = members.map((member) => ({ ...member, mailProblem: problems[member.id] ?? null }));
  await store.transaction(async (tx) => {
    if (joinUrl) await tx.setValue(JOIN_URL, joinUrl);
    for (const { id, mailProblem } of mailed) {
      await tx.run('update {members} set mailProblem = ? where id = ?', [mailProblem, id]);
    }
  });
  return mailed;
}

/**
 * Invites `people` of `{ email, name }`: all of them or, without the seats, none. Resolves to the
 * member rows of those `invited` and of those who were `alreadyMembers`.
 */
export async function invitePeople(store, { people, role, projectIds = [] }) {
  const members = await callForMembers(store, 'invite_members', { p_people: people, p_role: role });
  const workers = members.filter((member) => member.role === 'field');
  await setAssignments(
    store,
    workers.flatMap(({ id }) =>
      projectIds.map((projectId) => ({ projectId, memberId: id, assigned: true })),
    ),
  );
  const invited = members.filter(({ status }) => status === 'invited');
  return {
    invited: invited.length ? await mailInvitations(store, invited) : [],
    alreadyMembers: members.filter(({ status }) => status === 'active'),
  };
}

/** Mails a new code that lasts another 14 days, and resolves to the member's row. */
export async function resendInvitation(store, id) {
  const members = await callForMembers(store, 'renew_invitation', { p_member_id: id });
  return (await mailInvitations(store, members))[0];
}

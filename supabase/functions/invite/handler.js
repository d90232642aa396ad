// Mails invitations that already stand. Answers `{ joinUrl, problems }`, with a sentence by member
// id for each one that did not go out.
import { rpc } from '../_shared/database.js';
import { serveCalls } from '../_shared/handler.js';
import { sendMail } from '../_shared/mail.js';
import { Refusal } from '../_shared/refusal.js';
import { invitationMail } from './message.js';

// Mail servers limit how many connections one sender may hold.
const AT_ONCE = 5;

function joinUrl() {
  const dashboard = Deno.env.get('DASHBOARD_URL')?.trim();
  return /^https?:/.test(dashboard) ? `${dashboard.replace(/\/+$/, '')}/join` : 'ridgebook://join';
}

serveCalls(async ({ caller, body: { workspaceId, memberIds } }) => {
  const { invitations, ...sender } = await rpc(caller, 'invitations_to_mail', {
    p_workspace_id: workspaceId,
    p_member_ids: memberIds,
  });
  const problems = {};
  const waiting = invitations.values();

  async function sendWaiting() {
    for (const invitation of waiting) {
      try {
        await sendMail(caller, workspaceId, invitationMail(sender, invitation, joinUrl()));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        problems[invitation.id] = error.message;
      }
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, sendWaiting));
  return { joinUrl: joinUrl(), problems };
});

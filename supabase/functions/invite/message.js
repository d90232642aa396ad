import { markup } from '../_shared/invoicing/html.js';

const ROLES = { admin: 'an admin', field: 'a field worker' };

/** The invitation as `sendMail` takes it. */
export function invitationMail(sender, { email, role, inviteCode }, joinUrl) {
  const { workspaceName, inviterName, inviterEmail } = sender;
  const link = `${joinUrl}?code=${inviteCode}`;
  const subject = `Join ${workspaceName} on Ridgebook`;
  const opening = `${inviterName ?? inviterEmail} has invited you to ${workspaceName} as ${ROLES[role]}.`;
  const steps = `Or open Ridgebook, sign in or sign up as ${email}, and join with this code:`;
  const closing = 'The code works for 14 days. If you did not expect this, you can ignore it.';
  return {
    to: email,
    replyTo: inviterEmail,
    fromName: workspaceName,
    subject,
    text: [opening, `Accept the invitation:\n${link}`, steps, inviteCode, closing].join('\n\n'),
    html: markup`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${subject}</title></head>
<body style="margin:0;padding:24px 16px;background:#F2F2F7;color:#0A0A0A;font:16px/1.5 Inter,Arial,sans-serif">
<div style="max-width:432px;margin:0 auto;padding:24px;background:#FFFFFF;border-radius:16px;overflow-wrap:anywhere">
<h1 style="margin:0;font-size:22px;line-height:1.3">${subject}</h1>
<p>${opening}</p>
<p><a href="${link}" style="display:block;padding:14px;border-radius:12px;background:#006BE0;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">Accept the invitation</a></p>
<p style="color:#4C515B">${steps}</p>
<p style="padding:14px;border-radius:12px;background:#F2F2F7;font:700 26px/1.2 Menlo,Consolas,monospace;letter-spacing:2px;text-align:center">${inviteCode}</p>
<p style="margin-bottom:0;color:#4C515B;font-size:14px">${closing}</p>
</div>
</body>
</html>`,
  };
}

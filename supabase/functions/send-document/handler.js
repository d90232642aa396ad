// E-mails a document's portal link: `{ documentId, utcOffsetMinutes, to, message }`. It changes no
// status. It answers with the `lateFee` that it showed, and the device then records the sending.
import { serviceClient } from '../_shared/database.js';
import { serveCalls } from '../_shared/handler.js';
import { isEmail } from '../_shared/invoicing/email.js';
import { LIMITS } from '../_shared/invoicing/limits.js';
import { documentEmail } from '../_shared/invoicing/paper/email.js';
import { sendMail } from '../_shared/mail.js';
import { readSmallFile } from '../_shared/portal/files.js';
import { issueLink } from '../_shared/portal/link.js';
import { readShared } from '../_shared/portal/shared.js';
import { readText } from '../_shared/text.js';

/** Attached rather than linked: mail readers block remote pictures, and signed links expire. */
async function logoAttachment(service, shared) {
  const logo = await readSmallFile(service, shared, shared.look.logoFileId);
  const filename = logo?.mime === 'image/png' ? 'logo.png' : 'logo.jpg';
  return logo && { cid: 'logo', filename, content: logo.content };
}

/** The document as it will stand once this sending is recorded. */
function asSent({ settlement: { pendingLateFee }, settleWith }) {
  const fee = pendingLateFee ? [{ kind: 'late_fee', amount: pendingLateFee }] : [];
  return settleWith([{ kind: 'sent' }, ...fee]);
}

serveCalls(async ({ caller, user, body }) => {
  const { documentId, utcOffsetMinutes, to } = body;
  const message = readText(body.message, 'message', LIMITS.note);
  const { token, url } = await issueLink(caller, { documentId, utcOffsetMinutes });
  const service = serviceClient();
  const shared = await readShared(service, token);
  const logo = await logoAttachment(service, shared);
  const look = { ...shared.look, logo: logo && `cid:${logo.cid}` };
  const settlement = asSent(shared);
  await sendMail(caller, shared.link.workspaceId, {
    ...documentEmail({ settlement, look }, { link: url, message }),
    to,
    fromName: look.name,
    replyTo: [shared.settings?.email, user.email].find(isEmail),
    attachments: logo ? [logo] : [],
  });
  return { lateFee: settlement.lateFee };
});

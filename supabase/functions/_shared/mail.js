import nodemailer from 'nodemailer';
import { rpc } from './database.js';
import { isEmail } from './invoicing/email.js';
import { Refusal } from './refusal.js';

const TLS_PORT = 465;
// Short, so that a stalled mail server is reported before the app stops waiting.
const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 8000 };

const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** The operator's SMTP settings. Refuses, naming the missing one, if e-mail is not set up. */
function mailSettings() {
  const setting = (name) => Deno.env.get(`SMTP_${name}`)?.trim();
  const missing = ['HOST', 'FROM'].find((name) => !setting(name));
  if (missing) {
    const message = `E-mail is not set up on this server: its SMTP_${missing} setting is missing.`;
    throw new Refusal(409, message, 'mailNotSetUp');
  }
  const port = Number(setting('PORT') || TLS_PORT);
  const auth = setting('USER') ? { user: setting('USER'), pass: setting('PASSWORD') } : undefined;
  const security = { secure: port === TLS_PORT, requireTLS: Boolean(auth) };
  // The sender's name is always the business's, so `Name <address>` counts as its address.
  const from = setting('FROM').replace(/^.*<|>$/g, '');
  return { from, server: { host: setting('HOST'), port, auth, ...security } };
}

function refusalOf(error, to) {
  console.error(error);
  const message =
    error.command === 'RCPT TO'
      ? `The mail server refused the address ${to}. Check it, then send again.`
      : 'The mail server did not take the message. Try again in a moment.';
  return new Refusal(424, message, 'mailFailed');
}

/**
 * Sends one message for a workspace of which `caller` is an admin, within its hourly allowance.
 * `to` and `replyTo` are single addresses. The sender is SMTP_FROM under the name `fromName`.
 * Refusals have the hint `mailNotSetUp`, `mailLimit` or `mailFailed`.
 */
export async function sendMail(caller, workspaceId, message) {
  const { to, replyTo, fromName, subject, text, html, attachments } = message;
  const { from, server } = mailSettings();
  if (!isEmail(to)) throw new Refusal(400, 'This is not an e-mail address.', 'mailFailed');
  await rpc(caller, 'claim_mail_allowance', { p_workspace_id: workspaceId });
  const name = oneLine(fromName);
  try {
    await nodemailer.createTransport({ ...server, ...TIMEOUTS }).sendMail({
      from: { name, address: from },
      to: { name: '', address: to },
      replyTo: replyTo ? { name, address: replyTo } : undefined,
      subject: oneLine(subject),
      text,
      html: String(html),
      attachments,
      disableFileAccess: true,
      disableUrlAccess: true,
    });
  } catch (error) {
    throw refusalOf(error, to);
  }
}

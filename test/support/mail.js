// Reads what the Edge Functions sent. Give each test a random address of its own. The sink refuses
// any address that starts with "bounce".
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { mailboxOf } from './mailSink';

const PATIENCE_MS = 30_000;

/** How many messages have gone to `address` so far. */
export const mailCount = async (address) =>
  existsSync(mailboxOf(address)) ? (await fs.readdir(mailboxOf(address))).length : 0;

/**
 * Waits for the `nth` message to `address` and resolves to it as mailparser reads it:
 * `{ subject, text, html, from, replyTo, headers, attachments }`.
 */
export async function mailTo(address, nth = 1) {
  const deadline = Date.now() + PATIENCE_MS;
  while ((await mailCount(address)) < nth) {
    if (Date.now() > deadline) throw new Error(`Message ${nth} to ${address} did not arrive.`);
    await setTimeout(50);
  }
  return simpleParser(await fs.readFile(path.join(mailboxOf(address), `${nth - 1}.eml`)));
}

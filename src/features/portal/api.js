// Sharing through the server. A document counts as sent only once the server has done its part.
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { planRefusal, readAccess } from '../../shared/access/access';
import { UNSENT } from '../../shared/media/uploadQueue';
import { callFunction } from '../../shared/server/callServer';
import { syncOnce } from '../../shared/sync/syncOnce';
import { recordSending } from '../documents/api';

/** Gets the document to the server as this device shows it, and resolves to what names it there. */
async function handOver(store, documentId) {
  if (!(await readAccess(store)).syncs) throw planRefusal('sync');
  await syncOnce(store);
  if (await store.first('select 1 from {outbox} where entityId = ?', [documentId])) {
    throw new Refusal(t('portal.notSynced'), { code: 'notSynced' });
  }
  return { documentId, utcOffsetMinutes: -new Date(store.now()).getTimezoneOffset() };
}

/** Records the sending, and tries to get its look and late fee to the portal ahead of the client. */
async function finishSending(store, documentId, shownFee) {
  await recordSending(store, documentId, shownFee);
  // It has gone out by now. If the signal drops here, the outbox carries on and the banner says so.
  await syncOnce(store).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
  });
}

/** Resolves to the document's link, `{ url, expiresAt }`. `reissue` ends all earlier links. */
export async function shareToPortal(store, documentId, { reissue = false } = {}) {
  const document = await handOver(store, documentId);
  const link = await callFunction(store.supabase, 'portal-link', { ...document, reissue });
  await finishSending(store, documentId);
  return link;
}

export async function emailDocument(store, documentId, { to, message }) {
  const document = await handOver(store, documentId);
  const mail = { ...document, to, message };
  const { lateFee } = await callFunction(store.supabase, 'send-document', mail).catch((cause) => {
    const unanswered = cause.code === 'timeout' || cause.code === 'offline';
    throw unanswered ? new Refusal(t('portal.mail.unsure'), { cause }) : cause;
  });
  await finishSending(store, documentId, lateFee);
}

/** How many of these pieces of evidence the portal cannot show yet, as far as this device knows. */
export async function countAwaitedPictures(reader, evidenceIds) {
  const { count } = await reader.first(
    `select count(*) as count from {evidence} e
     where e.id in (select value from json_each(?)) and e.deletedAt is null and not exists (
       select 1 from {files} f
       where f.ownerId = e.id and f.variant = 'print' and (${UNSENT}) is not true)`,
    [JSON.stringify(evidenceIds)],
  );
  return count;
}

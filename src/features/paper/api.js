import { renderDocument } from '#invoicing/paper/document.js';
import { t } from '../../i18n';
import { fileOf } from '../../shared/media/localFiles';
import { dataUriOf } from '../../shared/media/openFile';
import { currentLook, readKeptLook } from '../branding/api';
import { evidenceByIds } from '../evidence/api';
import { readSettlement } from '../payments/api';

const PHOTOS_AT_ONCE = 6;

/** A file row as a data URI; null if there is no row, or its bytes have not arrived on this device. */
export async function inlined(store, file) {
  try {
    return file ? await dataUriOf(store, file) : null;
  } catch (error) {
    if (error.code === 'notArrived') return null;
    throw error;
  }
}

const inlinedById = async (store, id) => inlined(store, await store.get('files', id));

/** `look`, or today's, with its `logo` inlined and so ready for `paperOf`. */
export async function lookWithImages(store, look) {
  const chosen = look ?? (await currentLook(store));
  return { ...chosen, logo: await inlinedById(store, chosen.logoFileId) };
}

async function printCopies(store, evidence) {
  const photos = {};
  let failures = 0;
  async function read({ id }) {
    const file = await fileOf(store, id, 'print');
    // On a weak signal each fetch takes its whole timeout to fail, so a few failures end the fetching.
    const worthTrying = file && (file.localPath || failures < PHOTOS_AT_ONCE);
    photos[id] = { src: worthTrying ? await inlined(store, file) : null };
    if (worthTrying) failures = photos[id].src ? 0 : failures + 1;
  }
  for (let start = 0; start < evidence.length; start += PHOTOS_AT_ONCE) {
    await Promise.all(evidence.slice(start, start + PHOTOS_AT_ONCE).map(read));
  }
  return photos;
}

/** Going out is what fixes a late fee, so a preview shows the pending one as charged. */
const asGoingOut = ({ pendingLateFee, ...settlement }) => ({
  ...settlement,
  lateFee: settlement.lateFee + pendingLateFee,
  total: settlement.total + pendingLateFee,
  balance: settlement.balance + pendingLateFee,
});

/** All that `renderDocument` takes but the look, with images inlined; null if there is no such document. */
async function readContent(store, documentId, { preview, maxPhotos }) {
  const settlement = await readSettlement(store, documentId);
  if (!settlement) return null;
  const { document, signoff } = settlement;
  const evidence = await evidenceByIds(store, document.evidenceIds.slice(0, maxPhotos));
  return {
    settlement: preview ? asGoingOut(settlement) : settlement,
    client: await store.get('clients', document.clientId),
    project: await store.get('projects', document.projectId),
    evidence,
    images: {
      signature: await inlinedById(store, document.signatureFileId),
      signoff: await inlinedById(store, signoff?.signatureFileId),
      photos: await printCopies(store, evidence),
    },
  };
}

/** `readContent` of the newest invoice that is not void, with its first photos; null if there is none. */
export async function latestInvoiceContent(store) {
  const latest = await store.first(
    `select id from {documents} where kind = 'invoice' and deletedAt is null and status != 'void'
     order by createdOn desc, createdAt desc limit 1`,
  );
  return latest && readContent(store, latest.id, { maxPhotos: 4 });
}

async function warningOf(store, { settlement: { document, signoff }, images }, look) {
  const { unknown } = await store.first(
    'select count(*) as unknown from json_each(?) where value not in (select id from {evidence})',
    [JSON.stringify(document.evidenceIds)],
  );
  const count = unknown + Object.values(images.photos).filter(({ src }) => !src).length;
  const unsigned =
    (document.signatureFileId && !images.signature) ||
    (signoff?.signatureFileId && !images.signoff);
  const sentences = [
    count && t('branding.notArrived.photos', { count }),
    look.logoFileId && !look.logo && t('branding.notArrived.logo'),
    unsigned && t('branding.notArrived.signature'),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/**
 * An invoice or estimate as `{ html, name, paper, warning }`, for `HtmlPage` and `sharePdf`; null if
 * there is no such document. `warning` says which of its images have not arrived, or is null.
 * It also has the `lateFee` that it prints, which in a `preview` is what sending it today would add.
 */
export async function documentPaper(store, documentId, { preview } = {}) {
  const content = await readContent(store, documentId, { preview });
  if (!content) return null;
  const look = await lookWithImages(store, await readKeptLook(store, documentId));
  return {
    ...renderDocument({ ...content, look }),
    lateFee: content.settlement.lateFee,
    warning: await warningOf(store, content, look),
  };
}

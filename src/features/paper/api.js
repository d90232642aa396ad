import { renderDocument } from '#invoicing/paper/document.js';
import { t } from '../../i18n';
import { currentLook, readKeptLook } from '../branding/api';
import { evidenceByIds } from '../evidence/api';
import { readSettlement } from '../payments/api';
import { readDataUri, readPrintCopies } from './images';

const readDataUriById = async (store, id) => readDataUri(store, await store.get('files', id));

/** `look`, or today's, with its `logo` inlined and so ready for `paperOf`. */
export async function lookWithImages(store, look) {
  const chosen = look ?? (await currentLook(store));
  return { ...chosen, logo: await readDataUriById(store, chosen.logoFileId) };
}

/** Going out is what fixes a late fee, so a preview shows the pending one as charged. */
const asGoingOut = ({ pendingLateFee, ...settlement }) => ({
  ...settlement,
  lateFee: settlement.lateFee + pendingLateFee,
  total: settlement.total + pendingLateFee,
  balance: settlement.balance + pendingLateFee,
});

/** All that `renderDocument` takes but the look, with images inlined; null if there is no such document. */
async function readContent(store, documentId, { preview, maxPhotos, ...imageOptions }) {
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
      signature: await readDataUriById(store, document.signatureFileId),
      signoff: await readDataUriById(store, signoff?.signatureFileId),
      photos: await readPrintCopies(store, evidence, imageOptions),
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
 * `renderImage`, from lib/skia.js, is required only if the photos exceed `PHOTO_BUDGET_BYTES`
 * and `onScreen` is not set; see `readPrintCopies`.
 */
export async function documentPaper(store, documentId, { preview, renderImage, onScreen } = {}) {
  const content = await readContent(store, documentId, { preview, renderImage, onScreen });
  if (!content) return null;
  const look = await lookWithImages(store, await readKeptLook(store, documentId));
  return {
    ...renderDocument({ ...content, look }),
    lateFee: content.settlement.lateFee,
    warning: await warningOf(store, content, look),
  };
}

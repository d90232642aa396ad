// The stamped copies of sealed evidence. `tools` holds `renderImage` from lib/skia.js, and
// `readFrame` and `burnStamp` from lib/videoStamp.js.
import { stampLines } from '#invoicing/stamp.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { derivedId } from '../../shared/db/ids';
import { fileOf, storeBytes } from '../../shared/media/localFiles';
import { readImageHeader } from './imageHeader';

export const STAMPED = { variant: 'stamped', quality: 88 };
const PRINT = { variant: 'print', maxSide: 1280, quality: 78 };
const THUMB = { variant: 'thumb', maxSide: 480, quality: 72 };

async function withUri({ files }, path, work) {
  const uri = await files.uri(path);
  try {
    return await work(uri);
  } finally {
    files.release(uri);
  }
}

/** A video's `{ width, height, durationMs }`, upright. */
export async function measureVideo(store, tools, path) {
  const { bytes, ...size } = await withUri(store, path, tools.readFrame);
  return size;
}

/** A photo's stamped, print and thumbnail copies, or the last two from a video's frame. */
export async function drawStills(store, tools, evidence, path) {
  const isVideo = evidence.type === 'video';
  const bytes = isVideo
    ? (await withUri(store, path, tools.readFrame)).bytes
    : await store.files.read(path);
  const copies = isVideo ? [PRINT, THUMB] : [STAMPED, PRINT, THUMB];
  const drawn =
    !readImageHeader(bytes).problem &&
    (await tools.renderImage({ bytes, stamp: stampLines(evidence), copies }));
  if (!drawn) throw new Refusal(t('capture.failure.unreadable'), { code: 'image' });
  return copies.map(({ variant }, at) => ({ variant, mime: 'image/jpeg', ...drawn.copies[at] }));
}

/** A video's stamped copy. The stamp is drawn as on a photo, then laid over each frame. */
export async function drawClip(store, tools, evidence, path) {
  const { width, height } = evidence.width ? evidence : await measureVideo(store, tools, path);
  const job = { crop: { width, height }, stamp: stampLines(evidence), format: 'png', copies: [{}] };
  const [overlay] = (await tools.renderImage(job)).copies;
  const bytes = await withUri(store, path, (uri) => tools.burnStamp(uri, overlay.bytes));
  if (!bytes) throw new Refusal(t('capture.failure.cannotEncode'), { code: 'cannotEncode' });
  return [{ variant: 'stamped', mime: 'video/mp4', bytes, width, height }];
}

/** Stores the copies and their rows. Ids follow from the job's, so a retry overwrites leftovers. */
export async function saveCopies(store, evidenceId, jobId, copies) {
  const files = [];
  for (const { bytes, ...file } of copies) {
    files.push(await storeBytes(store, bytes, { ...file, id: derivedId(jobId, file.variant) }));
  }
  const surplus = [];
  await store.write(async (tx) => {
    for (const file of files) {
      // Another device's copy may have arrived meanwhile.
      const present = await fileOf(tx, evidenceId, file.variant);
      if (!present)
        await tx.insert('files', { ...file, ownerTable: 'evidence', ownerId: evidenceId });
      else if (present.id !== file.id) surplus.push(file.localPath);
    }
  });
  for (const path of surplus) await store.files.remove(path);
}

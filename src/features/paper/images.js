// Images are embedded as data URIs, because the iOS print renderer cannot load file URLs.
import { fromByteArray } from 'base64-js';
import { once } from '../../../lib/once';
import { dataUriOf, localPathOf } from '../../shared/media/openFile';

/** The total size of a document's photos. As base64 it leaves 3 MB of `MAX_HTML_BYTES` for the rest. */
export const PHOTO_BUDGET_BYTES = 9_000_000;

const BATCH_SIZE = 6;
const MAX_RESIZE_ATTEMPTS = 4;
const RESIZE_QUALITY = 70;

function nullIfNotArrived(error) {
  if (error.code === 'notArrived') return null;
  throw error;
}

/** Returns a `files` row as a data URI, or null if `file` is null or its bytes are unavailable. */
export const readDataUri = async (store, file) =>
  file ? dataUriOf(store, file).catch(nullIfNotArrived) : null;

/** Downscales `image` to at most `maxBytes`. Returns a data URI, or null if it does not decode. */
async function downscaleJpeg(renderImage, image, maxBytes) {
  let output = image;
  for (let attempt = 0; attempt < MAX_RESIZE_ATTEMPTS; attempt += 1) {
    if (output.bytes.length <= maxBytes) break;
    // JPEG size is roughly proportional to the pixel count.
    const scale = 0.95 * Math.sqrt(maxBytes / output.bytes.length);
    const maxSide = scale * Math.max(output.width, output.height);
    const copies = [{ maxSide, quality: RESIZE_QUALITY }];
    const result = await renderImage({ bytes: image.bytes, copies });
    if (!result) return null;
    [output] = result.copies;
  }
  return `data:image/jpeg;base64,${fromByteArray(output.bytes)}`;
}

// Holds one document's downscaled photos, so that sharing it again does not repeat the work.
let resizeCache = { sizeRatio: null, loaders: new Map() };

/** Returns a print copy as a data URI of at most `sizeRatio` times its size. */
async function readDownscaled(store, renderImage, file, sizeRatio) {
  const path = await localPathOf(store, file);
  if (resizeCache.sizeRatio !== sizeRatio) resizeCache = { sizeRatio, loaders: new Map() };
  const { loaders } = resizeCache;
  if (!loaders.has(path)) {
    const load = async () => {
      const image = { bytes: await store.files.read(path), width: file.width, height: file.height };
      return downscaleJpeg(renderImage, image, file.bytes * sizeRatio);
    };
    loaders.set(path, once(load));
  }
  return loaders.get(path)();
}

/** Returns the `files` rows with these ids, in order. Null ids are skipped. */
const listFiles = (store, ids) =>
  store.all(
    'select f.* from json_each(?) ids cross join {files} f on f.id = ids.value order by ids.key',
    [JSON.stringify(ids)],
  );

/**
 * Returns the print copies of `evidence` as `{ [evidenceId]: { src } }`. If their total size exceeds
 * `PHOTO_BUDGET_BYTES`, each is downscaled by the same ratio with `renderImage` from lib/skia.js.
 * That takes seconds, so with `onScreen` the stored thumbnails are returned instead.
 */
export async function readPrintCopies(store, evidence, { renderImage, onScreen }) {
  const printIds = evidence.map(({ printId }) => printId);
  const thumbnailIds = evidence.map(({ thumbId }) => thumbId);
  const printFiles = await listFiles(store, printIds);
  const totalBytes = printFiles.reduce((sum, file) => sum + file.bytes, 0);
  const sizeRatio = PHOTO_BUDGET_BYTES / totalBytes;
  const isOverBudget = sizeRatio < 1;
  const files = isOverBudget && onScreen ? await listFiles(store, thumbnailIds) : printFiles;
  const photos = Object.fromEntries(evidence.map(({ id }) => [id, { src: null }]));

  let consecutiveFailures = 0;
  async function readPhoto(file) {
    // On a weak signal each download fails only at its timeout, so stop after one failed batch.
    if (!file.localPath && consecutiveFailures >= BATCH_SIZE) return;
    const src =
      isOverBudget && !onScreen
        ? await readDownscaled(store, renderImage, file, sizeRatio).catch(nullIfNotArrived)
        : await readDataUri(store, file);
    photos[file.ownerId] = { src };
    consecutiveFailures = src ? 0 : consecutiveFailures + 1;
  }
  for (let offset = 0; offset < files.length; offset += BATCH_SIZE) {
    await Promise.all(files.slice(offset, offset + BATCH_SIZE).map(readPhoto));
  }
  return photos;
}

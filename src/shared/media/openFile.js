// A file that another device made is fetched by signed URL when first opened, then kept.
import { MEDIA_BUCKET, WHOLE_UPLOAD_BYTES, objectKey, storageStatus } from '#invoicing/objects.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { pathOf } from './localFiles';

const LINK_SECONDS = 600;

const notArrived = (why, cause) =>
  new Refusal(t(`uploads.notArrived.${why}`), { code: 'notArrived', cause });

/** Large files are checked by size only, so that none is read whole. */
async function isIntact(store, file, path) {
  if (!(await store.files.exists(path)) || (await store.files.size(path)) !== file.bytes) {
    return false;
  }
  return (
    file.bytes > WHOLE_UPLOAD_BYTES ||
    (await store.sha256(await store.files.read(path))) === file.sha256
  );
}

async function download(store, file, path) {
  const { data, error } = await store.supabase.storage
    .from(MEDIA_BUCKET)
    .createSignedUrl(objectKey(store.workspaceId, file), LINK_SECONDS);
  if (error) throw notArrived(storageStatus(error) === 404 ? 'notUploaded' : 'offline', error);
  await store.files.download(data.signedUrl, path).catch((cause) => {
    throw notArrived('cutShort', cause);
  });
  if (!(await isIntact(store, file, path))) {
    await store.files.remove(path);
    throw notArrived('cutShort');
  }
}

async function fetchAndKeep(store, file) {
  const path = pathOf(store, file);
  if (!(await isIntact(store, file, path))) await download(store, file, path);
  const kept = await store.transaction((tx) =>
    tx.run('update {files} set localPath = ? where id = ?', [path, file.id]),
  );
  if (kept) return path;
  // The row left this member's view during the download.
  await store.files.remove(path);
  throw new Refusal(t('common.error.gone'), { code: 'notArrived' });
}

const downloadsByMembership = new WeakMap();

/** Callers that want the same file at once share one download. */
function fetchOnce(store, file) {
  const downloads = downloadsByMembership.get(store.membership) ?? new Map();
  downloadsByMembership.set(store.membership, downloads);
  if (!downloads.has(file.id)) {
    const fetching = fetchAndKeep(store, file).finally(() => downloads.delete(file.id));
    downloads.set(file.id, fetching);
  }
  return downloads.get(file.id);
}

/**
 * Resolves to a file row's path on this device, fetching it if need be, so never call it inside a
 * transaction. If the bytes cannot be had now, or `file` is null, it refuses with the code
 * `notArrived` and a message that says why.
 */
export async function localPathOf(store, file) {
  if (file?.localPath && (await store.files.exists(file.localPath))) return file.localPath;
  if (file?.syncState && file.syncState !== 'synced') throw notArrived('lost');
  if (!file || !store.supabase) throw notArrived('notUploaded');
  return fetchOnce(store, file);
}

export async function dataUriOf(store, file) {
  const path = await localPathOf(store, file);
  return `data:${file.mime};base64,${await store.files.readBase64(path)}`;
}

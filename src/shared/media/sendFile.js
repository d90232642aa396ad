// One file's way to Storage, through the SDK alone.
import {
  MEDIA_BUCKET,
  PARTS_BUCKET,
  WHOLE_UPLOAD_BYTES,
  isAlreadyStored,
  objectKey,
  partKey,
  partsOf,
  storageStatus,
} from '#invoicing/objects.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { callFunction, callRpc } from '../server/callServer';
import { markUpload } from './uploadQueue';

const problem = (code, cause) => new Refusal(t(`uploads.problem.${code}`), { code, cause });

/**
 * What the server has of these files, by id: `{ stored, mayUpload, parts }`. A file that the caller
 * has no access to is left out. Asking first means that no byte is sent twice or sent only to be refused,
 * and Storage's own refusals cannot be told from an expired token.
 */
export const askUploadStates = (store, files) =>
  callRpc(store.supabase, 'upload_states', { p_file_ids: files.map((file) => file.id) });

async function put(store, bucket, key, bytes, contentType) {
  // React Native sends an ArrayBuffer as it is, but not a Blob or a view.
  const body = bytes.buffer.byteLength === bytes.byteLength ? bytes.buffer : bytes.slice().buffer;
  const { error } = await store.supabase.storage.from(bucket).upload(key, body, { contentType });
  if (!error || isAlreadyStored(error)) return;
  throw problem(storageStatus(error) === 413 ? 'tooLarge' : 'interrupted', error);
}

async function sendWhole(store, file) {
  await markUpload(store, file, 'uploading');
  const bytes = await store.files.read(file.localPath);
  if ((await store.sha256(bytes)) !== file.sha256) throw problem('damaged');
  await put(store, MEDIA_BUCKET, objectKey(store.workspaceId, file), bytes, file.mime);
  return true;
}

let previousJoin;

/**
 * Calls `join-parts` for one file at a time. Concurrent requests can share one function worker,
 * whose 256 MB memory limit does not fit several 50 MiB files.
 */
function joinParts(store, file) {
  previousJoin = Promise.allSettled([previousJoin]).then(() =>
    callFunction(store.supabase, 'join-parts', { fileId: file.id }),
  );
  return previousJoin;
}

async function sendParts(store, file, arrived, shouldPause) {
  const key = objectKey(store.workspaceId, file);
  const missing = partsOf(file.bytes).filter(({ index }) => !arrived.includes(index));
  let sentBytes = missing.reduce((left, part) => left - part.length, file.bytes);
  await markUpload(store, file, 'uploading', { sentBytes });
  for (const { index, offset, length } of missing) {
    if (await shouldPause()) return false;
    const bytes = await store.files.readRange(file.localPath, offset, length);
    await put(store, PARTS_BUCKET, partKey(key, index), bytes, 'application/octet-stream');
    sentBytes += length;
    await markUpload(store, file, 'uploading', { sentBytes });
  }
  await joinParts(store, file);
  return true;
}

/**
 * Sends what the server lacks of a file, given its entry from `askUploadStates`. Resolves to whether
 * the server now has the object: false if `shouldPause()` stopped it between two parts.
 */
export async function sendFile(store, file, onServer, shouldPause) {
  if (onServer?.stored) {
    // A join that was cut short has left its parts behind.
    if (onServer.parts.length) await joinParts(store, file);
    return true;
  }
  if (!onServer?.mayUpload) throw problem('refused');
  const { exists, size } = store.files;
  if (!(await exists(file.localPath)) || (await size(file.localPath)) !== file.bytes) {
    throw problem('damaged');
  }
  return file.bytes > WHOLE_UPLOAD_BYTES
    ? sendParts(store, file, onServer.parts, shouldPause)
    : sendWhole(store, file);
}

import { randomBytes } from 'node:crypto';
import { MEDIA_BUCKET, objectKey } from '#invoicing/objects.js';
import { storeBytes } from '../../src/shared/media/localFiles';
import { uploadPending } from '../../src/shared/media/uploadPending';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { operatorClient, sql } from './accounts';

export const MIB = 1024 * 1024;

/** Rows, then files. */
export async function syncWithFiles(store) {
  await syncOnce(store);
  await uploadPending(store);
}

/** Adds a video whose only file is an original of random bytes. Resolves to that file's row. */
export async function addClip(store, projectId, size) {
  const kind = { variant: 'original', mime: 'video/mp4' };
  const file = await storeBytes(store, new Uint8Array(randomBytes(size)), kind);
  return store.write(async (tx) => {
    const evidence = await tx.insert('evidence', {
      projectId,
      type: 'video',
      source: 'camera',
      capturedAt: tx.now(),
      utcOffsetMinutes: 0,
      locationState: 'off',
      sha256: file.sha256,
    });
    return tx.insert('files', { ...file, ownerTable: 'evidence', ownerId: evidence.id });
  });
}

/** A workspace's object names in a bucket, as the operator sees them. */
export async function storedKeys(workspaceId, bucket = MEDIA_BUCKET) {
  const rows = await sql(
    'select name from storage.objects where bucket_id = $1 and starts_with(name, $2) order by name',
    [bucket, workspaceId],
  );
  return rows.map((row) => row.name);
}

export async function storedBytes(workspaceId, file) {
  const { data, error } = await operatorClient()
    .storage.from(MEDIA_BUCKET)
    .download(objectKey(workspaceId, file));
  if (error) throw error;
  return new Uint8Array(await data.arrayBuffer());
}

/**
 * A `fetch` that lists its `requests`, and the key of each upload in `uploads`. Set `intercept` to
 * `({ url, key, body }, send) => …` to drop or change them.
 */
export function watchedNetwork() {
  const network = { requests: [], uploads: [], intercept: null };
  network.fetch = async (address, options = {}) => {
    const url = String(address);
    const key = options.method === 'POST' && url.match(/\/object\/media(?:-parts)?\/(.*)/)?.[1];
    network.requests.push(url);
    if (key) network.uploads.push(key);
    const send = (changes) => fetch(url, { ...options, ...changes });
    return network.intercept ? network.intercept({ url, key, body: options.body }, send) : send();
  };
  return network;
}

export const noSignal = () => Promise.reject(new TypeError('Network request failed'));

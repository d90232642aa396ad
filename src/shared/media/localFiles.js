// Each file is its own write-once row in `files`, owned by a row of another table.
import { mediaFolder } from '../db/memberships';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/svg+xml': 'svg', 'video/quicktime': 'mov' };

export const extensionOf = (mime) => EXTENSIONS[mime] ?? mime.match(/\/(\w+)/)[1];

/** Where a file row's bytes live on this device, relative to the app's folder. */
export const pathOf = (store, { id, mime }) =>
  `${mediaFolder(store.membership)}/${id}.${extensionOf(mime)}`;

/**
 * Puts bytes into permanent storage and resolves to the values of their `files` row, which the
 * caller inserts with `ownerTable` and `ownerId` in the same write as the owner, after it.
 */
export async function storeBytes(
  store,
  bytes,
  { id = store.newId(), variant, mime, width, height },
) {
  const file = { id, variant, mime, width, height, bytes: bytes.byteLength };
  const localPath = pathOf(store, file);
  await store.files.write(localPath, bytes);
  return { ...file, sha256: await store.sha256(bytes), localPath, syncState: 'local' };
}

/** A row's file of one variant, preferring one that is on this device; null if it has none. */
export const fileOf = (reader, ownerId, variant) =>
  reader.first(
    `select * from {files} where ownerId = ? and variant = ?
     order by localPath is null, createdAt desc limit 1`,
    [ownerId, variant],
  );

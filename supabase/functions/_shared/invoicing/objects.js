// Where a `files` row's bytes live in Storage. The bucket policies hold the server to the same keys.
const MIB = 1024 * 1024;

export const MEDIA_BUCKET = 'media';
export const PARTS_BUCKET = 'media-parts';

/** A larger file goes up in parts, which a function joins. */
export const WHOLE_UPLOAD_BYTES = 4 * MIB;
export const PART_BYTES = 2 * MIB;

export const objectKey = (workspaceId, { ownerTable, ownerId, variant, sha256 }) =>
  `${workspaceId}/${ownerTable}/${ownerId}/${variant}-${sha256}`;

export const partKey = (key, index) => `${key}.${index}`;

/** The `{ index, offset, length }` of each part of a file of this size. */
export const partsOf = (bytes) =>
  Array.from({ length: Math.ceil(bytes / PART_BYTES) }, (_, index) => ({
    index,
    offset: index * PART_BYTES,
    length: Math.min(PART_BYTES, bytes - index * PART_BYTES),
  }));

/** Storage answers most failures with HTTP 400 and puts the real code in the body. */
export const storageStatus = (error) => Number(error.statusCode) || error.status;

/** A key names its content, so finding it taken means that an earlier try got through. */
export const isAlreadyStored = (error) => storageStatus(error) === 409;

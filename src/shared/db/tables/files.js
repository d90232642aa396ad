import { id, integer, oneOf, required, text } from '../columns';

/** SQL condition for a full-size file downloaded from the server. It has a partial index. */
export const DOWNLOADED_FULL_SIZE =
  "syncState is null and localPath is not null and variant in ('original', 'stamped')";

export const fileTables = {
  files: {
    audience: 'owner',
    mode: 'append',
    columns: {
      ownerTable: required(
        oneOf(
          'evidence',
          'documents',
          'signoffs',
          'payments',
          'expenses',
          'brandings',
          'business_settings',
        ),
      ),
      ownerId: required(id),
      variant: required(
        oneOf('original', 'stamped', 'print', 'thumb', 'signature', 'logo', 'receipt', 'check'),
      ),
      mime: required(text(100)),
      bytes: required(integer),
      // Null only for a shot's original, between the shutter and its sealing.
      sha256: text(64),
      width: integer,
      height: integer,
    },
    local: {
      // Null until the file is on this device.
      localPath: text(400),
      // Null for a file that another device made.
      syncState: oneOf('local', 'uploading', 'synced', 'failed'),
      sentBytes: integer,
      // Why the upload failed; see `uploadQueue.js`.
      problem: oneOf('interrupted', 'refused', 'tooLarge', 'damaged'),
    },
    ready: (file) => file.sha256 !== null,
    workerMay: (file) => file.ownerTable === 'evidence',
    indexes: [
      '(ownerId, variant)',
      "(createdAt) where syncState != 'synced'",
      `(bytes) where ${DOWNLOADED_FULL_SIZE}`,
    ],
  },
};

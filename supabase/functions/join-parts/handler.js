// Joins the parts of a large upload into its object. It acts as the caller throughout, so it can do
// nothing that the bucket policies would not let the caller do.
import { rpc } from '../_shared/database.js';
import { serveCalls } from '../_shared/handler.js';
import { sha256 } from '../_shared/hash.js';
import {
  MEDIA_BUCKET,
  PARTS_BUCKET,
  isAlreadyStored,
  partKey,
  partsOf,
  storageStatus,
} from '../_shared/invoicing/objects.js';
import { Refusal } from '../_shared/refusal.js';

const LANES = 4;

async function readParts(caller, { key, bytes }) {
  const whole = new Uint8Array(bytes);
  const queue = partsOf(bytes).values();
  const lane = async () => {
    for (const { index, offset, length } of queue) {
      const { data, error } = await caller.storage.from(PARTS_BUCKET).download(partKey(key, index));
      if (error) throw error;
      whole.set(new Uint8Array(await data.arrayBuffer()).subarray(0, length), offset);
    }
  };
  await Promise.all(Array.from({ length: LANES }, lane));
  return whole;
}

async function removeParts(caller, { key, parts }) {
  if (!parts.length) return;
  const keys = parts.map((index) => partKey(key, index));
  const { error } = await caller.storage.from(PARTS_BUCKET).remove(keys);
  if (error) throw error;
}

async function join(caller, upload) {
  if (upload.parts.length < partsOf(upload.bytes).length) {
    throw new Refusal(409, 'Some parts of this file have not arrived.', 'partsMissing');
  }
  const whole = await readParts(caller, upload);
  if (sha256(whole) !== upload.sha256) {
    await removeParts(caller, upload);
    throw new Refusal(409, 'The uploaded file does not match its recorded hash.', 'damaged');
  }
  const { error } = await caller.storage
    .from(MEDIA_BUCKET)
    .upload(upload.key, whole, { contentType: upload.mime });
  if (!error || isAlreadyStored(error)) return;
  if (storageStatus(error) !== 413) throw error;
  throw new Refusal(413, 'This file is larger than the server accepts.', 'tooLarge');
}

serveCalls(async ({ caller, body }) => {
  const [upload] = Object.values(await rpc(caller, 'upload_states', { p_file_ids: [body.fileId] }));
  if (!upload?.mayUpload) throw new Refusal(403, 'You cannot upload this file.', 'refused');
  if (!upload.stored) await join(caller, upload);
  await removeParts(caller, upload);
  return { stored: true };
});

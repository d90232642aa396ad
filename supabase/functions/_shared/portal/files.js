import { Buffer } from 'node:buffer';
import { MEDIA_BUCKET, WHOLE_UPLOAD_BYTES, objectKey } from '../invoicing/objects.js';

/** A shared document's logo or signature as `{ mime, content }`; null if it has not been uploaded. */
export async function readSmallFile(service, { files, link }, id) {
  const file = files.find((found) => found.id === id && found.bytes <= WHOLE_UPLOAD_BYTES);
  if (!file) return null;
  const { data, error } = await service.storage
    .from(MEDIA_BUCKET)
    .download(objectKey(link.workspaceId, file));
  if (error) throw error;
  return { mime: file.mime, content: Buffer.from(await data.arrayBuffer()) };
}

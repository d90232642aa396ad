// What this device keeps of the files that other devices made.
import { DOWNLOADED_FULL_SIZE } from '../db/tables/files';
import { localPathOf } from './openFile';

/** Fetches the logo and the saved signature, which any PDF made later with no signal will need. */
export async function fetchLetterhead(store) {
  const files = await store.all(
    `select * from {files} where localPath is null and id in (
       select logoFileId from {brandings} union all select signatureFileId from {business_settings})`,
  );
  for (const file of files) {
    await localPathOf(store, file).catch((error) => {
      if (error.code !== 'notArrived') throw error;
    });
  }
}

export const readDownloadedBytes = async (reader) =>
  (await reader.first(`select total(bytes) as bytes from {files} where ${DOWNLOADED_FULL_SIZE}`))
    .bytes;

/**
 * Deletes downloaded full-size files. Keeps files created on this device, and the thumbnails and
 * print copies that lists and PDFs need offline.
 */
export async function clearDownloads(store) {
  const files = await store.all(`select id, localPath from {files} where ${DOWNLOADED_FULL_SIZE}`);
  for (const { localPath } of files) await store.files.remove(localPath);
  await store.transaction((tx) =>
    tx.run('update {files} set localPath = null where id in (select value from json_each(?))', [
      JSON.stringify(files.map((file) => file.id)),
    ]),
  );
}

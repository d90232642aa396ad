// What this device keeps of the files that other devices made.
import { localPathOf } from './openFile';

// Small copies stay, so that lists and PDFs keep working with no signal.
const CLEARABLE =
  "syncState is null and localPath is not null and variant in ('original', 'stamped')";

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
  (await reader.first(`select total(bytes) as bytes from {files} where ${CLEARABLE}`)).bytes;

/** Frees the space of full-size files fetched from the server. Nothing made here is touched. */
export async function clearDownloads(store) {
  const files = await store.all(`select id, localPath from {files} where ${CLEARABLE}`);
  for (const { localPath } of files) await store.files.remove(localPath);
  await store.transaction((tx) =>
    tx.run('update {files} set localPath = null where id in (select value from json_each(?))', [
      JSON.stringify(files.map((file) => file.id)),
    ]),
  );
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './fileName';

/**
 * Opens a phone's share sheet on a file called `name`, which `fill(file)` writes. The file stays in
 * the cache, since the receiving app may read it after the sheet has closed.
 */
export async function shareAs({ name, mime }, fill) {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  const file = new File(folder, safeFileName(name));
  await fill(file);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
  return 'shared';
}

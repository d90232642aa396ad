import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { safeFileName } from './fileName';

/**
 * Android answers a share only when the user comes back, which they may never do. The app goes to
 * the background as the sheet opens, and that is answer enough.
 */
function untilShown(sharing) {
  let listener;
  const covered = new Promise((resolve) => {
    listener = AppState.addEventListener('change', (state) => state === 'background' && resolve());
  });
  return Promise.race([sharing, covered]).finally(() => listener.remove());
}

/**
 * Opens a phone's share sheet on a file called `name`, which `fill(file)` writes. The file stays in
 * the cache, since the receiving app may read it after the sheet has closed.
 */
export async function shareAs({ name, mime }, fill) {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  const file = new File(folder, safeFileName(name));
  await fill(file);
  await untilShown(shareAsync(file.uri, { mimeType: mime, dialogTitle: name }));
  return 'shared';
}

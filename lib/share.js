// Hands things to the system's share sheet. `name` is the file name that the receiver sees, with
// its extension. Each call resolves to 'shared', or on the web to 'downloaded' or 'copied'.
import { File } from 'expo-file-system';
import { Share } from 'react-native';
import { files } from './files';
import { shareAs } from './shareSheet';

/** A stored file, by its path in `lib/files.js`. */
export const shareFile = ({ path, ...naming }) =>
  shareAs(naming, async (file) => new File(await files.uri(path)).copy(file, { overwrite: true }));

/** `content` is bytes or text. */
export const shareContent = ({ content, ...naming }) =>
  shareAs(naming, (file) => {
    file.create({ overwrite: true });
    file.write(content);
  });

/** A message or a link. */
export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}

import { setStringAsync } from 'expo-clipboard';
import { t } from '../src/i18n';
import { Refusal } from './errors';
import { safeFileName } from './fileName';
import { files } from './files';

// A browser gives no sign of when it has read a download's address.
const KEEP_ADDRESS_MS = 60_000;

export async function shareContent({ content, name, mime }) {
  const href = URL.createObjectURL(new Blob([content], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  return 'downloaded';
}

export const shareFile = async ({ path, ...naming }) =>
  shareContent({ content: await files.read(path), ...naming });

export async function shareText(message) {
  if (!(await setStringAsync(message))) throw new Refusal(t('branding.notCopied', { message }));
  return 'copied';
}

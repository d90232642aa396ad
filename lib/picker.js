import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { t } from '../src/i18n';
import { Refusal } from './errors';

const SOURCES = {
  // 'compatible' has iOS hand over a HEIC photo as JPEG.
  library: (multiple) =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
      allowsMultipleSelection: multiple,
      preferredAssetRepresentationMode: 'compatible',
    }),
  file: (multiple) =>
    getDocumentAsync({ type: ['image/jpeg', 'image/png', 'image/webp'], multiple }),
  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      throw new Refusal(`${t('capture.camera.denied.message')} ${t('capture.allow.phone')}`);
    }
    return launchCameraAsync({ mediaTypes: 'images', quality: 0.9 });
  },
};

/**
 * Lets the user choose images from `source`: 'library', 'camera' or 'file'. Resolves to
 * `[{ name, size, read() }]`, empty if they cancel. `read` resolves to the bytes, unchecked.
 */
export async function pickImages({ source = 'library', multiple = false } = {}) {
  const { assets } = await SOURCES[source](multiple);
  return (assets ?? []).map(({ uri, name, fileName }) => {
    const file = new File(uri);
    return { name: name ?? fileName ?? file.name, size: file.size, read: () => file.bytes() };
  });
}

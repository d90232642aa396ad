import { dataUriOf } from '../../shared/media/openFile';
import { currentLook } from '../branding/api';

/** A file row as a data URI, or null if it has not arrived on this device. */
async function inlined(store, file) {
  try {
    return file && (await dataUriOf(store, file));
  } catch (error) {
    if (error.code === 'notArrived') return null;
    throw error;
  }
}

/** `look`, or today's, with its `logo` inlined and so ready for `paperOf`. */
export async function lookWithImages(store, look) {
  const chosen = look ?? (await currentLook(store));
  return { ...chosen, logo: await inlined(store, await store.get('files', chosen.logoFileId)) };
}

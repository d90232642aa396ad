import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';

/** Resolves to a file row's path on this device. Refuses with the code `notArrived` if it has none. */
export async function localPathOf(_store, file) {
  if (!file.localPath) throw new Refusal(t('sync.notArrived'), { code: 'notArrived' });
  return file.localPath;
}

export async function dataUriOf(store, file) {
  return `data:${file.mime};base64,${await store.files.readBase64(await localPathOf(store, file))}`;
}

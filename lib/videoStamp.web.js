import { t } from '../src/i18n';
import { Refusal } from './errors';
import { once } from './once';
import { connectTo } from './webWorker';

export const prepareVideoStamp = once(() =>
  connectTo(new Worker(new URL('./videoStampWorker', window.location.href))).catch((cause) => {
    throw new Refusal(t('capture.failure.toolsMissing'), { cause });
  }),
);

export async function burnStamp(uri, overlay) {
  const call = await prepareVideoStamp();
  return call({ clip: await (await fetch(uri)).blob(), overlay });
}

import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { t } from '../src/i18n';
import { Refusal } from './errors';
import { once } from './once';
import { connectTo } from './webWorker';

async function fetchAsset(module) {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`${response.url} answered with status ${response.status}.`);
  return response.arrayBuffer();
}

const startWorker = once(() =>
  connectTo(new Worker(new URL('./skiaWorker', window.location.href))),
);

export const prepareSkia = once(async () => {
  const [call, wasm, font] = await Promise.all([
    startWorker(),
    fetchAsset(canvasKit),
    fetchAsset(Inter_700Bold),
  ]).catch((cause) => {
    throw new Refusal(t('capture.failure.toolsMissing'), { cause });
  });
  const wasmUrl = URL.createObjectURL(new Blob([wasm], { type: 'application/wasm' }));
  return (job) => call({ wasmUrl, fontBytes: new Uint8Array(font), job });
});

export const renderImage = async (job) => (await prepareSkia())(job);

import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { once } from './once';
import { drawImage } from './skiaDrawing';

/** Fetches all that drawing needs, so that it works without a connection from then on. */
export const prepareSkia = once(async () => {
  const [font] = await Asset.loadAsync(Inter_700Bold);
  return {
    fontBytes: await new File(font.localUri).bytes(),
    runtime: createWorkletRuntime({ name: 'skia', enableEventLoop: false }),
  };
});

/** Runs a `drawImage` job (see skiaDrawing.js) on a thread of its own. */
export async function renderImage(job) {
  const { runtime, fontBytes } = await prepareSkia();
  return runOnRuntimeAsync(runtime, drawImage, Skia, fontBytes, job);
}

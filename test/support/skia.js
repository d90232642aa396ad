import { readFileSync } from 'node:fs';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { once } from '../../lib/once';
import { drawImage } from '../../lib/skiaDrawing';

export const STAMP_FONT = require
  .resolve('@expo-google-fonts/inter/package.json')
  .replace('package.json', '700Bold/Inter_700Bold.ttf');

export const nodeSkia = once(async () => JsiSkApi(await loadCanvasKit()));

/** lib/skia.js's `renderImage` for Node: the same drawing, on the same WebAssembly as the web. */
export const renderImage = async (job) =>
  drawImage(await nodeSkia(), new Uint8Array(readFileSync(STAMP_FONT)), job);

import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { drawImage } from './skiaDrawing';
import { serve } from './webWorker';

let loading = null;

serve(async ({ wasmUrl, fontBytes, job }) => {
  try {
    loading ??= loadCanvasKit({ locateFile: () => wasmUrl }).then(JsiSkApi);
    return drawImage(await loading, fontBytes, job);
  } catch (error) {
    // WebAssembly that has run out of memory stays broken, so the next job gets a new instance.
    loading = null;
    throw error;
  }
});

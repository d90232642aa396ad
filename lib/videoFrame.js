import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { t } from '../src/i18n';
import { PHOTO_QUALITY, frameTimeOf } from './cameraSettings';
import { Refusal } from './errors';

const waitUntilReady = (player) =>
  new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') {
        reject(new Refusal(t('capture.failure.unreadableVideo'), { cause: error }));
      }
    });
  });

/** An early frame of a clip, upright: `{ bytes, width, height, durationMs }`, the bytes a JPEG. */
export async function readFrame(uri) {
  const held = [];
  const hold = (object) => {
    held.push(object);
    return object;
  };
  try {
    // iOS applies the initial source asynchronously, so a null one could undo a `replaceAsync`.
    const player = hold(createVideoPlayer(uri));
    await waitUntilReady(player);
    const [frame] = await player.generateThumbnailsAsync([frameTimeOf(player.duration)]);
    const image = hold(await hold(ImageManipulator.manipulate(hold(frame))).renderAsync());
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    const file = new File(saved.uri);
    const bytes = await file.bytes();
    file.delete();
    const durationMs = Math.round(player.duration * 1000);
    return { bytes, width: saved.width, height: saved.height, durationMs };
  } finally {
    for (const object of held) object?.release();
  }
}

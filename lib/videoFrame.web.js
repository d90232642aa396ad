import { t } from '../src/i18n';
import { PHOTO_QUALITY, frameTimeOf } from './cameraSettings';
import { Refusal } from './errors';

// A <video> rather than WebCodecs, so that a browser that cannot stamp a clip still has its frame.
export async function readFrame(uri) {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  const set = (values, event) =>
    new Promise((resolve, reject) => {
      video.addEventListener(event, resolve, { once: true });
      video.onerror = () =>
        reject(new Refusal(t('capture.failure.unreadableVideo'), { cause: video.error }));
      Object.assign(video, values);
    });
  try {
    await set({ src: uri }, 'loadedmetadata');
    // A browser's own recording does not state its length; seeking past the end finds it.
    await set({ currentTime: 86_400 }, 'seeked');
    const { duration, videoWidth: width, videoHeight: height } = video;
    await set({ currentTime: frameTimeOf(duration) }, 'seeked');

    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(video, 0, 0);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return { bytes, width, height, durationMs: Math.round(duration * 1000) };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

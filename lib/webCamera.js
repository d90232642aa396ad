// The browser's camera. expo-camera's web side gives 640×480 and records no video.
import { PHOTO_QUALITY, VIDEO_BITS_PER_SECOND, VIDEO_STOP_BYTES } from './cameraSettings';

// getUserMedia selects the camera's nearest resolution and scales it down to any `max`.
const SIZES = {
  photo: { width: 4032, height: 3024 },
  video: { width: { ideal: 1280, max: 1280 }, height: { ideal: 720, max: 1280 } },
};
const CLIP_FORMATS = [
  'video/mp4;codecs=avc1,mp4a.40.2',
  'video/mp4;codecs=avc1,opus',
  'video/mp4',
  'video/webm',
];
const PROBLEMS = { NotAllowedError: 'denied', NotFoundError: 'missing' };

/** Why the camera did not open. Without HTTPS a browser offers none. */
export const problemOf = (error) =>
  window.isSecureContext ? (PROBLEMS[error.name] ?? 'failed') : 'missing';

export async function openStream(type, facing) {
  const video = { ...SIZES[type], facingMode: facing === 'front' ? 'user' : 'environment' };
  const open = (audio) => navigator.mediaDevices.getUserMedia({ video, audio });
  // Without a microphone a clip is silent. If the camera is at fault, the second call says so.
  return type === 'video' ? open(true).catch(() => open(false)) : open(false);
}

export function closeStream(stream) {
  for (const track of stream.getTracks()) track.stop();
}

/** The current frame of a playing `<video>` as a JPEG. Magnifying keeps its middle. */
export async function photograph(video, magnification) {
  const width = Math.round(video.videoWidth / magnification);
  const height = Math.round(video.videoHeight / magnification);
  const left = Math.round((width - video.videoWidth) / 2);
  const top = Math.round((height - video.videoHeight) / 2);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { alpha: false }).drawImage(video, left, top);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  // Frees the pixels now rather than at the next garbage collection.
  canvas.width = 0;
  return { uri: URL.createObjectURL(blob), width, height };
}

/** Starts recording, and returns `{ mime, taken, stop }`. It stops by itself at the size limit. */
export function record(stream) {
  const mimeType = CLIP_FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
  const [mime] = mimeType.split(';');
  const recorder = new MediaRecorder(stream, {
    mimeType,
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    // An MP4's data arrives only at key frames.
    videoKeyFrameIntervalDuration: 1000,
  });
  let clip = new Blob();
  recorder.ondataavailable = ({ data }) => {
    clip = new Blob([clip, data], { type: mime });
    if (clip.size >= VIDEO_STOP_BYTES) recorder.stop();
  };
  // After an error the recorder stops too, and what it has recorded so far is kept.
  const taken = new Promise((resolve, reject) => {
    recorder.onstop = () =>
      clip.size
        ? resolve({ uri: URL.createObjectURL(clip) })
        : reject(new Error('The recording is empty.'));
  });
  recorder.start(500);
  return { mime, taken, stop: () => recorder.stop() };
}

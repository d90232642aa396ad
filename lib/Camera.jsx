import { CameraView, Camera as Permissions } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { t } from '../src/i18n';
import { PHOTO_QUALITY, VIDEO_BITS_PER_SECOND, VIDEO_STOP_BYTES } from './cameraSettings';
import { Refusal } from './errors';

const VIDEO_MIME = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';
// Caps expo-camera's `zoom`, whose upper range is digital. It is exponential on iOS, linear on Android.
const MAX_ZOOM = Platform.OS === 'ios' ? 0.5 : 0.8;
// Android fails a recording when free space drops below 50 MB, and expo-camera then returns no file.
// This covers that margin and a video of the maximum size.
const MIN_FREE_BYTES = 100 * 1024 * 1024;

const isDiskFull = () => Paths.availableDiskSpace < MIN_FREE_BYTES;

async function askForAccess(type) {
  if (!(await Permissions.requestCameraPermissionsAsync()).granted) return null;
  const sound = type === 'video' && (await Permissions.requestMicrophonePermissionsAsync()).granted;
  return { sound };
}

/**
 * Resolves to the file from `capturePromise`, or throws a `Refusal` with the cause. expo-camera has
 * no error code for a full disk: iOS resolves without a `uri`, and Android rejects generically.
 */
async function awaitCapturedFile(capturePromise) {
  const [{ value: file, reason: cause }] = await Promise.allSettled([capturePromise]);
  if (file?.uri) return file;
  const message = t(isDiskFull() ? 'common.error.diskFull' : 'capture.failure.notTaken');
  throw new Refusal(message, { cause });
}

const takePhoto = (cameraView) =>
  awaitCapturedFile(cameraView.takePictureAsync({ quality: PHOTO_QUALITY }));

async function recordVideo(cameraView) {
  if (isDiskFull()) throw new Refusal(t('common.error.diskFull'));
  return awaitCapturedFile(
    cameraView.recordAsync({ codec: 'avc1', maxFileSize: VIDEO_STOP_BYTES }),
  );
}

/**
 * The live picture, filling its parent. Give it a new `key` for each `type` ('photo' or 'video') and
 * `facing`. `zoom` runs from 0 to 1. `onState` hears `{ problem: 'denied' | 'missing' | 'failed' }`
 * or `{ ready, sound, canFlip, canLight, canZoom }`, and `{}` when it closes.
 *
 * Its ref has `expose()`, which takes a photo or starts a recording and returns `{ type, mime, taken }`
 * at once, and `stop()`, which ends the recording. `taken` promises `{ uri, width, height }`.
 */
export default function Camera({ ref, type, facing, torch, zoom, onState }) {
  const view = useRef(null);
  const [access, setAccess] = useState(null);
  useKeepAwake();

  useEffect(() => {
    let mounted = true;
    askForAccess(type).then(
      (granted) => mounted && (granted ? setAccess(granted) : onState({ problem: 'denied' })),
      (cause) => mounted && onState({ problem: 'failed', cause }),
    );
    return () => {
      mounted = false;
      onState({});
    };
  }, [type, onState]);

  useImperativeHandle(ref, () => ({
    expose: () =>
      type === 'video'
        ? { type, mime: VIDEO_MIME, taken: recordVideo(view.current) }
        : { type, mime: 'image/jpeg', taken: takePhoto(view.current) },
    stop: () => view.current.stopRecording(),
  }));

  if (!access) return null;
  const abilities = { ...access, canFlip: true, canLight: facing === 'back', canZoom: true };
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mode={type === 'video' ? 'video' : 'picture'}
      facing={facing}
      enableTorch={torch}
      zoom={zoom * MAX_ZOOM}
      mute={!access.sound}
      {...(type === 'video' && { videoQuality: '720p', videoBitrate: VIDEO_BITS_PER_SECOND })}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onState({ ready: true, ...abilities })}
      onMountError={(cause) => onState({ problem: 'failed', cause })}
    />
  );
}

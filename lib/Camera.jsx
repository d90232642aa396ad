import { CameraView, Camera as Permissions } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PHOTO_QUALITY, VIDEO_BITS_PER_SECOND, VIDEO_STOP_BYTES } from './cameraSettings';

const VIDEO_MIME = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';
// The upper half of a phone's zoom range only enlarges pixels.
const USEFUL_ZOOM = 0.5;

async function askForAccess(type) {
  if (!(await Permissions.requestCameraPermissionsAsync()).granted) return null;
  const sound = type === 'video' && (await Permissions.requestMicrophonePermissionsAsync()).granted;
  return { sound };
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
        ? {
            type,
            mime: VIDEO_MIME,
            taken: view.current.recordAsync({ codec: 'avc1', maxFileSize: VIDEO_STOP_BYTES }),
          }
        : {
            type,
            mime: 'image/jpeg',
            taken: view.current.takePictureAsync({ quality: PHOTO_QUALITY }),
          },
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
      zoom={zoom * USEFUL_ZOOM}
      mute={!access.sound}
      {...(type === 'video' && { videoQuality: '720p', videoBitrate: VIDEO_BITS_PER_SECOND })}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onState({ ready: true, ...abilities })}
      onMountError={(cause) => onState({ problem: 'failed', cause })}
    />
  );
}

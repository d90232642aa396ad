import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { closeStream, openStream, photograph, problemOf, record } from './webCamera';

const MAX_MAGNIFICATION = 3;

const FRAME = { position: 'absolute', inset: 0, overflow: 'hidden' };
const PICTURE = { width: '100%', height: '100%', objectFit: 'cover' };

// While the previous stream is open, getUserMedia either reuses its resolution or rejects.
let previousStreamClosed = Promise.resolve();

/** Makes the browser confirm closing the page until `promise` settles. */
async function confirmUnloadUntil(promise) {
  const preventUnload = (event) => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  await Promise.allSettled([promise]);
  window.removeEventListener('beforeunload', preventUnload);
}

export default function Camera({ ref, type, facing, torch, zoom, onState }) {
  const video = useRef(null);
  const recording = useRef(null);
  const [lamp, setLamp] = useState(null);
  const magnification = 1 + zoom * (MAX_MAGNIFICATION - 1);

  useEffect(() => {
    let mounted = true;
    const element = video.current;
    const opening = previousStreamClosed.then(() => openStream(type, facing));

    async function show(stream) {
      element.srcObject = stream;
      await element.play();
      const devices = await navigator.mediaDevices.enumerateDevices();
      if (!mounted) return;
      const [track] = stream.getVideoTracks();
      const canLight = Boolean(track.getCapabilities().torch);
      track.onended = () => onState({ problem: 'failed' });
      setLamp(canLight ? track : null);
      onState({
        ready: true,
        sound: stream.getAudioTracks().length > 0,
        canFlip: devices.filter(({ kind }) => kind === 'videoinput').length > 1,
        canLight,
        canZoom: type === 'photo',
      });
    }

    opening
      .then((stream) => mounted && show(stream))
      .catch((cause) => mounted && onState({ problem: problemOf(cause), cause }));
    return () => {
      mounted = false;
      onState({});
      previousStreamClosed = Promise.allSettled([opening]).then(
        ([{ value }]) => value && closeStream(value),
      );
    };
  }, [type, facing, onState]);

  useEffect(() => {
    lamp
      ?.applyConstraints({ advanced: [{ torch }] })
      .catch((error) => console.warn('The torch did not switch', error));
  }, [lamp, torch]);

  useImperativeHandle(ref, () => ({
    expose() {
      if (type === 'photo') {
        return { type, mime: 'image/jpeg', taken: photograph(video.current, magnification) };
      }
      recording.current = record(video.current.srcObject);
      confirmUnloadUntil(recording.current.taken);
      return { type, ...recording.current };
    },
    stop: () => recording.current.stop(),
  }));

  const across = facing === 'front' ? -magnification : magnification;
  return (
    <div aria-hidden style={FRAME}>
      <video
        ref={video}
        muted
        playsInline
        style={{ ...PICTURE, transform: `scale(${across}, ${magnification})` }}
      />
    </div>
  );
}

import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

// A recorder that is stopped sooner may have written nothing.
const SHORTEST_CLIP_MS = 1000;

const RESET = { torch: false, zoom: 0 };

/** The camera's settings and state. `view` and `viewKey` are for lib/Camera. */
export function useCamera({ focused }) {
  const ref = useRef(null);
  const [settings, setSettings] = useState({ type: 'photo', facing: 'back', ...RESET });
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState({});
  const [recording, setRecording] = useState(null);
  // Unmounting the camera aborts a capture, so it stays mounted until this promise resolves.
  const [pendingCapture, setPendingCapture] = useState(null);
  const change = (values) => setSettings((now) => ({ ...now, ...values }));
  const stop = useCallback(() => setRecording((now) => now && { ...now, stopping: true }), []);

  useEffect(() => {
    if (state.problem === 'failed') console.warn('The camera did not start', state.cause);
  }, [state]);

  // Leaving the screen or the app ends a recording and keeps it.
  useEffect(() => {
    if (!recording) return undefined;
    if (recording.stopping || !focused) {
      const wait = recording.startedAt + SHORTEST_CLIP_MS - Date.now();
      const timer = setTimeout(() => ref.current.stop(), Math.max(wait, 0));
      return () => clearTimeout(timer);
    }
    const listener = AppState.addEventListener('change', (now) => now === 'background' && stop());
    return () => listener.remove();
  }, [recording, focused, stop]);

  /** Applies settings that remount the camera, after any pending capture has delivered its file. */
  async function changeAfterCapture(values) {
    await pendingCapture;
    change(values);
  }

  function expose() {
    const exposure = ref.current.expose();
    if (exposure.type === 'video') setRecording({ startedAt: Date.now() });
    setPendingCapture(
      Promise.allSettled([exposure.taken]).then(() => {
        setRecording(null);
        setPendingCapture(null);
      }),
    );
    return exposure;
  }

  return {
    ...settings,
    ...state,
    ...{ recording, expose, stop },
    flip: () =>
      changeAfterCapture({ ...RESET, facing: settings.facing === 'back' ? 'front' : 'back' }),
    chooseType: (type) => changeAfterCapture({ type, zoom: 0 }),
    toggleTorch: () => change({ torch: !settings.torch }),
    zoomBy: (step) =>
      setSettings((now) => ({ ...now, zoom: Math.min(Math.max(now.zoom + step, 0), 1) })),
    retry: () => setAttempt((count) => count + 1),
    capturing: Boolean(pendingCapture),
    live: focused || Boolean(pendingCapture),
    viewKey: [settings.type, settings.facing, attempt].join(),
    view: { ...settings, ref, onState: setState },
  };
}

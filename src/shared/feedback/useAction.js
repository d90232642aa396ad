import { useRef, useState } from 'react';
import { showFailure } from './feedback';

/** Wraps what a tap does: `run` shows any failure, and ignores taps while it is `busy`. */
export function useAction(action, onFailure = showFailure) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    try {
      const result = action(...args);
      if (typeof result?.then === 'function') {
        setBusy(true);
        await result;
      }
    } catch (error) {
      onFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}

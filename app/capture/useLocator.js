import { useEffect, useRef, useState } from 'react';
import { watchFixes } from '../../lib/location';
import { useAccess } from '../../src/shared/query/storeContext';

/**
 * Follows the device's position while `active`, so that most shots have their fix at once. `status`
 * is 'locked', 'searching', 'located' or 'refused'. Without the plan, nothing is ever asked.
 */
export function useLocator({ active }) {
  const included = useAccess().has('location');
  const lastFix = useRef(null);
  const asked = useRef(null);
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState({ status: 'searching' });

  useEffect(() => {
    if (!included || !active) return undefined;
    // Flipping the camera restarts this, and must not prompt again.
    const ask = asked.current !== attempt;
    asked.current = attempt;
    const stop = watchFixes({
      ask,
      onFix(fix) {
        lastFix.current = fix;
        setState({ status: fix.mocked ? 'searching' : 'located', accuracyM: fix.accuracyM });
      },
      onRefused: () => setState({ status: 'refused' }),
    });
    return () => {
      stop();
      setState({ status: 'searching' });
    };
  }, [included, active, attempt]);

  return {
    ...(included ? state : { status: 'locked' }),
    retry: () => setAttempt((count) => count + 1),
    /** The `locator` that `saveExposure` takes. */
    forShot: () => (included ? { lastFix: lastFix.current, watchFixes } : null),
  };
}

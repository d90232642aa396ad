// A fix is `{ lat, lng, accuracyM, takenAt, mocked }`, with `takenAt` in the device's milliseconds.

/** A fix counts only if taken this close to the shot, before or after it. */
export const FIX_WINDOW_MS = 15_000;

export const NOT_SOUGHT = { locationState: 'off' };
export const UNAVAILABLE = { locationState: 'unavailable' };

/** The evidence columns that `fix` gives a shot taken at `shotAt`; null if it does not count. */
export function placeFrom(fix, shotAt) {
  const counts = fix && !fix.mocked && Math.abs(fix.takenAt - shotAt) <= FIX_WINDOW_MS;
  if (!counts) return null;
  return { locationState: 'located', lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM };
}

/** Resolves to the place from the first fix that counts. `watchFixes` is lib/location.js's. */
export function awaitPlace(watchFixes, shotAt) {
  let timer;
  let stop;
  return new Promise((resolve) => {
    timer = setTimeout(() => resolve(UNAVAILABLE), FIX_WINDOW_MS);
    stop = watchFixes({
      onFix(fix) {
        const place = placeFrom(fix, shotAt);
        if (place) resolve(place);
      },
      onRefused: () => resolve(UNAVAILABLE),
    });
  }).finally(() => {
    clearTimeout(timer);
    stop();
  });
}

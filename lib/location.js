import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

/**
 * Calls `onFix({ lat, lng, accuracyM, takenAt, mocked })` for each fix until the returned function
 * is called, or `onRefused()` if location is denied or off. It prompts only with `ask`.
 */
export function watchFixes({ ask = false, onFix, onRefused }) {
  function handlePosition({
    coords: { latitude, longitude, accuracy },
    timestamp,
    mocked = false,
  }) {
    // Core Location marks invalid coordinates with a negative accuracy.
    if (accuracy < 0) return;
    onFix({ lat: latitude, lng: longitude, accuracyM: accuracy, takenAt: timestamp, mocked });
  }

  async function start() {
    const permit = ask ? requestForegroundPermissionsAsync : getForegroundPermissionsAsync;
    if (!(await permit()).granted) return null;
    return watchPositionAsync(
      {
        accuracy: Accuracy.Highest,
        timeInterval: 2000,
        distanceInterval: 0,
        mayShowUserSettingsDialog: ask,
      },
      handlePosition,
      // iOS ends the subscription with an error when location services are disabled.
      () => onRefused(),
    );
  }

  const watching = start().catch((error) => console.warn('Location is off', error));
  watching.then((watch) => watch || onRefused());
  return () => void watching.then((watch) => watch?.remove());
}

export function watchFixes({ onFix, onRefused }) {
  const watch = navigator.geolocation.watchPosition(
    // `maximumAge: 0` makes each fix a fresh one. Its own timestamp is not to be trusted: browsers
    // repeat an old one while the device stands still.
    ({ coords: { latitude, longitude, accuracy } }) =>
      onFix({ lat: latitude, lng: longitude, accuracyM: accuracy, takenAt: Date.now() }),
    // After any other error the watch goes on, and a fix may still come.
    (error) => error.code === error.PERMISSION_DENIED && onRefused(),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
}

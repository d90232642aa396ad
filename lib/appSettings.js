import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

/** Opens this app's permissions in the system's settings, and calls `onReturn` afterwards. */
export async function openAppSettings(onReturn) {
  await openSettings();
  const listener = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    listener.remove();
    onReturn();
  });
}

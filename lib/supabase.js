import { createClient } from '@supabase/supabase-js';
import Constants from 'expo-constants';
import { AppState, Platform } from 'react-native';
import { secrets } from './secrets';
import { timedFetch } from './timedFetch';

export const SESSION_KEY = 'ridgebook.session';
const SIGN_OUT_TIMEOUT_MS = 3000;

const settings = Constants.expoConfig?.extra?.supabase;

/** The Supabase client, or null when this build has no server settings. */
export const supabase = settings?.url
  ? createClient(settings.url, settings.key, {
      auth: { storage: secrets, storageKey: SESSION_KEY, detectSessionInUrl: false },
      global: { fetch: timedFetch },
    })
  : null;

// In a browser the SDK follows the page's visibility by itself.
if (supabase && Platform.OS !== 'web') {
  AppState.addEventListener('change', (state) =>
    state === 'active' ? supabase.auth.startAutoRefresh() : supabase.auth.stopAutoRefresh(),
  );
}

/** Signs this device out. Offline the SDK keeps its session, so the stored copy is removed too. */
export async function endSession() {
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, SIGN_OUT_TIMEOUT_MS)));
  await Promise.race([supabase?.auth.signOut({ scope: 'local' }), timeout]);
  clearTimeout(timer);
  await secrets.removeItem(SESSION_KEY);
}

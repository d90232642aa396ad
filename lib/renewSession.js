import { createClient } from '@supabase/supabase-js';
import Constants from 'expo-constants';
import { secrets } from './secrets';
import { SESSION_KEY, supabase } from './supabase';
import { timedFetch } from './timedFetch';

async function renew() {
  const { url, key } = Constants.expoConfig.extra.supabase;
  const { auth } = createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch: timedFetch },
  });
  const storedSession = await secrets.getItem(SESSION_KEY);
  const renewed = await auth.refreshSession(JSON.parse(storedSession));
  await auth.dispose();
  // A sign-out or another account's sign-in during the refresh takes precedence over its result.
  const hasSessionChanged = (await secrets.getItem(SESSION_KEY)) !== storedSession;
  if (hasSessionChanged) return supabase.auth.getSession();
  return renewed.error ? renewed : supabase.auth.setSession(renewed.data.session);
}

let renewing = null;

/**
 * Refreshes the sign-in through a client of its own, and resolves as `getSession` does. After a
 * refresh has failed offline, the app's client repeats that failure for a minute without trying.
 */
export function renewSession() {
  renewing ??= renew().finally(() => (renewing = null));
  return renewing;
}

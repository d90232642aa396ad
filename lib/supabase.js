import { createClient } from '@supabase/supabase-js';
import Constants from 'expo-constants';
import { secrets } from './secrets';
import { timedFetch } from './timedFetch';

export const SESSION_KEY = 'ridgebook.session';

const settings = Constants.expoConfig?.extra?.supabase;

/** The Supabase client, or null when this build has no server settings. */
export const supabase = settings?.url
  ? createClient(settings.url, settings.key, {
      auth: { storage: secrets, storageKey: SESSION_KEY, detectSessionInUrl: false },
      global: { fetch: timedFetch },
    })
  : null;

import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';

function checkSession(store, { data, error }) {
  if (data.session?.user.id === store.membership.userId) return;
  const code = isAuthRetryableFetchError(error) ? 'offline' : 'signedOut';
  throw new Refusal(t(`common.error.${code}`), { code, cause: error });
}

/**
 * Runs `work` only as the account that this copy belongs to: without a session the SDK would send
 * its calls as nobody. `renewSession` gets past a failed refresh, which the SDK caches for a minute.
 */
export async function whileSignedIn(store, renewSession, work) {
  const { auth } = store.supabase;
  const renewed = (result) =>
    renewSession && isAuthRetryableFetchError(result.error) ? renewSession() : result;

  checkSession(store, await renewed(await auth.getSession()));
  try {
    return await work();
  } catch (error) {
    if (error.code !== 'signedOut') throw error;
    // A device whose clock is behind takes an expired token for a good one.
    checkSession(store, await renewed(await auth.refreshSession()));
    return work();
  }
}

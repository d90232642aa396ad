import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { endSession } from '../lib/supabase';
import { describeMemberships } from '../src/features/workspaces/api';
import { t } from '../src/i18n';
import { listMemberships } from '../src/shared/db/memberships';
import { deviceValues } from '../src/shared/db/values';
import { ask } from '../src/shared/feedback/feedback';
import { keys } from '../src/shared/query/keys';

const SessionContext = createContext(null);

/** Who is signed in, their workspaces on this device, and which of those is open. */
export const useSession = () => useContext(SessionContext);

// The app starts from the identity saved here: offline, the SDK can take 25 s to report a session.
async function readSession(device) {
  const { getValue } = deviceValues(device);
  const user = await getValue('user');
  const memberships = await listMemberships(device, user?.id ?? null);
  const openKey = await getValue('openMembership');
  const membership = memberships.find(({ key }) => key === openKey) ?? memberships[0] ?? null;
  const [unowned = null] = user ? await listMemberships(device, null) : [];
  const offerAdoption = Boolean(unowned) && (await getValue('adoptionDeclinedBy')) !== user.id;
  return { user, memberships, membership, unowned, offerAdoption };
}

export default function SessionProvider({ device, children }) {
  const { data, refetch } = useQuery({
    queryKey: keys.device('session'),
    queryFn: () => readSession(device),
    throwOnError: true,
  });
  if (!data) return null;

  const reload = () => refetch();
  const remember = (name, value) => deviceValues(device).setValue(name, value).then(reload);

  const forgetUser = () => endSession().then(() => remember('user', null));

  /** Warns first when work has not reached the server. That work stays, for this account. */
  async function signOut() {
    const unsent = (
      await describeMemberships(device, await listMemberships(device, data.user.id))
    ).some(({ hasUnsent }) => hasUnsent);
    const warning = {
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage', data.user),
      action: t('account.signOut'),
    };
    if (unsent && !(await ask(warning))) return;
    await forgetUser();
  }

  const session = {
    ...data,
    device,
    reload,
    signOut,
    forgetUser,
    setUser: ({ id, email }) => remember('user', { id, email }),
    openWorkspace: (membership) => remember('openMembership', membership.key),
    declineAdoption: () => remember('adoptionDeclinedBy', data.user.id),
  };
  return <SessionContext value={session}>{children}</SessionContext>;
}

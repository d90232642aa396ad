import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { listMemberships } from '../src/shared/db/memberships';
import { deviceValues } from '../src/shared/db/values';
import { keys } from '../src/shared/query/keys';

const SessionContext = createContext(null);

/** `{ device, user, memberships, membership, setUser, openWorkspace }` */
export const useSession = () => useContext(SessionContext);

// The app starts from the identity saved here: offline, the SDK can take 25 s to report a session.
async function readSession(device) {
  const { getValue } = deviceValues(device);
  const user = await getValue('user');
  const memberships = await listMemberships(device, user?.id ?? null);
  const openKey = await getValue('openMembership');
  const membership = memberships.find(({ key }) => key === openKey) ?? memberships[0] ?? null;
  return { user, memberships, membership };
}

export default function SessionProvider({ device, children }) {
  const { data, refetch } = useQuery({
    queryKey: keys.device('session'),
    queryFn: () => readSession(device),
    throwOnError: true,
  });
  if (!data) return null;

  const remember = async (name, value) => {
    await deviceValues(device).setValue(name, value);
    await refetch();
  };
  const session = {
    ...data,
    device,
    setUser: (user) => remember('user', user && { id: user.id, email: user.email }),
    openWorkspace: (membership) => remember('openMembership', membership.key),
  };
  return <SessionContext value={session}>{children}</SessionContext>;
}

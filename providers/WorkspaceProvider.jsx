import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import Loaded from '../components/ui/Loaded';
import { accessOf, readStanding } from '../src/shared/access/access';
import { openStore } from '../src/shared/db/store';
import { reloadOnChange } from '../src/shared/query/client';
import { useLocalQuery } from '../src/shared/query/hooks';
import { keys } from '../src/shared/query/keys';
import { AccessContext, StoreContext, useStore } from '../src/shared/query/storeContext';
import { useSession } from './SessionProvider';

function AccessProvider({ children }) {
  const store = useStore();
  const client = useQueryClient();
  useEffect(() => reloadOnChange(client, store), [client, store]);

  const standing = useLocalQuery('standing', null, readStanding);
  const { data } = standing;
  const access = useMemo(() => data && accessOf(data, store.membership), [data, store]);
  return (
    <Loaded query={standing}>
      {() => <AccessContext value={access}>{children}</AccessContext>}
    </Loaded>
  );
}

/** Opens the session's workspace, for `useStore` and `useAccess`. */
export default function WorkspaceProvider({ children }) {
  const { device, membership } = useSession();
  const opening = useQuery({
    queryKey: keys.device('store', [membership.key, membership.userId, membership.memberId]),
    queryFn: () => openStore(device, membership),
    structuralSharing: false,
  });
  return (
    <Loaded query={opening}>
      {(store) => (
        <StoreContext key={membership.key} value={store}>
          <AccessProvider>{children}</AccessProvider>
        </StoreContext>
      )}
    </Loaded>
  );
}

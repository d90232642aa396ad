import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../providers/SessionProvider';
import { discoverWorkspaces } from '../../src/features/workspaces/api';
import { keys } from '../../src/shared/query/keys';

/** Asks the server for the account's workspaces, and adds any that this device lacks to the session. */
export function useDiscovery() {
  const { device, user, reload } = useSession();
  return useQuery({
    queryKey: keys.server('workspaces', user.id),
    async queryFn() {
      const found = await discoverWorkspaces(device, user);
      if (found) await reload();
      return found;
    },
  });
}

import { useQuery } from '@tanstack/react-query';
import { Loaded } from '../../components/ui';
import LayerHost from '../../components/ui/sheets/LayerHost';
import Overlays from '../../components/ui/sheets/Overlays';
import { Refusal } from '../../lib/errors';
import { useSession } from '../../providers/SessionProvider';
import { followMemberships } from '../../src/features/team/membership';
import { useLeftovers } from '../../src/features/team/queries';
import { openStore } from '../../src/shared/db/store';
import { keys } from '../../src/shared/query/keys';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import MembershipEnded from './MembershipEnded';

const CHECK_EVERY_MS = 60_000;

/** Sync watches the open workspace of a member. This watches the device's other copies. */
function useIdleCopies(active) {
  const { device, membership, memberships } = useSession();
  const store = useStore();
  const idle = memberships.filter(({ key }) => !active || key !== membership.key);
  const open = (copy) => (copy.key === membership.key ? store : openStore(device, copy));
  useQuery({
    queryKey: keys.server('idleCopies', idle),
    queryFn: async () => followMemberships(await Promise.all(idle.map(open))),
    enabled: idle.length > 0,
    refetchInterval: CHECK_EVERY_MS,
    // No signal only means waiting for the next check.
    throwOnError: (error) => !(error instanceof Refusal),
  });
}

function Ended() {
  return (
    <LayerHost>
      <Loaded query={useLeftovers()}>{(left) => <MembershipEnded leftovers={left} />}</Loaded>
      <Overlays />
    </LayerHost>
  );
}

/** Shows `children` to a member, and to one who was removed or has left, what remains on the device. */
export default function MembershipGate({ children }) {
  const active = useAccess().status === 'active';
  useIdleCopies(active);
  return active ? children : <Ended />;
}

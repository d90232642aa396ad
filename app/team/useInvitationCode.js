import { useQuery } from '@tanstack/react-query';
import { useLinkingURL } from 'expo-linking';
import { useSession } from '../../providers/SessionProvider';
import { codeInLink } from '../../src/features/team/invitationCode';
import { usedCode } from '../../src/features/team/membership';
import { keys } from '../../src/shared/query/keys';

/** See `usedCode`. It is undefined while it is read. */
export function useUsedCode() {
  const { device, memberships } = useSession();
  return useQuery({
    queryKey: keys.device('usedCode'),
    queryFn: () => usedCode(device, memberships),
    throwOnError: true,
  }).data;
}

/** The code of the invitation whose link opened the app, until it is accepted; otherwise null. */
export function useInvitationCode() {
  const code = codeInLink(useLinkingURL());
  const used = useUsedCode();
  return used === undefined || used === code ? null : code;
}

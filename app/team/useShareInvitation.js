import { createURL } from 'expo-linking';
import { dayOf } from '#invoicing/dates.js';
import { knownJoinUrl } from '../../src/features/team/invitations';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { passOn } from './passOn';

/** A function that passes a member's invitation on through the share sheet. It needs no signal. */
export function useShareInvitation() {
  const store = useStore();
  const format = useFormat();
  const { workspaceName: workspace } = useAccess();
  return async ({ email, inviteCode: code, inviteExpiresAt }) => {
    const link = `${(await knownJoinUrl(store)) ?? createURL('join')}?code=${code}`;
    const day = format.day(dayOf(inviteExpiresAt));
    await passOn(t('team.invitation.message', { workspace, link, email, code, day }));
  };
}

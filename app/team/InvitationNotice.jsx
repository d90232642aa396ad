import { Notice } from '../../components/ui';
import { t } from '../../src/i18n';
import { useInvitationCode } from './useInvitationCode';

/** On the way in: tells someone who followed an invitation's link which address to use. */
export default function InvitationNotice() {
  return useInvitationCode() && <Notice icon="mail" message={t('team.join.signInFirst')} />;
}

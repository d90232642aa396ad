import { dayOf } from '#invoicing/dates.js';
import { Notice, Row, Section, Stack, Text } from '../../components/ui';
import { resendInvitation } from '../../src/features/team/invitations';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import ServerRow from './ServerRow';
import { useShareInvitation } from './useShareInvitation';

export default function InvitationSection({ member }) {
  const styles = useStyles();
  const store = useStore();
  const format = useFormat();
  const share = useShareInvitation();
  const open = member.state === 'invited';

  async function resend() {
    const { mailProblem } = await resendInvitation(store, member.id);
    if (!mailProblem) toast(t('team.invitation.resent'));
  }

  return (
    <>
      {!open && <Notice tone="warning" message={t('team.invitation.expired')} />}
      {open && member.mailProblem && (
        <Notice
          tone="warning"
          title={t('team.invitation.notMailed')}
          message={member.mailProblem}
        />
      )}
      <Section title={t('team.join.code')}>
        {open && (
          <Stack gap="xs" align="center" style={styles.ticket}>
            <Text selectable variant="large" style={styles.code}>
              {member.inviteCode}
            </Text>
            <Text variant="small" color="secondary">
              {t('team.member.expires', { day: format.day(dayOf(member.inviteExpiresAt)) })}
            </Text>
          </Stack>
        )}
        {open && (
          <Row
            icon="share"
            color="link"
            title={t('team.invitation.share')}
            onPress={() => share(member)}
          />
        )}
        <ServerRow icon="mail" color="link" title={t('team.invitation.resend')} onPress={resend} />
      </Section>
    </>
  );
}

const useStyles = themed(({ space }) => ({
  ticket: { padding: space.lg },
  code: { letterSpacing: 2 },
}));

import { useNavigation } from '@react-navigation/native';
import { leave } from '../../components/navigation/navigationRef';
import { Button, IconButton, Notice, Row, Screen, Section } from '../../components/ui';
import { nameOf } from '../../src/features/team/api';
import { t } from '../../src/i18n';
import { useShareInvitation } from './useShareInvitation';

/** What became of each address in a list that was just invited. */
export default function InvitationsSent({ invited, alreadyMembers }) {
  const navigation = useNavigation();
  const share = useShareInvitation();
  const problems = invited.map(({ mailProblem }) => mailProblem).filter(Boolean);
  const sent = invited.length - problems.length;
  return (
    <Screen
      title={t('team.invite.sentTitle')}
      footer={<Button main title={t('common.done')} onPress={() => leave(navigation)} />}
    >
      {sent > 0 && <Notice tone="success" message={t('team.invite.sent', { count: sent })} />}
      {problems.length > 0 && (
        <Notice
          tone="warning"
          title={t('team.invite.unsent', { count: problems.length })}
          message={[...new Set(problems)].join('\n')}
        />
      )}
      {invited.length > 0 && (
        <Section footer={t('team.invite.sentHint')}>
          {invited.map((member) => (
            <Row
              key={member.id}
              title={member.email}
              detail={[member.inviteCode, member.mailProblem && t('team.member.notMailed')]
                .filter(Boolean)
                .join(' · ')}
              right={
                <IconButton
                  icon="share"
                  color="link"
                  label={t('team.invitation.shareWith', { email: member.email })}
                  onPress={() => share(member)}
                />
              }
            />
          ))}
        </Section>
      )}
      {alreadyMembers.length > 0 && (
        <Section title={t('team.invite.alreadyMembers')}>
          {alreadyMembers.map((member) => (
            <Row key={member.id} title={nameOf(member)} detail={member.name && member.email} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

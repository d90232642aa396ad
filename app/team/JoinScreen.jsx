import { useEffect } from 'react';
import { Notice, Screen, Text } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { readCode } from '../../src/features/team/invitationCode';
import { t } from '../../src/i18n';
import JoinForm from './JoinForm';
import { useUsedCode } from './useInvitationCode';

/** Where an invitation's link leads someone who already has a workspace open. */
export default function JoinScreen({ navigation, route: { params } }) {
  const { user, membership } = useSession();
  const code = readCode(params?.code ?? '').value ?? null;
  const used = useUsedCode();
  const accepted = code !== null && code === used;

  useEffect(() => {
    if (accepted) navigation.popTo('Tabs', { screen: 'Projects' });
  }, [navigation, accepted]);

  return (
    <Screen width="narrow" title={t('team.join.title')}>
      <Text color="secondary">{t('team.join.keeps', { name: membership.name })}</Text>
      {user ? <JoinForm code={code} /> : <Notice message={t('common.error.noServer')} />}
    </Screen>
  );
}

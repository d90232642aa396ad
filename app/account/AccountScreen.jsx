import Constants from 'expo-constants';
import { Card, Notice, Row, Screen, Section, Text, ValueRow } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { t } from '../../src/i18n';
import { useAccess } from '../../src/shared/query/storeContext';
import MembershipRows from '../team/MembershipRows';
import NameRow from './NameRow';

export default function AccountScreen({ navigation }) {
  const { user, signOut } = useSession();
  const access = useAccess();
  return (
    <Screen title={t('account.title')}>
      {!user && <Notice icon="cloud-off" message={t('account.deviceOnly')} />}
      <Card>
        <NameRow />
        <ValueRow label={t('auth.email')} value={user?.email} />
        <ValueRow label={t('account.workspace')} value={access.workspaceName} />
        <ValueRow label={t('account.role')} value={t(`account.roles.${access.role}`)} />
        <ValueRow
          label={t('plans.title')}
          value={t(`plans.name.${access.plan}`)}
          onPress={access.can('settings') ? () => navigation.navigate('Plan') : undefined}
        />
      </Card>
      {user && (
        <>
          <Section title={t('account.mfa.security')}>
            <Row
              icon="shield"
              title={t('account.mfa.title')}
              detail={t('account.mfa.summary')}
              onPress={() => navigation.navigate('TwoStep')}
            />
            <Row icon="log-out" color="link" title={t('account.signOut')} onPress={signOut} />
          </Section>
          <MembershipRows />
        </>
      )}
      <Text variant="small" color="secondary" align="center">
        {t('account.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

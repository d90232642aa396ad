import { useContext, useState } from 'react';
import { View } from 'react-native';
import { Card, Notice, Row, Screen, Section } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useAccess } from '../../src/shared/query/storeContext';
import { useTheme } from '../../theme';
import WorkspaceSwitcher from '../account/WorkspaceSwitcher';
import WorkspaceBadge from '../branding/WorkspaceBadge';
import { MenuContext } from './menuContext';

export default function MoreScreen({ navigation }) {
  const access = useAccess();
  const { user } = useSession();
  const { space } = useTheme();
  const groups = useContext(MenuContext);
  const [switching, setSwitching] = useState(false);

  function createWorkspace() {
    setSwitching(false);
    navigation.navigate('NewWorkspace');
  }

  return (
    <Screen root title={t('common.tabs.More')}>
      <Card>
        <View style={{ padding: space.lg }}>
          <WorkspaceBadge
            detail={[t(`plans.name.${access.plan}`), access.email].filter(Boolean).join(' · ')}
          />
        </View>
        {user && (
          <Row icon="repeat" title={t('account.switch')} onPress={() => setSwitching(true)} />
        )}
      </Card>
      {!access.syncs && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={t('account.notBackedUp')}
          onPress={() => offerUpgrade('sync')}
        />
      )}
      {groups.map(({ title, items }) => (
        <Section key={title} title={title}>
          {items.map(({ name, ...row }) => (
            <Row key={name} {...row} />
          ))}
        </Section>
      ))}
      {switching && (
        <WorkspaceSwitcher onCreate={createWorkspace} onClose={() => setSwitching(false)} />
      )}
    </Screen>
  );
}

import { useContext } from 'react';
import { Card, Notice, Row, Screen, Section } from '../../components/ui';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useAccess } from '../../src/shared/query/storeContext';
import WorkspaceBadge from '../branding/WorkspaceBadge';
import { MenuContext } from './menuContext';

export default function MoreScreen() {
  const access = useAccess();
  const groups = useContext(MenuContext);
  return (
    <Screen root title={t('common.tabs.More')}>
      <Card padded>
        <WorkspaceBadge
          detail={[t(`plans.name.${access.plan}`), access.email].filter(Boolean).join(' · ')}
        />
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
    </Screen>
  );
}

import { Screen, Section, ValueRow } from '../../components/ui';
import { useWaiting } from '../../src/features/sync/queries';
import { t } from '../../src/i18n';
import { useAccess } from '../../src/shared/query/storeContext';
import UploadsSection from '../uploads/UploadsSection';
import NoticesSection from './NoticesSection';
import RefusedSection from './RefusedSection';
import StatusCard from './StatusCard';

export default function SyncScreen() {
  const { syncs } = useAccess();
  const waiting = useWaiting();
  return (
    <Screen title={t('sync.title')}>
      <StatusCard />
      <RefusedSection />
      <NoticesSection />
      {waiting.length > 0 && (
        <Section title={t('sync.waiting')}>
          {waiting.map(({ entity, count }) => (
            <ValueRow key={entity} label={t(`sync.record.${entity}`, { count: 2 })} value={count} />
          ))}
        </Section>
      )}
      {syncs && <UploadsSection />}
    </Screen>
  );
}

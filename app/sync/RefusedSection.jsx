import { useState } from 'react';
import { Icon, Row, Section } from '../../components/ui';
import { useSync } from '../../providers/SyncProvider';
import { useProblemCounts, useRefusedPages } from '../../src/features/sync/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { releaseAll } from '../../src/shared/sync/refusals';
import { recordTitle } from './labels';
import RefusedSheet from './RefusedSheet';

export default function RefusedSection() {
  const store = useStore();
  const format = useFormat();
  const { syncNow } = useSync();
  const { data: saves = [], fetchNextPage } = useRefusedPages();
  const more = useProblemCounts().refused - saves.length;
  const [open, setOpen] = useState(null);
  const retryAll = () => store.transaction(releaseAll).then(syncNow);

  return (
    <>
      {saves.length > 0 && (
        <Section title={t('sync.refused.title')} footer={t('sync.refused.hint')}>
          {saves.map((save) => (
            <Row
              key={save.groupId}
              left={<Icon name="alert-circle" color="danger" />}
              title={recordTitle(save.record, format)}
              detail={save.reason}
              onPress={() => setOpen(save)}
            />
          ))}
          {more > 0 && (
            <Row color="link" title={t('sync.more', { more })} onPress={fetchNextPage} />
          )}
          {saves.length > 1 && (
            <Row
              color="link"
              icon="refresh-cw"
              title={t('sync.refused.retryAll')}
              onPress={retryAll}
            />
          )}
        </Section>
      )}
      {open && <RefusedSheet save={open} onClose={() => setOpen(null)} />}
    </>
  );
}

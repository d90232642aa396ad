import { useState } from 'react';
import { Icon, Row, Section } from '../../components/ui';
import { useNoticePages, useProblemCounts } from '../../src/features/sync/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { dismissNotices } from '../../src/shared/sync/notices';
import { recordTitle } from './labels';
import NoticeSheet from './NoticeSheet';

/** Edits that lost to a newer one, and saves that were undone. */
export default function NoticesSection() {
  const store = useStore();
  const format = useFormat();
  const { data: notices = [], fetchNextPage } = useNoticePages();
  const more = useProblemCounts().notices - notices.length;
  const [open, setOpen] = useState(null);

  return (
    <>
      {notices.length > 0 && (
        <Section title={t('sync.notices.title')}>
          {notices.map((notice) => (
            <Row
              key={notice.id}
              left={<Icon name="rotate-ccw" color="warning" />}
              title={recordTitle(notice.record, format)}
              detail={t(`sync.notices.${notice.kind}`, notice)}
              onPress={() => setOpen(notice)}
            />
          ))}
          {more > 0 && (
            <Row color="link" title={t('sync.more', { more })} onPress={fetchNextPage} />
          )}
          {notices.length > 1 && (
            <Row
              color="link"
              icon="check"
              title={t('sync.notices.dismissAll')}
              onPress={() => dismissNotices(store)}
            />
          )}
        </Section>
      )}
      {open && <NoticeSheet notice={open} onClose={() => setOpen(null)} />}
    </>
  );
}

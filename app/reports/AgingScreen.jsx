import { PagedList, Screen, Text } from '../../components/ui';
import { useDocumentPages } from '../../src/features/documents/queries';
import { agingSpans } from '../../src/features/reports/periods';
import { useAging } from '../../src/features/reports/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { useTheme } from '../../theme';
import DocumentCard, { DocumentColumns } from '../documents/DocumentCard';

/** The invoices in one aging bucket. */
export default function AgingScreen({ route: { params } }) {
  const format = useFormat();
  const { space } = useTheme();
  const spans = agingSpans(useStore().today());
  const { bucket, from, to } = spans.find((span) => span.bucket === params.bucket) ?? spans[0];
  const invoices = useDocumentPages({ kind: 'invoice', status: 'unpaid', due: [from, to] });
  const owed = useAging().data?.buckets.find((each) => each.bucket === bucket);
  const title =
    bucket === 'current'
      ? t('reports.notOverdue')
      : t('reports.overdueBy', { range: t(`reports.bucket.${bucket}`) });

  const header = owed?.count > 0 && (
    <>
      <Text figures weight="semibold" style={{ paddingBottom: space.xs }}>
        {t('reports.owedOn', { count: owed.count, amount: format.money(owed.balance) })}
      </Text>
      <DocumentColumns />
    </>
  );
  return (
    <Screen scroll={false} width="wide" title={title}>
      <PagedList
        query={invoices}
        header={header}
        empty={{ icon: 'check-circle', title: t('reports.emptyBucket') }}
        renderRow={(document) => <DocumentCard document={document} />}
      />
    </Screen>
  );
}

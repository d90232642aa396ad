import { Screen, Segments } from '../../components/ui';
import { useDocumentCount } from '../../src/features/documents/queries';
import { t } from '../../src/i18n';
import LedgerList from '../payments/LedgerList';
import MoneySummary from '../payments/MoneySummary';
import DocumentList from './DocumentList';
import UnfinishedDrafts from './UnfinishedDrafts';
import { useNewDocument } from './useNewDocument';

const LISTS = [
  { value: 'invoices', label: t('documents.invoice.many'), kind: 'invoice' },
  { value: 'estimates', label: t('documents.estimate.many'), kind: 'estimate' },
  { value: 'payments', label: t('documents.ledger') },
];

/** Where each figure of the summary leads. */
const BEHIND = {
  outstanding: { list: 'invoices', status: 'unpaid' },
  overdue: { list: 'invoices', status: 'overdue' },
  received: { list: 'payments', status: undefined, period: 'month' },
};

export default function MoneyScreen({ navigation, route: { params } }) {
  const newDocument = useNewDocument();
  const { value, kind } = LISTS.find((list) => list.value === params?.list) ?? LISTS[0];
  const counts = {
    invoice: useDocumentCount({ kind: 'invoice' }).data,
    estimate: useDocumentCount({ kind: 'estimate' }).data,
  };
  const create = kind && newDocument(kind);
  const header = (
    <>
      <UnfinishedDrafts />
      <MoneySummary onPick={(figure) => navigation.setParams(BEHIND[figure])} />
      <Segments
        label={t('documents.show')}
        options={LISTS}
        value={value}
        onChange={(list) => navigation.setParams({ list, status: undefined, period: undefined })}
      />
    </>
  );
  return (
    <Screen
      root
      scroll={false}
      width="wide"
      title={t('documents.money')}
      action={counts[kind] > 0 && create}
    >
      {kind ? (
        <DocumentList
          key={kind}
          kind={kind}
          header={header}
          createFirst={counts[kind] === 0 && create}
          status={params?.status}
          onStatus={(status) => navigation.setParams({ status })}
        />
      ) : (
        <LedgerList
          header={header}
          period={params?.period}
          onPeriod={(period) => navigation.setParams({ period })}
        />
      )}
    </Screen>
  );
}

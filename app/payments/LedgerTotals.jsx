import { Button, Card, Stack } from '../../components/ui';
import { shareContent } from '../../lib/share';
import { ledgerCsv } from '../../src/features/payments/csv';
import { useLedgerTotals } from '../../src/features/payments/queries';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';
import { methodChoices } from './fields/methods';
import FigureRow from './FigureRow';

/** What the entries under `filter` add up to, by method, and the way to export them. */
export default function LedgerTotals({ filter }) {
  const store = useStore();
  const { data: totals } = useLedgerTotals(filter);

  async function exportCsv() {
    const outcome = await shareContent(await ledgerCsv(store, filter));
    if (outcome === 'downloaded') toast(t('payments.ledger.exported'));
  }

  const received = {
    label: t('payments.ledger.received'),
    cents: totals?.[filter.method ?? 'received'],
  };
  const byMethod = methodChoices.map(({ value, label }) => ({ label, cents: totals?.[value] }));
  return (
    <Card>
      <Stack row wrap gap="none" justify="space-between">
        <FigureRow figures={[received]} />
        <Button
          variant="link"
          icon="download"
          title={t('payments.ledger.export')}
          onPress={exportCsv}
        />
      </Stack>
      {!filter.method && <FigureRow small figures={byMethod} />}
    </Card>
  );
}

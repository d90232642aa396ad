import { Button, Card, Stack } from '../../components/ui';
import { shareContent } from '../../lib/share';
import { ledgerCsv } from '../../src/features/payments/csv';
import { useLedgerTotals } from '../../src/features/payments/queries';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';
import { methodChoices } from './fields/methods';
import FigureRow from './FigureRow';

/** What the entries under `filter` add up to. Each method's total is also its filter. */
export default function LedgerTotals({ filter, onMethod }) {
  const store = useStore();
  const { data: totals } = useLedgerTotals(filter);

  async function exportCsv() {
    const outcome = await shareContent(await ledgerCsv(store, filter));
    if (outcome === 'downloaded') toast(t('payments.ledger.exported'));
  }

  const figureOf = ({ value, label }) => ({
    label,
    cents: totals?.[value ?? 'received'],
    chosen: value === filter.method,
    onPress: () => onMethod(value),
  });
  return (
    <Card role="radiogroup" aria-label={t('payments.method')}>
      <Stack row wrap gap="none" justify="space-between">
        <FigureRow figures={[figureOf({ value: null, label: t('payments.ledger.allMethods') })]} />
        <Button
          variant="link"
          icon="download"
          title={t('payments.ledger.export')}
          onPress={exportCsv}
        />
      </Stack>
      <FigureRow small figures={methodChoices.map(figureOf)} />
    </Card>
  );
}

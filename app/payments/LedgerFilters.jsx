import { Card, Chips, Notice, SearchBox, ValueRow } from '../../components/ui';
import { useLedgerTotals } from '../../src/features/payments/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { methodChoices } from './fields/methods';
import FigureRow from './FigureRow';
import PeriodChips from './PeriodChips';

const METHODS = [{ value: null, label: t('payments.ledger.allMethods') }, ...methodChoices];

/** The ledger's search, period and method, and the totals of what they match. */
export default function LedgerFilters({ filter, flaggedCount, onChange }) {
  const { money } = useFormat();
  const { data: totals } = useLedgerTotals(filter);
  const { search, period, method, flagged } = filter;
  const setter = (name) => (value) => onChange({ ...filter, [name]: value });
  return (
    <>
      {flaggedCount > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          message={
            flagged ? t('payments.flag.only') : t('payments.flag.count', { count: flaggedCount })
          }
          onPress={() => onChange({ flagged: !flagged })}
        />
      )}
      <PeriodChips value={period} onChange={setter('period')} />
      <Chips
        label={t('payments.method')}
        options={METHODS}
        value={method}
        onChange={setter('method')}
      />
      <SearchBox label={t('payments.ledger.search')} value={search} onChange={setter('search')} />
      {totals && (
        <Card>
          <ValueRow
            strong
            label={t('payments.ledger.received')}
            value={money(totals[method ?? 'received'])}
          />
          {!method && (
            <FigureRow
              small
              figures={methodChoices.map(({ value, label }) => ({ label, cents: totals[value] }))}
            />
          )}
        </Card>
      )}
    </>
  );
}

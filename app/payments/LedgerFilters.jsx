import { FilterBar, Notice } from '../../components/ui';
import { t } from '../../src/i18n';
import LedgerTotals from './LedgerTotals';
import PeriodChips from './PeriodChips';

/** The ledger's search, period and method, and the totals of what they match. */
export default function LedgerFilters({ filter, flaggedCount, onChange }) {
  const { search, period, flagged } = filter;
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
      <FilterBar
        search={{ label: t('payments.ledger.search'), value: search, onChange: setter('search') }}
      >
        <PeriodChips value={period} onChange={setter('period')} />
      </FilterBar>
      <LedgerTotals filter={filter} onMethod={setter('method')} />
    </>
  );
}

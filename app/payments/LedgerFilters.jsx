import { Chips, Notice, SearchBox } from '../../components/ui';
import { t } from '../../src/i18n';
import { methodChoices } from './fields/methods';
import LedgerTotals from './LedgerTotals';
import PeriodChips from './PeriodChips';

const METHODS = [{ value: null, label: t('payments.ledger.allMethods') }, ...methodChoices];

/** The ledger's search, period and method, and the totals of what they match. */
export default function LedgerFilters({ filter, flaggedCount, onChange }) {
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
      <LedgerTotals filter={filter} />
    </>
  );
}

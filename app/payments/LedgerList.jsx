import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListColumns, PagedList } from '../../components/ui';
import { PERIODS } from '../../src/features/payments/periods';
import { useLedgerPages, useLedgerState } from '../../src/features/payments/queries';
import { t } from '../../src/i18n';
import EntryCard from './entry/EntryCard';
import EntrySheet from './entry/EntrySheet';
import LedgerFilters from './LedgerFilters';

const EVERYTHING = { search: '', method: null };

/** Every entry of every client, newest first, under the Money tab's `header`. */
export default function LedgerList({ header, period, onPeriod }) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState({});
  const [openId, setOpenId] = useState(null);
  const { used, flagged } = useLedgerState().data ?? {};
  const filter = {
    ...EVERYTHING,
    ...chosen,
    period: PERIODS.includes(period) ? period : 'all',
    flagged: Boolean(chosen.flagged && flagged),
  };
  const entries = useLedgerPages(filter);

  function choose(next) {
    setChosen(next);
    if (next.period !== filter.period) onPeriod(next.period);
  }

  const record = {
    title: t('payments.record'),
    onPress: () => navigation.navigate('RecordPayment'),
  };
  const empty = used
    ? {
        icon: 'filter',
        title: t('payments.ledger.noneHere'),
        message: t('payments.ledger.noneHereHint'),
      }
    : {
        icon: 'dollar-sign',
        title: t('payments.ledger.empty'),
        message: t('payments.ledger.emptyHint'),
        action: record,
      };
  const top = (
    <>
      {header}
      {Boolean(used) && <LedgerFilters filter={filter} flaggedCount={flagged} onChange={choose} />}
      {entries.data?.length > 0 && (
        <ListColumns
          title={t('clients.one')}
          details={[t('payments.ledger.entry'), t('payments.entry.appliedTo')]}
          note={t('payments.date')}
          amount={t('payments.amount')}
          pill={t('payments.ledger.status')}
        />
      )}
    </>
  );

  return (
    <>
      <PagedList
        query={entries}
        header={top}
        empty={empty}
        action={used ? record : null}
        filtered={Boolean(filter.search)}
        renderRow={(entry) => <EntryCard entry={entry} onPress={() => setOpenId(entry.id)} />}
      />
      {openId && <EntrySheet id={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}

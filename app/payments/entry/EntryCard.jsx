import { entryLabel } from '#invoicing/ledger/labels.js';
import { ListCard } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useWide } from '../../../theme';
import { entryPill } from './entryLook';

/** A row of the ledger. Money in is green; what moved no money, or no longer counts, is gray. */
export default function EntryCard({ entry, onPress }) {
  const { money, day } = useFormat();
  const wide = useWide();
  const { cash, state, reason } = entry;
  const details = [entryLabel(entry), entry.numbers || t('payments.credit')];
  const counts = cash && state === 'standing' && reason !== 'mistake';
  return (
    <ListCard
      title={entry.clientName}
      pill={entryPill(entry)}
      details={wide ? details : [details.join(' · ')]}
      note={day(entry.day)}
      amount={money(cash || entry.amount)}
      amountColor={counts ? (cash > 0 ? 'success' : 'text') : 'secondary'}
      onPress={onPress}
    />
  );
}

import { kindLabel, methodLabel } from '#invoicing/ledger/labels.js';
import { sumOf } from '#invoicing/ledger/order.js';
import { Card, ValueRow } from '../../../components/ui';
import { holderOf } from '../../../src/features/payments/accounts';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';

export default function EntryFacts({ account, entry, reversal, authors }) {
  const { money, moment } = useFormat();
  const { kind, amount, method, reference, detail, parts, refunded } = entry;
  const signed = ({ createdBy, createdAt }) =>
    t('payments.entry.by', {
      who: authors[createdBy] ?? t('common.teammate'),
      when: moment(createdAt),
    });
  const isSplit = parts.length > 1;
  const partText = (part) => {
    const holder = holderOf(account, part.documentId);
    const name = holder ? holder.number : t('payments.credit');
    return isSplit ? `${name} · ${money(part.amount)}` : name;
  };
  const ifAny = (cents) => cents > 0 && money(cents);
  const facts = [
    ['method', method && methodLabel(entry)],
    [`reference.${method}`, method !== 'check' && reference],
    ['detail.bank', detail?.bank],
    ['detail.tendered', ifAny(detail?.tendered)],
    ['detail.changeGiven', ifAny(detail?.tendered - amount)],
    [
      entry.cash < 0 ? 'entry.takenFrom' : 'entry.appliedTo',
      parts.map(partText).join('\n'),
      isSplit,
    ],
    ['entry.refunded', ifAny(refunded)],
    ['entry.alsoWrittenOff', ifAny(sumOf(entry.forgiven, 'amount'))],
    [kind === 'payment' ? 'note' : 'reason', entry.note, true],
    ['entry.recorded', signed(entry), true],
  ];
  return (
    <Card>
      {facts
        .filter(([, value]) => value)
        .map(([name, value, stacked]) => (
          <ValueRow key={name} label={t(`payments.${name}`)} value={value} stacked={stacked} />
        ))}
      {reversal && (
        <ValueRow
          stacked
          label={kindLabel(reversal)}
          value={[reversal.note, signed(reversal)].filter(Boolean).join('\n')}
        />
      )}
    </Card>
  );
}

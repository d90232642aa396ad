import { kindLabel, methodLabel } from '#invoicing/ledger/labels.js';
import { paperOf } from '#invoicing/paper/page.js';
import { formatsOf, letterhead, notice, parties, table, totals } from '#invoicing/paper/parts.js';
import { t } from '../../i18n';
import { lookWithImages } from '../paper/api';
import { holderOf, readEntry } from './accounts';

function partsTable({ account, entry }, { money }) {
  const rows = entry.parts.map(({ documentId, amount }) => {
    const holder = holderOf(account, documentId);
    return holder
      ? [holder.number, money(holder.total), money(holder.balance), money(amount)]
      : [t('payments.credit'), '', '', money(amount)];
  });
  return table({
    columns: [
      { title: t(`payments.entry.${entry.cash < 0 ? 'takenFrom' : 'appliedTo'}`), wide: true },
      { title: t('payments.receipt.total'), figures: true },
      { title: t('payments.receipt.balance'), figures: true },
      { title: t('payments.amount'), figures: true },
    ],
    rows,
  });
}

/** The receipt for a payment or a refund, as `sharePdf` takes it; null if there is no such entry. */
export async function receiptPaper(store, id) {
  const found = await readEntry(store, id);
  if (!found?.entry.cash || found.entry.kind === 'reversal') return null;
  const { entry, client, reversal } = found;
  const { amount, method, reference, detail, refunded } = entry;
  const look = await lookWithImages(store);
  const formats = formatsOf(look);
  const { money, day } = formats;
  const word = (forPayment, forRefund = forPayment) =>
    t(`payments.receipt.${entry.kind === 'refund' ? forRefund : forPayment}`);
  const row = (label, cents, style) => ({ label, value: money(cents), style });

  const heading = {
    title: word('title', 'refundTitle'),
    number: `R-${id.slice(0, 8).toUpperCase()}`,
  };
  const body = [
    letterhead(look, heading),
    notice(reversal && `${kindLabel(reversal)}, ${day(reversal.day)}`),
    parties({
      people: [client && { title: word('from', 'to'), name: client.name, lines: [client.address] }],
      facts: [
        { label: t('payments.date'), value: day(entry.day) },
        { label: t('payments.method'), value: methodLabel(entry) },
        method !== 'check' &&
          reference && { label: t(`payments.reference.${method}`), value: reference },
        detail?.bank && { label: t('payments.detail.bank'), value: detail.bank },
        { label: word('asOf'), value: day(store.today()) },
      ],
      figure: {
        label: word('received', 'refunded'),
        value: money(amount),
        seal: reversal && { text: word('reversed'), tone: 'bad' },
      },
    }),
    partsTable(found, formats),
    totals([
      detail?.tendered && row(t('payments.detail.tendered'), detail.tendered),
      detail?.tendered && row(t('payments.detail.changeGiven'), detail.tendered - amount),
      row(word('received', 'refunded'), amount, 'due'),
      refunded && row(word('since'), refunded),
    ]),
  ];
  return paperOf({ look, title: `${heading.title} ${heading.number}`, body });
}

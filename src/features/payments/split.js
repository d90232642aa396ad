// How an amount is shared among documents, on the way in and on the way back out.
import { compare, sumOf } from '#invoicing/ledger/order.js';
import { holderOf } from './accounts';

const oldestFirst = ({ document: a }, { document: b }) =>
  compare(a.issueDate, b.issueDate) ||
  compare(a.createdAt, b.createdAt) ||
  compare(a.number, b.number);

/** Invoices that can take money, oldest first, with drafts after those that are owed. */
export const openInvoices = ({ settlements }) =>
  [...settlements.values()]
    .filter(({ document, balance }) => document.kind === 'invoice' && balance > 0)
    .sort((a, b) => b.owing - a.owing || oldestFirst(a, b));

/** The documents that an entry put money on, oldest first. */
export const paidBy = (account, { parts }) =>
  parts
    .map((part) => holderOf(account, part.documentId))
    .filter(Boolean)
    .sort(oldestFirst);

/** Fills each of `rooms` in turn until `amount` runs out. All are `{ documentId, amount }`. */
export function fill(amount, rooms) {
  let left = amount;
  return rooms.flatMap(({ documentId, amount: room }) => {
    const share = Math.min(left, room);
    if (share <= 0) return [];
    left -= share;
    return [{ documentId, amount: share }];
  });
}

export const spread = (amount, settlements) =>
  fill(
    amount,
    settlements.map(({ document, balance }) => ({ documentId: document.id, amount: balance })),
  );

/** Where a refund of credit comes from: first what lies on documents that could not take it. */
export const creditSources = ({ settlements, credit }) =>
  fill(credit, [
    ...Array.from(settlements, ([documentId, { surplus }]) => ({ documentId, amount: surplus })),
    { documentId: null, amount: credit },
  ]);

/**
 * What is left of a payment, in the order that a refund takes it: its unspent credit, its
 * documents from the newest, and last its credit that has been applied elsewhere.
 */
export function refundSources(account, payment) {
  const parts = payment.parts.map(({ documentId, amount }) => {
    const refunded = payment.refunds
      .flatMap((refund) => refund.parts)
      .filter((part) => part.documentId === documentId);
    return {
      documentId,
      amount: Math.max(0, amount - sumOf(refunded, 'amount')),
      holder: holderOf(account, documentId),
    };
  });
  const onDocuments = parts
    .filter((part) => part.holder)
    .sort((a, b) => b.holder.surplus - a.holder.surplus || oldestFirst(b.holder, a.holder))
    .map(({ documentId, amount, holder }) => ({
      documentId,
      amount: Math.min(amount, holder.paid - holder.credited + holder.surplus),
    }));

  const all = [...account.settlements.values()];
  const pooled = account.credit + sumOf(all, 'credited') - sumOf(all, 'surplus');
  const loose = Math.min(
    pooled,
    sumOf(
      parts.filter((part) => !part.holder),
      'amount',
    ),
  );
  const unspent = Math.min(loose, account.credit);
  return fill(Math.min(payment.amount - payment.refunded, sumOf(account.entries, 'cash')), [
    { documentId: null, amount: unspent },
    ...onDocuments,
    { documentId: null, amount: loose - unspent },
  ]);
}

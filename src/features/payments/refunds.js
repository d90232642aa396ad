import { sumOf } from '#invoicing/ledger/order.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { readAccount, readStandingEntry, supposing } from './accounts';
import { appendEntry, checkNotBefore, checkUpTo } from './appendEntry';
import { creditSources, fill, refundSources } from './split';

export const refundable = (account, payment) => sumOf(refundSources(account, payment), 'amount');

/** The `parts` that refunding `amount` of a payment takes, and what it leaves `reopened` on invoices. */
export function planRefund(account, payment, amount) {
  const parts = fill(amount, refundSources(account, payment));
  const after = supposing(account, {
    kind: 'refund',
    method: payment.method,
    paidOn: account.rows.today,
    parts,
  });
  const reopened = [...after.settlements.values()]
    .filter(({ document }) => document.kind === 'invoice')
    .map(({ document: { id }, balance }) => ({
      documentId: id,
      amount: balance - account.settlements.get(id).balance,
    }))
    .filter((part) => part.amount > 0);
  return { parts, reopened };
}

/** Gives back some or all of a payment. Unless it is `stillOwed`, what that reopens is written off. */
export const refundPayment = (store, id, { amount, stillOwed, ...values }) =>
  store.write(async (tx) => {
    const { account, entry } = await readStandingEntry(tx, id, 'payment');
    checkUpTo(tx, amount, refundable(account, entry), 'overRefund');
    checkNotBefore(entry, values.paidOn);
    const { parts, reopened } = planRefund(account, entry, amount);
    if (reopened.length && typeof stillOwed !== 'boolean') {
      throw new Refusal(t('payments.error.stillOwed'), { field: 'stillOwed' });
    }
    const forgiven = stillOwed ? [] : reopened.map((part) => ({ ...part, kind: 'write_off' }));
    const refund = { method: entry.method, ...values, kind: 'refund', targetId: id };
    return appendEntry(tx, account, { ...refund, parts: [...parts, ...forgiven] }, 'refund');
  });

/** Gives back credit that the client holds. */
export const refundCredit = (store, { clientId, amount, ...values }) =>
  store.write(async (tx) => {
    const account = await readAccount(tx, clientId);
    checkUpTo(tx, amount, account.credit, 'overCredit');
    const later = account.days.filter(({ day }) => day > values.paidOn && day <= tx.today());
    if (amount > account.credit - sumOf(later, 'credit')) {
      throw new Refusal(t('payments.error.beforeCredit'), { field: 'paidOn' });
    }
    const parts = fill(amount, creditSources(account));
    return appendEntry(tx, account, { ...values, kind: 'refund', parts }, 'refund');
  });

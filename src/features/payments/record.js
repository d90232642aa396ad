import { sumOf } from '#invoicing/ledger/order.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { openInvoices, readAccount, readAccountOf, spread } from './accounts';
import { appendEntry, checkAmount } from './appendEntry';

/** The parts that have an amount, and one more for whatever they leave as credit. */
export function withRemainder(amount, shares) {
  const parts = shares.filter((part) => part.amount > 0);
  const left = amount - sumOf(parts, 'amount');
  if (left < 0) throw new Refusal(t('payments.error.overSplit'), { field: 'amount' });
  return left ? [...parts, { documentId: null, amount: left }] : parts;
}

/**
 * Records money received and resolves to the entry's id. Takes `amount` in cents, `method`, and
 * either `documentId` or `clientId`, whose invoices are paid oldest first unless `parts`
 * (`{ documentId, amount }`) say otherwise. What is left over becomes credit. Optional: `paidOn`
 * (today), `reference`, `note` and `detail`.
 */
export const recordPayment = (store, { clientId, documentId, amount, parts, ...values }) =>
  store.write(async (tx) => {
    checkAmount(amount);
    const account = documentId
      ? await readAccountOf(tx, 'documents', documentId)
      : await readAccount(tx, clientId);
    const targets = documentId ? [account?.settlements.get(documentId)] : openInvoices(account);
    if (targets.includes(undefined)) throw new Refusal(t('common.error.gone'));
    const split = withRemainder(amount, parts ?? spread(amount, targets));
    return appendEntry(tx, account, { ...values, kind: 'payment', parts: split }, 'payment');
  });

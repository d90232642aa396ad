import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { readAccountOf, readStandingEntry, readTarget } from './accounts';
import {
  appendEntry,
  appendReversal,
  appendReview,
  checkNotBefore,
  checkUpTo,
} from './appendEntry';

/**
 * Takes a payment back. `reason` is 'bounced' or 'chargeback', as of `paidOn`, or 'mistake', as of
 * the entry's own day. A mistaken refund, write-off or use of credit is undone the same way.
 */
export const reversePayment = (store, id, { reason, paidOn, note }) =>
  store.write(async (tx) => {
    const mistake = reason === 'mistake';
    const { account, entry } = await readStandingEntry(tx, id, !mistake && 'payment');
    if (mistake && entry.refunded) throw new Refusal(t('payments.error.hasRefunds'));
    if (!mistake) checkNotBefore(entry, paidOn);
    return appendReversal(
      tx,
      account,
      entry,
      { reason, paidOn, note },
      mistake ? 'undone' : reason,
    );
  });

/** Gives up on `amount` of an invoice's balance. It is neither cash, revenue nor tax. */
export const writeOff = (store, { documentId, amount, note }) =>
  store.write(async (tx) => {
    const { account, settlement } = await readTarget(tx, documentId);
    const { document, balance } = settlement;
    checkUpTo(tx, amount, document.kind === 'invoice' ? balance : 0, 'overBalance');
    const parts = [{ documentId: document.id, amount }];
    return appendEntry(tx, account, { kind: 'write_off', parts, note }, 'write_off');
  });

/** Pays a document from the client's credit. No money is received by it. */
export const applyCredit = (store, { documentId, amount }) =>
  store.write(async (tx) => {
    const { account, settlement } = await readTarget(tx, documentId);
    checkUpTo(tx, amount, account.credit, 'overCredit');
    checkUpTo(tx, amount, settlement.balance, 'overBalance');
    const parts = [{ documentId: settlement.document.id, amount }];
    return appendEntry(tx, account, { kind: 'credit', parts }, 'credit');
  });

/** Clears an entry's flag, on every device. */
export const markReviewed = (store, entry) =>
  store.write(async (tx) =>
    appendReview(tx, await readAccountOf(tx, 'payments', entry.id), entry, 'reviewed'),
  );

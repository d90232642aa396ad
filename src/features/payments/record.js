import { findLikelyDuplicate } from '#invoicing/ledger/duplicates.js';
import { sumOf } from '#invoicing/ledger/order.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import {
  holderOf,
  readAccount,
  readEntry,
  readStandingEntry,
  readTarget,
  without,
} from './accounts';
import { appendEntry, appendReversal, appendReview, checkAmount, checkValues } from './appendEntry';
import { openInvoices, paidBy, spread } from './split';

/** How the client paid last time, or by cash if they never have. */
export const lastMethod = (account) =>
  account?.entries
    .filter(({ kind, cash, state }) => kind === 'payment' && cash && state !== 'mistake')
    .pop()?.method ?? 'cash';

/**
 * What the payment form starts from: the client's `account` and `clientName`, if it has a client,
 * and `parts` naming its own documents. For a correction, also the `entry` and its `photo`, and the
 * account is as it would be without that entry.
 */
export async function readPaymentStart(reader, { entryId, documentId, clientId }) {
  if (entryId) {
    const found = await readEntry(reader, entryId);
    if (found?.entry.kind !== 'payment') return null;
    const { account, entry, photo, client } = found;
    const parts = entry.parts
      .map((part) => ({ ...part, documentId: holderOf(account, part.documentId)?.document.id }))
      .filter((part) => part.documentId);
    return { account: without(account, entry), clientName: client?.name, parts, entry, photo };
  }
  if (!documentId && !clientId) return { parts: [] };
  const account = documentId
    ? (await readTarget(reader, documentId)).account
    : await readAccount(reader, clientId);
  const client = await reader.get('clients', account.clientId);
  return client && { account, clientName: client.name, parts: [{ documentId }] };
}

/**
 * Checks a payment before it is saved. Returns its `parts`, the `credit` that it would leave, and
 * the `duplicate` that it seems to repeat, if any.
 */
export function planPayment(reader, account, { parts, ...values }) {
  const { amount, detail, paidOn = reader.today() } = values;
  checkAmount(amount);
  checkValues(reader, values);
  if (!values.method) throw new Refusal(t('common.field.required'), { field: 'method' });
  if ((detail?.tendered ?? amount) < amount) {
    throw new Refusal(t('payments.error.tendered'), { field: 'tendered' });
  }

  const shares = parts.filter((part) => part.documentId && part.amount > 0);
  const left = amount - sumOf(shares, 'amount');
  if (left < 0) throw new Refusal(t('payments.error.overSplit'), { field: 'amount' });
  const all = left ? [...shares, { documentId: null, amount: left }] : shares;
  return {
    parts: all,
    credit: Math.max(0, left - account.excess),
    duplicate: findLikelyDuplicate({ ...values, day: paidOn, parts: all }, account),
  };
}

async function appendPayment(tx, account, { photo, distinct, ...payment }, action) {
  const { parts } = planPayment(tx, account, payment);
  const { amount, ...values } = payment;
  const detail = photo ? { ...values.detail, photoFileId: photo.id } : values.detail;
  const id = await appendEntry(tx, account, { ...values, kind: 'payment', detail, parts }, action);
  if (photo && !photo.ownerId) {
    await tx.insert('files', { ...photo, ownerTable: 'payments', ownerId: id });
  }
  if (distinct) await appendReview(tx, account, { id, amount });
  return id;
}

/**
 * Records money received and resolves to the entry's id. Takes `amount` in cents, `method`, and
 * either `documentId` or `clientId`, whose invoices are paid oldest first unless `parts`
 * (`{ documentId, amount }`) say otherwise. What is left over becomes credit. Optional: `paidOn`
 * (today), `reference`, `note`, `detail`, a check's `photo`, and `distinct` when the user has said
 * that it is no duplicate.
 */
export const recordPayment = (store, { clientId, documentId, ...values }) =>
  store.write(async (tx) => {
    const { account, settlement } = documentId
      ? await readTarget(tx, documentId)
      : { account: await readAccount(tx, clientId) };
    const parts =
      values.parts ?? spread(values.amount, settlement ? [settlement] : openInvoices(account));
    return appendPayment(tx, account, { ...values, parts }, 'payment');
  });

/**
 * Returns `parts` with each converted invoice's id replaced by its estimate's id, if `originalEntry`
 * was a deposit on that estimate. The corrected deposit then keeps its revenue date.
 */
function restoreEstimateIds(parts, originalEntry, { settlements }) {
  return parts.map((part) => {
    const estimateId = settlements.get(part.documentId)?.document.sourceEstimateId;
    const wasDeposit =
      estimateId && originalEntry.parts.some(({ documentId }) => documentId === estimateId);
    return wasDeposit ? { ...part, documentId: estimateId } : part;
  });
}

/** Refuses corrected `parts` that put less on a document than `entry.refunds` took from it. */
function checkRefundsCovered(account, entry, parts) {
  const refundParts = entry.refunds.flatMap((refund) => refund.parts);
  for (const settlement of paidBy(account, { parts: refundParts })) {
    const isOnDocument = (part) => holderOf(account, part.documentId) === settlement;
    const refundedAmount = sumOf(refundParts.filter(isOnDocument), 'amount');
    if (sumOf(parts.filter(isOnDocument), 'amount') < refundedAmount) {
      throw new Refusal(t('payments.error.movesRefund', { number: settlement.number }));
    }
  }
}

/** Reverses a mistaken payment and enters it again with `changes`. `why` is kept as the reason. */
export const correctPayment = (store, id, { why, ...changes }) =>
  store.write(async (tx) => {
    const { account, entry } = await readStandingEntry(tx, id, 'payment');
    const { amount, method, day: paidOn, reference, note, detail } = entry;
    const values = { amount, method, paidOn, reference, note, detail, ...changes };
    checkValues(tx, { why });
    if (values.amount < entry.refunded) {
      throw new Refusal(t('payments.error.belowRefunds'), { field: 'amount' });
    }
    if (entry.refunds.some((refund) => refund.day < values.paidOn)) {
      throw new Refusal(t('payments.error.afterRefund'), { field: 'paidOn' });
    }
    const targetId = await appendReversal(tx, account, entry, { reason: 'mistake', note: why });
    const before = without(account, entry);
    const defaultParts =
      values.amount === amount ? entry.parts : spread(values.amount, paidBy(before, entry));
    const parts = restoreEstimateIds(values.parts ?? defaultParts, entry, account);
    checkRefundsCovered(account, entry, parts);
    return appendPayment(tx, before, { ...values, parts, targetId }, 'corrected');
  });

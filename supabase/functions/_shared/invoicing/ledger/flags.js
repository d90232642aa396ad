import { getDuplicateKeys, isStandingPayment } from './duplicates.js';

/**
 * Sets `flag` on each entry that a person should look at, unless one already has:
 *
 *   surplus     its document could not take all of it, so the rest became credit
 *   duplicate   it repeats an earlier payment
 *   unfunded    the credit that it applied is not there
 *   excess      it refunded more than was received
 *   superseded  another device corrected the same payment first
 */
export function flagEntries({ entries, rows, settlements, unfunded, excess }) {
  const payments = entries.filter(isStandingPayment);

  const lastPaying = new Map();
  for (const payment of payments) {
    for (const { documentId } of payment.parts) {
      if (documentId) lastPaying.set(settlements.get(documentId)?.invoiceId ?? documentId, payment);
    }
  }
  for (const [documentId, payment] of lastPaying) {
    if (settlements.get(documentId)?.surplus !== 0) payment.flag = 'surplus';
  }

  const seen = new Set();
  for (const payment of payments) {
    const keys = getDuplicateKeys(payment, settlements);
    if (keys.some((key) => seen.has(key))) payment.flag = 'duplicate';
    for (const key of keys) seen.add(key);
  }

  for (const entry of unfunded) entry.flag = 'unfunded';

  const refunds = entries.filter(({ kind, state }) => kind === 'refund' && state === 'standing');
  const beyond = refunds.filter((refund) => refund.excess);
  for (const refund of excess && !beyond.length ? refunds.slice(-1) : beyond) {
    refund.flag = 'excess';
  }

  const reviewed = new Set(rows.filter((row) => row.kind === 'review').map((row) => row.targetId));
  for (const entry of entries) {
    if (entry.kind === 'reversal' && entry.state === 'ignored') entry.flag = 'superseded';
    if (reviewed.has(entry.id)) entry.flag = null;
  }
}

import { normalizeInput } from '../input.js';

/** "#0042", "no. 42" and "42" are one check. */
const checkNumberOf = (reference) =>
  normalizeInput(reference)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s#.:-]/g, '')
    .replace(/^(check|cheque|chk|ck)?(number|no)?0*(?=\d)/, '');

/**
 * Two payments of one client that share any of these keys are likely duplicates. A part on a
 * converted estimate is keyed by the invoice's id, looked up in `settlements`.
 */
export function getDuplicateKeys({ method, reference, day, amount, parts }, settlements) {
  const keys = parts.flatMap((part) => {
    const documentId = settlements.get(part.documentId)?.invoiceId ?? part.documentId;
    return [part.amount, amount].map((cents) => `${documentId} ${cents} ${method} ${day}`);
  });
  return method === 'check' && reference ? [`check ${checkNumberOf(reference)}`, ...keys] : keys;
}

export const isStandingPayment = (entry) => entry.kind === 'payment' && entry.state === 'standing';

/** Returns the account's unreversed payment that shares a duplicate key with `payment`, or null. */
export function findLikelyDuplicate(payment, { entries, settlements }) {
  const keys = new Set(getDuplicateKeys(payment, settlements));
  const sharesKey = (entry) => getDuplicateKeys(entry, settlements).some((key) => keys.has(key));
  return entries.find((entry) => isStandingPayment(entry) && sharesKey(entry)) ?? null;
}

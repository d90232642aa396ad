/** "#0042", "no. 42" and "42" are one check. */
const checkNumberOf = (reference) =>
  reference
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s#.:-]/g, '')
    .replace(/^(check|cheque|chk|ck)?(number|no)?0*(?=\d)/, '');

/** Two payments of one client that share any of these keys are probably the same money. */
export function duplicateKeys({ method, reference, day, amount, parts }) {
  const keys = parts.flatMap((part) =>
    [part.amount, amount].map((cents) => `${part.documentId} ${cents} ${method} ${day}`),
  );
  return method === 'check' && reference ? [`check ${checkNumberOf(reference)}`, ...keys] : keys;
}

export const isStandingPayment = (entry) => entry.kind === 'payment' && entry.state === 'standing';

/** The standing payment among `entries` that `payment` probably repeats; null if there is none. */
export function likelyDuplicate(payment, entries) {
  const keys = new Set(duplicateKeys(payment));
  const repeats = (entry) => duplicateKeys(entry).some((key) => keys.has(key));
  return entries.find((entry) => isStandingPayment(entry) && repeats(entry)) ?? null;
}

// The ledger's words, shared by screens, PDFs, the CSV and the portal.
export const METHOD_LABELS = {
  cash: 'Cash',
  check: 'Check',
  card: 'Card',
  bank_transfer: 'Transfer',
};

export const PAYMENT_METHODS = Object.keys(METHOD_LABELS);

const REVERSAL_LABELS = {
  mistake: 'Correction',
  bounced: 'Returned by the bank',
  chargeback: 'Chargeback',
};

export const REVERSAL_REASONS = Object.keys(REVERSAL_LABELS);

const KIND_LABELS = {
  payment: 'Payment',
  refund: 'Refund',
  write_off: 'Written off',
  recovered: 'Write-off reduced',
  credit: 'Credit applied',
  credit_withdrawn: 'Credit withdrawn',
  to_credit: 'Moved to client credit',
  from_credit: 'Paid from client credit',
  carried: 'Moved to the invoice',
  late_fee: 'Late fee',
  waiver: 'Late fee waived',
  void: 'Voided',
  declined: 'Declined',
};

/** What happened, such as "Payment" or "Bounced check". */
export function kindLabel({ kind, reason, method }) {
  if (kind !== 'reversal') return KIND_LABELS[kind];
  return reason === 'bounced' && method === 'check' ? 'Bounced check' : REVERSAL_LABELS[reason];
}

/** How the money moved, such as "Check 1042" or "Visa ending 4242". */
export function methodLabel({ method, reference, detail }) {
  if (method === 'check' && reference) return `Check ${reference}`;
  if (method !== 'card') return METHOD_LABELS[method];
  const brand = detail?.brand ?? METHOD_LABELS.card;
  return detail?.lastFour ? `${brand} ending ${detail.lastFour}` : brand;
}

/** One line that names an entry. */
export function entryLabel(entry) {
  const { kind, reason, method, reference } = entry;
  if (!method) return kindLabel(entry);
  if (kind === 'payment') return methodLabel(entry);
  if (kind === 'refund') return `Refund by ${METHOD_LABELS[method].toLowerCase()}`;
  const numbered = reason === 'bounced' && method === 'check' && reference;
  return numbered ? `${kindLabel(entry)} ${reference}` : kindLabel(entry);
}

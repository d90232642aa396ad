const PREFIXES = { invoice: 'INV', estimate: 'EST' };

/** A workspace's nth invoice or estimate, such as INV-0008. */
export const finalNumber = (kind, sequence) =>
  `${PREFIXES[kind]}-${String(sequence).padStart(4, '0')}`;

/** What a device calls a document until the server numbers it, such as INV-0008-3FA1. */
export const provisionalNumber = (kind, sequence, deviceSuffix) =>
  `${finalNumber(kind, sequence)}-${deviceSuffix}`;

/** The number to show for a document, final or not. */
export const numberOf = (document) => document.number ?? document.provisionalNumber;

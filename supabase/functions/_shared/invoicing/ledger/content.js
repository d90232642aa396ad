import { byRecorded } from './order.js';

const SIGNED_FIELDS = [
  'clientId',
  'projectId',
  'issueDate',
  'termsDays',
  'taxRate',
  'depositPercent',
  'lateFeePercent',
  'notes',
  'lines',
  'evidenceIds',
  'signatureFileId',
];

/** What a sign-off stores as its `content`. */
export const contentOf = (document) =>
  Object.fromEntries(
    SIGNED_FIELDS.filter((key) => key in document).map((key) => [key, document[key]]),
  );

/** The sign-off that counts among a document's own; null if it has none. */
export const firstSignoff = (signoffs) => [...signoffs].sort(byRecorded)[0] ?? null;

/** The document as it stands: what was signed wins over any edit made meanwhile. */
export const asSigned = (document, signoff) =>
  signoff ? { ...document, ...contentOf(signoff.content) } : document;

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

/** The part of a document that a client agrees to. */
export const contentOf = (document) =>
  Object.fromEntries(
    SIGNED_FIELDS.filter((key) => key in document).map((key) => [key, document[key]]),
  );

const getEvidenceSnapshot = ({ id, annotations, note, stage }) => ({
  id,
  annotations,
  note,
  stage,
});

/** Builds a sign-off's `content` from `document` and its attached `evidence` rows. */
export const buildSignoffContent = (document, evidence) => ({
  ...contentOf(document),
  evidenceSnapshots: evidence.map(getEvidenceSnapshot),
});

/** The sign-off that counts among a document's own; null if it has none. */
export const firstSignoff = (signoffs) => [...signoffs].sort(byRecorded)[0] ?? null;

/** The document as it stands: what was signed wins over any edit made meanwhile. */
export const asSigned = (document, signoff) =>
  signoff ? { ...document, ...contentOf(signoff.content) } : document;

/** Returns the `evidence` row with the annotations, note and stage stored in `signoff`, if any. */
export function applySignedSnapshot(evidence, signoff) {
  const snapshot = signoff?.content.evidenceSnapshots?.find(({ id }) => id === evidence.id);
  return snapshot ? { ...evidence, ...getEvidenceSnapshot(snapshot) } : evidence;
}

// What a document may hold, and what its settlement still allows. Each gives a sentence or null.
import { LIMITS } from '#invoicing/limits.js';
import { documentTotals } from '#invoicing/totals.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';

export const DESCRIPTION_LENGTH = 2000;

export function refuseIf(problem) {
  if (problem) throw new Refusal(problem);
}

const tooLarge = (cents) => Math.abs(cents) > LIMITS.amount;

export const lineCountProblem = (count) =>
  count > LIMITS.lines ? t('documents.lines.tooMany', { max: LIMITS.lines }) : null;

export function totalsProblem({ lineAmounts, subtotal, tax, total }) {
  const position = lineAmounts.findIndex(tooLarge) + 1;
  if (position) return t('documents.lines.lineTooLarge', { position });
  if (total < 0) return t('documents.lines.negativeTotal');
  if (tax < 0) return t('documents.lines.negativeTax');
  return [subtotal, tax, total].some(tooLarge) ? t('documents.lines.totalTooLarge') : null;
}

export function contentProblem(document) {
  const { length } = document.evidenceIds;
  if (length > LIMITS.evidencePerDocument) {
    return t('documents.evidence.tooMany', { max: LIMITS.evidencePerDocument, length });
  }
  if (!document.lines.length) return t('documents.lines.none');
  return lineCountProblem(document.lines.length) ?? totalsProblem(documentTotals(document));
}

export function editProblem({ editable, status, signoff }) {
  if (editable) return null;
  return t(`documents.locked.${signoff && status !== 'void' ? 'signed' : status}`);
}

export function voidProblem({ voidable, seen, paid, status, document }) {
  if (voidable) return null;
  if (seen && (status === 'viewed' || status === 'partially_paid')) {
    return t(`documents.${document.kind}.seen`);
  }
  return t(paid && !seen ? 'documents.void.hasPayments' : 'documents.void.settled');
}

export function signoffProblem({ status, signoff }) {
  if (status === 'void') return t('documents.locked.void');
  return signoff ? t('documents.signoff.already') : null;
}

import { daysPastDue } from '#invoicing/dates.js';
import { OWING_STATUSES } from '#invoicing/ledger/status.js';
import { t } from '../../src/i18n';

const TONES = {
  sent: 'info',
  viewed: 'info',
  approved: 'success',
  declined: 'danger',
  partially_paid: 'warning',
  paid: 'success',
};

export const documentPill = (status) => ({
  label: t(`documents.status.${status}`),
  tone: TONES[status] ?? 'neutral',
});

/** `{ text, color }` saying when an owing invoice is due or how late it is; null for any other. */
export function dueNote({ status, dueDate }, today, format) {
  if (!dueDate || !OWING_STATUSES.includes(status)) return null;
  const count = daysPastDue(dueDate, today);
  return count > 0
    ? { text: t('documents.overdue', { count }), color: 'danger' }
    : { text: t('documents.due', { day: format.day(dueDate) }), color: 'secondary' };
}

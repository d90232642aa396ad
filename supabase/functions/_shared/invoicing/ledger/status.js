import { dayOf, dueDateOf } from '../dates.js';
import { percentOf } from '../money.js';
import { numberOf } from '../numbers.js';
import { documentTotals } from '../totals.js';
import { asSigned, firstSignoff } from './content.js';

/** An invoice with one of these statuses is owed: it counts as outstanding and in aging. */
export const OWING_STATUSES = ['sent', 'viewed', 'partially_paid'];

const UNANSWERED = ['draft', 'sent', 'viewed'];

/** What is known of a document before any money is counted. `events` are in recorded order. */
export function factsOf(row, events = [], signoffs = []) {
  const first = (kind) => events.find((event) => event.kind === kind) ?? null;
  const signoff = firstSignoff(signoffs);
  const document = asSigned(row, signoff);
  const declined = document.kind === 'estimate' && signoff?.decision === 'declined';
  const refusal = declined
    ? { kind: 'declined', day: dayOf(signoff.createdAt), createdAt: signoff.createdAt }
    : null;
  return {
    document,
    signoff,
    totals: documentTotals(document),
    sent: first('sent'),
    viewed: first('viewed'),
    feeEvent: first('late_fee'),
    waiver: first('waiver'),
    closing: first('void') ?? refusal,
  };
}

function statusOf({ document, signoff, sent, viewed, closing }, outcome) {
  if (closing) return closing.kind;
  const delivery = viewed || signoff ? 'viewed' : sent ? 'sent' : 'draft';
  if (document.kind === 'estimate') return signoff?.decision ?? delivery;

  const { paid, writtenOff, balance, timeline } = outcome;
  if (writtenOff && !balance) return 'written_off';
  if (paid) return balance ? 'partially_paid' : 'paid';
  if (delivery !== 'draft') return balance ? delivery : 'paid';
  // A client whose check bounced has had the invoice, even if it was never shared from here.
  return balance && timeline.some((line) => line.amount) ? 'sent' : 'draft';
}

export function settlementOf(facts, outcome, invoice, today) {
  const { document, totals, signoff, viewed, closing, feeEvent, waiver } = facts;
  const { paid, credited, writtenOff, balance, surplus, lateFee, timeline } = outcome;
  const status = statusOf(facts, outcome);
  const isInvoice = document.kind === 'invoice';
  const dueDate = isInvoice ? dueDateOf(document.issueDate, document.termsDays) : null;
  const owing = isInvoice && OWING_STATUSES.includes(status);
  const overdue = owing && today > dueDate;
  const feeAhead = overdue && !feeEvent && !waiver;
  const seen = Boolean(viewed || signoff);
  return {
    document,
    number: numberOf(document),
    signoff,
    status,
    seen,
    dueDate,
    owing,
    overdue,
    totals,
    total: totals.total + lateFee,
    paid,
    credited,
    writtenOff,
    balance,
    surplus,
    lateFee,
    pendingLateFee: feeAhead ? percentOf(balance, document.lateFeePercent) : 0,
    lateFeeWaived: Boolean(waiver),
    deposit: totals.deposit,
    depositDue: invoice ? 0 : Math.max(0, Math.min(totals.deposit - paid, balance)),
    timeline,
    payments: timeline.filter((line) => line.amount && !line.event),
    invoiceId: invoice?.id ?? null,
    editable: !signoff && (UNANSWERED.includes(status) || status === 'partially_paid'),
    voidable: !(paid || seen || closing || invoice) && status !== 'written_off',
  };
}

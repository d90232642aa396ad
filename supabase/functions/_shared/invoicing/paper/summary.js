// What a document says about itself, in words that its page and its e-mail share.
import { numberOf } from '../numbers.js';
import { formatsOf } from './parts.js';

const SEALS = {
  paid: { text: 'PAID', tone: 'good' },
  approved: { text: 'APPROVED', tone: 'good' },
  declined: { text: 'DECLINED', tone: 'bad' },
  void: { text: 'VOID', tone: 'bad' },
};

function sealOf({ document, status, overdue }) {
  if (!document.number && status !== 'void') return { text: 'DRAFT', tone: 'plain' };
  return overdue ? { text: 'PAST DUE', tone: 'bad' } : SEALS[status];
}

function nextStep({ status, balance, depositDue, dueDate, overdue, payments }, { money, day }) {
  if (status === 'void') return 'Nothing is owed on this.';
  if (status === 'paid' && payments.length) {
    return `Paid in full on ${day(payments[payments.length - 1].day)}`;
  }
  if (overdue) return `Was due on ${day(dueDate)}`;
  if (depositDue > 0) return `Deposit of ${money(depositDue)} due${dueDate ? ' now' : ' to start'}`;
  return dueDate && balance > 0 ? `Please pay by ${day(dueDate)}` : null;
}

/** `{ title, number, facts, figure }` for `letterhead` and `parties`. */
export function summaryOf(settlement, look) {
  const { document, dueDate, balance, total } = settlement;
  const formats = formatsOf(look);
  const isInvoice = document.kind === 'invoice';
  const terms = document.termsDays ? `Net ${document.termsDays}` : 'Due on receipt';
  return {
    title: isInvoice ? 'Invoice' : 'Estimate',
    number: numberOf(document),
    facts: [
      { label: 'Issued', value: formats.day(document.issueDate) },
      isInvoice && { label: 'Terms', value: terms },
      isInvoice && { label: 'Due', value: formats.day(dueDate) },
      document.previousNumber && { label: 'Formerly', value: document.previousNumber },
    ].filter(Boolean),
    figure: {
      label: isInvoice ? 'Balance due' : 'Estimate total',
      value: formats.money(isInvoice ? balance : total),
      detail: nextStep(settlement, formats),
      seal: sealOf(settlement),
    },
  };
}

// Lays a client's entries and document events out by the day on which each takes effect. A step
// moves `money`, offers `credit`, makes a `writeOff` or changes the `fee`, or `closes` a document.
import { CASH_DIRECTION } from './entries.js';
import { compare } from './order.js';

const stepOf = (source, documentId, change) => ({
  kind: source.kind,
  day: source.day,
  at: Date.parse(source.placedAt ?? source.createdAt),
  documentId,
  ...change,
});

function documentSteps({ document, feeEvent, waiver, closing }) {
  const steps = [];
  const add = (event, change) => steps.push(stepOf(event, document.id, { event, ...change }));
  if (feeEvent) add(feeEvent, { fee: feeEvent.amount });
  if (feeEvent && waiver) {
    // An offline device may fix the fee after another has waived it.
    const [{ day, at }] = steps;
    add(waiver, {
      fee: -feeEvent.amount,
      day: waiver.day > day ? waiver.day : day,
      at: Math.max(at, Date.parse(waiver.createdAt)),
    });
  }
  if (closing) add(closing, { closes: true });
  return steps;
}

/** A refund beyond its payment is owed, so that much of it is not written off. */
function forgivenSteps(refund) {
  let { excess } = refund;
  return refund.forgiven.map(({ documentId, amount }) => {
    const owed = Math.min(excess, amount);
    excess -= owed;
    return stepOf(refund, documentId, {
      kind: 'write_off',
      entry: refund,
      writeOff: amount - owed,
    });
  });
}

function entrySteps(entry) {
  const each = (change) =>
    entry.parts.map((part) => stepOf(entry, part.documentId, { entry, ...change(part.amount) }));

  if (entry.state === 'ignored' || entry.reason === 'mistake') return [];
  if (entry.state === 'mistake') return each((amount) => ({ struck: amount }));
  if (entry.kind === 'credit') return each((amount) => ({ credit: amount }));
  if (entry.kind === 'write_off') return each((amount) => ({ writeOff: amount }));
  const direction = CASH_DIRECTION[entry.kind] ?? Math.sign(entry.cash);
  return [...each((amount) => ({ money: amount * direction })), ...forgivenSteps(entry)];
}

/** Money on an estimate is held there until the day of its invoice, and then moves over. */
function carried(step, invoice) {
  if (!invoice) return [step];
  const arrival = { ...step, documentId: invoice.id };
  if (step.day >= invoice.createdOn) return [arrival];
  arrival.day = invoice.createdOn;
  if (!step.money) return [arrival];
  const { documentId, at, money } = step;
  return [step, { kind: 'carried', day: arrival.day, at, documentId, money: -money }, arrival];
}

export function stepsOf(facts, entries, invoiceByEstimate) {
  const moves = entries
    .flatMap(entrySteps)
    .flatMap((step) => carried(step, invoiceByEstimate.get(step.documentId)));
  return [...facts.flatMap(documentSteps), ...moves]
    .map((step, index) => Object.assign(step, { index }))
    .sort((a, b) => compare(a.day, b.day) || a.at - b.at || a.index - b.index);
}

import { entriesOf } from './entries.js';
import { flagEntries } from './flags.js';
import { recordedBy, sumOf } from './order.js';
import { replay } from './replay.js';
import { factsOf, settlementOf } from './status.js';
import { stepsOf } from './steps.js';

/**
 * The one function that decides what a client owes. It takes all of that client's rows (camelCase,
 * in any order) from `documents`, `document_events`, `signoffs` and `payments`. Amounts are cents.
 * `today` bears only on `overdue` and `pendingLateFee`. The account that it returns has:
 *
 *   settlements  a Map from each document's id to its settlement, below
 *   entries      one per act, in recorded order: { id, kind, day, amount, cash, parts, method,
 *                reference, detail, note, reason, state, flag, createdAt, createdBy, … }
 *   owed         the balances of owing invoices, plus `excess`
 *   credit       money received that is on no document
 *   deposits     money held on estimates
 *   excess       money refunded beyond what was received
 *   days         cash-basis changes, oldest first: { day, revenue, tax, deposits, credit, excess }.
 *                Each day's `cash` is revenue + tax + deposits + credit − excess
 *
 * A settlement has:
 *
 *   document        the row, with the signed content over it: show this one
 *   number          final or provisional
 *   signoff         the sign-off that counts, or null
 *   status          draft, sent, viewed, approved, declined, partially_paid, paid, written_off, void
 *   seen            whether the client has opened it in the portal or signed it
 *   totals          `documentTotals` of the work alone
 *   lateFee         the fee that is fixed and not waived, or 0; see also `lateFeeWaived`
 *   pendingLateFee  what the fee would be if the invoice went out today; in no other figure
 *   total           totals.total + lateFee
 *   paid, writtenOff, balance   these add up to `total`, and are all 0 once void or declined
 *   credited        the part of `paid` that is applied credit
 *   surplus         money put on it that it could not take, which became credit
 *   deposit, depositDue         the deposit asked for, and what is missing from it
 *   dueDate, owing, overdue     null, false and false on an estimate
 *   timeline        { day, kind, label, amount, balance, entry, event }; `amount` came off the balance
 *   payments        the timeline's lines for a client to see, which add up to paid + writtenOff
 *   invoiceId       on an estimate, the invoice made from it, which takes over its money
 *   editable, voidable
 */
export function settleAccount({ documents, events = [], signoffs = [], payments = [], today }) {
  const eventsOf = recordedBy('documentId', events);
  const signoffsOf = recordedBy('documentId', signoffs);
  const present = documents.filter((document) => !document.deletedAt);
  const facts = present.map((row) => factsOf(row, eventsOf.get(row.id), signoffsOf.get(row.id)));
  const invoiceByEstimate = new Map(
    present.filter((row) => row.sourceEstimateId).map((row) => [row.sourceEstimateId, row]),
  );

  const entries = entriesOf(payments);
  const steps = stepsOf(facts, entries, invoiceByEstimate);
  const { days, credit, excess, unfunded, outcomeOf } = replay(facts, steps);

  const all = facts.map((fact) => {
    const { id } = fact.document;
    return settlementOf(fact, outcomeOf(id), invoiceByEstimate.get(id), today);
  });
  const settlements = new Map(all.map((settlement) => [settlement.document.id, settlement]));
  flagEntries({ entries, rows: payments, settlements, unfunded, excess });

  const owing = all.filter((settlement) => settlement.owing);
  const estimates = all.filter(({ document }) => document.kind === 'estimate');
  return {
    settlements,
    entries,
    owed: sumOf(owing, 'balance') + excess,
    credit,
    deposits: sumOf(estimates, 'paid'),
    excess,
    days,
  };
}

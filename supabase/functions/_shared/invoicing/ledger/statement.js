import { entryLabel } from './labels.js';
import { compare, sumOf } from './order.js';

const ADJUSTMENTS = {
  late_fee: 'invoiced',
  waiver: 'invoiced',
  write_off: 'writtenOff',
  recovered: 'writtenOff',
};

function invoiceLines({ document, status, totals, timeline }) {
  if (document.kind !== 'invoice' || status === 'draft' || status === 'void') return [];
  const parts = [{ documentId: document.id }];
  const adjustments = timeline
    .filter(({ kind, amount }) => amount && ADJUSTMENTS[kind])
    .map(({ day, kind, label, amount, entry, event }) => ({
      day,
      at: (entry ?? event)?.createdAt ?? 'last',
      group: ADJUSTMENTS[kind],
      label,
      change: -amount,
      parts,
    }));
  const issued = { day: document.issueDate, at: '', group: 'invoiced', label: 'Invoice' };
  return [{ ...issued, change: totals.total, parts }, ...adjustments];
}

/** A mistake and its reversal are our own business, so the client sees neither. */
const moneyLines = (entries) =>
  entries
    .filter(({ cash, state, reason }) => cash && state !== 'mistake' && reason !== 'mistake')
    .map((entry) => ({
      day: entry.day,
      at: entry.placedAt,
      group: 'received',
      label: entryLabel(entry),
      change: -entry.cash,
      parts: entry.parts,
    }));

/**
 * A client's account between two days: `opening` + `invoiced` − `received` − `writtenOff` =
 * `closing`, which is below zero when we hold their money. `deposits` of that money are held on
 * estimates, and so pay no invoice. Each of `lines` is { day, label, parts, change, balance }.
 */
export function statementOf({ settlements, entries, days }, from, to) {
  const invoices = [...settlements.values()].sort((a, b) =>
    compare(a.document.createdAt, b.document.createdAt),
  );
  const all = [...moneyLines(entries), ...invoices.flatMap(invoiceLines)]
    .map((line, index) => ({ ...line, index }))
    .sort((a, b) => compare(a.day, b.day) || compare(a.at, b.at) || a.index - b.index);

  const opening = sumOf(
    all.filter(({ day }) => day < from),
    'change',
  );
  let balance = opening;
  const lines = all
    .filter(({ day }) => day >= from && day <= to)
    .map((line) => ({ ...line, balance: (balance += line.change) }));
  const sum = (group) =>
    sumOf(
      lines.filter((line) => line.group === group),
      'change',
    );
  return {
    opening,
    lines,
    invoiced: sum('invoiced'),
    received: 0 - sum('received'),
    writtenOff: 0 - sum('writtenOff'),
    closing: balance,
    deposits: sumOf(
      days.filter(({ day }) => day <= to),
      'deposits',
    ),
  };
}

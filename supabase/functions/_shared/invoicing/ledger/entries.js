// Turns the stored rows into entries and decides which of them count. An entry is one act, such as
// one check: the rows that share a `groupId`, each putting part of it on a document.
import { byRecorded, recordedBy, sumOf } from './order.js';

export const CASH_DIRECTION = { payment: 1, refund: -1 };

const partsOf = (rows) =>
  rows.map(({ documentId, amount }) => ({ documentId: documentId ?? null, amount }));

function entryOf(id, rows) {
  const lead = rows.find((row) => row.id === id) ?? rows[0];
  const parts = partsOf(rows.filter((row) => row.kind === lead.kind));
  return {
    id,
    kind: lead.kind,
    clientId: lead.clientId,
    day: lead.paidOn,
    amount: sumOf(parts, 'amount'),
    parts,
    // What a refund wrote off along with it.
    forgiven: partsOf(rows.filter((row) => row.kind !== lead.kind)),
    method: lead.method ?? null,
    reference: lead.reference ?? null,
    detail: lead.detail ?? null,
    note: lead.note ?? null,
    reason: lead.reason ?? null,
    targetId: lead.targetId ?? null,
    createdAt: lead.createdAt,
    createdBy: lead.createdBy ?? null,
    // A re-entry takes the place that its first version had among the day's entries.
    placedAt: lead.createdAt,
    state: 'standing',
    reversalId: null,
    cash: 0,
    refunded: 0,
    refunds: [],
    excess: 0,
    flag: null,
  };
}

/**
 * A client's entries in recorded order. `state` becomes the reason of the entry's first reversal,
 * or `ignored` for a later reversal and the re-entry that came with it.
 */
export function entriesOf(rows) {
  const groups = recordedBy(
    'groupId',
    rows.filter((row) => row.kind !== 'review'),
  );
  const entries = Array.from(groups, ([id, group]) => entryOf(id, group)).sort(byRecorded);
  const aimedAt = recordedBy(
    'targetId',
    entries.filter((entry) => entry.targetId),
  );
  const following = (entry, kind) => aimedAt.get(entry.id)?.filter((e) => e.kind === kind) ?? [];
  const isSequel = ({ kind, targetId }) => kind === 'reversal' || (kind === 'payment' && targetId);

  /** Counts `entry`, its first reversal and that one's re-entry. Returns the latest version. */
  function count(entry) {
    entry.state = 'standing';
    entry.cash = entry.amount * (CASH_DIRECTION[entry.kind] ?? 0);
    const [reversal] = following(entry, 'reversal');
    if (!reversal) return entry;

    Object.assign(entry, { state: reversal.reason ?? 'mistake', reversalId: reversal.id });
    Object.assign(reversal, {
      state: 'standing',
      day: entry.state === 'mistake' || reversal.day < entry.day ? entry.day : reversal.day,
      amount: entry.amount,
      parts: entry.parts,
      method: entry.method,
      reference: entry.reference,
      cash: 0 - entry.cash,
    });
    const [reentry] = following(reversal, 'payment');
    return reentry ? count(Object.assign(reentry, { placedAt: entry.placedAt })) : entry;
  }

  const refundsOf = (entry) =>
    (aimedAt.get(entry.id) ?? []).flatMap((next) =>
      next.kind === 'refund' ? [next] : refundsOf(next),
    );

  for (const entry of entries) if (isSequel(entry)) entry.state = 'ignored';
  const versions = entries.filter((entry) => !isSequel(entry)).map((e) => [e, count(e)]);

  // Refunds follow a payment through its corrections.
  for (const [original, latest] of versions) {
    for (const refund of refundsOf(original).sort(byRecorded)) {
      if (refund.state !== 'standing') continue;
      latest.refunded += refund.amount;
      latest.refunds.push(refund);
      refund.excess = Math.min(refund.amount, Math.max(0, latest.refunded - latest.amount));
    }
  }
  return entries;
}

import { compare } from '#invoicing/ledger/order.js';
import { settleAccount } from '#invoicing/ledger/settle.js';
import { readAccountRows } from '../../shared/db/caches/accountRows';

/** A client's account as of today; see `settleAccount`. It is current inside a transaction too. */
export async function readAccount(reader, clientId) {
  const rows = (await readAccountRows(reader, [clientId])).get(clientId);
  return { ...settleAccount({ ...rows, today: reader.today() }), clientId, rows };
}

/** The account that a row of `documents` or `payments` belongs to; null if there is no such row. */
export async function readAccountOf(reader, table, id) {
  const row = await reader.first(`select clientId from {${table}} where id = ?`, [id ?? null]);
  return row && readAccount(reader, row.clientId);
}

/** One document's settlement, as `settleAccount` describes it; null if it is gone. */
export async function readSettlement(reader, documentId) {
  const account = await readAccountOf(reader, 'documents', documentId);
  return account?.settlements.get(documentId) ?? null;
}

/** Invoices that can take money, oldest first, with drafts after those that have gone out. */
export const openInvoices = ({ settlements }) =>
  [...settlements.values()]
    .filter(({ document, balance }) => document.kind === 'invoice' && balance > 0)
    .sort(
      (a, b) =>
        b.owing - a.owing ||
        compare(a.document.issueDate, b.document.issueDate) ||
        compare(a.document.createdAt, b.document.createdAt) ||
        compare(a.document.number, b.document.number),
    );

/** Spreads `amount` over settlements in their order, as `{ documentId, amount }` for each. */
export function spread(amount, settlements) {
  let left = amount;
  return settlements.map(({ document, balance }) => {
    const share = Math.min(left, balance);
    left -= share;
    return { documentId: document.id, amount: share };
  });
}

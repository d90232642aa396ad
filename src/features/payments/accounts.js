import { compare } from '#invoicing/ledger/order.js';
import { settleAccount } from '#invoicing/ledger/settle.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { numbersOf, readAccountRows } from '../../shared/db/caches/accountRows';

const accountOf = (clientId, rows) => ({ ...settleAccount(rows), clientId, rows });

/** A client's account as of today; see `settleAccount`. It is current inside a transaction too. */
export async function readAccount(reader, clientId) {
  const rows = (await readAccountRows(reader, [clientId])).get(clientId);
  return accountOf(clientId, { ...rows, today: reader.today() });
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

/** `{ account, settlement }` for a document that money is about to be put on. */
export async function readTarget(reader, documentId) {
  const account = await readAccountOf(reader, 'documents', documentId);
  const settlement = account && holderOf(account, documentId);
  if (!settlement) throw new Refusal(t('common.error.gone'));
  return { account, settlement };
}

/** `{ account, entry }` for an entry that is about to be corrected, which can happen only once. */
export async function readStandingEntry(reader, id, kind) {
  const account = await readAccountOf(reader, 'payments', id);
  const entry = account?.entries.find((found) => found.id === id && (!kind || found.kind === kind));
  if (!entry) throw new Refusal(t('common.error.gone'));
  if (entry.state !== 'standing' || entry.kind === 'reversal') {
    throw new Refusal(t('payments.error.reversed'));
  }
  return { account, entry };
}

/** The settlement that holds a document's money: for a converted estimate, its invoice's. */
export const holderOf = ({ settlements }, documentId) =>
  settlements.get(settlements.get(documentId)?.invoiceId ?? documentId);

/** The account as it would stand with one more entry. */
export function supposing({ clientId, rows }, { parts, ...values }) {
  const entry = { ...values, groupId: 'supposed', createdAt: '9999-01-01T00:00:00Z' };
  const added = parts.map((part, at) => ({ ...entry, ...part, id: `supposed ${at}` }));
  return accountOf(clientId, { ...rows, payments: [...rows.payments, ...added] });
}

/** The account that a payment's correction starts from: what it put on each document is open again. */
export function without(account, payment) {
  const settlements = new Map(account.settlements);
  for (const { documentId, amount } of payment.parts) {
    const holder = holderOf(account, documentId);
    if (!holder) continue;
    const balance = holder.balance + Math.max(0, amount - holder.surplus);
    settlements.set(holder.document.id, { ...holder, balance });
  }
  const entries = account.entries.filter((entry) => entry !== payment);
  return { ...account, settlements, entries };
}

/**
 * An entry with what its sheet and receipt show: `{ account, entry, client, reversal, photo }`, and
 * `authors`, the names of those who made it and its reversal by member id. Null if it is gone.
 */
export async function readEntry(reader, id) {
  const account = await readAccountOf(reader, 'payments', id);
  const find = (wanted) => account?.entries.find((entry) => entry.id === wanted);
  const entry = find(id);
  if (!entry) return null;
  const reversal = find(entry.reversalId);
  const members = await reader.all(
    'select id, coalesce(name, email) as name from {members} where id in (?, ?)',
    [entry.createdBy, reversal?.createdBy ?? null],
  );
  // Documents by number, then the credit.
  const rank = ({ documentId }) => numbersOf(account, [{ documentId }]) || '~';
  entry.parts.sort((a, b) => compare(rank(a), rank(b)));
  return {
    account,
    entry,
    reversal,
    client: await reader.get('clients', account.clientId),
    photo: await reader.get('files', entry.detail?.photoFileId),
    authors: {
      ...Object.fromEntries(members.map((member) => [member.id, member.name])),
      [reader.memberId]: t('common.you'),
    },
  };
}

// Settles again each client that the triggers have marked stale, and stores what lists and reports
// read: the settled columns of {documents}, {ledger} and {money_days}.
import { entryLabel } from '#invoicing/ledger/labels.js';
import { settleAccount } from '#invoicing/ledger/settle.js';
import { centsToDecimal } from '#invoicing/money.js';
import { foldText } from '../search';
import { DAY_SUMS, SETTLED_FROM, settledColumns } from '../tables/payments';
import { AMONG, numbersOf, readAccountRows } from './accountRows';

const CLIENTS_AT_ONCE = 100;
const SETTLED = Object.keys(settledColumns);
const DOCUMENT_COLUMNS = `id, ${SETTLED_FROM}, ${SETTLED}`;

const fields = (count, from = 0) =>
  Array.from({ length: count }, (_, at) => `value ->> ${from + at}`);

/** Sums by day, each a list in the order of DAY_SUMS. */
function daySums() {
  const days = new Map();
  return {
    add(day, sum, amount) {
      if (!amount) return;
      if (!days.has(day)) days.set(day, [day, ...DAY_SUMS.map(() => 0)]);
      days.get(day)[DAY_SUMS.indexOf(sum) + 1] += amount;
    },
    addRows(rows, sign) {
      for (const row of rows) {
        DAY_SUMS.forEach((sum, at) => this.add(row[0], sum, sign * row[at + 1]));
      }
    },
    rows: () => [...days.values()].filter((row) => row.some((amount, at) => at && amount)),
  };
}

function daysOf({ settlements, entries, days }) {
  const sums = daySums();
  for (const { day, ...changes } of days) {
    for (const [sum, amount] of Object.entries(changes)) sums.add(day, sum, amount);
  }
  for (const { day, method, cash } of entries) {
    sums.add(day, 'received', cash);
    if (method) sums.add(day, method, cash);
  }
  for (const { owing, dueDate, balance } of settlements.values()) {
    if (!owing) continue;
    sums.add(dueDate, 'due', balance);
    sums.add(dueDate, 'dueCount', 1);
  }
  return sums.rows();
}

function storeDocuments(tx, accounts) {
  const changed = accounts
    .flatMap(({ settlements }) => [...settlements.values()])
    .filter((settled) => SETTLED.some((key) => settled[key] !== settled.document[key]))
    .map((settled) => [settled.document.id, ...SETTLED.map((key) => settled[key])]);
  return tx.run(
    `update {documents} as d set (${SETTLED}) = (${fields(SETTLED.length, 1)})
     from json_each(?) where d.id = value ->> 0`,
    [JSON.stringify(changed)],
  );
}

function ledgerRow(account, entry) {
  const { id, clientId, day, createdAt, method, amount, cash, state, flag, detail } = entry;
  const numbers = numbersOf(account, entry.parts);
  const words = [entryLabel(entry), entry.reference, entry.note, detail?.bank];
  const searchText = foldText(
    [numbers, centsToDecimal(amount), ...words].filter(Boolean).join('\n'),
  );
  return [id, clientId, day, createdAt, method, amount, cash, state, flag, numbers, searchText];
}

async function storeLedger(tx, accounts, clientIds) {
  const rows = accounts.flatMap((account) => account.entries.map((e) => ledgerRow(account, e)));
  await tx.run(`delete from {ledger} where clientId ${AMONG}`, [JSON.stringify(clientIds)]);
  if (!rows.length) return;
  await tx.run(`insert into {ledger} select ${fields(rows[0].length)} from json_each(?)`, [
    JSON.stringify(rows),
  ]);
}

async function storeDays(tx, accounts, clientIds) {
  const change = daySums();
  const before = await tx.all(`select days from {accounts} where clientId ${AMONG}`, [
    JSON.stringify(clientIds),
  ]);
  const after = accounts.map(daysOf);
  for (const { days } of before) change.addRows(JSON.parse(days), -1);
  for (const days of after) change.addRows(days, 1);

  await tx.run(`insert or replace into {accounts} select ${fields(2)} from json_each(?)`, [
    JSON.stringify(clientIds.map((clientId, at) => [clientId, after[at]])),
  ]);
  await tx.run(
    `insert into {money_days} select ${fields(DAY_SUMS.length + 1)} from json_each(?) where true
     on conflict (day) do update set ${DAY_SUMS.map((sum) => `"${sum}" = "${sum}" + excluded."${sum}"`)}`,
    [JSON.stringify(change.rows())],
  );
}

export async function refreshAccounts(tx) {
  const stale = await tx.all('select distinct clientId from {stale_accounts}');
  if (!stale.length) return;
  for (let from = 0; from < stale.length; from += CLIENTS_AT_ONCE) {
    const clientIds = stale.slice(from, from + CLIENTS_AT_ONCE).map((row) => row.clientId);
    const rows = await readAccountRows(tx, clientIds, DOCUMENT_COLUMNS);
    const accounts = clientIds.map((clientId) => settleAccount(rows.get(clientId)));
    await storeDocuments(tx, accounts);
    await storeLedger(tx, accounts, clientIds);
    await storeDays(tx, accounts, clientIds);
  }
  await tx.run('delete from {stale_accounts}');
}

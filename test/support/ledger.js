import { saveClient } from '../../src/features/clients/api';
import { recordSending } from '../../src/features/documents/api';
import { readAccount, readSettlement, recordPayment } from '../../src/features/payments/api';
import { putRows } from '../../src/shared/db/rows';
import { tables } from '../../src/shared/db/tables';
import { localStore } from './device';
import { addInvoice } from './documents';

const LEDGER_TABLES = ['clients', 'documents', 'document_events', 'signoffs', 'payments'];

/** Every row that the ledger reads, as `[table, row]` with the synced columns only. */
export async function ledgerRows(store) {
  const all = [];
  for (const table of LEDGER_TABLES) {
    const columns = Object.keys(tables[table].columns).map((column) => `"${column}"`);
    const rows = await store.rows(table, `select ${columns} from {${table}} order by rowid`);
    all.push(...rows.map((row) => [table, row]));
  }
  return all;
}

/** Stores rows as one page of a pull does. */
export const receive = (store, rows) =>
  store.transaction(async (tx) => {
    for (const [table, row] of rows) await putRows(tx, table, [row]);
  });

export async function exchange(one, other) {
  await receive(other, await ledgerRows(one));
  await receive(one, await ledgerRows(other));
}

/** What the reports would show between two days. */
export const sumsBetween = (store, from = '0000', to = '9999') =>
  store.first(
    `select ${['received', 'revenue', 'tax', 'deposits', 'credit', 'excess', 'due'].map(
      (sum) => `coalesce(sum(${sum}), 0) as ${sum}`,
    )} from {money_days} where day between ? and ?`,
    [from, to],
  );

/** One client on a device whose clock stands at 1 March 2027 until `goTo(day)` moves it. */
export async function openBooks(parts) {
  let time = Date.parse('2027-03-01T12:00:00');
  const newDevice = () => localStore({ now: () => (time += 1), ...parts });
  const store = await newDevice();
  const { id: clientId } = await saveClient(store, { name: 'Dana Reyes' });

  async function draft(unitPrice, values) {
    const defaults = { clientId, taxRate: '0', termsDays: 30, lines: [{ unitPrice }] };
    return addInvoice(store, { ...defaults, ...values });
  }

  return {
    store,
    clientId,
    newDevice,
    draft,
    goTo(day) {
      time = Date.parse(`${day}T12:00:00`);
    },
    /** A sent invoice's id. */
    async invoice(unitPrice, values) {
      const { id } = await draft(unitPrice, values);
      await recordSending(store, id);
      return id;
    },
    /** Another device with the same rows so far. */
    async second() {
      const other = await newDevice();
      await exchange(store, other);
      return other;
    },
    pay: (documentId, amount, values) =>
      recordPayment(store, { clientId, documentId, amount, method: 'cash', ...values }),
    settled: (documentId) => readSettlement(store, documentId),
    account: () => readAccount(store, clientId),
    sums: (from, to) => sumsBetween(store, from, to),
  };
}

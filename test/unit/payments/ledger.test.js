import Papa from 'papaparse';
import { statementOf } from '#invoicing/ledger/statement.js';
import { saveClient } from '../../../src/features/clients/api';
import {
  correctPayment,
  listLedger,
  readLedgerTotals,
  reversePayment,
  writeOff,
} from '../../../src/features/payments/api';
import { ledgerCsv } from '../../../src/features/payments/csv';
import { receiptPaper } from '../../../src/features/payments/receipt';
import { statementPaper } from '../../../src/features/payments/statement';
import { deferCaches, settleDeferred } from '../../../src/shared/db/caches';
import { putRows } from '../../../src/shared/db/rows';
import { ledgerRows, openBooks, sumsBetween } from '../../support/ledger';

const SCRIPT = '<img src=x onerror=alert(1)>';

async function openHistory(parts) {
  const books = await openBooks(parts);
  await saveClient(books.store, { id: books.clientId, name: 'Łucja 王' });
  const id = await books.invoice('5000');
  const check = await books.pay(id, 102410, {
    method: 'check',
    reference: '0042',
    note: 'Said "thanks",\nand left',
    detail: { bank: SCRIPT },
  });
  books.goTo('2027-04-02');
  await books.pay(id, 5000, { reference: '=1+1', note: ' @SUM(A1)' });
  const transfer = await books.pay(id, 900, {
    method: 'bank_transfer',
    reference: '20270402000012345678',
  });
  await correctPayment(books.store, transfer, { amount: 9000 });
  await reversePayment(books.store, check, { reason: 'bounced' });
  return { ...books, check };
}

test.each([
  [{ search: 'lucja' }, 6],
  [{ search: '$1,024.10' }, 2],
  [{ search: 'inv-0001 thanks' }, 1],
  [{ search: 'check 0042', period: 'month' }, 1],
  [{ period: 'lastMonth' }, 1],
  [{ period: 'lastYear' }, 0],
  [{ period: 'today', method: 'bank_transfer' }, 3],
])('the ledger under %j has %i entries, which add up to its total', async (filter, count) => {
  const { store } = await openHistory();
  const entries = await listLedger(store, filter);
  expect(entries).toHaveLength(count);
  expect((await readLedgerTotals(store, filter))[filter.method ?? 'received']).toBe(
    entries.reduce((total, { cash }) => total + cash, 0),
  );
});

test('the CSV keeps amounts as numbers and what users typed as text', async () => {
  const { content } = await ledgerCsv((await openHistory()).store, {});
  expect(content[0]).toBe('\ufeff');
  const { data, errors } = Papa.parse(content, { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  expect(data).toMatchObject([
    {
      Date: '2027-03-01',
      Client: 'Łucja 王',
      Reference: "'0042",
      Received: '1024.10',
      Note: 'Said "thanks",\nand left',
    },
    { Method: 'Cash', Reference: "'=1+1", Note: "' @SUM(A1)", Documents: 'INV-0001' },
    { Reference: "'20270402000012345678", Received: '9.00', Status: 'Corrected' },
    { Type: 'Correction', Received: '-9.00' },
    { Type: 'Payment', Received: '90.00' },
    { Type: 'Bounced check', Amount: '1024.10', Received: '-1024.10' },
  ]);
});

test('where the comma is the decimal mark, the CSV uses semicolons', async () => {
  const { content } = await ledgerCsv((await openHistory({ locale: 'de-DE' })).store, {});
  expect(content).toContain('"1024,10";"-1024,10"');
});

test('a statement carries the earlier balance forward and leaves mistakes out', async () => {
  const statement = statementOf(await (await openHistory()).account(), '2027-04-01', '2027-04-30');
  expect(statement).toMatchObject({
    opening: 397590,
    invoiced: 0,
    received: -88410,
    closing: 486000,
  });
  expect(statement.lines.map(({ label }) => label)).toEqual([
    'Cash',
    'Transfer',
    'Bounced check 0042',
  ]);
});

test('a deposit on an estimate does not lower what a statement asks for', async () => {
  const books = await openBooks();
  await books.invoice('1000');
  await books.pay((await books.draft('4000', { kind: 'estimate' })).id, 60000);
  const { html } = await statementPaper(books.store, { clientId: books.clientId });
  expect(html).toMatch(/on estimates<\/dt><dd>\$600\.00.*Balance due<\/dt><dd>\$1,000\.00/s);
  expect((await books.account()).owed).toBe(100000);
});

test('an open invoice on a statement shows its partial write-off', async () => {
  const { store, clientId, invoice } = await openBooks();
  await writeOff(store, { documentId: await invoice('1000'), amount: 10000 });
  const { html } = await statementPaper(store, { clientId });
  expect(html).toMatch(/Open invoices.*Written off.*\$1,000\.00.*\$100\.00.*\$900\.00/s);
});

test('a statement omits an invoice that is dated after its period', async () => {
  const { store, clientId, invoice } = await openBooks();
  await invoice('700', { issueDate: '2027-04-01' });
  const { html } = await statementPaper(store, { clientId, period: 'month' });
  expect(html).not.toContain('INV-0001');
});

test('papers print what users typed as text, and a bounced check’s receipt says so', async () => {
  const { store, clientId, check } = await openHistory();
  await saveClient(store, { id: clientId, address: SCRIPT });
  const receipt = await receiptPaper(store, check);
  expect(receipt.html).toContain('REVERSED');
  for (const { html } of [receipt, await statementPaper(store, { clientId })]) {
    expect(html).toContain('&lt;img src=x');
    expect(html).not.toContain(SCRIPT);
  }
});

test('the caches wait through a long pull, and empty when the rows are purged', async () => {
  const books = await openHistory();
  const other = await books.newDevice();
  const rows = await ledgerRows(books.store);
  await other.transaction(async (tx) => {
    deferCaches(tx);
    for (const [table, row] of rows) await putRows(tx, table, [row]);
  });
  await other.setValue('unrelated', true);
  expect(await listLedger(other, {})).toEqual([]);
  await settleDeferred(other);
  expect(await sumsBetween(other)).toMatchObject({ received: 14000, due: 486000 });

  await other.transaction(async (tx) => {
    await tx.run('delete from {documents}');
    await tx.run('delete from {payments}');
  });
  expect(Object.values(await sumsBetween(other)).filter(Boolean)).toEqual([]);
  expect(await other.all('select id from {ledger}')).toEqual([]);
});

import fc from 'fast-check';
import { agingBucket, dueDateOf } from '#invoicing/dates.js';
import {
  convertEstimate,
  listDocuments,
  recordSending,
  voidDocument,
} from '../../src/features/documents/api';
import {
  applyCredit,
  listLedger,
  readMoneySummary,
  recordPayment,
  refundPayment,
  reversePayment,
} from '../../src/features/payments/api';
import { readAging, readPeriod } from '../../src/features/reports/api';
import { barChart } from '../../src/features/reports/barChart';
import { agingSpans, resolvePeriod } from '../../src/features/reports/periods';
import { reportPaper } from '../../src/features/reports/reportPaper';
import { createWorkspace } from '../../src/features/workspaces/api';
import { nodeDevice, setLocalPlan } from '../support/device';
import { addEstimate, addInvoice, signOff } from '../support/documents';

const SEEDED = { seed: 8, numRuns: 200 };
const FIRST_QUARTER = { unit: 'quarter', back: 1 };
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** A business from December 2025 to April 2026, through the app's own calls. */
async function tradeForAQuarter() {
  let now = new Date('2025-12-10T12:00').getTime();
  const device = await nodeDevice({ database: ':memory:', now: () => (now += 1) });
  const store = await createWorkspace(device, null, {
    name: 'Summit Roofing',
    currency: 'USD',
    taxRate: '10',
  });
  await setLocalPlan(store, 'premium');
  const on = (day) => {
    now = Math.max(now, new Date(`${day}T12:00`).getTime());
    return store;
  };
  const bill = async (day, unitPrice, more) => {
    const invoice = await addInvoice(on(day), { lines: [{ unitPrice }], termsDays: 30, ...more });
    await recordSending(store, invoice.id);
    return invoice;
  };
  const pay = (day, { id }, amount, method = 'cash') =>
    recordPayment(on(day), { documentId: id, amount, method, reference: `${amount}` });
  const spend = (spentOn, category, amount, more) =>
    store.write((tx) =>
      tx.insert('expenses', { spentOn, category, amount, taxAmount: 0, ...more }),
    );

  const lastYears = await bill('2025-12-10', '200');
  await pay('2025-12-31', lastYears, 10000);
  await pay('2026-01-01', lastYears, 12000);
  const late = await bill('2026-01-02', '1000', { termsDays: 10, lateFeePercent: '1.5' });
  const inParts = await bill('2026-01-05', null, {
    taxRate: '8.25',
    lines: [{ unitPrice: '1000' }, { unitPrice: '500', taxable: false }],
  });
  await pay('2026-01-08', late, 40000);
  const refunded = await pay('2026-01-12', await bill('2026-01-12', '300'), 33000, 'card');
  await pay('2026-01-20', inParts, 40000, 'bank_transfer');
  const estimate = await addEstimate(on('2026-01-25'), {
    lines: [{ unitPrice: '2000' }],
    termsDays: 60,
  });
  await signOff(store, estimate);
  await pay('2026-01-25', estimate, 110000);

  await recordSending(on('2026-02-01'), late.id);
  const overpaid = await bill('2026-02-01', '450', { taxRate: '0' });
  await pay('2026-02-01', overpaid, 50000);
  const bounced = await pay('2026-02-03', await bill('2026-02-03', '500'), 55000, 'check');
  await pay('2026-02-10', inParts, 33333);
  await voidDocument(store, (await bill('2026-02-12', '999')).id);
  await refundPayment(on('2026-02-20'), refunded, { amount: 11000, stillOwed: false });

  await reversePayment(on('2026-03-02'), bounced, { reason: 'bounced' });
  await convertEstimate(on('2026-03-03'), estimate.id);
  const fromCredit = await bill('2026-03-10', '100', { clientId: overpaid.clientId });
  await applyCredit(store, { documentId: fromCredit.id, amount: 3000 });
  await pay('2026-03-20', await addEstimate(store, { lines: [{ unitPrice: '800' }] }), 30000);
  await pay('2026-03-31', late, 71050);
  await pay('2026-04-01', inParts, 10000);

  await spend('2025-12-31', 'travel', 7000);
  await spend('2026-01-01', 'materials', 64950, { taxAmount: 4950 });
  await spend('2026-02-14', 'permits', 12500, { deletedAt: store.now() });
  await spend('2026-03-31', 'materials', 10001);
  await spend('2026-03-31', 'labor', 90000);
  await spend('2026-04-01', 'labor', 5000);
  return on('2026-04-15');
}

// The same business on paper: each invoice's price and tax, and the money applied to it by day.
const BOOKS = [
  [22000, 2000, { '2025-12-31': 10000, '2026-01-01': 12000 }],
  [110000, 10000, { '2026-01-08': 40000, '2026-03-31': 70000 + 1050 }],
  [158250, 8250, { '2026-01-20': 40000, '2026-02-10': 33333, '2026-04-01': 10000 }],
  [33000, 3000, { '2026-01-12': 33000, '2026-02-20': -11000 }],
  [220000, 20000, { '2026-03-03': 110000 }],
  [45000, 0, { '2026-02-01': 45000 }],
  [55000, 5000, { '2026-02-03': 55000, '2026-03-02': -55000 }],
  [11000, 1000, { '2026-03-10': 3000 }],
];

function onPaper(from, to) {
  const until = (counts) => {
    const paid = BOOKS.map(([, , days]) =>
      sum(
        Object.keys(days)
          .filter(counts)
          .map((day) => days[day]),
      ),
    );
    const taxes = BOOKS.map(([price, tax], at) =>
      Math.round((tax * Math.min(paid[at], price)) / price),
    );
    return { paid: sum(paid), tax: sum(taxes) };
  };
  const [opening, closing] = [until((day) => day < from), until((day) => day <= to)];
  const tax = closing.tax - opening.tax;
  return { from, to, tax, revenue: closing.paid - opening.paid - tax };
}

describe('a quarter with part payments, deposits, a bounce, a refund, credit, a fee and a void', () => {
  let store;
  beforeAll(async () => {
    store = await tradeForAQuarter();
  });
  afterEach(() => setLocalPlan(store, 'premium'));

  test('has the revenue, tax and profit worked out on paper', async () => {
    const quarter = onPaper('2026-01-01', '2026-03-31');
    expect(await readPeriod(store, FIRST_QUARTER)).toMatchObject({
      ...quarter,
      title: 'Q1 2026',
      heldAtEnd: 30000 + 2000,
      slices: [
        { ...onPaper('2026-01-01', '2026-01-31'), held: 110000 },
        { ...onPaper('2026-02-01', '2026-02-28'), held: 5000 },
        { ...onPaper('2026-03-01', '2026-03-31'), held: 30000 - 110000 - 3000 },
      ],
      profitAndLoss: {
        expenses: 164951,
        profit: quarter.revenue - 164951,
        bySlice: [64950, 0, 100001],
        byCategory: [
          { category: 'materials', amount: 74951 },
          { category: 'labor', amount: 90000 },
        ],
      },
    });
  });

  test('agrees with the payments ledger to the cent', async () => {
    const { from, to, received, revenue, tax, held } = await readPeriod(store, FIRST_QUARTER);
    const entries = await listLedger(store, { limit: 99 });
    const inQuarter = entries.filter(({ day }) => day >= from && day <= to);
    expect(received).toBe(sum(inQuarter.map(({ cash }) => cash)));
    expect(revenue + tax + held).toBe(received);
    expect((await readAging(store)).balance).toBe((await readMoneySummary(store)).outstanding);
  });

  test('ages what is owed, leaving out drafts, and lists each bucket', async () => {
    await addInvoice(store, { issueDate: '2025-10-01' });
    const { buckets } = await readAging(store);
    const listed = {};
    for (const { bucket, from, to, balance, count } of buckets) {
      const invoices = await listDocuments(store, { status: 'unpaid', due: [from, to], limit: 9 });
      listed[bucket] = invoices.map((invoice) => invoice.balance);
      expect([balance, count]).toEqual([sum(listed[bucket]), invoices.length]);
    }
    expect(listed).toEqual({
      current: [110000],
      '1-30': [8000],
      '31-60': [55000],
      '61-90': [158250 - 83333],
      '90+': [],
    });
  });

  test('prints on Premium; other plans keep tax and aging only', async () => {
    const { html, name } = await reportPaper(store, FIRST_QUARTER);
    expect(name).toBe('Report Q1 2026');
    expect(html).toContain('$1,649.51');

    await setLocalPlan(store, 'free');
    expect(await readPeriod(store, FIRST_QUARTER)).toMatchObject({
      ...onPaper('2026-01-01', '2026-03-31'),
      profitAndLoss: null,
    });
    await expect(reportPaper(store, FIRST_QUARTER)).rejects.toMatchObject({ need: 'analytics' });
  });
});

const anyDay = fc.integer({ min: 0, max: 2000 }).map((days) => dueDateOf('2024-01-01', days));

test('every due date lies in the span of its aging bucket, and in no other', () => {
  for (let late = -2; late <= 93; late += 1) {
    const due = dueDateOf('2027-03-20', -late);
    const spans = agingSpans('2027-03-20').filter(({ from, to }) => due >= from && due <= to);
    expect(spans.map(({ bucket }) => bucket)).toEqual([agingBucket(due, '2027-03-20')]);
  }
});

test('periods and their slices follow each other with no day missed or doubled', () => {
  const unit = fc.constantFrom('month', 'quarter', 'year');
  fc.assert(
    fc.property(anyDay, unit, (today, each) => {
      const [before, current] = [1, 0].map((back) => resolvePeriod({ unit: each, back }, today));
      const slices = [...before.slices, ...current.slices];
      expect(current.from <= today && today <= current.to).toBe(true);
      expect([before.from, ...slices.map(({ to }) => dueDateOf(to, 1))]).toEqual([
        ...slices.map(({ from }) => from),
        dueDateOf(current.to, 1),
      ]);
    }),
    SEEDED,
  );
});

test('bars are in proportion, and a negative one hangs from the zero line', () => {
  const values = [300000, -150000];
  const { bars, texts } = barChart({ labels: ['Jan', 'Feb'], series: [{ values }] }, 300);
  expect(bars[0].height).toBeCloseTo(2 * bars[1].height);
  expect(bars[1].y).toBeCloseTo(bars[0].y + bars[0].height);
  expect(texts.map(({ words }) => words)).toEqual(['-2k', '0', '2k', '4k', 'Jan', 'Feb']);
});

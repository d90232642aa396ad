import { LIMITS } from '#invoicing/limits.js';
import { convertEstimate, recordSending } from '../../../src/features/documents/api';
import {
  applyCredit,
  correctPayment,
  listLedger,
  planPayment,
  readMoneySummary,
  waiveLateFee,
} from '../../../src/features/payments/api';
import { holdsCardNumber } from '../../../src/features/payments/cardNumbers';
import { storeBytes } from '../../../src/shared/media/localFiles';
import { signOff } from '../../support/documents';
import { openBooks } from '../../support/ledger';

let books;
beforeEach(async () => {
  books = await openBooks();
});

const steps = ({ timeline }) =>
  timeline.map(({ label, amount, balance }) => [label, amount, balance]);

test.each([
  [[{ quantity: '45', unitPrice: '33.4567' }], 150555],
  [[{ unitPrice: '450.10' }, { unitPrice: '120.20' }], 57030],
])('the exact total of awkward lines pays them: %j', async (lines, amount) => {
  const id = await books.invoice('0', { lines });
  await books.pay(id, amount);
  expect(await books.store.get('documents', id)).toMatchObject({ status: 'paid', balance: 0 });
  expect((await books.account()).credit).toBe(0);
});

test('several methods pay one invoice, with a running balance', async () => {
  const id = await books.invoice('220');
  await books.pay(id, 10000);
  expect(await books.settled(id)).toMatchObject({ status: 'partially_paid', balance: 12000 });
  await books.pay(id, 12000, { method: 'card', detail: { brand: 'Visa', lastFour: '4242' } });
  expect(steps(await books.settled(id))).toEqual([
    ['Cash', 10000, 12000],
    ['Visa ending 4242', 12000, 0],
  ]);
});

test('the tax shares of part payments add up to the tax', async () => {
  const id = await books.invoice('200', { taxRate: '10' });
  await books.pay(id, 10000);
  expect(await books.sums()).toMatchObject({ tax: 909, revenue: 9091 });
  books.goTo('2027-04-02');
  await books.pay(id, 12000);
  expect(await books.sums()).toMatchObject({ tax: 2000, revenue: 20000 });
  expect(await books.sums('2027-04-01')).toMatchObject({ tax: 1091, revenue: 10909 });
});

test('an overpayment becomes credit, which is revenue on the day it is applied and is received once', async () => {
  const [first, second] = [await books.invoice('450'), await books.invoice('80')];
  await books.pay(first, 50000);
  expect((await books.settled(first)).status).toBe('paid');
  expect(await books.account()).toMatchObject({ credit: 5000, owed: 8000 });

  books.goTo('2027-04-02');
  const apply = (amount) => applyCredit(books.store, { documentId: second, amount });
  await expect(apply(5001)).rejects.toThrow('The client has $50.00 of credit.');
  await apply(5000);
  expect(await books.sums('2027-04-01')).toMatchObject({
    received: 0,
    revenue: 5000,
    credit: -5000,
  });
  expect(await books.sums()).toMatchObject({
    received: 50000,
    revenue: 50000,
    credit: 0,
    due: 3000,
  });
});

test('a client’s payment goes to the oldest invoices first, and to drafts last', async () => {
  const { id: draft } = await books.draft('100', { issueDate: '2027-01-01' });
  const newer = await books.invoice('100', { issueDate: '2027-02-20' });
  const older = await books.invoice('100', { issueDate: '2027-02-10' });
  await books.pay(null, 15000);
  const { settlements } = await books.account();
  expect([older, newer, draft].map((id) => settlements.get(id).paid)).toEqual([10000, 5000, 0]);
  expect(await listLedger(books.store, {})).toMatchObject([
    { amount: 15000, numbers: 'INV-0002, INV-0003' },
  ]);
});

test('a split is saved whole or not at all', async () => {
  const ids = [await books.invoice('100'), await books.invoice('100')];
  const split = (...amounts) => ({
    parts: ids.map((documentId, at) => ({ documentId, amount: amounts[at] })),
  });
  await expect(books.pay(null, 9000, split(5000, 4001))).rejects.toMatchObject({ field: 'amount' });
  await expect(books.pay(null, 9000, split(5000, 0.5))).rejects.toThrow('cannot hold');
  expect(await books.store.all('select id from {payments}')).toEqual([]);
});

test.each([
  [{ amount: 0 }, 'amount'],
  [{ amount: -100 }, 'amount'],
  [{ amount: LIMITS.amount + 1 }, 'amount'],
  [{ paidOn: '2027-03-02' }, 'paidOn'],
  [{ detail: { tendered: 999 } }, 'tendered'],
  [{ reference: 'x'.repeat(LIMITS.name + 1) }, 'reference'],
  [{ reference: '4242424242424242' }, 'reference'],
  [{ note: 'Paid with 5555 5555 5555 4444 04/29' }, 'note'],
  [{ detail: { bank: '3782-822463-10005' } }, 'bank'],
])('%j is refused under its field and nothing is stored', async (values, field) => {
  await expect(books.pay(null, 1000, values)).rejects.toMatchObject({ name: 'Refusal', field });
  expect(await books.store.all("select id from {outbox} where entity = 'payments'")).toEqual([]);
});

test('the largest amount is kept to the cent', async () => {
  await books.pay(await books.invoice('999999999.98'), LIMITS.amount);
  expect(await books.sums()).toMatchObject({ received: LIMITS.amount, credit: 1 });
});

test('card numbers are told from other long numbers', () => {
  const cards = [
    '4111 1111 1111 1111 123',
    'visa4111.1111.1111.1111',
    '６０１１１１１１１１１１１１１７',
    '12 2223003122003222',
  ];
  const others = ['4242', '021000021123456', '20270301000012345678', '555-201-3344 555-201-3345'];
  expect([...cards, ...others].filter(holdsCardNumber)).toEqual(cards);
});

test('a check payment is saved when its photoFileId matches the card number pattern', async () => {
  const file = { id: '8a706a3c-4358-4467-8526-1a1e344c2059', variant: 'check', mime: 'image/jpeg' };
  expect(holdsCardNumber(file.id)).toBe(true);
  const photo = await storeBytes(books.store, new Uint8Array(8), file);
  await books.pay(null, 1000, { method: 'check', photo });
  expect((await books.account()).entries).toMatchObject([{ detail: { photoFileId: file.id } }]);
});

test('a likely duplicate is found before saving, and is not flagged once confirmed', async () => {
  const id = await books.invoice('900');
  await books.pay(id, 10000, { method: 'check', reference: '0042' });
  await books.pay(id, 5000);
  const account = await books.account();
  const repeats = (amount, values) =>
    planPayment(books.store, account, {
      amount,
      method: 'cash',
      parts: [{ documentId: id, amount }],
      ...values,
    }).duplicate?.amount;

  expect(repeats(7000, { method: 'check', reference: '#42', paidOn: '2027-02-01' })).toBe(10000);
  expect(repeats(5000)).toBe(5000);
  expect(repeats(5001)).toBeUndefined();
  expect(repeats(5000, { method: 'card' })).toBeUndefined();
  expect(repeats(5000, { paidOn: '2027-02-28' })).toBeUndefined();

  await books.pay(id, 5000, { distinct: true });
  expect(await listLedger(books.store, { flagged: true })).toEqual([]);
});

describe('late fee', () => {
  let id;
  beforeEach(async () => {
    id = await books.invoice('1000', { lateFeePercent: '1.5', depositPercent: '50' });
    await books.pay(id, 40000);
  });

  test('is fixed once, from the balance when the overdue invoice goes out again', async () => {
    books.goTo('2027-03-31');
    await recordSending(books.store, id);
    books.goTo('2027-04-01');
    expect(await books.settled(id)).toMatchObject({
      pendingLateFee: 900,
      lateFee: 0,
      balance: 60000,
    });
    for (let times = 0; times < 3; times += 1) await recordSending(books.store, id);
    expect(await books.settled(id)).toMatchObject({
      pendingLateFee: 0,
      lateFee: 900,
      total: 100900,
      balance: 60900,
      deposit: 50000,
    });
    expect(await readMoneySummary(books.store)).toEqual({
      outstanding: 60900,
      overdue: 60900,
      received: 0,
    });
  });

  test('is never charged once waived', async () => {
    books.goTo('2027-04-01');
    await waiveLateFee(books.store, id);
    await recordSending(books.store, id);
    expect(await books.settled(id)).toMatchObject({ pendingLateFee: 0, balance: 60000 });
  });

  test('becomes credit when it is waived after being paid', async () => {
    books.goTo('2027-04-01');
    await recordSending(books.store, id);
    await books.pay(id, 60900);
    await waiveLateFee(books.store, id);
    expect(await books.sums()).toMatchObject({ received: 100900, revenue: 100000, credit: 900 });
  });

  test('is paid after the work and carries no tax', async () => {
    const taxed = await books.invoice('200', { taxRate: '10', lateFeePercent: '10' });
    books.goTo('2027-04-01');
    await recordSending(books.store, taxed);
    await books.pay(taxed, 22000);
    expect(await books.sums('2027-04-01')).toMatchObject({ tax: 2000, revenue: 20000 });
    await books.pay(taxed, 2200);
    expect(await books.sums('2027-04-01')).toMatchObject({ tax: 2000, revenue: 22200 });
  });
});

describe('a deposit on an estimate', () => {
  let estimate;
  beforeEach(async () => {
    estimate = await books.draft('200', { kind: 'estimate', taxRate: '10', depositPercent: '50' });
    await books.pay(estimate.id, 10000, { method: 'check', reference: '77' });
  });

  test('is held until the invoice is made, then counts toward it once', async () => {
    expect((await books.settled(estimate.id)).depositDue).toBe(1000);
    await signOff(books.store, estimate);
    books.goTo('2027-04-05');
    const invoice = await convertEstimate(books.store, estimate.id);

    expect(steps(await books.settled(invoice.id))).toEqual([['Check 77', 10000, 12000]]);
    expect(await books.sums('2027-03-01', '2027-03-31')).toMatchObject({
      received: 10000,
      deposits: 10000,
      revenue: 0,
    });
    expect(await books.sums()).toMatchObject({
      received: 10000,
      deposits: 0,
      revenue: 9091,
      tax: 909,
      due: 12000,
    });
  });

  test('stays a deposit until the conversion date when it is corrected afterwards', async () => {
    await signOff(books.store, estimate);
    books.goTo('2027-04-05');
    await convertEstimate(books.store, estimate.id);
    const [deposit] = (await books.account()).entries;
    await correctPayment(books.store, deposit.id, { reference: '78', why: 'Wrong check number' });

    const marchSums = await books.sums('2027-03-01', '2027-03-31');
    const aprilSums = await books.sums('2027-04-01', '2027-04-30');
    expect(marchSums).toMatchObject({ deposits: 10000, revenue: 0, tax: 0 });
    expect(aprilSums).toMatchObject({ deposits: -10000, revenue: 9091, tax: 909 });
  });

  describe('entered again on the converted invoice', () => {
    let repeatedPayment;
    beforeEach(async () => {
      await signOff(books.store, estimate);
      const invoice = await convertEstimate(books.store, estimate.id);
      const parts = [{ documentId: invoice.id, amount: 10000 }];
      repeatedPayment = { amount: 10000, method: 'check', parts };
    });

    test('is reported as a likely duplicate before saving', async () => {
      const { duplicate } = planPayment(books.store, await books.account(), repeatedPayment);
      expect(duplicate).toMatchObject({ reference: '77' });
    });

    test('is flagged as a duplicate after saving', async () => {
      await books.pay(null, repeatedPayment.amount, repeatedPayment);
      const { entries } = await books.account();
      expect(entries.map((entry) => entry.flag)).toEqual([null, 'duplicate']);
    });
  });

  test('becomes credit when the client declines', async () => {
    await signOff(books.store, estimate, 'declined');
    expect(await books.account()).toMatchObject({ credit: 10000, deposits: 0 });
  });
});

import { voidDocument } from '../../../src/features/documents/api';
import {
  applyCredit,
  correctPayment,
  listLedger,
  markReviewed,
  readLedgerTotals,
  recordPayment,
  refundCredit,
  refundPayment,
  reversePayment,
  writeOff,
  fixLateFee,
  waiveLateFee,
} from '../../../src/features/payments/api';
import { exchange, openBooks, sumsBetween } from '../../support/ledger';

let books;
let store;
beforeEach(async () => {
  books = await openBooks();
  ({ store } = books);
});

const BY_CHECK = { method: 'check', reference: '1042' };
const bounce = (id, device = store) =>
  reversePayment(device, id, { reason: 'bounced', note: 'No funds' });
const flags = async () => (await listLedger(store, { flagged: true })).map((entry) => entry.flag);

test('a bounced check reopens the invoice as of the day it bounced, once', async () => {
  const id = await books.invoice('220');
  await books.pay(id, 10000);
  const check = await books.pay(id, 12000, BY_CHECK);
  await expect(
    reversePayment(store, check, { reason: 'bounced', paidOn: '2027-02-28' }),
  ).rejects.toMatchObject({ field: 'paidOn' });
  books.goTo('2027-04-02');
  await bounce(check);

  expect(await books.settled(id)).toMatchObject({ status: 'partially_paid', balance: 12000 });
  expect(await books.sums('2027-03-01', '2027-03-31')).toMatchObject({
    received: 22000,
    revenue: 22000,
  });
  expect(await readLedgerTotals(store, { period: 'month' })).toMatchObject({
    received: -12000,
    check: -12000,
    cash: 0,
  });
  await expect(bounce(check)).rejects.toThrow('already been reversed');
});

test('bouncing a check that covered three invoices reopens all three, shared or not', async () => {
  await books.invoice('100');
  await books.invoice('200');
  await books.draft('300');
  await bounce(await books.pay(null, 60000, BY_CHECK));
  expect(await store.all('select status, balance from {documents} order by number')).toEqual(
    [10000, 20000, 30000].map((balance) => ({ status: 'sent', balance })),
  );
});

test('an invoice can be voided only once its payment is reversed', async () => {
  const id = await books.invoice('100');
  const payment = await books.pay(id, 4000);
  await expect(voidDocument(store, id)).rejects.toMatchObject({ name: 'Refusal' });
  await reversePayment(store, payment, { reason: 'mistake' });
  await voidDocument(store, id);
  expect(await books.settled(id)).toMatchObject({ status: 'void', balance: 0 });
});

test('a mistake is reversed as of its own date and entered again, with who and why', async () => {
  const id = await books.invoice('500');
  const wrong = await books.pay(id, 21000);
  books.goTo('2027-04-02');
  await correctPayment(store, wrong, { amount: 12000, why: 'Digits swapped' });

  expect(await books.sums('2027-03-01', '2027-03-01')).toMatchObject({
    received: 12000,
    revenue: 12000,
  });
  expect((await books.settled(id)).payments).toMatchObject([{ amount: 12000, balance: 38000 }]);
  expect(await listLedger(store, {})).toMatchObject([
    { cash: 12000, state: 'standing' },
    { cash: -21000, day: '2027-03-01', note: 'Digits swapped', author: 'Sam Ortiz' },
    { cash: 21000, state: 'mistake' },
  ]);
});

test('a refused correction leaves the payment standing', async () => {
  const payment = await books.pay(await books.invoice('500'), 21000);
  await expect(correctPayment(store, payment, { paidOn: '2030-01-01' })).rejects.toMatchObject({
    field: 'paidOn',
  });
  expect(await listLedger(store, {})).toMatchObject([{ state: 'standing' }]);
});

test('a write-off is neither cash, revenue nor tax, leaves aging, and can be undone', async () => {
  const id = await books.invoice('200', { taxRate: '10' });
  await books.pay(id, 10000);
  await expect(writeOff(store, { documentId: id, amount: 12001 })).rejects.toThrow('$120.00');
  const entry = await writeOff(store, { documentId: id, amount: 12000 });
  expect((await books.settled(id)).status).toBe('written_off');
  expect(await books.sums()).toMatchObject({ received: 10000, revenue: 9091, tax: 909, due: 0 });
  await reversePayment(store, entry, { reason: 'mistake' });
  expect(await books.sums()).toMatchObject({ received: 10000, due: 12000 });
});

describe('a refund', () => {
  test('must say whether it is still owed, and stops at what was received', async () => {
    const id = await books.invoice('100');
    const payment = await books.pay(id, 10000);
    const refund = (amount, stillOwed) => refundPayment(store, payment, { amount, stillOwed });
    await expect(refund(2000)).rejects.toMatchObject({ field: 'stillOwed' });
    await refund(2000, false);
    await refund(3000, true);
    expect(await books.settled(id)).toMatchObject({ paid: 5000, writtenOff: 2000, balance: 3000 });
    await expect(refund(5001, true)).rejects.toThrow('Only $50.00');
  });

  test('stays with its payment through a correction', async () => {
    const id = await books.invoice('100');
    const payment = await books.pay(id, 10000);
    await refundPayment(store, payment, { amount: 2000, stillOwed: false });
    await expect(correctPayment(store, payment, { amount: 1999 })).rejects.toMatchObject({
      field: 'amount',
    });
    const corrected = await correctPayment(store, payment, BY_CHECK);

    expect(await books.settled(id)).toMatchObject({ paid: 8000, writtenOff: 2000, balance: 0 });
    expect(await books.account()).toMatchObject({ credit: 0, excess: 0 });
    await expect(refundPayment(store, corrected, { amount: 8001 })).rejects.toThrow('Only $80.00');
  });

  test('takes an overpayment’s credit first, and never twice', async () => {
    const id = await books.invoice('450');
    const payment = await books.pay(id, 50000);
    await refundPayment(store, payment, { amount: 2000 });
    await refundCredit(store, { clientId: books.clientId, amount: 3000, method: 'check' });
    expect(await books.account()).toMatchObject({ credit: 0, owed: 0 });
    await books.pay(await books.invoice('100'), 10000);
    await expect(refundPayment(store, payment, { amount: 45001 })).rejects.toThrow('Only $450.00');
  });

  test('is owed back, on top of the invoice, when the check then bounces', async () => {
    const id = await books.invoice('100');
    const check = await books.pay(id, 10000, BY_CHECK);
    await refundPayment(store, check, { amount: 2000, stillOwed: true });
    await bounce(check);
    expect(await books.account()).toMatchObject({ owed: 12000, excess: 2000 });
    await books.pay(id, 12000);
    expect(await books.account()).toMatchObject({ owed: 0, credit: 0 });
    expect(await flags()).toEqual([]);
  });
});

test('applied credit stays when a replacement payment is dated before the bounce', async () => {
  await books.pay(null, 5000);
  const id = await books.invoice('1000');
  await applyCredit(store, { documentId: id, amount: 5000 });
  const checkId = await books.pay(id, 95000, BY_CHECK);
  books.goTo('2027-03-10');
  await bounce(checkId);
  await books.pay(id, 95000, { paidOn: '2027-03-08' });
  expect(await books.settled(id)).toMatchObject({ status: 'paid', credited: 5000 });
});

test('correcting only the reference of a refunded overpayment changes no balance', async () => {
  const paymentId = await books.pay(await books.invoice('450'), 50000);
  await refundPayment(store, paymentId, { amount: 20000, stillOwed: true });
  await correctPayment(store, paymentId, { reference: '7' });
  expect(await books.sums()).toMatchObject({ due: 15000, revenue: 30000, excess: 0 });
});

test('a correction cannot move a payment off the invoice that it was refunded from', async () => {
  const paymentId = await books.pay(await books.invoice('1000'), 50000);
  await refundPayment(store, paymentId, { amount: 10000, stillOwed: true });
  const parts = [{ documentId: await books.invoice('500'), amount: 50000 }];
  await expect(correctPayment(store, paymentId, { parts })).rejects.toThrow(
    'refunded from INV-0001',
  );
});

test('applied credit is withdrawn when the check behind it bounces', async () => {
  const [first, second] = [await books.invoice('450'), await books.invoice('50')];
  const check = await books.pay(first, 50000, BY_CHECK);
  await applyCredit(store, { documentId: second, amount: 5000 });
  await bounce(check);
  expect(await books.sums()).toMatchObject({ received: 0, revenue: 0, credit: 0, due: 50000 });
  expect(await flags()).toEqual(['unfunded']);

  // Once the invoice is paid another way, that entry has no claim on later credit.
  const cash = await books.pay(second, 5000);
  await books.pay(first, 46000);
  await refundPayment(store, cash, { amount: 500, stillOwed: false });
  expect(await books.account()).toMatchObject({ owed: 0, credit: 1000 });
  expect(await flags()).toEqual([]);
});

describe('two offline devices', () => {
  /** Each acts alone, this device first. Then they meet, and must agree. */
  async function apart(here, there = here) {
    const other = await books.second();
    await here(store);
    await there(other);
    await exchange(store, other);
    expect(await sumsBetween(other)).toEqual(await books.sums());
  }

  test('making the same correction count it once', async () => {
    const id = await books.invoice('500');
    const wrong = await books.pay(id, 21000);
    await apart((device) => correctPayment(device, wrong, { amount: 12000 }));
    expect(await books.sums()).toMatchObject({ received: 12000, due: 38000 });
    expect(await flags()).toEqual(['superseded']);
  });

  test('bouncing the same check take it back once', async () => {
    const check = await books.pay(await books.invoice('120'), 12000, BY_CHECK);
    await apart((device) => bounce(check, device));
    expect(await books.sums()).toMatchObject({ received: 0, excess: 0, due: 12000 });
  });

  test('spending the same credit fund only the first', async () => {
    await books.pay(null, 5000);
    const ids = [await books.invoice('80'), await books.invoice('80')];
    await apart(
      ...ids.map((documentId) => (device) => applyCredit(device, { documentId, amount: 5000 })),
    );
    const { settlements, credit } = await books.account();
    expect([...ids.map((id) => settlements.get(id).paid), credit]).toEqual([5000, 0, 0]);
    expect(await flags()).toEqual(['unfunded']);
  });

  test('refunding the same payment both count, and the excess is flagged and owed', async () => {
    const payment = await books.pay(await books.invoice('100'), 10000);
    await apart((device) => refundPayment(device, payment, { amount: 6000, stillOwed: false }));
    expect(await books.sums()).toMatchObject({ received: -2000, revenue: 0, excess: 2000 });
    expect((await books.account()).owed).toBe(2000);
    expect(await flags()).toEqual(['excess']);
  });

  test('recording the same check keep both and flag one, until it is reviewed', async () => {
    const documentId = await books.invoice('100');
    await apart((device) => recordPayment(device, { documentId, amount: 10000, ...BY_CHECK }));
    expect(await books.sums()).toMatchObject({ received: 20000, revenue: 10000, credit: 10000 });
    expect(await flags()).toEqual(['duplicate']);
    await markReviewed(store, (await listLedger(store, { flagged: true }))[0]);
    expect(await flags()).toEqual([]);
  });

  test('voiding and paying the same invoice leave the money as credit', async () => {
    const documentId = await books.invoice('100');
    await apart(
      (device) => voidDocument(device, documentId),
      (device) => recordPayment(device, { documentId, amount: 4000, method: 'cash' }),
    );
    expect((await books.settled(documentId)).status).toBe('void');
    expect(await books.sums()).toMatchObject({ received: 4000, revenue: 0, credit: 4000 });
    expect(await flags()).toEqual(['surplus']);
  });

  test('writing off the same balance forgive it once', async () => {
    const documentId = await books.invoice('100');
    const check = await books.pay(documentId, 6000, BY_CHECK);
    await apart((device) => writeOff(device, { documentId, amount: 4000 }));
    await bounce(check);
    expect(await books.settled(documentId)).toMatchObject({ writtenOff: 4000, balance: 6000 });
  });

  test('charge one late fee, and none if either waived it', async () => {
    const late = { lateFeePercent: '1.5' };
    const [charged, waived] = [await books.invoice('600', late), await books.invoice('600', late)];
    books.goTo('2027-04-02');
    const fix = (id) => (device) => device.write((tx) => fixLateFee(tx, id));
    await apart(fix(charged));
    await apart((device) => waiveLateFee(device, waived), fix(waived));
    expect((await books.settled(charged)).balance).toBe(60900);
    expect((await books.settled(waived)).balance).toBe(60000);
  });
});

// Two devices do random things to one client's money, mostly out of each other's sight.
import fc from 'fast-check';
import { dueDateOf } from '#invoicing/dates.js';
import { PAYMENT_METHODS } from '#invoicing/ledger/labels.js';
import { statementOf } from '#invoicing/ledger/statement.js';
import { Refusal } from '../../../lib/errors';
import { convertEstimate, recordSending, voidDocument } from '../../../src/features/documents/api';
import * as api from '../../../src/features/payments/api';
import { signOff } from '../../support/documents';
import { exchange, ledgerRows, openBooks, receive, sumsBetween } from '../../support/ledger';

const sum = (values) => values.reduce((total, value) => total + value, 0);
const partOf = (cents, percent) => Math.ceil((cents * percent) / 100);

const pay = ({ store, target, percent, method, yes }) =>
  api.recordPayment(store, {
    documentId: target.document.id,
    amount: partOf(target.total, percent),
    method,
    paidOn: dueDateOf(store.today(), yes ? -9 : 0),
  });

const MOVES = {
  pay,
  payMany: ({ store, account: { clientId }, percent, method }) =>
    api.recordPayment(store, { clientId, amount: percent * 1111, method }),
  overpay: (move) => pay({ ...move, percent: move.percent + 100 }),
  correct: ({ store, payment, percent, method }) =>
    payment &&
    api.correctPayment(store, payment.id, { amount: partOf(payment.amount, percent + 50), method }),
  bounce: ({ store, payment }) =>
    payment && api.reversePayment(store, payment.id, { reason: 'bounced' }),
  remove: ({ store, entry }) => entry && api.reversePayment(store, entry.id, { reason: 'mistake' }),
  refund: ({ store, account, payment, percent, yes }) =>
    payment &&
    api.refundPayment(store, payment.id, {
      amount: partOf(api.refundable(account, payment), percent),
      stillOwed: yes,
    }),
  refundCredit: ({ store, account: { clientId, credit }, percent, method }) =>
    api.refundCredit(store, { clientId, amount: partOf(credit, percent), method }),
  applyCredit: ({ store, account, target: { document, balance }, percent }) =>
    api.applyCredit(store, {
      documentId: document.id,
      amount: partOf(Math.min(account.credit, balance), percent),
    }),
  writeOff: ({ store, target: { document, balance }, percent }) =>
    api.writeOff(store, { documentId: document.id, amount: partOf(balance, percent) }),
  send: ({ store, target }) => recordSending(store, target.document.id),
  waive: ({ store, target }) => api.waiveLateFee(store, target.document.id),
  close: ({ store, target: { document } }) =>
    (document.kind === 'estimate' ? convertEstimate : voidDocument)(store, document.id),
};

const anyMove = fc.record({
  name: fc.constantFrom(...Object.keys(MOVES), 'applyCredit', 'refund'),
  device: fc.nat(1),
  pick: fc.nat(50),
  percent: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 100 })),
  method: fc.constantFrom(...PAYMENT_METHODS),
  yes: fc.boolean(),
  daysLater: fc.constantFrom(0, 0, 1, 12),
  meet: fc.constantFrom(false, false, false, true),
});

async function openJob() {
  let count = 0;
  // Ids break ties, so they too must be the same on every run, and in no helpful order.
  const newId = () =>
    `${(Math.imul((count += 1), 2654435761) >>> 0).toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
  const books = await openBooks({ newId });
  await books.invoice('333.33', { taxRate: '8.25', lateFeePercent: '1.5', termsDays: 0 });
  await books.invoice('70.01', { taxRate: '10', lateFeePercent: '5', termsDays: 10 });
  books.goTo('2027-04-01');
  await books.draft('199.99');
  await signOff(books.store, await books.draft('410.10', { kind: 'estimate', taxRate: '6.5' }));
  return books;
}

/** Makes the move, unless the app refuses it. Resolves to whether anything was done. */
async function attempt(books, store, move) {
  if (move.daysLater) books.goTo(dueDateOf(store.today(), move.daysLater));
  const account = await api.readAccount(store, books.clientId);
  const one = (list) => list[move.pick % list.length];
  const standing = account.entries.filter(({ state }) => state === 'standing');
  const chosen = {
    target: one([...account.settlements.values()]),
    entry: one(standing),
    payment: one(standing.filter(({ kind }) => kind === 'payment')),
  };
  try {
    const work = MOVES[move.name]({ ...move, ...chosen, store, account });
    await work;
    return Boolean(work);
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** The money in the till, from the stored rows alone. */
function tillOf(rows) {
  const ordered = [...rows].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  const reversalOf = (groupId) =>
    ordered.find((row) => row.kind === 'reversal' && row.targetId === groupId);
  function wasEntered(row) {
    if (row.kind !== 'payment' || !row.targetId) return true;
    const corrected = rows.find(({ id }) => id === row.targetId).targetId;
    return (
      reversalOf(corrected).id === row.targetId &&
      wasEntered(rows.find(({ id }) => id === corrected))
    );
  }
  const signs = { payment: 1, refund: -1 };
  const counted = rows.filter(
    (row) => signs[row.kind] && wasEntered(row) && !reversalOf(row.groupId),
  );
  return sum(counted.map((row) => signs[row.kind] * row.amount));
}

async function expectEveryCent(store, clientId) {
  const account = await api.readAccount(store, clientId);
  const { credit, deposits, excess, owed } = account;
  const all = [...account.settlements.values()];
  const invoices = all.filter(({ document }) => document.kind === 'invoice');
  const applied = sum(invoices.map(({ paid }) => paid));
  const tax = sum(
    invoices.map(({ paid, totals }) =>
      Math.round((totals.tax * Math.min(paid, totals.total)) / totals.total),
    ),
  );
  const received = tillOf(account.rows.payments);

  expect(applied + deposits + credit - excess).toBe(received);
  expect(await sumsBetween(store)).toEqual({
    received,
    revenue: applied - tax,
    tax,
    deposits,
    credit,
    excess,
    due: owed - excess,
  });
  expect(sum((await api.listLedger(store, {})).map(({ cash }) => cash))).toBe(received);
  expect(await api.readLedgerTotals(store, { search: 'dana' })).toEqual(
    await api.readLedgerTotals(store, {}),
  );
  expect(statementOf(account, '0000', '9999')).toMatchObject({
    received,
    closing: owed - credit - deposits,
    deposits,
  });
  for (const { status, total, paid, writtenOff, balance, payments, timeline } of all) {
    expect(paid + writtenOff + balance).toBe(status === 'void' ? 0 : total);
    expect(sum(payments.map(({ amount }) => amount))).toBe(paid + writtenOff);
    expect(timeline.at(-1)?.balance ?? balance).toBe(balance);
    expect(
      Math.min(paid, writtenOff, balance, ...timeline.map((line) => line.balance)),
    ).toBeGreaterThanOrEqual(0);
  }
  return account;
}

const cachesOf = async (store) => ({
  documents: await store.all(
    'select id, status, total, paid, balance from {documents} order by id',
  ),
  ledger: await store.all('select id, day, cash, state, flag from {ledger} order by id'),
  days: (await store.all('select * from {money_days} order by day')).filter(({ day, ...sums }) =>
    Object.values(sums).some(Boolean),
  ),
});

test('no cent appears or vanishes, and nothing depends on the order in which rows arrive', async () => {
  const seen = new Set();
  const moves = fc.array(anyMove, { minLength: 8, maxLength: 30, size: 'max' });
  const ranks = fc.array(fc.noBias(fc.nat()), { minLength: 97, maxLength: 97 });
  const property = fc.asyncProperty(moves, ranks, async (script, order) => {
    const books = await openJob();
    const devices = [books.store, await books.second()];
    for (const move of script) {
      if (await attempt(books, devices[move.device], move)) seen.add(move.name);
      if (move.meet) await exchange(...devices);
    }
    await exchange(...devices);
    const { entries } = await expectEveryCent(books.store, books.clientId);
    for (const { flag } of entries) seen.add(flag);

    const late = await books.newDevice();
    const shuffled = (await ledgerRows(books.store))
      .map((row, at) => [order[at % order.length], row])
      .sort(([a], [b]) => a - b)
      .map(([, row]) => row);
    while (shuffled.length) await receive(late, shuffled.splice(0, 4));
    const expected = await cachesOf(books.store);
    expect(await cachesOf(devices[1])).toEqual(expected);
    expect(await cachesOf(late)).toEqual(expected);
  });
  await fc.assert(property, { seed: 20270301, numRuns: 40 });
  expect([...seen]).toEqual(
    expect.arrayContaining([...Object.keys(MOVES), 'superseded', 'unfunded', 'excess', 'surplus']),
  );
});

test('on one device a refund never goes beyond what was received', async () => {
  const moves = fc.array(
    anyMove.filter(({ name }) => !['bounce', 'remove', 'correct'].includes(name)),
    { maxLength: 25, size: 'max' },
  );
  const property = fc.asyncProperty(moves, async (script) => {
    const books = await openJob();
    for (const move of script) await attempt(books, books.store, move);
    expect((await expectEveryCent(books.store, books.clientId)).excess).toBe(0);
  });
  await fc.assert(property, { seed: 20270302, numRuns: 20 });
});

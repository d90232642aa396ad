// Plays a client's steps in order. Each document has a book of the money put on it. It takes what
// it is owed, and the rest lies in the client's pool, which funds applied credit.
import { proRata } from '../money.js';
import { entryLabel, kindLabel } from './labels.js';
import { byRecorded } from './order.js';

const clamp = (value, max) => Math.max(0, Math.min(value, max));

const bookOf = ({ document, totals }) => ({
  isInvoice: document.kind === 'invoice',
  work: Math.max(0, totals.total),
  tax: totals.tax,
  taxPaid: 0,
  closed: false,
  fee: 0,
  money: 0,
  credit: 0,
  writeOff: 0,
  posted: { charged: Math.max(0, totals.total), direct: 0, credit: 0, writtenOff: 0 },
  timeline: [],
  // The steps with negative `money` that are still to be replayed.
  pendingWithdrawals: [],
  lastPaymentRecordedAt: 0,
});

const chargedOn = (book) => (book.closed ? 0 : book.work + book.fee);
const directOn = (book) => clamp(book.money, chargedOn(book));
const unpaidOn = (book) => chargedOn(book) - directOn(book) - book.credit;
const surplusOn = (book) => book.money - directOn(book);

/** Money pays for the work first, so the late fee carries no tax. */
function taxIn({ tax, work }, paid) {
  if (!paid || !tax) return 0;
  return paid >= work ? tax : proRata(tax, paid, work);
}

/**
 * Whether a replayed payment was recorded after a bounce or refund that is dated later. The book is
 * then overpaid only until that withdrawal is replayed.
 */
const hasBackdatedPayment = (book) =>
  book.pendingWithdrawals.some((withdrawal) => withdrawal.at < book.lastPaymentRecordedAt);

/** Shares the pool among applied credit, earliest recorded first. Returns what is left of it. */
function fund(claims, pool) {
  let left = pool;
  for (const { book } of claims) book.credit = 0;
  for (const claim of claims) {
    const requiredAmount = Math.min(claim.amount, unpaidOn(claim.book));
    // Credit beyond `requiredAmount` is released permanently, unless the overpayment is temporary.
    if (!hasBackdatedPayment(claim.book)) claim.amount = requiredAmount;
    const funded = clamp(left, requiredAmount);
    claim.short = funded < requiredAmount;
    claim.book.credit += funded;
    left -= funded;
  }
  return left;
}

/** What changed between two postings, as timeline lines. `amount` is taken off the balance. */
function linesOf(step, own, was, now) {
  const entry = (caused) => (own && caused && step.entry) || null;
  const [direct, credit, writtenOff] = ['direct', 'credit', 'writtenOff'].map(
    (key) => now[key] - was[key],
  );
  const shifted = direct > 0 ? 'from_credit' : 'to_credit';
  const lines = [
    { amount: was.charged - now.charged, kind: step.kind, entry: null, event: step.event },
    { amount: direct, kind: step.money ? step.kind : shifted, entry: entry(step.money) },
    { amount: credit, kind: credit > 0 ? 'credit' : 'credit_withdrawn', entry: entry(step.credit) },
    {
      amount: writtenOff,
      kind: writtenOff > 0 ? 'write_off' : 'recovered',
      entry: entry(step.writeOff),
    },
  ];
  // What raises the balance comes first, so that it never dips below zero on the way.
  const moved = [...lines.filter((l) => l.amount < 0), ...lines.filter((l) => l.amount > 0)];
  const unseen = entry(true) && !moved.some((line) => line.entry);
  return unseen
    ? [...moved, { amount: 0, kind: step.kind, entry: step.entry, struck: step.struck }]
    : moved;
}

/** Writes the book's changes to its timeline, and adds them to the day's `sums`. */
function post(book, step, own, sums) {
  const was = book.posted;
  const now = {
    charged: chargedOn(book),
    direct: directOn(book),
    credit: book.credit,
    writtenOff: Math.min(book.writeOff, unpaidOn(book)),
  };
  book.posted = now;

  const [before, after] = [was.direct + was.credit, now.direct + now.credit];
  let balance = was.charged - before - was.writtenOff;
  for (const line of linesOf(step, own, was, now)) {
    balance -= line.amount;
    const label = line.kind === line.entry?.kind ? entryLabel(line.entry) : kindLabel(line);
    book.timeline.push(Object.assign(line, { day: line.entry?.day ?? step.day, label, balance }));
  }

  const tax = book.isInvoice ? taxIn(book, after) - book.taxPaid : 0;
  book.taxPaid += tax;
  sums.tax += tax;
  sums[book.isInvoice ? 'revenue' : 'deposits'] += after - before - tax;
}

export function replay(facts, steps) {
  const books = new Map(facts.map((fact) => [fact.document.id, bookOf(fact)]));
  const claims = [];
  const days = [];
  let pool = 0;
  let free = 0;

  for (const step of steps) {
    if (step.money < 0) books.get(step.documentId)?.pendingWithdrawals.push(step);
  }

  for (const step of steps) {
    const book = books.get(step.documentId);
    if (book) {
      if (step.money < 0) book.pendingWithdrawals.shift();
      if (step.money > 0) {
        book.lastPaymentRecordedAt = Math.max(book.lastPaymentRecordedAt, step.at);
      }
      pool -= surplusOn(book);
      book.money += step.money ?? 0;
      book.fee += step.fee ?? 0;
      book.closed ||= Boolean(step.closes);
      book.writeOff += clamp(step.writeOff ?? 0, unpaidOn(book) - book.writeOff);
      pool += surplusOn(book);
      // More went back than came in. The client owes that, but not on this document.
      book.money = Math.max(0, book.money);
    } else {
      pool += step.money ?? 0;
    }
    if (book && step.credit) {
      claims.push({ book, entry: step.entry, amount: step.credit });
      claims.sort((a, b) => byRecorded(a.entry, b.entry));
    }

    if (days[days.length - 1]?.day !== step.day) {
      days.push({ day: step.day, revenue: 0, tax: 0, deposits: 0, credit: 0, excess: 0 });
    }
    const sums = days[days.length - 1];
    const left = fund(claims, pool);
    sums.credit += Math.max(0, left) - Math.max(0, free);
    sums.excess += Math.max(0, -left) - Math.max(0, -free);
    free = left;

    if (book) post(book, step, true, sums);
    for (const claim of claims) {
      if (claim.book.credit !== claim.book.posted.credit) post(claim.book, step, false, sums);
    }
  }

  return {
    days,
    credit: Math.max(0, free),
    excess: Math.max(0, -free),
    unfunded: claims.filter((claim) => claim.short).map((claim) => claim.entry),
    outcomeOf(documentId) {
      const book = books.get(documentId);
      const { charged, direct, credit, writtenOff } = book.posted;
      return {
        paid: direct + credit,
        credited: credit,
        writtenOff,
        balance: charged - direct - credit - writtenOff,
        surplus: Math.max(0, surplusOn(book)),
        lateFee: book.fee,
        timeline: book.timeline,
      };
    },
  };
}

import { PAYMENT_METHODS, REVERSAL_REASONS } from '#invoicing/ledger/labels.js';
import { cents, day, id, json, name, note, oneOf, required, text } from '../columns';

/** What the ledger works out for each document, cached on its row for lists and reports. */
export const settledColumns = {
  status: text(20),
  dueDate: day,
  total: cents,
  paid: cents,
  balance: cents,
};

/** The columns of a document that the caches depend on. */
export const SETTLED_FROM = `kind, clientId, number, provisionalNumber, createdOn, deletedAt,
  issueDate, termsDays, taxRate, lines, sourceEstimateId`;

/**
 * The columns of {money_days}, which has one row for each `day` on which any is not zero:
 *
 *   received                  money in, less refunds and reversals; also one column per method
 *   revenue, tax              money applied to invoices, on a cash basis
 *   deposits, credit, excess  the day's change in each; their sum up to a day is what was held then
 *   due, dueCount             the balance and number of owing invoices that fall due on the day
 */
export const DAY_SUMS = [
  'received',
  ...PAYMENT_METHODS,
  'revenue',
  'tax',
  'deposits',
  'credit',
  'excess',
  'due',
  'dueCount',
];

const ownClient = (row) => `values (${row}.clientId)`;
const documentsClient = (row) => `select clientId from {documents} where id = ${row}.documentId`;

const staleTriggers = (table, clientOf, update = 'update') =>
  [
    ['insert', 'new'],
    [update, 'old', 'new'],
    ['delete', 'old'],
  ].map(
    ([change, ...rows]) =>
      `create trigger if not exists {${table}_stale_${rows.join('_')}} after ${change} on {${table}}
       begin ${rows.map((row) => `insert into {stale_accounts} ${clientOf(row)};`).join(' ')} end`,
  );

export const paymentTables = {
  payments: {
    audience: 'admin',
    mode: 'append',
    columns: {
      // A `review` moves no money: it says that someone has looked at a flagged entry.
      kind: required(oneOf('payment', 'reversal', 'refund', 'write_off', 'credit', 'review')),
      clientId: required(id),
      // Null for money that goes to, or comes from, the client's credit.
      documentId: id,
      // Always above zero; `kind` gives the direction.
      amount: required(cents),
      method: oneOf(...PAYMENT_METHODS),
      paidOn: required(day),
      // The check number, approval code or confirmation number.
      reference: name,
      note,
      reason: oneOf(...REVERSAL_REASONS),
      // What the method needs: { tendered }, { bank } or { brand, lastFour }.
      detail: json,
      // The rows of one entry, such as one check across three invoices, share the first one's id.
      groupId: required(id),
      // The entry that this one reverses, refunds or reviews; on a re-entry, its reversal.
      targetId: id,
    },
    label: () => null,
    indexes: ['(clientId)', '(documentId)'],
  },

  // The rest are caches, kept by ../caches/accounts.js.
  stale_accounts: {
    sql: [
      'create table if not exists {stale_accounts} (clientId text)',
      'create table if not exists {deferred_accounts} (clientId text primary key) without rowid',
      ...staleTriggers('documents', ownClient, `update of ${SETTLED_FROM}`),
      ...staleTriggers('payments', ownClient),
      ...staleTriggers('document_events', documentsClient),
      ...staleTriggers('signoffs', documentsClient),
    ],
  },

  // `days` is what the client has added to {money_days}, so that it can be taken out again.
  accounts: {
    sql: ['create table if not exists {accounts} (clientId text primary key, days text not null)'],
  },

  money_days: {
    sql: [
      `create table if not exists {money_days} (
        day text primary key, ${DAY_SUMS.map((sum) => `"${sum}" integer not null`)}
      ) without rowid`,
    ],
  },

  // One row for each entry. Its id is that of its first row in {payments}.
  ledger: {
    sql: [
      `create table if not exists {ledger} (
        id text not null,
        clientId text not null,
        day text not null,
        createdAt text not null,
        method text,
        amount integer not null,
        cash integer not null,
        state text not null,
        flag text,
        numbers text not null,
        searchText text not null
      )`,
      'create index if not exists {ledger_client} on {ledger} (clientId)',
      // These two cover the searched columns, so a search reads only the rows that match.
      `create index if not exists {ledger_day}
       on {ledger} (day, createdAt, clientId, searchText, method, cash)`,
      `create index if not exists {ledger_method}
       on {ledger} (method, day, createdAt, clientId, searchText)`,
      'create index if not exists {ledger_flag} on {ledger} (day, createdAt) where flag is not null',
    ],
  },
};

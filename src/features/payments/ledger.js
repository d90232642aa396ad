// What the Money tab reads. All of it comes from the caches, so none of it slows as history grows.
import { parseDecimal } from '#invoicing/decimals.js';
import { PAYMENT_METHODS } from '#invoicing/ledger/labels.js';
import { searchCondition } from '../../shared/db/search';
import { daysOfPeriod } from './periods';

/** Amounts are searched as they are stored, unsigned, so "$1,024.10" finds 1024.10. */
const withPlainAmounts = (search, locale) =>
  search.replace(
    /\S+/g,
    (word) => (/\D/.test(word) && parseDecimal(word, locale, 2).value?.replace('-', '')) || word,
  );

function conditionOf(reader, { search = '', period, method, flagged }) {
  const match = searchCondition(withPlainAmounts(search, reader.locale), 'l.searchText', {
    'l.clientId': 'clients',
  });
  const conditions = [
    match.sql,
    'l.day between ? and ?',
    method && 'l.method = ?',
    flagged && 'l.flag is not null',
  ];
  return {
    sql: conditions.filter(Boolean).join(' and '),
    params: [...match.params, ...daysOfPeriod(period, reader.today()), ...(method ? [method] : [])],
  };
}

/** Entries, newest first, by `search`, `period`, `method` and `flagged`. No `limit` gives them all. */
export function listLedger(reader, { limit = -1, offset = 0, ...filter }) {
  const { sql, params } = conditionOf(reader, filter);
  return reader.rows(
    'payments',
    `select l.id, l.day, l.createdAt, l.method, l.amount, l.cash, l.state, l.flag, l.numbers,
       p.kind, p.reason, p.reference, p.detail, p.note, c.name as clientName,
       (select coalesce(name, email) from {members} where id = p.createdBy) as author
     from {ledger} l left join {clients} c on c.id = l.clientId
     cross join {payments} p on p.id = l.id
     where ${sql} order by l.day desc, l.createdAt desc limit ? offset ?`,
    [...params, limit, offset],
  );
}

/** Money in less money back under the same filter: `received`, and the same for each method. */
export function readLedgerTotals(reader, { method, ...filter }) {
  if (!filter.search?.trim() && !filter.flagged) {
    const sums = ['received', ...PAYMENT_METHODS].map(
      (sum) => `coalesce(sum("${sum}"), 0) as "${sum}"`,
    );
    return reader.first(
      `select ${sums} from {money_days} where day between ? and ?`,
      daysOfPeriod(filter.period, reader.today()),
    );
  }
  const { sql, params } = conditionOf(reader, filter);
  const sums = PAYMENT_METHODS.map(
    (name) => `coalesce(sum(l.cash) filter (where l.method = '${name}'), 0) as "${name}"`,
  );
  return reader.first(
    `select coalesce(sum(l.cash), 0) as received, ${sums} from {ledger} l where ${sql}`,
    params,
  );
}

/** Whether there are any entries, and how many are `flagged`. */
export const readLedgerState = (reader) =>
  reader.first(
    `select exists (select 1 from {ledger}) as used,
       (select count(*) from {ledger} where flag is not null) as flagged`,
  );

/** What is `outstanding` and `overdue` on invoices, and what was `received` this month. */
export function readMoneySummary(reader) {
  const today = reader.today();
  return reader.first(
    `select coalesce(sum(due), 0) as outstanding,
       coalesce(sum(due) filter (where day < ?), 0) as overdue,
       coalesce(sum(received) filter (where day between ? and ?), 0) as received
     from {money_days}`,
    [today, ...daysOfPeriod('month', today)],
  );
}

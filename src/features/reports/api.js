// Reports add up the ledger's daily sums, so they cannot disagree with it.
import { sumOf } from '#invoicing/ledger/order.js';
import { readAccess } from '../../shared/access/access';
import { EXPENSE_CATEGORIES } from '../../shared/db/tables/office';
import { agingSpans, resolvePeriod } from './periods';

const CASH = {
  received: 'received',
  revenue: 'revenue',
  tax: 'tax',
  held: 'deposits + credit',
  excess: 'excess',
};

const daysOf = (spans) => [JSON.stringify(spans.map(({ from, to }) => [from, to]))];
const within = (column) => `${column} between span.value ->> 0 and span.value ->> 1`;

/** Each span with the sum over its days of each expression in `sums`. */
async function sumDays(reader, spans, sums) {
  const columns = Object.entries(sums).map(([name, of]) => `coalesce(sum(${of}), 0) as ${name}`);
  const rows = await reader.all(
    `select ${columns} from json_each(?) span left join {money_days} on ${within('day')}
     group by span.rowid order by span.rowid`,
    daysOf(spans),
  );
  return spans.map((span, at) => ({ ...span, ...rows[at] }));
}

/** What is owed today: the `balance` and `count` of invoices, in all and in each of the `buckets`. */
export async function readAging(reader) {
  const today = reader.today();
  const buckets = await sumDays(reader, agingSpans(today), { balance: 'due', count: 'dueCount' });
  return { today, buckets, balance: sumOf(buckets, 'balance'), count: sumOf(buckets, 'count') };
}

async function profitAndLoss(reader, slices) {
  const spent = await reader.all(
    `select span.key as slice, category, sum(amount) as amount
     from json_each(?) span cross join {expenses} on ${within('spentOn')}
     where deletedAt is null group by 1, 2`,
    daysOf(slices),
  );
  const spentWhere = (key, value) =>
    sumOf(
      spent.filter((row) => row[key] === value),
      'amount',
    );
  const expenses = sumOf(spent, 'amount');
  return {
    expenses,
    profit: sumOf(slices, 'revenue') - expenses,
    bySlice: slices.map((_, at) => spentWhere('slice', at)),
    byCategory: EXPENSE_CATEGORIES.map((category) => ({
      category,
      amount: spentWhere('category', category),
    })).filter(({ amount }) => amount),
  };
}

/**
 * A period on a cash basis, in all and for each of its `slices`: `received` = `revenue` + `tax` +
 * `held` − `excess`, where `held` is the change in deposits and credit held, and `excess` is what was
 * refunded beyond what came in. `profitAndLoss` is null on a plan without it.
 */
export async function readPeriod(reader, period) {
  const resolved = resolvePeriod(period, reader.today());
  const slices = await sumDays(reader, resolved.slices, CASH);
  const [atEnd] = await sumDays(reader, [{ from: '', to: resolved.to }], { held: CASH.held });
  const analytics = (await readAccess(reader)).has('analytics');
  return {
    ...resolved,
    ...Object.fromEntries(Object.keys(CASH).map((name) => [name, sumOf(slices, name)])),
    slices,
    heldAtEnd: atEnd.held,
    profitAndLoss: analytics ? await profitAndLoss(reader, slices) : null,
  };
}

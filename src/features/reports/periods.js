// A period is `{ unit, back }`: the month, quarter or year that many before the current one.
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { AGING_BUCKETS, dayOf, dueDateOf as daysAfter } from '#invoicing/dates.js';

const UNITS = {
  month: { months: 1, title: 'MMMM yyyy' },
  quarter: { months: 3, title: 'QQQ yyyy' },
  year: { months: 12, title: 'yyyy' },
};
const BUCKET_DAYS = 30;

export const PERIOD_UNITS = Object.keys(UNITS);

const spanOf = (start, months) => ({
  from: dayOf(start),
  to: daysAfter(dayOf(addMonths(start, months)), -1),
});

const monthsFrom = (start, count) =>
  Array.from({ length: count }, (_, at) => addMonths(start, at)).map((month) => ({
    ...spanOf(month, 1),
    label: format(month, 'MMM'),
  }));

/** Four weeks, the last of which runs to the end of the month. */
const weeksOf = (month) =>
  [0, 7, 14, 21].map((days) => {
    const from = daysAfter(month.from, days);
    const to = days < 21 ? daysAfter(from, 6) : month.to;
    return { from, to, label: `${days + 1}–${Number(to.slice(8))}` };
  });

/** A period's `title`, its days `from` and `to`, and the `slices` that its charts have a bar for. */
export function resolvePeriod({ unit, back }, today) {
  const { months, title } = UNITS[unit];
  const now = parseISO(today);
  const start = new Date(now.getFullYear(), (Math.floor(now.getMonth() / months) - back) * months);
  const span = spanOf(start, months);
  return {
    ...span,
    title: format(start, title),
    slices: months > 1 ? monthsFrom(start, months) : weeksOf(span),
  };
}

/** Each aging `bucket` with the first and last due date that falls in it today. */
export const agingSpans = (today) =>
  AGING_BUCKETS.map((bucket, age) => ({
    bucket,
    from: age === AGING_BUCKETS.length - 1 ? '0000-01-01' : daysAfter(today, -age * BUCKET_DAYS),
    to: age === 0 ? '9999-12-31' : daysAfter(today, (1 - age) * BUCKET_DAYS - 1),
  }));

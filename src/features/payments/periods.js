import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { dayOf } from '#invoicing/dates.js';

const monthOf = (date) => [dayOf(startOfMonth(date)), dayOf(endOfMonth(date))];
const yearOf = (year) => [`${year}-01-01`, `${year}-12-31`];

const SPANS = {
  all: () => ['0000-01-01', '9999-12-31'],
  today: (date) => [dayOf(date), dayOf(date)],
  month: monthOf,
  lastMonth: (date) => monthOf(addMonths(date, -1)),
  year: (date) => yearOf(date.getFullYear()),
  lastYear: (date) => yearOf(date.getFullYear() - 1),
};

export const PERIODS = Object.keys(SPANS);

/** A period's first and last day. */
export const daysOfPeriod = (period, today) => SPANS[period ?? 'all'](parseISO(today));

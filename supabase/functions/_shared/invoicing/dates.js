// A "day" is a calendar day written YYYY-MM-DD, never an instant.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const AGING_BUCKETS = ['current', '1-30', '31-60', '61-90', '90+'];

/** The day on which an instant falls in this device's time zone. */
export const dayOf = (instant) => lightFormat(new Date(instant), 'yyyy-MM-dd');

/** A year typed as 27 reaches us as 0027, so only 1900 to 2099 count. */
export const isDay = (text) => /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

export const dueDateOf = (issueDate, termsDays) => dayOf(addDays(parseISO(issueDate), termsDays));

export const daysPastDue = (dueDate, today) =>
  differenceInCalendarDays(parseISO(today), parseISO(dueDate));

export function agingBucket(dueDate, today) {
  const period = Math.ceil(daysPastDue(dueDate, today) / 30);
  return AGING_BUCKETS[Math.min(Math.max(period, 0), AGING_BUCKETS.length - 1)];
}

const formats = new Map();

export function dayLabel(day, locale) {
  if (!formats.has(locale)) {
    const parts = { year: 'numeric', month: 'short', day: 'numeric', timeZone: 'UTC' };
    formats.set(locale, new Intl.DateTimeFormat(locale, parts));
  }
  return formats.get(locale).format(new Date(`${day}T12:00:00Z`));
}

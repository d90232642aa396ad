// Zod rules that turn what was typed into what is stored. An optional field left empty becomes null.
import { z } from 'zod';
import { isDay } from '#invoicing/dates.js';
import { parseDecimal } from '#invoicing/decimals.js';
import { normalizeInput } from '#invoicing/input.js';
import { LIMITS } from '#invoicing/limits.js';
import { parseAmount } from '#invoicing/money.js';
import { locale } from '../../../lib/locale';
import { t } from '../../i18n';
import { lengthProblem } from '../db/columns';
import { storable } from '../db/validate';
import { readEmail } from './email';

/** A rule from `read(text)`, which returns `{ value }` or `{ error }`. */
function typed(read, { optional = false } = {}) {
  return z
    .string()
    .nullish()
    .transform((input, context) => {
      // Some values go straight to an RPC, without the sanitizing in `store.write`.
      const trimmed = storable(input ?? '').trim();
      if (!trimmed && optional) return null;
      const { value, error } = trimmed ? read(trimmed) : { error: t('common.field.required') };
      if (!error) return value;
      context.addIssue({ code: 'custom', message: error });
      return z.NEVER;
    });
}

/** `sign` is 'positive', 'notNegative' or 'any'. */
function inRange({ value, error }, { sign = 'notNegative', max }) {
  if (error) return { error };
  const size = Number(value);
  if ((sign === 'positive' && size <= 0) || (sign === 'notNegative' && size < 0)) {
    return { error: t(`common.field.${sign}`) };
  }
  return Math.abs(size) > max
    ? { error: t('common.field.atMost', { max: max.toLocaleString('en') }) }
    : { value };
}

const text = ({ max = LIMITS.name, ...options } = {}) =>
  typed((value) => ({ value, error: lengthProblem(value, max) }), options);

const decimal = ({
  decimals = LIMITS.quantityDecimals,
  max = LIMITS.amount / 100,
  ...options
} = {}) =>
  typed((input) => inRange(parseDecimal(input, locale, decimals), { ...options, max }), options);

// A rate is never in the thousands, so either mark is its decimal one.
function readPercent(input) {
  const bare = normalizeInput(input)
    .replace(/^[%٪]|[%٪]$/, '')
    .replace(',', '.');
  if (/[$€£¥₹a-z]/i.test(bare)) return { error: t('common.field.percent') };
  return inRange(parseDecimal(bare, 'en', LIMITS.rateDecimals), { max: 100 });
}

export const rules = {
  typed,
  text,
  note: (options) => text({ max: LIMITS.note, optional: true, ...options }),
  /** An id or option picked from a list. */
  choice: (options) => typed((value) => ({ value }), options),
  email: (options) => typed(readEmail, options),
  day: (options) =>
    typed((value) => (isDay(value) ? { value } : { error: t('common.field.day') }), options),
  /** To a decimal string. */
  decimal,

  percent: (options) => typed(readPercent, options),

  integer: (options) =>
    decimal({ decimals: 0, ...options }).transform((value) => value && Number(value)),

  /** To integer cents. */
  amount: (options = {}) =>
    typed((input) => {
      const { cents, error } = parseAmount(input, locale);
      return inRange({ value: cents, error }, options);
    }, options),
};

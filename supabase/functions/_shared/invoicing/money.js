import Big from 'big.js';
import { decimalText, parseDecimal } from './decimals.js';
import { LIMITS } from './limits.js';

/** Rounds to a whole number, halves away from zero. Adding 0 turns -0 into 0. */
const whole = (big) => big.round(0, Big.roundHalfUp).toNumber() + 0;

export const toCents = (decimal) => whole(Big(decimal).times(100));

export const percentOf = (cents, percent) =>
  whole(
    Big(cents)
      .times(percent || 0)
      .div(100),
  );

/** `cents × part ÷ total`, rounded to a cent. */
export const proRata = (cents, part, total) =>
  total ? whole(Big(cents).times(part).div(total)) : 0;

/** Cents as a plain decimal string, such as "1024.10". */
export const centsToDecimal = (cents) => Big(cents).div(100).toFixed(2);

/** Reads a typed amount. Returns `{ cents }` or `{ error }`. */
export function parseAmount(text, locale) {
  const { value, error } = parseDecimal(text, locale, 2);
  if (error) return { error };
  const cents = toCents(value);
  return Math.abs(cents) > LIMITS.amount
    ? { error: 'Amounts go up to 999,999,999.99.' }
    : { cents };
}

/** Cents as they stand in a text field. */
export const amountText = (cents, locale) => decimalText(centsToDecimal(cents), locale, 2);

const formats = new Map();

/** A unit price, which may have up to six decimals, in its currency. */
export function priceLabel(decimal, currency, locale) {
  const key = `${locale} ${currency}`;
  if (!formats.has(key)) {
    const digits = { minimumFractionDigits: 2, maximumFractionDigits: LIMITS.quantityDecimals };
    formats.set(key, new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits }));
  }
  return formats.get(key).format(Number(decimal));
}

export const moneyLabel = (cents, currency, locale) =>
  priceLabel(cents / 100 + 0, currency, locale);

import Big from 'big.js';
import { normalizeInput } from './input.js';

// An allowlist, because other letters next to a symbol can be a multiplier, as in "12k€".
const COUNTRY = '(?:us|ca?|au?|nz|mx|hk|sg?|r|uk|gb|cn|jp)';
const SYMBOL = String.raw`${COUNTRY}?[$€£¥₹₽₴₺₪₱₦฿](?:\s?${COUNTRY})?`;
const ISO_CODE =
  'aed|aud|brl|cad|chf|czk|dkk|eur|gbp|hkd|ils|inr|kes|mxn|myr|ngn|nok|nzd|php|pln|ron|sek|sgd|try|usd|zar';
const ABBREVIATION = String.raw`(?:kr|fr|rs)\.?|zł|kč|ksh|lei|rm?`;
const CURRENCY = `(?:${SYMBOL}|${ISO_CODE}|${ABBREVIATION})(?![a-z])`;
const AT_EDGES = new RegExp(String.raw`^([-+]?)\s*${CURRENCY}\s*|\s*${CURRENCY}$`, 'gi');
const THOUSANDS = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
// "1,5000" and "2500,000" are more likely thousands with the mark out of place than 1.50 and 2,500.
const SLIPPED_THOUSANDS = /^[1-9]\d*[.,](\d{3}|\d{3,}0)$/;
const UNREADABLE = { error: 'Check the commas and points: this does not read as one number.' };

const marksByLocale = new Map();

/** The group and decimal marks of a locale. Hermes on iOS has no `formatToParts`. */
function marksOf(locale) {
  if (!marksByLocale.has(locale)) {
    const marks = new Intl.NumberFormat(locale).format(1234567.5).replace(/\d/g, '');
    marksByLocale.set(locale, { group: marks[0], decimal: marks.endsWith(',') ? ',' : '.' });
  }
  return marksByLocale.get(locale);
}

/** Which mark in `digits` is the decimal one: '.', ',', null for none, undefined if ambiguous. */
function decimalMarkIn(digits, locale, maxDecimals) {
  const marks = digits.match(/[.,]/g) ?? [];
  const last = marks[marks.length - 1];
  if (marks.length !== 1) return new Set(marks).size === 2 ? last : null;
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return last;
  const { group, decimal } = marksOf(locale);
  if (last === group) return null;
  return last === decimal && maxDecimals >= 3 ? last : undefined;
}

/**
 * Reads a number as people type it, with any grouping or currency sign.
 * Returns `{ value }`, a plain decimal string, or `{ error }`, a sentence that names the cause.
 */
export function parseDecimal(text, locale, maxDecimals) {
  // U+066B and U+066C are the Arabic decimal and group separators.
  const typed = normalizeInput(String(text ?? ''))
    .replace(/\u066b/g, '.')
    .replace(/[\u066c‘’]/g, "'");
  if (!typed) return { error: 'Enter a number.' };

  if (/\d\s*[\t\r\n]\s*\d/.test(typed)) return { error: 'Enter only one number.' };
  if (typed.includes('%')) return { error: 'Enter an amount, not a percentage.' };
  if (/\d[/⁄]\d|[¼-¾⅐-⅞]/.test(typed))
    return { error: 'Write a fraction as a decimal, such as 1.5.' };

  const bare = typed
    .replace(/^(\D*)\((.*)\)$/, '-$1$2')
    .replace(AT_EDGES, '$1')
    // "120,-" and "120/-" denote an amount without cents.
    .replace(/(?:([.,])|\/)-{1,2}$/, '$1');
  const [, sign, digits] = bare.match(/^([-+]?)\s*([\d.,'\s]+)$/) ?? [];
  if (!/\d/.test(digits ?? '')) {
    return { error: `Use digits only, such as ${maxDecimals ? '1250.50' : '30'}.` };
  }

  const mark = decimalMarkIn(digits, locale, maxDecimals);
  if (mark === undefined) {
    const [before, after] = digits.split(/[.,]/);
    const small = maxDecimals
      ? `${before}${marksOf(locale).decimal}${after.slice(0, maxDecimals)}`
      : before;
    return { error: `${digits} is ambiguous. Type ${before}${after} or ${small}.` };
  }

  const [whole, fraction = '', ...rest] = mark ? digits.split(mark) : [digits];
  const grouped = whole.replace(/\D/g, '_');
  if (rest.length || /\D/.test(fraction)) return UNREADABLE;
  if (grouped.includes('_') && !THOUSANDS.test(grouped)) return UNREADABLE;
  if (/[1-9]/.test(fraction.slice(maxDecimals))) {
    return { error: maxDecimals ? `Use at most ${maxDecimals} decimals.` : 'Use a whole number.' };
  }
  if (mark === marksOf(locale).group && SLIPPED_THOUSANDS.test(digits)) return UNREADABLE;
  const size = Big(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  return { value: (sign === '-' && !size.eq(0) ? size.neg() : size).toFixed() };
}

/** A decimal string as it stands in a text field, so that `parseDecimal` reads it back unchanged. */
export function decimalText(value, locale, minDecimals = 0) {
  const [whole, fraction = ''] = Big(value).toFixed().split('.');
  const padded = fraction.padEnd(minDecimals, '0');
  return padded ? `${whole}${marksOf(locale).decimal}${padded}` : whole;
}

import Big from 'big.js';

const CURRENCY = String.raw`(?:[A-Z]{0,2}[$€£¥₹₽₴₺₪₱₦฿]|usd|cad|aud|nzd|eur|gbp|chf|mxn|sek|dkk|nok|pln|zar|inr|kr\.?|zł|kč)`;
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
  const typed = String(text ?? '')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/[\u2212\u2013]/g, '-')
    .trim();
  if (!typed) return { error: 'Enter a number.' };

  if (typed.includes('%')) return { error: 'Enter an amount, not a percentage.' };
  if (/\d\/\d|[¼½¾]/.test(typed)) return { error: 'Write a fraction as a decimal, such as 1.5.' };

  const bare = typed.replace(/^(\D*)\((.*)\)$/, '-$1$2').replace(AT_EDGES, '$1');
  const [, sign, digits] = bare.match(/^([-+]?)\s*([\d.,'’\s]+)$/) ?? [];
  if (!/\d/.test(digits ?? '')) return { error: 'Use digits only, such as 1250.50.' };

  const mark = decimalMarkIn(digits, locale, maxDecimals);
  if (mark === undefined) {
    const [before, after] = digits.split(/[.,]/);
    const small = `${before}${marksOf(locale).decimal}${after.slice(0, maxDecimals)}`;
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

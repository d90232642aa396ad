import { normalizeInput } from '#invoicing/input.js';

const DIGIT_RUN = /\d+(?:[\s._/·•-]+\d+)*/g;
// Visa, Mastercard, American Express, Diners Club, JCB, Discover and UnionPay.
const ISSUED =
  /^(4(\d{12}|\d{15}|\d{18})|(5[0-8]|2[2-7])\d{14}|3[47]\d{13}|3[0689]\d{12}|(35|6\d)\d{14,17})$/;
const MAX_CARD_DIGITS = 19;
// Group lengths in which card numbers are written: one group, 4-6-x, or groups of one size.
const CARD_GROUP_LENGTHS = /^(\d+|4,6,[45]|([1248],)\2*[1-8])$/;
const IBAN = /\b[A-Z]{2}\d{2}(?: [A-Z\d]{4}){2,7}(?: \d{1,3})?\b/g;

function passesLuhn(digits) {
  const sum = [...digits].reverse().reduce((total, digit, at) => {
    const value = at % 2 ? digit * 2 : Number(digit);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

const isCardNumber = (digits) => ISSUED.test(digits) && passesLuhn(digits);

/** The ISO 13616 check: with its first group moved to the end and A = 10, an IBAN is 1 mod 97. */
function isValidIban(iban) {
  const [prefix, ...groups] = iban.split(' ');
  const digits = [...groups, prefix].join('').replace(/[A-Z]/g, (letter) => parseInt(letter, 36));
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}

/**
 * Whether consecutive `groups` of digits form a card number in a usual card layout. One in ten
 * numbers passes the Luhn check, so any layout would also match adjacent phone numbers or dates.
 */
function containsCardLayout(groups) {
  for (let start = 0; start < groups.length; start += 1) {
    const lastEnd = Math.min(groups.length, start + MAX_CARD_DIGITS);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const candidate = groups.slice(start, end);
      const groupLengths = candidate.map((group) => group.length).join(',');
      if (CARD_GROUP_LENGTHS.test(groupLengths) && isCardNumber(candidate.join(''))) return true;
    }
  }
  return false;
}

/** Whether `text` has a full card number: in any spacing, or in a card layout among other digits. */
export function holdsCardNumber(text) {
  const digitRuns = normalizeInput(text)
    .toUpperCase()
    .replace(IBAN, (match) => (isValidIban(match) ? 'IBAN' : match))
    .match(DIGIT_RUN);
  return (digitRuns ?? [])
    .map((run) => run.split(/\D+/))
    .some((groups) => isCardNumber(groups.join('')) || containsCardLayout(groups));
}

const DIGIT_RUN = /\d+(?:[\s.\u2010-\u2015-]{1,3}\d+)*/g;
// Visa, Mastercard, American Express, Diners Club, JCB, Discover and UnionPay.
const ISSUED =
  /^(4(\d{12}|\d{15}|\d{18})|(5[0-8]|2[2-7])\d{14}|3[47]\d{13}|3[0689]\d{12}|(35|6\d)\d{14,17})$/;

function passesLuhn(digits) {
  const sum = [...digits].reverse().reduce((total, digit, at) => {
    const value = at % 2 ? digit * 2 : Number(digit);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

/** Whether a card's whole number is in the text, however it is spaced and whatever surrounds it. */
export function holdsCardNumber(text) {
  return (text.normalize('NFKC').match(DIGIT_RUN) ?? []).some((run) => {
    const groups = run.split(/\D+/);
    return groups.some((_, first) => {
      let digits = '';
      for (let at = first; at < groups.length && digits.length < 19; at += 1) {
        digits += groups[at];
        if (ISSUED.test(digits) && passesLuhn(digits)) return true;
      }
      return false;
    });
  });
}

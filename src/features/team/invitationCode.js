// A code is ten of Crockford's base-32 characters in two groups, such as 7KQ2M-X9D4T. The server
// makes them; see private.issue_invitation.
import { normalizeInput } from '#invoicing/input.js';
import { t } from '../../i18n';

const IN_LINK = /\bjoin\/?\?(?:\S*&)?code=([\w-]+)/i;
const CODE = /^[0-9A-HJKMNP-TV-Z]{10}$/;

/** Reads a code in any case and spacing, with look-alike letters, or out of a pasted link. */
export function readCode(input) {
  const characters = normalizeInput(input.match(IN_LINK)?.[1] ?? input)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE.test(characters)
    ? { value: `${characters.slice(0, 5)}-${characters.slice(5)}` }
    : { error: t('team.join.notACode') };
}

/** The code in an invitation's link; null for any other address. */
export const codeInLink = (url) => (url && IN_LINK.test(url) && readCode(url).value) || null;

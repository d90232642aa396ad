import { isEmail } from '#invoicing/email.js';
import { normalizeInput } from '#invoicing/input.js';
import { t } from '../../i18n';

const NAME_AND_ADDRESS = /^([^<>]*)<([^<>]*)>[\s.,;]*$/;
const ENCLOSING_PUNCTUATION = /^["“'([]+|["”')\].,;]+$/g;
const MAILTO_URL = /^mailto:([^?]*).*$/;

/** Reads an address as it is typed or pasted: any case, quoted, `mailto:`, or `Name <address>`. */
export function readEmail(input) {
  const text = normalizeInput(input).toLowerCase().replace(/[‘’]/g, "'");
  const [, displayName = '', address = text] = text.match(NAME_AND_ADDRESS) ?? [];
  const value = address.trim().replace(ENCLOSING_PUNCTUATION, '').replace(MAILTO_URL, '$1');
  const hasSecondAddress = displayName.replace(value, '').includes('@') || /@.*\s.*@/.test(value);
  if (hasSecondAddress) return { error: t('common.field.oneEmail') };
  return isEmail(value) ? { value } : { error: t('common.field.email') };
}

import { isEmail } from '#invoicing/email.js';
import { t } from '../../i18n';

/** Reads an address as it is typed or pasted: any case, `mailto:`, or `Name <address>`. */
export function readEmail(input) {
  const value = (input.match(/<([^<>]*)>\s*$/)?.[1] ?? input)
    .trim()
    .replace(/^mailto:/i, '')
    .toLowerCase();
  return isEmail(value) ? { value } : { error: t('common.field.email') };
}

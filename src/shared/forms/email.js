import { t } from '../../i18n';

const ADDRESS = /^[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+$/;

/** Reads an address as it is typed or pasted: any case, `mailto:`, or `Name <address>`. */
export function readEmail(input) {
  const value = (input.match(/<([^<>]*)>\s*$/)?.[1] ?? input)
    .trim()
    .replace(/^mailto:/i, '')
    .toLowerCase();
  return value.length <= 254 && ADDRESS.test(value)
    ? { value }
    : { error: t('common.field.email') };
}

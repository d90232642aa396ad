import { decimalText } from '#invoicing/decimals.js';
import { t } from '../../i18n';

const PLURAL_BY_UNIT = new Map(Object.entries(t('inventory.pluralUnits')));

/** Formats `decimal` with its `unit`. Units are free text, so only known words are pluralized. */
export function formatQuantity(decimal, unit, locale) {
  const isSingular = Math.abs(Number(decimal)) === 1;
  const unitLabel = isSingular ? unit : (PLURAL_BY_UNIT.get(unit.toLowerCase()) ?? unit);
  return `${decimalText(decimal, locale)} ${unitLabel}`;
}

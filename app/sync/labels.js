import { entryLabel } from '#invoicing/ledger/labels.js';
import { tables } from '../../src/shared/db/tables';
import { t } from '../../src/i18n';

const MONEY_FIELDS = ['amount', 'taxAmount'];

/** "siteAddress" or "on_hold" as words. */
function inWords(name) {
  const words = name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}

function kindOf({ entity, row }) {
  if (entity === 'payments') return entryLabel(row);
  const kind = { evidence: row.type, documents: row.kind }[entity] ?? entity;
  return t(`sync.record.${kind}`, { count: 1 });
}

/** Such as "Invoice · INV-0012" or "Check 1042 · $120.00 · INV-0012". */
export const recordTitle = (record, format) =>
  [kindOf(record), record.row.amount && format.money(record.row.amount), record.name]
    .filter(Boolean)
    .join(' · ');

export const fieldLabel = (key) => t(`sync.field.${key}`, { defaultValue: inWords(key) });

const lineText = ({ description, quantity, unitPrice }, format) =>
  `${description}: ${format.decimalText(quantity)} × ${format.price(unitPrice)}`;

export function fieldText(entity, key, value, format) {
  const { type, options } = tables[entity].columns[key];
  if (type === 'boolean' || type === 'instant') return t(`sync.value.${value ? 'yes' : 'no'}`);
  if (value === null || value.length === 0) return t('common.none');
  if (key === 'lines') return value.map((line) => lineText(line, format)).join('\n');
  if (key.endsWith('FileId')) return t('sync.value.attached');
  if (MONEY_FIELDS.includes(key)) return format.money(value);
  if (type === 'json') return String(value.length);
  if (type === 'date') return format.day(value);
  if (type === 'decimal') return format.decimalText(value);
  return options ? inWords(value) : String(value);
}

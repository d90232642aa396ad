import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';

// Postgres stores neither NUL nor half of a surrogate pair, and pasted text can hold both.
// Group 1 is a valid pair, which is kept. Babel's transform of the `u` flag would also match the
// character before a lone low surrogate.
const UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** `value` with undefined keys dropped and unstorable characters removed, at any depth. */
export const storable = (value) =>
  JSON.parse(
    JSON.stringify(value, (_, part) =>
      typeof part === 'string' ? part.replace(UNSTORABLE, '$1') : part,
    ),
  );

/** Whether two JSON values are equal. The server may hand an object's keys back in another order. */
export function sameValue(a, b) {
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return a === b;
  const names = Object.keys(a);
  return (
    names.length === Object.keys(b).length && names.every((name) => sameValue(a[name], b[name]))
  );
}

/** Throws unless `row` fits its table. `queued` is the row as last handed to the outbox, if ever. */
export function checkRow(table, row, queued) {
  for (const key of Object.keys(row)) {
    if (!table.stored[key]) throw new Error(`${table.name} has no column ${key}`);
  }
  for (const [field, column] of Object.entries(table.columns)) {
    const value = row[field];
    if (queued && column.fixed && !sameValue(value, queued[field])) {
      throw new Error(`${table.name}.${field} cannot change`);
    }
    if (column.required && (value === null || value === '')) {
      throw new Refusal(t('common.field.required'), { field });
    }
    if (value === null) continue;
    if (!column.accepts(value))
      throw new Error(`${table.name}.${field} cannot hold ${JSON.stringify(value)}`);
    const problem = column.problem?.(value);
    if (problem) throw new Refusal(problem, { field });
  }
}

import { foldText } from './search';
import { tables } from './tables';

const DECODERS = { json: JSON.parse, boolean: Boolean };

/** Turns a table's JSON and boolean columns back into values, in place. Other keys pass through. */
export function decodeRows(name, rows) {
  for (const [key, { type }] of Object.entries(tables[name].stored)) {
    const decode = DECODERS[type];
    if (!decode) continue;
    for (const row of rows) if (row[key] !== null && key in row) row[key] = decode(row[key]);
  }
  return rows;
}

/**
 * Inserts or updates rows as one statement, with no checks and no outbox entry. It sets the columns
 * that the first row has, so rows from the server leave local columns alone.
 */
export function putRows(tx, name, rows) {
  if (!rows.length) return 0;
  const { stored, search } = tables[name];
  const keys = Object.keys(stored).filter((key) => key in rows[0] || key === 'searchText');
  const valueOf = (row, key) => {
    if (key === 'searchText') return foldText(search(row).filter(Boolean).join('\n'));
    return stored[key].type === 'json' && row[key] ? JSON.stringify(row[key]) : row[key];
  };
  return tx.run(
    `insert into {${name}} (${keys.map((key) => `"${key}"`)})
     select ${keys.map((_, at) => `value ->> ${at}`)} from json_each(?) where true
     on conflict (id) do update set ${keys.map((key) => `"${key}" = excluded."${key}"`)}`,
    [JSON.stringify(rows.map((row) => keys.map((key) => valueOf(row, key))))],
  );
}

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

/** One row out of `columns`; see `putColumns`. */
export function rowAt(columns, at) {
  const row = {};
  for (const key in columns)
    row[key] = Array.isArray(columns[key]) ? columns[key][at] : columns[key];
  return row;
}

/**
 * `putRows` for rows given by column. Each key has a list of values, or one value that all the rows
 * share. `id` is always a list, and JSON is text.
 */
export function putColumns(tx, name, given) {
  const { search } = tables[name];
  const searchTextAt = (_, at) => foldText(search(rowAt(given, at)).filter(Boolean).join('\n'));
  const columns = search ? { ...given, searchText: given.id.map(searchTextAt) } : given;

  const [shared, lists] = [[], []];
  const values = Object.values(columns).map((column) =>
    Array.isArray(column) ? `fields ->> ${lists.push(column) - 1}` : shared.push(column) && '?',
  );
  const keys = Object.keys(columns).map((key) => `"${key}"`);
  // The offset keeps SQLite from merging the subquery, which would parse a row once for each field.
  return tx.run(
    `insert into {${name}} (${keys}) select ${values}
     from (select jsonb(value) as fields from json_each(?) limit -1 offset 0) where true
     on conflict (id) do update set ${keys.map((key) => `${key} = excluded.${key}`)}`,
    [...shared, JSON.stringify(given.id.map((_, at) => lists.map((list) => list[at])))],
  );
}

/**
 * Inserts or updates rows as one statement, with no checks and no outbox entry. It sets the columns
 * that the first row has, so rows from the server leave local columns alone.
 */
export function putRows(tx, name, rows) {
  if (!rows.length) return 0;
  const { stored } = tables[name];
  const keys = Object.keys(stored).filter((key) => key in rows[0] && key !== 'searchText');
  const valueOf = (row, key) =>
    stored[key].type === 'json' && row[key] ? JSON.stringify(row[key]) : row[key];
  const columns = keys.map((key) => [key, rows.map((row) => valueOf(row, key))]);
  return putColumns(tx, name, Object.fromEntries(columns));
}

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

export function rowOf(keys, values) {
  const row = {};
  for (let at = 0; at < keys.length; at += 1) row[keys[at]] = values[at];
  return row;
}

/**
 * `putRows` for rows given as lists of values in the order of `keys`, with JSON columns as text.
 * Keys that the table lacks are passed over.
 */
export function putLists(tx, name, keys, lists) {
  if (!lists.length) return 0;
  const { stored, search } = tables[name];
  const withSearchText = (values) => [
    ...values,
    foldText(search(rowOf(keys, values)).filter(Boolean).join('\n')),
  ];
  const columns = (search ? [...keys, 'searchText'] : keys)
    .map((key, at) => ({ key, at }))
    .filter(({ key }) => stored[key]);
  return tx.run(
    `insert into {${name}} (${columns.map(({ key }) => `"${key}"`)})
     select ${columns.map(({ at }) => `value ->> ${at}`)} from json_each(?) where true
     on conflict (id) do update set ${columns.map(({ key }) => `"${key}" = excluded."${key}"`)}`,
    [JSON.stringify(search ? lists.map(withSearchText) : lists)],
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
  const lists = rows.map((row) => keys.map((key) => valueOf(row, key)));
  return putLists(tx, name, keys, lists);
}

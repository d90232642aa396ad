// Columns are camelCase on devices and snake_case on the server.
import { tables } from '../db/tables';

export const serverName = (key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const localNames = Object.fromEntries(
  Object.values(tables).map(({ name, columns }) => [
    name,
    new Map(Object.keys(columns).map((key) => [serverName(key), key])),
  ]),
);

export function serverRow(table, row) {
  const sent = {};
  for (const [name, key] of localNames[table]) sent[name] = row[key];
  return sent;
}

/** A page's columns under their local keys, without any that this version does not sync. */
export function localColumns(table, columns) {
  const known = {};
  for (const [name, key] of localNames[table]) if (name in columns) known[key] = columns[name];
  return known;
}

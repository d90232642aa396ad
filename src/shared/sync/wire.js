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

/** The local key of each server column, or null for one that this version does not sync. */
export const localKeys = (table, columns) =>
  columns.map((name) => localNames[table].get(name) ?? null);

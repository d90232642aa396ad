export const compare = (a, b) => (a < b ? -1 : Number(a > b));

/** The one order that every device agrees on, whichever row reached it first. */
export const byRecorded = (a, b) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || compare(a.id, b.id);

export const sumOf = (rows, key) => rows.reduce((total, row) => total + row[key], 0);

/** A map from each value of `key` to its rows, all in recorded order. */
export function recordedBy(key, rows) {
  const groups = new Map();
  for (const row of [...rows].sort(byRecorded)) {
    if (groups.has(row[key])) groups.get(row[key]).push(row);
    else groups.set(row[key], [row]);
  }
  return groups;
}

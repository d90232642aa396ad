/** Small named JSON values in a two-column table: preferences, drafts, marks. They never sync. */
export const valuesIn = (queries, table) => ({
  async getValue(name) {
    const row = await queries.first(`select value from ${table} where name = ?`, [name]);
    return row ? JSON.parse(row.value) : null;
  },

  /** A null value removes the name. */
  setValue: (name, value) =>
    value === null
      ? queries.run(`delete from ${table} where name = ?`, [name])
      : queries.run(`insert or replace into ${table} values (?, ?)`, [name, JSON.stringify(value)]),
});

export const deviceValues = (device) => valuesIn(device.db, 'device_values');

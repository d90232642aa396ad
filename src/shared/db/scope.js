import { decodeRows } from './rows';
import { valuesIn } from './values';

const TABLE = /\{(\w+)\}/g;

export const tablePrefix = (membership) => `w${membership.key}_`;

/**
 * Queries on one account's copy of one workspace. SQL names its tables as `{projects}`, which
 * becomes that copy's own table, so no forgotten condition can show another account's rows. The
 * names are noted in `seen.read` and `seen.written`, which is how screens know when to reload.
 */
export function scoped(queries, membership, seen = {}) {
  const prefix = tablePrefix(membership);
  const expand = (sql) =>
    sql.replace(TABLE, (_, name) => {
      seen.read?.add(name);
      return prefix + name;
    });

  const scope = {
    all: (sql, params) => queries.all(expand(sql), params),
    first: (sql, params) => queries.first(expand(sql), params),
    exec: (sql) => queries.exec(expand(sql)),

    /** Resolves to the number of rows changed. The first table named counts as the one written. */
    async run(sql, params) {
      const changes = await queries.run(expand(sql), params);
      if (changes) seen.written?.add(sql.match(/\{(\w+)\}/)?.[1]);
      return changes;
    },

    /** Like `all`, with the JSON and boolean columns of `table` decoded. */
    rows: async (table, sql, params) => decodeRows(table, await scope.all(sql, params)),

    /** One row by id, deleted or not; null if there is none. */
    get: async (table, id) =>
      (await scope.rows(table, `select * from {${table}} where id = ?`, [id ?? null]))[0] ?? null,
  };
  return { ...scope, ...valuesIn(scope, '{store_values}') };
}

import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../support/scratch';

export const MIGRATIONS_DIRECTORY = path.join(ROOT, 'supabase/migrations');

export const listMigrationFiles = () => readdirSync(MIGRATIONS_DIRECTORY).sort();

/** Returns the rows of every table that holds user data. `runQuery` resolves to a query's rows. */
export async function dumpRows(runQuery) {
  const tables = await runQuery(
    `select schemaname || '.' || tablename as name from pg_tables
     where schemaname in ('public', 'private') and tablename not in ('plans', 'synced_tables')
     order by 1`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const results = await runQuery(`select to_jsonb(t) as row from ${name} t`);
    rowsByTable[name] = results.map(({ row }) => row);
  }
  return rowsByTable;
}

/** Inserts the output of `dumpRows` unchanged, with triggers disabled. */
export async function loadRows(runQuery, rowsByTable) {
  await runQuery('set session_replication_role = replica');
  for (const [table, rows] of Object.entries(rowsByTable)) {
    const [{ columns }] = await runQuery(
      `select string_agg(quote_ident(attname), ',') as columns from pg_attribute
       where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
      [table],
    );
    await runQuery(
      `insert into ${table} (${columns}) overriding system value
       select ${columns} from jsonb_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  await runQuery('reset session_replication_role');
}

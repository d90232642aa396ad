// What the server exposes, read from the server itself so that nothing new can be missed.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { sql } from '../../support/accounts';
import { ROOT } from '../../support/scratch';

const namesOf = async (text, values) => (await sql(text, values)).map(({ name }) => name);

/** Tables and views of every kind. */
export const listTables = () =>
  namesOf(`select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f') order by 1`);

/** Database functions, as `{ name, parameters }`, without those of extensions or a local server. */
export const listRpcs = () =>
  sql(`select proname as name, coalesce(proargnames[1:pronargs], '{}') as parameters from pg_proc p
    where pronamespace = 'public'::regnamespace and proname !~ '^_local'
      and not exists (select from pg_depend where objid = p.oid and deptype = 'e') order by 1`);

export const listBuckets = () => namesOf('select id as name from storage.buckets order by 1');

export const listFunctions = () =>
  readdirSync(path.join(ROOT, 'supabase/functions')).filter((name) => /^[a-z-]+$/.test(name));

/** A workspace's stored objects, as `{ bucket, name }`. */
export const objectsOf = (workspaceId) =>
  sql('select bucket_id as bucket, name from storage.objects where name like $1 order by 2', [
    `${workspaceId}/%`,
  ]);

/** Every row of a workspace by table, private tables and stored objects included. */
export async function snapshotOf(workspaceId) {
  const tables = await namesOf(`select format('%I.%I', table_schema, table_name) as name
    from information_schema.columns
    where table_schema in ('public', 'private') and column_name = 'workspace_id'`);
  const selects = tables.map(
    (name) => `select '${name}' as name,
      array(select to_jsonb(r) from ${name} r where workspace_id = $1 order by 1) as rows`,
  );
  const found = await sql(selects.join(' union all '), [workspaceId]);
  return {
    ...Object.fromEntries(found.map(({ name, rows }) => [name, rows])),
    'storage.objects': await objectsOf(workspaceId),
  };
}

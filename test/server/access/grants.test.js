import { sql } from '../../support/accounts';

const OURS = "in ('public'::regnamespace, 'private'::regnamespace)";
const NOT_AN_EXTENSIONS =
  "not exists (select from pg_depend where objid = p.oid and deptype = 'e')";

test.each([
  [
    'table lacks row-level security',
    `select relname from pg_class
     where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and not relrowsecurity`,
  ],
  [
    'view skips the policies of its tables',
    `select relname from pg_class where relnamespace = 'public'::regnamespace and relkind in ('v', 'm')
       and (reloptions && '{security_invoker=true,security_invoker=on}') is not true`,
  ],
  [
    'table can be written by a user, or read by the signed-out',
    `select relname from pg_class where relnamespace ${OURS} and relkind in ('r', 'p', 'v', 'm') and (
       has_any_column_privilege('anon', oid, 'select, insert, update')
       or has_any_column_privilege('authenticated', oid, 'insert, update')
       or has_table_privilege('authenticated', oid, 'delete, truncate'))`,
  ],
  [
    'function can be run by the signed-out',
    `select proname from pg_proc p where pronamespace ${OURS} and ${NOT_AN_EXTENSIONS}
       and prorettype <> 'trigger'::regtype and has_function_privilege('anon', oid, 'execute')`,
  ],
  [
    'definer function trusts its caller’s search path',
    `select proname from pg_proc where pronamespace ${OURS} and prosecdef
       and (proconfig @> '{"search_path=\\"\\""}') is not true`,
  ],
  ['bucket is public', 'select id from storage.buckets where public'],
])('no %s', async (_, offenders) => {
  expect(await sql(offenders)).toEqual([]);
});

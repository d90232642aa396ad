// The device's declarations and the server's migrations are written apart, and must agree.
import { PLANS } from '#invoicing/plans.js';
import { tables } from '../../src/shared/db/tables';
import { projectKeysOf } from '../../src/shared/sync/purge';
import { serverName } from '../../src/shared/sync/wire';
import { sql } from '../support/accounts';

const BOOKKEEPING = ['workspace_id', 'revision', 'device_id', 'device_sequence', 'device_edits'];
const SERVER_ONLY = { files: ['project_id'] };
const TYPES = {
  'timestamp with time zone': 'instant',
  'double precision': 'real',
  bigint: 'integer',
  numeric: 'decimal',
  jsonb: 'json',
};

const namesOf = (columns, wanted) =>
  Object.keys(columns)
    .filter((key) => wanted(columns[key]))
    .map(serverName);

let synced;
let columns;
beforeAll(async () => {
  synced = await sql('select * from private.synced_tables');
  columns = await sql("select * from information_schema.columns where table_schema = 'public'");
});

test('the API serves the declared tables and no others', () => {
  const declared = new Set(Object.keys(tables));
  expect(new Set(synced.map(({ name }) => name))).toEqual(declared);
  expect(new Set(columns.map((column) => column.table_name))).toEqual(declared);
});

test.each(Object.values(tables))('$name is on the server as it is declared', (table) => {
  const hidden = [...BOOKKEEPING, ...(SERVER_ONLY[table.name] ?? [])];
  const own = columns.filter((c) => c.table_name === table.name && !hidden.includes(c.column_name));
  expect(new Map(own.map((c) => [c.column_name, TYPES[c.data_type] ?? c.data_type]))).toEqual(
    new Map(Object.entries(table.columns).map(([key, { type }]) => [serverName(key), type])),
  );
  expect(own.filter((c) => c.is_nullable === 'NO').map((c) => c.column_name)).toEqual(
    expect.arrayContaining(namesOf(table.columns, (column) => column.required)),
  );

  const entry = synced.find(({ name }) => name === table.name);
  const shown = (names) => new Set(names.filter((name) => !hidden.includes(name)));
  expect([entry.audience, entry.mode]).toEqual([table.audience, table.mode]);
  expect(shown(entry.fixed)).toEqual(shown(['id', ...namesOf(table.columns, (c) => c.fixed)]));
  expect(shown(entry.server_owned)).toEqual(shown(namesOf(table.columns, (c) => c.serverOwned)));
  expect(shown(entry.project_columns)).toEqual(
    shown(table.audience === 'project' ? projectKeysOf(table).map(serverName) : []),
  );
});

test('the server has the same plans', async () => {
  expect(await sql('select id, seats, features from private.plans order by rank')).toEqual(
    Object.entries(PLANS).map(([id, { seats, features }]) => ({ id, seats, features })),
  );
});

import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { declarations, tables } from './tables';

/**
 * `MIGRATIONS[n]` takes a workspace from format n + 1 to n + 2. New tables, columns and indexes
 * follow from the declarations before it runs, so a step holds only what must happen to the data.
 * Every change to a declaration needs a step, even an empty one, to raise the version.
 */
const MIGRATIONS = [];

async function conform(tx, { name, stored, indexes }) {
  const definitions = Object.entries(stored).map(([key, { storage }]) => [
    key,
    `"${key}" ${storage}`,
  ]);
  const present = new Set(
    (await tx.all(`pragma table_info({${name}})`)).map((found) => found.name),
  );
  const statements = present.size
    ? definitions
        .filter(([key]) => !present.has(key))
        .map(([, sql]) => `alter table {${name}} add column ${sql}`)
    : [`create table {${name}} (${definitions.map(([, sql]) => sql)}, primary key (id))`];
  for (const index of indexes) {
    statements.push(
      `create index if not exists {${name}${index.replace(/\W+/g, '_')}} on {${name}} ${index}`,
    );
  }
  await tx.exec(statements.join(';'));
}

/** Brings one workspace's tables to the current format, inside the caller's transaction. */
export async function migrate(tx, key, migrations = MIGRATIONS) {
  const current = migrations.length + 1;
  const { formatVersion } = await tx.first('select formatVersion from memberships where key = ?', [
    key,
  ]);
  if (formatVersion === current) return;
  if (formatVersion > current) throw new Refusal(t('common.error.newerData'));

  for (const table of Object.values(tables)) await conform(tx, table);
  await tx.exec(
    Object.values(declarations)
      .flatMap(({ sql = [] }) => sql)
      .join(';'),
  );
  if (formatVersion) for (const step of migrations.slice(formatVersion - 1)) await step(tx);
  await tx.run('update memberships set formatVersion = ? where key = ?', [current, key]);
}

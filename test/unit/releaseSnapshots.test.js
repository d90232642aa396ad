import path from 'node:path';
import { listDrafts } from '../../src/features/documents/drafts';
import { documentPaper } from '../../src/features/paper/api';
import { expectIntactFiles } from '../snapshots/fileHashes';
import { copySnapshot, listSnapshots, openSnapshotStore } from '../snapshots/releaseSnapshots';
import { readWorkspaceSummary } from '../snapshots/workspaceSummary';
import { localStore } from '../support/device';
import { openNodeSqlite } from '../support/sqlite';

/** Lists every column, index and trigger in the database of `store`. */
const readSchema = (store) =>
  store.all(
    `select m.name, coalesce(c.name, m.sql) as definition from sqlite_master m
     left join pragma_table_info(m.name) c on m.type = 'table' order by 1, 2`,
  );

describe.each(listSnapshots())('the device snapshot of version $version', (snapshot) => {
  let store;
  beforeAll(async () => {
    store = await openSnapshotStore(snapshot);
  });

  test('has every row after migration', async () => {
    const unmigrated = openNodeSqlite(path.join(copySnapshot(snapshot), 'ridgebook.db'));
    const tables = await unmigrated.all(
      "select name from sqlite_master where type = 'table' and name glob 'w1_*'",
    );
    expect(tables).toContainEqual({ name: 'w1_payments' });
    for (const { name } of tables) {
      const query = `select * from ${name} order by 1`;
      const expectedRows = await unmigrated.all(query);
      expect({ [name]: await store.all(query) }).toMatchObject({ [name]: expectedRows });
    }
    await unmigrated.close();
  });

  test('has its unsynced changes in the outbox', async () => {
    const entries = await store.all('select distinct entity from {outbox} order by 1');
    expect(entries.map(({ entity }) => entity)).toEqual(['evidence', 'files', 'payments']);
  });

  test('has its unsaved invoice draft', async () => {
    expect(await listDrafts(store)).toHaveLength(1);
  });

  test('has the schema of a new installation', async () => {
    expect(await readSchema(store)).toEqual(await readSchema(await localStore()));
  });

  test('computes the same numbers, statuses, balances and annotations', async () => {
    expect(await readWorkspaceSummary(store)).toEqual(snapshot.summary);
  });

  test('reads every media file from a moved directory', async () => {
    await expectIntactFiles(store, snapshot.summary.fileCount);
  });

  test('renders every document with all of its images', async () => {
    for (const { id } of await store.all('select id from {documents}')) {
      expect(await documentPaper(store, id)).toMatchObject({ warning: null });
    }
  });
});

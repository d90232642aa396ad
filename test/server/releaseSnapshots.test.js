import { expectIntactFiles } from '../snapshots/fileHashes';
import { listSnapshots, openSnapshotStore } from '../snapshots/releaseSnapshots';
import {
  migrateServerRows,
  restoreServerRows,
  restoreStorageObjects,
} from '../snapshots/restoreServer';
import { readWorkspaceSummary } from '../snapshots/workspaceSummary';
import { newAccount } from '../support/accounts';
import { secondDevice } from '../support/devices';
import { syncWithFiles } from '../support/uploads';

describe.each(listSnapshots())('the server snapshot of version $version', (snapshot) => {
  let migratedRows;
  let snapshotStore;
  let newDeviceStore;

  beforeAll(async () => {
    migratedRows = await migrateServerRows(snapshot.server);
    const account = await newAccount();
    snapshotStore = await openSnapshotStore(snapshot, account);
    await restoreServerRows(snapshotStore, migratedRows);
    await restoreStorageObjects(snapshotStore, snapshot.server.objectKeys);
    await syncWithFiles(snapshotStore);
    newDeviceStore = (await secondDevice({ ...account, store: snapshotStore })).store;
  });

  test('has every row after migration', () => {
    for (const [table, rows] of Object.entries(snapshot.server.rowsByTable)) {
      const expectedRows = rows.map((row) => expect.objectContaining(row));
      expect(migratedRows[table]).toEqual(expect.arrayContaining(expectedRows));
    }
  });

  test('accepts the unsynced changes of the device snapshot', async () => {
    expect(await snapshotStore.all('select lastError from {outbox}')).toEqual([]);
  });

  test('gives a new device the same numbers, statuses, balances and annotations', async () => {
    expect(await readWorkspaceSummary(newDeviceStore)).toEqual(snapshot.summary);
  });

  test('gives a new device every media file', async () => {
    await expectIntactFiles(newDeviceStore, snapshot.summary.fileCount);
  });
});

// npm run snapshot:release
//
// Writes the device database, media files and server rows of the current version to
// releases/<version>. The tests of every later version open each of these snapshots.
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { seedDemoCompany } from '../../dev/demo/company';
import { photograph } from '../../dev/demo/photos';
import { version } from '../../package.json';
import { keepDraft } from '../../src/features/documents/drafts';
import { recordPayment } from '../../src/features/payments/api';
import { shareToPortal } from '../../src/features/portal/api';
import { localPathOf } from '../../src/shared/media/openFile';
import { randomLogin, sql } from '../support/accounts';
import { startSupabase } from '../support/localSupabase';
import { invite } from '../support/team';
import { storedKeys, syncWithFiles } from '../support/uploads';
import { MANIFEST_FILE, RELEASES_DIRECTORY } from './releaseSnapshots';
import { dumpRows, listMigrationFiles } from './serverRows';
import { readWorkspaceSummary } from './workspaceSummary';

const PHOTO_WIDTH = 240;

async function downloadAllFiles(store) {
  for (const file of await store.all('select * from {files}')) await localPathOf(store, file);
}

async function createUnsyncedChanges(store, projectId, documentId) {
  await photograph(store, projectId, ['before'], { daysAgo: 1, width: PHOTO_WIDTH });
  await recordPayment(store, { documentId, amount: 12345, method: 'cash', paidOn: store.today() });
  await keepDraft(store, { kind: 'invoice', projectId }, { notes: 'Half typed' });
}

async function createSnapshot() {
  startSupabase();
  const logins = { owner: randomLogin(), admin: randomLogin(), worker: randomLogin() };
  const { owner, jobs } = await seedDemoCompany(logins, { photoWidth: PHOTO_WIDTH });
  const { store, device } = owner;
  const oldestInvoice = await store.first('select id from {documents} order by issueDate');
  await shareToPortal(store, oldestInvoice.id);
  await invite(owner, 'crew@example.com');
  await syncWithFiles(store);
  await downloadAllFiles(store);

  const server = {
    lastMigration: listMigrationFiles().at(-1),
    rowsByTable: await dumpRows(sql),
    objectKeys: await storedKeys(store.workspaceId),
  };
  await createUnsyncedChanges(store, jobs.gutters.id, oldestInvoice.id);
  const manifest = { createdAt: store.now(), summary: await readWorkspaceSummary(store), server };
  // Produces one small file, with no write-ahead log beside it.
  await device.db.exec('pragma journal_mode = delete; pragma page_size = 1024; vacuum');
  await device.db.close();

  const outputDirectory = path.join(RELEASES_DIRECTORY, version);
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(device.folder, outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, MANIFEST_FILE), JSON.stringify(manifest));
}

createSnapshot();

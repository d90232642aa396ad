import path from 'node:path';
import { removeClient, saveClient } from '../../src/features/clients/api';
import { saveDocument, voidDocument } from '../../src/features/documents/api';
import { readItem, saveItem } from '../../src/features/inventory/api';
import { moveStock } from '../../src/features/inventory/moves';
import { recordPayment } from '../../src/features/payments/api';
import { removeProject, saveProject } from '../../src/features/projects/api';
import { listDescribedNotices, listRefused, restoreLostEdit } from '../../src/features/sync/api';
import { openStore } from '../../src/shared/db/store';
import { unsentCount } from '../../src/shared/sync/outbox';
import { discardSave, retrySave } from '../../src/shared/sync/refusals';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { nodeDevice } from '../support/device';
import { columnOf, secondDevice, syncInOrder } from '../support/devices';
import { addInvoice, signOff } from '../support/documents';
import { addTinyPhoto } from '../support/simulation/actions';

const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;
const NAILS = { sku: 'N-1', name: 'Nails', unit: 'box', unitPrice: '12.50' };

// Edits are made in the past, so that their order does not hang on milliseconds.
let minutesAgo = 0;
const clockOffBy = (errorMs) => ({ now: () => Date.now() + errorMs - minutesAgo * MINUTE_MS });
async function earlier(minutes, work) {
  minutesAgo = minutes;
  return work().finally(() => (minutesAgo = 0));
}

async function twoDevices([phoneError, officeError] = [0, 0]) {
  const phone = await newOwner(clockOffBy(phoneError));
  return [phone, await secondDevice(phone, clockOffBy(officeError))];
}

const lostFields = async ({ store }) =>
  (await listDescribedNotices(store)).map(({ fields }) => fields);

describe.each([
  ['right', [0, 0]],
  ['a day wrong each way', [DAY_MS, -DAY_MS]],
])('with clocks that are %s', (_, errors) => {
  test.each(['earlier', 'later'])(
    'the later edit wins when the %s arrives first',
    async (first) => {
      const [phone, office] = await twoDevices(errors);
      const { id } = await earlier(30, () => saveClient(phone.store, { name: 'Dana' }));
      await syncInOrder(phone, office);
      await earlier(20, () => saveClient(phone.store, { id, name: 'Dana R.' }));
      await earlier(10, () => saveClient(office.store, { id, name: 'Dana Reyes' }));

      await (first === 'earlier' ? syncInOrder(phone, office, phone) : syncInOrder(office, phone));
      expect(await columnOf(phone.store, 'clients', 'name')).toEqual(['Dana Reyes']);
      expect(await lostFields(phone)).toEqual([
        [{ key: 'name', mine: 'Dana R.', theirs: 'Dana Reyes' }],
      ]);

      await restoreLostEdit(phone.store, (await listDescribedNotices(phone.store))[0], ['name']);
      await syncInOrder(phone, office);
      expect(await columnOf(office.store, 'clients', 'name')).toEqual(['Dana R.']);
      expect([await lostFields(phone), await lostFields(office)]).toEqual([[], []]);
    },
  );
});

test('a clock set a day ahead while offline wins nothing', async () => {
  let errorMs = 0;
  const phone = await newOwner({ now: () => clockOffBy(errorMs).now() });
  const { id } = await earlier(30, () => saveClient(phone.store, { name: 'Dana' }));
  const office = await secondDevice(phone, clockOffBy(0));
  errorMs = DAY_MS;
  await earlier(20, () => saveClient(phone.store, { id, name: 'Dana R.' }));
  await earlier(10, () => saveClient(office.store, { id, name: 'Dana Reyes' }));
  await syncInOrder(office, phone);
  expect(await columnOf(phone.store, 'clients', 'name')).toEqual(['Dana Reyes']);
});

test('everyone whose edit a stale device replaces is told', async () => {
  const [phone, office] = await twoDevices();
  const { id } = await earlier(30, () => saveClient(phone.store, { name: 'Dana' }));
  const stale = await secondDevice(phone);
  await earlier(20, () => saveClient(phone.store, { id, phone: '555 0100' }));
  await syncInOrder(phone, office);
  await earlier(10, () => saveClient(office.store, { id, address: '4 Elm Street' }));
  await saveClient(stale.store, { id, name: 'Dana Reyes' });

  await syncInOrder(office, stale, phone, office);
  const told = await Promise.all([phone, office, stale].map(lostFields));
  expect(told.map((notices) => notices.length)).toEqual([1, 1, 0]);
});

test('a phone restored from a backup is told when its stale edit loses', async () => {
  const { store, device, supabase } = await newOwner();
  const { id } = await saveClient(store, { name: 'Dana' });
  await syncOnce(store);
  const backupPath = path.join(device.folder, 'backup.db');
  await device.db.run('vacuum into ?', [backupPath]);
  await saveClient(store, { id, name: 'Dana R.' });
  await saveClient(store, { id, name: 'Dana Reyes' });
  await syncOnce(store);

  const restoredDevice = await nodeDevice({ supabase, database: backupPath });
  const restoredStore = await openStore(restoredDevice, store.membership);
  await saveClient(restoredStore, { id, name: 'Dana Ruiz' });
  await syncOnce(restoredStore);

  expect(await lostFields({ store: restoredStore })).toEqual([
    [{ key: 'name', mine: 'Dana Ruiz', theirs: 'Dana Reyes' }],
  ]);
});

test('an edit of a document that was signed meanwhile loses, and its author is told', async () => {
  const [phone, office] = await twoDevices();
  const invoice = await addInvoice(phone.store);
  await syncInOrder(phone, office);
  await signOff(phone.store, invoice);
  await saveDocument(office.store, { id: invoice.id, notes: 'Side gate' });
  await syncInOrder(phone, office);
  expect(await lostFields(office)).toEqual([[{ key: 'notes', mine: 'Side gate', theirs: null }]]);
});

test('a pull leaves an edit made meanwhile, and still brings the number', async () => {
  let meanwhile;
  const { store } = await newOwner({
    async fetch(url, request) {
      if (meanwhile === null) throw new TypeError('fetch failed');
      const reply = await fetch(url, request);
      if (url.endsWith('pull_changes')) meanwhile = await meanwhile().then(() => null);
      return reply;
    },
  });
  const { id } = await addInvoice(store);
  meanwhile = () => saveDocument(store, { id, notes: 'Side gate' });
  await expect(syncOnce(store)).rejects.toMatchObject({ code: 'offline' });
  expect(await store.get('documents', id)).toMatchObject({
    number: 'INV-0001',
    notes: 'Side gate',
  });
});

test.each(['deletion', 'child'])(
  'a deleted parent stays, archived, when the %s arrives first',
  async (first) => {
    const [phone, office] = await twoDevices();
    const client = await saveClient(phone.store, { name: 'Dana' });
    const project = await saveProject(phone.store, { name: 'Elm Street' });
    const empty = await saveProject(phone.store, { name: 'Oak Lane' });
    await syncInOrder(phone, office);
    await addTinyPhoto(phone.store, project.id);
    await recordPayment(phone.store, { clientId: client.id, amount: 5000, method: 'cash' });
    for (const { id } of [project, empty]) await removeProject(office.store, id);
    await removeClient(office.store, client.id);

    await (first === 'child'
      ? syncInOrder(phone, office, phone)
      : syncInOrder(office, phone, office));
    for (const { store } of [phone, office]) {
      expect(await store.get('projects', project.id)).toMatchObject({
        status: 'archived',
        deletedAt: null,
      });
      expect(await store.get('clients', client.id)).toMatchObject({
        archivedAt: expect.any(String),
        deletedAt: null,
      });
      expect((await store.get('projects', empty.id)).deletedAt).not.toBeNull();
    }
  },
);

test('a payment is kept although the invoice was voided meanwhile', async () => {
  const [phone, office] = await twoDevices();
  const { id } = await addInvoice(phone.store);
  await syncInOrder(phone, office);
  await voidDocument(office.store, id);
  await recordPayment(phone.store, { documentId: id, amount: 22_000, method: 'cash' });
  await syncInOrder(office, phone, office);
  expect(await columnOf(office.store, 'payments', 'amount')).toEqual([22_000]);
  expect(await columnOf(office.store, 'ledger', 'flag')).toEqual([expect.any(String)]);
});

test('when two devices each use 4 of 5, the later move is undone and explained', async () => {
  const [phone, office] = await twoDevices();
  const { id: itemId } = await saveItem(phone.store, NAILS);
  await moveStock(phone.store, { itemId, reason: 'receive', quantity: '5' });
  await syncInOrder(phone, office);
  for (const { store } of [phone, office]) {
    await moveStock(store, { itemId, reason: 'use', quantity: '4' });
  }
  await syncInOrder(office, phone);
  expect((await readItem(phone.store, itemId)).onHand).toBe('1');
  expect(await listDescribedNotices(phone.store)).toMatchObject([
    {
      kind: 'undone',
      reason: expect.stringContaining('only 1 was left'),
      record: { name: 'Nails' },
    },
  ]);
});

test('a refusal holds up nothing else, rests, and goes again with its children once the cause changes', async () => {
  const [phone, office] = await twoDevices();
  const theirs = await saveItem(office.store, NAILS);
  const mine = await saveItem(phone.store, { ...NAILS, name: 'Long nails' });
  await moveStock(phone.store, { itemId: mine.id, reason: 'receive', quantity: '5' });
  await saveClient(phone.store, { name: 'Dana' });

  await syncInOrder(office, phone, office);
  expect(await columnOf(office.store, 'clients', 'name')).toEqual(['Dana']);
  const refused = await listRefused(phone.store);
  expect(refused).toMatchObject([{ reason: expect.stringContaining('SKU') }]);

  const [attempts] = await columnOf(phone.store, 'outbox', 'attempts');
  await syncOnce(phone.store);
  await retrySave(phone.store, refused[0].groupId);
  await syncInOrder(phone, phone);
  expect((await columnOf(phone.store, 'outbox', 'attempts'))[0]).toBe(attempts + 1);

  await saveItem(office.store, { ...NAILS, id: theirs.id, sku: 'N-2' });
  await syncInOrder(office, phone, office);
  expect((await readItem(office.store, mine.id)).onHand).toBe('5');
  expect(await unsentCount(phone.store)).toBe(0);
});

test('Discard puts back the server’s newest version', async () => {
  const [phone, office] = await twoDevices();
  const { id } = await earlier(30, () => saveItem(phone.store, NAILS));
  await syncInOrder(phone, office);
  await earlier(20, () => saveItem(office.store, { ...NAILS, id, name: 'Roofing nails' }));
  await saveItem(office.store, { ...NAILS, sku: 'N-2' });
  await saveItem(phone.store, { ...NAILS, id, sku: 'N-2' });
  await saveItem(phone.store, { ...NAILS, id, sku: 'N-2', unit: 'bag' });
  await syncInOrder(office, phone);
  expect(await readItem(phone.store, id)).toMatchObject({ sku: 'N-2', name: 'Nails' });

  await discardSave(phone.store, (await listRefused(phone.store))[0].groupId);
  expect(await readItem(phone.store, id)).toMatchObject({ ...NAILS, name: 'Roofing nails' });
  expect(await unsentCount(phone.store)).toBe(0);
});

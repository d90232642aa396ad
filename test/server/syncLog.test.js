import { saveBusiness } from '../../src/features/branding/api';
import { saveClient } from '../../src/features/clients/api';
import { saveMarks } from '../../src/features/evidence/api';
import { saveItem } from '../../src/features/inventory/api';
import { correctPayment, recordPayment } from '../../src/features/payments/api';
import { saveProject } from '../../src/features/projects/api';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { columnOf } from '../support/devices';
import { addEstimate, addInvoice, signOff } from '../support/documents';
import { addTinyPhoto } from '../support/simulation/actions';
import { serverTables } from '../support/simulation/checks';

const UNLOGGED = { log: false };

const marks = (text) => [{ type: 'text', x: 0.5, y: 0.5, text }];

let store, photo, unmarked, item, invoice, worded;
beforeAll(async () => {
  ({ store } = await newOwner());
  const project = await saveProject(store, { name: 'Elm' });
  photo = await addTinyPhoto(store, project.id);
  unmarked = await addTinyPhoto(store, project.id);
  await saveMarks(store, photo.id, marks('Rot'));
  await saveMarks(store, photo.id, marks('Dry rot'), UNLOGGED);
  await saveBusiness(store, { name: 'Summit', paymentInstructions: 'Account 1' });
  item = await saveItem(store, { sku: 'RC', name: 'Ridge cap', unit: 'box', unitPrice: '62' });
  await signOff(store, await addEstimate(store));
  invoice = await addInvoice(store);
  await recordPayment(store, { documentId: invoice.id, amount: 5000, method: 'cash' });
  await correctPayment(store, (await columnOf(store, 'payments', 'id'))[0], { amount: 500_000 });
  worded = await columnOf(store, 'activity_entries', 'id');
  await syncOnce(store);
});

test('a deed that takes several rows is logged once', async () => {
  expect(await columnOf(store, 'activity_entries', 'id')).toEqual(worded);
});

function hiddenWriteOff(tx) {
  const [id, { id: documentId, clientId }] = [tx.newId(), invoice];
  const entry = { kind: 'write_off', amount: 100, paidOn: tx.today(), clientId, documentId };
  return tx.insert('payments', { ...entry, id, groupId: id }, UNLOGGED);
}

const hiddenWaiver = (tx) =>
  tx.insert(
    'document_events',
    { documentId: invoice.id, kind: 'waiver', day: tx.today() },
    UNLOGGED,
  );

test.each([
  ['a photo’s note', (tx) => tx.update('evidence', photo.id, { note: 'Sound' }, UNLOGGED)],
  [
    'first marks',
    (tx) => tx.update('evidence', unmarked.id, { annotations: marks('X') }, UNLOGGED),
  ],
  ['a price', (tx) => tx.update('inventory_prices', item.id, { unitPrice: '1' }, UNLOGGED)],
  [
    'the bank account',
    (tx) =>
      tx.update(
        'business_settings',
        store.workspaceId,
        { paymentInstructions: 'Account 2' },
        UNLOGGED,
      ),
  ],
  ['a write-off', hiddenWriteOff],
  ['a waiver', hiddenWaiver],
])('the server logs %s that a device hides behind another change', async (_, hide) => {
  const before = await columnOf(store, 'activity_entries', 'id');
  const { id } = await store.write(async (tx) => {
    await tx.insert('clients', { name: 'Dana' });
    return hide(tx);
  });
  await syncOnce(store);
  const { activity_entries: entries } = await serverTables(store.workspaceId);
  expect(entries.filter((entry) => entry.entityId === id && !before.includes(entry.id))).toEqual([
    expect.objectContaining({ createdBy: store.memberId }),
  ]);
});

test('a change under the id of an earlier entry is not applied', async () => {
  const { store: tampered } = await newOwner();
  const { id } = await saveClient(tampered, { name: 'Dana' });
  await syncOnce(tampered);
  const [used] = await columnOf(tampered, 'activity_entries', 'id');
  await saveClient(tampered, { id, name: 'Unseen' });
  await tampered.transaction((tx) => tx.run('update {outbox} set id = ?', [used]));
  await expect(syncOnce(tampered)).rejects.toMatchObject({ code: 'server' });
  expect((await serverTables(tampered.workspaceId)).clients).toMatchObject([{ name: 'Dana' }]);
});

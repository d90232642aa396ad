import { readKeptLook } from '../../src/features/branding/api';
import { saveClient } from '../../src/features/clients/api';
import {
  convertEstimate,
  listDocuments,
  readDocument,
  saveDocument,
} from '../../src/features/documents/api';
import { readAccount, recordPayment } from '../../src/features/payments/api';
import { listNotices } from '../../src/shared/sync/notices';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { secondDevice } from '../support/devices';
import { addEstimate, drawSignature, signOff } from '../support/documents';

async function twoDevices() {
  const owner = await newOwner();
  const signature = await drawSignature(owner.store);
  const estimate = await addEstimate(owner.store, { depositPercent: '50', signature });
  const stores = [owner.store, (await secondDevice(owner)).store];
  async function syncBoth() {
    for (const store of [...stores, ...stores]) await syncOnce(store);
    for (const store of stores) expect(await store.all('select * from {outbox}')).toEqual([]);
  }
  return { estimate, stores, syncBoth };
}

test('two devices that convert one estimate make one invoice, with all that was paid', async () => {
  const { estimate, stores, syncBoth } = await twoDevices();
  await signOff(stores[0], estimate);
  await recordPayment(stores[0], { documentId: estimate.id, amount: 11000, method: 'check' });
  await syncBoth();

  await convertEstimate(stores[0], estimate.id);
  const { id } = await convertEstimate(stores[1], estimate.id);
  await recordPayment(stores[1], { documentId: id, amount: 1000, method: 'cash' });
  await syncBoth();

  for (const store of stores) {
    expect(await listDocuments(store, { kind: 'invoice', limit: 9 })).toMatchObject([
      { id, number: 'INV-0001', total: 22000, paid: 12000, status: 'partially_paid' },
    ]);
  }
});

test('a late conversion on a stale phone does not undo edits to the invoice', async () => {
  const { estimate, stores, syncBoth } = await twoDevices();
  await signOff(stores[0], estimate);
  await syncBoth();

  const { id } = await convertEstimate(stores[0], estimate.id);
  await saveDocument(stores[0], { id, notes: 'Decking replaced too' });
  await syncOnce(stores[0]);
  await convertEstimate(stores[1], estimate.id);
  await syncBoth();

  for (const store of stores) {
    expect((await readDocument(store, id)).notes).toBe('Decking replaced too');
  }
});

test('what the client signed on one device stands over an edit made on another', async () => {
  const { estimate, stores, syncBoth } = await twoDevices();
  await signOff(stores[0], estimate);
  await saveDocument(stores[1], { id: estimate.id, taxRate: '20' });
  await syncBoth();

  const invoice = await convertEstimate(stores[1], estimate.id);
  expect((await readDocument(stores[1], invoice.id)).settlement.total).toBe(22000);
});

describe('a sign-off that syncs after another device’s edit', () => {
  async function signAfterRemoteEdit(getChanges) {
    const { estimate, stores, syncBoth } = await twoDevices();
    const [signingStore, editingStore] = stores;
    await signOff(signingStore, estimate);
    await recordPayment(signingStore, { documentId: estimate.id, amount: 11000, method: 'check' });
    await saveDocument(editingStore, { id: estimate.id, ...(await getChanges(editingStore)) });
    await syncOnce(editingStore);
    await syncBoth();
    return { estimate, signingStore, editingStore };
  }

  test('keeps the estimate and its deposit on the signing client’s account', async () => {
    const { estimate, editingStore } = await signAfterRemoteEdit(async (store) => ({
      clientId: (await saveClient(store, { name: 'Luis Novak' })).id,
    }));
    expect(await readAccount(editingStore, estimate.clientId)).toMatchObject({
      deposits: 11000,
      credit: 0,
    });
  });

  test('reports the lost edit to the editing device only', async () => {
    const { signingStore, editingStore } = await signAfterRemoteEdit(() => ({ taxRate: '20' }));
    expect(await listNotices(editingStore)).toMatchObject([
      { kind: 'lost', mine: { taxRate: '20' }, theirs: { taxRate: '10' } },
    ]);
    expect(await listNotices(signingStore)).toEqual([]);
  });
});

test('an estimate signed and converted before it had a number keeps its terms', async () => {
  const { stores, syncBoth } = await twoDevices();
  const setTerms = (standardTerms) =>
    stores[0].write((tx) => tx.update('business_settings', tx.workspaceId, { standardTerms }));
  await setTerms('Ten-year warranty');
  const estimate = await addEstimate(stores[0]);
  await signOff(stores[0], estimate);
  await convertEstimate(stores[0], estimate.id);
  await setTerms('One-year warranty');
  await syncBoth();

  expect(await readDocument(stores[1], estimate.id)).toMatchObject({
    number: 'EST-0002',
    invoice: { number: 'INV-0001' },
    settlement: { status: 'approved' },
  });
  expect((await readKeptLook(stores[1], estimate.id)).standardTerms).toBe('Ten-year warranty');
});

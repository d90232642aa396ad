import { saveClient } from '../../src/features/clients/api';
import { saveExpense } from '../../src/features/expenses/api';
import { recordPayment } from '../../src/features/payments/api';
import { billingFor } from '../../src/features/plans/billing';
import { saveProject } from '../../src/features/projects/api';
import { listRefused } from '../../src/features/sync/api';
import { uploadPending } from '../../src/shared/media/uploadPending';
import { unsentCount } from '../../src/shared/sync/outbox';
import { discardSave } from '../../src/shared/sync/refusals';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner, setPlan, sql } from '../support/accounts';
import { columnOf, pushRaw, secondDevice, syncInOrder } from '../support/devices';
import { addEstimate, addInvoice } from '../support/documents';
import { addTinyPhoto } from '../support/simulation/actions';
import { deviceTables, serverTables } from '../support/simulation/checks';

/** An estimate, which no plan limits, with a deposit on it and a photo. */
async function dayOfWork({ store }) {
  const project =
    (await store.first('select id from {projects}')) ?? (await saveProject(store, { name: 'Elm' }));
  await addTinyPhoto(store, project.id);
  const estimate = await addEstimate(store);
  await recordPayment(store, { documentId: estimate.id, amount: 5000, method: 'cash' });
  return estimate;
}

test('Free, upgrade, downgrade and upgrade again loses nothing and repeats no number', async () => {
  const phone = await newOwner({ plan: 'free' });
  const { store } = phone;
  const onServer = () => serverTables(store.workspaceId);
  const numberOf = async ({ id }) => (await store.get('documents', id)).number;

  const first = await dayOfWork(phone);
  await syncOnce(store);
  expect(first.number).toBe('EST-0001');
  expect(await onServer()).toMatchObject({ documents: [], clients: [], activity_entries: [] });

  await setPlan(store.workspaceId, 'professional');
  const unaware = await dayOfWork(phone);
  const office = await secondDevice(phone);
  const { number, createdAt, createdBy } = first;
  expect(await office.store.get('documents', first.id)).toMatchObject({
    number,
    createdAt,
    createdBy,
  });
  expect(await numberOf(unaware)).toBe('EST-0002');

  await dayOfWork(office);
  await syncOnce(office.store);
  const queued = await dayOfWork(phone);
  const late = await dayOfWork(office);
  await setPlan(store.workspaceId, 'free');
  await billingFor(store).getPlan();
  const beforeThePull = await dayOfWork(phone);
  expect(beforeThePull.number).toBeNull();

  await syncInOrder(phone, phone, office);
  expect([await numberOf(queued), await numberOf(beforeThePull)]).toEqual(['EST-0004', 'EST-0005']);
  expect((await dayOfWork(phone)).number).toBe('EST-0006');
  await syncOnce(store);
  expect((await onServer()).documents).toHaveLength(5);

  await setPlan(store.workspaceId, 'professional');
  await syncOnce(store);
  await dayOfWork(phone);
  await syncInOrder(phone, office, phone);
  expect(await numberOf(late)).toBe('EST-0005');
  expect(await store.get('documents', beforeThePull.id)).toMatchObject({
    number: 'EST-0007',
    previousNumber: 'EST-0005',
  });

  const server = await onServer();
  expect(server.documents.map((document) => document.number).sort()).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8].map((count) => `EST-000${count}`),
  );
  expect([server.payments.length, server.evidence.length]).toEqual([8, 8]);
  for (const device of [phone, office]) {
    await uploadPending(device.store);
    expect(await deviceTables(device.store)).toEqual(server);
    expect(await unsentCount(device.store)).toBe(0);
  }
});

test('of two Free devices’ invoices, only those with the same number change it', async () => {
  const phone = await newOwner({ plan: 'free' });
  const tablet = await secondDevice(phone);
  await addInvoice(phone.store);
  for (let count = 0; count < 3; count += 1) await addInvoice(tablet.store);
  await setPlan(phone.store.workspaceId, 'professional');
  await syncInOrder(phone, tablet);
  expect(
    await tablet.store.all('select number, previousNumber from {documents} order by 1'),
  ).toEqual([
    { number: 'INV-0001', previousNumber: null },
    { number: 'INV-0002', previousNumber: null },
    { number: 'INV-0003', previousNumber: null },
    { number: 'INV-0004', previousNumber: 'INV-0001' },
  ]);
});

test('an import that is cut resumes, even after a downgrade', async () => {
  const sizes = [];
  const { store } = await newOwner({
    plan: 'free',
    async fetch(url, request) {
      const reply = await fetch(url, request);
      if (!url.endsWith('push_changes')) return reply;
      if (sizes.push(JSON.parse(request.body).p_saves.length) === 2) throw new TypeError('Cut');
      return reply;
    },
  });
  for (let save = 0; save < 6; save += 1) {
    await store.write(async (tx) => {
      for (let count = 0; count < 100; count += 1) await tx.insert('clients', { name: 'Dana' });
    });
  }
  await setPlan(store.workspaceId, 'professional');
  await expect(syncOnce(store)).rejects.toMatchObject({ code: 'offline' });
  await setPlan(store.workspaceId, 'free');
  await billingFor(store).getPlan();
  await syncOnce(store);

  const server = await serverTables(store.workspaceId);
  expect(sizes).toEqual([6, 1, 1]);
  expect([server.clients.length, server.activity_entries.length]).toEqual([600, 600]);
});

test('a pull that began before a purchase does not undo it', async () => {
  let meanwhile;
  const { store } = await newOwner({
    plan: 'free',
    async fetch(url, request) {
      const reply = await fetch(url, request);
      if (url.endsWith('pull_changes')) {
        await setPlan(store.workspaceId, 'premium');
        meanwhile = billingFor(store).getPlan();
        await setPlan(store.workspaceId, 'premium');
      }
      return reply;
    },
  });
  await syncOnce(store);
  await meanwhile;
  expect(await columnOf(store, 'workspaces', 'plan')).toEqual(['premium']);
});

test('the server takes nothing from Free, no plan from anyone, and a number only from an import', async () => {
  const { store, supabase } = await newOwner({ plan: 'free' });
  const push = (...args) => pushRaw(supabase, store.workspaceId, ...args);
  expect(await push('clients', { name: 'Dana' }, { imported: true })).toMatchObject({
    code: 'plan',
  });

  const { id, ...invoice } = await addInvoice(store);
  await setPlan(store.workspaceId, 'professional');
  await syncOnce(store);
  await push('documents', { ...invoice, number: 'INV-0500' });
  await push('documents', { ...invoice, id, number: 'INV-0600' }, { imported: true });
  await push('workspaces', { id: store.workspaceId, plan: 'premium' });
  await syncOnce(store);
  expect(await columnOf(store, 'documents', 'number')).toEqual(['INV-0001', 'INV-0002']);
  expect(await columnOf(store, 'workspaces', 'plan')).toEqual(['professional']);
});

test('an expense queued on Premium still goes up on Professional', async () => {
  const { store } = await newOwner({ plan: 'premium' });
  await saveExpense(store, { category: 'travel', amount: 4200, spentOn: store.today() });
  await setPlan(store.workspaceId, 'professional');
  await billingFor(store).getPlan();
  await syncOnce(store);
  expect(await unsentCount(store)).toBe(0);
});

test('a payment that comes after the grace is kept for the next upgrade', async () => {
  const { store } = await newOwner();
  const client = await saveClient(store, { name: 'Dana' });
  await syncOnce(store);
  await recordPayment(store, { clientId: client.id, amount: 5000, method: 'cash' });
  await setPlan(store.workspaceId, 'free');
  await sql('update private.lapsed_plans set honored_until = now() where workspace_id = $1', [
    store.workspaceId,
  ]);
  await syncOnce(store);
  const [refused] = await listRefused(store);
  expect(refused.reason).toBe('This workspace’s plan does not include cloud sync.');
  await expect(discardSave(store, refused.groupId)).rejects.toThrow('cannot be discarded');

  await setPlan(store.workspaceId, 'professional');
  await syncOnce(store);
  expect((await serverTables(store.workspaceId)).payments).toHaveLength(1);
});

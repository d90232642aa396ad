import { saveClient } from '../../src/features/clients/api';
import { convertEstimate } from '../../src/features/documents/api';
import { saveMarks } from '../../src/features/evidence/api';
import { recordPayment } from '../../src/features/payments/api';
import { saveProject } from '../../src/features/projects/api';
import { uploadPending } from '../../src/shared/media/uploadPending';
import { unsentCount } from '../../src/shared/sync/outbox';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newAccount, newOwner, sql } from '../support/accounts';
import { blankDevice, columnOf, secondDevice, syncInOrder } from '../support/devices';
import { addEstimate, addInvoice, signOff } from '../support/documents';
import { addTinyPhoto } from '../support/simulation/actions';
import { deviceTables, serverTables } from '../support/simulation/checks';

const lost = () => Promise.reject(new TypeError('fetch failed'));

test('two offline phones that each add an invoice after INV-0007 get INV-0008 and INV-0009', async () => {
  const phone = await newOwner();
  for (let count = 0; count < 7; count += 1) await addInvoice(phone.store);
  const other = await secondDevice(phone);
  const added = [await addInvoice(phone.store), await addInvoice(other.store)];
  expect(added[0].provisionalNumber).toMatch(/^INV-0008-\w{4}$/);

  await Promise.all([syncOnce(phone.store), syncOnce(other.store)]);
  await syncOnce(phone.store);
  const numbers = await Promise.all(added.map(({ id }) => phone.store.get('documents', id)));
  expect(numbers.map(({ number }) => number).sort()).toEqual(['INV-0008', 'INV-0009']);
});

test('every reply lost once while 80 photos and a payment sync leaves 80 photos and one payment', async () => {
  let answered = null;
  const { store } = await newOwner({
    async fetch(url, request) {
      const reply = await fetch(url, request);
      if (!answered || answered.delete(url)) return reply;
      answered.add(url);
      return lost();
    },
  });
  const project = await saveProject(store, { name: 'Elm Street' });
  for (let count = 0; count < 80; count += 1) await addTinyPhoto(store, project.id);
  const invoice = await addInvoice(store);
  await recordPayment(store, { documentId: invoice.id, amount: 10_000, method: 'cash' });

  answered = new Set();
  let failures = 0;
  const attempt = () => syncOnce(store).then(() => uploadPending(store));
  while ((await Promise.allSettled([attempt()]))[0].reason) {
    failures += 1;
    expect(failures).toBeLessThan(100);
  }

  const server = await serverTables(store.workspaceId);
  expect(failures).toBeGreaterThan(3);
  expect([server.evidence.length, server.payments.length]).toEqual([80, 1]);
  expect(await deviceTables(store)).toEqual(server);
  expect(await unsentCount(store)).toBe(0);
  expect(await store.get('documents', invoice.id)).toMatchObject({
    number: 'INV-0001',
    balance: 12_000,
  });
});

test('a new device shows its projects first, keeps saves whole, and resumes where it was cut', async () => {
  const owner = await newOwner();
  const project = await saveProject(owner.store, { name: 'Elm Street' });
  for (let count = 0; count < 6; count += 1) {
    await addTinyPhoto(owner.store, project.id);
    await syncOnce(owner.store);
  }
  await saveProject(owner.store, { name: 'Newest job' });
  await syncOnce(owner.store);

  const asked = [];
  const { store } = await blankDevice(owner, {
    fetch(url, request) {
      if (url.endsWith('pull_changes')) asked.push(JSON.parse(request.body));
      return asked.length === 6 ? lost() : fetch(url, request);
    },
  });
  const progress = [];
  const options = { pace: { pageRows: 2, lanes: 1 }, onProgress: (done) => progress.push(done) };
  await expect(syncOnce(store, options)).rejects.toMatchObject({ code: 'offline' });

  const photos = await columnOf(store, 'evidence', 'id');
  expect(await columnOf(store, 'projects', 'name')).toEqual(['Elm Street', 'Newest job']);
  expect(photos.length).toBeGreaterThan(0);
  expect(photos.length).toBeLessThan(6);
  expect(await columnOf(store, 'files', 'ownerId')).toEqual(photos);
  expect(progress.at(-1)).toBeGreaterThan(progress[0]);

  await syncOnce(store, options);
  expect(asked[6].p_after).toBe(asked[5].p_after);
  expect(await deviceTables(store)).toEqual(await serverTables(store.workspaceId));

  const before = asked.length;
  await syncOnce(store);
  expect(asked).toHaveLength(before + 1);
});

test('rows still arrive while the numbering function is down', async () => {
  let down = true;
  const phone = await newOwner({
    fetch: (url, request) => (down && url.endsWith('/numbers') ? lost() : fetch(url, request)),
  });
  const office = await secondDevice(phone);
  await saveProject(office.store, { name: 'Elm Street' });
  await syncOnce(office.store);
  await addInvoice(phone.store);

  await expect(syncOnce(phone.store)).rejects.toMatchObject({ code: 'offline' });
  expect(await columnOf(phone.store, 'projects', 'name')).toEqual(['Elm Street']);
  down = false;
  await syncOnce(phone.store);
  expect(await columnOf(phone.store, 'documents', 'number')).toEqual(['INV-0001']);
});

test('an estimate converted on two devices becomes one invoice', async () => {
  const phone = await newOwner();
  const estimate = await addEstimate(phone.store);
  await signOff(phone.store, estimate);
  const office = await secondDevice(phone);
  await convertEstimate(phone.store, estimate.id);
  await convertEstimate(office.store, estimate.id);

  await syncInOrder(phone, office, phone);
  expect(await columnOf(office.store, 'documents', 'number')).toEqual(['EST-0001', 'INV-0001']);
  expect(await deviceTables(office.store)).toEqual(await deviceTables(phone.store));
  expect(await columnOf(office.store, 'sync_notices', 'kind')).toEqual([]);
});

test('a batch that the server keeps failing on shrinks until it gets through', async () => {
  const { store } = await newOwner({
    fetch: (url, request) =>
      request.body?.length > 30_000 ? Response.json({}, { status: 504 }) : fetch(url, request),
  });
  for (let count = 0; count < 40; count += 1) {
    await saveClient(store, { name: `Client ${count}`, address: 'x'.repeat(1000) });
  }
  const attempts = await Promise.allSettled(Array.from({ length: 8 }, () => syncOnce(store)));
  expect(attempts[0].reason.code).toBe('server');
  expect(await unsentCount(store)).toBe(0);
});

test('the strokes of one sitting go up as two changes', async () => {
  const { store } = await newOwner();
  const photo = await addTinyPhoto(store, (await saveProject(store, { name: 'Elm' })).id);
  await syncOnce(store);
  const marks = [];
  for (let count = 0; count < 20; count += 1) {
    marks.push({ type: 'text', x: 0.5, y: 0.5, text: `Mark ${count}` });
    await saveMarks(store, photo.id, marks, { log: count === 0 });
  }
  expect(await columnOf(store, 'outbox', 'entity')).toHaveLength(2);
  await syncOnce(store);
  expect((await serverTables(store.workspaceId)).evidence[0].annotations).toEqual(marks);
});

test('a token that the server finds expired is refreshed, and is no refusal', async () => {
  let expired = false;
  const { store } = await newOwner({
    fetch(url, request) {
      if (url.includes('refresh_token')) expired = false;
      const answer = { code: 'PGRST303', message: 'JWT expired' };
      return expired ? Response.json(answer, { status: 401 }) : fetch(url, request);
    },
  });
  expired = true;
  await syncOnce(store);
  expect(await unsentCount(store)).toBe(0);
});

test('signed out, or in as someone else, a device sends nothing and drops nothing', async () => {
  const { store, supabase } = await newOwner();
  await saveClient(store, { name: 'Sent' });
  await syncOnce(store);
  const unsent = await saveClient(store, { name: 'Unsent' });

  await supabase.auth.signOut();
  await expect(syncOnce(store)).rejects.toMatchObject({ code: 'signedOut' });
  await supabase.auth.signInWithPassword((await newAccount()).login);
  await expect(syncOnce(store)).rejects.toMatchObject({ code: 'signedOut' });

  expect(await columnOf(store, 'clients', 'name')).toEqual(['Sent', 'Unsent']);
  expect(await columnOf(store, 'outbox', 'lastError')).toEqual([null]);
  expect(await sql('select from clients where id = $1', [unsent.id])).toEqual([]);
});

import { PARTS_BUCKET } from '#invoicing/objects.js';
import { recordPayment } from '../../src/features/payments/api';
import { saveProject } from '../../src/features/projects/api';
import { openStore } from '../../src/shared/db/store';
import { fileOf } from '../../src/shared/media/localFiles';
import { uploadPending } from '../../src/shared/media/uploadPending';
import {
  listUploads,
  readUploadCounts,
  readUploadStanding,
  retryUploads,
  setWifiOnly,
} from '../../src/shared/media/uploadQueue';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner, setPlan, sql } from '../support/accounts';
import { nodeDevice, sha256 } from '../support/device';
import { addInvoice } from '../support/documents';
import { addPhoto } from '../support/evidence';
import {
  MIB,
  addClip,
  noSignal,
  storedBytes,
  storedKeys,
  syncWithFiles,
  watchedNetwork,
} from '../support/uploads';

let network, owner, store, project;

beforeEach(async () => {
  network = watchedNetwork();
  owner = await newOwner({ fetch: network.fetch });
  store = owner.store;
  project = await saveProject(store, { name: 'Maple Street' });
});

const variantsSent = () => network.uploads.map((key) => key.match(/\/(\w+)-\w{64}/)[1]);
const stateOf = async (ownerId) => (await readUploadStanding(store, ownerId)).state;

test('a 40 MB upload cut at 60% resumes after a restart and arrives with the same hash', async () => {
  const clip = await addClip(store, project.id, 40 * MIB);
  await syncOnce(store);

  // The phone dies with the thirteenth of twenty parts in flight: that request never returns.
  await new Promise((died) => {
    network.intercept = ({ key }, send) => (/\.12$/.test(key) ? new Promise(died) : send());
    uploadPending(store);
  });
  await owner.device.db.close();

  const device = await nodeDevice({ folder: owner.device.folder, supabase: owner.supabase });
  const readWhole = jest.spyOn(device.files, 'read');
  store = await openStore(device, store.membership);
  expect(await readUploadStanding(store, clip.ownerId)).toMatchObject({ sentBytes: 24 * MIB });

  Object.assign(network, { intercept: null, uploads: [] });
  await uploadPending(store);
  const resent = network.uploads.map((key) => Number(key.split('.')[1]));
  expect(resent).toEqual([12, 13, 14, 15, 16, 17, 18, 19]);
  expect(readWhole).not.toHaveBeenCalled();
  expect(await stateOf(clip.ownerId)).toBe('synced');
  expect(await sha256(await storedBytes(store.workspaceId, clip))).toBe(clip.sha256);
  expect(await storedKeys(store.workspaceId, PARTS_BUCKET)).toEqual([]);
});

test('with every reply lost once, 80 photos and a payment arrive once', async () => {
  for (let shot = 0; shot < 80; shot += 1) await addPhoto(store, project.id);
  const invoice = await addInvoice(store);
  await recordPayment(store, { documentId: invoice.id, amount: 10_000, method: 'cash' });

  // The server does each request's work, and only the repeat of that request gets the answer.
  const lost = new Set();
  network.intercept = async ({ url }, send) => {
    const response = await send();
    if (lost.delete(url)) return response;
    lost.add(url);
    await response.arrayBuffer();
    return noSignal();
  };
  const persist = (step, tries = 100) =>
    step(store).catch((error) => (tries ? persist(step, tries - 1) : Promise.reject(error)));
  await persist(syncOnce);
  await persist(uploadPending);

  const count = async (table) =>
    (await sql(`select from ${table} where workspace_id = $1`, [store.workspaceId])).length;
  expect([await count('evidence'), await count('payments')]).toEqual([80, 1]);
  expect(await storedKeys(store.workspaceId)).toHaveLength(320);
  expect(network.uploads).toHaveLength(320);
  expect(await readUploadCounts(store)).toMatchObject({ waiting: 0, failed: 0 });
});

test('4 MiB goes whole, one byte more in parts, and a lost reply to the join resends nothing', async () => {
  await addClip(store, project.id, 4 * MIB);
  const clip = await addClip(store, project.id, 4 * MIB + 1);
  network.intercept = ({ url }, send) =>
    url.endsWith('join-parts') ? send().then(noSignal) : send();
  await expect(syncWithFiles(store)).rejects.toMatchObject({ code: 'offline' });
  expect(await stateOf(clip.ownerId)).toBe('failed');

  await uploadPending(store);
  expect(await stateOf(clip.ownerId)).toBe('synced');
  expect(network.uploads).toHaveLength(1 + 3);
  expect(await sha256(await storedBytes(store.workspaceId, clip))).toBe(clip.sha256);
});

test('retried files whose parts have all arrived are joined one at a time', async () => {
  for (let index = 0; index < 3; index += 1) await addClip(store, project.id, 5 * MIB);
  network.intercept = ({ url }, send) => (url.endsWith('join-parts') ? noSignal() : send());
  await expect(syncWithFiles(store)).rejects.toMatchObject({ code: 'offline' });

  const joinEvents = [];
  network.intercept = ({ url }, send) => {
    if (!url.endsWith('join-parts')) return send();
    joinEvents.push('start');
    return send().finally(() => joinEvents.push('end'));
  };
  await uploadPending(store);
  expect(joinEvents).toEqual(['start', 'end', 'start', 'end', 'start', 'end']);
});

test('files wait for their rows, small copies go first, and originals can wait for Wi-Fi', async () => {
  const photo = await addPhoto(store, project.id);
  await addPhoto(store, project.id);
  network.requests = [];
  await uploadPending(store);
  expect(network.requests).toEqual([]);

  await setWifiOnly(store, true);
  await syncOnce(store);
  await uploadPending(store, { isMetered: () => true });
  expect(variantsSent().sort()).toEqual(['print', 'print', 'thumb', 'thumb']);
  expect(await stateOf(photo.id)).toBe('local');
  expect(await readUploadCounts(store)).toMatchObject({ waiting: 2, onlyFullSize: 2, failed: 0 });

  await uploadPending(store, { isMetered: () => false });
  expect(await stateOf(photo.id)).toBe('synced');
  network.requests = [];
  await uploadPending(store);
  expect(network.requests).toEqual([]);
});

test('a long upload makes way for a new photo’s small copies', async () => {
  await addClip(store, project.id, 5 * MIB);
  network.intercept = async ({ key }, send) => {
    if (/\.0$/.test(key)) await addPhoto(store, project.id).then(() => syncOnce(store));
    return send();
  };
  await syncWithFiles(store);
  expect(variantsSent().slice(1, 3).sort()).toEqual(['print', 'thumb']);
  expect(network.uploads).toHaveLength(3 + 4);
});

test('a file that the server keeps failing on holds up no other, and goes again by itself', async () => {
  const unlucky = await addPhoto(store, project.id);
  const lucky = await addPhoto(store, project.id);
  network.intercept = ({ key }, send) =>
    key && key.includes(unlucky.id) ? new Response('Bad gateway', { status: 502 }) : send();
  await expect(syncWithFiles(store)).rejects.toMatchObject({ code: 'interrupted' });
  expect([await stateOf(unlucky.id), await stateOf(lucky.id)]).toEqual(['failed', 'synced']);

  network.intercept = null;
  await uploadPending(store);
  expect(await stateOf(unlucky.id)).toBe('synced');
});

test.each([
  ['whole', 1000],
  ['in parts', 5 * MIB],
])(
  'a changed file sent %s never takes the original’s key, and waits for Retry',
  async (_, size) => {
    const clip = await addClip(store, project.id, size);
    const bytes = await store.files.read(clip.localPath);
    await store.files.write(clip.localPath, bytes.slice().fill(0, 0, 100));
    await syncWithFiles(store);
    expect(await listUploads(store, { failed: true, limit: 5 })).toMatchObject([
      { kind: 'video', projectName: 'Maple Street', state: 'failed', problem: 'damaged' },
    ]);
    expect(await storedKeys(store.workspaceId)).toEqual([]);

    await store.files.write(clip.localPath, bytes);
    await uploadPending(store);
    expect(await stateOf(clip.ownerId)).toBe('failed');
    await retryUploads(store, clip.ownerId);
    await uploadPending(store);
    expect(await sha256(await storedBytes(store.workspaceId, clip))).toBe(clip.sha256);
  },
);

test('an expired sign-in is not taken for a refusal', async () => {
  const photo = await addPhoto(store, project.id);
  await syncOnce(store);
  await owner.supabase.auth.signOut({ scope: 'local' });
  await expect(uploadPending(store)).rejects.toMatchObject({ code: 'signedOut' });
  expect(await stateOf(photo.id)).toBe('local');
});

test('files whose rows went up before a downgrade still upload', async () => {
  const photo = await addPhoto(store, project.id);
  await syncOnce(store);
  await setPlan(store.workspaceId, 'free');
  await syncWithFiles(store);
  const original = await fileOf(store, photo.id, 'original');
  expect(await sha256(await storedBytes(store.workspaceId, original))).toBe(photo.sha256);
});

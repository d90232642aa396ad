import { MEDIA_BUCKET, PARTS_BUCKET, objectKey, partKey } from '#invoicing/objects.js';
import { shareToPortal } from '../../src/features/portal/api';
import { saveProject } from '../../src/features/projects/api';
import { setAssignments } from '../../src/features/team/assignments';
import { fileOf } from '../../src/shared/media/localFiles';
import { uploadPending } from '../../src/shared/media/uploadPending';
import { fileToRescue, listUploads } from '../../src/shared/media/uploadQueue';
import { callFunction } from '../../src/shared/server/callServer';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newClient, newOwner, randomLogin, sql } from '../support/accounts';
import { addEstimate, drawSignature } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { supabaseStatus } from '../support/localSupabase';
import { mailCount } from '../support/mail';
import { openPortal, tokenOf } from '../support/portal';
import { newWorker } from '../support/team';
import { MIB, addClip, storedKeys, syncWithFiles } from '../support/uploads';

const BYTES = new Uint8Array([1, 2, 3]);

let owner, project, worker, outsiders, estimate, link, clip, keys;

const remove = ({ store }) =>
  sql("update members set status = 'removed' where id = $1", [store.memberId]);
const keyOf = (file) => objectKey(owner.store.workspaceId, file);
const allObjects = () =>
  Promise.all(
    [MEDIA_BUCKET, PARTS_BUCKET].map((name) => storedKeys(owner.store.workspaceId, name)),
  );
const canRead = async (client, bucket, key) =>
  !(await client.storage.from(bucket).download(key)).error ||
  !(await client.storage.from(bucket).createSignedUrl(key, 60)).error;

beforeAll(async () => {
  owner = await newOwner();
  const { store } = owner;
  project = await saveProject(store, { name: 'Maple Street' });
  const photo = await addPhoto(store, project.id);
  const signature = await drawSignature(store);
  estimate = await addEstimate(store, { signature });
  await syncWithFiles(store);
  link = await shareToPortal(store, estimate.id);

  // A large upload that has begun: its row and one part are on the server.
  clip = await addClip(store, project.id, 5 * MIB);
  await syncOnce(store);
  keys = {
    photo: keyOf(await fileOf(store, photo.id, 'original')),
    signature: keyOf(await store.get('files', signature.id)),
    part: partKey(keyOf(clip), 0),
  };
  await owner.supabase.storage.from(PARTS_BUCKET).upload(keys.part, BYTES);

  worker = await newWorker(owner, { projectIds: [project.id] });
  const removed = await newWorker(owner, { role: 'admin' });
  await remove(removed);
  outsiders = {
    'a signed-out caller': newClient(),
    'another workspace’s admin': (await newOwner()).supabase,
    'an unassigned worker': (await newWorker(owner)).supabase,
    'a removed admin': removed.supabase,
  };
});

describe.each([
  'a signed-out caller',
  'another workspace’s admin',
  'an unassigned worker',
  'a removed admin',
])('%s', (who) => {
  test('reads, lists, adds and removes nothing in either bucket', async () => {
    const client = outsiders[who];
    const before = await allObjects();
    const cases = [
      [MEDIA_BUCKET, keys.photo, keyOf(clip)],
      [PARTS_BUCKET, keys.part, partKey(keyOf(clip), 1)],
    ];
    for (const [name, stored, awaited] of cases) {
      const bucket = client.storage.from(name);
      expect(await canRead(owner.supabase, name, stored)).toBe(true);
      expect(await canRead(client, name, stored)).toBe(false);
      expect((await bucket.list(owner.store.workspaceId)).data ?? []).toEqual([]);
      expect((await bucket.upload(awaited, BYTES)).error).toMatchObject({ statusCode: '403' });
      await bucket.remove([stored]);
    }
    expect(await allObjects()).toEqual(before);
    const { data } = await client.rpc('upload_states', { p_file_ids: [clip.id] });
    expect(data ?? {}).toEqual({});
  });

  test('is refused by every function', async () => {
    const client = outsiders[who];
    const { email: to } = randomLogin();
    const body = { fileId: clip.id, documentId: estimate.id, reissue: true, to };
    for (const name of ['join-parts', 'portal-link', 'send-document']) {
      const { response } = await client.functions.invoke(name, { body });
      expect([401, 403]).toContain(response.status);
    }
    const p_token = tokenOf(link.url);
    const calls = {
      issue_portal_link: { p_document_id: estimate.id, p_utc_offset_minutes: 0, p_reissue: true },
      claim_mail_allowance: { p_workspace_id: owner.store.workspaceId },
      portal_rows: { p_token },
      portal_file: { p_token, p_file_id: clip.id },
      portal_mark_viewed: { p_token },
      portal_sign: { p_token, p_revision: 1, p_signoff: {} },
    };
    for (const [name, args] of Object.entries(calls)) {
      expect([401, 403]).toContain((await client.rpc(name, args)).status);
    }
    expect(await mailCount(to)).toBe(0);
    expect((await openPortal(link.url)).status).toBe(200);
  });
});

test('the buckets are private', async () => {
  const address = `${supabaseStatus().API_URL}/storage/v1/object/public/media/${keys.photo}`;
  expect((await fetch(address)).ok).toBe(false);
});

test('an assigned worker reads the project’s photos, but no signature and no one else’s upload', async () => {
  const { supabase } = worker;
  expect(await canRead(supabase, MEDIA_BUCKET, keys.photo)).toBe(true);
  expect(await canRead(supabase, MEDIA_BUCKET, keys.signature)).toBe(false);
  expect(await canRead(supabase, PARTS_BUCKET, keys.part)).toBe(false);

  // A row of their own for a teammate's original does not give them its key either.
  const { ownerTable, ownerId, variant, mime, bytes, sha256 } = clip;
  const copy = await worker.store.write((tx) =>
    tx.insert('files', { ownerTable, ownerId, variant, mime, bytes, sha256 }),
  );
  await syncOnce(worker.store);
  const { error } = await supabase.storage.from(MEDIA_BUCKET).upload(keyOf(clip), BYTES);
  expect(error).toMatchObject({ statusCode: '403' });
  await expect(callFunction(supabase, 'join-parts', { fileId: copy.id })).rejects.toMatchObject({
    code: 'refused',
  });
});

test('even an admin can neither change an object nor store one that no row names', async () => {
  const before = await allObjects();
  const media = owner.supabase.storage.from(MEDIA_BUCKET);
  const parts = owner.supabase.storage.from(PARTS_BUCKET);
  const attempts = [
    () => media.upload(keys.photo, BYTES, { upsert: true }),
    () => media.upload(`${owner.store.workspaceId}/anything`, BYTES),
    () => media.upload(keyOf({ ...clip, sha256: '0'.repeat(64) }), BYTES),
    () => parts.upload(partKey(keyOf(clip), 3), BYTES),
  ];
  for (const attempt of attempts) expect((await attempt()).error).not.toBeNull();
  await media.remove([keys.photo]);
  expect(await allObjects()).toEqual(before);
  expect((await media.download(keys.photo)).data.size).toBeGreaterThan(BYTES.length);
  await expect(callFunction(owner.supabase, 'join-parts', { fileId: clip.id })).rejects.toThrow(
    'have not arrived',
  );
});

test('a worker uploads their own, and keeps under "Not sent" what their removal cut off', async () => {
  const leaver = await newWorker(owner, { projectIds: [project.id] });
  const sent = await addClip(leaver.store, project.id, 5 * MIB);
  await syncWithFiles(leaver.store);
  expect(await storedKeys(owner.store.workspaceId)).toContain(keyOf(sent));

  const photo = await addPhoto(leaver.store, project.id);
  await syncOnce(leaver.store);
  await remove(leaver);
  await uploadPending(leaver.store);
  await syncOnce(leaver.store);
  expect(await listUploads(leaver.store, { failed: true, limit: 5 })).toMatchObject([
    { ownerId: photo.id, problem: 'refused' },
  ]);
  const rescued = await fileToRescue(leaver.store, photo.id);
  expect(rescued.variant).toBe('original');
  expect(await leaver.store.files.exists(rescued.localPath)).toBe(true);
});

test('a worker taken off a project finishes their own upload, but cannot fetch it back', async () => {
  const { store, supabase } = await newWorker(owner, { projectIds: [project.id] });
  const clips = [await addClip(store, project.id, 1000), await addClip(store, project.id, 5 * MIB)];
  await syncOnce(store);
  await setAssignments(owner.store, [
    { projectId: project.id, memberId: store.memberId, assigned: false },
  ]);
  await syncOnce(owner.store);

  await syncWithFiles(store);
  for (const file of clips) {
    expect(await storedKeys(owner.store.workspaceId)).toContain(keyOf(file));
    expect(await canRead(supabase, MEDIA_BUCKET, keyOf(file))).toBe(false);
  }
});

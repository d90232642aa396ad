import { listActivity } from '../../src/features/activity/api';
import { saveProject } from '../../src/features/projects/api';
import {
  listMembers,
  readSeats,
  refreshMember,
  removeMember,
  setOwnName,
  setRole,
} from '../../src/features/team/api';
import { setAssignments } from '../../src/features/team/assignments';
import { listLeftovers } from '../../src/features/team/leftovers';
import {
  followMemberships,
  joinWorkspace,
  leaveWorkspace,
  listDepartures,
} from '../../src/features/team/membership';
import { readAccess } from '../../src/shared/access/access';
import { uploadPending } from '../../src/shared/media/uploadPending';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner, setPlan, sql } from '../support/accounts';
import { blankDevice } from '../support/devices';
import { addPhoto } from '../support/evidence';
import { atOnce, invite, newWorker } from '../support/team';

const idsIn = async (store, table) =>
  (await store.all(`select id from {${table}} where deletedAt is null`)).map(({ id }) => id).sort();

const adminsOf = ({ store }) =>
  sql("select id from members where workspace_id = $1 and role = 'admin' and status = 'active'", [
    store.workspaceId,
  ]);

async function sentPhoto(store, projectId) {
  const photo = await addPhoto(store, projectId);
  await syncOnce(store);
  await uploadPending(store);
  return photo;
}

const originalPath = async (store, { id }) =>
  (await store.first("select * from {files} where ownerId = ? and variant = 'original'", [id]))
    .localPath;

test('assigning brings a project’s history, and unassigning takes all but unsent work', async () => {
  const owner = await newOwner();
  const { id: projectId } = await saveProject(owner.store, { name: 'Last week’s roof' });
  const older = await sentPhoto(owner.store, projectId);
  const { store } = await newWorker(owner);
  async function assign(assigned) {
    await setAssignments(owner.store, [{ projectId, memberId: store.memberId, assigned }]);
    await syncOnce(owner.store);
    await syncOnce(store);
  }
  expect(await idsIn(store, 'projects')).toEqual([]);

  await assign(true);
  expect(await idsIn(store, 'evidence')).toEqual([older.id]);

  const unsent = await addPhoto(store, projectId);
  await assign(false);
  expect(await idsIn(store, 'projects')).toEqual([]);
  expect(await idsIn(store, 'evidence')).toEqual([unsent.id]);
  expect(await store.files.exists(await originalPath(store, unsent))).toBe(true);
});

test('a removed member keeps only what never uploaded, and can be invited back', async () => {
  const owner = await newOwner();
  const { id: projectId } = await saveProject(owner.store, { name: 'Hail damage' });
  const { store, device, login } = await newWorker(owner, { projectIds: [projectId] });
  const { memberId } = store;
  const sent = await sentPhoto(store, projectId);
  const sentPath = await originalPath(store, sent);
  const rowOnly = await addPhoto(store, projectId);
  await syncOnce(store);
  const offline = await addPhoto(store, projectId);

  expect((await refreshMember(owner.store, memberId)).lastSyncAt).toEqual(expect.any(String));
  await removeMember(owner.store, memberId);
  expect((await readSeats(owner.store)).used).toBe(1);
  await syncOnce(store);

  expect((await readAccess(store)).status).toBe('removed');
  expect(await idsIn(store, 'projects')).toEqual([]);
  expect(await store.files.exists(sentPath)).toBe(false);
  const { captures } = await listLeftovers(store);
  expect(captures.map(({ id }) => id).sort()).toEqual([rowOnly.id, offline.id].sort());
  for (const kept of captures) {
    expect(await store.files.exists(await originalPath(store, kept))).toBe(true);
  }
  await syncOnce(owner.store);
  expect((await owner.store.get('evidence', sent.id)).createdBy).toBe(memberId);
  expect((await listMembers(owner.store))[1]).toMatchObject({
    name: 'Lee Park',
    state: 'removed',
    projectCount: 0,
  });

  const { inviteCode: code } = await invite(owner, login.email);
  await setAssignments(owner.store, [{ projectId, memberId, assigned: true }]);
  await syncOnce(owner.store);
  const back = await joinWorkspace(device, { code, name: 'Lee Park' });
  await syncOnce(back);
  await syncOnce(back);
  await uploadPending(back);
  await syncOnce(owner.store);
  const all = [sent.id, rowOnly.id, offline.id].sort();
  expect([await idsIn(back, 'evidence'), await idsIn(owner.store, 'evidence')]).toEqual([all, all]);
  expect((await listLeftovers(back)).captures).toEqual([]);
});

test('a copy that is not open follows a removal, and a return made on another device', async () => {
  const owner = await newOwner();
  const { id } = await saveProject(owner.store, { name: 'Hail damage' });
  const worker = await newWorker(owner, { projectIds: [id] });
  const { store } = worker;
  const elsewhere = await blankDevice(worker);
  const follow = async () => {
    await followMemberships([store]);
    return [(await readAccess(store)).status, await idsIn(store, 'projects')];
  };
  expect(await follow()).toEqual(['active', [id]]);

  await removeMember(owner.store, store.memberId);
  expect(await follow()).toEqual(['removed', []]);

  const { inviteCode: code } = await invite(owner, worker.login.email);
  await joinWorkspace(elsewhere.device, { code, name: 'Lee Park' });
  expect(await follow()).toEqual(['active', []]);
});

test('roles change on Premium only, the last admin stays, and all of it is logged', async () => {
  const owner = await newOwner();
  const worker = await newWorker(owner);
  const [sam, lee] = [owner.store.memberId, worker.store.memberId];
  const { workspaceId } = owner.store;
  await expect(setRole(owner.store, lee, 'admin')).rejects.toMatchObject({ need: 'roleControls' });
  expect(await invite(owner, worker.login.email, 'admin')).toMatchObject({ role: 'field' });

  await setPlan(workspaceId, 'premium');
  const lastAdmin = /needs an admin/;
  await expect(setRole(owner.store, sam, 'field')).rejects.toThrow(lastAdmin);
  await expect(removeMember(owner.store, sam)).rejects.toThrow(lastAdmin);
  await expect(leaveWorkspace(owner.device, workspaceId)).rejects.toThrow(lastAdmin);
  await expect(leaveWorkspace(owner.device, workspaceId, sam)).rejects.toThrow(lastAdmin);

  await setRole(owner.store, lee, 'admin');
  await setRole(owner.store, lee, 'field');
  await removeMember(owner.store, lee);
  const log = await sql(
    `select action, created_by from activity_entries where entity_id = $1 order by revision`,
    [lee],
  );
  expect(log.map(Object.values)).toEqual([
    ['invited', sam],
    ['joined', lee],
    ['made_admin', sam],
    ['made_field', sam],
    ['removed', sam],
  ]);
});

test('the last admin hands over and leaves, on any plan', async () => {
  const owner = await newOwner();
  const worker = await newWorker(owner);
  const { workspaceId, memberId } = worker.store;
  expect(await listDepartures(worker.device)).toMatchObject([{ outcome: 'leave', successors: [] }]);
  expect(await listDepartures(owner.device)).toMatchObject([
    { outcome: 'handOver', successors: [{ id: memberId, name: 'Lee Park' }] },
  ]);

  await leaveWorkspace(owner.device, workspaceId, memberId);

  expect(await adminsOf(owner)).toEqual([{ id: memberId }]);
  expect(await listDepartures(owner.device)).toEqual([]);
});

test('two admins removing each other at once leave one', async () => {
  const owner = await newOwner();
  const pair = [owner, await newWorker(owner, { role: 'admin' })];

  const results = await atOnce(owner.store.workspaceId, [
    () => removeMember(pair[0].store, pair[1].store.memberId),
    () => removeMember(pair[1].store, pair[0].store.memberId),
  ]);

  const winners = pair.filter((_, at) => results[at].status === 'fulfilled');
  expect(winners).toHaveLength(1);
  expect(await adminsOf(owner)).toEqual([{ id: winners[0].store.memberId }]);
  expect(results.find(({ reason }) => reason).reason.message).toMatch(/not a member/);
});

test('after a downgrade the later member is read-only, is told why, and can be removed', async () => {
  const owner = await newOwner();
  const { id: projectId } = await saveProject(owner.store, { name: 'Hail damage' });
  const { store } = await newWorker(owner, { projectIds: [projectId] });

  await setPlan(store.workspaceId, 'free');
  await Promise.all([syncOnce(store), syncOnce(owner.store)]);

  expect(await idsIn(store, 'projects')).toEqual([projectId]);
  await expect(addPhoto(store, projectId)).rejects.toThrow(/more members than its plan has seats/);
  expect((await listMembers(owner.store)).map(({ readOnly }) => readOnly)).toEqual([0, 1]);
  await removeMember(owner.store, store.memberId);
  expect(await readSeats(owner.store)).toMatchObject({ used: 1, total: 1 });
});

test('a worker’s new name syncs to the admin, and the log keeps the previous one', async () => {
  const owner = await newOwner();
  const worker = await newWorker(owner, { name: 'lee prak' });

  await setOwnName(worker.store, 'Lee Park');
  await syncOnce(owner.store);

  expect((await readAccess(worker.store)).name).toBe('Lee Park');
  expect(
    await listActivity(owner.store, { memberId: worker.store.memberId, limit: 1 }),
  ).toMatchObject([{ action: 'renamed', actorName: 'Lee Park', label: 'lee prak' }]);
});

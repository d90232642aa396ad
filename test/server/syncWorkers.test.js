import { describeEvidence, moveEvidence, tagEvidence } from '../../src/features/evidence/api';
import { recordPayment } from '../../src/features/payments/api';
import { saveProject } from '../../src/features/projects/api';
import {
  listDescribedNotices,
  listRefused,
  readRefusedSave,
  restoreLostEdit,
} from '../../src/features/sync/api';
import { saveTask, setTaskDone } from '../../src/features/tasks/api';
import { removeMember, setRole } from '../../src/features/team/api';
import { setAssignments } from '../../src/features/team/assignments';
import { mediaFolder } from '../../src/shared/db/memberships';
import { uploadPending } from '../../src/shared/media/uploadPending';
import { unsentCount } from '../../src/shared/sync/outbox';
import { discardSave, moveUnsentEvidence } from '../../src/shared/sync/refusals';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { columnOf, syncInOrder } from '../support/devices';
import { addInvoice } from '../support/documents';
import { addTinyPhoto } from '../support/simulation/actions';
import { newWorker } from '../support/team';

/** An owner with two projects, and a worker on the first. */
async function crew(options) {
  const owner = await newOwner({ plan: 'premium' });
  const elm = (await saveProject(owner.store, { name: 'Elm' })).id;
  const oak = (await saveProject(owner.store, { name: 'Oak' })).id;
  const worker = await newWorker(owner, { projectIds: [elm], ...options });
  async function assign(projectId, assigned) {
    await setAssignments(owner.store, [{ projectId, memberId: worker.store.memberId, assigned }]);
    await syncOnce(owner.store);
  }
  return { owner, worker, elm, oak, assign };
}

const storedFiles = ({ store }) => store.files.list(mediaFolder(store.membership));

test('a worker assigned to last week’s project gets all of its older evidence, also after a cut', async () => {
  let cuts = 1;
  const { owner, worker, oak, assign } = await crew({
    fetch(url, request) {
      const backfillPage = /p_projects.*p_until/.test(request.body);
      return backfillPage && cuts-- > 0
        ? Promise.reject(new TypeError('Cut'))
        : fetch(url, request);
    },
  });
  for (let count = 0; count < 4; count += 1) {
    await addTinyPhoto(owner.store, oak);
    await syncOnce(owner.store);
  }
  await syncOnce(worker.store);
  expect(await columnOf(worker.store, 'evidence', 'id')).toEqual([]);

  await assign(oak, true);
  const options = { pace: { pageRows: 4, lanes: 2 } };
  await expect(syncOnce(worker.store, options)).rejects.toMatchObject({ code: 'offline' });
  await syncOnce(worker.store, options);
  for (const table of ['projects', 'evidence', 'files']) {
    expect(await columnOf(worker.store, table, 'id')).toEqual(
      await columnOf(owner.store, table, 'id'),
    );
  }
});

test('an unassigned worker loses the project but not an unsent photo, which can be moved', async () => {
  const { owner, worker, elm, oak, assign } = await crew();
  const { store } = worker;
  await addTinyPhoto(store, elm);
  await syncOnce(store);
  await uploadPending(store);
  const unsent = await addTinyPhoto(store, elm);
  await assign(elm, false);
  await assign(oak, true);

  await syncOnce(store);
  expect(await columnOf(store, 'projects', 'name')).toEqual(['Oak']);
  expect(await columnOf(store, 'evidence', 'id')).toEqual([unsent.id]);
  expect(await storedFiles(worker)).toHaveLength(1);
  const [{ groupId, reason }] = await listRefused(store);
  expect(reason).toBe('You are not assigned to this project.');
  await expect(discardSave(store, groupId)).rejects.toThrow('cannot be discarded');

  await moveUnsentEvidence(store, (await readRefusedSave(store, groupId)).evidenceIds, oak);
  await syncInOrder(worker, owner);
  await uploadPending(store);
  expect((await owner.store.get('evidence', unsent.id)).projectId).toBe(oak);
  expect(await unsentCount(store)).toBe(0);
});

test('discarding a refused edit in an unassigned project deletes the photo’s files', async () => {
  const { worker, elm, assign } = await crew();
  const { store } = worker;
  const photo = await addTinyPhoto(store, elm);
  await syncOnce(store);
  await uploadPending(store);
  await describeEvidence(store, photo.id, { note: 'North slope' });
  await assign(elm, false);
  await syncOnce(store);

  const [{ groupId }] = await listRefused(store);
  await discardSave(store, groupId);

  expect(await columnOf(store, 'files', 'id')).toEqual([]);
  expect(await storedFiles(worker)).toEqual([]);
});

test('evidence moved out of a worker’s projects leaves their device, unless only they have the original', async () => {
  const { owner, worker, elm, oak } = await crew();
  const uploaded = await addTinyPhoto(worker.store, elm);
  await syncOnce(worker.store);
  await uploadPending(worker.store);
  const waiting = await addTinyPhoto(worker.store, elm);
  await syncInOrder(worker, owner);

  await moveEvidence(owner.store, [uploaded.id, waiting.id], oak);
  await syncInOrder(owner, worker);
  expect(await columnOf(worker.store, 'evidence', 'id')).toEqual([waiting.id]);
  expect(await columnOf(worker.store, 'evidence', 'projectId')).not.toContain(elm);
  expect(await storedFiles(worker)).toHaveLength(1);

  await moveEvidence(owner.store, [uploaded.id], elm);
  await syncInOrder(owner, worker);
  expect(await columnOf(worker.store, 'files', 'ownerId')).toContain(uploaded.id);
});

test('a worker is notified when a move out of their projects overwrites their edit', async () => {
  const { owner, worker, elm, oak } = await crew();
  const photo = await addTinyPhoto(worker.store, elm);
  await syncOnce(worker.store);
  await uploadPending(worker.store);
  await syncOnce(owner.store);
  await describeEvidence(worker.store, photo.id, { note: 'North slope' });
  await syncOnce(worker.store);

  await moveEvidence(owner.store, [photo.id], oak);
  await syncInOrder(owner, worker);

  expect(await listDescribedNotices(worker.store)).toMatchObject([
    { kind: 'departed', entityId: photo.id, mine: { note: 'North slope' }, theirs: null },
  ]);
});

test('files that arrive ahead of their evidence survive a change of projects in mid-pull', async () => {
  let pagesLeft = Infinity;
  const { owner, worker, elm, oak, assign } = await crew({
    fetch: (url, request) =>
      /p_until/.test(request.body) && pagesLeft-- <= 0
        ? Promise.reject(new TypeError('Cut'))
        : fetch(url, request),
  });
  const photo = await addTinyPhoto(owner.store, elm);
  await syncOnce(owner.store);
  await tagEvidence(owner.store, [photo.id], 'before');
  await syncOnce(owner.store);

  pagesLeft = 1;
  await expect(syncOnce(worker.store, { pace: { pageRows: 1, lanes: 1 } })).rejects.toThrow();
  expect(await columnOf(worker.store, 'files', 'ownerId')).toEqual([photo.id]);
  expect(await columnOf(worker.store, 'evidence', 'id')).toEqual([]);

  await assign(oak, true);
  await syncOnce(worker.store);
  expect(await columnOf(worker.store, 'files', 'ownerId')).toEqual([photo.id]);
});

test('a photo that a worker moved out of a lost project while offline goes up by itself', async () => {
  const { worker, elm, oak, assign } = await crew();
  await assign(oak, true);
  await syncOnce(worker.store);
  await moveEvidence(worker.store, [(await addTinyPhoto(worker.store, elm)).id], oak);
  await assign(elm, false);
  await syncOnce(worker.store);
  await uploadPending(worker.store);
  expect(await columnOf(worker.store, 'evidence', 'projectId')).toEqual([oak]);
  expect(await unsentCount(worker.store)).toBe(0);
});

test('a worker’s tick does not undo an admin’s edit of the task', async () => {
  const { owner, worker, elm } = await crew();
  const { id } = await saveTask(owner.store, { projectId: elm, title: 'Tarp' });
  await syncInOrder(owner, worker);
  await saveTask(owner.store, { id, title: 'Tarp the north side' });
  await syncOnce(owner.store);
  await setTaskDone(worker.store, id, true);
  await syncInOrder(worker, owner);
  expect(await owner.store.get('tasks', id)).toMatchObject({
    title: 'Tarp the north side',
    done: true,
  });
});

test('a tick that loses to a later edit of the task can be put back, and is all that is offered', async () => {
  const { owner, worker, elm } = await crew();
  const { id } = await saveTask(owner.store, { projectId: elm, title: 'Tarp' });
  await syncInOrder(owner, worker);
  worker.store.clock.offsetMs -= 60_000;
  await setTaskDone(worker.store, id, true);
  await saveTask(owner.store, { id, title: 'Tarp the north side' });
  await syncInOrder(owner, worker);

  const [notice] = await listDescribedNotices(worker.store);
  expect(notice.fields).toEqual([{ key: 'done', mine: true, theirs: false }]);
  await restoreLostEdit(worker.store, notice, ['done']);
  await syncInOrder(worker, owner);
  expect(await owner.store.get('tasks', id)).toMatchObject({
    title: 'Tarp the north side',
    done: true,
  });
});

test('a change of role purges or backfills the money, and an unsent payment outlasts it', async () => {
  const { owner, worker: colleague } = await crew({ role: 'admin' });
  const { store } = colleague;
  const { id: documentId } = await addInvoice(owner.store);
  await syncInOrder(owner, colleague);
  await recordPayment(store, { documentId, amount: 10_000, method: 'cash' });

  await setRole(owner.store, store.memberId, 'field');
  await syncOnce(store);
  expect(await columnOf(store, 'documents', 'id')).toEqual([]);
  expect(await columnOf(store, 'members', 'id')).toEqual([store.memberId]);
  expect(await listRefused(store)).toMatchObject([{ record: { entity: 'payments' } }]);

  await setRole(owner.store, store.memberId, 'admin');
  await syncOnce(store);
  expect(await columnOf(store, 'documents', 'balance')).toEqual([12_000]);
  expect(await unsentCount(store)).toBe(0);
});

test('a removed member’s device keeps only what never uploaded', async () => {
  const { owner, worker, elm } = await crew();
  await addTinyPhoto(owner.store, elm);
  const rowOnly = await addTinyPhoto(worker.store, elm);
  await syncInOrder(owner, worker);
  const unsent = await addTinyPhoto(worker.store, elm);

  await removeMember(owner.store, worker.store.memberId);
  await syncOnce(worker.store);
  expect(await columnOf(worker.store, 'members', 'status')).toEqual(['removed']);
  expect(await columnOf(worker.store, 'projects', 'id')).toEqual([]);
  expect(await columnOf(worker.store, 'evidence', 'id')).toEqual([rowOnly.id, unsent.id].sort());
  expect(await storedFiles(worker)).toHaveLength(2);
});

import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { attachEvidence } from '../../../src/features/documents/api';
import { setRole } from '../../../src/features/team/api';
import { localPathOf } from '../../../src/shared/media/openFile';
import { uploadPending } from '../../../src/shared/media/uploadPending';
import { syncOnce } from '../../../src/shared/sync/syncOnce';
import { addPhoto } from '../../support/evidence';
import { newWorker } from '../../support/team';
import {
  callEveryFunction,
  callEveryRpc,
  readEveryObject,
  readEveryTable,
  saveOf,
  writeEveryBucket,
  writeEveryTable,
} from './attempts';
import { listTables, snapshotOf } from './catalog';
import { newCompany, secretsIn } from '../../support/company';

let company;
let worker;
let ownPhoto;

beforeAll(async () => {
  company = await newCompany();
  worker = await newWorker(company.owner, { projectIds: [company.shared.id] });
  ownPhoto = await addPhoto(worker.store, company.shared.id);
  await syncOnce(worker.store);
  await uploadPending(worker.store);
  await syncOnce(company.owner.store);
  await attachEvidence(company.owner.store, company.invoice.id, [ownPhoto.id]);
  await syncOnce(company.owner.store);
});

const leaksIn = (value) => secretsIn(JSON.stringify(value), company);

/** Every byte in a device's folder: its database, the database's log and its media. */
const bytesOn = ({ folder }) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'))
    .join('\n');

async function fetchEveryFile(store) {
  const files = await store.all('select * from {files} where id != ?', [company.unjoined.id]);
  for (const file of files) await localPathOf(store, file);
}

/** Pushes as a tampered device would, and resolves to the refusals. */
async function push(saves) {
  const { data } = await worker.supabase
    .rpc('push_changes', {
      p_workspace_id: company.workspaceId,
      p_device_id: randomUUID(),
      p_sent_at: new Date().toISOString(),
      p_saves: saves,
    })
    .throwOnError();
  return data.refused;
}

test('the tables give a worker their projects and nothing of money or other people', async () => {
  const found = await readEveryTable(worker.supabase);
  const { memberId } = worker.store;
  expect(leaksIn(found)).toEqual([]);
  expect(Object.keys(found)).toEqual([
    'assignments',
    'brandings',
    'evidence',
    'files',
    'inventory_items',
    'members',
    'projects',
    'stock_moves',
    'tasks',
    'workspaces',
  ]);
  expect(found).toMatchObject({
    members: [{ id: memberId }],
    assignments: [{ member_id: memberId }],
    projects: [{ id: company.shared.id, client_name: 'Dana Reyes' }],
  });
});

test('no RPC, function, bucket or direct write gives a worker more, or changes anything', async () => {
  const { supabase } = worker;
  const before = await snapshotOf(company.workspaceId);

  const answers = await callEveryRpc(supabase, company, [
    'leave_workspace',
    'delete_account',
    'set_own_name',
  ]);
  expect(leaksIn(answers)).toEqual([]);
  expect(Object.keys(answers)).toEqual([
    'list_closed_files',
    'list_departures',
    'pull_changes',
    'push_changes',
    'upload_states',
    'workspace_plan',
  ]);
  const everything = { p_until: Number.MAX_SAFE_INTEGER, p_tables: await listTables() };
  for (const range of [everything, { p_projects: [company.unshared.id] }, { p_page_rows: 1 }]) {
    const args = { p_workspace_id: company.workspaceId, ...range };
    expect(leaksIn(await supabase.rpc('pull_changes', args).throwOnError())).toEqual([]);
  }
  expect(await callEveryFunction(supabase, company)).toEqual({});

  const owners = (await readEveryObject(supabase, company)).map((key) =>
    key.split('/', 3).slice(1),
  );
  expect(new Set(owners.map((owner) => owner.join('/')))).toEqual(
    new Set([
      `brandings/${company.workspaceId}`,
      `evidence/${company.shared.photo.id}`,
      `evidence/${ownPhoto.id}`,
    ]),
  );
  expect(await writeEveryBucket(supabase, company)).toEqual([]);
  expect(await writeEveryTable(supabase, company)).toEqual({});
  expect(await snapshotOf(company.workspaceId)).toEqual(before);
});

test('a worker cannot raise their role, assign themselves or change what is not theirs', async () => {
  const before = await snapshotOf(company.workspaceId);
  const { memberId } = worker.store;
  const { shared, unshared, workspaceId } = company;
  const now = new Date().toISOString();
  const rowOf = (table, id) => before[`public.${table}`].find((row) => row.id === id);
  const edit = (table, row, changes) => saveOf(table, { ...row, ...changes }, row.edited_at);
  const copy = (table, row, changes) =>
    saveOf(table, { ...row, id: randomUUID(), created_by: memberId, ...changes });
  const assignment = before['public.assignments'].find((row) => row.member_id === memberId);
  const own = rowOf('evidence', ownPhoto.id);

  const saves = [
    edit('members', rowOf('members', memberId), { role: 'admin' }),
    edit('workspaces', rowOf('workspaces', workspaceId), { plan: 'free' }),
    copy('assignments', assignment, { project_id: unshared.id }),
    edit('assignments', assignment, { project_id: unshared.id }),
    edit('projects', rowOf('projects', shared.id), { name: 'Mine' }),
    edit('evidence', rowOf('evidence', shared.photo.id), { note: 'Mine', created_by: memberId }),
    edit('evidence', rowOf('evidence', unshared.photo.id), { project_id: shared.id }),
    edit('evidence', own, { project_id: unshared.id }),
    // It is on a sent invoice, which the refusal must not name.
    edit('evidence', own, { deleted_at: now }),
    copy('evidence', own, { created_by: company.teammate.store.memberId }),
  ];
  for (const table of await listTables()) {
    const rows = before[`public.${table}`];
    const row = rows.find((each) => Object.values(each).includes(unshared.id)) ?? rows[0];
    saves.push(copy(table, row), edit(table, row, { deleted_at: now }));
  }
  const asImported = saves.map((save) => ({ ...save, id: randomUUID(), imported: true }));
  saves.push(...asImported);
  const refused = await push(saves);

  expect(saves.filter((save) => !refused.some(({ id }) => id === save.id))).toEqual([]);
  expect(refused.filter(({ code }) => code === 'invalid')).toEqual([]);
  expect(leaksIn(refused)).toEqual([]);
  expect(await snapshotOf(workspaceId)).toEqual(before);

  const backdated = { note: 'North slope', captured_at: '2020-01-01T00:00:00Z' };
  expect(await push([edit('evidence', own, backdated)])).toEqual([]);
  expect((await snapshotOf(workspaceId))['public.evidence']).toContainEqual(
    expect.objectContaining({ id: own.id, note: 'North slope', captured_at: own.captured_at }),
  );
});

test('a worker’s device holds none of it either', async () => {
  await syncOnce(worker.store);
  await fetchEveryFile(worker.store);
  expect(bytesOn(worker.device)).toContain('Shared roof');
  expect(secretsIn(bytesOn(worker.device), company)).toEqual([]);
});

test('nor does the device of an admin who has been made a worker', async () => {
  const { owner, shared } = company;
  const { store, device } = await newWorker(owner, { role: 'admin', projectIds: [shared.id] });
  await fetchEveryFile(store);
  expect(secretsIn(bytesOn(device), company)).not.toEqual([]);

  await setRole(owner.store, store.memberId, 'field');
  await syncOnce(store);

  expect(await store.all('select id from {projects}')).toEqual([{ id: shared.id }]);
  expect(new Set(secretsIn(bytesOn(device), company))).toEqual(new Set());
});

import { listClients, saveClient } from '../../src/features/clients/api';
import { saveProject, setProjectStatus } from '../../src/features/projects/api';
import { createWorkspace } from '../../src/features/workspaces/api';
import { migrate } from '../../src/shared/db/migrate';
import { localStore, nodeDevice, setLocalPlan } from '../support/device';

const countOf = async (store, table) =>
  (await store.first(`select count(*) as n from {${table}}`)).n;

test('a write stores the row, its outbox entry and its activity entry under one id', async () => {
  const store = await localStore();
  const { id } = await saveClient(store, { name: 'Dana\0 Reyes' });
  const queued = await store.first('select * from {outbox}');
  expect(JSON.parse(queued.payload)).toMatchObject({ id, name: 'Dana Reyes' });
  expect(await store.get('activity_entries', queued.id)).toMatchObject({
    action: 'created',
    entityId: id,
    createdBy: store.memberId,
  });
});

test('a refused write leaves nothing behind, and does not disturb one beside it', async () => {
  const store = await localStore();
  const [refused] = await Promise.allSettled([
    store.write(async (tx) => {
      await tx.insert('clients', { name: 'First' });
      await tx.insert('clients', { name: 'x'.repeat(201) });
    }),
    saveClient(store, { name: '🏠'.repeat(200) }),
  ]);
  expect(refused.reason).toMatchObject({ field: 'name', message: expect.stringContaining('200') });
  for (const table of ['clients', 'outbox', 'activity_entries'])
    expect(await countOf(store, table)).toBe(1);
});

test('a field worker cannot write an admin’s rows', async () => {
  const store = await localStore({ plan: 'premium', role: 'field' });
  await expect(saveProject(store, { name: 'Mine' })).rejects.toMatchObject({ code: 'role' });
});

test('after a downgrade the oldest projects stay editable, and archiving makes room', async () => {
  const store = await localStore({ plan: 'professional' });
  const ids = [];
  for (const name of 'ABCD') ids.push((await saveProject(store, { name })).id);
  await setLocalPlan(store, 'free');

  await saveProject(store, { id: ids[2], name: 'Edited' });
  await expect(saveProject(store, { name: 'E' })).rejects.toMatchObject({ need: 'projects' });
  await expect(saveProject(store, { id: ids[3], name: 'Edited' })).rejects.toThrow(/read-only/);
  await setProjectStatus(store, ids[0], 'archived');
  await saveProject(store, { id: ids[3], name: 'Edited' });
  await expect(setProjectStatus(store, ids[0], 'active')).rejects.toMatchObject({
    need: 'projects',
  });
});

test('two workspaces on one device see nothing of each other', async () => {
  const device = await nodeDevice();
  const open = (name) => createWorkspace(device, null, { name, currency: 'USD', taxRate: '0' });
  const [first, second] = [await open('One'), await open('Two')];
  await saveClient(first, { name: '100% “Łódź” {clients}' });
  expect(await listClients(first, { search: 'LODZ 100%', limit: 9 })).toHaveLength(1);
  expect(await listClients(second, { limit: 9 })).toEqual([]);
});

test('a migration adds what the declarations gained and runs its step once', async () => {
  const store = await localStore();
  const { id } = await saveClient(store, { name: 'Dana' });
  const steps = [(tx) => tx.run("update {clients} set phone = coalesce(phone, '') || '1'")];
  const migrateTo = (list) => store.transaction((tx) => migrate(tx, store.membership.key, list));
  await store.transaction((tx) => tx.exec('alter table {clients} drop column phone'));

  await migrateTo(steps);
  await migrateTo(steps);
  expect(await store.get('clients', id)).toMatchObject({ name: 'Dana', phone: '1' });
  await expect(migrateTo([])).rejects.toThrow(/newer version/);
});

test('a queued read does not run after its signal is aborted', async () => {
  const store = await localStore();
  const controller = new AbortController();
  const result = store.trackReads(new Set(), controller.signal).all('select * from {clients}');
  controller.abort();

  await expect(result).rejects.toThrow('aborted while it was queued');
});

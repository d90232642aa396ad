import { saveProject } from '../../src/features/projects/api';
import { listMembers } from '../../src/features/team/api';
import {
  deleteAccount,
  eraseAccountCopies,
  planDeletion,
} from '../../src/features/team/deleteAccount';
import { listMemberships } from '../../src/shared/db/memberships';
import { callRpc } from '../../src/shared/server/callServer';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newClient, newOwner, sql } from '../support/accounts';
import { addPhoto } from '../support/evidence';
import { newWorker } from '../support/team';
import { objectsOf, snapshotOf } from './access/catalog';
import { furnish } from '../support/company';

const canSignIn = async ({ login }) => !(await newClient().auth.signInWithPassword(login)).error;

async function planAndDelete({ device, user }, successors) {
  await deleteAccount(device, (await planDeletion(device, user.id)).departures, successors);
}

test('a sole member’s workspace and files go with the account, even on a second try', async () => {
  let storageWorks = true;
  const owner = await newOwner({
    plan: 'premium',
    fetch: (url, options) =>
      storageWorks || options.method !== 'DELETE'
        ? fetch(url, options)
        : Promise.reject(new TypeError('fetch failed')),
  });
  const { device, user, store } = owner;
  await furnish(owner);
  expect(await planDeletion(device, user.id)).toMatchObject({
    departures: [{ outcome: 'close' }],
  });
  await expect(callRpc(owner.supabase, 'delete_account')).rejects.toThrow(/still has a workspace/);

  storageWorks = false;
  await expect(planAndDelete(owner)).rejects.toThrow(/files could not be removed/);
  await expect(callRpc(owner.supabase, 'delete_account')).rejects.toThrow(/or files/);
  expect(await objectsOf(store.workspaceId)).not.toEqual([]);
  expect(await canSignIn(owner)).toBe(true);

  storageWorks = true;
  await planAndDelete(owner);
  await eraseAccountCopies(device, user.id);

  expect(Object.values(await snapshotOf(store.workspaceId)).flat()).toEqual([]);
  expect(await canSignIn(owner)).toBe(false);
  expect(await listMemberships(device, user.id)).toEqual([]);
  expect(await device.files.list('media')).toEqual([]);
});

test('the last admin hands over first, and their work stays under their name', async () => {
  const owner = await newOwner();
  const { departures: whileAlone } = await planDeletion(owner.device, owner.user.id);
  const { id: projectId } = await saveProject(owner.store, { name: 'Hail damage' });
  const photo = await addPhoto(owner.store, projectId);
  const { store } = await newWorker(owner);
  expect(await planDeletion(owner.device, owner.user.id)).toMatchObject({
    departures: [{ outcome: 'handOver' }],
    unsent: 1,
  });

  await expect(deleteAccount(owner.device, whileAlone)).rejects.toThrow(/has other members/);
  await expect(planAndDelete(owner)).rejects.toThrow(/Hand it over/);
  await planAndDelete(owner, { [store.workspaceId]: store.memberId });

  expect(await sql('select from auth.users where id = $1', [owner.user.id])).toEqual([]);
  await syncOnce(store);
  expect(await listMembers(store)).toMatchObject([
    { name: 'Lee Park', role: 'admin', status: 'active' },
    { id: photo.createdBy, name: 'Sam Ortiz', email: null, userId: null, status: 'removed' },
  ]);
  expect(await store.get('evidence', photo.id)).toMatchObject({ createdBy: photo.createdBy });
});

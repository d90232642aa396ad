import { removeMember } from '../../../src/features/team/api';
import { newAccount, newClient, newOwner, sql } from '../../support/accounts';
import { mailCount } from '../../support/mail';
import { invite, newWorker } from '../../support/team';
import {
  callEveryFunction,
  callEveryRpc,
  readEveryObject,
  readEveryTable,
  writeEveryBucket,
  writeEveryTable,
} from './attempts';
import { listBuckets, listFunctions, listTables, objectsOf, snapshotOf } from './catalog';
import { newCompany } from '../../support/company';

let company;
beforeAll(async () => {
  company = await newCompany();
});

/** Some local servers have no MFA, and so no table of factors. */
const addVerifiedFactor = (userId) =>
  sql(`do $$ begin
    if to_regclass('auth.mfa_factors') is null then
      create table auth.mfa_factors (id uuid, user_id uuid, factor_type text, status text,
        created_at timestamptz, updated_at timestamptz);
    end if;
    insert into auth.mfa_factors (id, user_id, factor_type, status, created_at, updated_at)
    values (gen_random_uuid(), '${userId}', 'totp', 'verified', now(), now());
  end $$`);

async function removedAdmin() {
  const admin = await newWorker(company.owner, { role: 'admin', projectIds: [company.shared.id] });
  await removeMember(company.owner.store, admin.store.memberId);
  return admin;
}

// What any account may ask about itself.
const ABOUT_ITSELF = { list_closed_files: [], list_departures: [], upload_states: {} };

const OUTSIDERS = {
  'a signed-out caller': async () => ({ supabase: newClient(), answers: {} }),

  async 'another workspace’s admin'() {
    const { supabase, store } = await newOwner({ plan: 'premium' });
    const own = expect.objectContaining({ workspaceId: store.workspaceId });
    const answers = { ...ABOUT_ITSELF, list_departures: [own] };
    return { supabase, answers, workspaceId: store.workspaceId };
  },

  'a removed admin’s unexpired token': async () => ({
    ...(await removedAdmin()),
    answers: ABOUT_ITSELF,
  }),

  async 'a removed admin who is invited back but has not accepted'() {
    const admin = await removedAdmin();
    await invite(company.owner, admin.login.email, 'admin');
    return { ...admin, answers: ABOUT_ITSELF };
  },

  async 'an admin’s password-only token, once they have a second factor'() {
    const admin = await newWorker(company.owner, { role: 'admin' });
    await addVerifiedFactor(admin.user.id);
    return { ...admin, answers: { upload_states: {} } };
  },
};

test('the company fills every table and bucket, and its admin reaches all of it', async () => {
  const { supabase } = company.owner;
  const objects = await objectsOf(company.workspaceId);
  expect(Object.keys(await readEveryTable(supabase))).toEqual(await listTables());
  expect(new Set(objects.map(({ bucket }) => bucket))).toEqual(new Set(await listBuckets()));
  expect(await readEveryObject(supabase, company)).toHaveLength(objects.length);
});

test.each(Object.keys(OUTSIDERS))('%s reads and changes nothing', async (who) => {
  const { supabase, answers, workspaceId } = await OUTSIDERS[who]();
  const before = await snapshotOf(company.workspaceId);

  const rows = Object.values(await readEveryTable(supabase)).flat();
  expect(rows.filter((row) => row.workspace_id !== workspaceId)).toEqual([]);
  expect(await writeEveryTable(supabase, company)).toEqual({});
  expect(await callEveryFunction(supabase, company)).toEqual({});
  expect(await readEveryObject(supabase, company)).toEqual([]);
  expect(await writeEveryBucket(supabase, company)).toEqual([]);
  // An account that has proved itself may delete itself.
  const except = answers.list_departures ? ['delete_account'] : [];
  expect(await callEveryRpc(supabase, company, except)).toEqual(answers);

  expect(await snapshotOf(company.workspaceId)).toEqual(before);
  expect(await mailCount(company.invitation.email)).toBe(0);
});

test('the same request that outsiders sent to each function works for the admin', async () => {
  const answers = await callEveryFunction(company.owner.supabase, company);
  // The portal opens to its link's token, never to an account.
  expect([...Object.keys(answers), 'portal'].sort()).toEqual(listFunctions());
});

test('a deleted workspace’s files and id are its closer’s alone', async () => {
  const { supabase, store } = await newOwner();
  const args = { p_workspace_id: store.workspaceId };
  await sql("insert into storage.objects (bucket_id, name) values ('media', $1)", [
    `${store.workspaceId}/left-behind`,
  ]);
  await supabase.rpc('close_workspace', args).throwOnError();
  const stranger = (await newAccount()).supabase;

  expect((await supabase.rpc('list_closed_files')).data).toHaveLength(1);
  expect((await stranger.rpc('list_closed_files')).data).toEqual([]);
  await stranger.storage.from('media').remove([`${store.workspaceId}/left-behind`]);
  expect(await objectsOf(store.workspaceId)).toHaveLength(1);
  const { error } = await stranger.rpc('create_workspace', {
    ...{ ...args, p_member_id: store.newId() },
    ...{ p_name: 'Mine now', p_currency: 'USD', p_member_name: null },
  });
  expect(error.message).toMatch(/has been deleted/);
});

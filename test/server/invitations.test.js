import { saveProject } from '../../src/features/projects/api';
import {
  listMembers,
  readMember,
  readSeats,
  removeMember,
  revokeInvitation,
} from '../../src/features/team/api';
import { codeInLink } from '../../src/features/team/invitationCode';
import { invitePeople, resendInvitation } from '../../src/features/team/invitations';
import { joinWorkspace } from '../../src/features/team/membership';
import { readPeople } from '../../src/features/team/people';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newAccount, newOwner, randomLogin, setPlan, sql } from '../support/accounts';
import { nodeDevice } from '../support/device';
import { mailCount, mailTo } from '../support/mail';
import { atOnce, invite } from '../support/team';

const address = () => randomLogin().email;
const crew = (length) => Array.from({ length }, () => ({ email: address() }));
const inviteAll = (owner, people) => invitePeople(owner.store, { people, role: 'field' });

async function newcomer() {
  const { login, supabase } = await newAccount();
  const device = await nodeDevice({ supabase });
  return { ...login, join: (code) => joinWorkspace(device, { code, name: 'Lee Park' }) };
}

async function ageInvitation({ id }, interval) {
  await sql(
    `with codes as (
       update private.invitation_codes set expires_at = expires_at - $2::interval where member_id = $1)
     update members set invite_expires_at = invite_expires_at - $2::interval where id = $1`,
    [id, interval],
  );
}

test('a pasted list is mailed, and a link from it leads to the assigned project', async () => {
  const owner = await newOwner({ name: 'Summit <img src=x onerror=alert(1)> & Sons' });
  const project = await saveProject(owner.store, { name: 'Hail damage' });
  await saveProject(owner.store, { name: 'Gutters' });
  const [lee, other] = [await newcomer(), address()];
  const typed = `Lee <${lee.email.toUpperCase()}>,\n ${other} ${owner.login.email}`;

  const outcome = await invitePeople(owner.store, {
    people: readPeople(typed).value,
    role: 'field',
    projectIds: [project.id],
  });
  expect(outcome).toMatchObject({
    invited: [
      { email: lee.email, name: 'Lee', mailProblem: null },
      { email: other, mailProblem: null },
    ],
    alreadyMembers: [{ id: owner.store.memberId, role: 'admin' }],
  });
  expect(await readSeats(owner.store)).toEqual({ members: 1, invitations: 2, used: 3, total: 10 });

  const { text, html, replyTo } = await mailTo(lee.email);
  expect(text).toContain(`\n${outcome.invited[0].inviteCode}\n`);
  expect(html).toContain('Summit &lt;img src=x onerror=alert(1)&gt; &amp; Sons');
  expect(html).not.toContain('<img');
  expect(replyTo.value[0].address).toBe(owner.login.email);
  expect(await mailCount(owner.login.email)).toBe(0);

  await syncOnce(owner.store);
  const store = await lee.join(codeInLink(text));
  await syncOnce(store);
  expect(await store.all('select name from {projects}')).toEqual([{ name: 'Hail damage' }]);
});

test('each way that a code can fail has its own message', async () => {
  const [owner, lee, stranger] = await Promise.all([newOwner(), newcomer(), newcomer()]);
  await expect(lee.join('00000-00000')).rejects.toMatchObject({
    field: 'code',
    message: expect.stringMatching(/No invitation has this code/),
  });

  const revoked = await invite(owner, lee.email);
  await revokeInvitation(owner.store, revoked.id);
  expect(await listMembers(owner.store)).toHaveLength(1);
  const member = await invite(owner, lee.email);
  await expect(lee.join(revoked.inviteCode)).rejects.toThrow(/was revoked/);
  await expect(stranger.join(member.inviteCode)).rejects.toThrow(
    `for another address, and you are signed in as ${stranger.email}.`,
  );

  await ageInvitation(member, '14 days');
  await expect(lee.join(member.inviteCode)).rejects.toThrow(/has expired/);

  const { inviteCode } = await resendInvitation(owner.store, member.id);
  expect(codeInLink((await mailTo(lee.email)).text)).toBe(inviteCode);
  await ageInvitation(member, '13 days 23 hours');
  const store = await lee.join(inviteCode);
  expect((await lee.join(inviteCode)).membership.key).toBe(store.membership.key);
  await expect(stranger.join(inviteCode)).rejects.toThrow(/already been used/);
  await expect(revokeInvitation(owner.store, member.id)).rejects.toThrow(/already been accepted/);

  await removeMember(owner.store, member.id);
  await expect(lee.join(inviteCode)).rejects.toThrow(/already been used/);
});

test('an invitation outlives a refused address, the mail limit and a lost connection', async () => {
  let reachable = true;
  const owner = await newOwner({
    fetch: (url, options) =>
      reachable || !String(url).endsWith('/invite')
        ? fetch(url, options)
        : Promise.reject(new TypeError('fetch failed')),
  });
  const problemsOf = async (people) =>
    (await inviteAll(owner, people)).invited.map(({ mailProblem }) => mailProblem);

  expect(await problemsOf([{ email: `bounce-${address()}` }, ...crew(1)])).toEqual([
    expect.stringMatching(/refused the address bounce-/),
    null,
  ]);
  await sql('update private.mail_allowances set used = 100 where workspace_id = $1', [
    owner.store.workspaceId,
  ]);
  expect(await problemsOf(crew(1))).toEqual([expect.stringMatching(/100 e-mails an hour/)]);

  reachable = false;
  const lee = await newcomer();
  const [{ id, inviteCode }] = (await inviteAll(owner, [{ email: lee.email }])).invited;
  await syncOnce(owner.store);
  expect((await readMember(owner.store, id)).mailProblem).toMatch(/needs a connection/);
  expect((await readSeats(owner.store)).invitations).toBe(4);
  expect((await lee.join(inviteCode)).memberId).toBe(id);
});

test('twenty invitations at once at 9 of 10 seats admit exactly one', async () => {
  const owner = await newOwner();
  await inviteAll(owner, crew(8));

  const results = await atOnce(
    owner.store.workspaceId,
    Array(20).fill(() => invite(owner, address())),
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(results.filter(({ reason }) => reason?.need === 'seats')).toHaveLength(19);
  await syncOnce(owner.store);
  expect(await readSeats(owner.store)).toMatchObject({ used: 10, total: 10 });
});

test('the server holds each plan to its seats, and a list goes in whole or not at all', async () => {
  const owner = await newOwner({ plan: 'free' });
  const { store } = owner;
  await expect(invite(owner, address())).rejects.toMatchObject({ need: 'team' });

  await setPlan(store.workspaceId, 'professional');
  await expect(inviteAll(owner, crew(10))).rejects.toThrow(/needs 10 seats.*has 9 free/);
  const [lapsing, open] = (await inviteAll(owner, crew(9))).invited;
  await resendInvitation(store, open.id);
  await ageInvitation(lapsing, '14 days');
  await invite(owner, address());
  await expect(resendInvitation(store, lapsing.id)).rejects.toMatchObject({ need: 'seats' });

  await setPlan(store.workspaceId, 'premium');
  const lee = await newcomer();
  const { inviteCode } = await invite(owner, lee.email);
  await inviteAll(owner, crew(14));
  await expect(invite(owner, address())).rejects.toMatchObject({ need: 'seats' });
  await syncOnce(store);
  expect(await readSeats(store)).toMatchObject({ used: 25, total: 25 });

  await setPlan(store.workspaceId, 'free');
  await expect(lee.join(inviteCode)).rejects.toThrow(/no seat free/);
});

test('the error for an invalid address replaces its control characters with spaces', async () => {
  const owner = await newOwner();
  await expect(inviteAll(owner, [{ email: 'lee\r\nortiz' }])).rejects.toThrow(
    '“lee  ortiz” is not an e-mail address.',
  );
});

test('the server checks the list for itself', async () => {
  const owner = await newOwner({ plan: 'premium' });
  const refused = (people) => expect(inviteAll(owner, people)).rejects;
  await refused([{ email: 'lee@example.com\nBcc: all@example.com' }]).toThrow(/not an e-mail/);
  for (const people of [[], null, [{}], crew(26)])
    await refused(people).toThrow(/between 1 and 25/);
});

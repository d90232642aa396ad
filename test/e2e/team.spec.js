import { saveProject } from '../../src/features/projects/api';
import { readCrews } from '../../src/features/team/assignments';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newCompany, secretsIn } from '../support/company';
import { newOwner, randomLogin, setPlan, sql } from '../support/accounts';
import { invite, newWorker } from '../support/team';
import {
  button,
  expect,
  field,
  inspect,
  openMore,
  radio,
  sheet,
  signIn,
  tab,
  test,
  text,
} from './support/app';

const checkbox = (scope, name) => scope.getByRole('checkbox', { name });
const title = (page) => page.getByRole('heading', { level: 1 });

/** Everything that the app keeps in the browser's file system, its SQLite file included. */
const storedBytes = (page) =>
  page.evaluate(async () => {
    async function read(handle) {
      if (handle.kind === 'file') return (await handle.getFile()).text();
      return (await Array.fromAsync(handle.values(), read)).join('\n');
    }
    return (await read(await navigator.storage.getDirectory())).replace(/\0+/g, ' ');
  });

test('a field worker has no money and only assigned projects, by tab or URL @check-08', async ({
  page,
}) => {
  const company = await newCompany();
  const { owner, shared, unshared, invoice } = company;
  const { login } = await newWorker(owner, { projectIds: [shared.id] });
  const expectNoSecrets = async () =>
    expect(secretsIn(await page.locator('#root').textContent(), company)).toEqual([]);

  await signIn(page, login);
  await expect(text(page, '1 project')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Projects/, /Capture/, /More/]);
  await expect(button(page, 'New project')).toHaveCount(0);

  await button(page, /Shared roof/).click();
  await expect(page.getByRole('tab')).toHaveText(['Evidence', 'Tasks', 'Materials']);
  await expect(button(page, /^(Edit$|Crew)/)).toHaveCount(0);
  await tab(page, 'Tasks').click();
  await expect(text(page, 'A teammate')).toBeVisible();
  await tab(page, 'Materials').click();
  await expect(text(page, 'Ridge cap').first()).toBeVisible();
  await expect(text(page, '$')).toHaveCount(0);
  await expectNoSecrets();

  await button(page, 'Back').click();
  await tab(page, 'More').click();
  await expect(page.getByRole('button')).toHaveText([/Switch workspace/, /Sync/, /Account/]);

  const closed = ['money', `documents/${invoice.id}`, 'expenses', 'reports', 'team', 'plan'];
  for (const address of closed) {
    await page.goto(`/${address}`);
    await expect(title(page)).toHaveText('Projects');
  }
  await page.goto(`/projects/${shared.id}?tab=documents`);
  await expect(tab(page, 'Evidence')).toHaveAttribute('aria-selected', 'true');
  await page.goto(`/projects/${unshared.id}`);
  await expect(text(page, 'you no longer have access to it')).toBeVisible();

  const stored = await storedBytes(page);
  expect(stored).toContain('Shared roof');
  expect(secretsIn(stored, company)).toEqual([]);
});

test('an admin runs a full team through an upgrade and a downgrade @screens', async ({ page }) => {
  const owner = await newOwner();
  const { store } = owner;
  const { id } = await saveProject(store, { name: 'Hail damage', siteAddress: '12 Oak Street' });
  await saveProject(store, { name: 'Gutters and fascia at the Riverside Community Center' });
  const lee = await newWorker(owner);
  for (const name of ['ana', 'ben', 'cal', 'dee', 'eli', 'fay', 'gus', 'hal']) {
    await invite(owner, `${name}@${randomLogin().email.replace('@', '.')}`);
  }
  const changePlan = async (plan) => {
    await setPlan(store.workspaceId, plan);
    await page.goto('/team');
  };

  await signIn(page, owner.login);
  await button(page, /Hail damage/).click();
  await button(page, 'Crew: 0 assigned').click();
  await checkbox(page, 'Lee Park').click();
  await expect(checkbox(page, 'Lee Park')).toBeChecked();
  await inspect(page, 'team-crew');
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  await openMore(page, 'Team');
  await expect(text(page, '10 of 10 seats')).toBeVisible();
  await inspect(page, 'team');
  await button(page, 'Invite').click();
  await expect(sheet(page)).toContainText('Upgrade to Premium');
  await button(page, 'Not now').click();
  await field(page, 'Search the team').fill('HAL@');
  await button(page, /^hal@/).click();
  await inspect(page, 'team-invitation');
  await button(page, 'Revoke invitation').click();
  await button(page, 'Revoke').click();
  await expect(text(page, '9 of 10 seats')).toBeVisible();

  await changePlan('premium');
  await expect(text(page, '9 of 25 seats')).toBeVisible();
  await button(page, /^Project access/).click();
  await checkbox(page, /^ana@.* on Hail damage/).click();
  await inspect(page, 'team-access');
  await expect(checkbox(page, 'Lee Park on Hail damage')).toBeChecked();
  await button(page, 'More field workers').click();
  await checkbox(page, /^gus@.* on Hail damage/).click();
  await expect
    .poll(() => syncOnce(store).then(async () => (await readCrews(store, [id]))[id].length))
    .toBe(3);

  await button(page, 'Back').click();
  await button(page, /^Lee Park/).click();
  await inspect(page, 'team-member');
  await button(page, 'Change role').click();
  await button(sheet(page), 'Change role').click();
  await expect(text(page, 'All projects')).toBeVisible();
  await syncOnce(lee.store);
  expect(await lee.store.all('select id from {projects}')).toHaveLength(2);

  await changePlan('free');
  await expect(button(page, /^Lee Park.*Read-only/)).toBeVisible();
  await inspect(page, 'team-over-limit');
});

test('a user joins a second workspace, leaves it and deletes their account @screens', async ({
  page,
}) => {
  const [user, host] = [await newOwner(), await newOwner({ name: 'Ridge & Sons' })];
  const { inviteCode } = await invite(host, user.login.email);
  const another = await invite(host, randomLogin().email);
  await signIn(page, user.login);
  await expect(title(page)).toHaveText('Projects');

  await page.goto(`/join?code=${another.inviteCode}`);
  await button(page, 'Join workspace').click();
  await expect(page.getByRole('alert')).toContainText('This invitation is for another address');
  await inspect(page, 'team-join-another');
  await field(page, 'Invitation code').fill(inviteCode.toLowerCase().replace('-', ' '));
  await button(page, 'Join workspace').click();
  await expect(text(page, 'when an admin assigns you')).toBeVisible();

  for (const name of ['Summit Roofing', 'Ridge & Sons']) {
    await openMore(page, 'Switch workspace');
    await radio(page, name).click();
    await expect(page).toHaveTitle(`${name} · Ridgebook`);
  }
  await openMore(page, 'Account');
  await button(page, 'Leave this workspace').click();
  await expect(sheet(page)).toContainText('Leave Ridge & Sons?');
  await inspect(page, 'team-leave');
  await button(page, 'Leave').click();
  await button(page, 'Continue').click();

  await openMore(page, 'Account');
  await button(page, 'Delete my account').click();
  await expect(sheet(page)).toContainText(/Summit Roofing.*deleted too.*files/);
  await field(page, 'Type your e-mail to confirm').fill(host.login.email);
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toHaveText('This is not the address of this account.');
  await inspect(page, 'team-delete-account');
  await field(page, 'Type your e-mail to confirm').fill(user.login.email);
  await button(page, 'Delete').click();
  await expect(text(page, 'Your account has been deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await sql('select from auth.users where id = $1', [user.user.id])).toEqual([]);
});

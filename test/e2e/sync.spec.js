import { saveClient } from '../../src/features/clients/api';
import { saveItem } from '../../src/features/inventory/api';
import { saveProject } from '../../src/features/projects/api';
import { setAssignments } from '../../src/features/team/assignments';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { columnOf } from '../support/devices';
import { newWorker } from '../support/team';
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
import { expectStamped, takePhotos } from './support/capture';
import { addProject } from './support/projects';

const SESSION_KEY = 'ridgebook.session';

async function open(page, login) {
  await signIn(page, login);
  await expect(tab(page, 'More')).toBeVisible();
}

/** From a project's screen, and back to it. */
async function photograph(page) {
  await button(page, 'Take photos').click();
  await takePhotos(page, 1);
  await expectStamped(page);
  await button(page, 'Close camera').click();
}

/** Two browser profiles on one account. The first has made a project and a photo in airplane mode. */
async function workOffline(phone, newDevice) {
  const { login } = await newOwner();
  const office = await newDevice();
  await Promise.all([phone.clock.install(), office.clock.install()]);
  await Promise.all([open(phone, login), open(office, login)]);
  await phone.context().setOffline(true);
  await addProject(phone, 'Elm Street roof');
  await photograph(phone);
  await expect(button(phone, 'Offline · 2 changes waiting · 1 upload waiting')).toBeVisible();
  return office;
}

async function expectProjectAndPhoto(office, timeout) {
  const deadline = Date.now() + timeout;
  await button(office, /Elm Street roof/).click({ timeout });
  const picture = button(office, /^Photo/).locator('img');
  await expect
    .poll(() => picture.evaluateAll((images) => images.some((image) => image.naturalWidth > 0)), {
      timeout: Math.max(deadline - Date.now(), 1),
    })
    .toBe(true);
}

test('@check-07 work done in airplane mode is on a second device within a minute', async ({
  page,
  newDevice,
}) => {
  const office = await workOffline(page, newDevice);
  await page.context().setOffline(false);
  await expectProjectAndPhoto(office, 60_000);
  await expect(button(page, /waiting/)).toHaveCount(0);
});

test('@check-07 also with an expired token and the backoff at 10 minutes', async ({
  page,
  newDevice,
}) => {
  const office = await workOffline(page, newDevice);
  let failedPushes = 0;
  page.on('requestfailed', (request) => (failedPushes += request.url().includes('push_changes')));
  // The eighth failure in a row brings the longest pause.
  await expect
    .poll(() => page.clock.fastForward(30_000).then(() => failedPushes), { intervals: [50] })
    .toBeGreaterThanOrEqual(8);

  const failedRefresh = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('refresh_token'),
  );
  await page.evaluate((key) => {
    const session = JSON.parse(localStorage.getItem(key));
    localStorage.setItem(
      key,
      JSON.stringify({ ...session, access_token: 'expired', expires_at: 1 }),
    );
  }, SESSION_KEY);
  await page.clock.fastForward(30_000);
  await failedRefresh;
  // The SDK gives up here, and would repeat that failure for the next minute.
  await page.clock.runFor(31_000);

  await page.context().setOffline(false);
  await expect(button(page, /Offline/)).toHaveCount(0);
  await expect(page.getByLabel('Synced', { exact: true })).toBeVisible({ timeout: 20_000 });
  // At worst the office has just polled.
  await office.clock.fastForward(30_000);
  await expectProjectAndPhoto(office, 10_000);
});

test('@screens the Sync screen explains a refusal, a lost edit and an ended sign-in', async ({
  page,
  context,
}) => {
  const { login, store } = await newOwner();
  const client = await saveClient(store, { name: 'Dana Reyes' });
  await syncOnce(store);
  await open(page, login);
  await openMore(page, 'Clients');
  await button(page, /Dana Reyes/).click();

  await context.setOffline(true);
  await button(page, 'Edit').click();
  await field(page, 'Phone').fill('555 0142');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openMore(page, 'Inventory');
  await button(page, 'New item').first().click();
  const typed = { 'Item name': 'Ridge cap', SKU: 'RC-30', Unit: 'bundle', 'Unit price': '62' };
  for (const [name, value] of Object.entries(typed)) await field(page, name).fill(value);
  await button(page, 'Save').click();
  await button(page, 'Offline · 2 changes waiting').click();
  await expect(text(page, 'Inventory items')).toBeVisible();
  await inspect(page, 'sync-offline');

  await saveClient(store, { id: client.id, phone: '555 0199', address: '4 Elm Street' });
  await saveItem(store, { sku: 'rc-30', name: 'Roof cement', unit: 'can', unitPrice: '18' });
  await syncOnce(store);
  await context.setOffline(false);
  await expect(text(page, 'Some work was not sent')).toBeVisible();
  await expect(button(page, /^Client · Dana Reyes/)).toBeVisible();
  await inspect(page, 'sync-problems');

  await button(page, /^Inventory item · Ridge cap/).click();
  await expect(text(sheet(page), 'Another item already has this SKU')).toBeVisible();
  await inspect(page, 'sync-refused');
  await button(sheet(page), 'Discard').click();
  await expect(text(page, 'Discard this change?')).toBeVisible();
  await button(sheet(page), 'Discard').click();

  await button(page, /^Client · Dana Reyes/).click();
  await expect(radio(sheet(page), /^555 0142/)).toBeChecked();
  await expect(radio(sheet(page), /^4 Elm Street/)).toBeChecked();
  await inspect(page, 'sync-lost-edit');
  await button(sheet(page), 'Use what I chose').click();
  await expect
    .poll(() => syncOnce(store).then(() => columnOf(store, 'clients', 'phone')))
    .toEqual(['555 0142']);
  await expect(text(page, 'Up to date')).toBeVisible();
  expect(await columnOf(store, 'clients', 'address')).toEqual(['4 Elm Street']);
  expect(await columnOf(store, 'inventory_items', 'name')).toEqual(['Roof cement']);

  await page.evaluate((key) => localStorage.removeItem(key), SESSION_KEY);
  await button(page, 'Sync now').click();
  await expect(button(page, 'Sign in again')).toBeVisible();
  await inspect(page, 'sync-signed-out');
  await button(page, 'Sign in again').click();
  await field(page, 'Password').fill(login.password);
  await button(page, 'Sign in').click();
  await expect(text(page, 'Up to date')).toBeVisible();
  await inspect(page, 'sync');
});

test('@screens a worker moves a photo out of a project that they have lost', async ({
  page,
  context,
}) => {
  const owner = await newOwner();
  const elm = await saveProject(owner.store, { name: 'Elm Street roof' });
  const oak = await saveProject(owner.store, { name: 'Oak Lane gutters' });
  const { login, store } = await newWorker(owner, { projectIds: [elm.id, oak.id] });
  await open(page, login);
  await button(page, /Elm Street roof/).click();
  await context.setOffline(true);
  await photograph(page);

  await setAssignments(owner.store, [
    { projectId: elm.id, memberId: store.memberId, assigned: false },
  ]);
  await syncOnce(owner.store);
  await context.setOffline(false);
  await expect(button(page, /^1 change not sent/)).toBeVisible();
  await inspect(page, 'sync-banner');
  await button(page, /^1 change not sent/).click();
  await inspect(page, 'sync-photo');
  await button(page, /You are not assigned to this project/).click();
  await expect(button(sheet(page), 'Retry')).toBeVisible();
  await expect(button(sheet(page), 'Discard')).toHaveCount(0);
  await button(sheet(page), 'Move to another project').click();
  await radio(sheet(page), 'Oak Lane gutters').click();

  await expect(text(page, 'Up to date')).toBeVisible();
  await syncOnce(owner.store);
  expect(await columnOf(owner.store, 'evidence', 'projectId')).toEqual([oak.id]);
});

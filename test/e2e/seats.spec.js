import sharp from 'sharp';
import { saveClient } from '../../src/features/clients/api';
import { saveProject } from '../../src/features/projects/api';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { objectsOf } from '../server/access/catalog';
import { newOwner, randomLogin } from '../support/accounts';
import { mailTo } from '../support/mail';
import { ARROW } from '../support/marks';
import { button, expect, field, inspect, openMore, sheet, signIn, test, text } from './support/app';
import { finishCapture, takePhotos } from './support/capture';
import { fillDocument, saveDocument } from './support/documents';
import { addAllTo, drawMark, tiles, writeNote } from './support/evidence';
import { printedPdf } from './support/paper';

const NOTE = 'Split cap on the north ridge';

async function inviteToProject(page, email) {
  await openMore(page, 'Team');
  await expect(text(page, '1 of 10 seats')).toBeVisible();
  await inspect(page, 'team-alone');
  await button(page, 'Invite people').click();
  await field(page, 'E-mail addresses').fill(`Lee <${email.toUpperCase()}>,\n bounce-${email}`);
  await button(page, /^Assign projects/).click();
  await page.getByRole('checkbox', { name: 'Hail damage' }).click();
  await inspect(page, 'team-projects');
  await button(page, 'Done').click();
  await inspect(page, 'team-invite');
  await button(page, 'Send').click();
  await expect(text(page, 'Invitation sent.')).toBeVisible();
  await expect(text(page, 'One e-mail did not go out. The invitation is kept')).toBeVisible();
  await inspect(page, 'team-invited');
  await button(page, 'Done').click();
  await expect(text(page, '3 of 10 seats')).toBeVisible();
}

async function acceptByLink(page, { email, password }) {
  const [, address] = (await mailTo(email)).text.match(/(\/join\?\S+)/);
  await page.goto(address);
  await button(page, 'New to Ridgebook? Sign up').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  await expect(field(page, 'Invitation code')).toHaveValue(address.split('=')[1]);
  await field(page, 'Your name').fill('Lee Park');
  await inspect(page, 'team-join');
  await button(page, 'Join workspace').click();
  await expect(text(page, '1 project')).toBeVisible();
}

async function shootOffline(page) {
  await page.context().setOffline(true);
  await button(page, 'Take photos').click();
  await takePhotos(page, 1);
  await finishCapture(page);
}

test('from an invitation to a worker’s offline photo on the invoice, then removal @seats @screens', async ({
  page: office,
  newDevice,
}) => {
  const { store, login } = await newOwner();
  const { id: clientId } = await saveClient(store, { name: 'Dana Reyes' });
  const project = await saveProject(store, { name: 'Hail damage', clientId });
  await saveProject(store, { name: 'Gutters' });
  await syncOnce(store);
  const lee = randomLogin();

  await signIn(office, login);
  await inviteToProject(office, lee.email);
  const phone = await newDevice();
  await acceptByLink(phone, lee);

  await button(phone, /Hail damage/).click();
  await shootOffline(phone);
  await drawMark(phone, ARROW);
  await writeNote(phone, NOTE);
  await button(phone, 'Done').click();
  await phone.context().setOffline(false);
  await expect.poll(() => objectsOf(store.workspaceId)).toHaveLength(4);

  await office.goto(`/projects/${project.id}`);
  await addAllTo(office, 'New invoice');
  await fillDocument(office);
  await saveDocument(office);
  await expect(office.getByRole('heading', { name: /INV-0001$/ })).toBeVisible();
  const pdf = await printedPdf(office, () => button(office, 'Share PDF').click());
  expect(pdf.text).toContain(NOTE);
  expect(pdf.images).toHaveLength(1);

  await shootOffline(phone);
  await office.goto('/team');
  await button(office, /^Lee Park/).click();
  await button(office, 'Remove from team').click();
  await expect(sheet(office)).toContainText('Their last sync was');
  await inspect(office, 'team-remove');
  await button(office, 'Remove').click();
  await expect(text(office, '2 of 10 seats')).toBeVisible();

  await phone.context().setOffline(false);
  await expect(text(phone, 'You are no longer in Summit Roofing')).toBeVisible();
  await inspect(phone, 'team-removed');
  const download = phone.waitForEvent('download');
  await button(phone, /^Share the original/).click();
  expect(await sharp(await (await download).path()).metadata()).toMatchObject({ format: 'jpeg' });

  await office.goto(`/projects/${project.id}`);
  await tiles(office).click();
  await button(office, 'Details').click();
  await expect(sheet(office)).toContainText('Lee Park');
});

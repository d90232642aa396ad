import { button, expect, sheet, startWorkspace, test } from './support/app';
import { doCoreJob } from './support/coreJob';
import { tiles } from './support/evidence';

test('with no signal after sign-up, a stamped and marked photo goes out on an invoice @core', async ({
  page,
}) => {
  await startWorkspace(page);
  await doCoreJob(page);

  await tiles(page).click();
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(sheet(page)).toContainText('This is on INV-0001, which the client already has');
});

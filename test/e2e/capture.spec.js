import sharp from 'sharp';
import { plainPicture } from '../support/darkroom';
import { sha256 } from '../support/device';
import { bearsStamp } from '../support/stamps';
import {
  button,
  expect,
  field,
  inspect,
  sheet,
  startWorkspace,
  tab,
  test,
  text,
} from './support/app';
import {
  downloadFile,
  expectStamped,
  finishCapture,
  importFiles,
  openCamera,
  readDetails,
  readStoredFile,
  takePhotos,
} from './support/capture';
import { tiles } from './support/evidence';

// Covers the stamp's whole seconds and the correction to the server's clock.
const CLOCK_TOLERANCE_MS = 5000;

const parseStampTime = (time) => Date.parse(time.replace(' ', 'T').replace(' UTC', ''));

test('an offline photo gets coordinates, its time and a stamped copy @check-03 @screens', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.8781, longitude: -87.6298, accuracy: 5 });
  await startWorkspace(page, { plan: 'Premium' });
  await context.setOffline(true);

  await tab(page, 'Capture').click();
  await button(page, 'Take photo').click();
  await inspect(page, 'capture-project');
  await button(sheet(page), 'New project').click();
  await field(sheet(page), 'Project name').fill('Hail damage');
  await button(sheet(page), 'Save').click();
  await expect(button(page, 'Located, ±5 m')).toBeVisible();
  const startTime = Date.now();
  await takePhotos(page);
  const endTime = Date.now();
  await expectStamped(page);
  await inspect(page, 'capture');
  await finishCapture(page);
  await expect(page.getByRole('heading', { name: 'Annotate' })).toBeVisible();
  await button(page, 'Done').click();

  await tiles(page).click();
  const { time, hash, details } = await readDetails(page);
  const expectedCoordinates = '41.878100, -87.629800 ±5 m';
  expect(details).toContain(expectedCoordinates);
  expect(parseStampTime(time)).toBeGreaterThan(startTime - CLOCK_TOLERANCE_MS);
  expect(parseStampTime(time)).toBeLessThan(endTime + CLOCK_TOLERANCE_MS);

  const expectedStamp = [time, expectedCoordinates, `SHA-256 ${hash.slice(0, 12)}`];
  const stampedCopy = await downloadFile(button(page, 'Share'));
  const original = await readStoredFile(page, hash);
  expect(await bearsStamp(stampedCopy, expectedStamp)).toBe(true);
  expect(await bearsStamp(original, expectedStamp)).toBe(false);
  const { width, height } = await sharp(original).metadata();
  expect(await sharp(stampedCopy).metadata()).toMatchObject({ width, height });
  expect(width).toBeGreaterThanOrEqual(1920);
});

test('with location denied, a photo is stamped "Location unavailable" @check-04', async ({
  page,
}) => {
  await openCamera(page, 'premium');
  await expect(button(page, 'No location access')).toBeVisible();
  await takePhotos(page);
  await button(page, 'Photo 1').click();

  const { time, hash, details } = await readDetails(page);
  expect(details).toContain('Location unavailable');
  const expectedStamp = [time, 'Location unavailable', `SHA-256 ${hash.slice(0, 12)}`];
  expect(await bearsStamp(await downloadFile(button(page, 'Share')), expectedStamp)).toBe(true);
});

test('a photo that is still waiting for its location survives a reload', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(null);
  await openCamera(page, 'premium');
  await takePhotos(page);
  await page.reload();

  await expect(button(page, 'Project: Hail damage')).toBeVisible();
  await button(page, 'Close camera').click();
  await tiles(page).click();
  const { time, hash } = await readDetails(page);
  const expectedStamp = [time, 'Location unavailable', `SHA-256 ${hash.slice(0, 12)}`];
  expect(await bearsStamp(await downloadFile(button(page, 'Share')), expectedStamp)).toBe(true);
});

test('with the camera denied, Import stamps valid files and names the others @screens', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openCamera(page, 'premium');
  await expect(text(page, 'Camera access is off')).toBeVisible();
  await inspect(page, 'capture-denied');

  const jpeg = await plainPicture('gray', 1600, 1200).jpeg().toBuffer();
  await importFiles(page, { 'truncated.jpg': jpeg.subarray(0, 4000), 'roof.jpg': jpeg });
  await expect(sheet(page)).toContainText('truncated.jpg is damaged or incomplete');
  await button(page, 'OK').click();
  await button(page, 'Photo 1').click();
  const { time, hash } = await readDetails(page);
  expect(hash).toBe(await sha256(jpeg));
  const expectedStamp = [`Imported ${time}`, `SHA-256 ${hash.slice(0, 12)}`];
  expect(await bearsStamp(await downloadFile(button(page, 'Share')), expectedStamp)).toBe(true);
});

test('the shutter reports an exhausted storage quota, then recovers', async ({
  page,
  context,
  errors,
}) => {
  await openCamera(page, 'professional');
  await expect(button(page, 'Take photo')).toBeEnabled();
  await context.setOffline(true);
  const devTools = await context.newCDPSession(page);
  const { origin } = new URL(page.url());

  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await button(page, 'Take photo').click();
  await expect(sheet(page)).toContainText('This device is out of storage');
  // The app logs the failure, and any entry left in `errors` fails the test.
  expect(errors.splice(0)).toHaveLength(1);
  await button(page, 'OK').click();

  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await takePhotos(page);
});

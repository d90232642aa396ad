import { readFile } from 'node:fs/promises';
import { saveProject } from '../../src/features/projects/api';
import { newOwner, sql } from '../support/accounts';
import { sha256 } from '../support/device';
import { storedKeys, syncWithFiles } from '../support/uploads';
import { button, expect, inspect, signIn, test, text } from './support/app';
import { finishCapture, takePhotos } from './support/capture';

const ORIGINAL = '**/storage/v1/object/media/*/evidence/*/original-*';

test('@screens a failed upload says so, can be shared, and goes up on Retry', async ({ page }) => {
  const { login, store } = await newOwner();
  const project = await saveProject(store, { name: 'Hail damage' });
  await syncWithFiles(store);
  // A project whose upload limit is set too low.
  await page.route(ORIGINAL, (route) =>
    route.fulfill({ status: 400, json: { statusCode: '413', message: 'Payload too large' } }),
  );

  await signIn(page, login);
  await text(page, 'Hail damage').click();
  await button(page, 'Take photos').click();
  await takePhotos(page);
  await finishCapture(page);
  await page.goto(`/projects/${project.id}`);
  await expect(page.getByRole('img', { name: 'Upload failed' })).toBeVisible();
  await inspect(page, 'upload-badge');

  await button(page, /^1 upload failed/).click();
  await expect(text(page, 'It is larger than the server accepts.')).toBeVisible();
  await inspect(page, 'uploads-not-sent');
  const saving = page.waitForEvent('download');
  await button(page, 'Share').click();
  const [shot] = await sql('select sha256 from evidence where project_id = $1', [project.id]);
  expect(await sha256(await readFile(await (await saving).path()))).toBe(shot.sha256);

  await page.unrouteAll();
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route(ORIGINAL, (route) => hold(route));
  await button(page, 'Retry').click();
  await expect(page.getByRole('progressbar', { name: 'Photo · Hail damage' })).toBeVisible();
  await inspect(page, 'uploads-waiting');
  await (await held).continue();
  await page.unrouteAll();
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Synced' })).toBeVisible();
  expect(await storedKeys(store.workspaceId)).toHaveLength(4);
});

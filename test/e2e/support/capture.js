import { readFile } from 'node:fs/promises';
import { saveClient } from '../../../src/features/clients/api';
import { saveProject } from '../../../src/features/projects/api';
import { syncOnce } from '../../../src/shared/sync/syncOnce';
import { newOwner } from '../../support/accounts';
import { sha256 } from '../../support/device';
import { button, expect, sheet, signIn, text } from './app';

const SHA256_PATTERN = /[\da-f]{64}/;
const STAMP_TIME_PATTERN = /\d{4}-\d\d-\d\d \d\d:\d\d:\d\d UTC[+-]\d\d:\d\d/;

/** Signs in to a new workspace on a paid `plan`, and opens the camera from its one project. */
export async function openCamera(page, plan) {
  const { login, store } = await newOwner({ plan });
  const client = await saveClient(store, { name: 'Dana Reyes' });
  await saveProject(store, { name: 'Hail damage', clientId: client.id });
  await syncOnce(store);
  await signIn(page, login);
  await text(page, 'Hail damage').click();
  await button(page, 'Take photos').click();
}

const counter = (page) => page.getByRole('status', { name: /^\d+ saved$/ });

export const expectSaved = (page, count) =>
  expect(counter(page)).toHaveAccessibleName(`${count} saved`);

/** On the Capture screen, with a project chosen: takes `count` photos. `finishCapture` leaves it. */
export async function takePhotos(page, count = 1) {
  await expect(button(page, /^Project: /)).toBeVisible();
  const [before = '0'] = await counter(page).allTextContents();
  for (let taken = 1; taken <= count; taken += 1) {
    await button(page, 'Take photo').click();
    await expectSaved(page, parseInt(before, 10) + taken);
  }
}

export const expectStamped = (page) =>
  expect(button(page, /, (stamping|not stamped)$/)).toHaveCount(0, { timeout: 120_000 });

/** Waits until every shot is stamped, then presses Done, which opens Annotate over the project. */
export async function finishCapture(page) {
  await expectStamped(page);
  await button(page, 'Done').click();
}

/** Selects `files`, an object of file name to Buffer, in the Capture screen's Import dialog. */
export async function importFiles(page, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import').click(),
  ]);
  await fileChooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' })),
  );
}

/** Reads the viewer's Details sheet once the stamped copy exists: `{ details, time, hash }`. */
export async function readDetails(page) {
  await button(page, 'Details').click();
  await expect(sheet(page)).toContainText(SHA256_PATTERN);
  await expect(sheet(page)).not.toContainText('No stamped copy yet', { timeout: 120_000 });
  const details = await sheet(page).innerText();
  await button(sheet(page), 'Close').last().click();
  const [time] = details.match(STAMP_TIME_PATTERN);
  const [hash] = details.match(SHA256_PATTERN);
  return { details, time, hash };
}

/** Clicks `locator` and resolves to the bytes of the download that it starts. */
export async function downloadFile(locator) {
  const [download] = await Promise.all([locator.page().waitForEvent('download'), locator.click()]);
  return readFile(await download.path());
}

/** Reads the media file whose SHA-256 is `expectedHash` from the origin private file system. */
export async function readStoredFile(page, expectedHash) {
  const files = await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const mediaDirectory = await root.getDirectoryHandle('media');
    const [workspaceDirectory] = await Array.fromAsync(mediaDirectory.values());
    return Array.fromAsync(workspaceDirectory.values(), async (handle) => {
      const file = await handle.getFile();
      return new Uint8Array(await file.arrayBuffer());
    });
  });
  const hashes = await Promise.all(files.map(sha256));
  expect(hashes).toContain(expectedHash);
  return Buffer.from(files[hashes.indexOf(expectedHash)]);
}

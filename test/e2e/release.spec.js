import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_BUILD, buildWebRelease } from '../support/builds';
import { scratchFolder } from '../support/scratch';
import { serveFolder } from '../support/staticServer';
import {
  test as baseTest,
  button,
  choosePlan,
  createWorkspace,
  expect,
  inspect,
  signIn,
  signUp,
  text,
} from './support/app';
import { doCoreJob } from './support/coreJob';
import { addProject } from './support/projects';

const test = baseTest.extend({
  /** A static file server whose root is outside the checkout. `deploy` copies a build into it. */
  staticHost: async ({ errors: _errors }, use) => {
    const rootDirectory = mkdtempSync(path.join(tmpdir(), 'ridgebook-'));
    const { url, close } = await serveFolder(rootDirectory);
    const deploy = (buildDirectory) => cpSync(buildDirectory, rootDirectory, { recursive: true });
    await use({ url, deploy });
    close();
    rmSync(rootDirectory, { recursive: true });
  },
});

/** Reloads `page` until it runs the build that has Supabase settings. */
async function loadConfiguredBuild(page) {
  // The service worker serves its cached page when the host responds slowly.
  await expect(async () => {
    await page.goto('/');
    await expect(button(page, 'Sign in')).toBeVisible({ timeout: 10_000 });
  }).toPass();
  await page.evaluate(async () => (await navigator.serviceWorker.ready).unregister());
}

test.describe('@release the web release built with no settings', () => {
  // Runs the tests in one worker, so that the release is built once.
  test.describe.configure({ mode: 'default' });
  let releaseDirectory;
  let page;

  test.beforeAll(() => {
    test.setTimeout(900_000);
    releaseDirectory = scratchFolder();
    buildWebRelease(releaseDirectory);
  });

  test.beforeEach(async ({ staticHost, newDevice }) => {
    staticHost.deploy(releaseDirectory);
    page = await newDevice({ baseURL: staticHost.url });
    await page.goto('/');
    await expect(text(page, /^No server is set/)).toBeVisible();
    await createWorkspace(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  });

  test('opens offline and does the core job', async () => {
    await page.context().setOffline(true);
    await page.reload();
    await doCoreJob(page);
  });

  test('hands its workspace to the first account once settings exist', async ({
    staticHost,
    page: secondDevice,
  }) => {
    await addProject(page, 'Hail damage');

    staticHost.deploy(TEST_BUILD);
    await loadConfiguredBuild(page);
    const login = await signUp(page);
    await expect(text(page, 'Keep Summit Roofing?')).toBeVisible();
    await inspect(page, 'adopt');
    await button(page, 'Add to my account').click();
    await choosePlan(page, 'Professional');

    await signIn(secondDevice, login);
    await expect(button(secondDevice, /^Hail damage/)).toBeVisible({ timeout: 60_000 });
  });
});

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { randomLogin } from '../../support/accounts';

export { expect };

// The browser logs each failed request, and going offline is part of most journeys.
const EXPECTED_NOISE = /Failed to load resource|Failed to fetch|net::ERR_|The request timed out/;

function watch(context, errors) {
  context.on('weberror', (failure) => errors.push(failure.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
      errors.push(message.text());
  });
}

/** Any console error fails the test. `newDevice()` opens a page in a separate browser profile. */
export const test = base.extend({
  errors: [
    async ({ context }, use) => {
      const errors = [];
      watch(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, errors }, use) => {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, errors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const tab = (scope, name) => scope.getByRole('tab', { name, exact: true });
export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const sheet = (page) => page.getByRole('dialog').last();
/** Text on the screen in front, not on the screens kept behind it. */
export const text = (scope, content, options) =>
  scope
    .getByText(content, options)
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]');

async function enterLogin(page, { email, password }, action) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, action).click();
}

export async function signIn(page, login) {
  await page.goto('/');
  await enterLogin(page, login, 'Sign in');
}

export async function signUp(page, login = randomLogin()) {
  await page.goto('/');
  await button(page, 'New to Ridgebook? Sign up').click();
  await enterLogin(page, login, 'Create account');
  return login;
}

/** Opens an entry of More, from any of the tabs. */
export async function openMore(page, entry) {
  await tab(page, 'More').click();
  await button(page, entry).click();
}

/** Buys 'Free', 'Professional' or 'Premium' from the billing fake, and returns to the first tab. */
export async function choosePlan(page, plan) {
  await openMore(page, 'Plan');
  await button(page, `Choose ${plan}`).click();
  const done = text(page, `You are on ${plan}`);
  const downgrade = button(page, 'Change plan');
  await expect(done.or(downgrade)).toBeVisible();
  if (await downgrade.isVisible()) {
    await downgrade.click();
    await expect(done).toBeVisible();
  }
  await button(page, 'Back').click();
  await page.getByRole('tab').first().click();
}

export async function createWorkspace(page, { name = 'Summit Roofing', taxRate = '' } = {}) {
  await field(page, 'Business name').fill(name);
  await field(page, 'Tax rate').fill(taxRate);
  await button(page, 'Create workspace').click();
  await expect(tab(page, 'More')).toBeVisible();
}

/** Signs up and creates a workspace through the screens. Resolves to the login. */
export async function startWorkspace(page, { plan, ...details } = {}) {
  const login = await signUp(page);
  await createWorkspace(page, details);
  if (plan) await choosePlan(page, plan);
  return login;
}

const VIEWS = [
  [320, 640, 'light'],
  [390, 844, 'light'],
  [390, 844, 'dark'],
  [1280, 844, 'light'],
  [1280, 844, 'dark'],
];

/** Fails on a serious axe finding. With SCREENSHOTS set to a folder, also saves the screen in each view. */
export async function inspect(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    // react-native-web takes the role from a sheet that another one covers.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(serious.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`)).toEqual([]);
  if (!process.env.SCREENSHOTS) return;

  const size = page.viewportSize();
  for (const [width, height, colorScheme] of VIEWS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    // Resize and media query events are dispatched with the next frame, which is late under load.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(350);
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${name}-${width}-${colorScheme}.png`,
    });
  }
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme: 'light' });
}

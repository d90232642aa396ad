import { TOTP } from 'otpauth';
import { newOwner, randomLogin } from '../support/accounts';
import {
  button,
  expect,
  field,
  inspect,
  openMore,
  radio,
  sheet,
  signIn,
  signUp,
  startWorkspace,
  tab,
  test,
  text,
} from './support/app';
import { standInForAuth } from './support/authStandIn';
import { addProject } from './support/projects';

async function enterCode(page, code, action = 'Continue') {
  await field(page, 'Code').fill(code);
  await button(page, action).click();
}

test('two-step sign-in refuses a wrong code and takes the right one @check-12 @screens', async ({
  page,
  context,
}) => {
  const { login } = await newOwner({ plan: 'free' });
  const { mailbox } = await standInForAuth(context, login);
  const prompt = page.getByRole('heading', { name: 'Two-step sign-in', exact: true });
  const signOut = async () => {
    await openMore(page, 'Account');
    await button(page, 'Sign out').click();
  };
  const byMail = async (link) => {
    await button(page, link).click();
    await field(page, 'E-mail').fill(login.email);
    await button(page, 'Send code').click();
    await expect(field(page, 'Code')).toBeVisible();
    await enterCode(page, mailbox.at(-1));
    await expect(prompt).toBeVisible();
  };

  await signIn(page, login);
  await openMore(page, 'Account');
  await inspect(page, 'account');
  await button(page, /Two-step sign-in/).click();
  await button(page, 'Set up').click();
  const secret = (await text(page, /^([A-Z2-7]{4} ?){8}$/).textContent()).replaceAll(' ', '');
  const totp = (timestamp) => new TOTP({ secret }).generate({ timestamp });
  await inspect(page, 'two-step');
  await enterCode(page, totp(), 'Turn on');
  await expect(text(page, 'Two-step sign-in is on')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await signIn(page, login);
  await enterCode(page, totp(1));
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await inspect(page, 'second-step');
  await signIn(page, login);
  await enterCode(page, totp().replace(/^.../, '$& '));

  await signOut();
  await byMail('E-mail me a code instead');
  await enterCode(page, totp());

  await signOut();
  await byMail('Forgot password?');
  await enterCode(page, totp());
  await expect(field(page, 'New password')).toBeVisible();
  login.password = randomLogin().password;
  await field(page, 'New password').fill(login.password);
  await button(page, 'Save password').click();

  await openMore(page, 'Account');
  await button(page, /Two-step sign-in/).click();
  await enterCode(page, totp(), 'Turn off');
  await expect(text(page, 'Two-step sign-in is off')).toBeVisible();
});

test('signing up waits for the e-mailed code when the server asks for one @screens', async ({
  page,
  context,
}) => {
  const login = randomLogin();
  const { mailbox } = await standInForAuth(context, login, { confirmation: true });
  await signUp(page, login);
  await enterCode(page, '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await enterCode(page, mailbox[0]);
  await expect(field(page, 'Business name')).toBeVisible();
  await inspect(page, 'create-workspace');
});

test('sign-in names a wrong password, no signal and a silent server @screens', async ({
  page,
  context,
}) => {
  const { login } = await newOwner({ plan: 'free' });
  await page.clock.install();
  await signIn(page, { ...login, password: randomLogin().password });
  await expect(page.getByRole('alert')).toContainText('do not match');
  await inspect(page, 'sign-in');

  await field(page, 'E-mail').fill(` ${login.email.toUpperCase()} `);
  await field(page, 'Password').fill(login.password);
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(text(page, /needs a connection/)).toBeVisible();
  await context.setOffline(false);

  await context.route('**/auth/v1/token*', () => page.clock.fastForward(15_100), { times: 1 });
  await button(page, 'Try again').click();
  await expect(text(page, /did not answer within 15 seconds/)).toBeVisible();
  await button(page, 'Try again').click();
  await expect(text(page, 'No projects yet')).toBeVisible();
});

test('work stays with its account and workspace through signing out and switching @screens', async ({
  page,
}) => {
  const signOut = async () => {
    await openMore(page, 'Account');
    await button(page, 'Sign out').click();
    await expect(sheet(page)).toContainText('only on this device');
    await button(sheet(page), 'Sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
  };
  const first = await startWorkspace(page);
  await addProject(page, 'Hail damage');
  await button(page, 'Back').click();
  await signOut();

  await startWorkspace(page, { name: 'Rival Roofs' });
  await expect(text(page, 'No projects yet')).toBeVisible();
  await signOut();

  await signIn(page, first);
  await expect(button(page, /Hail damage/)).toBeVisible();
  await openMore(page, 'Switch workspace');
  await button(page, 'New workspace').click();
  await field(page, 'Business name').fill('Summit Solar');
  await button(page, 'Save').click();
  await expect(text(page, 'No projects yet')).toBeVisible();
  await openMore(page, 'Switch workspace');
  await expect(sheet(page).getByRole('radio')).toHaveCount(2);
  await inspect(page, 'workspaces');
  await radio(page, 'Summit Roofing').click();
  await expect(button(page, /Hail damage/)).toBeVisible();
});

test('the app opens without the server, on an expired sign-in', async ({ page, context }) => {
  await startWorkspace(page, { plan: 'Professional' });
  await page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('ridgebook.session'));
    localStorage.setItem('ridgebook.session', JSON.stringify({ ...session, expires_at: 1 }));
  });
  await context.route(/\/(auth|rest|functions)\/v1\//, () => undefined);
  await page.reload();
  await expect(tab(page, 'Projects')).toBeVisible();
  await addProject(page, 'No signal');
});

test('a cancelled, failed or unanswered purchase keeps the plan @screens', async ({ page }) => {
  await page.clock.install();
  await startWorkspace(page);
  await openMore(page, 'Plan');
  await inspect(page, 'plan');
  const buy = async (outcome) => {
    await page.evaluate((value) => (globalThis.fakeBilling = value), outcome);
    await button(page, 'Choose Premium').click();
  };

  await buy('cancel');
  await expect(text(page, 'You are still on Free')).toBeVisible();
  await buy('failure');
  await expect(sheet(page)).toContainText('could not complete');
  await button(page, 'OK').click();
  await buy('slow');
  await page.clock.fastForward(61_000);
  await expect(sheet(page)).toContainText('has not answered');
  await button(page, 'OK').click();

  await buy(null);
  await expect(text(page, '1 of 25 seats')).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(text(page, 'You are still on Premium')).toBeVisible();
});

import { seedDemoCompany } from '../../dev/demo/company';
import { projects as projectStrings } from '../../src/i18n/projects';
import { randomLogin } from '../support/accounts';
import { button, expect, inspect, signIn, tab, test, text } from './support/app';
import { loadRoutes, openRoute } from './support/routes';

const PHOTO_WIDTH = 320;

/** Seeds the demo company. Resolves to the owner's login and one record id of each kind. */
async function seedCompany() {
  const logins = { owner: randomLogin(), admin: randomLogin(), worker: randomLogin() };
  const { owner, worker, jobs } = await seedDemoCompany(logins, { photoWidth: PHOTO_WIDTH });
  const findId = async (source) => (await owner.store.first(`select id from ${source}`)).id;
  const ids = {
    project: jobs.hail.id,
    client: jobs.hail.clientId,
    photo: jobs.hail.evidenceIds[0],
    member: worker.store.memberId,
    invoice: await findId("{documents} where number = 'INV-0004'"),
    estimate: await findId("{documents} where number = 'EST-0002'"),
    payment: await findId("{payments} where reference = '1187'"),
    expense: await findId('{expenses}'),
    item: await findId("{inventory_items} where name = 'Ridge cap'"),
  };
  return { login: logins.owner, ids };
}

/** Returns `[routeName, expectedTitle, params]` for each screen. */
const listVisits = (ids) => [
  ['NewProject', 'New project'],
  ['Project', 'Hail damage reroof', { id: ids.project }],
  ['EditProject', 'Edit project', { id: ids.project }],
  ['Projects', 'Projects'],
  ['Viewer', /^\d+ of \d+$/, { id: ids.photo }],
  ['Annotate', 'Annotate', { ids: ids.photo }],
  ['Money', 'Money'],
  ['NewDocument', 'New invoice'],
  ['Document', 'INV-0004', { id: ids.invoice }],
  ['EditDocument', 'Edit invoice', { id: ids.invoice }],
  ['DocumentPreview', 'Preview', { id: ids.invoice }],
  ['SignDocument', 'Review and sign', { id: ids.estimate }],
  ['RecordPayment', 'Record payment', { documentId: ids.invoice }],
  ['CorrectPayment', 'Fix a mistake', { entryId: ids.payment }],
  ['Receipt', 'Receipt', { id: ids.payment }],
  ['Statement', 'Statement', { clientId: ids.client }],
  ['More', 'More'],
  ['Clients', 'Clients'],
  ['NewClient', 'New client'],
  ['Client', 'Dana Reyes', { id: ids.client }],
  ['EditClient', 'Edit client', { id: ids.client }],
  ['Expenses', 'Expenses'],
  ['NewExpense', 'Add expense'],
  ['Expense', 'Edit expense', { id: ids.expense }],
  ['Inventory', 'Inventory'],
  ['NewItem', 'New item'],
  ['Item', 'Ridge cap', { id: ids.item }],
  ['EditItem', 'Edit item', { id: ids.item }],
  ['Reports', 'Reports'],
  ['Aging', '31–60 days overdue', { bucket: '31-60' }],
  ['Business', 'Business details'],
  ['Branding', 'Branding'],
  ['Team', 'Team'],
  ['Invite', 'Invite people'],
  ['ProjectAccess', 'Project access'],
  ['Member', 'Member', { id: ids.member }],
  ['Join', 'Join another workspace'],
  ['Activity', 'Activity log'],
  ['Plan', 'Plan'],
  ['Sync', 'Sync'],
  ['Account', 'Account'],
  ['TwoStep', 'Two-step sign-in'],
  ['SignInAgain', 'Sign in again'],
  ['NewWorkspace', 'New workspace'],
  ['Capture', null, { projectId: ids.project }],
];

/** Locates the screen's title, or the shutter for the camera, which has no title. */
const locateScreen = (page, title) =>
  title
    ? page.getByRole('heading', { level: 1, name: title, exact: true })
    : button(page, 'Take photo');

async function inspectLoadedScreen(page, screenName) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(text(page, 'This could not be opened')).toHaveCount(0);
  await inspect(page, `screen-${screenName}`);
}

async function inspectProjectTabs(page) {
  for (const tabName of Object.values(projectStrings.tabs)) {
    await tab(page, tabName).click();
    await expect(tab(page, tabName)).toHaveAttribute('aria-selected', 'true');
    await inspectLoadedScreen(page, `Project-${tabName}`);
  }
}

test('every route opens with no console error or serious axe violation @screens', async ({
  page,
}) => {
  const routes = await loadRoutes();
  const { login, ids } = await seedCompany();
  const visits = listVisits(ids);
  expect(
    visits.map(([routeName]) => routeName).sort(),
    'listVisits must have one entry for each route in app/*/routes.js',
  ).toEqual(routes.map(({ name }) => name).sort());
  await signIn(page, login);
  await expect(text(page, 'Hail damage reroof')).toBeVisible();

  for (const [routeName, expectedTitle, params] of visits) {
    await test.step(routeName, async () => {
      const route = routes.find(({ name }) => name === routeName);
      await openRoute(page, route, params);
      await expect(locateScreen(page, expectedTitle)).toBeVisible();
      if (routeName === 'Project') await inspectProjectTabs(page);
      else await inspectLoadedScreen(page, routeName);
    });
  }
});

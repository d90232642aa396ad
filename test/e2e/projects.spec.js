import {
  button,
  expect,
  field,
  inspect,
  openMore,
  radio,
  sheet,
  startWorkspace,
  test,
  text,
} from './support/app';
import { addProject } from './support/projects';

test('a new workspace opens on an empty project list @check-01', async ({ page }) => {
  await startWorkspace(page);
  await expect(text(page, 'No projects yet')).toBeVisible();
  await expect(button(page, 'New project')).toBeVisible();
  await inspect(page, 'projects-empty');
});

test('Free holds three projects, and archiving makes room @screens', async ({ page, context }) => {
  await startWorkspace(page);
  await context.setOffline(true);
  await addProject(page, 'Hail damage', {
    client: 'Łucja 王',
    email: 'Lucja@Example.com ',
    address: '12 Oak Street',
  });
  for (const name of ['Gutters', 'Skylight']) {
    await button(page, 'Back').click();
    await addProject(page, name);
  }
  await button(page, 'Back').click();
  await inspect(page, 'projects');

  await button(page, 'New project').click();
  await expect(sheet(page)).toContainText('Free includes 3 projects');
  await button(page, 'Not now').click();

  await field(page, 'Search projects').fill('lucja');
  await expect(text(page, '1 project')).toBeVisible();
  await button(page, /Hail damage/).click();
  await button(page, 'Edit').click();
  await inspect(page, 'project-form');
  await button(page, 'Archive project').click();
  await radio(page, 'Archived').click();
  await expect(button(page, /Hail damage/)).toBeVisible();
  await addProject(page, 'Chimney');

  await button(page, 'Back').click();
  await openMore(page, 'Clients');
  await inspect(page, 'clients');
  await button(page, /Łucja 王/).click();
  await expect(text(page, 'lucja@example.com')).toBeVisible();
  await inspect(page, 'client');
});

test('a form names what is missing, and asks before typed text is lost', async ({ page }) => {
  await startWorkspace(page);
  await button(page, 'New project').click();
  await field(page, 'Site address').fill('12 Oak Street');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This is required.');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Site address')).toHaveValue('12 Oak Street');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No projects yet')).toBeVisible();
});

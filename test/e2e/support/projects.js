import { button, expect, field, sheet, tab } from './app';

/** From any tab: creates a project, with a new client if one is named, and ends on its screen. */
export async function addProject(page, name, { client, email, address } = {}) {
  await tab(page, 'Projects').click();
  await button(page, 'New project').click();
  await field(page, 'Project name').fill(name);
  if (address) await field(page, 'Site address').fill(address);
  if (client) {
    await button(page, /^Client:/).click();
    await button(sheet(page), 'New client').click();
    await field(sheet(page), 'Client name').fill(client);
    if (email) await field(sheet(page), 'E-mail').fill(email);
    await button(sheet(page), 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

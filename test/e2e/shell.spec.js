import { button, expect, inspect, sheet, startWorkspace, tab, test, text } from './support/app';

test('screens have addresses, and Back and reload keep their place', async ({ page }) => {
  await startWorkspace(page);
  await tab(page, 'More').click();
  await inspect(page, 'more');
  await button(page, /not backed up/).click();
  await inspect(page, 'upgrade-sheet');
  await button(sheet(page), 'See plans').click();
  await expect(page).toHaveURL(/\/plan$/);

  await page.goBack();
  await expect(page).toHaveURL(/\/more$/);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('a second tab offers to take over, and the first steps aside', async ({ page, context }) => {
  await startWorkspace(page, { plan: 'Premium' });
  const second = await context.newPage();
  await second.goto('/');
  await expect(button(second, 'Use here')).toBeVisible();
  await inspect(second, 'second-tab');
  await button(second, 'Use here').click();

  await expect(tab(second, 'More')).toBeVisible();
  await expect(text(page, 'Ridgebook is open in another tab')).toBeVisible();
});

test('the side rail highlights the parent of a screen opened by its URL', async ({ page }) => {
  await startWorkspace(page);
  await page.setViewportSize({ width: 1280, height: 844 });

  await page.goto('/clients/new');

  const rail = page.getByRole('navigation');
  await expect(button(rail, 'Clients')).toHaveAttribute('aria-current', 'page');
});

test('the side rail highlights the topmost screen that it lists', async ({ page }) => {
  await startWorkspace(page);
  await page.setViewportSize({ width: 1280, height: 844 });
  const rail = page.getByRole('navigation');
  await button(rail, 'Account').click();

  await button(page.getByRole('main'), /^Plan/).click();

  await expect(button(rail, 'Plan')).toHaveAttribute('aria-current', 'page');
});

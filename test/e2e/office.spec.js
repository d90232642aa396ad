import sharp from 'sharp';
import {
  button,
  expect,
  field,
  inspect,
  openMore,
  radio,
  sheet,
  startWorkspace,
  tab,
  test,
  text,
} from './support/app';
import { addProject } from './support/projects';

async function fill(scope, values) {
  for (const [name, value] of Object.entries(values)) await field(scope, name).fill(value);
  await button(scope, 'Save').click();
}

test('tasks, an expense and stock reach the reports and the log; stock stays above zero @office @check-10 @screens', async ({
  page,
  context,
}) => {
  const back = () => button(page, 'Back').click();
  await startWorkspace(page, { plan: 'Premium' });
  await openMore(page, 'Inventory');
  await button(page, 'New item').click();
  await inspect(page, 'item-form');
  await fill(page, {
    'Item name': 'Ridge shingles',
    SKU: 'SH-1',
    Unit: 'bundle',
    'Unit price': '$38,50',
    'Reorder at': '4',
  });
  await button(page, 'Receive').click();
  await fill(sheet(page), { Quantity: '7' });
  await expect(text(page, 'Received at Warehouse')).toBeVisible();
  await inspect(page, 'item');
  await back();
  await back();

  await addProject(page, 'Hail damage');
  await tab(page, 'Expenses').click();
  await button(page, 'Add expense').click();
  const buffer = await sharp({
    create: { width: 300, height: 400, channels: 3, background: '#ddd' },
  })
    .jpeg()
    .toBuffer();
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer }),
  );
  await button(page, 'Choose photo').click();
  await expect(button(page, /Enlarge/)).toBeVisible();
  await context.setOffline(true);
  await inspect(page, 'expense-form');
  await fill(page, {
    'Amount paid': '1.024,10',
    'Tax in that amount': '78.05',
    Vendor: 'Peak Supply',
  });
  await expect(button(page, /Peak Supply.*\$1,024\.10/)).toBeVisible();

  await tab(page, 'Tasks').click();
  for (const title of ['Tarp the north slope', 'Haul debris']) {
    await button(page, 'Add task').click();
    await sheet(page).getByLabel('Due date').fill('2020-05-04');
    await fill(sheet(page), { Task: title });
    await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
  }
  await page.getByRole('checkbox', { name: 'Tarp' }).click();
  await expect(page.getByRole('checkbox', { name: 'Tarp' })).toBeChecked();
  await inspect(page, 'tasks');
  await button(page, 'Edit Haul debris').click();
  await inspect(page, 'task-sheet');
  await fill(sheet(page), { Task: 'Haul the debris' });

  await tab(page, 'Materials').click();
  await button(page, 'Add materials').click();
  await radio(page, /Ridge shingles/).click();
  await fill(sheet(page), { Quantity: '5' });
  await button(page, 'Log use').click();
  await fill(sheet(page), { Quantity: '6' });
  await expect(sheet(page).getByRole('alert')).toContainText('Only 5 bundles on hand');
  await inspect(page, 'stock-refused');
  await fill(sheet(page), { Quantity: '3,5' });
  await expect(text(page, '1.5 bundles on hand · SH-1')).toBeVisible();
  await inspect(page, 'materials');
  await back();
  await expect(button(page, /Hail damage.*1 open task/)).toBeVisible();

  const shows = {
    Inventory: ['Low stock', '3.5 bundles on hand'],
    Expenses: ['Peak Supply', '$1,024.10'],
    Reports: ['$1,024.10'],
    'Activity log': [
      'You used Ridge shingles (3.5 bundles)',
      'You completed the task Tarp the north slope',
    ],
  };
  for (const [screen, lines] of Object.entries(shows)) {
    await openMore(page, screen);
    for (const line of lines) await expect(text(page, line).first()).toBeVisible();
    await inspect(page, `office-${screen.split(' ')[0].toLowerCase()}`);
    await back();
  }
});

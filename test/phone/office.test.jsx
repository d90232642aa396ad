import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { saveClient } from '../../src/features/clients/api';
import { listExpenses, saveExpense } from '../../src/features/expenses/api';
import { saveItem } from '../../src/features/inventory/api';
import { moveStock } from '../../src/features/inventory/moves';
import { listProjects, saveProject } from '../../src/features/projects/api';
import { setLocalPlan } from '../support/device';
import { launchApp, press, type } from './support/app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const SHINGLES = { name: 'Shingles', sku: 'SH-1', unit: 'bundle', unitPrice: '38.5' };

async function save(values) {
  for (const [label, text] of Object.entries(values)) await type(label, text);
  await press('Save');
}

test('a project gets a new client, a task, materials and an expense, and the log tells of them', async () => {
  const prepare = (store) => saveItem(store, SHINGLES);
  const store = await launchApp({ plan: 'premium', prepare });
  await press('New project');
  await press(/^Client:/);
  await press('New client');
  await save({ 'Client name': 'Dana Reyes' });
  await screen.findByRole('button', { name: 'Client: Dana Reyes' });
  await save({ 'Project name': ' Hail damage ' });

  await press('Tasks', 'tab');
  await press('Add task');
  await save({ Task: 'Tarp' });
  await screen.findByRole('checkbox', { name: 'Tarp' });
  expect(await listProjects(store, { limit: 9 })).toMatchObject([
    { name: 'Hail damage', clientName: 'Dana Reyes', openTasks: 1 },
  ]);

  await press('Materials', 'tab');
  await press('Add materials');
  await press(/Shingles/, 'radio');
  await save({ Quantity: '5' });
  await screen.findByText(/^5 bundles on hand ·/);
  expect(notificationAsync).toHaveBeenLastCalledWith('success');

  await press('Expenses', 'tab');
  await press('Add expense');
  await save({ 'Amount paid': '42,50' });
  await waitFor(async () =>
    expect(await listExpenses(store, { limit: 9 })).toMatchObject([{ amount: 4250 }]),
  );
  await screen.findByText('Total');

  await press('Back');
  await press('More', 'tab');
  await press('Activity log');
  expect(await screen.findByText('You received Shingles (5 bundles)')).toBeOnTheScreen();
});

test('an item created from a project is received at that site', async () => {
  await launchApp({ prepare: (store) => saveProject(store, { name: 'Hail damage' }) });
  await press(/Hail damage/);
  await press('Materials', 'tab');
  await press('Add materials');
  await press('New item');
  await save({ 'Item name': 'Drip edge', SKU: 'DE-10', Unit: 'ft', 'Unit price': '$1.25' });
  await save({ Quantity: '120' });

  expect(await screen.findByText('120 ft on hand · DE-10')).toBeOnTheScreen();
});

test('a transfer from a site to itself shows its validation error', async () => {
  async function prepare(store) {
    const project = await saveProject(store, { name: 'Hail damage' });
    const item = await saveItem(store, SHINGLES);
    await moveStock(store, {
      itemId: item.id,
      reason: 'receive',
      toProjectId: project.id,
      quantity: '5',
    });
  }
  await launchApp({ prepare });
  await press(/Hail damage/);
  await press('Materials', 'tab');
  await press('Add materials');
  await press(/Shingles/, 'radio');
  await press(/^From:/);
  await press(/Hail damage/, 'radio');
  await save({ Quantity: '1' });

  expect(await screen.findByText('A transfer needs two different places.')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
});

test('the client’s address fills an empty site address on one line', async () => {
  const client = { name: 'Dana Reyes', address: '12 Oak Street,\nAustin, TX' };
  await launchApp({ prepare: (store) => saveClient(store, client) });
  await press('New project');
  await press(/^Client:/);
  await press(/Dana Reyes/, 'radio');
  await press(/Use the client’s address/);

  expect(screen.getByLabelText('Site address')).toHaveDisplayValue('12 Oak Street, Austin, TX');
});

test('a search under All includes archived projects', async () => {
  await launchApp({
    prepare: (store) => saveProject(store, { name: 'Hail damage', status: 'archived' }),
  });
  await screen.findByText('All of your projects are archived');
  await type('Search projects', 'hail');

  expect(await screen.findByText('Hail damage')).toBeOnTheScreen();
});

test('an expense without a project stays readable after a downgrade', async () => {
  async function prepare(store) {
    await saveExpense(store, {
      category: 'travel',
      amount: 8640,
      spentOn: store.today(),
      vendor: 'Fuel Stop',
    });
    await setLocalPlan(store, 'free');
  }
  await launchApp({ plan: 'premium', prepare });
  await press('More', 'tab');
  await press(/^Expenses/);
  await press(/Fuel Stop/);

  expect(await screen.findByText(/^Expenses are read-only/)).toBeOnTheScreen();
});

test('an owner who skipped their name adds it in Account', async () => {
  await launchApp();
  await press('More', 'tab');
  await press('Account');
  await press(/Add your name/);
  await save({ Name: ' Sam Ortiz ' });

  expect(await screen.findByText('Sam Ortiz')).toBeOnTheScreen();
});

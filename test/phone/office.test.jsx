import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { listExpenses } from '../../src/features/expenses/api';
import { saveItem } from '../../src/features/inventory/api';
import { listProjects } from '../../src/features/projects/api';
import { launchApp, press, type } from './support/app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

async function save(values) {
  for (const [label, text] of Object.entries(values)) await type(label, text);
  await press('Save');
}

test('a project gets a new client, a task, materials and an expense, and the log tells of them', async () => {
  const prepare = (store) =>
    saveItem(store, { name: 'Shingles', sku: 'SH-1', unit: 'bundle', unitPrice: '38.5' });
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
  await screen.findByText(/Only 0 bundle on hand/);
  await press('Receive', 'radio');
  await press('Save');
  await screen.findByText(/^5 bundle on hand ·/);
  expect(notificationAsync.mock.calls).toEqual([['error'], ['success']]);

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
  expect(await screen.findByText('You received Shingles (5 bundle)')).toBeOnTheScreen();
});

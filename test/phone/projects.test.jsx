import { screen } from '@testing-library/react-native';
import { listProjects } from '../../src/features/projects/api';
import { launchApp, press, type } from './support/app';

test('a project is created with a client added from inside its form', async () => {
  const store = await launchApp();
  await press('New project');
  await type('Project name', ' Hail damage ');
  await press(/^Client:/);
  await press('New client');
  await type('Client name', 'Dana Reyes');
  await press('Save');
  await screen.findByRole('button', { name: 'Client: Dana Reyes' });
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Hail damage' })).toBeOnTheScreen();
  expect(await listProjects(store, { limit: 9 })).toMatchObject([
    { name: 'Hail damage', clientName: 'Dana Reyes', status: 'active' },
  ]);
});

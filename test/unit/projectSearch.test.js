import { saveClient } from '../../src/features/clients/api';
import { listProjects, saveProject } from '../../src/features/projects/api';
import { localStore } from '../support/device';

test.each([
  ['hail', ['Hail damage', 'Hail inspection']],
  ['reyes', ['Gutters', 'Hail damage']],
  ['reyes hail', ['Hail damage']],
  ['novak', []],
])('a search for "%s" matches project and client names', async (search, expectedNames) => {
  const store = await localStore();
  const { id: clientId } = await saveClient(store, { name: 'Dana Reyes' });
  await saveProject(store, { name: 'Hail damage', clientId });
  await saveProject(store, { name: 'Gutters', clientId });
  await saveProject(store, { name: 'Hail inspection' });

  const projects = await listProjects(store, { search, limit: 40 });
  expect(projects.map(({ name }) => name).sort()).toEqual(expectedNames);
});

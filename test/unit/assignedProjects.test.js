import { saveProject } from '../../src/features/projects/api';
import { MAX_PROJECT_COUNT, readMember } from '../../src/features/team/api';
import { listAssignedProjects, setAssignments } from '../../src/features/team/assignments';
import { localStore } from '../support/device';

let store;
beforeEach(async () => {
  store = await localStore({ plan: 'premium' });
});

async function addAssignedProject(name, status = 'active') {
  const { id: projectId } = await saveProject(store, { name, status });
  await setAssignments(store, [{ projectId, memberId: store.memberId, assigned: true }]);
}

test.each([
  [1, ['Second']],
  [3, ['Second', 'First', 'Archived']],
])(
  'with limit %i, assigned projects are newest first and archived last',
  async (limit, expectedNames) => {
    await addAssignedProject('First');
    await addAssignedProject('Second');
    await addAssignedProject('Archived', 'archived');
    const projects = await listAssignedProjects(store, { memberId: store.memberId, limit });
    expect(projects.map((project) => project.name)).toEqual(expectedNames);
  },
);

test('projectCount stops at one above MAX_PROJECT_COUNT', async () => {
  for (let index = 0; index < MAX_PROJECT_COUNT + 2; index += 1) {
    await addAssignedProject(`Project ${index}`);
  }
  expect((await readMember(store, store.memberId)).projectCount).toBe(MAX_PROJECT_COUNT + 1);
});

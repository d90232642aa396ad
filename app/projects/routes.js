import ProjectFormScreen from './ProjectFormScreen';
import ProjectListScreen from './ProjectListScreen';
import ProjectScreen from './ProjectScreen';

export const routes = [
  { name: 'Projects', path: 'projects', component: ProjectListScreen, tab: true, icon: 'home' },
  {
    name: 'NewProject',
    path: 'projects/new',
    component: ProjectFormScreen,
    needs: 'manageProjects',
  },
  { name: 'Project', path: 'projects/:id', component: ProjectScreen },
  {
    name: 'EditProject',
    path: 'projects/:id/edit',
    component: ProjectFormScreen,
    needs: 'manageProjects',
  },
].map((route) => ({ ...route, parent: 'Projects' }));

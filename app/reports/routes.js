import AgingScreen from './AgingScreen';
import ReportsScreen from './ReportsScreen';

export const routes = [
  { name: 'Reports', path: 'reports', component: ReportsScreen, menu: 'work', icon: 'bar-chart-2' },
  { name: 'Aging', path: 'reports/aging/:bucket', component: AgingScreen },
].map((route) => ({ ...route, needs: 'money', parent: 'Reports' }));

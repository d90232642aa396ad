import MoreScreen from './MoreScreen';

export const routes = [
  { name: 'More', path: 'more', component: MoreScreen, tab: true, icon: 'menu' },
];

import SyncScreen from './SyncScreen';

export const routes = [
  { name: 'Sync', path: 'sync', component: SyncScreen, menu: 'you', icon: 'refresh-cw' },
];

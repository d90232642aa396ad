import ActivityScreen from './ActivityScreen';

export const routes = [
  {
    name: 'Activity',
    path: 'activity',
    component: ActivityScreen,
    needs: 'team',
    menu: 'company',
    icon: 'clock',
  },
];

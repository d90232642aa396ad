import PlanScreen from './PlanScreen';

export const routes = [
  {
    name: 'Plan',
    path: 'plan',
    component: PlanScreen,
    needs: 'settings',
    menu: 'company',
    icon: 'award',
  },
];

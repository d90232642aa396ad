import ExpenseFormScreen from './ExpenseFormScreen';
import ExpenseListScreen from './ExpenseListScreen';

export const routes = [
  {
    name: 'Expenses',
    path: 'expenses',
    component: ExpenseListScreen,
    menu: 'work',
    icon: 'shopping-bag',
    feature: 'expenses',
  },
  { name: 'NewExpense', path: 'expenses/new', component: ExpenseFormScreen },
  { name: 'Expense', path: 'expenses/:id', component: ExpenseFormScreen },
].map((route) => ({ ...route, needs: 'money', parent: 'Expenses' }));

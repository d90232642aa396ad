import ReceiptScreen from './papers/ReceiptScreen';
import StatementScreen from './papers/StatementScreen';
import RecordPaymentScreen from './record/RecordPaymentScreen';

export const routes = [
  { name: 'RecordPayment', path: 'payments/new', component: RecordPaymentScreen },
  { name: 'CorrectPayment', path: 'payments/:entryId/correct', component: RecordPaymentScreen },
  { name: 'Receipt', path: 'payments/:id/receipt', component: ReceiptScreen },
  {
    name: 'Statement',
    path: 'clients/:clientId/statement',
    component: StatementScreen,
    parent: 'Clients',
  },
].map((route) => ({ parent: 'Money', ...route, needs: 'money' }));

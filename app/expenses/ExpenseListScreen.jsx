import { Screen } from '../../components/ui';
import { t } from '../../src/i18n';
import ExpensesTab from './ExpensesTab';

export default function ExpenseListScreen() {
  return (
    <Screen scroll={false} width="wide" title={t('expenses.title')}>
      <ExpensesTab />
    </Screen>
  );
}

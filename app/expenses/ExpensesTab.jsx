import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Card,
  Chips,
  ListCard,
  ListColumns,
  Notice,
  PagedList,
  ValueRow,
} from '../../components/ui';
import { useExpensePages, useExpenseTotals } from '../../src/features/expenses/queries';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess } from '../../src/shared/query/storeContext';

const PERIODS = Object.entries(t('expenses.period')).map(([value, label]) => ({ value, label }));

/** One project's expenses or, without a project, all of them. Below Premium they can only be read. */
export default function ExpensesTab({ project }) {
  const navigation = useNavigation();
  const format = useFormat();
  const locked = !useAccess().has('expenses');
  const [period, setPeriod] = useState('all');
  const projectId = project?.id;
  const expenses = useExpensePages({ projectId, period });
  const { data: totals = [] } = useExpenseTotals({ projectId, period });
  const upgrade = () => offerUpgrade('expenses');

  const header = (
    <>
      {locked && <Notice icon="lock" message={t('plans.need.expenses')} onPress={upgrade} />}
      {!project && (
        <Chips
          label={t('expenses.periodLabel')}
          options={PERIODS}
          value={period}
          onChange={setPeriod}
        />
      )}
      {totals.length > 0 && (
        <>
          <Card>
            {totals.map(({ category, amount }) => (
              <ValueRow
                key={category}
                label={t(`expenses.category.${category}`)}
                value={format.money(amount)}
              />
            ))}
            <ValueRow
              strong
              label={t('expenses.total')}
              value={format.money(totals.reduce((sum, { amount }) => sum + amount, 0))}
            />
          </Card>
          <ListColumns
            title={t('expenses.categoryLabel')}
            details={[t('expenses.vendor'), ...(project ? [] : [t('projects.one')])]}
            note={t('expenses.date')}
            amount={t('expenses.amount')}
          />
        </>
      )}
    </>
  );

  return (
    <PagedList
      query={expenses}
      header={header}
      action={{
        title: t('expenses.add'),
        icon: locked ? 'lock' : 'plus',
        onPress: locked
          ? upgrade
          : () => navigation.navigate('NewExpense', project && { projectId }),
      }}
      empty={{ icon: 'shopping-bag', title: t('expenses.empty'), message: t('expenses.emptyHint') }}
      renderRow={(expense) => (
        <ListCard
          title={t(`expenses.category.${expense.category}`)}
          details={project ? [expense.vendor] : [expense.vendor, expense.projectName]}
          note={format.day(expense.spentOn)}
          amount={format.money(expense.amount)}
          onPress={() => navigation.navigate('Expense', { id: expense.id })}
        />
      )}
    />
  );
}

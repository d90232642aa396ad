import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { daysOfPeriod } from '../payments/periods';

export const listExpenses = (store, { projectId, period, limit, offset = 0 }) =>
  store.all(
    `select e.*, p.name as projectName from {expenses} e left join {projects} p on p.id = e.projectId
     where e.deletedAt is null and e.spentOn between ? and ? ${projectId ? 'and e.projectId = ?' : ''}
     order by e.spentOn desc, e.rowid desc limit ? offset ?`,
    [...daysOfPeriod(period, store.today()), ...(projectId ? [projectId] : []), limit, offset],
  );

// Triggers keep the totals, so the query names {expenses} too in order to reload when that changes.
export const readExpenseTotals = (store, { projectId = '', period }) =>
  store.all(
    `select category, sum(amount) as amount from {expense_totals} /* of {expenses} */
     where scope = ? and month between ? and ?
     group by category having sum(amount) > 0 order by 2 desc`,
    [projectId, ...daysOfPeriod(period, store.today()).map((day) => day.slice(0, 7))],
  );

export const hasExpenses = async (store) =>
  Boolean(await store.first('select 1 from {expenses} where deletedAt is null limit 1'));

export async function readExpense(store, id) {
  const expense = await store.get('expenses', id);
  if (!expense || expense.deletedAt) return null;
  return { ...expense, receipt: await store.get('files', expense.receiptFileId) };
}

const wordingOf = ({ vendor, category, amount }) => ({
  label: vendor ?? t(`expenses.category.${category}`),
  amount,
});

/** `receipt` is a photo field's value. */
export const saveExpense = (store, { receipt, ...values }) =>
  store.write(async (tx) => {
    const taxAmount = values.taxAmount ?? 0;
    if (taxAmount > values.amount)
      throw new Refusal(t('expenses.taxOverAmount'), { field: 'taxAmount' });
    const expense = await tx.save(
      'expenses',
      { ...values, taxAmount, receiptFileId: receipt?.id ?? null },
      wordingOf(values),
    );
    if (receipt && !receipt.ownerId)
      await tx.insert('files', { ...receipt, ownerTable: 'expenses', ownerId: expense.id });
    return expense;
  });

export const removeExpense = (store, expense) =>
  store.write((tx) => tx.remove('expenses', expense.id, wordingOf(expense)));

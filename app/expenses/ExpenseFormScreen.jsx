import { z } from 'zod';
import {
  Card,
  DateField,
  FormScreen,
  LoadedScreen,
  Notice,
  Row,
  SelectField,
  TextField,
} from '../../components/ui';
import PhotoField from '../../components/ui/fields/PhotoField';
import { removeExpense, saveExpense } from '../../src/features/expenses/api';
import { useExpense } from '../../src/features/expenses/queries';
import { t } from '../../src/i18n';
import { EXPENSE_CATEGORIES } from '../../src/shared/db/tables/office';
import { askToDelete, offerUpgrade, toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import ProjectField from '../projects/ProjectField';

const CATEGORIES = EXPENSE_CATEGORIES.map((value) => ({
  value,
  label: t(`expenses.category.${value}`),
}));

const schema = z.object({
  amount: rules.amount({ sign: 'positive' }),
  taxAmount: rules.amount({ optional: true }),
  category: rules.choice(),
  spentOn: rules.day(),
  projectId: rules.choice({ optional: true }),
  vendor: rules.text({ optional: true }),
  note: rules.note(),
  receipt: z.any(),
});

function ExpenseForm({ expense = {}, navigation }) {
  const store = useStore();
  const format = useFormat();
  const isReadOnly = !useAccess().has('expenses');
  const {
    id,
    category = 'materials',
    spentOn = store.today(),
    projectId = null,
    receipt = null,
  } = expense;
  const form = useRuledForm(schema, {
    ...{ category, spentOn, projectId, receipt },
    amount: format.amountText(expense.amount),
    taxAmount: format.amountText(expense.taxAmount || null),
    vendor: expense.vendor ?? '',
    note: expense.note ?? '',
  });

  async function save(values) {
    await saveExpense(store, { ...values, id });
    toast(t('expenses.saved'));
    navigation.goBack();
  }

  async function remove() {
    if (
      !(await askToDelete(
        t('expenses.delete'),
        t('expenses.deleteQuestion', { amount: format.money(expense.amount) }),
      ))
    )
      return;
    form.reset();
    await removeExpense(store, expense);
    toast(t('expenses.deleted'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t(id ? 'expenses.edit' : 'expenses.add')} form={form} onSave={save}>
      {isReadOnly && (
        <Notice
          tone="warning"
          icon="lock"
          message={t('expenses.readOnly')}
          onPress={() => offerUpgrade('expenses')}
        />
      )}
      <Card>
        <TextField
          required
          name="amount"
          kind="decimal"
          label={t('expenses.amount')}
          placeholder={format.amountText(0)}
          hint={t('expenses.amountHint')}
        />
        <TextField
          name="taxAmount"
          kind="decimal"
          label={t('expenses.tax')}
          placeholder={format.amountText(0)}
        />
        <SelectField
          required
          name="category"
          label={t('expenses.categoryLabel')}
          options={CATEGORIES}
        />
        <DateField required name="spentOn" label={t('expenses.date')} />
      </Card>
      <Card>
        <ProjectField name="projectId" />
        <TextField name="vendor" kind="name" label={t('expenses.vendor')} />
        <TextField name="note" kind="long" label={t('expenses.note')} />
        <PhotoField name="receipt" variant="receipt" label={t('expenses.receipt')} />
      </Card>
      {id && !isReadOnly && (
        <Card>
          <Row icon="trash-2" color="danger" title={t('expenses.delete')} onPress={remove} />
        </Card>
      )}
    </FormScreen>
  );
}

export default function ExpenseFormScreen({ navigation, route: { params } }) {
  const expense = useExpense(params?.id);
  if (!params?.id)
    return <ExpenseForm expense={{ projectId: params?.projectId }} navigation={navigation} />;
  return (
    <LoadedScreen title={t('expenses.edit')} query={expense}>
      {(loaded) => <ExpenseForm expense={loaded} navigation={navigation} />}
    </LoadedScreen>
  );
}

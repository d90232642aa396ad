import { z } from 'zod';
import { Card, FormSheet, SelectField } from '../../../components/ui';
import { applyCredit } from '../../../src/features/payments/api';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { rules } from '../../../src/shared/forms/rules';
import { useRuledForm } from '../../../src/shared/forms/useRuledForm';
import { useStore } from '../../../src/shared/query/storeContext';
import { announce } from '../announce';
import AmountField from '../fields/AmountField';

const schema = z.object({ documentId: rules.choice(), amount: rules.amount({ sign: 'positive' }) });

/** Puts some of the client's `credit` on one of `targets`, which are settlements. */
export default function ApplyCreditSheet({ credit, targets, onClose }) {
  const store = useStore();
  const format = useFormat();
  const options = targets.map((target) => ({
    value: target.document.id,
    label: target.number,
    detail: t('payments.block.balance', { amount: format.money(target.balance) }),
    most: format.amountText(Math.min(credit, target.balance)),
  }));
  const form = useRuledForm(schema, { documentId: options[0]?.value, amount: options[0]?.most });

  async function save(values) {
    await applyCredit(store, values);
    announce('applyCredit.done', { amount: format.money(values.amount) });
  }

  return (
    <FormSheet
      title={t('payments.applyCredit.title')}
      saveTitle={t('payments.applyCredit.confirm')}
      {...{ form, onClose }}
      onSave={save}
    >
      <Card>
        <SelectField
          required
          name="documentId"
          label={t('payments.form.applyTo')}
          options={options}
          onPicked={(id) => form.setValue('amount', options.find(({ value }) => value === id).most)}
        />
        <AmountField hint={t('payments.applyCredit.available', { amount: format.money(credit) })} />
      </Card>
    </FormSheet>
  );
}

import { z } from 'zod';
import { Card, FormSheet, Text, TextField } from '../../../components/ui';
import { writeOff } from '../../../src/features/payments/api';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { rules } from '../../../src/shared/forms/rules';
import { useRuledForm } from '../../../src/shared/forms/useRuledForm';
import { useStore } from '../../../src/shared/query/storeContext';
import { announce } from '../announce';
import AmountField from '../fields/AmountField';

const schema = z.object({
  amount: rules.amount({ sign: 'positive' }),
  note: rules.note({ optional: false }),
});

export default function WriteOffSheet({ settlement: { document, balance }, onClose }) {
  const store = useStore();
  const format = useFormat();
  const form = useRuledForm(schema, { amount: format.amountText(balance), note: '' });

  async function save(values) {
    await writeOff(store, { ...values, documentId: document.id });
    announce('writeOff.done', { amount: format.money(values.amount) });
  }

  return (
    <FormSheet
      destructive
      title={t('payments.writeOff.title')}
      saveTitle={t('payments.writeOff.confirm')}
      {...{ form, onClose }}
      onSave={save}
    >
      <Text color="secondary" align="center">
        {t('payments.writeOff.explain')}
      </Text>
      <Card>
        <AmountField />
        <TextField required name="note" label={t('payments.reason')} />
      </Card>
    </FormSheet>
  );
}

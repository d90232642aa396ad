import { z } from 'zod';
import { Card, FormSheet, Text, TextField } from '../../../components/ui';
import { reversePayment } from '../../../src/features/payments/api';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { rules } from '../../../src/shared/forms/rules';
import { useRuledForm } from '../../../src/shared/forms/useRuledForm';
import { useStore } from '../../../src/shared/query/storeContext';
import { announce } from '../announce';
import PaidOnField from '../fields/PaidOnField';

const schema = z.object({ paidOn: rules.day(), note: rules.note({ optional: false }) });

/** Takes an entry back because it bounced, was charged back or was a mistake. */
export default function ReverseSheet({ entry, reason, title, onDone, onClose }) {
  const store = useStore();
  const amount = useFormat().money(entry.amount);
  const form = useRuledForm(schema, { paidOn: store.today(), note: '' });
  const mistake = reason === 'mistake';

  async function save(values) {
    await reversePayment(store, entry.id, { ...values, reason });
    announce(mistake ? 'reverse.removed' : 'reverse.done');
    onDone();
  }

  return (
    <FormSheet
      destructive
      {...{ title, form, onClose }}
      saveTitle={t(mistake ? 'common.remove' : 'payments.reverse.confirm')}
      onSave={save}
    >
      <Text color="secondary" align="center">
        {t(`payments.reverse.${mistake ? 'explainMistake' : 'explain'}`, { amount })}
      </Text>
      <Card>
        <TextField required name="note" label={t('payments.reason')} />
        {!mistake && <PaidOnField />}
      </Card>
    </FormSheet>
  );
}

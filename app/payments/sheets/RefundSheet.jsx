import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { sumOf } from '#invoicing/ledger/order.js';
import { Card, FormSheet, Section, TextField } from '../../../components/ui';
import {
  planRefund,
  refundCredit,
  refundPayment,
  refundable,
} from '../../../src/features/payments/api';
import { lastMethod } from '../../../src/features/payments/record';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { rules } from '../../../src/shared/forms/rules';
import { useRuledForm } from '../../../src/shared/forms/useRuledForm';
import { useStore } from '../../../src/shared/query/storeContext';
import { announce } from '../announce';
import AmountField from '../fields/AmountField';
import ChoiceField from '../fields/ChoiceField';
import { methodChoices } from '../fields/methods';
import PaidOnField from '../fields/PaidOnField';
import { typedCents } from '../record/paymentValues';

const schema = z.object({
  amount: rules.amount({ sign: 'positive' }),
  note: rules.note({ optional: false }),
  paidOn: rules.day(),
  method: rules.choice(),
  stillOwed: z.boolean().nullable(),
});

const ANSWERS = [
  { value: true, label: t('payments.refund.owed') },
  { value: false, label: t('payments.refund.forgiven') },
];

function StillOwed({ account, entry }) {
  const { money } = useFormat();
  const { reopened } = planRefund(account, entry, typedCents(useWatch({ name: 'amount' })));
  if (!reopened.length) return null;
  const question = t('payments.refund.stillOwed', { amount: money(sumOf(reopened, 'amount')) });
  return (
    <Section bare title={question}>
      <ChoiceField name="stillOwed" label={question} options={ANSWERS} />
    </Section>
  );
}

/** Gives back part or all of the payment `entry` or, without one, of the client's credit. */
export default function RefundSheet({ account, entry, title, onDone, onClose }) {
  const store = useStore();
  const format = useFormat();
  const most = entry ? refundable(account, entry) : account.credit;
  const form = useRuledForm(schema, {
    amount: format.amountText(most),
    note: '',
    paidOn: store.today(),
    method: entry?.method ?? lastMethod(account),
    stillOwed: null,
  });

  async function save({ stillOwed, ...values }) {
    if (entry) await refundPayment(store, entry.id, { ...values, stillOwed });
    else await refundCredit(store, { ...values, clientId: account.clientId });
    announce('refund.done', { amount: format.money(values.amount) });
    onDone?.();
  }

  return (
    <FormSheet {...{ title, form, onClose }} saveTitle={t('payments.refund.title')} onSave={save}>
      <Card>
        <AmountField hint={t('payments.refund.upTo', { amount: format.money(most) })} />
        <TextField required name="note" label={t('payments.reason')} />
      </Card>
      {entry && <StillOwed account={account} entry={entry} />}
      <Section bare title={t('payments.refund.how')}>
        <ChoiceField name="method" label={t('payments.refund.how')} options={methodChoices} />
        <Card>
          <PaidOnField />
        </Card>
      </Section>
    </FormSheet>
  );
}

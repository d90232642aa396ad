import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  FormScreen,
  LoadedScreen,
  Notice,
  Row,
  Section,
  Stack,
  TextField,
} from '../../../components/ui';
import { readAccount } from '../../../src/features/payments/accounts';
import { useAccount, usePaymentStart } from '../../../src/features/payments/queries';
import { lastMethod } from '../../../src/features/payments/record';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useRuledForm } from '../../../src/shared/forms/useRuledForm';
import { useStore } from '../../../src/shared/query/storeContext';
import ClientField from '../../clients/ClientField';
import AmountField from '../fields/AmountField';
import ChoiceField from '../fields/ChoiceField';
import { methodChoices } from '../fields/methods';
import PaidOnField from '../fields/PaidOnField';
import MethodDetails from './MethodDetails';
import Outcome from './Outcome';
import { initialValues, paymentSchema, targetsOf } from './paymentValues';
import QuickAmounts from './QuickAmounts';
import SplitSection from './SplitSection';
import { useSavePayment } from './useSavePayment';

function PaymentForm({ title, start }) {
  const store = useStore();
  const format = useFormat();
  const { entry } = start;
  const form = useRuledForm(paymentSchema(entry), initialValues(start, format, store.today()));
  const [clientId, mode] = useWatch({ control: form.control, name: ['clientId', 'mode'] });
  const picked = useAccount(!start.account && clientId).data;
  const account = start.account ?? picked;
  const targets = useMemo(
    () => (account ? targetsOf(account, start, mode) : []),
    [account, start, mode],
  );
  const save = useSavePayment(start);

  async function followClient(id) {
    form.setValue('mode', 'oldest');
    const method = lastMethod(await readAccount(store, id));
    if (!form.getFieldState('method').isTouched) form.setValue('method', method);
  }

  const footer = (submit) => (
    <>
      {account && <Outcome account={account} targets={targets} />}
      <Button
        main
        title={t(entry ? 'payments.correct.save' : 'payments.form.save')}
        onPress={submit.run}
        busy={submit.busy}
      />
    </>
  );

  return (
    <FormScreen title={title} form={form} onSave={save} footer={footer}>
      {entry && <Notice message={t('payments.correct.explain')} />}
      <Stack>
        <Card>
          {start.account ? (
            <Row
              title={start.clientName}
              detail={mode === 'own' && targets.map(({ number }) => number).join(', ')}
            />
          ) : (
            <ClientField required name="clientId" onPicked={followClient} />
          )}
          <AmountField large />
          {entry && <TextField required name="why" label={t('payments.correct.why')} />}
        </Card>
        {account && <QuickAmounts account={account} targets={targets} />}
      </Stack>
      <Section bare title={t('payments.method')}>
        <ChoiceField name="method" label={t('payments.method')} options={methodChoices} />
        <MethodDetails />
      </Section>
      {account && <SplitSection account={account} targets={targets} />}
      <Card>
        <PaidOnField />
        <TextField name="note" label={t('payments.note')} hint={t('payments.noteHint')} />
      </Card>
    </FormScreen>
  );
}

/** Opens on a `documentId`, a `clientId`, the `entryId` of a payment to correct, or nothing. */
export default function RecordPaymentScreen({ route: { params = {} } }) {
  const title = t(params.entryId ? 'payments.correct.title' : 'payments.record');
  return (
    <LoadedScreen title={title} query={usePaymentStart(params)}>
      {(start) => <PaymentForm title={title} start={start} />}
    </LoadedScreen>
  );
}

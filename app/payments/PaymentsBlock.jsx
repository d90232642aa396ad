import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Card, Loaded, Notice, Row, Section } from '../../components/ui';
import { waiveLateFee } from '../../src/features/payments/api';
import { useTarget } from '../../src/features/payments/queries';
import { t } from '../../src/i18n';
import { ask } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { announce } from './announce';
import Progress from './Progress';
import ApplyCreditSheet from './sheets/ApplyCreditSheet';
import WriteOffSheet from './sheets/WriteOffSheet';
import Timeline from './Timeline';

function Block({ credit, settlement }) {
  const store = useStore();
  const navigation = useNavigation();
  const { money } = useFormat();
  const [sheet, setSheet] = useState(null);
  const { document, status, balance, paid, deposit, lateFee, pendingLateFee, timeline } =
    settlement;
  const isInvoice = document.kind === 'invoice';
  const live = status !== 'void' && status !== 'declined' && !settlement.invoiceId;
  const payable = live && balance > 0;
  const fee = live ? lateFee || pendingLateFee : 0;
  if (!live && !timeline.some((line) => line.entry)) return null;
  if (!isInvoice && !payable && !timeline.length) return null;

  async function waive() {
    const question = {
      title: t('payments.fee.waive'),
      message: t('payments.fee.question', { amount: money(fee) }),
      action: t('payments.fee.confirm'),
    };
    if (!(await ask(question))) return;
    await waiveLateFee(store, document.id);
    announce('fee.waived');
  }

  const action = (icon, name, onPress, value) => (
    <Row key={name} color="link" title={t(`payments.${name}`)} {...{ icon, onPress, value }} />
  );
  const record = () => navigation.navigate('RecordPayment', { documentId: document.id });
  const actions = [
    payable && !isInvoice && action('plus', 'recordDeposit', record),
    payable &&
      credit &&
      action('shuffle', 'applyCredit.title', () => setSheet('credit'), money(credit)),
    fee && action('clock', 'fee.waive', waive),
    settlement.owing && action('slash', 'writeOff.title', () => setSheet('writeOff')),
  ].filter(Boolean);
  const close = () => setSheet(null);
  return (
    <Section bare title={t(isInvoice ? 'payments.title' : 'payments.block.deposit')}>
      {live && (isInvoice || paid + deposit > 0) && (
        <Progress settlement={settlement}>
          {payable && isInvoice && (
            <Button variant="success" icon="plus" title={t('payments.record')} onPress={record} />
          )}
        </Progress>
      )}
      {pendingLateFee > 0 && (
        <Notice
          tone="warning"
          icon="clock"
          message={t('payments.fee.pending', { amount: money(fee) })}
        />
      )}
      <Timeline lines={timeline} />
      {actions.length > 0 && <Card>{actions}</Card>}
      {sheet === 'credit' && (
        <ApplyCreditSheet credit={credit} targets={[settlement]} onClose={close} />
      )}
      {sheet === 'writeOff' && <WriteOffSheet settlement={settlement} onClose={close} />}
    </Section>
  );
}

/** A document's money: progress, timeline, and the ways to add to it. */
export default function PaymentsBlock({ document }) {
  const query = useTarget(document.id);
  return (
    <Loaded query={query}>
      {({ account }) => (
        <Block credit={account.credit} settlement={account.settlements.get(document.id)} />
      )}
    </Loaded>
  );
}

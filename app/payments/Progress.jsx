import { Card, Icon, Meter, Stack, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';

function headlineOf({ document, status, balance, paid, depositDue }) {
  if (document.kind === 'estimate') {
    return depositDue
      ? ['depositDue', depositDue, 'warning']
      : ['depositReceived', paid, 'success'];
  }
  if (balance) return ['balanceDue', balance, 'warning'];
  return status === 'paid' ? ['paidInFull', paid, 'success'] : ['nothingDue', 0, 'secondary'];
}

/** How far an invoice is paid, or an estimate's deposit. */
export default function Progress({ settlement }) {
  const { money } = useFormat();
  const { document, total, paid, writtenOff, balance, deposit, depositDue } = settlement;
  const isInvoice = document.kind === 'invoice';
  const [name, cents, color] = headlineOf(settlement);
  const goal = !isInvoice && paid <= deposit ? deposit : total;
  const progress = t(`payments.block.${isInvoice ? 'progress' : 'depositProgress'}`, {
    paid: money(paid),
    total: money(goal),
  });
  const depositNote = depositDue
    ? `${t('payments.block.depositDue')} ${money(depositDue)}`
    : t('payments.block.depositReceived');
  const notes = [
    progress,
    writtenOff && t('payments.block.writtenOff', { amount: money(writtenOff) }),
    isInvoice && deposit && balance && depositNote,
  ];
  return (
    <Card padded>
      <Stack gap="sm">
        <Stack row wrap accessible gap="xs" justify="space-between">
          <Stack row gap="sm">
            {color === 'success' && <Icon name="check-circle" color="success" />}
            <Text weight="semibold">{t(`payments.block.${name}`)}</Text>
          </Stack>
          <Text figures variant="title" color={color}>
            {money(cents)}
          </Text>
        </Stack>
        <Meter value={paid} max={goal} label={progress} color="success" />
        <Stack row wrap gap="xs" justify="space-between">
          {notes.filter(Boolean).map((note) => (
            <Text key={note} variant="small" color="secondary">
              {note}
            </Text>
          ))}
        </Stack>
      </Stack>
    </Card>
  );
}

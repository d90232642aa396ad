import { StyleSheet } from 'react-native';
import { Card, Icon, Meter, Stack, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';

/** How far an invoice is paid, or an estimate's deposit. `children` end the card. */
export default function Progress({ settlement, children }) {
  const { money } = useFormat();
  const { document, status, total, paid, writtenOff, balance, deposit, depositDue } = settlement;
  const isInvoice = document.kind === 'invoice';
  const goal = !isInvoice && paid <= deposit ? deposit : total;
  const word = (name, cents) =>
    t(`payments.block.${name}`, { amount: money(cents), total: money(goal) });
  const progress = word(isInvoice ? 'progress' : 'depositProgress', paid);
  const notes = [
    status === 'paid' && [word('paidInFull', paid), 'success'],
    writtenOff && [word('writtenOff', writtenOff), 'secondary'],
    depositDue && [word('depositDue', depositDue), 'warning'],
    deposit && balance && !depositDue && [word('depositReceived', deposit), 'success'],
  ];
  return (
    <Card padded>
      <Stack style={styles.content}>
        <Stack row wrap gap="xs" justify="space-between">
          <Text weight="semibold">{progress}</Text>
          {notes.filter(Boolean).map(([note, color]) => (
            <Stack key={note} row gap="xs">
              {color === 'success' && <Icon name="check-circle" size={16} color={color} />}
              <Text variant="small" weight="semibold" color={color}>
                {note}
              </Text>
            </Stack>
          ))}
        </Stack>
        <Meter value={paid} max={goal} label={progress} color="success" />
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: 4 } });

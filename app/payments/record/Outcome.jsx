import { sumOf } from '#invoicing/ledger/order.js';
import { Stack, Text } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useTypedSplit } from './useTypedSplit';

/** What saving would leave: the balance, and any credit. */
export default function Outcome({ account, targets }) {
  const { money } = useFormat();
  const { amount, parts, open } = useTypedSplit(account, targets);
  const left = amount - sumOf(parts, 'amount');
  const credit = Math.max(0, left - account.excess);
  const balance = Math.max(0, open - amount + credit);
  const lines = [
    left < 0
      ? ['overSplit', -left, 'danger']
      : ['balanceAfter', balance, amount && !balance ? 'success' : 'text'],
    credit > 0 && ['toCredit', credit, 'text'],
  ];
  return lines.filter(Boolean).map(([name, cents, color]) => (
    <Stack key={name} row accessible justify="space-between">
      <Text color="secondary">{t(`payments.form.${name}`)}</Text>
      <Text figures variant="heading" color={color}>
        {money(cents)}
      </Text>
    </Stack>
  ));
}

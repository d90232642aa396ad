import { useFormContext } from 'react-hook-form';
import { Chips } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useTypedSplit } from './useTypedSplit';

/** One tap for the balance or the deposit due. */
export default function QuickAmounts({ account, targets }) {
  const format = useFormat();
  const { setValue } = useFormContext();
  const { amount, open } = useTypedSplit(account, targets);
  const deposit = targets.length === 1 ? targets[0].depositDue : 0;
  const options = Object.entries({ fullBalance: open, depositDue: deposit < open ? deposit : 0 })
    .filter(([, value]) => value > 0)
    .map(([name, value]) => ({
      value,
      label: t(`payments.form.${name}`, { amount: format.money(value) }),
    }));
  if (!options.length) return null;

  const fill = (cents) =>
    setValue('amount', format.amountText(cents), { shouldDirty: true, shouldValidate: true });
  return (
    <Chips wrap label={t('payments.form.quick')} options={options} value={amount} onChange={fill} />
  );
}

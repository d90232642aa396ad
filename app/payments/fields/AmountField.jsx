import { TextField } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useAccess } from '../../../src/shared/query/storeContext';

export default function AmountField(props) {
  return (
    <TextField
      required
      name="amount"
      kind="decimal"
      label={t('payments.amount')}
      placeholder={useFormat().amountText(0)}
      suffix={useAccess().currency}
      {...props}
    />
  );
}

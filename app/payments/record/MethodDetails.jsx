import { useWatch } from 'react-hook-form';
import { Card, SelectField, TextField, ValueRow } from '../../../components/ui';
import PhotoField from '../../../components/ui/fields/PhotoField';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import AmountField from '../fields/AmountField';
import { METHOD_FIELDS, typedCents } from './paymentValues';

const BRANDS = [
  ...['Visa', 'Mastercard', 'American Express', 'Discover'].map((value) => ({
    value,
    label: value,
  })),
  { value: null, label: t('payments.detail.otherBrand') },
];

/** The fields that the chosen method needs. */
export default function MethodDetails() {
  const { money } = useFormat();
  const [method, amount, tendered] = useWatch({ name: ['method', 'amount', 'tendered'] });
  const has = (name) => METHOD_FIELDS[method].includes(name);
  const field = (name) => ({ name, label: t(`payments.detail.${name}`) });
  const change = typedCents(tendered) - typedCents(amount);
  return (
    <Card>
      {has('tendered') && <AmountField required={false} {...field('tendered')} />}
      {has('tendered') && typedCents(amount) > 0 && change >= 0 && (
        <ValueRow strong label={t('payments.detail.change')} value={money(change)} />
      )}
      {has('brand') && <SelectField {...field('brand')} options={BRANDS} />}
      {has('lastFour') && <TextField kind="integer" autoComplete="off" {...field('lastFour')} />}
      <TextField
        name="reference"
        kind={method === 'check' ? 'integer' : 'exact'}
        autoComplete="off"
        label={t(`payments.reference.${method}`)}
      />
      {has('bank') && <TextField kind="name" {...field('bank')} />}
      {has('photo') && <PhotoField variant="check" {...field('photo')} />}
    </Card>
  );
}

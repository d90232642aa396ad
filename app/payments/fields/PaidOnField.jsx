import { DateField } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { useStore } from '../../../src/shared/query/storeContext';

export default function PaidOnField() {
  return <DateField required name="paidOn" label={t('payments.date')} max={useStore().today()} />;
}

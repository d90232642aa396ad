import { Chips } from '../../components/ui';
import { PERIODS } from '../../src/features/payments/periods';
import { t } from '../../src/i18n';

const OPTIONS = PERIODS.map((value) => ({ value, label: t(`payments.period.${value}`) }));

export default function PeriodChips(props) {
  return <Chips label={t('payments.ledger.period')} options={OPTIONS} {...props} />;
}

import { useReceipt } from '../../../src/features/payments/queries';
import { t } from '../../../src/i18n';
import PaperScreen from './PaperScreen';

export default function ReceiptScreen({ route }) {
  return <PaperScreen title={t('payments.receipt.title')} query={useReceipt(route.params.id)} />;
}

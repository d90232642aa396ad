import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, Row } from '../../../components/ui';
import { markReviewed, refundable } from '../../../src/features/payments/api';
import { t } from '../../../src/i18n';
import { toast } from '../../../src/shared/feedback/feedback';
import { useStore } from '../../../src/shared/query/storeContext';
import RefundSheet from '../sheets/RefundSheet';
import ReverseSheet from '../sheets/ReverseSheet';

/** How a bank takes each method back: the reason stored, and what the action is called. */
const RECALLS = {
  check: ['bounced', 'reverse.bounced'],
  card: ['chargeback', 'reverse.chargeback'],
  bank_transfer: ['bounced', 'reverse.returned'],
};

export default function EntryActions({ account, entry, onClose }) {
  const store = useStore();
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const { id, kind, method } = entry;
  const standing = entry.state === 'standing' && kind !== 'reversal';
  const payment = standing && kind === 'payment';

  const action = (icon, name, onPress, color = 'link') => {
    const title = t(`payments.${name}`);
    return <Row key={name} {...{ icon, title, color }} onPress={() => onPress(title)} />;
  };
  const go = (screen, params) => () => {
    onClose();
    navigation.navigate(screen, params);
  };
  const show = (Sheet, reason) => (title) => setOpen({ Sheet, reason, title });
  async function review() {
    await markReviewed(store, entry);
    toast(t('payments.entry.reviewedToast'));
    onClose();
  }

  const [recall, recallName] = RECALLS[method] ?? [];
  const actions = [
    entry.flag && action('check', 'entry.reviewed', review),
    standing && entry.cash && action('file-text', 'receipt.title', go('Receipt', { id })),
    payment && action('edit-2', 'correct.title', go('CorrectPayment', { entryId: id })),
    payment &&
      refundable(account, entry) &&
      action('corner-up-left', 'refund.title', show(RefundSheet)),
    payment && recall && action('rotate-ccw', recallName, show(ReverseSheet, recall), 'danger'),
    standing && action('x-circle', 'reverse.mistake', show(ReverseSheet, 'mistake'), 'danger'),
  ].filter(Boolean);

  return (
    <>
      {actions.length > 0 && <Card>{actions}</Card>}
      {open && (
        <open.Sheet
          {...{ account, entry }}
          title={open.title}
          reason={open.reason}
          onDone={onClose}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

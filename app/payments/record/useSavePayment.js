import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { entryLabel } from '#invoicing/ledger/labels.js';
import { leave } from '../../../components/navigation/navigationRef';
import { Refusal } from '../../../lib/errors';
import {
  correctPayment,
  planPayment,
  readAccount,
  recordPayment,
} from '../../../src/features/payments/api';
import { t } from '../../../src/i18n';
import { ask } from '../../../src/shared/feedback/feedback';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useStore } from '../../../src/shared/query/storeContext';
import { announce } from '../announce';
import { partsOf, targetsOf } from './paymentValues';

function detailOf({ tendered, bank, brand, lastFour }) {
  const given = Object.entries({ tendered, bank, brand, lastFour }).filter(([, value]) => value);
  return given.length ? Object.fromEntries(given) : null;
}

const askAboutDuplicate = (twin, { money, day }) =>
  ask({
    title: t('payments.form.duplicateTitle'),
    message: t('payments.form.duplicateMessage', {
      label: entryLabel(twin),
      amount: money(twin.amount),
      day: day(twin.day),
    }),
    action: t('payments.form.recordAnyway'),
  });

const askAboutCredit = (credit, { money }) =>
  ask({
    title: t('payments.form.overTitle'),
    message: t('payments.form.overMessage', { amount: money(credit) }),
    action: t('payments.form.keepCredit'),
  });

/** The form's save: it asks about a likely duplicate and an overpayment, records, and leaves. */
export function useSavePayment(start) {
  const store = useStore();
  const format = useFormat();
  const navigation = useNavigation();
  // On a phone the form still takes taps while it slides away.
  const saved = useRef(false);

  return async (values) => {
    if (saved.current) return;
    const { clientId, amount, method, paidOn, reference, note, photo, why, mode, shares } = values;
    const account = start.account ?? (await readAccount(store, clientId));
    const targets = targetsOf(account, start, mode);
    const over = targets.find(({ document, balance }) => shares[document.id] > balance);
    if (over) {
      const message = t('payments.error.overBalance', { max: format.money(over.balance) });
      throw new Refusal(message, { field: `shares.${over.document.id}` });
    }

    const parts = partsOf(targets, mode, amount, (id) => shares[id] ?? 0);
    const payment = { amount, method, paidOn, reference, note, detail: detailOf(values), parts };
    const { duplicate, credit } = planPayment(store, account, { ...payment, why });
    if (duplicate && !(await askAboutDuplicate(duplicate, format))) return;
    if (credit && !(await askAboutCredit(credit, format))) return;

    const agreed = { ...payment, photo, distinct: Boolean(duplicate) };
    if (start.entry) await correctPayment(store, start.entry.id, { ...agreed, why });
    else await recordPayment(store, { ...agreed, clientId });
    saved.current = true;
    announce(start.entry ? 'correct.saved' : 'form.saved', { amount: format.money(amount) });
    leave(navigation);
  };
}

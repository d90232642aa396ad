import { useWatch } from 'react-hook-form';
import { sumOf } from '#invoicing/ledger/order.js';
import { partsOf, typedCents } from './paymentValues';

/** What the form holds as it is typed: the `amount`, its `parts`, and what is `open` before it. */
export function useTypedSplit(account, targets) {
  const [text, mode, shares] = useWatch({ name: ['amount', 'mode', 'shares'] });
  const amount = typedCents(text);
  return {
    mode,
    amount,
    parts: partsOf(targets, mode, amount, (id) => typedCents(shares[id])),
    open: sumOf(targets, 'balance') + (mode === 'own' ? 0 : account.excess),
  };
}

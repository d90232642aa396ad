import { sumOf } from '#invoicing/ledger/order.js';
import { moneyLabel } from '#invoicing/money.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { numbersOf } from '../../shared/db/caches/accountRows';
import { cents } from '../../shared/db/columns';
import { holdsCardNumber } from './cardNumbers';

export function checkAmount(amount) {
  const problem = amount > 0 ? cents.problem(amount) : t('common.field.positive');
  if (problem) throw new Refusal(problem, { field: 'amount' });
}

/** Refuses an amount above `max` with the message named by `problem`. */
export function checkUpTo(tx, amount, max, problem) {
  checkAmount(amount);
  if (amount <= max) return;
  const values = { max: moneyLabel(max, tx.access.currency, tx.locale) };
  throw new Refusal(t(`payments.error.${problem}`, values), { field: 'amount' });
}

export function checkNotBefore(payment, day) {
  if (day < payment.day) throw new Refusal(t('payments.error.beforePayment'), { field: 'paidOn' });
}

export function checkValues(reader, { paidOn, reference, note, why, detail }) {
  if (paidOn > reader.today()) throw new Refusal(t('payments.error.future'), { field: 'paidOn' });
  // `photoFileId` is a generated UUID, not user input, and its digits can pass the Luhn check.
  const { photoFileId, ...detailInputs } = detail ?? {};
  for (const [field, value] of Object.entries({ reference, note, why, ...detailInputs })) {
    if (typeof value === 'string' && holdsCardNumber(value)) {
      throw new Refusal(t('payments.error.cardNumber'), { field });
    }
  }
}

/** An entry is recorded after all that its author could see, whatever the clock says. */
async function nextInstant(tx, clientId) {
  const { last } = await tx.first(
    'select max(createdAt) as last from {payments} where clientId = ?',
    [clientId],
  );
  return new Date(Math.max(Date.parse(tx.now()), last ? Date.parse(last) + 1 : 0)).toISOString();
}

/**
 * Writes one entry, a row for each of its `parts` (`{ documentId, amount }`), and logs it once as
 * `action`, if there is one, naming the parts that it is `about`. Resolves to the entry's id.
 */
export async function appendEntry(
  tx,
  account,
  { parts, about = parts.filter((part) => !part.kind), paidOn = tx.today(), ...values },
  action,
) {
  checkValues(tx, { ...values, paidOn });
  const { clientId } = account;
  const groupId = tx.newId();
  const shared = {
    ...values,
    paidOn,
    clientId,
    groupId,
    createdAt: await nextInstant(tx, clientId),
  };
  const wording = {
    log: Boolean(action),
    action,
    label: numbersOf(account, about) || (await tx.get('clients', clientId))?.name,
    amount: sumOf(about, 'amount'),
  };

  const [first, ...others] = parts;
  await tx.insert('payments', { ...shared, ...first, id: groupId }, wording);
  for (const part of others) await tx.insert('payments', { ...shared, ...part }, { log: false });
  return groupId;
}

const aimedAt = ({ id, amount, parts }) => ({ targetId: id, parts: [{ amount }], about: parts });

/** One row reverses a whole entry, however many documents it was on. */
export function appendReversal(tx, account, entry, { reason, paidOn, note }, action) {
  const { method, reference } = entry;
  // An entry made in a time zone ahead of this one may be dated tomorrow.
  const [day] = [entry.day, tx.today()].sort();
  const values = { reason, note, method, reference, paidOn: reason === 'mistake' ? day : paidOn };
  return appendEntry(tx, account, { kind: 'reversal', ...aimedAt(entry), ...values }, action);
}

export const appendReview = (tx, account, entry, action) =>
  appendEntry(tx, account, { kind: 'review', ...aimedAt(entry) }, action);

import { sumOf } from '#invoicing/ledger/order.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { numbersOf } from '../../shared/db/caches/accountRows';
import { cents } from '../../shared/db/columns';
import { holdsCardNumber } from './cardNumbers';

export function checkAmount(amount) {
  const problem = amount > 0 ? cents.problem(amount) : t('common.field.positive');
  if (problem) throw new Refusal(problem, { field: 'amount' });
}

function checkValues(tx, { paidOn, reference, note, detail }) {
  if (paidOn > tx.today()) throw new Refusal(t('payments.error.future'), { field: 'paidOn' });
  for (const [field, value] of Object.entries({ reference, note, ...detail })) {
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
 * `action`, if there is one. Resolves to the entry's id.
 */
export async function appendEntry(tx, account, { parts, paidOn = tx.today(), ...values }, action) {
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
  const own = parts.filter((part) => !part.kind);
  const wording = {
    log: Boolean(action),
    action,
    label: numbersOf(account, own) || (await tx.get('clients', clientId))?.name,
    amount: sumOf(own, 'amount'),
  };

  const [first, ...others] = parts;
  await tx.insert('payments', { ...shared, ...first, id: groupId }, wording);
  for (const part of others) await tx.insert('payments', { ...shared, ...part }, { log: false });
  return groupId;
}

import Big from 'big.js';
import { LIMITS } from '#invoicing/limits.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { formatQuantity } from '../../shared/format/quantity';
import { LEVELS, quantityOf } from './api';

export const takesStock = (reason) => reason === 'use' || reason === 'transfer';
export const addsStock = (reason) => reason !== 'use';

async function levelAt(tx, itemId, projectId) {
  const level = await tx.first(`select millionths from ${LEVELS} where itemId = ? and place = ?`, [
    itemId,
    projectId ?? '',
  ]);
  return quantityOf(level?.millionths);
}

/** Records a move. A null project is the warehouse. For `adjust`, `quantity` is what was counted. */
export const moveStock = (store, { itemId, reason, note, ...typed }) =>
  store.write(async (tx) => {
    const refuse = (key, values, field = 'quantity') => new Refusal(t(key, values), { field });
    const { name, unit } = await tx.get('inventory_items', itemId);
    const fromProjectId = takesStock(reason) ? (typed.fromProjectId ?? null) : null;
    const toProjectId = addsStock(reason) ? (typed.toProjectId ?? null) : null;
    const [atSource, atTarget] = [
      await levelAt(tx, itemId, fromProjectId),
      await levelAt(tx, itemId, toProjectId),
    ];
    const change = Big(typed.quantity).minus(reason === 'adjust' ? atTarget : 0);

    if (reason === 'transfer' && fromProjectId === toProjectId)
      throw refuse('inventory.samePlace', {}, 'fromProjectId');
    if (reason === 'adjust' && change.eq(0)) throw refuse('inventory.noChange');
    if (change.eq(0) || Big(typed.quantity).lt(0)) throw refuse('common.field.positive');
    if (takesStock(reason) && change.gt(atSource)) {
      throw refuse('inventory.notEnough', { quantity: formatQuantity(atSource, unit, tx.locale) });
    }
    if (addsStock(reason) && change.plus(atTarget).gt(LIMITS.amount / 100))
      throw refuse('common.field.atMost', { max: '999,999,999.99' });

    const quantity = change.toFixed();
    return tx.insert(
      'stock_moves',
      { itemId, reason, note, fromProjectId, toProjectId, quantity },
      { action: reason, label: `${name} (${formatQuantity(quantity, unit, tx.locale)})` },
    );
  });

export const listMoves = (store, { itemId, limit, offset = 0 }) =>
  store.all(
    `select s.*, origin.name as fromName, target.name as toName, coalesce(m.name, m.email) as author
     from {stock_moves} s
       left join {projects} origin on origin.id = s.fromProjectId
       left join {projects} target on target.id = s.toProjectId
       left join {members} m on m.id = s.createdBy
     where s.itemId = ? order by s.createdAt desc limit ? offset ?`,
    [itemId, limit, offset],
  );

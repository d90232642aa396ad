import Big from 'big.js';
import { normalizeInput } from '#invoicing/input.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { searchCondition } from '../../shared/db/search';

// Triggers keep the levels, so queries name {stock_moves} too in order to reload when that changes.
export const LEVELS = '{stock_levels} /* of {stock_moves} */';

export const quantityOf = (millionths) =>
  Big(millionths ?? 0)
    .div(1e6)
    .toFixed();

const SELECT = `
  select i.*, p.unitPrice, (select sum(millionths) from ${LEVELS} where itemId = i.id) as millionths
  from {inventory_items} i left join {inventory_prices} p on p.id = i.id where i.deletedAt is null`;

function withStock({ millionths, ...row }) {
  const onHand = quantityOf(millionths);
  return { ...row, onHand, low: Boolean(row.reorderLevel) && Big(onHand).lte(row.reorderLevel) };
}

export async function listItems(store, { search, limit, offset = 0 }) {
  const match = searchCondition(search, 'i.searchText');
  const sql = `${SELECT} and ${match.sql} order by i.searchText limit ? offset ?`;
  return (await store.all(sql, [...match.params, limit, offset])).map(withStock);
}

/** The item with `places`: the quantity at the warehouse, whose `projectId` is null, and at each site. */
export async function readItem(reader, id) {
  const item = await reader.first(`${SELECT} and i.id = ?`, [id ?? null]);
  if (!item) return null;
  const places = await reader.all(
    `select nullif(l.place, '') as projectId, p.name, l.millionths
     from ${LEVELS} l left join {projects} p on p.id = l.place
     where l.itemId = ? and l.millionths > 0 order by l.place != '', p.searchText`,
    [id],
  );
  return { ...withStock(item), places: places.map(withStock) };
}

/** What is on hand at one site. It reads no price, so it serves field workers too. */
export async function listSiteStock(store, { projectId, limit, offset = 0 }) {
  const rows = await store.all(
    `select i.id, i.name, i.sku, i.unit, l.millionths
     from ${LEVELS} l cross join {inventory_items} i on i.id = l.itemId
     where l.place = ? and l.millionths > 0 order by i.searchText limit ? offset ?`,
    [projectId, limit, offset],
  );
  return rows.map(withStock);
}

export const saveItem = (store, { unitPrice, ...fields }) =>
  store.write(async (tx) => {
    const values = { ...fields, sku: normalizeInput(fields.sku) };
    const match = searchCondition(values.sku, 'searchText');
    const alike = await tx.all(
      `select id, name, sku from {inventory_items} where deletedAt is null and ${match.sql}`,
      match.params,
    );
    const holder = alike.find(
      ({ id, sku }) => id !== values.id && sku.toLowerCase() === values.sku.toLowerCase(),
    );
    if (holder) throw new Refusal(t('inventory.skuTaken', holder), { field: 'sku' });

    const before = await tx.get('inventory_items', values.id);
    const item = await tx.save('inventory_items', values);
    // A change of price alone is the one that the item's own entry does not cover.
    await tx.save(
      'inventory_prices',
      { id: item.id, unitPrice },
      { label: item.name, log: item.editedAt === before?.editedAt },
    );
    return item;
  });

export const removeItem = (store, id) =>
  store.write(async (tx) => {
    if ((await readItem(tx, id))?.places.length) throw new Refusal(t('inventory.stillInStock'));
    await tx.remove('inventory_items', id);
  });

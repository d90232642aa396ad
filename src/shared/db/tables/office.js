import { cents, day, decimal, id, name, note, oneOf, required, text } from '../columns';

export const EXPENSE_CATEGORIES = [
  'materials',
  'labor',
  'equipment',
  'travel',
  'subcontractor',
  'permits',
  'other',
];

export const officeTables = {
  expenses: {
    audience: 'admin',
    columns: {
      projectId: id,
      category: required(oneOf(...EXPENSE_CATEGORIES)),
      amount: required(cents),
      taxAmount: required(cents),
      spentOn: required(day),
      vendor: name,
      note,
      receiptFileId: id,
    },
    feature: () => 'expenses',
    label: (expense) => expense.vendor,
    indexes: ['(spentOn)', '(projectId, spentOn)'],
  },

  inventory_items: {
    audience: 'all',
    columns: {
      sku: required(name),
      name: required(name),
      unit: required(text(40)),
      reorderLevel: decimal,
    },
    label: (item) => item.name,
    search: (item) => [item.name, item.sku],
    indexes: ['(searchText) where deletedAt is null'],
  },

  // The id is the item's. Prices stand apart because workers read items.
  inventory_prices: {
    audience: 'admin',
    columns: { unitPrice: required(decimal) },
    label: () => null,
  },

  // A null project is the warehouse. `receive` adds at `to`, `use` takes from `from`, `transfer`
  // does both, and `adjust` adds a signed quantity at `to`.
  stock_moves: {
    audience: 'project',
    mode: 'append',
    columns: {
      itemId: required(id),
      fromProjectId: id,
      toProjectId: id,
      quantity: required(decimal),
      reason: required(oneOf('receive', 'transfer', 'use', 'adjust')),
      note,
    },
    undoWhenRefused: true,
    workerMay: (move) => move.reason === 'use' && move.fromProjectId !== null,
    label: () => null,
    indexes: ['(itemId, createdAt)'],
  },
};

// Running sums that triggers keep, so that stock and expense totals are read and never added up.

const MILLIONTHS = (row) => `cast(round(${row}.quantity * 1e6) as integer)`;

const moveStock = (row, sign) => `
  insert into {stock_levels} select ${row}.itemId, coalesce(${row}.toProjectId, ''), ${sign} * ${MILLIONTHS(row)}
    where ${row}.reason != 'use'
    on conflict do update set millionths = millionths + excluded.millionths;
  insert into {stock_levels} select ${row}.itemId, coalesce(${row}.fromProjectId, ''), ${-sign} * ${MILLIONTHS(row)}
    where ${row}.reason in ('use', 'transfer')
    on conflict do update set millionths = millionths + excluded.millionths;`;

const DROP_EMPTY = 'delete from {stock_levels} where itemId = old.itemId and millionths = 0;';

const countExpense = (row, sign) => `
  insert into {expense_totals} select scope, substr(${row}.spentOn, 1, 7), ${row}.category, ${sign} * ${row}.amount
    from (select '' as scope union all select ${row}.projectId)
    where scope is not null and ${row}.deletedAt is null
    on conflict do update set amount = amount + excluded.amount;`;

const trigger = (sums, event, table, body) =>
  `create trigger if not exists {${sums}_on_${event}} after ${event} on {${table}} begin ${body} end`;

export const officeSumTables = {
  // `place` is a project's id, or '' for the warehouse.
  stock_levels: {
    sql: [
      `create table if not exists {stock_levels} (
        itemId text, place text, millionths integer not null, primary key (itemId, place)
      ) without rowid`,
      'create index if not exists {stock_levels_place} on {stock_levels} (place)',
      trigger('stock_levels', 'insert', 'stock_moves', moveStock('new', 1)),
      trigger('stock_levels', 'delete', 'stock_moves', moveStock('old', -1) + DROP_EMPTY),
    ],
  },

  // `scope` is a project's id, or '' for the whole workspace.
  expense_totals: {
    sql: [
      `create table if not exists {expense_totals} (
        scope text, month text, category text, amount integer not null,
        primary key (scope, month, category)
      ) without rowid`,
      trigger('expense_totals', 'insert', 'expenses', countExpense('new', 1)),
      trigger(
        'expense_totals',
        'update',
        'expenses',
        countExpense('old', -1) + countExpense('new', 1),
      ),
      trigger('expense_totals', 'delete', 'expenses', countExpense('old', -1)),
    ],
  },
};

-- Expenses and inventory.

create table public.expenses (
  like private.synced_row including all,
  project_id uuid,
  category text not null check (category in
    ('materials', 'labor', 'equipment', 'travel', 'subcontractor', 'permits', 'other')),
  amount private.cents not null,
  tax_amount private.cents not null,
  spent_on private.day not null,
  vendor private.short_text,
  note private.note,
  receipt_file_id uuid,
  check (tax_amount between 0 and amount),
  foreign key (workspace_id, project_id) references public.projects (workspace_id, id),
  foreign key (workspace_id, receipt_file_id) references public.files (workspace_id, id)
    deferrable initially deferred
);
create index on public.expenses (project_id);
create index on public.expenses (receipt_file_id) where receipt_file_id is not null;

create table public.inventory_items (
  like private.synced_row including all,
  sku private.short_text not null check (sku <> ''),
  name private.short_text not null check (name <> ''),
  unit private.code not null check (unit <> ''),
  reorder_level private.quantity check (reorder_level >= 0)
);
create unique index inventory_items_sku_key on public.inventory_items (workspace_id, lower(sku))
  where deleted_at is null;

-- The id is the item's. Prices stand apart because workers read items.
create table public.inventory_prices (
  like private.synced_row including all,
  unit_price private.quantity not null check (unit_price >= 0),
  foreign key (workspace_id, id) references public.inventory_items (workspace_id, id)
);

-- A null project is the warehouse.
create table public.stock_moves (
  like private.synced_row including all,
  item_id uuid not null,
  from_project_id uuid,
  to_project_id uuid,
  quantity private.quantity not null,
  reason text not null check (reason in ('receive', 'transfer', 'use', 'adjust')),
  note private.note,
  constraint stock_moves_quantity_check check (quantity > 0 or reason = 'adjust'),
  constraint stock_moves_places_check check (case reason
    when 'use' then to_project_id is null
    when 'transfer' then from_project_id is distinct from to_project_id
    else from_project_id is null end),
  foreign key (workspace_id, item_id) references public.inventory_items (workspace_id, id),
  foreign key (workspace_id, from_project_id) references public.projects (workspace_id, id),
  foreign key (workspace_id, to_project_id) references public.projects (workspace_id, id)
);
create index on public.stock_moves (item_id);
create index on public.stock_moves (from_project_id);
create index on public.stock_moves (to_project_id);

call private.sync_table('expenses', 'admin');
call private.sync_table('inventory_items', 'all');
call private.sync_table('inventory_prices', 'admin');
call private.sync_table('stock_moves', 'project', 'append',
  p_project_columns => '{from_project_id,to_project_id}');

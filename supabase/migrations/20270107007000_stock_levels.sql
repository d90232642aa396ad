-- Stock never goes below zero. Devices work their own levels out from the moves that they pull.

create table private.stock_levels (
  item_id uuid not null references public.inventory_items on delete cascade,
  project_id uuid,
  quantity numeric not null check (quantity >= 0),
  unique nulls not distinct (item_id, project_id)
);

create function private.shift_stock(p_item_id uuid, p_project_id uuid, p_by numeric) returns void
language plpgsql set search_path = '' as $$
begin
  insert into private.stock_levels values (p_item_id, p_project_id, 0) on conflict do nothing;
  update private.stock_levels set quantity = quantity + p_by
  where item_id = p_item_id and project_id is not distinct from p_project_id and quantity + p_by >= 0;
  if found then return; end if;

  raise exception 'Someone else took this stock first: only % was left, and this move needed %.',
    (select trim_scale(quantity) from private.stock_levels
      where item_id = p_item_id and project_id is not distinct from p_project_id),
    trim_scale(-p_by)
    using errcode = 'PT409', hint = 'stock';
end $$;

create function private.apply_stock_move() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.reason in ('use', 'transfer') then
    perform private.shift_stock(new.item_id, new.from_project_id, -new.quantity);
  end if;
  if new.reason <> 'use' then
    perform private.shift_stock(new.item_id, new.to_project_id, new.quantity);
  end if;
  return null;
end $$;

-- After the insert, so that a move sent twice counts once.
create trigger apply_stock_move after insert on public.stock_moves
  for each row execute function private.apply_stock_move();

revoke all on function private.shift_stock, private.apply_stock_move from public, anon, authenticated;

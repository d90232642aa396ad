-- One device can delete a row while another gives it a child. In whichever order the two arrive,
-- the child is kept and the parent stays, archived if it is a project or a client.

-- The arguments are the parent's table and the child's column that points to it.
create function private.restore_parent() returns trigger
language plpgsql security definer set search_path = '' as $$
declare parent_id uuid := to_jsonb(new) ->> tg_argv[1];
begin
  case tg_argv[0]
    when 'projects' then
      update public.projects set deleted_at = null, status = 'archived'
      where id = parent_id and workspace_id = new.workspace_id and deleted_at is not null;
    when 'clients' then
      update public.clients set deleted_at = null, archived_at = now()
      where id = parent_id and workspace_id = new.workspace_id and deleted_at is not null;
    when 'documents' then
      update public.documents set deleted_at = null
      where id = parent_id and workspace_id = new.workspace_id and deleted_at is not null;
    when 'inventory_items' then
      update public.inventory_items set deleted_at = null
      where id = parent_id and workspace_id = new.workspace_id and deleted_at is not null;
  end case;
  return null;
end $$;

do $$
declare link record;
begin
  for link in
    select * from (values
      ('projects', 'client_id', 'clients'),
      ('tasks', 'project_id', 'projects'),
      ('evidence', 'project_id', 'projects'),
      ('documents', 'client_id', 'clients'),
      ('documents', 'project_id', 'projects'),
      ('document_events', 'document_id', 'documents'),
      ('signoffs', 'document_id', 'documents'),
      ('payments', 'client_id', 'clients'),
      ('payments', 'document_id', 'documents'),
      ('expenses', 'project_id', 'projects'),
      ('stock_moves', 'item_id', 'inventory_items'),
      ('stock_moves', 'from_project_id', 'projects'),
      ('stock_moves', 'to_project_id', 'projects')
    ) links (child, pointer, parent)
  loop
    execute format($sql$
      create trigger restore_by_new_%2$s after insert on public.%1$I for each row
        when (new.deleted_at is null and new.%2$I is not null)
        execute function private.restore_parent(%3$L, %2$L);
      create trigger restore_by_changed_%2$s after update of deleted_at, %2$I on public.%1$I for each row
        when (new.deleted_at is null and (old.deleted_at is not null or old.%2$I is distinct from new.%2$I))
        execute function private.restore_parent(%3$L, %2$L);
    $sql$, link.child, link.pointer, link.parent);
  end loop;
end $$;

create function private.keep_parent() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  case tg_table_name
    when 'projects' then
      if exists (select from public.evidence where project_id = new.id and deleted_at is null)
        or exists (select from public.documents where project_id = new.id and deleted_at is null)
        or exists (select from public.expenses where project_id = new.id and deleted_at is null)
        or exists (select from public.stock_moves where new.id in (from_project_id, to_project_id))
      then
        new.deleted_at := null;
        new.status := 'archived';
      end if;
    when 'clients' then
      if exists (select from public.documents where client_id = new.id and deleted_at is null)
        or exists (select from public.payments where client_id = new.id)
      then
        new.archived_at := new.deleted_at;
        new.deleted_at := null;
      end if;
    when 'documents' then
      if exists (select from public.payments where document_id = new.id)
        or exists (select from public.signoffs where document_id = new.id)
      then
        new.deleted_at := null;
      end if;
    when 'inventory_items' then
      if exists (select from private.stock_levels where item_id = new.id and quantity > 0) then
        new.deleted_at := null;
      end if;
  end case;
  return new;
end $$;

create trigger keep_parent before update of deleted_at on public.projects
  for each row when (new.deleted_at is not null) execute function private.keep_parent();
create trigger keep_parent before update of deleted_at on public.clients
  for each row when (new.deleted_at is not null) execute function private.keep_parent();
create trigger keep_parent before update of deleted_at on public.documents
  for each row when (new.deleted_at is not null) execute function private.keep_parent();
create trigger keep_parent before update of deleted_at on public.inventory_items
  for each row when (new.deleted_at is not null) execute function private.keep_parent();

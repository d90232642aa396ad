-- `private.sync_table` makes a table part of sync. Its arguments mirror the table's declaration in
-- src/shared/db/tables. Users may only read a synced table; they write through `push_changes`.

create function private.refuse_change() returns trigger
language plpgsql set search_path = '' as $$
begin
  raise exception 'This part of a record cannot change once it is saved.' using errcode = 'PT409';
end $$;

create function private.keep_appended() returns trigger
language plpgsql security definer set search_path = '' as $$
declare free_columns text[] := array['revision']
  || (select server_owned from private.synced_tables where name = tg_table_name);
begin
  if tg_op = 'UPDATE' and to_jsonb(new) - free_columns = to_jsonb(old) - free_columns then
    return null;
  end if;
  -- The rows do go when their whole workspace does.
  if exists (select from public.workspaces where id = old.workspace_id) then
    raise exception 'This record cannot be changed or deleted.' using errcode = 'PT409';
  end if;
  return null;
end $$;

-- Admins read every row. Workers read all of an 'all' table, the rows of a 'project' table whose
-- `p_project_columns` name one of their projects, and any rows that meet `p_also_read`.
create procedure private.sync_table(
  p_name text,
  p_audience text,
  p_mode text default 'edit',
  p_project_columns text[] default '{}',
  p_fixed text[] default '{}',
  p_server_owned text[] default '{}',
  p_also_read text default null
) language plpgsql set search_path = '' as $$
declare
  fixed text[] := '{id,workspace_id,created_at,created_by}'::text[] || p_fixed;
  readers text := concat_ws(' or ',
    format('workspace_id in (select private.%s_workspaces())',
      case p_audience when 'all' then 'member' else 'admin' end),
    private.column_list('%I in (select private.assigned_projects())', p_project_columns, ' or '),
    '(' || p_also_read || ')');
begin
  insert into private.synced_tables (name, audience, mode, project_columns, fixed, server_owned)
  values (p_name, p_audience, p_mode, p_project_columns, fixed, p_server_owned);

  if p_name <> 'workspaces' then
    execute format($sql$
      alter table public.%1$I
        add foreign key (workspace_id) references public.workspaces on delete cascade,
        add foreign key (workspace_id, created_by) references public.members (workspace_id, id);
      create index on public.%1$I (workspace_id, revision);
    $sql$, p_name);
  end if;

  execute format($sql$
    alter table public.%1$I enable row level security;
    revoke all on public.%1$I from public, anon, authenticated, service_role;
    grant select on public.%1$I to authenticated, service_role;
    create policy read on public.%1$I for select to authenticated using (%2$s);
    create trigger stamp_revision before insert or update on public.%1$I
      for each row execute function private.stamp_revision();
  $sql$, p_name, readers);

  if p_mode = 'append' then
    execute format($sql$
      create trigger keep_appended after update or delete on public.%I
        for each row execute function private.keep_appended()
    $sql$, p_name);
  else
    execute format($sql$
      create trigger keep_fixed after update of %s on public.%I
        for each row when ((%s) is distinct from (%s)) execute function private.refuse_change()
    $sql$, private.column_list('%I', fixed), p_name,
      private.column_list('old.%I', fixed), private.column_list('new.%I', fixed));
  end if;

  call private.generate_row_access();
end $$;

call private.sync_table('workspaces', 'all', p_server_owned => '{plan,plan_changed_at}');
call private.sync_table('members', 'self', 'server',
  p_also_read => 'id in (select private.own_members())');

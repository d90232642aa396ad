-- Clients, projects, who is assigned to them, and their tasks.

create table public.clients (
  like private.synced_row including all,
  name private.short_text not null check (name <> ''),
  email private.email,
  phone private.short_text,
  address private.address,
  archived_at private.instant
);

create table public.projects (
  like private.synced_row including all,
  client_id uuid,
  -- For field workers, who cannot read clients.
  client_name private.short_text,
  name private.short_text not null check (name <> ''),
  site_address private.address,
  status text not null check (status in ('active', 'on_hold', 'completed', 'archived')),
  foreign key (workspace_id, client_id) references public.clients (workspace_id, id)
);
create index on public.projects (client_id);

create table public.assignments (
  like private.synced_row including all,
  project_id uuid not null,
  member_id uuid not null,
  unique (member_id, project_id),
  foreign key (workspace_id, project_id) references public.projects (workspace_id, id),
  foreign key (workspace_id, member_id) references public.members (workspace_id, id)
);
create index on public.assignments (project_id);

create table public.tasks (
  like private.synced_row including all,
  project_id uuid not null,
  title private.short_text not null check (title <> ''),
  assignee_id uuid,
  due_date private.day,
  done boolean not null default false,
  done_at private.instant,
  foreign key (workspace_id, project_id) references public.projects (workspace_id, id),
  foreign key (workspace_id, assignee_id) references public.members (workspace_id, id)
);
create index on public.tasks (project_id);

call private.sync_table('clients', 'admin');
call private.sync_table('projects', 'project', p_project_columns => '{id}',
  p_server_owned => '{client_name}');
call private.sync_table('assignments', 'self', p_fixed => '{project_id,member_id}',
  p_also_read => 'member_id in (select private.own_members())');
call private.sync_table('tasks', 'project', p_project_columns => '{project_id}',
  p_fixed => '{project_id}');

create function private.copy_client_name() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.client_name := (select name from public.clients
    where id = new.client_id and workspace_id = new.workspace_id and deleted_at is null);
  return new;
end $$;

create trigger copy_client_name before insert or update of client_id on public.projects
  for each row execute function private.copy_client_name();

create function private.spread_client_name() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.projects set client_name = case when new.deleted_at is null then new.name end
  where client_id = new.id;
  return null;
end $$;

create trigger spread_client_name after update on public.clients
  for each row when ((old.name, old.deleted_at) is distinct from (new.name, new.deleted_at))
  execute function private.spread_client_name();

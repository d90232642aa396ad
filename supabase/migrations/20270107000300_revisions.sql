-- Revisions order a workspace's changes. A transaction takes the workspace's lock and then its next
-- revision, so revisions commit in order and a device that has read up to one has missed nothing.
-- All rows of a transaction share the revision, so no page of a pull separates them.

create table private.heads (
  workspace_id uuid primary key
    references public.workspaces on delete cascade deferrable initially deferred,
  revision bigint not null
);

-- Call this before reading anything that a write depends on. It is held until the commit.
create function private.lock_workspace(p_workspace_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform from public.workspaces where id = p_workspace_id for no key update;
end $$;

create function private.current_revision(p_workspace_id uuid) returns bigint
language plpgsql set search_path = '' as $$
declare
  held text := current_setting('ridgebook.revision', true);
  taken bigint;
begin
  if starts_with(held, p_workspace_id::text) then return split_part(held, ' ', 2); end if;
  perform private.lock_workspace(p_workspace_id);
  insert into private.heads as head values (p_workspace_id, 1)
  on conflict (workspace_id) do update set revision = head.revision + 1
  returning revision into taken;
  perform set_config('ridgebook.revision', p_workspace_id || ' ' || taken, true);
  return taken;
end $$;

create function private.stamp_revision() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.revision := private.current_revision(
    case tg_table_name when 'workspaces' then new.id else new.workspace_id end);
  return new;
end $$;

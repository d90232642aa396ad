-- Deleting an account: the user leaves or closes each workspace, removes the closed ones' files
-- through the Storage API, which alone can free them, and then deletes the account itself. Files
-- can be removed only once their workspace is gone, so evidence in a living one stays write-once.

create table private.closed_workspaces (
  id uuid primary key,
  closed_by uuid not null references auth.users on delete cascade
);
create index on private.closed_workspaces (closed_by);
alter table private.closed_workspaces enable row level security;

-- Devices choose ids, and a new workspace must not inherit a closed one's folder.
create function private.refuse_closed_id() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if exists (select from private.closed_workspaces where id = new.id) then
    raise exception 'This workspace has been deleted.' using errcode = 'PT409';
  end if;
  return null;
end $$;

create trigger refuse_closed_id after insert on public.workspaces
  for each row execute function private.refuse_closed_id();

create function public.close_workspace(p_workspace_id uuid) returns void
language plpgsql security definer set search_path = '' set statement_timeout = '60s' as $$
declare admin public.members := private.lock_as_admin(p_workspace_id);
begin
  if private.departure_of(admin) <> 'close' then
    raise exception 'This workspace has other members. Hand it over to one of them first.'
      using errcode = 'PT409';
  end if;
  delete from public.workspaces where id = p_workspace_id;
  insert into private.closed_workspaces values (p_workspace_id, admin.user_id);
end $$;

create function private.closed_folders() returns setof text
language sql stable security definer rows 1 set search_path = '' as $$
  select id::text from private.closed_workspaces where closed_by = private.caller_id()
$$;

-- Storage removes only what the caller can also read.
create policy read_closed on storage.objects for select to authenticated
  using (split_part(name, '/', 1) in (select private.closed_folders()));
create policy remove_closed on storage.objects for delete to authenticated
  using (split_part(name, '/', 1) in (select private.closed_folders()));

-- The next batch to remove, as a list of { bucket, names }. It is empty once they are all gone.
create function public.list_closed_files() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.require_caller();
  return to_jsonb(array(
    select jsonb_build_object('bucket', bucket_id, 'names', array_agg(name))
    from (
      -- A range, so that Storage's index on names is used: '0' is the character after '/'.
      select bucket_id, name from private.closed_folders() folder
      join storage.objects on name ~>~ (folder || '/') and name ~<~ (folder || '0')
      limit 500
    ) batch group by bucket_id));
end $$;

create function public.delete_account() returns void
language plpgsql security definer set search_path = '' as $$
declare caller uuid := private.require_caller();
begin
  -- Holds off a workspace being joined or created meanwhile on another device.
  perform from auth.users where id = caller for update;
  if exists (select from private.member_workspaces()) or public.list_closed_files() <> '[]' then
    raise exception 'This account still has a workspace or files. Start again to see which.'
      using errcode = 'PT409';
  end if;
  update public.members set email = null, edited_at = now() where user_id = caller and status = 'removed';
  delete from auth.users where id = caller;
end $$;

revoke all on function
  private.refuse_closed_id, private.closed_folders,
  public.close_workspace, public.list_closed_files, public.delete_account
from public, anon, authenticated;
grant execute on function
  private.closed_folders, public.close_workspace, public.list_closed_files, public.delete_account
to authenticated;

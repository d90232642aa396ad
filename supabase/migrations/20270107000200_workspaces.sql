-- Workspaces, their members, and who the caller is.

create table private.plans (
  id text primary key,
  rank integer not null unique,
  seats integer not null,
  features text[] not null
);

insert into private.plans values
  ('free', 0, 1, '{}'),
  ('professional', 1, 10, '{sync,video,branding,team}'),
  ('premium', 2, 25, '{sync,video,branding,team,roleControls,expenses,location,analytics}');

create table public.workspaces (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid generated always as (id) stored,
  revision bigint not null default 0,
  device_id uuid,
  device_sequence bigint,
  device_edits jsonb,
  created_at private.instant not null default now(),
  created_by uuid,
  edited_at private.instant not null default now(),
  deleted_at private.instant check (deleted_at is null),
  name private.short_text not null check (name <> ''),
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  plan text not null default 'free' references private.plans,
  plan_changed_at private.instant
);

-- An open invitation is a member whose status is `invited`.
create table public.members (
  like private.synced_row including all,
  user_id uuid references auth.users on delete set null,
  email private.email,
  name private.short_text,
  role text not null check (role in ('admin', 'field')),
  status text not null check (status in ('invited', 'active', 'removed')),
  invited_at private.instant,
  invite_code text check (char_length(invite_code) <= 11),
  invite_expires_at private.instant,
  joined_at private.instant,
  last_sync_at private.instant,
  unique (user_id, workspace_id)
);

-- The signed-in user. Once they have a verified factor, a password alone counts as nobody.
create function private.caller_id() returns uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  if to_regclass('auth.mfa_factors') is not null and auth.jwt() ->> 'aal' is distinct from 'aal2' then
    if exists (select from auth.mfa_factors where user_id = auth.uid() and status = 'verified') then
      return null;
    end if;
  end if;
  return auth.uid();
end $$;

create function private.member_workspaces() returns setof uuid
language plpgsql stable security definer rows 2 set search_path = '' as $$
begin
  return query select workspace_id from public.members
    where user_id = (select private.caller_id()) and status = 'active';
end $$;

create function private.admin_workspaces() returns setof uuid
language plpgsql stable security definer rows 2 set search_path = '' as $$
begin
  return query select workspace_id from public.members
    where user_id = (select private.caller_id()) and status = 'active' and role = 'admin';
end $$;

-- The ids of the caller's own active member rows.
create function private.own_members() returns setof uuid
language plpgsql stable security definer rows 2 set search_path = '' as $$
begin
  return query select id from public.members
    where user_id = (select private.caller_id()) and status = 'active';
end $$;

create function private.assigned_projects() returns setof uuid
language plpgsql stable security definer rows 20 set search_path = '' as $$
begin
  return query select project_id from public.assignments
    where member_id in (select private.own_members()) and deleted_at is null;
end $$;

-- The server's id for one of the caller's devices, which no other user can pass off as their own.
create function private.device_of(p_device_id uuid) returns uuid
language sql stable security definer set search_path = '' as $$
  select md5(concat(auth.uid(), p_device_id))::uuid
$$;

create function private.require_caller() returns uuid
language plpgsql stable set search_path = '' as $$
declare caller uuid := private.caller_id();
begin
  if caller is null then
    raise exception 'Sign in again to continue.' using errcode = 'PT403', hint = 'signedOut';
  end if;
  return caller;
end $$;

-- The caller's member row. A device drops the workspace on the hint `removed`, so a sign-in that
-- merely falls short must never get it.
create function private.require_member(p_workspace_id uuid) returns public.members
language plpgsql stable security definer set search_path = '' as $$
declare
  caller uuid := private.require_caller();
  member public.members;
begin
  select * into member from public.members
  where workspace_id = p_workspace_id and user_id = caller and status = 'active';
  if not found then
    raise exception 'You are not a member of this workspace.' using errcode = 'PT403', hint = 'removed';
  end if;
  return member;
end $$;

create function private.require_admin(p_workspace_id uuid) returns public.members
language plpgsql stable set search_path = '' as $$
declare member public.members := private.require_member(p_workspace_id);
begin
  if member.role <> 'admin' then
    raise exception 'Only an admin can do this.' using errcode = 'PT403', hint = 'role';
  end if;
  return member;
end $$;

create function public.create_workspace(
  p_workspace_id uuid, p_member_id uuid, p_name text, p_currency text, p_member_name text
) returns void language plpgsql security definer set search_path = '' as $$
declare caller uuid := private.require_caller();
begin
  -- A retry after a lost reply finds its own workspace.
  if p_workspace_id in (select private.admin_workspaces()) then return; end if;
  -- The earliest edit time lets in the edits of a workspace that began on a device alone.
  insert into public.workspaces (id, name, currency, edited_at)
  values (p_workspace_id, p_name, p_currency, 'epoch');
  insert into public.members (id, workspace_id, user_id, email, name, role, status, joined_at)
  values (p_member_id, p_workspace_id, caller,
    (select lower(email) from auth.users where id = caller), p_member_name, 'admin', 'active', now());
end $$;

revoke all on function public.create_workspace from public, anon, authenticated;
grant execute on function public.create_workspace to authenticated;

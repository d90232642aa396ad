-- Workspaces, their members and the plan.

create schema private;
grant usage on schema private to authenticated, service_role;

create table public.workspaces (
  id uuid primary key,
  name text not null check (char_length(name) between 1 and 200),
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  plan text not null default 'free' check (plan in ('free', 'professional', 'premium')),
  plan_changed_at timestamptz,
  created_at timestamptz not null default now()
);

create table public.members (
  id uuid primary key,
  workspace_id uuid not null references public.workspaces on delete cascade,
  user_id uuid references auth.users on delete set null,
  email text not null,
  name text check (char_length(name) <= 200),
  role text not null check (role in ('admin', 'field')),
  status text not null check (status in ('invited', 'active', 'removed')),
  joined_at timestamptz,
  unique (user_id, workspace_id)
);

create function private.member_workspaces() returns setof uuid
language sql stable security definer set search_path = '' as $$
  select workspace_id from public.members where user_id = auth.uid() and status = 'active'
$$;

create function private.admin_workspaces() returns setof uuid
language sql stable security definer set search_path = '' as $$
  select workspace_id from public.members
  where user_id = auth.uid() and status = 'active' and role = 'admin'
$$;

alter table public.workspaces enable row level security;
alter table public.members enable row level security;
revoke all on public.workspaces, public.members from public, anon, authenticated;
grant select on public.workspaces, public.members to authenticated, service_role;

create policy read on public.workspaces for select to authenticated
  using (id in (select private.member_workspaces()));
create policy read on public.members for select to authenticated
  using (workspace_id in (select private.admin_workspaces())
    or (user_id = (select auth.uid()) and status = 'active'));

create function public.create_workspace(
  p_workspace_id uuid, p_member_id uuid, p_name text, p_currency text, p_member_name text
) returns void language plpgsql security definer set search_path = '' as $$
begin
  -- A retry after a lost reply finds its own workspace.
  if p_workspace_id in (select private.admin_workspaces()) then return; end if;
  insert into public.workspaces (id, name, currency) values (p_workspace_id, p_name, p_currency);
  insert into public.members (id, workspace_id, user_id, email, name, role, status, joined_at)
  values (p_member_id, p_workspace_id, auth.uid(),
    (select lower(email) from auth.users where id = auth.uid()), p_member_name, 'admin', 'active', now());
end $$;

create function public.workspace_plan(p_workspace_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
declare found_plan text := (select plan from public.workspaces where id = p_workspace_id);
begin
  if found_plan is null then
    raise exception 'You are not a member of this workspace.' using errcode = 'PT403';
  end if;
  return jsonb_build_object('plan', found_plan);
end $$;

-- The one way to change a plan: for the operator, and for a store's receipt handler.
create function public.set_workspace_plan(p_workspace_id uuid, p_plan text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  update public.workspaces set plan = p_plan, plan_changed_at = now() where id = p_workspace_id;
  if not found then raise exception 'There is no such workspace.' using errcode = 'PT404'; end if;
end $$;

revoke all on function public.create_workspace, public.workspace_plan, public.set_workspace_plan
  from public, anon, authenticated;
grant execute on function public.create_workspace, public.workspace_plan to authenticated;
grant execute on function public.set_workspace_plan to service_role;

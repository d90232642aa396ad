-- A workspace's plan: who sets it, what it allows, and the grace that follows a downgrade.

-- Work queued before a device learned of a downgrade still uploads. The server cannot see when that
-- was, so the old plan holds for a device until it says that it knows, and for 30 days at most.
create table private.lapsed_plans (
  workspace_id uuid not null references public.workspaces on delete cascade,
  plan text not null references private.plans,
  honored_until timestamptz not null default now() + interval '30 days',
  informed_devices uuid[] not null default '{}',
  primary key (workspace_id, plan)
);

create function private.plan_of(p_workspace_id uuid) returns private.plans
language sql stable security definer set search_path = '' as $$
  select p.* from private.plans p join public.workspaces w on w.plan = p.id where w.id = p_workspace_id
$$;

create function private.plan_has(p_workspace_id uuid, p_feature text) returns boolean
language sql stable security definer set search_path = '' as $$
  select coalesce(p_feature = any ((private.plan_of(p_workspace_id)).features), false)
$$;

-- The plan that queued work is held to: the current one, or a better one that has just lapsed.
create function private.honored_plan(p_workspace_id uuid, p_device_id uuid default null)
returns private.plans language sql stable security definer set search_path = '' as $$
  select * from private.plans
  where id in (
    select plan from public.workspaces where id = p_workspace_id
    union all
    select plan from private.lapsed_plans
    where workspace_id = p_workspace_id and honored_until > now()
      and array_position(informed_devices, p_device_id) is null)
  order by rank desc limit 1
$$;

-- The earliest members keep their seats, and the first admin always does.
create function private.over_seat_limit(p_member public.members, p_seats integer) returns boolean
language sql stable security definer set search_path = '' as $$
  with active as (
    select id, role, joined_at from public.members
    where workspace_id = p_member.workspace_id and status = 'active'
  )
  select p_member.id not in (
    select id from active
    order by id = (select id from active where role = 'admin' order by joined_at, id limit 1) desc,
      joined_at, id
    limit p_seats)
$$;

create function public.workspace_plan(p_workspace_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  perform private.require_member(p_workspace_id);
  return (select jsonb_build_object('plan', plan) from public.workspaces where id = p_workspace_id);
end $$;

-- The one way to change a plan: for the operator, and for a store's receipt handler.
create function public.set_workspace_plan(p_workspace_id uuid, p_plan text) returns void
language plpgsql security definer set search_path = '' as $$
declare former private.plans;
begin
  perform private.lock_workspace(p_workspace_id);
  former := private.plan_of(p_workspace_id);
  if former.id is null then
    raise exception 'There is no such workspace.' using errcode = 'PT404';
  end if;
  if former.id = p_plan then return; end if;

  update public.workspaces set plan = p_plan, plan_changed_at = now() where id = p_workspace_id;
  delete from private.lapsed_plans where workspace_id = p_workspace_id and plan = former.id;
  insert into private.lapsed_plans (workspace_id, plan)
  select p_workspace_id, former.id from private.plans where id = p_plan and rank < former.rank;
end $$;

revoke all on function public.workspace_plan, public.set_workspace_plan
  from public, anon, authenticated;
grant execute on function public.workspace_plan to authenticated;
grant execute on function public.set_workspace_plan to service_role;

-- The one way for a device to learn of changes; docs/sync.md describes the answer.

-- What the caller may see at this moment, and how far the workspace's revisions go.
create function private.standing(p_workspace_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  member public.members := private.require_member(p_workspace_id);
  plan private.plans := private.plan_of(p_workspace_id);
begin
  return jsonb_build_object(
    'head', (select revision from private.heads where workspace_id = p_workspace_id),
    'plan', plan.id,
    'role', member.role,
    'overSeatLimit', private.over_seat_limit(member, plan.seats),
    'projects', case when member.role <> 'admin' then array(
      select project_id from public.assignments
      where member_id = member.id and deleted_at is null order by project_id) end,
    'unnumbered', member.role = 'admin' and private.awaits_numbers(p_workspace_id));
end $$;

create function private.edits_lost(p_workspace_id uuid, p_device_id uuid, p_after bigint, p_until bigint)
returns json language sql stable security definer set search_path = '' as $$
  select coalesce(json_agg(json_build_object('table', table_name, 'id', row_id, 'revision', revision)), '[]')
  from private.lost_edits
  where workspace_id = p_workspace_id and device_id = private.device_of(p_device_id)
    and revision > p_after and revision <= p_until
$$;

-- Stable, so that the standing and the rows come from one snapshot.
create function private.changes_after(
  p_workspace_id uuid, p_device_id uuid, p_after bigint, p_until bigint, p_tables text[],
  p_projects uuid[], p_page_rows integer
) returns json language plpgsql stable set search_path = '' as $$
declare
  standing jsonb := private.standing(p_workspace_id);
  head bigint := standing ->> 'head';
  until bigint := least(p_until, head);
  names text[] := p_tables;
  pages jsonb := '[]';
  tables json;
begin
  if p_until is null and head > p_after then
    select coalesce(jsonb_agg(page), '[]'), coalesce(min(page.tables), '{}') into pages, names
    from private.pages_between(p_workspace_id, p_after, head, p_projects, p_page_rows) page;
    if jsonb_array_length(pages) > 1 then until := p_after; else pages := '[]'; end if;
  end if;

  if until > p_after then
    select json_object_agg(name, found_rows order by position) into tables
    from private.synced_tables t,
      private.rows_between(t, p_workspace_id, p_after, until, p_projects) found_rows
    where (names is null or name = any (names)) and found_rows is not null;
  elsif p_after = 0 and p_projects is null then
    -- A new device shows its newest projects while the pages load.
    select json_object_agg(name, found_rows) into tables
    from private.synced_tables t, private.rows_between(t, p_workspace_id, 0, head, null, 100) found_rows
    where name = 'projects' and found_rows is not null;
  end if;

  return json_build_object(
    'now', floor(extract(epoch from clock_timestamp()) * 1000),
    'standing', standing,
    'until', until,
    'pages', pages,
    'tables', coalesce(tables, '{}'),
    'departed', case when standing ->> 'role' = 'admin' then '{}'
      else private.departed(p_workspace_id, p_after, until) end,
    'lost', private.edits_lost(p_workspace_id, p_device_id, p_after, until));
end $$;

-- Keeps the member's last sync, and ends a downgrade's grace for a device that knows the new plan.
create function private.note_contact(p_workspace_id uuid, p_device_id uuid, p_known_plan text)
returns void language plpgsql security definer set search_path = '' as $$
declare
  member public.members := private.require_member(p_workspace_id);
  device uuid := private.device_of(p_device_id);
begin
  -- Every admin pulls this row, so it is not written at each poll.
  if (member.last_sync_at > now() - interval '2 minutes') is not true then
    perform private.lock_workspace(p_workspace_id);
    update public.members set last_sync_at = now() where id = member.id;
  end if;

  update private.lapsed_plans set informed_devices = informed_devices || device
  where workspace_id = p_workspace_id and honored_until > now()
    and device <> all (informed_devices)
    and p_known_plan = (select plan from public.workspaces where id = p_workspace_id);
end $$;

-- Without `p_until` it answers with everything after `p_after` or, if that is more than a page, with
-- the pages to ask for. `p_projects` narrows it to the rows of those projects.
create function public.pull_changes(
  p_workspace_id uuid,
  p_device_id uuid default null,
  p_after bigint default 0,
  p_until bigint default null,
  p_tables text[] default null,
  p_projects uuid[] default null,
  p_page_rows integer default 2000,
  p_known_plan text default null
) returns json language plpgsql set search_path = '' set jit = off as $$
begin
  if p_until is null then perform private.note_contact(p_workspace_id, p_device_id, p_known_plan); end if;
  return private.changes_after(p_workspace_id, p_device_id, p_after, p_until, p_tables, p_projects,
    greatest(p_page_rows, 1));
end $$;

revoke all on function public.pull_changes from public, anon, authenticated;
grant execute on function public.pull_changes to authenticated;

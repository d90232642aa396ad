-- What a member's role and the workspace's plan let a device write.

-- What is known about the device behind a push, worked out once for the batch.
create type private.writer as (
  workspace_id uuid,
  member_id uuid,
  device_id uuid,
  role text,
  projects uuid[],
  features text[],
  over_seat_limit boolean,
  clock_error interval
);

create function private.check_worker_write(
  p_writer private.writer, p_table text, p_row jsonb, p_before jsonb
) returns void language plpgsql set search_path = '' as $$
declare
  saved jsonb := coalesce(p_before, p_row);
  author uuid := p_writer.member_id;
  projects uuid[];
begin
  if p_table = 'evidence' then
    author := coalesce(p_before ->> 'created_by', author::text);
    projects := array[saved ->> 'project_id', (saved || p_row) ->> 'project_id'];
  elsif p_table = 'tasks' and p_before is not null then
    projects := array[p_before ->> 'project_id'];
  elsif p_table = 'stock_moves' and saved ->> 'reason' = 'use' and saved ->> 'from_project_id' <> '' then
    projects := array[saved ->> 'from_project_id'];
  elsif p_table = 'files' and saved ->> 'owner_table' = 'evidence' then
    select created_by, array[project_id] into author, projects from public.evidence
    where id = (saved ->> 'owner_id')::uuid and workspace_id = p_writer.workspace_id;
    -- Anyone on the project may supply a copy that the author's device has not made.
    if saved ->> 'variant' in ('stamped', 'print', 'thumb') and not exists (
      select from public.files
      where owner_id = (saved ->> 'owner_id')::uuid and variant = saved ->> 'variant'
    ) then
      author := p_writer.member_id;
    end if;
  else
    raise exception 'Only an admin can do this.' using errcode = 'PT403', hint = 'role';
  end if;

  if not projects <@ p_writer.projects then
    raise exception 'You are not assigned to this project.' using errcode = 'PT403', hint = 'project';
  end if;
  if projects is not null and author is distinct from p_writer.member_id then
    raise exception 'You can change only your own evidence.' using errcode = 'PT403', hint = 'role';
  end if;
end $$;

create function private.check_write(
  p_writer private.writer, p_table text, p_row jsonb, p_before jsonb
) returns void language plpgsql set search_path = '' as $$
declare
  is_new boolean := p_before is null;
  feature text := case
    when p_table = 'brandings' then 'branding'
    when p_table = 'expenses' then 'expenses'
    when p_table = 'evidence' and is_new and p_row ->> 'lat' is not null then 'location'
    when p_table = 'evidence' and is_new and p_row ->> 'type' = 'video' then 'video'
    else 'sync' end;
begin
  if p_writer.role <> 'admin' then
    perform private.check_worker_write(p_writer, p_table, p_row, p_before);
  end if;

  if is_new and (p_table = 'workspaces' or (p_row ->> 'created_by')::uuid <> p_writer.member_id) then
    raise exception 'You can add records only under your own name.' using errcode = 'PT403';
  end if;
  if p_table = 'signoffs' and p_row ->> 'channel' = 'portal'
    or p_table = 'document_events' and p_row ->> 'kind' = 'viewed'
  then
    raise exception 'Only the client can do this, in the portal.' using errcode = 'PT403';
  end if;

  if feature <> all (p_writer.features) then
    raise exception 'This workspace’s plan does not include %.',
      case feature when 'sync' then 'cloud sync' when 'location' then 'coordinates' else feature end
      using errcode = 'PT402', hint = feature;
  end if;
  -- No limit stops money being recorded, a document going out, a file joining its row, or archiving.
  if p_writer.over_seat_limit and p_table not in ('payments', 'document_events', 'files')
    and (p_table = 'projects' and (p_row ->> 'status' = 'archived' or p_row ->> 'deleted_at' <> '')) is not true
  then
    raise exception 'You have read-only access, because this workspace has more members than seats.'
      using errcode = 'PT402', hint = 'seats';
  end if;
end $$;

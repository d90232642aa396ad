-- Applies one change from a device: the last write wins, and whoever loses is told.

-- Each row tells one device, in its next pull, that its version of a row has been replaced.
create table private.lost_edits (
  workspace_id uuid not null references public.workspaces on delete cascade,
  device_id uuid not null,
  revision bigint not null,
  table_name text not null,
  row_id uuid not null,
  primary key (workspace_id, device_id, revision, table_name, row_id)
);

create function private.report_lost_edit(p_workspace_id uuid, p_device_id uuid, p_table text, p_id uuid)
returns void language sql set search_path = '' as $$
  insert into private.lost_edits
  values (p_workspace_id, p_device_id, private.current_revision(p_workspace_id), p_table, p_id)
  on conflict do nothing
$$;

-- Tells the devices whose edits the writer had not seen, and returns the row's new `device_edits`.
create function private.supersede_edits(
  p_writer private.writer, p_table text, p_before jsonb, p_base timestamptz
) returns jsonb language plpgsql set search_path = '' as $$
declare
  last_device text := p_before ->> 'device_id';
  edits jsonb := coalesce(nullif(p_before -> 'device_edits', 'null'), '{}');
  device text;
  edited timestamptz;
begin
  edits := (edits || jsonb_build_object(last_device, p_before -> 'edited_at')) - p_writer.device_id::text;
  if p_base = (p_before ->> 'edited_at')::timestamptz then return edits; end if;

  for device, edited in select key, value from jsonb_each_text(edits) loop
    continue when device <> last_device and edited <= p_base;
    perform private.report_lost_edit(
      p_writer.workspace_id, device::uuid, p_table, (p_before ->> 'id')::uuid);
    edits := edits - device;
  end loop;
  return edits;
end $$;

-- A change is `{ id, sequence, table, row, base, activity }`. `sequence` counts up on its device, and
-- `base` is the edit time of the version that it was made on, or null for a new row.
create function private.apply_change(p_writer private.writer, p_change jsonb, p_imported boolean)
returns void language plpgsql set search_path = '' as $$
declare
  target private.synced_tables;
  sent jsonb := (p_change -> 'row') - 'device_edits';
  row_id uuid := sent ->> 'id';
  base timestamptz := p_change ->> 'base';
  claimed timestamptz := sent ->> 'edited_at';
  corrected timestamptz := claimed + p_writer.clock_error;
  present timestamptz(3) := clock_timestamp();
  -- A clock found wrong may have been so before or after this edit: take the later reading that is
  -- not in the future.
  edited timestamptz(3) := coalesce(greatest(
    case when claimed <= present then claimed end,
    case when corrected <= present then corrected end), present);
  stamps jsonb := jsonb_build_object(
    'device_id', p_writer.device_id, 'device_sequence', p_change -> 'sequence', 'edited_at', edited);
  before jsonb;
  last_device uuid;
  last_edit timestamptz;
  wins boolean;
begin
  select * into target from private.synced_tables where name = p_change ->> 'table' and mode <> 'server';
  if not found then
    raise exception 'Only the server writes this kind of record.' using errcode = 'PT403';
  end if;

  before := private.read_row(target.name, row_id);
  if (before ->> 'workspace_id')::uuid <> p_writer.workspace_id then before := null; end if;
  last_device := before ->> 'device_id';
  last_edit := before ->> 'edited_at';

  -- A lower `sequence` than the stored one is a retry that a later change has superseded, or an edit
  -- from a device restored from a backup. The device drops the report if its row equals the server's.
  if last_device = p_writer.device_id and p_change -> 'sequence' < before -> 'device_sequence'
    and base is distinct from last_edit
  then
    perform private.update_row(target.name, row_id, '{}');
    perform private.report_lost_edit(p_writer.workspace_id, p_writer.device_id, target.name, row_id);
    return;
  end if;

  perform private.check_write(p_writer, target.name, sent, before);

  if before is null then
    if target.name = 'documents' and p_imported then
      stamps := stamps || private.imported_number(p_writer.workspace_id, sent ->> 'number');
    end if;
    perform private.insert_row(target.name, (sent - target.server_owned) || stamps
      || jsonb_build_object('workspace_id', p_writer.workspace_id, 'created_by', p_writer.member_id));
    return;
  end if;

  wins := case
    when target.mode = 'append' then false
    -- Of two conversions of one estimate, the first stands: it may have been sent already.
    when target.name = 'documents' and base is null then false
    else edited >= last_edit or base = last_edit or last_device = p_writer.device_id end;
  -- What the client signed stands over any edit.
  if wins and target.name = 'documents' then
    wins := not exists (select from public.signoffs where document_id = row_id);
  end if;

  if wins is not true then
    -- A new revision sends the standing version back to the device.
    perform private.update_row(target.name, row_id, '{}');
    if target.mode = 'edit' then
      perform private.report_lost_edit(p_writer.workspace_id, p_writer.device_id, target.name, row_id);
    end if;
    return;
  end if;

  -- A worker only ticks a task, so the rest of their copy neither counts nor undoes an admin's edit.
  if target.name = 'tasks' and p_writer.role <> 'admin' then
    sent := jsonb_build_object('done', sent -> 'done', 'done_at', sent -> 'done_at');
    base := last_edit;
  end if;
  if last_device <> p_writer.device_id then
    stamps := stamps || jsonb_build_object(
      'device_edits', private.supersede_edits(p_writer, target.name, before, base));
  end if;
  perform private.update_row(target.name, row_id, sent || stamps);
end $$;

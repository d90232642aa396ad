-- The one way for a device to write. A save is one of its transactions: `{ id, imported, changes }`.
-- It is applied whole or refused whole, and a refusal holds up no other save.

-- The ledger that makes a retry after a lost reply apply nothing twice.
create table private.applied_saves (
  workspace_id uuid not null references public.workspaces on delete cascade,
  id uuid not null,
  primary key (workspace_id, id)
);

-- `waitsFor` is the row or table whose change could lift the refusal.
create function private.refusal_of(
  p_state text, p_message text, p_hint text, p_detail text, p_constraint text
) returns jsonb language sql immutable set search_path = '' as $$
  select case
    when p_state = 'PT402' then jsonb_build_object('code', 'plan', 'message', p_message)
    when p_state like 'PT4%' then
      jsonb_build_object('code', coalesce(nullif(p_hint, ''), 'refused'), 'message', p_message)
    when p_state = '23503' then jsonb_build_object('code', 'parent',
      'message', 'This belongs to something that has not reached the server.',
      'waitsFor', substring(p_detail from '([0-9a-f-]{36})\)'))
    when p_constraint = 'inventory_items_sku_key' then jsonb_build_object('code', 'duplicate',
      'message', 'Another item already has this SKU. Change either one.', 'waitsFor', 'inventory_items')
    else jsonb_build_object('code', 'invalid',
      'message', 'The server cannot store this as it is. Edit it, or update the app.',
      'cause', coalesce(nullif(p_constraint, ''), p_state))
  end
$$;

create function private.writer_for(p_workspace_id uuid, p_device_id uuid, p_sent_at timestamptz)
returns private.writer language plpgsql set search_path = '' as $$
declare
  member public.members := private.require_member(p_workspace_id);
  plan private.plans := private.honored_plan(p_workspace_id, p_device_id);
  clock_error interval := now() - p_sent_at;
begin
  return (p_workspace_id, member.id, p_device_id, member.role,
    array(select private.assigned_projects()), plan.features,
    private.over_seat_limit(member, plan.seats),
    -- Less than this can be the time that the request took to arrive.
    case when abs(extract(epoch from clock_error)) > 120 then clock_error else '0' end);
end $$;

-- Answers `{ refused, unnumbered }`. Every save that `refused` does not name has been dealt with.
create function public.push_changes(
  p_workspace_id uuid, p_device_id uuid, p_sent_at timestamptz, p_saves jsonb
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  writer private.writer;
  save jsonb;
  change jsonb;
  repeated boolean;
  applied uuid[] := '{}';
  logged jsonb[] := '{}';
  logged_before integer;
  refused jsonb[] := '{}';
  state text; message text; hint text; detail text; violated text;
begin
  -- A stranger must not take the lock, and a member may have been removed while waiting for it.
  perform private.require_member(p_workspace_id);
  perform private.lock_workspace(p_workspace_id);
  writer := private.writer_for(p_workspace_id, private.device_of(p_device_id), p_sent_at);

  for save, repeated in
    select value, (select true from private.applied_saves
      where workspace_id = p_workspace_id and id = (value ->> 'id')::uuid)
    from jsonb_array_elements(p_saves)
  loop
    continue when repeated;
    logged_before := cardinality(logged);
    begin
      for change in select jsonb_array_elements(save -> 'changes') loop
        if jsonb_typeof(change -> 'activity') = 'object'
          or private.logged_elsewhere(writer, save, change, logged) is not true
        then
          logged := array_append(logged, change);
        end if;
        perform private.apply_change(writer, change, save -> 'imported' = 'true');
      end loop;
      set constraints all immediate;
      set constraints all deferred;
      applied := array_append(applied, (save ->> 'id')::uuid);
    exception when others then
      get stacked diagnostics state = returned_sqlstate, message = message_text,
        hint = pg_exception_hint, detail = pg_exception_detail, violated = constraint_name;
      -- Deadlocks and the server's own troubles are no fault of the save: the device tries again.
      if left(state, 2) not in ('PT', 'P0', '22', '23', '54') then raise; end if;
      logged := logged[:logged_before];
      refused := array_append(refused, private.refusal_of(state, message, hint, detail, violated)
        || jsonb_build_object('id', save -> 'id'));
    end;
  end loop;

  perform private.log_changes(writer, logged);
  insert into private.applied_saves select p_workspace_id, unnest(applied);

  return jsonb_build_object('refused', refused,
    'unnumbered', writer.role = 'admin' and private.awaits_numbers(p_workspace_id));
end $$;

revoke all on function public.push_changes from public, anon, authenticated;
grant execute on function public.push_changes to authenticated;

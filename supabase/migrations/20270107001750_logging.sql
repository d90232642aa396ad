-- The server logs each change that it accepts, whether or not the device worded an entry for it.

-- Whether a change that is about to be applied is part of a deed that another entry records.
-- `p_pending` is the changes of this push that are going to be logged.
create function private.logged_elsewhere(
  p_writer private.writer, p_save jsonb, p_change jsonb, p_pending jsonb[]
) returns boolean language plpgsql set search_path = '' as $$
declare
  sent jsonb := p_change -> 'row';
  companion jsonpath;
begin
  case p_change ->> 'table'
    when 'files' then
      return true;
    -- The first settings come with the workspace, and say nothing yet about where money goes.
    when 'business_settings' then
      return sent ->> 'payment_instructions' is null
        and not exists (select from public.business_settings where id = p_writer.workspace_id);
    -- A further stroke, within an hour of an entry for the same member's marks.
    when 'evidence' then
      return exists (
        select from public.evidence saved, jsonb_populate_record(saved, sent - 'annotations' - 'edited_at') edit
        where saved.id = (sent ->> 'id')::uuid and to_jsonb(saved) = to_jsonb(edit)
      ) and exists (
        select from public.activity_entries
        where entity_id = (sent ->> 'id')::uuid and action = 'annotated' and created_by = p_writer.member_id
          and created_at > least((sent ->> 'edited_at')::timestamptz, now()) - interval '1 hour'
        union all
        select from unnest(p_pending) earlier where earlier #> '{row,id}' = sent -> 'id');
    -- The other parts of a split, the reversal in a correction, or "this is no duplicate".
    when 'payments' then
      companion := 'strict $[*] ? (@.table == "payments" && @.activity.type() == "object" && (
        @.row.id == $sent.group_id
        || $sent.kind == "reversal" && @.row.target_id == $sent.id
        || $sent.kind == "review" && @.row.id == $sent.target_id))';
    when 'inventory_prices' then
      companion := 'strict $[*] ? (@.table == "inventory_items" && @.row.id == $sent.id)';
    -- The look that a document had when it was signed.
    when 'document_events' then
      companion := 'strict $[*] ? (@.table == "signoffs" && @.row.document_id == $sent.document_id
        && $sent.kind == "restyled")';
    else
      return false;
  end case;
  return jsonb_path_exists(p_save -> 'changes', companion, jsonb_build_object('sent', sent));
end $$;

create index on public.activity_entries (entity_id) where action = 'annotated';

-- Each entry has its change's id and the caller as its actor. A used id fails the whole push.
create function private.log_changes(p_writer private.writer, p_changes jsonb[]) returns void
language sql set search_path = '' as $$
  insert into public.activity_entries
    (id, workspace_id, created_at, edited_at, created_by, entity_type, entity_id, action, label, amount)
  select change.id, p_writer.workspace_id, at, at, p_writer.member_id, "table", ("row" ->> 'id')::uuid,
    left(coalesce(activity ->> 'action', case
      when "row" ->> 'deleted_at' is not null then 'deleted'
      when "table" in ('payments', 'document_events') then "row" ->> 'kind'
      when base is null then 'created' end, 'edited'), 40),
    left(case when activity is not null then activity ->> 'label'
      else coalesce("row" ->> 'name', "row" ->> 'title', "row" ->> 'number', "row" ->> 'type') end, 200),
    jsonb_path_query_first(coalesce(activity, "row"), '$.amount ? (@.abs() <= 99999999999)')::bigint
  from unnest(p_changes) sent,
    jsonb_to_record(sent) change (id uuid, "table" text, "row" jsonb, base text, activity jsonb),
    least(("row" ->> 'edited_at')::timestamptz, clock_timestamp()) at
$$;

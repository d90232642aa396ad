-- The activity log. The actor and time are `created_by` and `created_at`; a client has no actor.

create table public.activity_entries (
  like private.synced_row including all,
  action private.code not null,
  entity_type private.code not null,
  entity_id uuid,
  label private.short_text,
  amount private.cents
);

call private.sync_table('activity_entries', 'admin', 'server');

create trigger keep_appended after update or delete on public.activity_entries
  for each row execute function private.keep_appended();

create function private.log_activity(
  p_workspace_id uuid, p_actor_id uuid, p_action text, p_entity_type text, p_entity_id uuid,
  p_label text default null, p_amount bigint default null
) returns void language sql set search_path = '' as $$
  insert into public.activity_entries
    (workspace_id, created_by, action, entity_type, entity_id, label, amount)
  values
    (p_workspace_id, p_actor_id, p_action, p_entity_type, p_entity_id, left(p_label, 200), p_amount)
$$;

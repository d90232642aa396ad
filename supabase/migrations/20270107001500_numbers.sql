-- Final numbers. They are given under the workspace's lock, and a numbered document is never
-- deleted, so the highest number so far is the counter.

create index documents_by_sequence on public.documents (workspace_id, kind, (substr(number, 5)::integer));
create index documents_unnumbered on public.documents (workspace_id)
  where number is null and deleted_at is null;

create function private.awaits_numbers(p_workspace_id uuid) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return exists (select from public.documents
    where workspace_id = p_workspace_id and number is null and deleted_at is null);
end $$;

-- The number columns of a document made on Free. If another Free device used the same number first,
-- this one waits for the next free number, which leaves the rest of its import their own.
create function private.imported_number(p_workspace_id uuid, p_number text) returns jsonb
language plpgsql set search_path = '' as $$
begin
  if exists (select from public.documents where workspace_id = p_workspace_id and number = p_number) then
    return jsonb_build_object('previous_number', p_number);
  end if;
  return jsonb_build_object('number', p_number);
end $$;

-- Numbers the documents that have none, oldest first. A retry finds nothing left to number.
create function public.assign_numbers(p_workspace_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare numbers jsonb;
begin
  perform private.require_admin(p_workspace_id);
  perform private.lock_workspace(p_workspace_id);

  with waiting as (
    select id, kind, created_at, device_sequence from public.documents
    where workspace_id = p_workspace_id and number is null and deleted_at is null
    order by created_at, device_sequence limit 1000
  ), counted as (
    select id, (row_number() over (partition by kind order by created_at, device_sequence) + coalesce((
      select max(substr(number, 5)::integer) from public.documents
      where workspace_id = p_workspace_id and kind = waiting.kind), 0))::text as digits
    from waiting
  ), numbered as (
    update public.documents d
    set number = case kind when 'invoice' then 'INV-' else 'EST-' end
      || lpad(digits, greatest(length(digits), 4), '0')
    from counted where d.id = counted.id
    returning d.id, d.number
  )
  select jsonb_object_agg(id, number) into numbers from numbered;

  return jsonb_build_object('numbers', coalesce(numbers, '{}'));
end $$;

revoke all on function public.assign_numbers from public, anon, authenticated;
grant execute on function public.assign_numbers to authenticated;

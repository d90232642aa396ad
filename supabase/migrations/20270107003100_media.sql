-- Private buckets. An object is read by whoever can read the `files` row that names it, and written
-- once, by that row's author or an admin.

insert into storage.buckets (id, name, public, file_size_limit)
values ('media', 'media', false, 50 * 1024 * 1024), ('media-parts', 'media-parts', false, 2 * 1024 * 1024)
on conflict (id) do update set public = false, file_size_limit = excluded.file_size_limit;

create function private.object_key(f public.files) returns text
language sql immutable set search_path = '' as $$
  select f.workspace_id::text || '/' || f.owner_table || '/' || f.owner_id::text || '/' || f.variant || '-' || f.sha256
$$;

create function private.files_at(p_key text) returns setof public.files
language sql stable set search_path = '' as $$
  select f.* from public.files f
  where f.owner_id = substring(p_key from '^[^/]+/[^/]+/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/')::uuid
    and private.object_key(f) = p_key
$$;

-- A file is its author's or an admin's to upload. Keys are write-once, so an original is the
-- photographer's alone: a teammate could otherwise take its key with other bytes. A worker who has
-- left the project can still finish, or the office would have a photo without its original.
create function private.may_upload(f public.files) returns boolean
language sql stable set search_path = '' as $$
  select f.workspace_id in (select private.admin_workspaces()) or exists (
    select from private.own_members() me
    where me = f.created_by and (f.variant <> 'original'
      or exists (select from public.evidence e where e.id = f.owner_id and e.created_by = me)))
$$;

create function private.may_add_object(p_key text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from private.files_at(p_key) f where private.may_upload(f))
$$;

-- A part is `<key>.<index>`, for as many 2 MiB parts as its file has.
create function private.may_use_part(p_name text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (
    select 1 from regexp_match(p_name, '^([^.]+)\.(0|[1-9][0-9]?)$') part, private.files_at(part[1]) f
    where part[2]::bigint * 2 * 1024 * 1024 < f.bytes and private.may_upload(f))
$$;

create policy media_read on storage.objects for select to authenticated
  using (bucket_id = 'media' and exists (select 1 from private.files_at(name)));
create policy media_add on storage.objects for insert to authenticated
  with check (bucket_id = 'media' and private.may_add_object(name));

create policy parts_read on storage.objects for select to authenticated
  using (bucket_id = 'media-parts' and private.may_use_part(name));
create policy parts_add on storage.objects for insert to authenticated
  with check (bucket_id = 'media-parts' and private.may_use_part(name));
create policy parts_remove on storage.objects for delete to authenticated
  using (bucket_id = 'media-parts' and private.may_use_part(name));

-- What Storage holds of each file that the caller can see or upload, by file id.
create function private.states_of(p_file_ids uuid[], p_visible uuid[]) returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_object_agg(f.id, jsonb_build_object(
    'key', key, 'mime', f.mime, 'bytes', f.bytes, 'sha256', f.sha256,
    'mayUpload', private.may_upload(f),
    'stored', exists (select 1 from storage.objects o where o.bucket_id = 'media' and o.name = key),
    'parts', array(
      select part from generate_series(0, (f.bytes - 1) / (2 * 1024 * 1024)) part
      where (select true from storage.objects o where o.bucket_id = 'media-parts' and o.name = key || '.' || part))
  )), '{}')
  from public.files f, private.object_key(f) key
  where f.id = any (p_file_ids) and (f.id = any (p_visible) or private.may_upload(f))
$$;

create function public.upload_states(p_file_ids uuid[]) returns jsonb
language sql stable set search_path = '' as $$
  select private.states_of(p_file_ids[1:100], array(select id from public.files where id = any (p_file_ids[1:100])))
$$;

revoke all on function private.object_key, private.files_at, private.may_upload, private.may_add_object,
  private.may_use_part, private.states_of, public.upload_states from public, anon, authenticated;
grant execute on function private.object_key, private.files_at, private.may_add_object,
  private.may_use_part, private.states_of, public.upload_states to authenticated;

-- One write-once row for each stored file. Whoever reads its owning row reads it.

create table public.files (
  like private.synced_row including all,
  owner_table text not null check (owner_table in
    ('evidence', 'documents', 'signoffs', 'payments', 'expenses', 'brandings', 'business_settings')),
  owner_id uuid not null,
  -- The project of the evidence that owns it. Only the server has this column.
  project_id uuid,
  variant text not null check (variant in
    ('original', 'stamped', 'print', 'thumb', 'signature', 'logo', 'receipt', 'check')),
  mime text not null check (char_length(mime) between 3 and 100),
  bytes integer not null check (bytes between 0 and 52428800),
  sha256 private.sha256 not null,
  width integer,
  height integer
);
create index on public.files (owner_id);

call private.sync_table('files', 'owner', 'append', p_project_columns => '{project_id}',
  p_server_owned => '{project_id}',
  p_also_read => $$owner_table = 'brandings' and workspace_id in (select private.member_workspaces())$$);

create function private.attach_file() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  owned boolean;
  sealed_hash text;
begin
  if new.owner_table = 'evidence' then
    select true, project_id, sha256 into owned, new.project_id, sealed_hash
    from public.evidence where id = new.owner_id and workspace_id = new.workspace_id;
  elsif new.owner_table in (select name from private.synced_tables) then
    execute format('select true from public.%I where id = $1 and workspace_id = $2', new.owner_table)
    into owned using new.owner_id, new.workspace_id;
  end if;
  if owned is null then
    raise foreign_key_violation using detail = format('Key (owner_id)=(%s) is not present.', new.owner_id);
  end if;
  if new.variant = 'original' and new.sha256 <> sealed_hash then
    raise exception 'This file is not the original that was captured.' using errcode = 'PT409';
  end if;
  return new;
end $$;

create trigger attach_file before insert on public.files
  for each row execute function private.attach_file();

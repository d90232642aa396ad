-- Invoices and estimates with their lines, and the append-only facts that give them a status.

create table public.documents (
  like private.synced_row including all,
  kind text not null check (kind in ('estimate', 'invoice')),
  number text,
  provisional_number private.code,
  previous_number private.code,
  created_on private.day not null,
  client_id uuid not null,
  project_id uuid,
  issue_date private.day not null,
  terms_days integer not null check (terms_days between 0 and 3650),
  tax_rate private.percent not null,
  deposit_percent private.percent,
  late_fee_percent private.percent,
  notes private.note,
  lines jsonb not null default '[]' check (private.is_list(lines, 500, 'strict $[*] ? (
    @.quantity like_regex "^-?[0-9]{1,9}([.][0-9]{1,6})?$"
    && @.unitPrice like_regex "^-?[0-9]{1,9}([.][0-9]{1,6})?$")')),
  evidence_ids jsonb not null default '[]'
    check (private.is_list(evidence_ids, 200, 'strict $[*] ? (@.type() == "string")')),
  signature_file_id uuid,
  source_estimate_id uuid,
  constraint documents_number_check check (
    number ~ '^(INV|EST)-([0-9]{4}|[1-9][0-9]{4,8})$' and (kind = 'invoice') = (number like 'INV%')),
  unique (workspace_id, number),
  foreign key (workspace_id, client_id) references public.clients (workspace_id, id),
  foreign key (workspace_id, project_id) references public.projects (workspace_id, id),
  foreign key (workspace_id, signature_file_id) references public.files (workspace_id, id)
    deferrable initially deferred
);
alter table public.documents
  add foreign key (workspace_id, source_estimate_id) references public.documents (workspace_id, id);
create index on public.documents (client_id);
create index on public.documents (project_id);
create index on public.documents using gin (evidence_ids);
create index on public.documents (source_estimate_id) where source_estimate_id is not null;
create index on public.documents (signature_file_id) where signature_file_id is not null;

create table public.document_events (
  like private.synced_row including all,
  document_id uuid not null,
  kind text not null check (kind in ('sent', 'viewed', 'void', 'late_fee', 'waiver', 'restyled')),
  day private.day not null,
  amount private.cents check (amount >= 0),
  look jsonb check (jsonb_typeof(look) = 'object'),
  foreign key (workspace_id, document_id) references public.documents (workspace_id, id)
);
create index on public.document_events (document_id);

create table public.signoffs (
  like private.synced_row including all,
  document_id uuid not null,
  signer_name private.short_text not null check (signer_name <> ''),
  decision text not null check (decision in ('approved', 'declined')),
  comment private.note,
  channel text not null check (channel in ('portal', 'in_person')),
  signature_file_id uuid,
  signed_at private.instant not null,
  content jsonb not null check (jsonb_typeof(content) = 'object'),
  foreign key (workspace_id, document_id) references public.documents (workspace_id, id),
  foreign key (workspace_id, signature_file_id) references public.files (workspace_id, id)
    deferrable initially deferred
);
create index on public.signoffs (document_id);
create index on public.signoffs (signature_file_id) where signature_file_id is not null;

call private.sync_table('documents', 'admin',
  p_fixed => '{kind,provisional_number,created_on,source_estimate_id}',
  p_server_owned => '{number,previous_number}');
call private.sync_table('document_events', 'admin', 'append');
call private.sync_table('signoffs', 'admin', 'append');

create function private.guard_document() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if old.number is not null and new.number is distinct from old.number then
    raise exception 'A final number cannot change.' using errcode = 'PT409';
  end if;
  if new.deleted_at is not null and new.number is not null then
    raise exception 'This document became % meanwhile. Void it instead of deleting it.', new.number
      using errcode = 'PT409';
  end if;
  -- A photo may still be on its way, so only one that belongs elsewhere is refused.
  if new.evidence_ids <> coalesce(old.evidence_ids, '[]') then
    if exists (
      select from public.evidence
      where id = any (array(select jsonb_array_elements_text(new.evidence_ids)::uuid))
        and workspace_id <> new.workspace_id
    ) then
      raise exception 'Only evidence of this workspace can be attached.' using errcode = 'PT403';
    end if;
  end if;
  return null;
end $$;

create trigger guard_document after insert or update on public.documents
  for each row execute function private.guard_document();

create function private.keep_sent_evidence() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if exists (
    select from public.documents d
    where workspace_id = new.workspace_id and evidence_ids ? new.id::text
      and exists (select from public.document_events where document_id = d.id and kind = 'sent')
  ) or exists (
    select from public.signoffs
    where workspace_id = new.workspace_id and content -> 'evidenceIds' ? new.id::text
  ) then
    raise exception 'This has been sent to a client, so it cannot be deleted.' using errcode = 'PT409';
  end if;
  return null;
end $$;

create trigger keep_sent_evidence after update on public.evidence
  for each row when (old.deleted_at is null and new.deleted_at is not null)
  execute function private.keep_sent_evidence();

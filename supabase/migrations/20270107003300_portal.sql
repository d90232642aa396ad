-- What the portal function reads and writes for a link's holder. Only the service role calls these,
-- and each checks the token itself.

create function private.shown_evidence(d public.documents) returns setof public.evidence
language sql stable set search_path = '' as $$
  select * from public.evidence
  where id = any (array(select jsonb_array_elements_text(d.evidence_ids)::uuid))
    and workspace_id = d.workspace_id and deleted_at is null
$$;

-- Every file that a client may fetch: stamped copies, signatures and the logo. Never an original.
create function private.shown_files(d public.documents) returns setof public.files
language sql stable set search_path = '' as $$
  select * from (
    select * from public.files
    where owner_id in (select id from private.shown_evidence(d)) and owner_table = 'evidence'
      and variant in ('print', 'stamped')
    union all
    select * from public.files
    where variant = 'signature' and id = any (
      d.signature_file_id || array(select signature_file_id from public.signoffs where document_id = d.id))
    union all
    select * from public.files where owner_id = d.workspace_id and owner_table = 'brandings' and variant = 'logo'
  ) f
  where workspace_id = d.workspace_id
    and exists (select from storage.objects o where o.bucket_id = 'media' and o.name = private.object_key(f))
$$;

-- The rows that the page is made from. A balance depends on the client's whole account.
create function public.portal_rows(p_token text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  link private.portal_links := private.require_link(p_token);
  shown public.documents := (select d from public.documents d where id = link.document_id);
  ids uuid[] := array(select id from public.documents where client_id = shown.client_id);
begin
  return jsonb_build_object(
    'link', to_jsonb(link) - 'token',
    'workspace', (select to_jsonb(r) from public.workspaces r where id = link.workspace_id),
    'settings', (select to_jsonb(r) from public.business_settings r where id = link.workspace_id),
    'branding', (select to_jsonb(r) from public.brandings r where id = link.workspace_id),
    'client', (select to_jsonb(r) from public.clients r where id = shown.client_id and workspace_id = link.workspace_id),
    'project', (select to_jsonb(r) from public.projects r where id = shown.project_id and workspace_id = link.workspace_id),
    'documents', array(select to_jsonb(r) from public.documents r where id = any (ids)),
    'events', array(select to_jsonb(r) from public.document_events r where document_id = any (ids)),
    'signoffs', array(select to_jsonb(r) from public.signoffs r where document_id = any (ids)),
    'payments', array(select to_jsonb(r) from public.payments r where client_id = shown.client_id),
    'evidence', array(select to_jsonb(r) from private.shown_evidence(shown) r order by id),
    'files', array(select to_jsonb(r) from private.shown_files(shown) r order by created_at, id));
end $$;

create function public.portal_file(p_token text, p_file_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  link private.portal_links := private.require_link(p_token);
  shown public.documents := (select d from public.documents d where id = link.document_id);
  key text := (select private.object_key(f) from private.shown_files(shown) f where id = p_file_id);
begin
  if key is null then
    raise exception 'This file is not part of the document.' using errcode = 'PT404', hint = 'unknown';
  end if;
  return jsonb_build_object('key', key);
end $$;

-- The link, checked again once its workspace is locked.
create function private.lock_link(p_token text) returns private.portal_links
language plpgsql set search_path = '' as $$
begin
  perform private.lock_workspace((private.require_link(p_token)).workspace_id);
  return private.require_link(p_token);
end $$;

create function public.portal_mark_viewed(p_token text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  link private.portal_links := private.lock_link(p_token);
  event_id uuid;
begin
  if exists (select from public.document_events where document_id = link.document_id and kind = 'viewed') then
    return;
  end if;
  insert into public.document_events (workspace_id, document_id, kind, day)
  values (link.workspace_id, link.document_id, 'viewed',
    (now() at time zone 'UTC' + make_interval(mins => link.utc_offset_minutes))::date)
  returning id into event_id;
  perform private.log_activity(link.workspace_id, null, 'viewed', 'document_events', event_id,
    (select number from public.documents where id = link.document_id));
end $$;

-- `p_revision` is the document's when its content was read. `p_file` is the stored signature, or null.
create function public.portal_sign(p_token text, p_revision bigint, p_signoff jsonb, p_file jsonb default null)
returns void language plpgsql security definer set search_path = '' as $$
declare
  link private.portal_links := private.lock_link(p_token);
  document public.documents;
  signoff_id uuid := p_signoff ->> 'id';
  file_id uuid := p_file ->> 'id';
begin
  select * into document from public.documents where id = link.document_id;
  if exists (select from public.signoffs where document_id = document.id) then
    raise exception 'This document has already been signed.' using errcode = 'PT409', hint = 'signed';
  elsif document.revision is distinct from p_revision then
    raise exception 'This document has changed since you opened it. Reload it and read it again before you sign.'
      using errcode = 'PT409', hint = 'changed';
  end if;

  insert into public.signoffs (id, workspace_id, document_id, signer_name, decision, comment, channel,
    signature_file_id, signed_at, content)
  values (signoff_id, link.workspace_id, document.id, p_signoff ->> 'signerName', p_signoff ->> 'decision',
    p_signoff ->> 'comment', 'portal', file_id, now(), p_signoff -> 'content');
  if file_id is not null then
    insert into public.files (id, workspace_id, owner_table, owner_id, variant, mime, bytes, sha256, width, height)
    select file_id, link.workspace_id, 'signoffs', signoff_id, 'signature', mime, bytes, sha256, width, height
    from jsonb_to_record(p_file) f (mime text, bytes integer, sha256 text, width integer, height integer);
  end if;
  perform private.log_activity(link.workspace_id, null, p_signoff ->> 'decision', 'signoffs', signoff_id,
    document.number || ' · ' || (p_signoff ->> 'signerName'));
end $$;

revoke all on function private.shown_evidence, private.shown_files, private.lock_link,
  public.portal_rows, public.portal_file, public.portal_mark_viewed, public.portal_sign
  from public, anon, authenticated;
grant execute on function public.portal_rows, public.portal_file, public.portal_mark_viewed, public.portal_sign
  to service_role;

-- A portal link opens one document to whoever holds its token. Tokens are not synced: an admin asks
-- for one when sharing.

create table private.portal_links (
  token text primary key default encode(extensions.gen_random_bytes(32), 'hex'),
  workspace_id uuid not null,
  document_id uuid not null,
  expires_at timestamptz not null default now() + interval '90 days',
  -- The sharer's, so that "today" in the portal is the contractor's day.
  utc_offset_minutes integer not null,
  foreign key (workspace_id, document_id) references public.documents (workspace_id, id) on delete cascade
);
create index on private.portal_links (document_id);
alter table private.portal_links enable row level security;

create function private.is_void(p_document_id uuid) returns boolean
language sql stable set search_path = '' as $$
  select exists (select from public.document_events where document_id = p_document_id and kind = 'void')
$$;

-- The document's link. One with under 30 days left is not handed out again, though it runs its course.
-- `p_reissue` ends every earlier link.
create function public.issue_portal_link(p_document_id uuid, p_utc_offset_minutes integer, p_reissue boolean)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  document public.documents;
  link private.portal_links;
begin
  select * into document from public.documents
  where id = p_document_id and workspace_id in (select private.admin_workspaces());
  if not found then
    raise exception 'Only an admin of its workspace can share this document.' using errcode = 'PT403';
  end if;
  perform private.lock_workspace(document.workspace_id);
  if not private.plan_has(document.workspace_id, 'sync') then
    raise exception 'The client portal and e-mail come with Professional.' using errcode = 'PT402', hint = 'sync';
  elsif document.number is null then
    raise exception 'This document has no final number yet. Sync, then try again.'
      using errcode = 'PT409', hint = 'provisional';
  elsif private.is_void(document.id) then
    raise exception 'A void document cannot be shared.' using errcode = 'PT409', hint = 'void';
  end if;

  if p_reissue then
    update private.portal_links set expires_at = least(expires_at, now()) where document_id = document.id;
  end if;
  select * into link from private.portal_links
  where document_id = document.id and expires_at > now() + interval '30 days';
  if not found then
    insert into private.portal_links (workspace_id, document_id, utc_offset_minutes)
    values (document.workspace_id, document.id, greatest(-840, least(840, coalesce(p_utc_offset_minutes, 0))))
    returning * into link;
  end if;
  return jsonb_build_object('token', link.token, 'expiresAt', date_trunc('second', link.expires_at));
end $$;

-- The link with this token, or a refusal whose hint says why it does not open.
create function private.require_link(p_token text) returns private.portal_links
language plpgsql set search_path = '' as $$
declare link private.portal_links;
begin
  select * into link from private.portal_links where token = p_token;
  if not found then
    raise exception 'This link does not open a document.' using errcode = 'PT404', hint = 'unknown';
  elsif not private.plan_has(link.workspace_id, 'sync') then
    raise exception 'Please contact your contractor.' using errcode = 'PT410', hint = 'closed';
  elsif link.expires_at <= clock_timestamp() then
    raise exception 'This link has expired.' using errcode = 'PT410', hint = 'expired';
  elsif private.is_void(link.document_id) then
    raise exception 'This document was withdrawn.' using errcode = 'PT410', hint = 'void';
  end if;
  return link;
end $$;

revoke all on function private.is_void, private.require_link, public.issue_portal_link
  from public, anon, authenticated;
grant execute on function public.issue_portal_link to authenticated;

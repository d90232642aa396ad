-- Invitations. Each is a member whose status is `invited`, and takes a seat until it expires.
-- The functions answer with member rows as a device stores them.

create unique index members_email_key on public.members (workspace_id, email);

-- Every code ever issued, so that a used or revoked one can be told from a mistyped one.
create table private.invitation_codes (
  code text primary key,
  member_id uuid not null references public.members on delete cascade,
  state text not null default 'open' check (state in ('open', 'used', 'revoked')),
  expires_at timestamptz not null default now() + interval '14 days'
);
create index on private.invitation_codes (member_id);
alter table private.invitation_codes enable row level security;

create function private.instant_json(p_instant timestamptz) returns text
language sql stable set search_path = '' as $$
  select to_char(p_instant at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

create function private.members_json(variadic p_ids uuid[]) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_agg(jsonb_build_object(
    'id', id, 'userId', user_id, 'email', email, 'name', name, 'role', role, 'status', status,
    'inviteCode', invite_code,
    'inviteExpiresAt', private.instant_json(invite_expires_at),
    'joinedAt', private.instant_json(joined_at),
    'lastSyncAt', private.instant_json(last_sync_at),
    'createdAt', private.instant_json(created_at),
    'editedAt', private.instant_json(edited_at)
  ) order by array_position(p_ids, id))
  from public.members where id = any (p_ids)
$$;

-- The caller as an admin who holds the workspace's lock. They are checked again once they have it,
-- because whoever held it before may have removed them.
create function private.lock_as_admin(p_workspace_id uuid) returns public.members
language plpgsql set search_path = '' as $$
begin
  perform private.require_admin(p_workspace_id);
  perform private.lock_workspace(p_workspace_id);
  return private.require_admin(p_workspace_id);
end $$;

create function private.team_member(p_workspace_id uuid, p_member_id uuid) returns public.members
language plpgsql set search_path = '' as $$
declare member public.members;
begin
  select * into member from public.members where id = p_member_id and workspace_id = p_workspace_id;
  if not found then raise exception 'There is no such member.' using errcode = 'PT409'; end if;
  return member;
end $$;

create function private.log_member(p_actor_id uuid, p_action text, p_member public.members)
returns void language sql set search_path = '' as $$
  select private.log_activity(p_member.workspace_id, p_actor_id, p_action, 'members', p_member.id,
    coalesce(p_member.name::text, p_member.email))
$$;

create function private.free_seats(p_workspace_id uuid) returns integer
language sql stable set search_path = '' as $$
  select (private.plan_of(p_workspace_id)).seats - count(*)::integer from public.members
  where workspace_id = p_workspace_id
    and (status = 'active' or (status = 'invited' and invite_expires_at > now()))
$$;

-- Called after inviting, under the lock: the refusal undoes the invitations that did not fit.
create function private.check_seats(p_workspace_id uuid, p_free_before integer) returns void
language plpgsql set search_path = '' as $$
declare free_now integer := private.free_seats(p_workspace_id);
begin
  if not private.plan_has(p_workspace_id, 'team') then
    raise exception 'Inviting a team comes with Professional.' using errcode = 'PT402', hint = 'team';
  elsif free_now < 0 and p_free_before > 0 then
    raise exception 'This list needs % seats, and your plan has % free. No one was invited.',
      p_free_before - free_now, p_free_before using errcode = 'PT402', hint = 'seats';
  elsif free_now < 0 then
    raise exception 'Every seat on your plan is taken. Removing a member or an invitation frees one.'
      using errcode = 'PT402', hint = 'seats';
  end if;
end $$;

-- Gives the member a new code of 50 random bits. Earlier ones last until their own expiry, because
-- people open whichever e-mail they find first.
create function private.issue_invitation(p_actor_id uuid, p_member public.members) returns void
language plpgsql set search_path = '' as $$
declare
  noise bytea := sha256(uuid_send(gen_random_uuid()));
  issued private.invitation_codes;
begin
  insert into private.invitation_codes (code, member_id)
  select string_agg(case place when 5 then '-' else '' end
    || substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', get_byte(noise, place) % 32 + 1, 1), '' order by place),
    p_member.id
  from generate_series(0, 9) place
  returning * into issued;
  update public.members
  set status = 'invited', invite_code = issued.code, invite_expires_at = issued.expires_at,
    invited_at = now(), edited_at = now()
  where id = p_member.id;
  perform private.log_member(p_actor_id, 'invited', p_member);
end $$;

-- `p_people` is a list of { email, name }. A former member gets their old row back, so their
-- evidence stays theirs. A present member is returned unchanged.
create function public.invite_members(p_workspace_id uuid, p_people jsonb, p_role text)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  admin public.members := private.lock_as_admin(p_workspace_id);
  free_before integer := private.free_seats(p_workspace_id);
  most integer := (select max(seats) from private.plans);
  person record;
  member public.members;
  ids uuid[] := '{}';
begin
  if (p_people <> '[]' and private.is_list(p_people, most, '$[*] ? (@.email.type() == "string")'))
    is not true then
    raise exception 'Invite between 1 and % people at a time.', most using errcode = 'PT409';
  end if;
  for person in
    select lower(trim(email)) as email, nullif(trim(name), '') as name
    from jsonb_to_recordset(p_people) as (email text, name text)
  loop
    if char_length(person.email) > 254 or person.email !~ '^[^\s@<>(),;:"]+@[^\s@<>(),;:"]+\.[^\s@<>(),;:".]+$' then
      -- PostgREST copies a PT error's message into the HTTP status line, where CR or LF would end it.
      raise exception '“%” is not an e-mail address.',
        regexp_replace(left(person.email, 80), '[[:cntrl:]]', ' ', 'g') using errcode = 'PT409';
    end if;
    select * into member from public.members
    where workspace_id = p_workspace_id and email = person.email and status = 'active';
    if not found then
      insert into public.members as known (workspace_id, created_by, email, name, role, status)
      values (p_workspace_id, admin.id, person.email, person.name, p_role, 'invited')
      on conflict (workspace_id, email) do update
        set role = excluded.role, name = coalesce(known.name, excluded.name)
      returning * into member;
      perform private.issue_invitation(admin.id, member);
    end if;
    ids := ids || member.id;
  end loop;
  perform private.check_seats(p_workspace_id, free_before);
  return private.members_json(variadic ids);
end $$;

create function private.open_invitation(p_workspace_id uuid, p_member_id uuid)
returns public.members language plpgsql set search_path = '' as $$
declare member public.members := private.team_member(p_workspace_id, p_member_id);
begin
  if member.status <> 'invited' then
    raise exception 'This invitation has already been %.',
      case member.status when 'active' then 'accepted' else 'revoked' end using errcode = 'PT409';
  end if;
  return member;
end $$;

create function public.renew_invitation(p_workspace_id uuid, p_member_id uuid)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  admin public.members := private.lock_as_admin(p_workspace_id);
  free_before integer := private.free_seats(p_workspace_id);
begin
  perform private.issue_invitation(admin.id, private.open_invitation(p_workspace_id, p_member_id));
  perform private.check_seats(p_workspace_id, free_before);
  return private.members_json(p_member_id);
end $$;

-- For the `invite` function, which mails only what this returns.
create function public.invitations_to_mail(p_workspace_id uuid, p_member_ids uuid[])
returns jsonb language plpgsql stable security definer set search_path = '' as $$
declare admin public.members := private.require_admin(p_workspace_id);
begin
  return jsonb_build_object(
    'workspaceName', (select name from public.workspaces where id = p_workspace_id),
    'inviterName', admin.name,
    'inviterEmail', admin.email,
    'invitations', coalesce(private.members_json(variadic array(
      select id from public.members
      where workspace_id = p_workspace_id and id = any (p_member_ids)
        and status = 'invited' and invite_expires_at > now())), '[]'));
end $$;

-- Why this user cannot take up this code, or null if they can.
create function private.invitation_problem(
  p_code private.invitation_codes, p_member public.members, p_user_id uuid
) returns text language sql stable set search_path = '' as $$
  with account as (select (select lower(email) from auth.users where id = p_user_id) as email),
    active as (select user_id from public.members
      where workspace_id = p_member.workspace_id and status = 'active')
  select case
    when p_code.code is null then 'No invitation has this code. Check it against the e-mail.'
    when p_code.state = 'used' then 'This code has already been used. Ask for a new invitation.'
    when p_code.state = 'revoked' then 'This invitation was revoked. Ask for a new one.'
    when p_code.expires_at <= now() then 'This code has expired. Ask for the invitation to be resent.'
    when p_member.email is distinct from account.email then format(
      'This invitation is for another address, and you are signed in as %s. '
      'Sign in with the address that it was sent to.', account.email)
    when p_user_id in (select user_id from active) then 'You are already a member of this workspace.'
    when (select count(*) from active) >= (private.plan_of(p_member.workspace_id)).seats
      then 'This workspace has no seat free. Ask its admin to free one or upgrade, then try again.'
  end from account
$$;

create function public.accept_invitation(p_code text, p_name text)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.require_caller();
  issued private.invitation_codes;
  member public.members;
begin
  perform private.lock_workspace(m.workspace_id)
  from private.invitation_codes c join public.members m on m.id = c.member_id where c.code = p_code;
  select * into issued from private.invitation_codes where code = p_code;
  select * into member from public.members where id = issued.member_id;

  -- A retry after a lost reply finds the member already in.
  if (member.status = 'active' and member.user_id = caller) is not true then
    declare problem text := private.invitation_problem(issued, member, caller);
    begin
      if problem is not null then
        raise exception '%', problem using errcode = 'PT409', hint = 'invitation';
      end if;
    end;
    -- They may once have been a member under another address.
    update public.members set user_id = null
    where workspace_id = member.workspace_id and user_id = caller and id <> member.id;
    update public.members
    set status = 'active', user_id = caller, name = coalesce(nullif(trim(p_name), ''), name),
      invite_code = null, invite_expires_at = null, joined_at = now(), edited_at = now()
    where id = member.id returning * into member;
    update private.invitation_codes set state = 'used' where member_id = member.id and state = 'open';
    perform private.log_member(member.id, 'joined', member);
  end if;

  return (
    select jsonb_build_object('member', private.members_json(member.id) -> 0,
      'workspace', jsonb_build_object('id', id, 'name', name, 'currency', currency, 'plan', plan,
        'createdAt', private.instant_json(created_at), 'editedAt', private.instant_json(edited_at)))
    from public.workspaces where id = member.workspace_id);
end $$;

revoke all on function
  private.instant_json, private.members_json, private.lock_as_admin, private.team_member,
  private.log_member, private.free_seats, private.check_seats, private.issue_invitation,
  private.open_invitation, private.invitation_problem,
  public.invite_members, public.renew_invitation, public.invitations_to_mail, public.accept_invitation
from public, anon, authenticated;
grant execute on function
  public.invite_members, public.renew_invitation, public.invitations_to_mail, public.accept_invitation
to authenticated;

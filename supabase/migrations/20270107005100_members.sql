-- Changing a member's role or name, and the three ways a membership ends: revoked, removed, left.

-- Called after a change, under the lock: the refusal undoes one that left no admin.
create function private.keep_an_admin(p_workspace_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  if not exists (
    select from public.members
    where workspace_id = p_workspace_id and status = 'active' and role = 'admin' and user_id is not null
  ) then
    raise exception 'A workspace needs an admin. Hand it over to another member first.'
      using errcode = 'PT409', hint = 'lastAdmin';
  end if;
end $$;

-- The row stays, so that evidence and log entries keep their author's name.
create function private.end_membership(p_actor_id uuid, p_action text, p_member public.members)
returns void language plpgsql set search_path = '' as $$
begin
  if p_member.status = 'removed' then return; end if;
  update public.members
  set status = 'removed', invite_code = null, invite_expires_at = null, edited_at = now()
  where id = p_member.id;
  update private.invitation_codes set state = 'revoked' where member_id = p_member.id and state = 'open';
  update public.assignments set deleted_at = now(), edited_at = now(), device_id = null
  where member_id = p_member.id and deleted_at is null;
  perform private.keep_an_admin(p_member.workspace_id);
  perform private.log_member(p_actor_id, p_action, p_member);
end $$;

create function private.change_role(p_actor_id uuid, p_member public.members, p_role text)
returns void language plpgsql set search_path = '' as $$
begin
  if p_member.status <> 'active' then
    raise exception 'This person is not a member at the moment.' using errcode = 'PT409';
  end if;
  if p_member.role = p_role then return; end if;
  update public.members set role = p_role, edited_at = now() where id = p_member.id;
  perform private.keep_an_admin(p_member.workspace_id);
  perform private.log_member(p_actor_id, 'made_' || p_role, p_member);
end $$;

create function public.read_member(p_workspace_id uuid, p_member_id uuid)
returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_admin(p_workspace_id);
  return private.members_json((private.team_member(p_workspace_id, p_member_id)).id);
end $$;

create function public.revoke_invitation(p_workspace_id uuid, p_member_id uuid)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare admin public.members := private.lock_as_admin(p_workspace_id);
begin
  perform private.end_membership(admin.id, 'revoked',
    private.open_invitation(p_workspace_id, p_member_id));
  return private.members_json(p_member_id);
end $$;

create function public.remove_member(p_workspace_id uuid, p_member_id uuid)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare admin public.members := private.lock_as_admin(p_workspace_id);
begin
  perform private.end_membership(admin.id, 'removed',
    private.team_member(p_workspace_id, p_member_id));
  return private.members_json(p_member_id);
end $$;

create function public.set_member_role(p_workspace_id uuid, p_member_id uuid, p_role text)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare admin public.members := private.lock_as_admin(p_workspace_id);
begin
  if not private.plan_has(p_workspace_id, 'roleControls') then
    raise exception 'Changing a member’s role comes with Premium.'
      using errcode = 'PT402', hint = 'roleControls';
  end if;
  perform private.change_role(admin.id, private.team_member(p_workspace_id, p_member_id), p_role);
  return private.members_json(p_member_id);
end $$;

create function public.set_own_name(p_workspace_id uuid, p_name text)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  new_name text := nullif(trim(p_name), '');
  member public.members;
begin
  perform private.require_member(p_workspace_id);
  perform private.lock_workspace(p_workspace_id);
  member := private.require_member(p_workspace_id);
  if new_name is null then raise exception 'Enter your name.' using errcode = 'PT400'; end if;
  if new_name is distinct from member.name then
    update public.members set name = new_name, edited_at = now() where id = member.id;
    -- `member` still holds the previous name, which becomes the activity entry's label.
    perform private.log_member(member.id, 'renamed', member);
  end if;
  return private.members_json(member.id);
end $$;

-- What leaving means for an active member. For the last admin it is 'handOver' or, with nobody to
-- hand over to, 'close'.
create function private.departure_of(p_member public.members) returns text
language sql stable set search_path = '' as $$
  select case
    when p_member.role <> 'admin' or bool_or(role = 'admin') then 'leave'
    when count(*) = 0 then 'close'
    else 'handOver' end
  from public.members
  where workspace_id = p_member.workspace_id and status = 'active' and user_id <> p_member.user_id
$$;

create function public.list_departures() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare caller uuid := private.require_caller();
begin
  return (
    select coalesce(jsonb_agg(jsonb_build_object(
      'workspaceId', w.id, 'name', w.name, 'outcome', outcome,
      'successors', array(
        select jsonb_build_object('id', other.id, 'name', other.name, 'email', other.email)
        from public.members other
        where outcome = 'handOver' and other.workspace_id = w.id and other.status = 'active'
          and other.user_id <> caller
        order by other.joined_at)) order by m.joined_at), '[]')
    from public.members m join public.workspaces w on w.id = m.workspace_id,
      private.departure_of(m) outcome
    where m.user_id = caller and m.status = 'active');
end $$;

-- The last admin names a successor. That works on every plan, or they could never leave.
create function public.leave_workspace(p_workspace_id uuid, p_successor_id uuid default null)
returns void language plpgsql security definer set search_path = '' as $$
declare member public.members;
begin
  perform private.require_member(p_workspace_id);
  perform private.lock_workspace(p_workspace_id);
  member := private.require_member(p_workspace_id);
  if p_successor_id is not null and private.departure_of(member) = 'handOver' then
    perform private.change_role(member.id, private.team_member(p_workspace_id, p_successor_id), 'admin');
  end if;
  perform private.end_membership(member.id, 'left', member);
end $$;

revoke all on function
  private.keep_an_admin, private.end_membership, private.change_role, private.departure_of,
  public.read_member, public.revoke_invitation, public.remove_member, public.set_member_role,
  public.list_departures, public.leave_workspace, public.set_own_name
from public, anon, authenticated;
grant execute on function
  public.read_member, public.revoke_invitation, public.remove_member, public.set_member_role,
  public.list_departures, public.leave_workspace, public.set_own_name
to authenticated;

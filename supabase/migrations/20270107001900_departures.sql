-- Evidence can move to another project. Its files follow, and the old project's workers, whom the
-- policies then show nothing, learn of it from a departure.

create table private.departures (
  workspace_id uuid not null references public.workspaces on delete cascade,
  revision bigint not null,
  project_id uuid not null,
  evidence_id uuid not null,
  primary key (workspace_id, revision, project_id, evidence_id)
);

create function private.move_evidence() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.files set project_id = new.project_id
  where owner_id = new.id and owner_table = 'evidence';
  insert into private.departures values (new.workspace_id, new.revision, old.project_id, new.id)
  on conflict do nothing;
  return null;
end $$;

create trigger move_evidence after update on public.evidence
  for each row when (old.project_id <> new.project_id) execute function private.move_evidence();

-- The evidence that has left the caller's projects within a range of revisions.
create function private.departed(p_workspace_id uuid, p_after bigint, p_until bigint) returns uuid[]
language sql stable security definer set search_path = '' as $$
  select coalesce(array_agg(distinct e.id), '{}')
  from private.departures d join public.evidence e on e.id = d.evidence_id
  where d.workspace_id = p_workspace_id and d.revision > p_after and d.revision <= p_until
    and d.project_id in (select private.assigned_projects())
    and e.project_id not in (select private.assigned_projects())
$$;

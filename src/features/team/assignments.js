// Which field workers see which projects. Assignments are ordinary synced rows, so they work offline.
import { derivedId } from '../../shared/db/ids';
import { nameOf } from './api';

/** Applies `changes` of `{ projectId, memberId, assigned }` as one write. */
export const setAssignments = (store, changes) =>
  store.write(async (tx) => {
    for (const { projectId, memberId, assigned } of changes) {
      const id = derivedId(projectId, memberId);
      const before = await tx.get('assignments', id);
      if (assigned === (before?.deletedAt === null)) continue;
      const [member, project] = [
        await tx.get('members', memberId),
        await tx.get('projects', projectId),
      ];
      await tx.save(
        'assignments',
        { id, projectId, memberId, deletedAt: assigned ? null : tx.now() },
        {
          action: assigned ? 'assigned' : 'unassigned',
          label: `${nameOf(member)} · ${project.name}`,
        },
      );
    }
  });

/** The ids of the field workers, joined or invited, on each of these projects, by project id. */
export async function readCrews(store, projectIds) {
  const rows = await store.all(
    `select a.projectId, a.memberId from {assignments} a join {members} m on m.id = a.memberId
     where a.projectId in (select value from json_each(?)) and a.deletedAt is null
       and m.role = 'field' and m.status != 'removed'`,
    [JSON.stringify(projectIds)],
  );
  const crews = Object.fromEntries(projectIds.map((id) => [id, []]));
  for (const { projectId, memberId } of rows) crews[projectId].push(memberId);
  return crews;
}

const selectAssignedProjects = (statusCondition) => `
  select * from (
    select p.id, p.name, p.siteAddress, p.status
    from {assignments} a cross join {projects} p on p.id = a.projectId
    where a.memberId = ? and a.deletedAt is null and p.deletedAt is null and ${statusCondition}
    order by a.rowid desc limit ?)`;

/** The first `limit` projects of `memberId`: most recently assigned first, archived ones last. */
export const listAssignedProjects = (store, { memberId, limit }) =>
  store.all(
    `${selectAssignedProjects("p.status != 'archived'")}
     union all ${selectAssignedProjects("p.status = 'archived'")}
     limit ?`,
    [memberId, limit, memberId, limit, limit],
  );

export async function listAssignedProjectIds(store, memberId) {
  const rows = await store.all(
    'select projectId from {assignments} where memberId = ? and deletedAt is null',
    [memberId],
  );
  return rows.map((row) => row.projectId);
}

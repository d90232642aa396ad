export const listActivity = (store, { memberId, limit, offset = 0 }) =>
  store.all(
    `select a.*, coalesce(m.name, m.email) as actorName, p.name as projectName
     from {activity_entries} a
       left join {members} m on m.id = a.createdBy
       left join {evidence} e on e.id = a.entityId
       left join {tasks} t on t.id = a.entityId
       left join {projects} p on p.id = coalesce(e.projectId, t.projectId)
     ${memberId ? 'where a.createdBy = ?' : ''}
     order by a.createdAt desc, a.rowid desc limit ? offset ?`,
    [...(memberId ? [memberId] : []), limit, offset],
  );

/** Everyone who can have made an entry, removed members included. */
export const listActors = (store) =>
  store.all(
    `select id, coalesce(name, email) as name from {members} m
     where exists (select 1 from {activity_entries} where createdBy = m.id) order by searchText`,
  );

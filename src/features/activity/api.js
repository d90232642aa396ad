/** An entry written before its document's first sync has the provisional number in `label`. */
const replaceProvisionalNumber = ({ number, provisionalNumber, ...entry }) =>
  number && provisionalNumber
    ? { ...entry, label: entry.label?.replace(provisionalNumber, number) }
    : entry;

export async function listActivity(store, { memberId, limit, offset = 0 }) {
  const entries = await store.all(
    `select a.*, coalesce(m.name, m.email) as actorName, p.name as projectName,
       d.number, d.provisionalNumber
     from {activity_entries} a
       left join {members} m on m.id = a.createdBy
       left join {projects} p on p.id = coalesce(
         (select projectId from {evidence} where id = a.entityId),
         (select projectId from {tasks} where id = a.entityId))
       left join {documents} d on d.id = coalesce(
         (select documentId from {document_events} where id = a.entityId),
         (select documentId from {signoffs} where id = a.entityId),
         (select documentId from {payments} where id = a.entityId),
         a.entityId)
     ${memberId ? 'where a.createdBy = ?' : ''}
     order by a.createdAt desc, a.rowid desc limit ? offset ?`,
    [...(memberId ? [memberId] : []), limit, offset],
  );
  return entries.map(replaceProvisionalNumber);
}

/** Everyone who can have made an entry, removed members included. */
export const listActors = (store) =>
  store.all(
    `select id, coalesce(name, email) as name from {members} m
     where exists (select 1 from {activity_entries} where createdBy = m.id) order by searchText`,
  );

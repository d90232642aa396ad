import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { planRefusal, readAccess } from '../../shared/access/access';
import { projectFits } from '../../shared/access/planLimits';
import { searchCondition } from '../../shared/db/search';

// A worker has no clients table, only the name that the server puts on the project.
const SELECT = `
  select p.id, p.name, p.siteAddress, p.status, p.createdAt,
    iif(c.deletedAt is null, p.clientId, null) as clientId,
    iif(c.deletedAt is null, coalesce(c.name, p.clientName), null) as clientName,
    (select count(*) from {tasks} where projectId = p.id and done = 0 and deletedAt is null) as openTasks`;
const FROM =
  'from {projects} p left join {clients} c on c.id = p.clientId where p.deletedAt is null';

/** `status` is one status, 'open' for all but the archived, or left out for every project. */
function conditionOf({ search, status, clientId }) {
  const { sql, params } = searchCondition(search, 'p.searchText', { 'p.clientId': 'clients' });
  const byStatus = status === 'open' ? ['p.status != ?', 'archived'] : ['p.status = ?', status];
  const more = [byStatus, ['p.clientId = ?', clientId]].filter(([, value]) => value);
  return {
    sql: [sql, ...more.map(([condition]) => condition)].join(' and '),
    params: [...params, ...more.map(([, value]) => value)],
  };
}

export function listProjects(store, { limit, offset = 0, ...filter }) {
  const { sql, params } = conditionOf(filter);
  return store.all(`${SELECT} ${FROM} and ${sql} order by p.createdAt desc limit ? offset ?`, [
    ...params,
    limit,
    offset,
  ]);
}

export const MOST_COUNTED = 500;

/** Stops one past `MOST_COUNTED`, so that counting costs the same in a workspace of any size. */
export async function countProjects(store, filter) {
  const { sql, params } = conditionOf(filter);
  const matches = `select 1 ${FROM} and ${sql} limit ${MOST_COUNTED + 1}`;
  return (await store.first(`select count(*) as count from (${matches})`, params)).count;
}

export const readProject = (reader, id) =>
  reader.first(`${SELECT} ${FROM} and p.id = ?`, [id ?? null]);

/** Refuses before the form opens, so that nobody types a project that cannot be saved. */
export async function checkRoomForProject(store) {
  if (!(await projectFits(store, await readAccess(store)))) throw planRefusal('projects');
}

export const saveProject = (store, project) =>
  store.write((tx) => tx.save('projects', project.id ? project : { status: 'active', ...project }));

export const setProjectStatus = (store, id, status) =>
  store.write((tx) =>
    tx.update(
      'projects',
      id,
      { status },
      { action: status === 'archived' ? 'archived' : 'edited' },
    ),
  );

export const removeProject = (store, id) =>
  store.write(async (tx) => {
    const { inUse } = await tx.first(
      `select exists (select 1 from {evidence} where projectId = p.id and deletedAt is null)
         or exists (select 1 from {documents} where projectId = p.id and deletedAt is null)
         or exists (select 1 from {expenses} where projectId = p.id and deletedAt is null)
         or exists (select 1 from {stock_moves} where p.id in (fromProjectId, toProjectId)) as inUse
       from {projects} p where id = ?`,
      [id],
    );
    if (inUse) throw new Refusal(t('projects.inUse'));
    await tx.remove('projects', id);
  });

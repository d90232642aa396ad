import { searchCondition } from '../../shared/db/search';
import { LISTED, WITH_CLIENT } from '../../shared/db/tables/documents';

// Counting stops here, so that it takes no longer in a large company than in a small one.
export const MOST_COUNTED = 1000;

const UNSIGNED = 'not exists (select 1 from {signoffs} where documentId = d.id)';

const GROUPS = new Map([
  ['unpaid', WITH_CLIENT],
  ['overdue', WITH_CLIENT],
  ['waiting', WITH_CLIENT],
  ['open', `(+status = 'draft' or +${WITH_CLIENT}) and ${UNSIGNED}`],
]);

function matching(reader, { kind, status, due, search, projectId, clientId }) {
  const byDueDate = Boolean(due) || status === 'overdue';
  // A plus keeps SQLite off that column's indexes, here in favor of the project's or the client's.
  const kindIs = projectId || clientId ? '+kind = ?' : 'kind = ?';
  const words = searchCondition(search, 'searchText', {
    clientId: 'clients',
    projectId: 'projects',
  });
  const conditions = [
    [LISTED],
    (kind || byDueDate) && [kindIs, kind ?? 'invoice'],
    projectId && ['projectId = ?', projectId],
    clientId && ['clientId = ?', clientId],
    status && (GROUPS.has(status) ? [GROUPS.get(status)] : ['status = ?', status]),
    status === 'overdue' && ['dueDate < ?', reader.today()],
    due && ['dueDate between ? and ?', ...due],
    [words.sql, ...words.params],
  ].filter(Boolean);
  return {
    sql: `select rowid from {documents} d where ${conditions.map(([sql]) => sql).join(' and ')}`,
    params: conditions.flatMap(([, ...params]) => params),
    order: byDueDate ? 'd.dueDate, d.createdAt' : 'd.issueDate desc, d.createdAt desc',
  };
}

/**
 * A page of documents with what `DocumentCard` shows: the latest first or, when chosen by due date,
 * the longest owed first. Every filter is optional: `kind`, `projectId`, `clientId`, `search`, `due`
 * (`[from, to]`) and `status`, which is a status, 'unpaid', 'overdue', 'waiting' (an estimate that
 * is out with no answer) or 'open' (still editable).
 */
export function listDocuments(reader, { limit, offset = 0, ...filter }) {
  const { sql, params, order } = matching(reader, filter);
  return reader.all(
    `select d.id, d.kind, d.number, d.provisionalNumber, d.clientId, d.projectId, d.issueDate,
       d.status, d.dueDate, d.total, d.paid, d.balance, c.name as clientName, p.name as projectName,
       exists (select 1 from {documents} where sourceEstimateId = d.id) as converted
     from {documents} d
     left join {clients} c on c.id = d.clientId
     left join {projects} p on p.id = d.projectId
     where d.rowid in (${sql} order by ${order} limit ? offset ?) order by ${order}`,
    [...params, limit, offset],
  );
}

/** How many documents match, up to one more than `MOST_COUNTED`. */
export async function countDocuments(reader, filter) {
  const { sql, params, order } = matching(reader, filter);
  // The ordering makes SQLite choose the list's index, which covers the searched columns.
  const counting = `select count(*) as count from (${sql} order by ${order} limit ${MOST_COUNTED + 1})`;
  return (await reader.first(counting, params)).count;
}

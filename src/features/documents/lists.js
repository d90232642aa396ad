import { searchCondition } from '../../shared/db/search';
import { LISTED, WITH_CLIENT } from '../../shared/db/tables/documents';

// Counting stops here, so that it takes no longer in a large company than in a small one.
export const MOST_COUNTED = 1000;

function byStatus(reader, status) {
  if (status === 'overdue') return [`${WITH_CLIENT} and +dueDate < ?`, reader.today()];
  return status === 'unpaid' || status === 'waiting' ? [WITH_CLIENT] : ['status = ?', status];
}

/** Each word must be in the document's number, its client or its project. */
function byWords(search) {
  const { params: words } = searchCondition(search, 'searchText');
  return words.map((word) => [
    `(instr(searchText, ?) or +clientId in (select id from {clients} where instr(searchText, ?))
      or +projectId in (select id from {projects} where instr(searchText, ?)))`,
    word,
    word,
    word,
  ]);
}

function matching(reader, { kind, status, search, projectId, clientId }) {
  const conditions = [
    [LISTED],
    kind && ['kind = ?', kind],
    projectId && ['projectId = ?', projectId],
    clientId && ['clientId = ?', clientId],
    status && byStatus(reader, status),
    ...byWords(search),
  ].filter(Boolean);
  return {
    sql: `select rowid from {documents} where ${conditions.map(([sql]) => sql).join(' and ')}`,
    params: conditions.flatMap(([, ...params]) => params),
  };
}

/**
 * A page of documents, the latest first, with what `DocumentCard` shows and without their lines.
 * Every filter is optional: `kind`, `projectId`, `clientId`, `search`, and `status`, which is a
 * status or 'unpaid', 'overdue' or 'waiting' (an estimate that is out with no answer).
 */
export function listDocuments(reader, { limit, offset = 0, ...filter }) {
  const { sql, params } = matching(reader, filter);
  return reader.all(
    `select d.id, d.kind, d.number, d.provisionalNumber, d.clientId, d.projectId, d.issueDate,
       d.status, d.dueDate, d.total, d.paid, d.balance, c.name as clientName, p.name as projectName,
       exists (select 1 from {documents} where sourceEstimateId = d.id) as converted
     from {documents} d
     left join {clients} c on c.id = d.clientId
     left join {projects} p on p.id = d.projectId
     where d.rowid in (${sql} order by issueDate desc, createdAt desc limit ? offset ?)
     order by d.issueDate desc, d.createdAt desc, d.rowid desc`,
    [...params, limit, offset],
  );
}

/** How many documents match, up to one more than `MOST_COUNTED`. */
export async function countDocuments(reader, filter) {
  const { sql, params } = matching(reader, filter);
  const counting = `select count(*) as count from (${sql} limit ${MOST_COUNTED + 1})`;
  return (await reader.first(counting, params)).count;
}

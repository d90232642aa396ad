// Over a limit, the oldest rows stay editable and the rest turn read-only.
import { PlanRefusal } from '../../../lib/errors';
import { t } from '../../i18n';

const idsOf = async (reader, sql, params) => (await reader.all(sql, params)).map((row) => row.id);

const firstProjects = (reader, limit) =>
  idsOf(
    reader,
    `select id from {projects} where deletedAt is null and status != 'archived'
     order by createdAt, rowid limit ?`,
    [limit],
  );

const firstInvoices = (reader, limit, day) =>
  idsOf(
    reader,
    `select id from {documents} where kind = 'invoice' and createdOn between ? and ? and deletedAt is null
     order by createdAt, rowid limit ?`,
    [`${day.slice(0, 7)}-01`, `${day.slice(0, 7)}-31`, limit],
  );

async function fits(limit, id, readFirst) {
  if (limit === Infinity) return true;
  const first = await readFirst(limit);
  return first.length < limit || first.includes(id);
}

/** Whether the plan has room for this project or, without an id, for one more. */
export const projectFits = (reader, access, id) =>
  fits(access.limits.projects, id, (limit) => firstProjects(reader, limit));

/** Whether the plan has room for this invoice or, without one, for one more today. */
export const invoiceFits = (reader, access, invoice) =>
  fits(access.limits.invoicesPerMonth, invoice?.id, (limit) =>
    firstInvoices(reader, limit, invoice?.createdOn ?? reader.today()),
  );

/** Why this project or document is read-only, as a refusal to show or throw; null if it is not. */
export async function readOnlyRefusal(reader, access, { projectId, document } = {}) {
  const refusal = (need) => new PlanRefusal(need, t(`plans.readOnly.${need}`));
  if (access.overSeatLimit) return refusal('seats');
  if (projectId && !(await projectFits(reader, access, projectId))) return refusal('projects');
  if (document?.kind === 'invoice' && !(await invoiceFits(reader, access, document))) {
    return refusal('invoicesPerMonth');
  }
  return null;
}

import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { planRefusal } from './access';
import { invoiceFits, projectFits, readOnlyRefusal } from './planLimits';

/** No plan limit stops money being recorded, a document going out, or a file joining its row. */
const NEVER_LIMITED = ['payments', 'document_events', 'files'];

const isShelved = (project) => project.status === 'archived' || project.deletedAt !== null;

async function limitRefusal(tx, access, { name }, row, before) {
  if (NEVER_LIMITED.includes(name)) return null;
  if (name === 'projects') {
    if (isShelved(row)) return null;
    const opening = !before || isShelved(before);
    if (opening && !(await projectFits(tx, access))) return planRefusal('projects');
    return readOnlyRefusal(tx, access, { projectId: row.id });
  }
  if (name === 'documents') {
    const adding = !before && row.kind === 'invoice';
    if (adding && !(await invoiceFits(tx, access, row))) return planRefusal('invoicesPerMonth');
    return readOnlyRefusal(tx, access, { document: row });
  }
  const inProject = name === 'evidence' || name === 'tasks';
  return readOnlyRefusal(tx, access, { projectId: inProject && row.projectId });
}

/** Throws unless this member, on this plan, may turn `before` into `row`. */
export async function checkWrite(tx, access, table, row, before) {
  if (table.mode === 'server' || (table.mode === 'append' && before)) {
    throw new Error(`Rows of ${table.name} cannot be changed on a device`);
  }
  const allowed =
    access.isAdmin || (access.can('work') && table.workerMay?.(row, before, tx.memberId));
  if (!allowed) throw new Refusal(t('common.error.adminOnly'), { code: 'role' });

  const feature = table.feature?.(row, before);
  if (feature && !access.has(feature)) throw planRefusal(feature);

  const refusal = await limitRefusal(tx, access, table, row, before);
  if (refusal) throw refusal;
}

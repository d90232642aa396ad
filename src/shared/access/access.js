import { PLANS, planHas } from '#invoicing/plans.js';
import { PlanRefusal } from '../../../lib/errors';
import { t } from '../../i18n';

/** What each role may open. Anything not listed is refused. */
const CAPABILITIES = {
  admin: ['work', 'manageProjects', 'money', 'team', 'settings'],
  field: ['work'],
};

export const planRefusal = (need) => new PlanRefusal(need, t(`plans.need.${need}`));

/** The last known plan and role, as plain data. */
export const readStanding = (reader) =>
  reader.first(
    `select w.name as workspaceName, w.currency, w.plan, m.role, m.status, m.name, m.email,
       exists (select 1 from {store_values} where name = 'overSeatLimit' and value = 'true') as overSeatLimit
     from {workspaces} w, {members} m where w.id = ? and m.id = ?`,
    [reader.workspaceId, reader.memberId],
  );

export function accessOf(standing, membership) {
  const { plan, role, status } = standing;
  const capabilities = (status === 'active' && CAPABILITIES[role]) || [];
  return {
    ...standing,
    overSeatLimit: Boolean(standing.overSeatLimit),
    limits: PLANS[plan],
    isAdmin: status === 'active' && role === 'admin',
    syncs: planHas(plan, 'sync') && membership.userId !== null,
    /** Whether the role may; see CAPABILITIES. */
    can: (capability) => capabilities.includes(capability),
    /** Whether the plan includes it; see the plan table. */
    has: (feature) => planHas(plan, feature),
  };
}

export const readAccess = async (reader) => accessOf(await readStanding(reader), reader.membership);

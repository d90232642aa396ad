import { PLAN_IDS } from '#invoicing/plans.js';
import { cents, id, instant, name, oneOf, required, serverOwned, text } from '../columns';

export const workspaceTables = {
  workspaces: {
    audience: 'all',
    columns: {
      name: required(name),
      currency: required(text(3)),
      plan: serverOwned(oneOf(...PLAN_IDS)),
      planChangedAt: serverOwned(instant),
    },
    label: (workspace) => workspace.name,
  },

  // An open invitation is a member whose status is `invited`.
  members: {
    audience: 'self',
    mode: 'server',
    columns: {
      userId: id,
      email: text(320),
      name,
      role: oneOf('admin', 'field'),
      status: oneOf('invited', 'active', 'removed'),
      invitedAt: instant,
      inviteCode: text(11),
      inviteExpiresAt: instant,
      joinedAt: instant,
      lastSyncAt: instant,
    },
    // Why this device's last try at mailing the invitation failed.
    local: { mailProblem: text(500) },
    search: (member) => [member.name, member.email],
  },

  // The actor and time are `createdBy` and `createdAt`; a client's own act has no author.
  activity_entries: {
    audience: 'admin',
    mode: 'server',
    columns: { action: text(40), entityType: text(40), entityId: id, label: name, amount: cents },
    indexes: ['(createdAt)', '(createdBy, createdAt)'],
  },

  store_values: {
    sql: ['create table if not exists {store_values} (name text primary key, value text not null)'],
  },
};

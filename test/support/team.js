import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import { callForMembers } from '../../src/features/team/api';
import { setAssignments } from '../../src/features/team/assignments';
import { joinWorkspace } from '../../src/features/team/membership';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newAccount, sql } from './accounts';
import { nodeDevice } from './device';
import { supabaseStatus } from './localSupabase';

/** Invites one address to the owner's workspace, with no e-mail. Resolves to the member's row. */
export async function invite(owner, email, role = 'field') {
  const args = { p_people: [{ email }], p_role: role };
  return (await callForMembers(owner.store, 'invite_members', args))[0];
}

/**
 * A new account that has joined the workspace of `owner`, on a device of its own, with both devices
 * synced. It has the shape of `newOwner`'s result: `{ login, user, supabase, device, store }`.
 */
export async function newWorker(
  owner,
  { projectIds = [], role = 'field', name = 'Lee Park', login, fetch, ...parts } = {},
) {
  const account = await newAccount({ login, fetch });
  const { id: memberId, inviteCode: code } = await invite(owner, account.login.email, role);
  await setAssignments(
    owner.store,
    projectIds.map((projectId) => ({ projectId, memberId, assigned: true })),
  );
  const device = await nodeDevice({ supabase: account.supabase, ...parts });
  const store = await joinWorkspace(device, { code, name });
  await syncOnce(owner.store);
  await syncOnce(store);
  return { ...account, device, store };
}

/**
 * Starts `calls` while the workspace's lock is held, and frees it once two of them wait for it, so
 * that they truly overlap. Resolves as `Promise.allSettled` does.
 */
export async function atOnce(workspaceId, calls) {
  const holder = new Client(supabaseStatus().DB_URL);
  await holder.connect();
  await holder.query('begin');
  const { rows } = await holder.query(
    'select pg_backend_pid() as pid, private.lock_workspace($1)',
    [workspaceId],
  );
  const results = Promise.allSettled(calls.map((call) => call()));
  // The first in line waits for the holder, and the next for the first.
  const secondInLine = `select from pg_stat_activity first, pg_stat_activity second
    where $1 = any (pg_blocking_pids(first.pid)) and first.pid = any (pg_blocking_pids(second.pid))`;
  while (!(await sql(secondInLine, [rows[0].pid])).length) await setTimeout(20);
  await holder.end();
  return results;
}

import { randomUUID } from 'node:crypto';
import { createClient } from '@supabase/supabase-js';
import { Client } from 'pg';
import WebSocket from 'ws';
import { createWorkspace } from '../../src/features/workspaces/api';
import { billingFor } from '../../src/features/plans/billing';
import { nodeDevice } from './device';
import { supabaseStatus } from './localSupabase';

export const randomLogin = () => ({
  email: `${randomUUID().slice(0, 13)}@example.com`,
  password: randomUUID(),
});

/** A signed-out client. `fetch` lets a test drop or delay its requests. */
export const newClient = ({ key = supabaseStatus().ANON_KEY, fetch } = {}) =>
  createClient(supabaseStatus().API_URL, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    realtime: { transport: WebSocket },
    global: { fetch },
  });

export const operatorClient = () => newClient({ key: supabaseStatus().SERVICE_ROLE_KEY });

export const setPlan = (workspaceId, plan) =>
  operatorClient()
    .rpc('set_workspace_plan', { p_workspace_id: workspaceId, p_plan: plan })
    .throwOnError();

/** Runs SQL as the database's owner and resolves to the rows. */
export async function sql(text, values) {
  const client = new Client(supabaseStatus().DB_URL);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A new throwaway account, signed in. */
export async function newAccount({ login = randomLogin(), fetch } = {}) {
  const supabase = newClient({ fetch });
  const { data, error } = await supabase.auth.signUp(login);
  if (error) throw error;
  return { login, supabase, user: data.user };
}

/** A new account with its own workspace on `plan`, open on a device of its own. */
export async function newOwner({
  plan = 'professional',
  name = 'Summit Roofing',
  taxRate = '0',
  login,
  fetch,
  ...parts
} = {}) {
  const account = await newAccount({ login, fetch });
  const device = await nodeDevice({ supabase: account.supabase, ...parts });
  const store = await createWorkspace(device, account.user, {
    name,
    currency: 'USD',
    taxRate,
    ownerName: 'Sam Ortiz',
  });
  await setPlan(store.workspaceId, plan);
  await billingFor(store).getPlan();
  return { ...account, device, store };
}

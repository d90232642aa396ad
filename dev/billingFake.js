// Sells plans for nothing, through a function that only dev/seed.sql creates. Set
// `globalThis.fakeBilling` to 'cancel', 'failure' or 'slow' to try those outcomes.
import { Refusal } from '../lib/errors';
import { callRpc } from '../src/shared/server/callServer';

async function outcome() {
  if (globalThis.fakeBilling === 'slow') await new Promise(() => undefined);
  if (globalThis.fakeBilling === 'failure')
    throw new Refusal('The store could not complete the purchase.');
  return globalThis.fakeBilling;
}

export const storeAdapter = {
  async purchase(store, plan) {
    if ((await outcome()) === 'cancel') return;
    await callRpc(store.supabase, 'dev_choose_plan', {
      p_workspace_id: store.workspaceId,
      p_plan: plan,
    });
  },
  restore: outcome,
};

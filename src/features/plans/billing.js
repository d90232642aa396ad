import { callRpc } from '../../shared/server/callServer';
import { adoptPlan } from '../../shared/sync/place';
import { inTurn } from '../../shared/sync/syncOnce';
import { storeAdapter } from './storeAdapter';

/**
 * The billing interface. The plan is the server's: an adapter only makes the sale, and the plan is
 * then read back. Any failure leaves the last known plan in place.
 */
export function billingFor(store, adapter = storeAdapter) {
  const lastKnown = async () => (await store.get('workspaces', store.workspaceId)).plan;

  async function fetchPlan() {
    const { plan } = await callRpc(store.supabase, 'workspace_plan', {
      p_workspace_id: store.workspaceId,
    });
    await store.transaction((tx) => adoptPlan(tx, plan));
    return plan;
  }

  const getPlan = () => (store.membership.userId === null ? lastKnown() : inTurn(store, fetchPlan));

  return {
    getPlan,
    purchase: (plan) => adapter.purchase(store, plan).then(getPlan),
    restore: () => adapter.restore(store).then(getPlan),
    onChange: (listener) =>
      store.subscribe((written) => written.has('workspaces') && lastKnown().then(listener)),
  };
}

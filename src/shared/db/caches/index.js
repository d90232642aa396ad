// A cache holds results that lists and reports read. It is brought up to date at the end of each
// transaction, whether a user or a pull made the change.
import { refreshAccounts } from './accounts';

const deferred = new WeakSet();

/**
 * Leaves this transaction's changes for the next one to settle, so that a pull of many pages does
 * the work once. Until then a document that has just arrived has a null `status`.
 */
export const deferCaches = (tx) => deferred.add(tx);

export async function refreshCaches(tx) {
  if (!deferred.has(tx)) await refreshAccounts(tx);
}

/** Settles what `deferCaches` left. */
export const settleDeferred = (store) => store.transaction(() => undefined);

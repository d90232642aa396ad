// A cache holds results that lists and reports read. It is brought up to date at the end of each
// transaction, whether a user or a pull made the change.
import { refreshAccounts } from './accounts';

const NEXT_DEFERRED = 'select clientId from {deferred_accounts} order by clientId limit 20';

const deferring = new WeakSet();

/**
 * Leaves this transaction's changes for `settleDeferred`, so that a pull of many pages does the
 * work once. Until then a document that has just arrived has a null `status`.
 */
export const deferCaches = (tx) => deferring.add(tx);

export function refreshCaches(tx) {
  if (!deferring.has(tx)) return refreshAccounts(tx);
  return tx.exec(
    `insert or ignore into {deferred_accounts} select clientId from {stale_accounts};
     delete from {stale_accounts}`,
  );
}

/** Settles what `deferCaches` left, in short transactions so that a user's save is not held up. */
export async function settleDeferred(store) {
  while (await store.first(NEXT_DEFERRED)) {
    await store.transaction((tx) =>
      tx.exec(
        `insert into {stale_accounts} ${NEXT_DEFERRED};
         delete from {deferred_accounts} where clientId in (${NEXT_DEFERRED})`,
      ),
    );
  }
}

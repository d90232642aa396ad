import { dayOf } from '#invoicing/dates.js';
import { refreshCaches } from './caches';
import { migrate } from './migrate';
import { scoped } from './scope';
import { writerOn } from './write';

/** Opens one account's copy of one workspace. Every feature's `api.js` takes this. */
export async function openStore(device, membership) {
  const { db, now, ...parts } = device;
  const listeners = new Set();
  const context = {
    ...parts,
    membership,
    workspaceId: membership.workspaceId,
    memberId: membership.memberId,
    /** How far the server's clock is ahead of this device's. Sync keeps it. */
    clock: { offsetMs: 0, deviceNow: now },
    now: () => new Date(now() + context.clock.offsetMs).toISOString(),
    today: () => dayOf(context.now()),
  };

  /** All or nothing, with no checks and no outbox: for sync and for what stays on the device. */
  async function transaction(work) {
    const written = new Set();
    const result = await db.transaction(async (queries) => {
      const tx = { ...context, ...scoped(queries, membership, { written }) };
      const outcome = await work(tx);
      await refreshCaches(tx);
      return outcome;
    });
    if (written.size) for (const listener of listeners) listener(written);
    return result;
  }

  function view(seen, queries = db) {
    const { all, first, rows, get, getValue } = scoped(queries, membership, seen);
    return {
      ...context,
      all,
      first,
      rows,
      get,
      getValue,
      transaction,
      setValue: (name, value) => transaction((tx) => tx.setValue(name, value)),

      /** The one way to change synced rows; see `write.js`. */
      write: (work) => transaction(async (tx) => work(await writerOn(tx))),

      /** Calls `listener` with the names of the tables that each commit changed. */
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },

      /**
       * The same store for one run of a query. It adds each table that it reads to the set
       * `tableNames`, and drops its queued reads once `signal` is aborted.
       */
      trackReads: (tableNames, signal) => view({ read: tableNames }, db.bindAbortSignal(signal)),
    };
  }

  const store = view();
  await db.transaction((queries) => migrate(scoped(queries, membership), membership.key));
  context.clock.offsetMs = (await store.getValue('clockOffsetMs')) ?? 0;
  return store;
}

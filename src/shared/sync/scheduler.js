// Decides when rows and files move. Each has its own backoff, so an upload never holds up a row.
import { Refusal } from '../../../lib/errors';
import { readAccess } from '../access/access';
import { settleDeferred } from '../db/caches';
import { fetchLetterhead } from '../media/downloads';
import { uploadPending } from '../media/uploadPending';
import { lastSendable } from './outbox';
import { readPlace } from './place';
import { FULL_PACE, SLOW_PACE } from './pull';
import { repeater } from './repeater';
import { whileSignedIn } from './signedIn';
import { syncOnce } from './syncOnce';

const POLL_MS = 30_000;
// On Free a poll only learns of an upgrade, or of work that was queued before a downgrade.
const POLL_WITHOUT_SYNC_MS = 300_000;
const AFTER_WRITE_MS = 400;

/**
 * Keeps `store` in sync until `stop`. `report` is given changes to `{ online, metered, syncing,
 * progress, failure }`; `progress` is the fraction done of a pull of many pages, and otherwise null.
 */
export function startScheduler(store, { report, renewSession }) {
  const controller = new AbortController();
  const { signal } = controller;
  let network = { online: true, metered: false };
  let inFront = true;
  let pace = FULL_PACE;

  const files = repeater(async () => {
    const options = { signal, isMetered: () => network.metered };
    await whileSignedIn(store, renewSession, () =>
      fetchLetterhead(store).finally(() => uploadPending(store, options)),
    );
  }, signal);

  const rows = repeater(async () => {
    report({ syncing: true });
    try {
      await syncOnce(store, { pace, renewSession, onProgress: (progress) => report({ progress }) });
    } catch (failure) {
      if (failure.code === 'timeout') pace = SLOW_PACE;
      if (!(failure instanceof Refusal) && !signal.aborted) console.error(failure);
      report({ syncing: false, progress: null, failure });
      throw failure;
    }
    pace = FULL_PACE;
    report({ syncing: false, progress: null, failure: null });
    files.nudge(0);
    const { syncs } = await readAccess(store);
    return inFront && syncs ? POLL_MS : POLL_WITHOUT_SYNC_MS;
  }, signal);

  async function syncIfNeeded() {
    const access = await readAccess(store);
    const newPlan = access.plan !== (await readPlace(store)).plan;
    if (newPlan || (await lastSendable(store, access))) rows.soon(AFTER_WRITE_MS);
  }

  const unsubscribe = store.subscribe((written) => {
    // Counting a failed attempt also writes the outbox, and must not cut the backoff short.
    const saved = written.has('outbox') && !written.has('sync_values');
    if (saved || written.has('workspaces')) syncIfNeeded().catch(console.warn);
    if (['files', 'outbox', 'store_values'].some((name) => written.has(name))) {
      files.nudge(AFTER_WRITE_MS);
    }
  });

  // The app may have been closed in the middle of a pull.
  settleDeferred(store).catch(console.warn);

  function syncNow() {
    files.resetBackoff();
    files.now();
    rows.resetBackoff();
    return rows.now();
  }

  return {
    syncNow,
    setNetwork(found) {
      const isReconnect = found.online && !network.online;
      network = found;
      report(isReconnect ? { ...found, failure: null } : found);
      if (found.online) syncNow();
    },
    setInFront(found) {
      inFront = found;
      // On the way out too, while the system still lets the app run.
      syncNow();
    },
    stop() {
      unsubscribe();
      controller.abort();
    },
  };
}

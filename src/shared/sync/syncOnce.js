import { readAccess } from '../access/access';
import { settleDeferred } from '../db/caches';
import { takeOverNumbering } from '../db/numbering';
import { callFunction } from '../server/callServer';
import { settleContested } from './notices';
import { lastSendable } from './outbox';
import { adoptRemoval } from './place';
import { pull } from './pull';
import { push } from './push';
import { whileSignedIn } from './signedIn';
import { deviceIdOf, syncValues } from './syncValues';

// A pull can call for another round: it brought an upgrade, or what a refused save was waiting for.
const MOST_ROUNDS = 5;

const lastRuns = new WeakMap();

export const hasServer = (store) => Boolean(store.supabase) && store.membership.userId !== null;

/** Runs `work` once this store's earlier turns have ended, so that no older reply lands after it. */
export function inTurn({ membership }, work) {
  const running = Promise.allSettled([lastRuns.get(membership)]).then(work);
  lastRuns.set(membership, running);
  return running;
}

/** Closes a complete pull. Resolves to whether more is waiting to go up. */
async function finishRound(tx, { unnumbered }) {
  await settleContested(tx);
  await syncValues(tx).setValue('lastSyncAt', tx.now());
  const access = await readAccess(tx);
  if (await lastSendable(tx, access)) return true;
  if (!access.syncs && !unnumbered && (await tx.getValue('numbersFromServer'))) {
    // The downgrade is complete: what is left goes up with the next upgrade, numbers and all.
    await tx.run('update {outbox} set madeOnFree = 1 where not madeOnFree');
    await takeOverNumbering(tx);
  }
  return false;
}

async function exchange(store, options) {
  const deviceId = await deviceIdOf(store);
  let unnumbered = false;
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    // Read before the push, so that all that was queued under an earlier plan has gone up by then.
    const { plan: knownPlan } = await readAccess(store);
    unnumbered = (await push(store, deviceId)) || unnumbered;
    // Rows still arrive while the numbering function is down.
    const [numbering] = await Promise.allSettled([
      unnumbered && callFunction(store.supabase, 'numbers', { workspaceId: store.workspaceId }),
    ]);
    const standing = await pull(store, { ...options, deviceId, knownPlan });
    await settleDeferred(store);
    const more = await store.transaction((tx) => finishRound(tx, standing));
    unnumbered = standing.unnumbered;
    if (numbering.reason && unnumbered) throw numbering.reason;
    if (!more && !unnumbered) return;
  }
}

async function run(store, { renewSession, ...options }) {
  try {
    await whileSignedIn(store, renewSession, () => exchange(store, options));
  } catch (error) {
    if (error.code === 'removed') return adoptRemoval(store);
    // Settles the totals of whatever pages did arrive.
    await settleDeferred(store);
    throw error;
  }
}

/**
 * Pushes, has documents numbered, and pulls. Rejects with a refusal if the server could not be
 * reached; a refused save is no failure.
 * Options: `pace`, `onProgress(fraction)` and `renewSession()`.
 */
export async function syncOnce(store, options = {}) {
  if (hasServer(store)) await inTurn(store, () => run(store, options));
}

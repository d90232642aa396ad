import { deferCaches } from '../db/caches';
import { callRpc } from '../server/callServer';
import { correctClock } from './clock';
import { noteContested } from './notices';
import { pageReader } from './pageReader';
import { adoptStanding, readPlace, sameView, savePlace } from './place';
import { markDeparted, sweep } from './purge';
import { storePage } from './storePage';

export const FULL_PACE = { pageRows: 2000, lanes: 5 };
/** For a connection on which the full pace has timed out. */
export const SLOW_PACE = { pageRows: 200, lanes: 1 };

async function advance(tx, { until, lost }) {
  const { mark, told } = await readPlace(tx);
  if (until <= mark) return;
  for (const edit of lost) if (edit.revision > told) await noteContested(tx, edit);
  await savePlace(tx, { mark: until, told: Math.max(told, until) });
}

/**
 * Reads all that follows the mark or, with `projects`, the whole history of those. Resolves to the
 * server's standing, or to null if the member's view changed on the way and the walk must restart.
 */
async function walk(store, { deviceId, knownPlan, pace = FULL_PACE, onProgress }, projects) {
  const ask = (range) =>
    callRpc(store.supabase, 'pull_changes', {
      p_workspace_id: store.workspaceId,
      p_device_id: deviceId,
      p_projects: projects,
      ...range,
    });

  const keep = (replies) =>
    store.transaction(async (tx) => {
      const paged = first.pages.length > 0;
      if (paged) deferCaches(tx);
      if (paged || !projects) await savePlace(tx, { paged });
      for (const reply of replies) {
        if (!projects) await advance(tx, reply);
        await storePage(tx, reply.tables);
        if (reply.departed.length) await markDeparted(tx, reply.departed);
      }
    });

  const before = await readPlace(store);
  const after = projects ? 0 : before.mark;
  const askedAt = store.clock.deviceNow();
  const first = await ask({ p_after: after, p_page_rows: pace.pageRows, p_known_plan: knownPlan });
  await correctClock(store, askedAt, first.now);
  const place = await adoptStanding(store, first.standing);
  if (projects ? !sameView(place, before) : place.mark !== after) return null;

  const nextPages = pageReader(ask, after, first.pages, pace.lanes);
  if (first.pages.length) {
    onProgress?.(0);
    // Also on Free, where a new device has yet to see the numbers given before the downgrade.
    await store.setValue('numbersFromServer', true);
  }
  if (first.standing.head > after) await keep([first]);
  for (let done = 0; done < first.pages.length;) {
    const replies = await nextPages();
    if (!replies.every((reply) => sameView(reply.standing, place))) return null;
    await keep(replies);
    done += replies.length;
    onProgress?.(done / first.pages.length);
  }
  if (projects) await store.transaction((tx) => savePlace(tx, { owed: [] }));
  return first.standing;
}

/** Brings this device up to date. Resolves to the server's standing. */
export async function pull(store, options) {
  for (;;) {
    const standing = await walk(store, options);
    const { owed, projects } = await readPlace(store);
    if (!standing || (owed.length && !(await walk(store, options, owed)))) continue;
    if (projects) await sweep(store, projects);
    return standing;
  }
}

import { deferCaches } from '../db/caches';
import { callRpc } from '../server/callServer';
import { correctClock } from './clock';
import { noteContested } from './notices';
import { adoptStanding, readPlace, sameView, savePlace } from './place';
import { finishPurge, purgeEvidence } from './purge';
import { storePage } from './storePage';

export const FULL_PACE = { pageRows: 2000, lanes: 4 };
/** For a connection on which the full pace has timed out. */
export const SLOW_PACE = { pageRows: 200, lanes: 1 };

/** Keeps up to `lanes` pages on their way, and hands out their replies in order. */
function pageReader(ask, after, pages, lanes) {
  const coming = [];
  let asked = 0;
  function fill() {
    for (; coming.length < lanes && asked < pages.length; asked += 1) {
      const { until, tables } = pages[asked];
      const range = { p_after: pages[asked - 1]?.until ?? after, p_until: until, p_tables: tables };
      coming.push(Promise.allSettled([ask(range)]));
    }
  }
  fill();
  return async () => {
    const [{ value, reason }] = await coming.shift();
    if (reason) throw reason;
    fill();
    return value;
  };
}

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

  async function keep(reply) {
    const paths = await store.transaction(async (tx) => {
      if (first.pages.length) deferCaches(tx);
      if (!projects) await advance(tx, reply);
      await storePage(tx, reply.tables);
      return reply.departed.length > 0 && purgeEvidence(tx, reply.departed);
    });
    if (paths) await finishPurge(store, paths);
  }

  const before = await readPlace(store);
  const after = projects ? 0 : before.mark;
  const askedAt = store.clock.deviceNow();
  const first = await ask({ p_after: after, p_page_rows: pace.pageRows, p_known_plan: knownPlan });
  await correctClock(store, askedAt, first.now);
  const place = await adoptStanding(store, first.standing);
  if (projects ? !sameView(place, before) : place.mark !== after) return null;

  // Also on Free, where a new device has yet to see the numbers given before the downgrade.
  if (first.pages.length) await store.setValue('numbersFromServer', true);
  const nextPage = pageReader(ask, after, first.pages, pace.lanes);
  if (first.standing.head > after) await keep(first);
  for (let done = 0; done < first.pages.length; done += 1) {
    onProgress?.(done / first.pages.length);
    const reply = await nextPage();
    if (!sameView(reply.standing, place)) return null;
    await keep(reply);
  }
  if (projects) await store.transaction((tx) => savePlace(tx, { owed: [] }));
  return first.standing;
}

/** Brings this device up to date. Resolves to the server's standing. */
export async function pull(store, options) {
  for (;;) {
    const standing = await walk(store, options);
    const { owed } = await readPlace(store);
    if (standing && (!owed.length || (await walk(store, options, owed)))) return standing;
  }
}

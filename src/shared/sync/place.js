// This device's place in the server's history, and how it follows a change of role, projects or plan.
//
//   mark      every visible row up to this revision is stored here, but for those of `owed`
//   told      lost edits up to this revision have been reported; unlike the mark, it survives a reset
//   owed      projects that a worker has gained, whose older rows are still to come
//   paged     the last pull came in pages, so a file may be here ahead of its evidence
//   shape     the tables and columns that the mark holds for
//   role, projects, plan, overSeatLimit   as the server last gave them
import { planHas } from '#invoicing/plans.js';
import { readAccess } from '../access/access';
import { tables } from '../db/tables';
import { sameValue } from '../db/validate';
import { finishPurge, purge } from './purge';
import { releaseAll } from './refusals';
import { syncValues } from './syncValues';

const SHAPE = Object.values(tables)
  .map(({ name, columns }) => `${name}:${Object.keys(columns).length}`)
  .join();

const START = { mark: 0, told: 0, owed: [], paged: false, projects: null };

export const readPlace = async (reader) => (await syncValues(reader).getValue('place')) ?? START;

export const savePlace = async (tx, changes) =>
  syncValues(tx).setValue('place', { ...(await readPlace(tx)), ...changes });

/** Whether two standings show the same rows. */
export const sameView = (a, b) => a.role === b.role && sameValue(a.projects, b.projects);

/**
 * Stores the server's plan. While the server may hold numbers that this device lacks, new documents
 * get provisional ones, also after a downgrade.
 */
export async function adoptPlan(tx, plan) {
  if ((await readAccess(tx)).syncs && !planHas(plan, 'sync')) {
    const { seq } = await tx.first('select max(seq) as seq from {outbox}');
    await syncValues(tx).setValue('lastBeforeDowngrade', seq);
  }
  await tx.run('update {workspaces} set plan = ? where plan != ?', [plan, plan]);
  if (planHas(plan, 'sync') && !(await tx.getValue('numbersFromServer'))) {
    await tx.setValue('numbersFromServer', true);
  }
}

function placeUnder(place, { head, role, projects, plan, overSeatLimit }) {
  // A mark past the head means that the server was restored from a backup.
  const holds = role === place.role && place.shape === SHAPE && place.mark <= head;
  const mark = holds ? place.mark : 0;
  // A purge takes a file that is ahead of its evidence for one of a lost project.
  const unsure = place.paged && !sameValue(projects, place.projects);
  const lacks = (id) => unsure || place.owed.includes(id) || !place.projects.includes(id);
  const owed = mark && projects ? projects.filter(lacks) : [];
  const told = Math.min(place.told, head);
  return { ...place, mark, told, owed, projects, shape: SHAPE, role, plan, overSeatLimit };
}

/** Follows the standing that came with a reply. Resolves to the place as it is then. */
export async function adoptStanding(store, standing) {
  const before = await readPlace(store);
  const place = placeUnder(before, standing);
  if (sameValue(place, before)) return place;

  const paths = await store.transaction(async (tx) => {
    await savePlace(tx, place);
    await adoptPlan(tx, place.plan);
    await tx.setValue('overSeatLimit', place.overSeatLimit);
    await tx.run("update {members} set role = ?, status = 'active' where id = ?", [
      place.role,
      tx.memberId,
    ]);
    await releaseAll(tx);
    return place.projects && !sameView(place, before) && purge(tx, place.projects);
  });
  if (paths) await finishPurge(store, paths);
  return place;
}

/** Drops the workspace of a member who is no longer in it, all but their unsent work. */
export async function adoptRemoval(store) {
  const paths = await store.transaction(async (tx) => {
    await savePlace(tx, { mark: 0, role: null });
    await tx.run("update {members} set status = 'removed' where id = ? and status != 'removed'", [
      tx.memberId,
    ]);
    return purge(tx, null);
  });
  await finishPurge(store, paths);
}

import { Refusal } from '../../../lib/errors';
import { listProjects, readProject } from '../projects/api';
import { readPickedImage } from './images';
import { NOT_SOUGHT, awaitPlace, placeFrom } from './place';

const LAST_PROJECT = 'captureProject';

export const rememberProject = (store, id) => store.setValue(LAST_PROJECT, id);

/** The project that shots go to: the one asked for, the last one used, or the only open one. */
export async function readCaptureProject(store, wantedId) {
  const wanted = await readProject(store, wantedId);
  if (wanted) return wanted;
  const last = await readProject(store, await store.getValue(LAST_PROJECT));
  if (last && last.status !== 'archived') return last;
  const open = await listProjects(store, { status: 'open', limit: 2 });
  return open.length === 1 ? open[0] : null;
}

/**
 * Saves what the camera has just begun to take, and resolves to the evidence id. `exposure` is the
 * camera's `{ type, mime, taken }`. `locator` is `{ lastFix, watchFixes }`, or null on a plan
 * without coordinates.
 */
export function saveExposure(store, darkroom, { projectId, exposure, locator }) {
  const { type, mime, taken } = exposure;
  const shotAt = store.clock.deviceNow();
  const place = locator ? placeFrom(locator.lastFix, shotAt) : NOT_SOUGHT;
  async function keepAt(path) {
    const { uri, width, height } = await taken;
    await store.files.keep(uri, path);
    return { width, height };
  }
  return darkroom.addShot(
    { projectId, type, mime, source: 'camera', ...place },
    keepAt,
    place ?? awaitPlace(locator.watchFixes, shotAt),
  );
}

/**
 * Imports the results of `pickImages`, calling `onSaved(id)` for each. A bad file stops no other:
 * this resolves to the reasons for those left out.
 */
export async function importPhotos(store, darkroom, { projectId, picked, onSaved }) {
  const reasons = [];
  for (const file of picked) {
    try {
      const { bytes, mime, ...size } = await readPickedImage(file);
      const facts = { projectId, type: 'photo', mime, source: 'import', ...size, ...NOT_SOUGHT };
      onSaved(await darkroom.addShot(facts, (path) => store.files.write(path, bytes)));
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'image')) throw error;
      reasons.push(error.message);
    }
  }
  return reasons;
}

/** The given shots that still exist, newest first, each with the ids of its files so far. */
export const listShots = (store, ids) =>
  store.all(
    `select e.id, e.type,
       (select id from {files} where ownerId = e.id and variant = 'original') as originalId,
       (select id from {files} where ownerId = e.id and variant = 'thumb') as thumbId
     from json_each(?) shot join {evidence} e on e.id = shot.value
     where e.deletedAt is null order by shot.key desc`,
    [JSON.stringify(ids)],
  );

/** The ids of the evidence that this device still has work to do on, leaving out what is deleted. */
export async function listUnfinished(store) {
  const jobs = await store.all(
    `select evidenceId from {darkroom} left join {evidence} e on e.id = evidenceId
     where e.deletedAt is null`,
  );
  return jobs.map(({ evidenceId }) => evidenceId);
}

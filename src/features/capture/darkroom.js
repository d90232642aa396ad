import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { messageOf } from '../../shared/feedback/feedback';
import { fileOf } from '../../shared/media/localFiles';
import { localPathOf } from '../../shared/media/openFile';
import { drawClip, drawStills, measureVideo, saveCopies } from './copies';
import { announceShot, commitShot, newShot, originalPathOf, recoverShot, sealShot } from './shots';

/** A job that the app has died in this often waits for the user, or it would crash every launch. */
const MAX_ATTEMPTS = 3;

const interruption = () => new Refusal(t('capture.failure.interrupted'));

const STILLS = { variant: 'print', draw: drawStills };
const CLIP = { variant: 'stamped', draw: drawClip };

/**
 * Takes each shot through saving, sealing and stamping, with its progress in the `darkroom` table.
 * `tools` is described in copies.js.
 */
export function openDarkroom(store, tools) {
  const failures = createStore(() => ({}));
  const running = new Map();
  // One picture is in memory at a time. Clips have their own line, so that none holds up a photo.
  const lines = new Map();
  let paused = false;

  function checkNotPaused() {
    if (paused) throw interruption();
  }

  function inLine(step, work) {
    const result = Promise.resolve(lines.get(step)).then(work);
    lines.set(step, Promise.allSettled([result]));
    return result;
  }

  const run = (sql, id) => store.transaction((tx) => tx.run(sql, [id]));
  const finish = (id) => run('delete from {darkroom} where evidenceId = ?', id);

  async function make(id, { draw }) {
    checkNotPaused();
    const evidence = await store.get('evidence', id);
    const path = await localPathOf(store, await fileOf(store, id, 'original'));
    const job = await store.transaction((tx) =>
      tx.first(
        `insert into {darkroom} (evidenceId, id, attempts) values (?, ?, 1)
         on conflict do update set attempts = attempts + 1 returning id`,
        [id, tx.newId()],
      ),
    );
    try {
      const copies = await draw(store, tools, evidence, path);
      checkNotPaused();
      await saveCopies(store, id, job.id, copies);
    } finally {
      await run('update {darkroom} set attempts = 0 where evidenceId = ?', id);
    }
  }

  async function ensure(id, step) {
    const missing = (await store.get('evidence', id)) && !(await fileOf(store, id, step.variant));
    if (missing) await inLine(step, () => make(id, step));
  }

  // A clip that will not open is sealed all the same; stamping it then reports the failure.
  const measureClip = (path) =>
    measureVideo(store, tools, path).catch((error) => console.warn('Clip not measured', error));

  function fail(id, error) {
    // Closing the workspace pauses the queue and aborts its running job, which is expected.
    if (!paused && !(error instanceof Refusal)) console.warn('Evidence not stamped', error);
    failures.setState({ [id]: { message: messageOf(error), code: error.code } });
  }

  const sealLeftover = (id) =>
    inLine(STILLS, () => recoverShot(store, id).then(() => sealShot(store, id, { measureClip })));

  function develop(id, seal = sealLeftover) {
    if (running.has(id)) return running.get(id);
    if (failures.getState()[id]) failures.setState(({ [id]: _, ...others }) => others, true);

    const stills = seal(id).then(() => ensure(id, STILLS));
    const all = stills
      .then(() => ensure(id, CLIP))
      .catch((error) => {
        // Trying again here cannot help, so the job ends and a capable device takes over.
        if (error.code !== 'cannotEncode') throw error;
        fail(id, error);
      })
      .then(() => finish(id))
      .catch((error) => fail(id, error))
      .finally(() => running.delete(id));
    running.set(id, { stills, all });
    return { stills, all };
  }

  return {
    /** A zustand store of `{ [evidenceId]: { message, code } }` for work that has failed. */
    failures,

    /**
     * Saves a shot and resolves to its id once the original and its row are safe; the rest follows
     * by itself. `keepAt(path)` stores the original and resolves to its size columns, if known.
     * `place` promises the location when `facts` has none yet.
     */
    async addShot(facts, keepAt, place) {
      const shot = newShot(store, facts);
      const kept = announceShot(store, shot).then(() => keepAt(originalPathOf(store, shot)));
      const saved = kept.then((size) => commitShot(store, { ...shot, ...size }));
      develop(shot.id, () =>
        kept.then(
          () => saved.then(() => sealShot(store, shot.id, { place, measureClip })),
          // The caller hears of this failure; all that is left here is to tidy up.
          () => store.files.remove(originalPathOf(store, shot)),
        ),
      );
      await saved;
      return shot.id;
    },

    /** Makes whichever copies are missing. It never rejects: see `failures`. */
    ensureCopies: (id) => develop(id).all,

    /** Resolves to the `files` row of the print copy, waiting for it or making it if need be. */
    async printCopyOf(id) {
      if (!(await fileOf(store, id, 'print'))) await develop(id).stills;
      return fileOf(store, id, 'print');
    },

    /** Stops stamping when the workspace closes, so that its next darkroom works alone. */
    pause() {
      paused = true;
    },

    /** Takes up all unfinished work. `insist` includes jobs that the app keeps dying in. */
    async resume({ insist = false } = {}) {
      paused = false;
      const jobs = await store.all('select evidenceId, attempts from {darkroom} order by rowid');
      await Promise.all(
        jobs.map(({ evidenceId, attempts }) =>
          insist || attempts < MAX_ATTEMPTS || running.has(evidenceId)
            ? develop(evidenceId).all
            : fail(evidenceId, interruption()),
        ),
      );
    },
  };
}

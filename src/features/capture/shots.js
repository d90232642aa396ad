// A shot's way from the shutter to a sealed row. Each step can be repeated, and leaves enough behind
// for the next to run after a restart.
import { derivedId } from '../../shared/db/ids';
import { pathOf } from '../../shared/media/localFiles';
import { readImageHeader } from './imageHeader';
import { UNAVAILABLE } from './place';

const originalIdOf = (evidenceId) => derivedId(evidenceId, 'original');

export const originalPathOf = (store, { id, mime }) =>
  pathOf(store, { id: originalIdOf(id), mime });

/** What is known when the shutter is pressed: `facts` are evidence columns and the file's `mime`. */
export function newShot(store, facts) {
  const capturedAt = store.now();
  const utcOffsetMinutes = 0 - new Date(capturedAt).getTimezoneOffset();
  return { ...facts, id: store.newId(), capturedAt, utcOffsetMinutes };
}

/** Notes the shot before its file exists, so that no kept file is ever without an owner. */
export const announceShot = (store, shot) =>
  store.transaction((tx) =>
    tx.run('insert into {darkroom} (evidenceId, id, shot) values (?, ?, ?)', [
      shot.id,
      tx.newId(),
      JSON.stringify(shot),
    ]),
  );

/** Writes the rows of a shot whose original is in place. They stay off the outbox until sealed. */
export async function commitShot(store, shot) {
  const { mime, ...evidence } = shot;
  const localPath = originalPathOf(store, shot);
  const bytes = await store.files.size(localPath);
  await store.write(async (tx) => {
    await tx.insert('evidence', evidence);
    await tx.insert('files', {
      ...{ mime, bytes, localPath },
      id: originalIdOf(shot.id),
      ownerTable: 'evidence',
      ownerId: shot.id,
      variant: 'original',
      syncState: 'local',
    });
    await tx.run('update {darkroom} set shot = null where evidenceId = ?', [shot.id]);
  });
}

/** Commits an announced shot that was cut short after its original had been kept. */
export async function recoverShot(store, id) {
  const job = await store.first('select shot from {darkroom} where evidenceId = ?', [id]);
  const shot = job?.shot && JSON.parse(job.shot);
  if (!shot) return;
  const path = originalPathOf(store, shot);
  await ((await store.files.exists(path)) ? commitShot(store, shot) : store.files.remove(path));
}

async function examine(store, path) {
  const bytes = await store.files.read(path);
  const { width, height } = readImageHeader(bytes);
  return { width, height, sha256: await store.sha256(bytes) };
}

/**
 * Records the original's hash and the place, which fixes both for good and releases the rows to
 * sync. `place` may be a promise. `measureClip(path)` resolves to a video's size columns.
 */
export async function sealShot(store, id, { place, measureClip }) {
  const evidence = await store.get('evidence', id);
  if (!evidence || evidence.sha256) return;
  const original = await store.get('files', originalIdOf(id));
  const { sha256, ...photoSize } = await examine(store, original.localPath);
  const size = evidence.type === 'video' ? await measureClip(original.localPath) : photoSize;
  const found = evidence.locationState ? null : await (place ?? UNAVAILABLE);

  await store.write(async (tx) => {
    if ((await tx.get('evidence', id)).sha256) return;
    const { width, height } = await tx.update('evidence', id, { ...size, ...found, sha256 });
    await tx.update('files', original.id, { width, height, sha256 });
  });
}

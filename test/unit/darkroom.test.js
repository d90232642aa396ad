import path from 'node:path';
import { listUnfinished, saveExposure } from '../../src/features/capture/api';
import { openDarkroom } from '../../src/features/capture/darkroom';
import { mediaFolder } from '../../src/shared/db/memberships';
import { openStore } from '../../src/shared/db/store';
import { messageOf } from '../../src/shared/feedback/feedback';
import { bytesOf, newDarkroom, plainPicture, variantsOf } from '../support/darkroom';
import { nodeDevice, setLocalPlan, sha256 } from '../support/device';
import { nodeFiles } from '../support/files';
import { scratchFolder } from '../support/scratch';
import { renderImage } from '../support/skia';
import { openNodeSqlite } from '../support/sqlite';

const ALL = ['original', 'print', 'stamped', 'thumb'];
const DISK_FULL = 'This device is out of storage. Free some space, then try again.';

const noSpace = () => new Error('ENOSPC: no space left on device');
const never = () => new Promise(() => undefined);
const filesOnDisk = (store) => store.files.list(mediaFolder(store.membership));

let jpeg;
beforeAll(async () => {
  jpeg = await plainPicture('gray').jpeg().toBuffer();
  jest.spyOn(console, 'warn').mockImplementation();
});

/** A device that stops dead before its lasting change number `life.changes`, once that is set. */
function mortalDevice() {
  const folder = scratchFolder();
  const sqlite = openNodeSqlite(path.join(folder, 'ridgebook.db'));
  const files = nodeFiles(folder);
  const life = { changes: Infinity };
  const death = new Promise((resolve) => (life.end = resolve)).then(sqlite.close);
  const mortal =
    (change) =>
    (...args) => {
      if ((life.changes -= 1) > 0) return change(...args);
      life.end();
      return never();
    };
  const exec = (sql) => (sql === 'commit' ? mortal(sqlite.exec) : sqlite.exec)(sql);
  const parts = {
    folder,
    sqlite: { ...sqlite, exec },
    files: { ...files, keep: mortal(files.keep), write: mortal(files.write) },
  };
  return { parts, life, death };
}

test('dying at any step loses no kept shot and leaves nothing behind', async () => {
  const outcomes = [];
  for (let changes = 1, survived = false; !survived; changes += 1) {
    const { parts, life, death } = mortalDevice();
    const before = await newDarkroom(parts);
    life.changes = changes;
    const work = before.shoot(jpeg).then(before.darkroom.ensureCopies);
    survived = await Promise.race([work.then(() => true), death.then(() => false)]);

    const device = await nodeDevice({ folder: parts.folder });
    const store = await openStore(device, before.store.membership);
    await openDarkroom(store, { renderImage }).resume();

    const shots = await store.all('select id, sha256, width, height from {evidence}');
    const { queued } = await store.first(
      "select count(*) as queued from {outbox} where entity in ('evidence', 'files')",
    );
    outcomes.push([shots.length, queued, (await filesOnDisk(store)).length]);
    expect(await listUnfinished(store)).toEqual([]);
    for (const { id, ...shot } of shots) {
      expect(shot).toEqual({ sha256: await sha256(jpeg), width: 320, height: 240 });
      expect(await variantsOf(store, id)).toEqual(ALL);
      expect(jpeg.equals(await bytesOf(store, id, 'original'))).toBe(true);
    }
  }
  // The first two changes come before the camera has handed the photo over.
  const [nothing, whole] = [
    [0, 0, 0],
    [1, 5, 4],
  ];
  expect(outcomes.length).toBeGreaterThan(8);
  expect(outcomes).toEqual(outcomes.map((_, at) => (at < 2 ? nothing : whole)));
});

test('a restart seals a shot that was still waiting for its fix, for good', async () => {
  const { store, darkroom, shoot } = await newDarkroom();
  const watchFixes = jest.fn(() => jest.fn());
  const id = await shoot(jpeg, { locator: { watchFixes } });
  await openDarkroom(store, { renderImage }).resume();

  watchFixes.mock.lastCall[0].onFix({ lat: 1, lng: 2, accuracyM: 3, takenAt: Date.now() });
  await darkroom.ensureCopies(id);
  expect(await store.get('evidence', id)).toMatchObject({
    locationState: 'unavailable',
    lat: null,
  });
  expect(await variantsOf(store, id)).toEqual(ALL);
});

test('a full disk or a camera failure at the shutter is reported and leaves no row', async () => {
  const { store, darkroom, projectId, shoot } = await newDarkroom();
  jest.spyOn(store.files, 'keep').mockRejectedValueOnce(noSpace());
  expect(await shoot(jpeg).catch(messageOf)).toBe(DISK_FULL);

  const exposure = { type: 'photo', mime: 'image/jpeg', taken: Promise.reject(new Error('Busy')) };
  await expect(saveExposure(store, darkroom, { projectId, exposure })).rejects.toThrow('Busy');

  await darkroom.resume();
  expect(await store.all('select id from {evidence}')).toEqual([]);
  expect(await listUnfinished(store)).toEqual([]);
  expect(darkroom.failures.getState()).toEqual({});
});

test('a full disk while stamping keeps the original, says why, and recovers', async () => {
  const { store, darkroom, shoot } = await newDarkroom();
  const write = jest.spyOn(store.files, 'write').mockRejectedValue(noSpace());
  const id = await shoot(jpeg);
  for (let tries = 0; tries < 5; tries += 1) await darkroom.resume();
  expect(darkroom.failures.getState()[id].message).toBe(DISK_FULL);
  expect(await variantsOf(store, id)).toEqual(['original']);

  write.mockRestore();
  expect(await darkroom.printCopyOf(id)).toMatchObject({ variant: 'print', width: 320 });
  expect(darkroom.failures.getState()).toEqual({});
});

test('a cut-off photo from the camera is kept, never stamped, and holds up no other', async () => {
  const { store, darkroom, shoot } = await newDarkroom();
  const [bad, good] = [await shoot(jpeg.subarray(0, -20)), await shoot(jpeg)];
  await expect(darkroom.printCopyOf(bad)).rejects.toThrow('The original cannot be read');
  await darkroom.resume();
  expect(await variantsOf(store, bad)).toEqual(['original']);
  expect(await variantsOf(store, good)).toEqual(ALL);
});

test('a photo that has killed the app three times waits until the user asks', async () => {
  let die;
  const nextDeath = () => new Promise((resolve) => (die = resolve));
  const tools = { renderImage: () => never(die()) };
  const { store, shoot } = await newDarkroom({ tools });
  const [, id] = await Promise.all([nextDeath(), shoot(jpeg)]);
  for (let launch = 2; launch <= 3; launch += 1) {
    await Promise.race([nextDeath(), openDarkroom(store, tools).resume()]);
  }

  const darkroom = openDarkroom(store, { renderImage });
  await darkroom.resume();
  expect(darkroom.failures.getState()[id].message).toContain('interrupted');
  await darkroom.resume({ insist: true });
  expect(await variantsOf(store, id)).toEqual(ALL);
});

describe('a video', () => {
  const clip = Buffer.from('a clip');
  const readFrame = async () => ({ bytes: jpeg, width: 320, height: 240, durationMs: 4000 });

  test('gets a stamped frame where it cannot be encoded, and its copy where it can', async () => {
    const tools = { readFrame, burnStamp: async () => null };
    const { store, darkroom, shoot } = await newDarkroom({ tools });
    const id = await shoot(clip, { type: 'video' });
    await darkroom.ensureCopies(id);
    expect(await store.get('evidence', id)).toMatchObject({ width: 320, durationMs: 4000 });
    expect(await variantsOf(store, id)).toEqual(['original', 'print', 'thumb']);
    expect(darkroom.failures.getState()[id].code).toBe('cannotEncode');
    expect(await listUnfinished(store)).toEqual([]);

    const burnStamp = async () => Buffer.from('a stamped clip');
    await openDarkroom(store, { renderImage, readFrame, burnStamp }).ensureCopies(id);
    expect(await variantsOf(store, id)).toEqual(ALL);
    expect(await bytesOf(store, id, 'original')).toEqual(clip);
  });

  test('is kept when the plan lapses during the recording', async () => {
    const tools = { readFrame, burnStamp: async () => clip };
    const { store, darkroom, shoot } = await newDarkroom({ tools });
    await setLocalPlan(store, 'free');
    await expect(shoot(clip, { type: 'video' })).rejects.toThrow('comes with Professional');
    await darkroom.resume();

    await setLocalPlan(store, 'professional');
    const [id] = await listUnfinished(store);
    await darkroom.resume();
    expect(await variantsOf(store, id)).toEqual(ALL);
  });
});

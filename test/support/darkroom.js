import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { saveExposure } from '../../src/features/capture/api';
import { openDarkroom } from '../../src/features/capture/darkroom';
import { saveProject } from '../../src/features/projects/api';
import { fileOf } from '../../src/shared/media/localFiles';
import { localStore } from './device';
import { renderImage } from './skia';

export const plainPicture = (background, width = 320, height = 240) =>
  sharp({ create: { width, height, channels: 3, background } });

export const pickedFile = (name, bytes) => ({
  name,
  size: bytes.length,
  read: async () => new Uint8Array(bytes),
});

export const bytesOf = async (store, id, variant) =>
  Buffer.from(await store.files.read((await fileOf(store, id, variant)).localPath));

export const variantsOf = async (store, id) =>
  (await store.all('select variant from {files} where ownerId = ? order by 1', [id])).map(
    ({ variant }) => variant,
  );

/**
 * A Premium workspace with one project and its darkroom. `shoot(bytes, { type, locator })` plays the
 * camera and resolves to the evidence id.
 */
export async function newDarkroom({ tools, ...parts } = {}) {
  const store = await localStore({ plan: 'premium', ...parts });
  const { id: projectId } = await saveProject(store, { name: 'Hail damage' });
  const darkroom = openDarkroom(store, { renderImage, ...tools });

  function shoot(bytes, { type = 'photo', locator = null } = {}) {
    const cached = path.join(store.folder, randomUUID());
    writeFileSync(cached, bytes);
    const taken = Promise.resolve({ uri: pathToFileURL(cached).href });
    const mime = type === 'photo' ? 'image/jpeg' : 'video/mp4';
    return saveExposure(store, darkroom, { projectId, locator, exposure: { type, mime, taken } });
  }
  return { store, projectId, darkroom, shoot };
}

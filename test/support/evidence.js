import sharp from 'sharp';
import { storeBytes } from '../../src/shared/media/localFiles';

const SIDES = { original: 1280, stamped: 1280, print: 1280, thumb: 400 };
const pictures = new Map();

function roofPicture(width) {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 40 30">
    <rect width="40" height="30" fill="#9CC7EE"/><rect x="7" y="17" width="26" height="13" fill="#F4F1EA"/>
    <path d="M3 18 20 6l17 12z" fill="#3B3F46"/></svg>`;
  if (!pictures.has(width)) pictures.set(width, sharp(Buffer.from(scene)).jpeg().toBuffer());
  return pictures.get(width);
}

/**
 * Adds a sealed photo with all four files, quickly: the pictures are plain, with no stamp drawn.
 * `overrides` are columns of `evidence`, and `files: { variant: jpegBytes }` replaces pictures.
 * Resolves to the evidence row.
 */
export async function addPhoto(store, projectId, { files: given = {}, ...overrides } = {}) {
  const files = [];
  for (const [variant, side] of Object.entries(SIDES)) {
    const jpeg = Buffer.from(given[variant] ?? (await roofPicture(side)));
    const { width, height } = await sharp(jpeg).metadata();
    const file = { variant, mime: 'image/jpeg', width, height };
    files.push(await storeBytes(store, new Uint8Array(jpeg), file));
  }
  const [{ sha256, width, height }] = files;
  return store.write(async (tx) => {
    const evidence = await tx.insert('evidence', {
      ...{ projectId, sha256, width, height },
      type: 'photo',
      source: 'camera',
      capturedAt: tx.now(),
      utcOffsetMinutes: -360,
      locationState: 'off',
      ...overrides,
    });
    for (const file of files) {
      await tx.insert('files', { ...file, ownerTable: 'evidence', ownerId: evidence.id });
    }
    return evidence;
  });
}

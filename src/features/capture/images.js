import { LIMITS } from '#invoicing/limits.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { storeBytes } from '../../shared/media/localFiles';
import { readImageHeader } from './imageHeader';

const MEGABYTE = 1024 * 1024;

const roundedUp = (value) => Math.ceil(value * 10) / 10;

export const imageRefusal = (problem, values) =>
  new Refusal(t(`capture.image.${problem}`, values), { code: 'image' });

/**
 * Reads one result of `pickImages` into `{ bytes, mime, width, height }` (the upright size), or
 * refuses it as too large, damaged or not an image.
 */
export async function readPickedImage({ name, size, read }) {
  if (size > LIMITS.imageBytes) {
    const max = LIMITS.imageBytes / MEGABYTE;
    throw imageRefusal('tooHeavy', { name, size: roundedUp(size / MEGABYTE), max });
  }
  const bytes = await read();
  const { problem, ...image } = readImageHeader(bytes);
  if (problem) throw imageRefusal(problem, { name });
  const pixels = image.width * image.height;
  if (pixels > LIMITS.imagePixels) {
    const max = LIMITS.imagePixels / 1e6;
    throw imageRefusal('tooLarge', { name, size: roundedUp(pixels / 1e6), max });
  }
  return { bytes, ...image };
}

/**
 * Stores a picked image reduced to `maxSide`, upright and without metadata, and resolves to the
 * values of its `files` row. `renderImage` is lib/skia.js's; `format` is 'jpeg' or 'png'.
 */
export async function storeReducedImage(store, renderImage, picked, options) {
  const { variant, maxSide, format = 'jpeg' } = options;
  const source = await readPickedImage(picked);
  const drawn = await renderImage({ bytes: source.bytes, format, copies: [{ maxSide }] });
  if (!drawn) throw imageRefusal('damaged', { name: picked.name });
  const [{ bytes, ...size }] = drawn.copies;
  return storeBytes(store, bytes, { variant, mime: `image/${format}`, ...size });
}

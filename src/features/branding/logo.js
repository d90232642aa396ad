// `renderImage` is lib/skia.js's, passed in so that this also runs in Node.
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { storeBytes } from '../../shared/media/localFiles';
import { localPathOf } from '../../shared/media/openFile';
import { imageRefusal, readPickedImage } from '../capture/images';
import { colorsOf, inkBounds, isCutOut, toneOf } from './logoPixels';

// Over 400 dots to the inch at the largest size that any template prints.
const LARGEST = { width: 1200, height: 480 };
const SURVEY = { maxSide: 640, raw: true };
const SAMPLE = { maxSide: 256, raw: true };
// Every PDF carries the logo, and past this size it is a photograph, which JPEG stores better.
const HEAVY_PNG_BYTES = 150_000;

/** The surveyed bounds in the source's own pixels. */
function cropOf({ left, top, right, bottom }, survey, source) {
  const [across, down] = [source.width / survey.width, source.height / survey.height];
  const [x, y] = [Math.floor(left * across), Math.floor(top * down)];
  return {
    x,
    y,
    width: Math.min(Math.ceil(right * across), source.width) - x,
    height: Math.min(Math.ceil(bottom * down), source.height) - y,
  };
}

const longestSideFor = ({ width, height }) =>
  Math.max(width, height) * Math.min(LARGEST.width / width, LARGEST.height / height);

/**
 * Turns one result of `pickImages` into a logo: upright, trimmed, reduced but never enlarged, and
 * without metadata. Resolves to `{ logo, logoTone }` for `saveBranding`, and the logo's `colors`.
 */
export async function prepareLogo(store, renderImage, picked) {
  const { bytes } = await readPickedImage(picked);
  const source = await renderImage({ bytes, format: 'png', copies: [SURVEY] });
  if (!source) throw imageRefusal('damaged', { name: picked.name });
  const [survey] = source.copies;
  const bounds = inkBounds(survey);
  if (!bounds) throw new Refusal(t('branding.logo.blank'));

  const crop = cropOf(bounds, survey, source);
  const copies = [{ maxSide: longestSideFor(crop) }, SAMPLE];
  const [png, sample] = (await renderImage({ bytes, crop, format: 'png', copies })).copies;
  const cutOut = isCutOut(survey);
  const isPhoto = !cutOut && png.bytes.byteLength > HEAVY_PNG_BYTES;
  const [kept] = isPhoto
    ? (await renderImage({ bytes: png.bytes, copies: [{ quality: 92 }] })).copies
    : [png];

  const mime = isPhoto ? 'image/jpeg' : 'image/png';
  const { width, height } = kept;
  return {
    logo: await storeBytes(store, kept.bytes, { variant: 'logo', mime, width, height }),
    logoTone: cutOut ? toneOf(sample) : 'dark',
    colors: colorsOf(sample),
  };
}

/** The colors of a stored logo, from its `files` row. */
export async function logoColors(store, renderImage, logo) {
  const bytes = await store.files.read(await localPathOf(store, logo));
  const drawn = await renderImage({ bytes, format: 'png', copies: [SAMPLE] });
  return drawn ? colorsOf(drawn.copies[0]) : [];
}

/** Whether a logo has too few pixels to fill even the medium size. */
export const isTiny = ({ width, height }) => width < 195 && height < 73;

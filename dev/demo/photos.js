import { set, subDays } from 'date-fns';
import sharp from 'sharp';
import { drawStills } from '../../src/features/capture/copies';
import { sha256 } from '../../test/support/device';
import { addPhoto } from '../../test/support/evidence';
import { renderImage } from '../../test/support/skia';
import { SCENE_WIDTH, drawRoofScene } from './roofScene';

const mark = (kind, color, points, text) => ({ kind, color, points, text });

// prettier-ignore
const MARKS = [
  mark('box', 'yellow', [[0.32, 0.47], [0.68, 0.73]]),
  mark('arrow', 'red', [[0.3, 0.27], [0.39, 0.44]]),
  mark('text', 'red', [[0.3, 0.2]], 'Hail strikes'),
];

const NOTES = {
  before: 'Hail has bruised the south slope',
  during: 'Stripped to the deck, with new underlayment',
  after: 'New architectural shingles',
};

const renderRoofJpeg = (stage, seed, width) =>
  sharp(Buffer.from(drawRoofScene(stage, seed)))
    .resize(width)
    .jpeg({ quality: 85 })
    .toBuffer();

/** Adds a stamped photo for each of `stages`, a day apart from `daysAgo` on. Resolves to their ids. */
export async function photograph(store, projectId, stages, { daysAgo, width = SCENE_WIDTH }) {
  const ids = [];
  for (const [index, stage] of stages.entries()) {
    const original = await renderRoofJpeg(stage, daysAgo + index, width);
    const day = subDays(new Date(), daysAgo - Object.keys(NOTES).indexOf(stage));
    const facts = {
      type: 'photo',
      source: 'camera',
      sha256: await sha256(original),
      capturedAt: set(day, { hours: 10, minutes: 12 + index * 4 }).toISOString(),
      utcOffsetMinutes: -day.getTimezoneOffset(),
      ...{ locationState: 'located', lat: 40.014986, lng: -105.270546, accuracyM: 6 },
    };
    const reader = { files: { read: async () => new Uint8Array(original) } };
    const copies = await drawStills(reader, { renderImage }, facts);
    const { id } = await addPhoto(store, projectId, {
      ...facts,
      stage,
      note: NOTES[stage],
      annotations: stage === 'before' && index < 2 ? MARKS : [],
      files: { original, ...Object.fromEntries(copies.map((copy) => [copy.variant, copy.bytes])) },
    });
    ids.push(id);
  }
  return ids;
}

import { subDays, subMinutes } from 'date-fns';
import sharp from 'sharp';
import { drawStills } from '../../src/features/capture/copies';
import { sha256 } from '../../test/support/device';
import { addPhoto } from '../../test/support/evidence';
import { renderImage } from '../../test/support/skia';

const [WIDTH, HEIGHT] = [1280, 960];
const mark = (kind, color, points, text) => ({ kind, color, points, text });

// prettier-ignore
const MARKS = [
  mark('box', 'yellow', [[0.36, 0.42], [0.68, 0.72]]),
  mark('arrow', 'red', [[0.14, 0.3], [0.34, 0.48]]),
  mark('text', 'red', [[0.2, 0.22]], 'Hail strikes'),
];

const NOTES = {
  before: 'Hail has bruised the south slope',
  during: 'Stripped to the deck, with new underlayment',
  after: 'New architectural shingles',
};

/** A slope of shingles: dented before the work, half stripped during it, and new after it. */
function roof(stage, seed, width) {
  const noise = (at) => Math.abs(Math.sin(seed * 91.7 + at * 12.9898) * 43758.5) % 1;
  const shingles = Array.from({ length: 16 * 11 }, (_, at) => {
    const [row, column] = [Math.floor(at / 11), at % 11];
    const tone = stage === 'after' ? '215, 12%' : `${22 + noise(at) * 14}, 14%`;
    return `<rect x="${column * 150 - (row % 2) * 75 - 150}" y="${250 + row * 56}" width="146" height="52"
      fill="hsl(${tone}, ${25 + noise(at + 500) * 15}%)"/>`;
  });
  const dents = Array.from({ length: 9 }, (_, at) => {
    const [x, y] = [
      510 + (at % 3) * 130 + noise(at) * 50,
      440 + (at / 3) * 70 + noise(at + 9) * 25,
    ];
    return `<ellipse cx="${x}" cy="${y}" rx="20" ry="14" fill="#171412" stroke="#A59A8C" stroke-width="4"/>`;
  });
  const deck = `<path d="M640 250h800v900H900V700H780V470H640z" fill="#C9A36A"/>
    <path d="M900 700h540v450H900z" fill="#2F4A66"/>`;
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4A8FD9"/><stop offset=".35" stop-color="#E4EEF7"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <g transform="rotate(${noise(0) * 8 - 4} 640 480)">
      <rect x="-150" y="246" width="1600" height="950" fill="#141210"/>${shingles.join('')}
      ${{ before: dents.join(''), during: deck, after: '' }[stage]}
      <path d="M${940 + noise(1) * 120} 110h150v26h-10v270h-130V136h-10z" fill="#93493A"/>
    </g></svg>`;
  return sharp(Buffer.from(scene)).resize(width).jpeg({ quality: 85 }).toBuffer();
}

/** Adds a stamped photo for each of `stages`, a day apart from `daysAgo` on. Resolves to their ids. */
export async function photograph(store, projectId, stages, { daysAgo, width = WIDTH }) {
  const ids = [];
  for (const [at, stage] of stages.entries()) {
    const original = await roof(stage, daysAgo + at, width);
    const day = subDays(new Date(), daysAgo - Object.keys(NOTES).indexOf(stage));
    const facts = {
      type: 'photo',
      source: 'camera',
      sha256: await sha256(original),
      capturedAt: subMinutes(day, 90 - at * 4).toISOString(),
      utcOffsetMinutes: -day.getTimezoneOffset(),
      ...{ locationState: 'located', lat: 40.014986, lng: -105.270546, accuracyM: 6 },
    };
    const reader = { files: { read: async () => new Uint8Array(original) } };
    const copies = await drawStills(reader, { renderImage }, facts);
    const { id } = await addPhoto(store, projectId, {
      ...facts,
      stage,
      note: NOTES[stage],
      annotations: stage === 'before' ? MARKS : [],
      files: { original, ...Object.fromEntries(copies.map((copy) => [copy.variant, copy.bytes])) },
    });
    ids.push(id);
  }
  return ids;
}

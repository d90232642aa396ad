import sharp from 'sharp';
import { isTiny, logoColors } from '../../src/features/branding/logo';
import { pairFrom } from '../../src/features/branding/logoPixels';
import {
  NAVY,
  ORANGE,
  drawLogo,
  logoPng,
  pickLogo,
  plainImage,
  shareInColor,
} from '../support/branding';
import { localStore } from '../support/device';
import { renderImage } from '../support/skia';

let store;
beforeAll(async () => {
  store = await localStore({ plan: 'professional' });
});

async function prepared(source) {
  const result = await pickLogo(store, await source);
  const bytes = Buffer.from(await store.files.read(result.logo.localPath));
  return { ...result, bytes, stored: await sharp(bytes).metadata() };
}

const withMargins = async (background) =>
  sharp(await logoPng(1000, 200)).extend({
    top: 500,
    bottom: 90,
    left: 40,
    right: 700,
    background,
  });

test.each([
  ['wide', [3000, 600], [1200, 240]],
  ['tall', [400, 1200], [160, 480]],
  ['tiny', [60, 12], [60, 12]],
  ['huge', [8000, 6000], [640, 480]],
])('a %s logo keeps its proportions and is never enlarged', async (kind, size, expected) => {
  const { logo, stored } = await prepared(logoPng(...size));
  expect([stored.width, stored.height]).toEqual(expected);
  expect([logo.width, logo.height]).toEqual(expected);
  expect(isTiny(logo)).toBe(kind === 'tiny');
});

test('transparent margins are trimmed, and the ground stays transparent', async () => {
  const { logo, bytes, logoTone } = await prepared((await withMargins('#0000')).png().toBuffer());
  expect(logo.width / logo.height).toBeCloseTo(5, 0);
  expect(logo.width).toBeLessThan(1010);
  expect((await sharp(bytes).stats()).isOpaque).toBe(false);
  expect(logoTone).toBe('dark');
});

test('the white margins of a JPEG are trimmed', async () => {
  const padded = await (await withMargins('#FFFFFF')).png().toBuffer();
  const scan = sharp(padded).flatten({ background: '#FAFAF7' }).jpeg({ quality: 70 });
  const { logo } = await prepared(scan.toBuffer());
  expect(logo.width / logo.height).toBeCloseTo(5, 0);
  expect(logo.width).toBeLessThan(1020);
});

test.each([
  [3, 180],
  [6, 270],
  [8, 90],
])(
  'a photo with orientation %i comes out upright, without its place',
  async (orientation, turn) => {
    const source = await sharp(await logoPng(1000, 200))
      .flatten({ background: '#FFFFFF' })
      .rotate(turn)
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 1/1 0/1' } })
      .jpeg({ quality: 95 })
      .toBuffer();
    expect(await sharp(source).metadata()).toMatchObject({ orientation, exif: expect.anything() });

    const { bytes, stored } = await prepared(source);
    expect(stored.width / stored.height).toBeCloseTo(5, 0);
    expect([stored.exif, stored.xmp, stored.orientation]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
    const peak = sharp(bytes).extract({ left: 130, top: 40, width: 20, height: 20 });
    expect(await shareInColor(await peak.toBuffer(), ORANGE)).toBe(1);
  },
);

test('a photographed sign is kept as a JPEG, since every PDF carries it', async () => {
  const grain = { type: 'gaussian', mean: 120, sigma: 12 };
  const photo = sharp({ create: { width: 1200, height: 480, channels: 3, noise: grain } });
  const { logo, stored } = await prepared(photo.jpeg().toBuffer());
  expect([logo.mime, stored.format]).toEqual(['image/jpeg', 'jpeg']);
});

test('white lettering is light, unless it stands on a shape of its own', async () => {
  const white = await logoPng(1000, 200, '#FFFFFF');
  expect(await prepared(white)).toMatchObject({ logoTone: 'light', logo: { width: 1000 } });

  const shield = await plainImage(1100, 300, NAVY)
    .composite([{ input: white }])
    .png()
    .toBuffer();
  const margins = { top: 50, bottom: 50, left: 50, right: 50, background: '#0000' };
  const { logoTone } = await prepared(sharp(shield).extend(margins).png().toBuffer());
  expect(logoTone).toBe('dark');
});

test('a logo suggests its own colors, the darker as the main one', async () => {
  const { logo, colors } = await prepared(drawLogo(1000, 200).webp({ lossless: true }).toBuffer());
  expect(colors).toEqual([NAVY, ORANGE]);
  expect(await logoColors(store, renderImage, logo)).toEqual(colors);
  expect(pairFrom([ORANGE, NAVY])).toEqual({ primaryColor: NAVY, accentColor: ORANGE });
  expect(pairFrom([ORANGE])).toEqual({ primaryColor: ORANGE, accentColor: ORANGE });
  expect(pairFrom([])).toEqual({});
});

test.each([
  ['text', async () => Buffer.from('<svg onload="alert(1)"/>'), /not a JPEG, PNG or WebP/],
  ['an empty file', async () => Buffer.alloc(0), /not a JPEG, PNG or WebP/],
  ['half a file', async () => (await logoPng(1000, 200)).subarray(0, 2000), /damaged/],
  ['a scrambled file', async () => (await logoPng(1000, 200)).fill(7, 24, 29), /damaged/],
  ['a white page', () => plainImage(300, 200, '#FFFFFF').jpeg().toBuffer(), /blank/],
  ['a clear page', () => plainImage(300, 200, '#0000').png().toBuffer(), /blank/],
  ['51 megapixels', () => plainImage(8500, 6000, NAVY).jpeg().toBuffer(), /The limit is 50/],
])('%s is refused with the cause', async (_, source, message) => {
  await expect(prepared(source())).rejects.toThrow(message);
});

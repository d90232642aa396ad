import sharp from 'sharp';
import { stampLines } from '#invoicing/stamp.js';
import { importPhotos } from '../../src/features/capture/api';
import { bytesOf, newDarkroom, pickedFile, plainPicture } from '../support/darkroom';
import { sha256 } from '../support/device';
import { renderImage } from '../support/skia';

const SHOT = {
  source: 'camera',
  capturedAt: '2027-01-08T02:32:05.900Z',
  utcOffsetMinutes: -360,
  locationState: 'located',
  lat: 41.8781,
  lng: -87.62981234,
  accuracyM: 4.2,
  sha256: '3fa9c1d27b04'.padEnd(64, 'e'),
};

test('a stamp gives the local time with its offset, the place and the start of the hash', () => {
  expect(stampLines(SHOT)).toEqual([
    '2027-01-07 20:32:05 UTC-06:00',
    '41.878100, -87.629812 ±5 m',
    'SHA-256 3fa9c1d27b04',
  ]);
  expect(stampLines({ ...SHOT, utcOffsetMinutes: 345 })[0]).toBe('2027-01-08 08:17:05 UTC+05:45');
  expect(stampLines({ ...SHOT, utcOffsetMinutes: -210 })[0]).toBe('2027-01-07 23:02:05 UTC-03:30');
  expect(stampLines({ ...SHOT, lat: 0, lng: 0, accuracyM: null })[1]).toBe('0.000000, 0.000000');
  expect(stampLines({ ...SHOT, locationState: 'unavailable' })[1]).toBe('Location unavailable');
  expect(stampLines({ ...SHOT, locationState: 'off', source: 'import' })).toEqual([
    'Imported 2027-01-07 20:32:05 UTC-06:00',
    'SHA-256 3fa9c1d27b04',
  ]);
});

test.each(['white', 'black'])('the stamp is white on dark when the photo is %s', async (color) => {
  const bytes = await plainPicture(color, 1200, 900).jpeg().toBuffer();
  const { copies } = await renderImage({ bytes, stamp: stampLines(SHOT), copies: [{}] });
  const plate = { left: 40, top: 760, width: 460, height: 100 };
  const grays = (await sharp(copies[0].bytes).extract(plate).grayscale().raw().toBuffer()).sort();
  // White has a contrast of 7 on a gray of 89.
  expect(grays[grays.length * 0.6]).toBeLessThan(89);
  expect(grays[grays.length * 0.9]).toBeGreaterThan(230);
});

test.each([
  [3000, 200],
  [200, 3000],
  [90, 60],
])('the stamp stays inside a picture of %i×%i', async (width, height) => {
  const job = { crop: { width, height }, stamp: stampLines(SHOT), format: 'png', copies: [{}] };
  const [{ bytes }] = (await renderImage(job)).copies;
  const { info } = await sharp(bytes).trim().toBuffer({ resolveWithObject: true });
  expect(info.width - info.trimOffsetLeft).toBeLessThan(width);
  expect(info.height - info.trimOffsetTop).toBeLessThan(height);
  expect(info.height).toBeLessThanOrEqual(height / 2);
});

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('a photo with EXIF orientation %i', (orientation) => {
  const RED_GREEN_BLUE_WHITE = Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 255]);

  /** Which channels are lit in each quarter, sampled near the middle and so clear of the stamp. */
  async function quartersOf(picture) {
    const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
    const at = (x, y) =>
      (Math.round(y * info.height) * info.width + Math.round(x * info.width)) * 3;
    return [at(0.4, 0.4), at(0.6, 0.4), at(0.4, 0.6), at(0.6, 0.6)].map((start) =>
      Array.from(data.subarray(start, start + 3), (value) => value > 128),
    );
  }

  test('is stamped upright at full size, and its original is untouched', async () => {
    const original = await sharp(RED_GREEN_BLUE_WHITE, {
      raw: { width: 2, height: 2, channels: 3 },
    })
      .resize(600, 400, { fit: 'fill', kernel: 'nearest' })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const { store, darkroom, projectId } = await newDarkroom();
    const onSaved = jest.fn();
    const picked = [pickedFile('roof.jpg', original)];
    await importPhotos(store, darkroom, { projectId, picked, onSaved });
    const [[id]] = onSaved.mock.calls;

    // Marks are fractions of this size, and can be drawn before the copies exist.
    const upright = orientation < 5 ? { width: 600, height: 400 } : { width: 400, height: 600 };
    expect(await store.get('evidence', id)).toMatchObject(upright);
    await darkroom.ensureCopies(id);

    const { width, height, exif } = await sharp(await bytesOf(store, id, 'stamped')).metadata();
    expect({ width, height, exif }).toEqual(upright);
    for (const variant of ['stamped', 'print', 'thumb']) {
      expect(await quartersOf(sharp(await bytesOf(store, id, variant)))).toEqual(
        await quartersOf(sharp(original).autoOrient()),
      );
    }
    expect(original.equals(await bytesOf(store, id, 'original'))).toBe(true);
    expect(await store.get('evidence', id)).toMatchObject({
      ...upright,
      source: 'import',
      locationState: 'off',
      sha256: await sha256(original),
    });
  });
});

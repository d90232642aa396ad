import fc from 'fast-check';
import sharp from 'sharp';
import { LIMITS } from '#invoicing/limits.js';
import { importPhotos } from '../../src/features/capture/api';
import { readImageHeader } from '../../src/features/capture/imageHeader';
import { readPickedImage, storeReducedImage } from '../../src/features/capture/images';
import { newDarkroom, pickedFile, plainPicture } from '../support/darkroom';
import { localStore } from '../support/device';
import { renderImage } from '../support/skia';

const picture = () => plainPicture('teal', 70, 50);

describe.each([
  ['a JPEG', 'image/jpeg', () => picture().withMetadata().jpeg()],
  ['a progressive JPEG', 'image/jpeg', () => picture().jpeg({ progressive: true })],
  ['a PNG', 'image/png', () => picture().png()],
  ['a WebP', 'image/webp', () => picture().webp()],
  ['a lossless WebP', 'image/webp', () => picture().webp({ lossless: true })],
  ['an extended WebP', 'image/webp', () => picture().withMetadata().webp()],
])('%s', (_, mime, encode) => {
  test('is read, even with a motion photo’s clip after it', async () => {
    const bytes = Buffer.concat([await encode().toBuffer(), Buffer.from('ftypmp42')]);
    expect(readImageHeader(bytes)).toEqual({ mime, width: 70, height: 50 });
    expect(await renderImage({ bytes, copies: [] })).toMatchObject({ width: 70, height: 50 });
  });

  test('is refused when cut off at any byte', async () => {
    const bytes = await encode().toBuffer();
    const accepted = [...bytes.keys()].filter(
      (at) => !readImageHeader(bytes.subarray(0, at)).problem,
    );
    expect(accepted).toEqual([]);
  });

  test('gets an answer whichever byte is wrong', async () => {
    const bytes = new Uint8Array(await encode().toBuffer());
    const answered = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (at, value) => {
      const { problem, width } = readImageHeader(bytes.with(at, value));
      return Boolean(problem) || width > 0;
    });
    fc.assert(answered, { seed: 7, numRuns: 300 });
  });
});

test('the end mark of an embedded thumbnail does not pass for the photo’s own', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const segment = Buffer.from([0xff, 0xe2, (jpeg.length + 2) >> 8, (jpeg.length + 2) & 255]);
  const whole = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg, jpeg.subarray(2)]);
  expect(readImageHeader(whole).width).toBe(70);
  expect(readImageHeader(whole.subarray(0, -10))).toEqual({ problem: 'damaged' });
});

test('an image may have 50 megapixels and 40 MB, and no more', async () => {
  const png = await picture().png().toBuffer();
  const claiming = (width, height, size = png.length) => {
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    return readPickedImage({ ...pickedFile('big.png', png), size });
  };
  await expect(claiming(10_000, 5000, LIMITS.imageBytes)).resolves.toMatchObject({ height: 5000 });
  await expect(claiming(10_000, 5001)).rejects.toThrow(
    'big.png has 50.1 megapixels. The limit is 50.',
  );
  await expect(claiming(70, 50, LIMITS.imageBytes + 1)).rejects.toThrow(
    'big.png is 40.1 MB. The limit for an image is 40 MB.',
  );
});

test('bad files are named and left out of an import, and the good ones come in', async () => {
  const { store, darkroom, projectId } = await newDarkroom();
  const jpeg = await picture().jpeg().toBuffer();
  const picked = [
    pickedFile('cut.jpg', jpeg.subarray(0, -5)),
    pickedFile('good.jpg', jpeg),
    pickedFile('notes.jpg', Buffer.from('Call Dana')),
    pickedFile('empty.jpg', []),
  ];
  const reasons = await importPhotos(store, darkroom, { projectId, picked, onSaved: jest.fn() });
  await darkroom.resume();
  expect(reasons).toEqual([
    'cut.jpg is damaged or incomplete, so it cannot be opened.',
    expect.stringContaining('notes.jpg is not a JPEG, PNG or WebP image'),
    expect.stringContaining('empty.jpg is not a JPEG, PNG or WebP image'),
  ]);
  expect(await store.all('select width from {evidence}')).toEqual([{ width: 70 }]);
});

test('a receipt is stored reduced, upright and without its metadata', async () => {
  const store = await localStore();
  const jpeg = await plainPicture('white', 800, 400)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const options = { variant: 'receipt', maxSide: 200 };
  const file = await storeReducedImage(store, renderImage, pickedFile('r.jpg', jpeg), options);
  const { width, height, exif } = await sharp(await store.files.read(file.localPath)).metadata();
  expect({ width, height, exif }).toEqual({ width: 100, height: 200 });
  expect(file).toMatchObject({ variant: 'receipt', mime: 'image/jpeg', width, height });
});

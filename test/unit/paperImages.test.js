import sharp from 'sharp';
import { MAX_HTML_BYTES } from '#invoicing/paper/sizes.js';
import { documentPaper } from '../../src/features/paper/api';
import { saveProject } from '../../src/features/projects/api';
import { localStore } from '../support/device';
import { addInvoice } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { renderImage } from '../support/skia';

const extractJpegs = (html) =>
  Array.from(html.matchAll(/data:image\/jpeg;base64,([^"]+)/g), ([, base64]) =>
    Buffer.from(base64, 'base64'),
  );

let largeJpeg;
let overBudgetCount;

beforeAll(async () => {
  const noise = { type: 'gaussian', mean: 120, sigma: 40 };
  largeJpeg = await sharp({ create: { width: 1280, height: 960, channels: 3, noise } })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  overBudgetCount = Math.ceil(MAX_HTML_BYTES / largeJpeg.toString('base64').length);
});

async function createInvoice(photoCount) {
  const store = await localStore();
  const { id: projectId } = await saveProject(store, { name: 'Hail damage' });
  const evidenceIds = [];
  for (let index = 0; index < photoCount; index += 1) {
    evidenceIds.push((await addPhoto(store, projectId, { files: { print: largeJpeg } })).id);
  }
  const { id } = await addInvoice(store, { projectId, evidenceIds });
  return { store, id };
}

test('a print copy within the size budget is embedded unchanged', async () => {
  const { store, id } = await createInvoice(1);
  const { html } = await documentPaper(store, id, { renderImage });
  expect(extractJpegs(html)[0].equals(largeJpeg)).toBe(true);
});

test('print copies over the size budget are all downscaled to fit', async () => {
  const { store, id } = await createInvoice(overBudgetCount);
  const { html } = await documentPaper(store, id, { renderImage });
  expect(html.length).toBeLessThan(MAX_HTML_BYTES);
  const jpegs = extractJpegs(html);
  expect(jpegs).toHaveLength(overBudgetCount);
  for (const jpeg of jpegs) {
    const { width, height } = await sharp(jpeg).metadata();
    expect(width).toBeGreaterThan(900);
    expect(width / height).toBeCloseTo(4 / 3);
  }
});

test('rendering a document again reuses its downscaled photos', async () => {
  const { store, id } = await createInvoice(overBudgetCount);
  await documentPaper(store, id, { renderImage });
  const renderImageSpy = jest.fn(renderImage);
  const { html } = await documentPaper(store, id, { renderImage: renderImageSpy });
  expect(extractJpegs(html)).toHaveLength(overBudgetCount);
  expect(renderImageSpy).not.toHaveBeenCalled();
});

test('the on-screen preview embeds a print copy within the size budget', async () => {
  const { store, id } = await createInvoice(1);
  const { html } = await documentPaper(store, id, { onScreen: true });
  expect(extractJpegs(html)[0].equals(largeJpeg)).toBe(true);
});

test('the on-screen preview embeds thumbnails when the print copies exceed the budget', async () => {
  const { store, id } = await createInvoice(overBudgetCount);
  const { html } = await documentPaper(store, id, { onScreen: true });
  const images = await Promise.all(extractJpegs(html).map((jpeg) => sharp(jpeg).metadata()));
  expect(images.map(({ width }) => width)).toEqual(Array(overBudgetCount).fill(400));
});

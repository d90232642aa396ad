import sharp from 'sharp';
import { SIGNATURE, signatureSvg } from '#invoicing/signature.js';
import { STROKES } from '../support/documents';

const scrawl = (length) => [Array.from({ length }, (_, at) => [at % 300, (at * 7) % 150])];

test('a signature is cropped to its ink, wherever on the pad it was drawn', async () => {
  const { svg, width, height } = signatureSvg(STROKES);
  const moved = STROKES.map((stroke) => stroke.map(([x, y]) => [x + 200, y - 60]));
  expect(signatureSvg(moved).svg).toBe(svg);
  expect([width, height]).toEqual([168, 73]);

  const { info } = await sharp(Buffer.from(svg)).trim().toBuffer({ resolveWithObject: true });
  expect(info.width).toBeGreaterThan(158);
  expect(info.width).toBeLessThan(width);
});

test.each([
  ['nothing', []],
  ['an empty stroke', [[]]],
  ['one tap', [[[40, 40]]]],
  ['a slip', [scrawl(2)[0]]],
])('%s is no signature', (_, strokes) => {
  expect(signatureSvg(strokes)).toEqual({ error: 'Sign in the box first.' });
});

test('a signature stops at its limit of points and of reach', () => {
  expect(signatureSvg(scrawl(SIGNATURE.maxPoints)).svg.length).toBeLessThan(150_000);
  expect(signatureSvg(scrawl(SIGNATURE.maxPoints + 1)).error).toMatch(/too large/);
  expect(signatureSvg([...STROKES, [[1e9, 0]]]).error).toMatch(/too large/);
});

test.each([[null], ['<svg/>'], [[{}]], [[[['"/><script>', 1]]]], [[[[NaN, 1]]]], [[[[1, 2, 3]]]]])(
  'only numbers reach the file: %j',
  (strokes) =>
    expect(signatureSvg(strokes)).toEqual({ error: expect.stringMatching(/not be read/) }),
);

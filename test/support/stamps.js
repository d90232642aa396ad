import sharp from 'sharp';
import { renderImage } from './skia';

/**
 * Whether an encoded picture bears the stamp with exactly these lines: light wherever their letters
 * are, and dark on the rest of the plate. One wrong character fails it.
 */
export async function bearsStamp(picture, lines) {
  const { data, info } = await sharp(picture)
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const crop = { width: info.width, height: info.height };
  const job = { crop, stamp: lines, format: 'png', copies: [{ raw: true }] };
  const [{ bytes: expected }] = (await renderImage(job)).copies;
  const wrong = data.filter((gray, at) => {
    const [red, alpha] = [expected[at * 4], expected[at * 4 + 3]];
    return (red === 255 && alpha === 255 && gray < 150) || (red === 0 && alpha > 180 && gray > 150);
  });
  return wrong.length < 10;
}

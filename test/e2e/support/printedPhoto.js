// Reads a photo back from a rendered page of a PDF, as a client would see it.
import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { renderImage } from '../../support/skia';

const ZOOM = 3;
const IMAGE = /<image top="(\d+)" left="(\d+)" width="(\d+)" height="(\d+)"/;

/** The part of its page that a PDF's first image covers, with all that is drawn over it, as a PNG. */
export function printedPhoto(pdf) {
  const [{ page }] = pdf.images;
  const layout = execFileSync('pdftohtml', ['-xml', '-stdout', '-zoom', ZOOM, pdf.file]);
  const [top, left, width, height] = String(layout).match(IMAGE).slice(1).map(Number);
  return sharp(pdf.picture(page, { dpi: 72 * ZOOM }))
    .extract({ top, left, width, height })
    .toBuffer();
}

/** Which of `candidates`, each the lines of a stamp, best matches the white letters on `photo`. */
export async function readStamp(photo, candidates) {
  const { width, height } = await sharp(photo).metadata();
  const whiteness = (picture) => sharp(picture).blur(1).extractChannel('blue').raw().toBuffer();
  const black = sharp({ create: { width, height, channels: 3, background: '#000' } });
  const bytes = new Uint8Array(await black.png().toBuffer());
  const seen = await whiteness(photo);

  const errors = [];
  for (const stamp of candidates) {
    const { copies } = await renderImage({ bytes, stamp, copies: [{}] });
    const wanted = await whiteness(copies[0].bytes);
    errors.push(wanted.reduce((sum, level, at) => sum + (level - seen[at]) ** 2, 0));
  }
  return candidates[errors.indexOf(Math.min(...errors))];
}

// Prints HTML in Chromium and reads the PDF back with Poppler.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from './scratch';

const run = (command, ...args) => execFileSync(command, args, { maxBuffer: 2 ** 28 });

function imagesIn(file) {
  const rows = String(run('pdfimages', '-list', file))
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => line.trim().split(/\s+/));
  return rows
    .filter(([, , type]) => type === 'image')
    .map((cells) => {
      const [page, , , width, height] = cells.map(Number);
      const [xPpi, yPpi] = cells.slice(-4).map(Number);
      return { page, width, height, inchesWide: width / xPpi, inchesHigh: height / yPpi };
    });
}

/**
 * A PDF as `{ file, bytes, text, pages, pageCount, images, picture }`. `pages` is each page's text,
 * with runs of spaces made one. `images` are `{ page, width, height, inchesWide, inchesHigh }`.
 * `picture(page, { dpi, gray })` is a page, counted from 1, as PNG bytes.
 */
export function readPdf(bytes) {
  const file = path.join(scratchFolder(), 'paper.pdf');
  writeFileSync(file, bytes);
  const pages = String(run('pdftotext', '-layout', file, '-'))
    .replace(/[ \u00a0]+/g, ' ')
    .split('\f')
    .slice(0, -1);
  return {
    file,
    bytes,
    pages,
    pageCount: pages.length,
    text: pages.join('\n'),
    images: imagesIn(file),
    picture: (page, { dpi = 96, gray } = {}) =>
      run('pdftoppm', '-png', ...(gray ? ['-gray'] : []), '-r', dpi, '-f', page, '-l', page, file),
  };
}

/** The bytes of `html` as a PDF, printed in a Playwright page. */
export async function printIn(page, html) {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

/** Prints `html` with no network in a Playwright browser, and reads it back as `readPdf` does. */
export async function pdfOf(browser, html) {
  const page = await browser.newPage({ offline: true });
  try {
    return readPdf(await printIn(page, html));
  } finally {
    await page.close();
  }
}

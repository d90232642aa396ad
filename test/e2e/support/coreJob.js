import { ARROW, BOX, LABEL, markColorsAt } from '../../support/marks';
import { button, expect, text } from './app';
import { finishCapture, takePhotos } from './capture';
import { fillDocument, saveDocument } from './documents';
import { addAllTo, drawMark, tiles, writeNote } from './evidence';
import { printedPdf } from './paper';
import { printedPhoto, readStamp } from './printedPhoto';
import { addProject } from './projects';

const NOTE = 'Hail has split the cap along the north ridge';
const STAMP_TIME = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d) UTC([+-]\d\d:\d\d)$/;

/** Shoots and marks one photo, and resolves to the `time` and `hash` that the viewer gives for it. */
async function gatherEvidence(page) {
  await addProject(page, 'Hail damage', { client: 'Dana Reyes', address: '12 Oak Street' });
  await button(page, 'Take photos').click();
  await takePhotos(page, 1);
  await finishCapture(page);
  for (const mark of [ARROW, BOX, LABEL]) await drawMark(page, mark);
  await writeNote(page, NOTE, 'Before');
  await button(page, 'Done').click();

  await tiles(page).click();
  await button(page, 'Details').click();
  const time = await text(page, STAMP_TIME).innerText();
  const hash = await text(page, /^[\da-f]{64}$/).innerText();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  return { time, hash: hash.slice(0, 12) };
}

async function expectStampAndMarks(pdf, { time, hash }) {
  // A caption wraps at the photo's width, so line breaks are normalized to spaces.
  const normalizedText = pdf.text.replace(/\s+/g, ' ');
  for (const expected of [NOTE, LABEL.text, time, hash]) expect(normalizedText).toContain(expected);
  const photo = await printedPhoto(pdf);

  const stamp = [time, `SHA-256 ${hash}`];
  const otherDigits = (line) => line.replace(/\d/g, (digit) => (Number(digit) + 3) % 10);
  const others = [null, [otherDigits(time), stamp[1]], [time, otherDigits(stamp[1])]];
  expect(await readStamp(photo, [...others, stamp])).toEqual(stamp);

  const spots = [
    [0.25, 0.25, 'red'],
    [0.385, 0.385, 'red'],
    [0.45, 0.45, null],
    [0.5, 0.4, 'yellow'],
    [0.9, 0.4, 'yellow'],
    [0.7, 0.2, 'yellow'],
    [0.7, 0.6, 'yellow'],
    [0.7, 0.4, null],
    [0.5, 0.672, 'blue'],
  ];
  expect(await markColorsAt(photo, spots)).toEqual(spots.map(([, , color]) => color));
}

/**
 * The core job, from a new Free workspace's first screen, with no signal: a project, a marked photo,
 * an invoice, and its PDF, from whose pages the totals, the stamp and the marks are read back.
 */
export async function doCoreJob(page) {
  await page.context().setOffline(true);
  const began = Date.now();
  const shot = await gatherEvidence(page);
  const takenAt = Date.parse(shot.time.replace(STAMP_TIME, '$1T$2$3'));
  expect(takenAt).toBeGreaterThan(began - 1000);
  expect(takenAt).toBeLessThan(Date.now());

  await addAllTo(page, 'New invoice');
  await fillDocument(page, {
    lines: [{ description: 'Ridge cap shingles', quantity: '2', unitPrice: '100.00' }],
    fields: { 'Tax rate': '10', Deposit: '50' },
  });
  await saveDocument(page);
  const pdf = await printedPdf(page, () => button(page, 'Share PDF').click());

  for (const words of ['INV-0001', 'Dana Reyes', '12 Oak Street'])
    expect(pdf.text).toContain(words);
  expect(pdf.text).toMatch(/Ridge cap shingles 2 \$100\.00 \$200\.00/);
  expect(pdf.text).toMatch(/Subtotal \$200\.00\s+Tax.* \$20\.00\s+Total \$220\.00/);
  expect(pdf.text).toMatch(/Deposit.* \$110\.00/);
  expect(pdf.images).toHaveLength(1);
  await expectStampAndMarks(pdf, shot);
  return pdf;
}

// HTML is rendered in Node, printed in offline Chromium and read back. The app is not opened.
import { expect, test } from '@playwright/test';
import { TEMPLATES } from '#invoicing/paper/templates.js';
import { prepareForWebKit } from '../../lib/webKitPagination';
import { saveBranding, saveBusiness } from '../../src/features/branding/api';
import { saveClient } from '../../src/features/clients/api';
import { recordSending } from '../../src/features/documents/api';
import { documentPaper } from '../../src/features/paper/api';
import { recordPayment } from '../../src/features/payments/api';
import { receiptPaper } from '../../src/features/payments/receipt';
import { statementPaper } from '../../src/features/payments/statement';
import { saveProject } from '../../src/features/projects/api';
import { BUSINESS, addNumbered, brand, logoPng, numberedLines } from '../support/branding';
import { localStore } from '../support/device';
import { addPhoto } from '../support/evidence';
import { printIn, readPdf } from '../support/pdf';

test.use({ offline: true });

const LOGO_SIZES = { wide: [3000, 600], tall: [400, 1200] };
const NAMES = {
  short: { business: 'Summit Roofing', client: 'Łucja 王', expectedWords: ['Łucja', '王'] },
  long: {
    business: `Крыши 屋顶 ${'Roofing and Gutters '.repeat(5)}${'W'.repeat(80)} Ltd`,
    client: `Łucja 王 ${'Wolfeschlegelsteinhausen'.repeat(7)} Jr`,
    expectedWords: ['Крыши', '屋顶', 'Ltd', 'Łucja', '王', 'Jr'],
  },
};
const TOTAL_BY_LINE_COUNT = { 1: '$110.03', 25: '$2,750.83', 120: '$13,203.96' };

// Each line count is paired with both logos, both name lengths and both paper sizes.
// Columns: line count, photo count, logo, names, paper size, maximum page count.
const MATRIX = [
  [1, 0, 'tall', 'long', 'letter', { classic: 1, modern: 1, compact: 1 }],
  [1, 12, 'wide', 'short', 'a4', { classic: 3, modern: 7, compact: 2 }],
  [25, 0, 'wide', 'short', 'letter', { classic: 2, modern: 2, compact: 1 }],
  [25, 12, 'tall', 'long', 'a4', { classic: 4, modern: 8, compact: 2 }],
  [120, 0, 'wide', 'long', 'a4', { classic: 5, modern: 6, compact: 3 }],
  [120, 12, 'tall', 'short', 'letter', { classic: 8, modern: 12, compact: 4 }],
];

const WRAPPING_LINES = numberedLines(60, 'tear off, dry in and shingle the slope, '.repeat(4));

// Makes Chromium paginate tables as WebKit does: no repeated header, and rows split across pages.
const WEBKIT_TABLE_STYLES = `<style>
  @page { size: letter; margin: 48px; }
  thead { display: table-row-group; }
  .sheet .rows tr { break-inside: auto; orphans: 1; widows: 1; }
</style>`;

const createSequence = (length) => Array.from({ length }, (_, index) => index + 1);

/** Creates a branded workspace with one numbered invoice. `values` are columns of the invoice. */
async function createInvoice({
  templateId,
  photoCount = 0,
  logo = 'wide',
  names = 'short',
  paper = 'letter',
  ...values
}) {
  const store = await localStore({ plan: 'professional' });
  await brand(store, await logoPng(...LOGO_SIZES[logo]), { templateId });
  await saveBusiness(store, { name: NAMES[names].business, paper });
  const { id: clientId } = await saveClient(store, { name: NAMES[names].client });
  const { id: projectId } = await saveProject(store, { name: 'Hail damage', clientId });
  const evidenceIds = [];
  for (const number of createSequence(photoCount)) {
    evidenceIds.push((await addPhoto(store, projectId, { note: `Slope-${number}.` })).id);
  }
  const { id } = await addNumbered(store, { clientId, projectId, evidenceIds, ...values });
  return { store, id, clientId, projectId };
}

const printHtml = async (page, html) => readPdf(await printIn(page, html));

const printInvoice = async (page, { store, id }) =>
  printHtml(page, (await documentPaper(store, id)).html);

/** Chromium snaps images to whole CSS pixels, so the shorter side may be off by one. */
function expectAspectRatio({ inchesWide, inchesHigh }, [width, height]) {
  const errorInches = (inchesWide * height - inchesHigh * width) / Math.max(width, height);
  expect(Math.abs(errorInches) * 96).toBeLessThanOrEqual(1);
}

/** Asserts that no row or photo spans two pages, and that no page is blank or has only the footer. */
function expectCleanPageBreaks({ pages, images: [, ...photos] }, lineCount, photoCount) {
  const findPage = (text) => pages.findIndex((pageText) => pageText.includes(text)) + 1;
  const startPages = createSequence(lineCount).map((number) => findPage(`Item-${number} `));
  const endPages = createSequence(lineCount).map((number) => findPage(`end-${number}.`));
  expect(startPages).not.toContain(0);
  expect(endPages).toEqual(startPages);
  for (const number of new Set(startPages)) expect(pages[number - 1]).toContain('AMOUNT');

  const captionPages = createSequence(photoCount).map((number) => findPage(`Slope-${number}.`));
  expect(photos.map(({ page }) => page)).toEqual(captionPages);
  for (const photo of photos) expectAspectRatio(photo, [4, 3]);
  for (const pageText of pages) expect(pageText).toMatch(/Item-|Slope-|Subtotal/);
}

for (const { id: templateId } of TEMPLATES) {
  test.describe(`${templateId} template @paper`, () => {
    for (const [lineCount, photoCount, logo, names, paper, maxPageCounts] of MATRIX) {
      const title = `${lineCount} lines, ${photoCount} photos, a ${logo} logo and ${names} names`;
      test(`prints ${title}`, async ({ page }) => {
        const lines = numberedLines(lineCount);
        const invoice = await createInvoice({ templateId, photoCount, logo, names, paper, lines });
        const pdf = await printInvoice(page, invoice);

        expect(pdf.pageCount).toBeLessThanOrEqual(maxPageCounts[templateId]);
        expect(pdf.text).toContain(`Page ${pdf.pageCount} of ${pdf.pageCount}`);
        expect(pdf.text).toContain(`Total ${TOTAL_BY_LINE_COUNT[lineCount]}`);
        for (const word of NAMES[names].expectedWords) expect(pdf.pages[0]).toContain(word);
        expectAspectRatio(pdf.images[0], LOGO_SIZES[logo]);
        expectCleanPageBreaks(pdf, lineCount, photoCount);
        const getOverflow = (sheet) => sheet.scrollWidth - sheet.clientWidth;
        expect(await page.locator('.sheet').evaluate(getOverflow)).toBe(0);
      });
    }

    test('splits none of 60 wrapping lines and 12 photos', async ({ page }) => {
      const invoice = await createInvoice({ templateId, photoCount: 12, lines: WRAPPING_LINES });
      expectCleanPageBreaks(await printInvoice(page, invoice), 60, 12);
    });

    test('the iOS pagination script keeps rows whole and repeats the header', async ({ page }) => {
      const { store, id } = await createInvoice({
        templateId,
        photoCount: 12,
        lines: WRAPPING_LINES,
      });
      const html = prepareForWebKit(await documentPaper(store, id)) + WEBKIT_TABLE_STYLES;
      expectCleanPageBreaks(await printHtml(page, html), 60, 12);
    });

    test('brands the receipt and the statement', async ({ page }) => {
      const lines = numberedLines(2);
      const { store, id, clientId } = await createInvoice({ templateId, lines, taxRate: '0' });
      await recordSending(store, id);
      const payment = { clientId, documentId: id, amount: 5000, method: 'cash' };
      const receipt = await receiptPaper(store, await recordPayment(store, payment));
      const statement = await statementPaper(store, { clientId });

      for (const { html } of [receipt, statement]) {
        const pdf = await printHtml(page, html);
        expect(pdf.pageCount).toBe(1);
        expectAspectRatio(pdf.images[0], LOGO_SIZES.wide);
        for (const expected of ['$150.06', BUSINESS.licenseNumber, BUSINESS.footer]) {
          expect(pdf.text).toContain(expected);
        }
      }
    });
  });
}

test('a logo and three photos are four embedded images @paper', async ({ page }) => {
  const pdf = await printInvoice(page, await createInvoice({ photoCount: 3 }));
  expect(pdf.images).toHaveLength(4);
});

test('two lines of 2.5 × 40.01 print a total of 200.06 @paper', async ({ page }) => {
  const invoice = await createInvoice({ lines: numberedLines(2), taxRate: '0' });
  expect((await printInvoice(page, invoice)).text).toContain('Total $200.06');
});

test('a document prints at its limits of 500 lines and 200 photos @paper', async ({ page }) => {
  const invoice = await createInvoice({ photoCount: 200, lines: numberedLines(500) });
  const pdf = await printInvoice(page, invoice);
  expect(pdf.text).toContain('Total $55,016.50');
  expectCleanPageBreaks(pdf, 500, 200);
});

test('markup in any field prints as literal text @paper', async ({ page }) => {
  const createMarkup = (field) => `</style><img/src=${field}>`;
  const fields = ['name', ...Object.keys(BUSINESS)].filter((field) => field !== 'email');
  const business = Object.fromEntries(fields.map((field) => [field, createMarkup(field)]));
  const [clientName, caption] = ['client', 'caption'].map(createMarkup);
  const notes = '<img src=x onerror=alert(1)>';

  const { store, clientId, projectId } = await createInvoice({});
  await saveBusiness(store, business);
  await saveBranding(store, { logo: null });
  await saveClient(store, { id: clientId, name: clientName });
  const evidenceIds = [(await addPhoto(store, projectId, { note: caption })).id];
  const lines = [{ description: '=1+1' }];
  const { id } = await addNumbered(store, { clientId, projectId, evidenceIds, lines, notes });
  const pdf = await printInvoice(page, { store, id });

  for (const expected of [...Object.values(business), clientName, caption, notes, '=1+1']) {
    await expect(page.locator('.sheet')).toContainText(expected);
  }
  await expect(page.locator('img')).toHaveCount(1);
  expect(pdf.text).toContain(notes);
});

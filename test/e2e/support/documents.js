import { button, expect, field, radio, sheet, tab } from './app';

/** In the editor: types a line into the open one. */
export async function fillLine(page, line) {
  const { description = 'Ridge cap shingles', quantity = '1', unitPrice = '100' } = line;
  await field(page, 'Description').fill(description);
  await field(page, 'Quantity').fill(quantity);
  await field(page, 'Unit price').fill(unitPrice);
  if (line.taxable === false) await page.getByRole('switch', { name: 'Taxable' }).click();
}

/** In the editor: picks `client` by name or adds `newClient`, then types `lines` and `fields` by label. */
export async function fillDocument(page, { client, newClient, lines = [{}], fields = {} } = {}) {
  if (client || newClient) await button(page, /^Client:/).click();
  if (client) await sheet(page).getByRole('radio', { name: client }).click();
  if (newClient) {
    await button(sheet(page), 'New client').click();
    await field(sheet(page), 'Client name').fill(newClient);
    await button(sheet(page), 'Save').click();
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (const [index, line] of lines.entries()) {
    if (index) await button(page, 'Add line').click();
    await fillLine(page, line);
  }
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
}

/** In the editor: saves, and ends on the document's screen. */
export async function saveDocument(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Share PDF')).toBeVisible();
}

/** From any tab: opens the editor on a new 'invoice' or 'estimate'. */
export async function beginDocument(page, kind = 'invoice') {
  await tab(page, 'Money').click();
  await radio(page, kind === 'invoice' ? 'Invoices' : 'Estimates').click();
  await button(page, `New ${kind}`).click();
}

/** From any tab: makes a document as `fillDocument` describes it, and ends on its screen. */
export async function addDocument(page, { kind, ...content } = {}) {
  await beginDocument(page, kind);
  await fillDocument(page, content);
  await saveDocument(page);
}

/** Draws on the open signature pad. */
export async function scribble(page) {
  const { x, y } = await sheet(page).getByRole('img', { name: 'Signature pad' }).boundingBox();
  await page.mouse.move(x + 40, y + 130);
  await page.mouse.down();
  for (let step = 1; step <= 16; step += 1) {
    await page.mouse.move(x + 40 + step * 11 + 22 * Math.cos(step), y + 105 + 35 * Math.sin(step));
  }
  await page.mouse.up();
}

/** Signs the empty signature field with this label. */
export async function sign(page, label) {
  await button(page, `${label}: Tap to sign`).click();
  await scribble(page);
  await button(sheet(page), 'Done').click();
  await expect(button(page, `${label}: sign again`)).toBeVisible();
}

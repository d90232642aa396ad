import { recordSending } from '../../src/features/documents/api';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner, setPlan } from '../support/accounts';
import { addInvoice } from '../support/documents';
import { button, expect, field, inspect, sheet, signIn, tab, test, text } from './support/app';
import { saveDocument } from './support/documents';
import { printedPdf } from './support/paper';

/** Opens the Money tab of a Professional workspace that `prepare(store)` has filled. */
async function openMoney(page, prepare) {
  const { store, login } = await newOwner();
  await prepare(store);
  await syncOnce(store);
  await signIn(page, login);
  await tab(page, 'Money').click();
  return store;
}

test('an invoice of 500 lines is edited and takes no more, and its copy waits for a number @screens', async ({
  page,
  context,
}) => {
  const lines = Array.from({ length: 500 }, (_, at) => ({ description: `Part ${at + 1}.` }));
  await openMoney(page, (store) => addInvoice(store, { lines, taxRate: '0' }));
  await button(page, /INV-0001/).click();
  await button(page, 'Edit').click();
  await button(page, 'Add line').click();
  await expect(sheet(page)).toContainText('up to 500 lines');
  await button(sheet(page), 'OK').click();

  await button(page, 'Lines 451–500').click();
  await button(page, /^Part 451\./).click();
  await field(page, 'Unit price').fill('42,50');
  await button(page, 'Move line up').click();
  await expect(field(page, 'Description')).toHaveValue('Part 451.');
  await saveDocument(page);
  await button(page, 'Lines 401–450').click();
  await expect(text(page, 'Part 451.')).toBeVisible();
  await expect(text(page, '$49,942.50').first()).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Duplicate').click();
  await saveDocument(page);
  await expect(page.getByRole('heading', { name: /^INV-0002-\w{4}$/ })).toBeVisible();
  await button(page, 'Lines 1–50').click();
  await inspect(page, 'invoice-provisional');
  await button(page, 'Share PDF').click();
  await expect(sheet(page)).toContainText('needs its final number');
  await button(sheet(page), 'OK').click();
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'INV-0002', exact: true })).toBeVisible();
  await expect(text(page, /Provisional number|This was INV/)).toHaveCount(0);
});

test('after a downgrade a fourth invoice is read-only, and still goes out with its late fee @screens', async ({
  page,
}) => {
  const { workspaceId } = await openMoney(page, async (store) => {
    for (let made = 0; made < 3; made += 1) await addInvoice(store);
    const { id } = await addInvoice(store, { issueDate: '2026-01-05', lateFeePercent: '1.5' });
    await syncOnce(store);
    await recordSending(store, id);
  });
  await expect(text(page, '4 invoices')).toBeVisible();
  await setPlan(workspaceId, 'free');
  await page.reload();
  await button(page, /^Overdue/).click();
  await expect(text(page, '1 invoice')).toBeVisible();
  await button(page, /INV-0004.*days overdue/).click();

  await expect(button(page, /This invoice is read-only/)).toBeVisible();
  await inspect(page, 'invoice-read-only');
  await button(page, 'Edit').click();
  await button(sheet(page), 'Not now').click();
  const pdf = await printedPdf(page, () => button(page, 'Share PDF').click());
  expect(pdf.text).toMatch(/Late fee.* \$3\.30/);
  expect(pdf.text).toContain('$223.30');
});

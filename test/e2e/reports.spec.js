import { dueDateOf } from '#invoicing/dates.js';
import { recordPayment } from '../../src/features/payments/api';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { addInvoice } from '../support/documents';
import {
  button,
  expect,
  inspect,
  openMore,
  radio,
  sheet,
  signIn,
  startWorkspace,
  test,
  text,
} from './support/app';
import { addDocument } from './support/documents';
import { printedPdf } from './support/paper';

test('an invoice 45 days past due ages under 31–60, on Free too @check-11 @screens', async ({
  page,
}) => {
  await startWorkspace(page);
  // The browser's time zone differs from Node's. The 'sv' locale formats a date as YYYY-MM-DD.
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const fields = { 'Issue date': dueDateOf(today, -75), 'Days to pay': '30' };
  await addDocument(page, { newClient: 'Dana Reyes', lines: [{ unitPrice: '1250' }], fields });
  await printedPdf(page, () => button(page, 'Share PDF').click());
  await button(page, 'Back').click();

  await openMore(page, 'Reports');
  await expect(button(page, /invoice/)).toHaveText(/^31–60 days\s*1 invoice\s*\$1,250\.00/);
  await inspect(page, 'reports-free');
  await button(page, 'Export PDF').click();
  await expect(sheet(page)).toContainText('come with Premium');
  await button(page, 'Not now').click();

  await button(page, /^31–60 days/).click();
  await expect(text(page, '$1,250.00 owed on 1 invoice')).toBeVisible();
  await expect(button(page, /INV-0001/)).toBeVisible();
  await inspect(page, 'reports-aging');
});

test('Premium charts a year’s profit and loss, and prints it @screens', async ({ page }) => {
  const { store, login } = await newOwner({ plan: 'premium' });
  const year = (await page.evaluate(() => new Date().getFullYear())) - 1;
  for (const [month, thousands] of Object.entries({ '03': 4, '05': 9, '06': 12, '09': 5 })) {
    const day = `${year}-${month}-15`;
    const { id } = await addInvoice(store, { issueDate: day, lines: [{ unitPrice: '12000' }] });
    await recordPayment(store, {
      documentId: id,
      amount: thousands * 110_000,
      method: 'cash',
      paidOn: day,
    });
    const category = thousands > 5 ? 'labor' : 'materials';
    await store.write((tx) =>
      tx.insert('expenses', { category, amount: thousands * 40_000, taxAmount: 0, spentOn: day }),
    );
  }
  await syncOnce(store);

  await signIn(page, login);
  await openMore(page, 'Reports');
  await radio(page, 'Year').click();
  await button(page, 'Earlier').click();
  await expect(
    page.getByRole('img', { name: /^Revenue: .*Jun \$12,000\.00.*Expenses: .*Jun \$4,800\.00/ }),
  ).toBeVisible();
  await expect(text(page, '$18,000.00').first()).toBeVisible();
  await inspect(page, 'reports');

  const pdf = await printedPdf(page, () => button(page, 'Export PDF').click());
  for (const line of [
    'Revenue $30,000.00',
    'Labor $8,400.00',
    'Profit $18,000.00',
    'Tax collected $3,000.00',
    'Total owed $19,800.00',
  ]) {
    expect(pdf.text).toContain(line);
  }
});

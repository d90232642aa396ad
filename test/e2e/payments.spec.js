import { readFileSync, writeFileSync } from 'node:fs';
import Papa from 'papaparse';
import sharp from 'sharp';
import { dayOf, dueDateOf } from '#invoicing/dates.js';
import { toCents } from '#invoicing/money.js';
import {
  button,
  expect,
  field,
  inspect,
  openMore,
  radio,
  sheet,
  startWorkspace,
  tab,
  test,
  text,
} from './support/app';
import { addDocument } from './support/documents';
import { printedPdf } from './support/paper';
import { actOnEntry, addPayment, fillPayment } from './support/payments';

const daysAgo = (days) => dueDateOf(dayOf(Date.now()), -days);
const see = (scope, content) => expect(text(scope, content, { exact: true }).first()).toBeVisible();
const seeOutcome = (page, label, amount) =>
  expect(text(page, label).locator('..')).toContainText(amount);
const back = (page) => button(page, 'Back').click();

async function sharedPdf(page, name) {
  const pdf = await printedPdf(page, () => button(page, 'Share PDF').click());
  // The button ignores clicks while its spinner is rendered.
  await expect(button(page, 'Share PDF').locator('[role=progressbar]')).toHaveCount(0);
  if (process.env.SCREENSHOTS)
    writeFileSync(`${process.env.SCREENSHOTS}/${name}-pdf.png`, pdf.picture(1));
  return pdf.text;
}

async function openInvoice(page, number) {
  await radio(page, 'Invoices').click();
  await button(page, new RegExp(number)).click();
}

test('100.00 and then 120.00 pay an invoice of 220.00 @check-06 @screens', async ({ page }) => {
  await startWorkspace(page, { taxRate: '10' });
  await addDocument(page, {
    newClient: 'Dana Reyes',
    lines: [{ quantity: '2' }],
    fields: { Deposit: '50' },
  });

  await button(page, 'Record payment').click();
  await field(page, 'Note').fill('On the porch');
  const refusals = {
    0: 'above zero',
    abc: 'digits only',
    '-5': 'above zero',
    '1.2.3': 'commas and points',
    '': 'required',
  };
  for (const [typed, message] of Object.entries(refusals)) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Save payment').click();
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
  }
  await expect(field(page, 'Note')).toHaveValue('On the porch');

  await radio(page, 'Deposit $110.00').click();
  await expect(field(page, 'Amount')).toHaveValue('110.00');
  await fillPayment(page, { method: 'Cash', Amount: '100.00', 'Cash handed over': '150' });
  await seeOutcome(page, 'Change due', '$50.00');
  await seeOutcome(page, 'Balance after', '$120.00');
  await inspect(page, 'payment-cash');
  const today = await field(page, 'Date').inputValue();
  await field(page, 'Date').pressSequentially('010527');
  await button(page, 'Save payment').click();
  await expect(page.getByRole('alert').filter({ hasText: 'four-digit year' })).toBeVisible();
  await field(page, 'Date').fill(today);
  await button(page, 'Save payment').evaluate((save) => [save.click(), save.click()]);
  await see(page, 'Partially paid');
  await see(page, 'Balance $120.00');
  await see(page, '$100.00 of $220.00 paid');
  await inspect(page, 'invoice-partly-paid');

  await button(page, 'Record payment').click();
  await radio(page, 'Balance $120.00').click();
  await button(page, 'Save payment').click();
  await see(page, 'Paid in full');
  await page.reload();
  await see(page, 'Balance $0.00');
  await expect(button(page, /^Cash/)).toHaveCount(2);
  await back(page);
  await tab(page, 'Money').click();
  await see(button(page, /INV-0001/), 'Paid');
  await button(page, /^Received in /).click();
  await expect(radio(page, 'This month')).toBeChecked();
});

test('all that happens to real payments, offline, agrees to the cent @payments @screens', async ({
  page,
  context,
}) => {
  await startWorkspace(page);
  const invoices = [
    { newClient: 'Dana Reyes', unitPrice: '1000', age: 60, 'Late fee': '1.5' },
    { client: 'Dana Reyes', unitPrice: '450', age: 9 },
    { client: 'Dana Reyes', unitPrice: '200', age: 3 },
  ];
  for (const { newClient, client, unitPrice, age, ...more } of invoices) {
    const fields = { 'Issue date': daysAgo(age), 'Days to pay': '30', ...more };
    await addDocument(page, { newClient, client, lines: [{ unitPrice }], fields });
    await back(page);
  }
  await context.setOffline(true);

  await test.step('one check across three invoices, adjusted, bounces', async () => {
    await radio(page, 'Payments').click();
    await see(page, 'No payments yet');
    await inspect(page, 'ledger-empty');
    await button(page, 'Record payment').click();
    await button(page, /^Client:/).click();
    await sheet(page).getByRole('radio', { name: 'Dana Reyes' }).click();
    await fillPayment(page, {
      method: 'Check',
      Amount: '$1,500',
      'Check number': '1042',
      Bank: 'Prairie Bank',
    });
    const choosing = page.waitForEvent('filechooser');
    await button(page, 'Choose photo').click();
    const blank = { width: 600, height: 260, channels: 3, background: '#cfe3d4' };
    const buffer = await sharp({ create: blank }).jpeg().toBuffer();
    await (await choosing).setFiles({ name: 'check.jpg', mimeType: 'image/jpeg', buffer });
    await expect(button(page, 'Remove photo')).toBeVisible();
    await see(page, '$50.00');
    await button(page, 'Adjust amounts').scrollIntoViewIfNeeded();
    await inspect(page, 'payment-split');

    await button(page, 'Adjust amounts').click();
    await field(page, 'INV-0003').fill('200');
    await seeOutcome(page, 'Split is over by', '$150.00');
    await field(page, 'INV-0001').fill('850');
    await inspect(page, 'payment-adjusted');
    await button(page, 'Save payment').click();
    await expect(button(page, 'Outstanding $150.00')).toBeVisible();

    await button(page, /Check 1042/).click();
    await expect(sheet(page)).toContainText('INV-0001 · $850.00');
    await expect(sheet(page).getByRole('img', { name: 'Photo of the check' })).toBeVisible();
    await inspect(page, 'payment-entry');
    await button(sheet(page), 'Check bounced').click();
    await field(sheet(page), 'Reason').fill('Insufficient funds');
    await inspect(page, 'payment-bounce');
    await button(sheet(page), 'Reverse').click();
    await expect(button(page, 'Outstanding $1,650.00')).toBeVisible();
  });

  await test.step('cash, a likely duplicate, and one late fee', async () => {
    await openInvoice(page, 'INV-0001');
    await addPayment(page, { method: 'Cash', Amount: '400', Reference: '=1+1' });
    await button(page, 'Record payment').click();
    await fillPayment(page, { Amount: '400' });
    await button(page, 'Save payment').click();
    await see(sheet(page), 'Already recorded?');
    await button(sheet(page), 'Cancel').click();
    await back(page);
    await button(sheet(page), 'Discard').click();

    await expect(text(page, 'A late fee of $9.00')).toBeVisible();
    await inspect(page, 'invoice-overdue');
    await sharedPdf(page, 'invoice-late');
    expect(await sharedPdf(page, 'invoice-late')).toMatch(
      /Late fee \$9\.00.*Bounced check 1042.*Balance due \$609\.00/s,
    );
    await see(page, '$400.00 of $1,009.00 paid');
    await see(page, '+$9.00');

    await button(page, 'Write off balance').click();
    await fillPayment(sheet(page), { Amount: '0.50', Reason: 'Rounded down' });
    await inspect(page, 'payment-write-off');
    await button(sheet(page), 'Write off').click();
    await see(page, 'Balance $608.50');
    await back(page);
  });

  await test.step('a card overpays, and its number is never kept', async () => {
    await openInvoice(page, 'INV-0002');
    await button(page, 'Record payment').click();
    const card = { 'Last four digits': '4242', 'Approval code': '4242 4242 4242 4242' };
    await fillPayment(page, { method: 'Card', Amount: '500', ...card });
    await button(page, /^Card brand/).click();
    await radio(sheet(page), 'Visa').click();
    await button(page, 'Save payment').click();
    await expect(text(page, 'full card number')).toBeVisible();
    await inspect(page, 'payment-card');
    await field(page, 'Approval code').fill('A7731');
    await button(page, 'Save payment').click();
    await button(sheet(page), 'Keep as credit').click();
    await see(page, 'Paid in full');
    await back(page);
  });

  await test.step('the credit and a corrected transfer pay the third', async () => {
    await openInvoice(page, 'INV-0003');
    await button(page, 'Apply credit $50.00').click();
    await inspect(page, 'payment-apply-credit');
    await button(sheet(page), 'Apply').click();
    await button(page, 'Record payment').click();
    await expect(radio(page, 'Card')).toBeChecked();
    await fillPayment(page, { method: 'Transfer', Amount: '15', 'Confirmation number': '00912' });
    await button(page, 'Save payment').click();

    await actOnEntry(page, /^Transfer/, 'Fix a mistake');
    await fillPayment(page, { Amount: '150', 'What was wrong': 'Missed a zero' });
    await inspect(page, 'payment-correct');
    await button(page, 'Save correction').click();
    await see(page, 'Paid in full');
    await inspect(page, 'invoice-paid');
    const invoice = await sharedPdf(page, 'invoice-paid');
    expect(invoice).toMatch(/Credit applied.*\$50\.00.*Transfer.*\$150\.00/s);
    expect(invoice.replace(/\s/g, '')).toContain('PAID');
    expect(invoice).not.toContain('$15.00');
    await back(page);
  });

  await test.step('a refund; then receipt, statement and CSV agree', async () => {
    await openMore(page, 'Clients');
    await button(page, /Dana Reyes/).click();
    await actOnEntry(page, /^Transfer/, 'Refund');
    await fillPayment(sheet(page), { Amount: '20.25', Reason: 'Unused flashing' });
    await radio(sheet(page), 'Write it off').click();
    await inspect(page, 'payment-refund');
    await button(sheet(page), 'Refund').click();
    await expect(button(page, /^Refund by transfer/)).toBeVisible();
    await see(page, '$608.50');
    await inspect(page, 'client-account');

    await button(page, 'Show 4 earlier entries').click();
    await actOnEntry(page, /^Visa ending 4242/, 'Receipt');
    const receipt = await sharedPdf(page, 'receipt');
    expect(receipt).toMatch(/INV-0002 \$450\.00 \$0\.00 \$450\.00\s+Client credit \$50\.00/);
    expect(receipt).toContain('Amount received $500.00');
    await inspect(page, 'receipt');
    await back(page);

    await button(page, 'Statement').click();
    const statement = await sharedPdf(page, 'statement');
    const lines = [
      'Visa ending 4242 INV-0002 $500.00',
      'Invoiced $1,659.00',
      'Received -$1,029.75',
      'Written off -$20.75',
      'Balance due $608.50',
    ];
    for (const line of lines) expect(statement).toContain(line);
    await inspect(page, 'statement');
    for (let screens = 0; screens < 3; screens += 1) await back(page);

    await tab(page, 'Money').click();
    await radio(page, 'Payments').click();
    await expect(button(page, 'Overdue $608.50')).toBeVisible();
    await inspect(page, 'ledger');
    await radio(page, 'Card $500.00').click();
    await expect(button(page, /^Dana Reyes/)).toHaveCount(1);
    await radio(page, 'All methods $1,029.75').click();
    await field(page, 'Search payments').fill('check 1042');
    await expect(button(page, /^Dana Reyes/)).toHaveCount(2);
    await button(page, 'Clear').click();
    const downloading = page.waitForEvent('download');
    await button(page, 'Export CSV').click();
    const csv = readFileSync(await (await downloading).path(), 'utf8');
    const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
    const byMethod = {};
    for (const row of data)
      byMethod[row.Method] = (byMethod[row.Method] ?? 0) + toCents(row.Received);
    expect(byMethod).toEqual({ Cash: 40000, Check: 0, Card: 50000, Transfer: 12975, '': 0 });
    expect(data.map((row) => row.Reference)).toEqual(expect.arrayContaining(["'=1+1", "'00912"]));
  });
});

import {
  button,
  expect,
  field,
  inspect,
  radio,
  sheet,
  startWorkspace,
  tab,
  test,
  text,
} from './support/app';
import {
  addDocument,
  beginDocument,
  fillDocument,
  fillLine,
  saveDocument,
  scribble,
  sign,
} from './support/documents';
import { previewOf, printedPdf } from './support/paper';
import { addProject } from './support/projects';

const section = (page, name) => page.getByRole('heading', { name, exact: true }).locator('..');
const share = (page) => printedPdf(page, () => button(page, 'Share PDF').click());

test('totals follow what is typed, and reach the list and the PDF @check-05 @screens', async ({
  page,
  context,
}) => {
  await startWorkspace(page, { taxRate: '10' });
  await tab(page, 'Money').click();
  await expect(text(page, 'No invoices yet')).toBeVisible();
  await inspect(page, 'money-empty');
  await button(page, 'New invoice').click();
  await fillDocument(page, {
    newClient: 'Dana Reyes',
    lines: [{ quantity: '2', unitPrice: '100.00' }],
    fields: { Deposit: '50' },
  });
  await expect(section(page, 'Totals')).toContainText(
    'Subtotal$200.00Tax$20.00Total$220.00Deposit due$110.00',
  );
  await inspect(page, 'editor');

  await test.step('a half-typed invoice survives closing the app', async () => {
    await button(page, 'Add line').click();
    await field(page, 'Description').fill('Neighbor disc');
    await sign(page, 'Your signature');
    await expect(page.getByRole('img', { name: 'Your signature' })).toBeVisible();
    await inspect(page, 'editor-end');
    await page.goto('/money');
    await button(page, /Unfinished invoice · Dana Reyes/).click();
    await expect(field(page, 'Description')).toHaveValue('Neighbor disc');
    await expect(field(page, 'Deposit')).toHaveValue('50');
  });

  await test.step('the line at fault opens, and a negative total is refused', async () => {
    await button(page, /Ridge cap shingles/).click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('This is required.');
    await expect(field(page, 'Unit price')).toBeFocused();
    await fillLine(page, { description: 'Neighbor discount', unitPrice: '-$1,000' });
    await expect(text(page, 'The total cannot be negative.')).toBeVisible();
    await inspect(page, 'editor-restored');
    await button(page, 'Move line up').click();
    await expect(field(page, 'Description')).toHaveValue('Neighbor discount');
    await expect(button(page, 'Move line up')).toBeDisabled();
    await button(page, 'Remove line').click();
    await button(sheet(page), 'Remove').click();
  });

  await context.setOffline(true);
  await saveDocument(page);
  await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
  await expect(section(page, 'Line items')).toContainText(
    'Subtotal$200.00Tax (10%)$20.00Total$220.00Deposit (50%)$110.00',
  );
  await button(page, 'Preview').click();
  await expect(previewOf(page).locator('body')).toContainText('Ridge cap shingles');
  await inspect(page, 'preview');
  const pdf = await share(page);
  for (const figure of ['$200.00', '$20.00', '$220.00', '$110.00']) {
    expect(pdf.text).toContain(figure);
  }

  await button(page, 'Back').click();
  await expect(text(page, 'Sent', { exact: true }).first()).toBeVisible();
  await inspect(page, 'invoice');
  await button(page, 'Back').click();
  await expect(button(page, /Dana Reyes.*Sent.*INV-0001.*\$220\.00/)).toBeVisible();
  await expect(text(page, /Unfinished/)).toHaveCount(0);
});

test('Free holds three invoices a month, a voided one included @check-02 @screens', async ({
  page,
}) => {
  await startWorkspace(page);
  await addDocument(page, { newClient: 'Łucja 王', lines: [{ unitPrice: '1.024,10' }] });
  await button(page, 'Duplicate').click();
  await saveDocument(page);
  await button(page, 'Void invoice').click();
  await button(sheet(page), 'Void').click();
  await expect(text(page, 'INV-0002 is void')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  const twice = { quantity: '2.5', unitPrice: '40.01' };
  await addDocument(page, { newClient: 'Marcus Bell', lines: [twice, twice] });
  await button(page, 'Back').click();

  await button(page, 'New invoice').click();
  await expect(sheet(page)).toContainText('Free includes 3 invoices a month');
  await button(page, 'Not now').click();

  await test.step('its address opens the editor, which saves nothing either', async () => {
    await page.goto('/documents/new?kind=invoice');
    await fillDocument(page, { client: 'Marcus Bell' });
    await button(page, 'Save').click();
    await expect(sheet(page)).toContainText('Upgrade to Professional');
    await button(page, 'Not now').click();
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
  });

  await tab(page, 'Money').click();
  await expect(text(page, '3 invoices')).toBeVisible();
  await expect(text(page, /Unfinished/)).toHaveCount(0);
  await expect(button(page, /INV-0003.*\$200\.06/)).toBeVisible();
  await inspect(page, 'money');
  await field(page, 'Search invoices').fill('lucja');
  await expect(text(page, '2 invoices')).toBeVisible();
  await radio(page, 'Void').click();
  await expect(button(page, /INV-/)).toHaveText([/INV-0002.*\$1,024\.10/]);

  await beginDocument(page, 'estimate');
  await expect(page.getByRole('heading', { name: 'New estimate' })).toBeVisible();
});

test('an estimate is signed in person, takes a deposit and becomes an invoice, offline on Free @estimates @screens', async ({
  page,
  context,
}) => {
  await startWorkspace(page, { taxRate: '8.25' });
  await context.setOffline(true);
  await addProject(page, 'Hail damage', { client: 'Dana Reyes', address: '12 Oak Street' });
  await tab(page, 'Documents').click();
  await button(page, 'New estimate').click();
  await expect(button(page, 'Client: Dana Reyes')).toBeVisible();
  await fillDocument(page, {
    lines: [
      { description: 'Architectural shingles', quantity: '20', unitPrice: '120' },
      { description: 'Tear-off and labor', unitPrice: '3,402', taxable: false },
    ],
    fields: { Deposit: '25', Notes: 'Ten-year warranty on workmanship.' },
  });
  await saveDocument(page);
  await expect(page.getByRole('heading', { name: 'EST-0001' })).toBeVisible();
  await expect(button(page, 'Convert to invoice')).toHaveCount(0);

  await button(page, 'Client signs in person').click();
  await expect(text(page, 'Estimate EST-0001 from Summit Roofing')).toBeVisible();
  await inspect(page, 'signoff');
  await field(page, 'Your name').fill('Dana Reyes');
  await button(page, 'Approve estimate').click();
  await expect(page.getByRole('alert')).toHaveText('Sign here to approve.');
  await button(page, 'Signature: Tap to sign').click();
  await button(sheet(page), 'Done').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Sign in the box first.');
  await scribble(page);
  await inspect(page, 'signature');
  await button(sheet(page), 'Done').click();
  await button(page, 'Approve estimate').click();
  await expect(text(page, 'Approved by Dana Reyes')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await button(page, 'Record deposit').click();
  await page.getByText('Deposit $1,500.00').click();
  await button(page, 'Save payment').click();
  await expect(text(page, '$1,500.00 of $1,500.00 received')).toBeVisible();
  await inspect(page, 'estimate');

  await button(page, 'Convert to invoice').click();
  await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
  await expect(text(page, 'Balance due').locator('..')).toContainText('$4,500.00');
  const pdf = await share(page);
  expect(pdf.text).toContain('Tear-off and labor');
  expect(pdf.text).toMatch(/Balance due \$4,500\.00/);

  await button(page, 'Back').click();
  await expect(button(page, 'Open invoice INV-0001')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Partially paid.*INV-0001.*\$4,500\.00 owed/)).toBeVisible();
  await expect(button(page, /Approved.*EST-0001.*Invoiced/)).toBeVisible();
  await inspect(page, 'project-documents');
});

import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { NAVY, ORANGE, logoPng, plainImage, shareInColor } from '../support/branding';
import { addInvoice } from '../support/documents';
import {
  button,
  expect,
  field,
  inspect,
  openMore,
  radio,
  sheet,
  signIn,
  tab,
  test,
  text,
} from './support/app';
import { sign } from './support/documents';
import { previewOf, printedPdf } from './support/paper';

async function chooseLogo(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'File').click();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

async function saveForm(page, confirmation) {
  await button(page, 'Save').click();
  await expect(text(page, confirmation)).toBeVisible();
}

test('@branding a logo, colors and a template set offline are in a PDF made on a second device', async ({
  page,
  context,
  newDevice,
}) => {
  const { store, login } = await newOwner();
  await addInvoice(store);
  await syncOnce(store);
  await signIn(page, login);
  await openMore(page, 'Branding');
  const preview = previewOf(page);
  await expect(preview.getByText('Dana Reyes')).toBeVisible();
  // This message also proves that CanvasKit has loaded, which must happen before going offline.
  await chooseLogo(page, await plainImage(300, 200, '#FFFFFF').png().toBuffer());
  await expect(sheet(page)).toContainText('This image is blank');
  await button(sheet(page), 'OK').click();
  await context.setOffline(true);

  const logo = await logoPng(3000, 600);
  await chooseLogo(page, logo);
  await expect(field(page, 'Main color')).toHaveValue(NAVY);
  await expect(field(page, 'Accent color')).toHaveValue(ORANGE);
  await chooseLogo(page, logo.subarray(0, 900));
  await expect(sheet(page)).toContainText('logo.png is damaged');
  await button(sheet(page), 'OK').click();
  await expect(preview.getByRole('img', { name: 'Logo' })).toBeVisible();
  await radio(page, 'Large').click();
  await inspect(page, 'branding-logo');

  await field(page, 'Main color').fill('1a73e8');
  await radio(page, 'Modern').click();
  await expect(preview.locator('.letterhead')).toHaveCSS('background-color', 'rgb(26, 115, 232)');
  await inspect(page, 'branding-template');
  await field(page, 'Footer').fill('<b>Dry since 1998</b>');
  await expect(preview.getByText('<b>Dry since 1998</b>')).toBeInViewport();
  await saveForm(page, 'Branding saved');
  await expect(button(page, /^Offline.*1 upload waiting/)).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, /waiting|Uploading|Syncing/)).toHaveCount(0);

  const office = await newDevice();
  await signIn(office, login);
  await tab(office, 'More').click();
  await expect(office.getByRole('img', { name: 'Logo' })).toBeVisible();
  await inspect(office, 'more-branded');
  await tab(office, 'Money').click();
  await button(office, /INV-0001/).click();
  const pdf = await printedPdf(office, () => button(office, 'Share PDF').click());
  expect(pdf.text).toContain('<b>Dry since 1998</b>');
  expect(pdf.images).toHaveLength(1);
  expect(pdf.images[0].inchesWide / pdf.images[0].inchesHigh).toBeCloseTo(5, 0);
  // Only modern's band covers this much of a page.
  expect(await shareInColor(pdf.picture(1), '#1A73E8')).toBeGreaterThan(0.05);
  expect(await shareInColor(pdf.picture(1), ORANGE)).toBeGreaterThan(0.005);
});

test('on Free, business details are saved and branding can only be tried @screens', async ({
  page,
}) => {
  const { login } = await newOwner({ plan: 'free' });
  await signIn(page, login);
  await openMore(page, 'Business details');
  await field(page, 'Address').fill('410 Quarry Road\nBoulder, CO 80301');
  await field(page, 'E-mail').fill('office@');
  await button(page, 'Save').click();
  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await inspect(page, 'business-details');
  await field(page, 'E-mail').fill('office@summit.example');
  await field(page, 'Deposit').fill('25%');
  await sign(page, 'Your signature');
  await saveForm(page, 'Business details saved');

  await button(page, 'Branding').click();
  const preview = previewOf(page);
  await expect(text(page, 'Sample invoice')).toBeVisible();
  await expect(preview.getByText('410 Quarry Road')).toBeVisible();
  await expect(preview.getByText('Deposit (25%)')).toBeVisible();
  await expect(preview.getByRole('img', { name: 'Signature' })).toBeVisible();
  await inspect(page, 'branding-free');
  await radio(page, 'Forest').first().click();
  await radio(page, 'Compact').click();
  await expect(preview.locator('th').first()).toHaveCSS('background-color', 'rgb(29, 81, 55)');
  await radio(page, '3').click();
  await expect(preview.locator('.across-3').first()).toBeInViewport();
  await button(page, 'Enlarge preview').click();
  await inspect(page, 'branding-enlarged');
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Professional');
  await button(sheet(page), 'Not now').click();
  await button(page, 'Back to the controls').click();
  await expect(radio(page, 'Compact')).toBeChecked();
});

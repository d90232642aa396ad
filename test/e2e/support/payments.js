import { button, expect, field, radio, sheet } from './app';

/** In the payment form: picks `method`, if given, and types `fields` by label. */
export async function fillPayment(page, { method, ...fields }) {
  if (method) await radio(page, method).click();
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
}

/** On an invoice or a client: records a payment as `fillPayment` describes it, and comes back. */
export async function addPayment(page, payment) {
  await button(page, 'Record payment').click();
  await fillPayment(page, payment);
  await button(page, 'Save payment').click();
  await expect(button(page, 'Save payment')).toBeHidden();
}

/** Opens the last entry whose row matches `name`, and picks one of its sheet's actions. */
export async function actOnEntry(page, name, action) {
  await button(page, name).last().click();
  await button(sheet(page), action).click();
}

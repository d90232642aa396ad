import { subDays } from 'date-fns';
import { dayOf } from '#invoicing/dates.js';
import { recordSending } from '../../src/features/documents/api';
import { recordPayment, reversePayment } from '../../src/features/payments/api';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { addEstimate, addInvoice, signOff } from '../../test/support/documents';

export const daysAgo = (days) => dayOf(subDays(new Date(), days));

const INVOICED_PHOTO_INDEXES = [0, 1, 3, 6];

const material = (description, quantity, unitPrice) => ({ description, quantity, unitPrice });
const labor = (...line) => ({ ...material(...line), taxable: false });

const reroof = (squares) => [
  labor('Tear off and haul away, per square', squares, '65'),
  material('Synthetic underlayment, per square', squares, '18.50'),
  material('Architectural shingles, per square', squares, '128'),
  labor('Installation, per square', squares, '155'),
];

/** Paid, part-paid, bounced, overdue and draft invoices, and a signed and a waiting estimate. */
export async function addPaperwork(store, jobs) {
  const write = (add, { id: projectId, clientId, evidenceIds = [] }, age, lines, more) =>
    add(store, {
      ...{ projectId, clientId, evidenceIds, lines },
      ...{ issueDate: daysAgo(age), taxRate: '8.25', termsDays: 30, lateFeePercent: '1.5' },
      ...more,
    });
  async function send(...document) {
    const { id } = await write(...document);
    await syncOnce(store);
    await recordSending(store, id);
    return id;
  }
  const pay = (documentId, amount, method, age, more) =>
    recordPayment(store, { documentId, amount, method, paidOn: daysAgo(age), ...more });

  await send(addInvoice, jobs.gutters, 75, [
    material('Seamless aluminum gutter, per foot', '140', '7.25'),
    labor('Installation, per hour', '9', '85'),
  ]);

  const garage = await send(addInvoice, jobs.garage, 48, reroof('9'));
  await pay(garage, 150000, 'card', 48, { detail: { brand: 'Visa', lastFour: '4417' } });
  await pay(garage, 190728, 'bank_transfer', 33, { reference: 'ACH 88210' });

  const flat = await send(addInvoice, jobs.bakery, 24, [
    material('TPO membrane, 60 mil, per square', '6', '210'),
    labor('Patch and reseal drains, per hour', '14', '85'),
  ]);
  await pay(flat, 50000, 'cash', 20);
  const check = await pay(flat, 205395, 'check', 12, { reference: '2041' });
  await reversePayment(store, check, { reason: 'bounced', paidOn: daysAgo(8) });

  const hail = await send(addInvoice, jobs.hail, 3, reroof('24'), {
    depositPercent: '30',
    evidenceIds: INVOICED_PHOTO_INDEXES.map((index) => jobs.hail.evidenceIds[index]),
  });
  await pay(hail, 272582, 'check', 3, { reference: '1187', detail: { bank: 'Flatirons Bank' } });
  await pay(hail, 300000, 'card', 0, { detail: { brand: 'Visa', lastFour: '2093' } });

  const porch = await send(addEstimate, jobs.porch, 2, reroof('5'), { depositPercent: '30' });
  await signOff(store, await store.get('documents', porch));
  await send(addEstimate, jobs.clubhouse, 1, reroof('38'), { depositPercent: '30' });
  await write(addInvoice, jobs.clubhouse, 0, [labor('Emergency tarp after the storm', '1', '450')]);
}

import { documentPaper } from '../../src/features/paper/api';
import { localStore } from '../support/device';
import { addEstimate, addInvoice, signOff } from '../support/documents';

const PROMPT = 'Sign and date to approve';

test('an unsigned estimate has a blank signature line for the client', async () => {
  const store = await localStore();
  const estimate = await addEstimate(store);
  expect((await documentPaper(store, estimate.id)).html).toContain(PROMPT);
});

test('a signed estimate has no blank signature line', async () => {
  const store = await localStore();
  const estimate = await addEstimate(store);
  await signOff(store, estimate);
  expect((await documentPaper(store, estimate.id)).html).not.toContain(PROMPT);
});

test('an invoice has no blank signature line', async () => {
  const store = await localStore();
  const invoice = await addInvoice(store);
  expect((await documentPaper(store, invoice.id)).html).not.toContain(PROMPT);
});

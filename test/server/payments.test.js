import * as api from '../../src/features/payments/api';
import { unsentCount } from '../../src/shared/sync/outbox';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { secondDevice } from '../support/devices';
import { addInvoice } from '../support/documents';
import { sumsBetween } from '../support/ledger';

test('the server keeps every kind of entry that two devices both make, and each counts once', async () => {
  const owner = await newOwner();
  const { id: documentId, clientId } = await addInvoice(owner.store);
  const pay = (values) => api.recordPayment(owner.store, { method: 'cash', ...values });
  const wrong = await pay({ documentId, amount: 1000, detail: { tendered: 20000 } });
  await pay({ clientId, amount: 5000, parts: [] });
  const stores = [owner.store, (await secondDevice(owner)).store];
  async function meet() {
    for (const store of [...stores, ...stores]) await syncOnce(store);
  }

  let corrected;
  for (const store of stores) {
    const id = await api.correctPayment(store, wrong, { amount: 10000, why: 'Missed a zero' });
    corrected ??= id;
    await api.applyCredit(store, { documentId, amount: 5000 });
  }
  await api.refundPayment(owner.store, corrected, { amount: 700, stillOwed: false });
  await meet();

  const flagged = await api.listLedger(owner.store, { flagged: true });
  expect(flagged.map(({ flag }) => flag).sort()).toEqual(['superseded', 'unfunded']);
  for (const entry of flagged) await api.markReviewed(owner.store, entry);
  await meet();

  for (const store of stores) {
    expect(await sumsBetween(store)).toMatchObject({ received: 14300, credit: 0, due: 7000 });
    expect(await api.readLedgerState(store)).toMatchObject({ flagged: 0 });
    expect(await unsentCount(store)).toBe(0);
  }
  expect(await api.listLedger(stores[1], {})).toEqual(await api.listLedger(stores[0], {}));
});

test('a payment’s text syncs unchanged, except for NUL and lone surrogates', async () => {
  const expectedText = '👷‍♀️ שלום {projects} %{name} $& "50%" \\u0000\t\r\n\u2028e\u0301';
  const text = `\ud83d\0${expectedText}\udc00`;
  const owner = await newOwner();
  const { id: documentId } = await addInvoice(owner.store);
  const values = { documentId, amount: 100, method: 'check', note: text, detail: { bank: text } };
  const paymentId = await api.recordPayment(owner.store, values);
  await syncOnce(owner.store);
  const { store } = await secondDevice(owner);
  expect(await store.get('payments', paymentId)).toMatchObject({
    note: expectedText,
    detail: { bank: expectedText },
  });
});

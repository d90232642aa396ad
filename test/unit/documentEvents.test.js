import { saveClient } from '../../src/features/clients/api';
import {
  attachEvidence,
  convertEstimate,
  readDocument,
  recordSending,
  saveDocument,
  signInPerson,
  voidDocument,
} from '../../src/features/documents/api';
import { readSettlement, recordPayment, reversePayment } from '../../src/features/payments/api';
import { localStore, setLocalPlan } from '../support/device';
import { addEstimate, addInvoice, signOff } from '../support/documents';

let now;
let store;
const goTo = (localTime) => (now = new Date(localTime).getTime());
const settled = ({ id }) => readSettlement(store, id);
const pay = ({ id }, amount) => recordPayment(store, { documentId: id, amount, method: 'check' });
const edit = ({ id }, values = { notes: 'Changed' }) => saveDocument(store, { id, ...values });

async function logged() {
  const entries = await store.all(
    "select action, label from {activity_entries} where entityType != 'clients' order by rowid",
  );
  return entries.map(({ action, label }) => `${action} ${label}`);
}

beforeEach(async () => {
  goTo('2027-03-01T09:00');
  store = await localStore({ now: () => (now += 1) });
});

describe('sending', () => {
  test('marks a document sent once, and it can still be edited', async () => {
    const invoice = await addInvoice(store);
    await recordSending(store, invoice.id);
    await recordSending(store, invoice.id);
    await edit(invoice);
    expect(await settled(invoice)).toMatchObject({ status: 'sent' });
    expect(await logged()).toEqual(['created INV-0001', 'sent INV-0001', 'edited INV-0001']);
  });

  test('saving again never moves the due date, and the due day is not overdue', async () => {
    const invoice = await addInvoice(store, { issueDate: '2027-03-01', termsDays: 30 });
    await recordSending(store, invoice.id);
    for (const notes of ['One', 'Two', 'Three']) {
      const { issueDate, termsDays } = await readDocument(store, invoice.id);
      await edit(invoice, { issueDate, termsDays, notes });
    }
    goTo('2027-03-31T20:00');
    expect(await settled(invoice)).toMatchObject({ dueDate: '2027-03-31', overdue: false });
  });

  test('three times when overdue charges one late fee', async () => {
    const values = { lines: [{ unitPrice: '1000' }], taxRate: '0', lateFeePercent: '1.5' };
    const invoice = await addInvoice(store, values);
    await recordSending(store, invoice.id);
    await pay(invoice, 40000);
    for (const day of ['04-02', '04-20', '06-01']) {
      goTo(`2027-${day}T09:00`);
      await recordSending(store, invoice.id);
    }
    expect(await settled(invoice)).toMatchObject({ lateFee: 900, balance: 60900 });
  });

  test('charges the fee that the client was shown, and none if they were shown none', async () => {
    const values = { lines: [{ unitPrice: '1000' }], taxRate: '0', lateFeePercent: '1.5' };
    const invoice = await addInvoice(store, values);
    await recordSending(store, invoice.id);
    goTo('2027-04-01T00:00');
    await recordSending(store, invoice.id, 0);
    expect(await settled(invoice)).toMatchObject({ lateFee: 0, pendingLateFee: 1500 });
    await pay(invoice, 40000);
    await recordSending(store, invoice.id, 1500);
    expect(await settled(invoice)).toMatchObject({ lateFee: 1500, balance: 61500 });
  });

  test('a backdated draft goes out without a fee', async () => {
    const invoice = await addInvoice(store, { issueDate: '2027-01-01', lateFeePercent: '5' });
    await recordSending(store, invoice.id);
    expect(await settled(invoice)).toMatchObject({ overdue: true, lateFee: 0, balance: 22000 });
  });
});

describe('an invoice', () => {
  test('is voided only with no payment, a reversed one counting as none', async () => {
    const invoice = await addInvoice(store);
    const payment = await pay(invoice, 10000);
    await expect(voidDocument(store, invoice.id)).rejects.toThrow('has a payment');
    await reversePayment(store, payment, { reason: 'bounced' });
    await voidDocument(store, invoice.id);

    await recordSending(store, invoice.id);
    expect(await settled(invoice)).toMatchObject({ status: 'void', balance: 0 });
    await expect(voidDocument(store, invoice.id)).rejects.toThrow('Only a draft or a sent');
    await expect(edit(invoice)).rejects.toThrow('This is void');
    await expect(signOff(store, invoice)).rejects.toThrow('This is void');
  });

  test('is not voided once the client has seen it', async () => {
    const invoice = await addInvoice(store);
    await signOff(store, invoice, 'declined');
    await expect(voidDocument(store, invoice.id)).rejects.toThrow('use Write off balance');
    await pay(invoice, 100);
    await expect(voidDocument(store, invoice.id)).rejects.toThrow('use Write off balance');
  });

  test('keeps the client who paid, and stops changing once it is paid', async () => {
    const invoice = await addInvoice(store);
    const { id: clientId } = await saveClient(store, { name: 'Marcus Bell' });
    await pay(invoice, 10000);
    await edit(invoice);
    await expect(edit(invoice, { clientId })).rejects.toMatchObject({ field: 'clientId' });
    await pay(invoice, 12000);
    await expect(edit(invoice)).rejects.toThrow('is paid');
    await expect(attachEvidence(store, invoice.id, [store.newId()])).rejects.toThrow('is paid');
  });

  test('is closed to a field worker', async () => {
    const invoice = await addInvoice(store);
    await store.transaction((tx) => tx.run("update {members} set role = 'field'"));
    await expect(edit(invoice)).rejects.toMatchObject({ code: 'role' });
    await expect(voidDocument(store, invoice.id)).rejects.toMatchObject({ code: 'role' });
  });
});

describe('signing in person', () => {
  test('stores the answer, the signature and the content, once', async () => {
    const estimate = await addEstimate(store);
    await signOff(store, estimate);

    const { settlement, clientSignature } = await readDocument(store, estimate.id);
    expect(settlement.status).toBe('approved');
    expect(settlement.signoff).toMatchObject({ content: { lines: estimate.lines } });
    expect(await store.files.exists(clientSignature.localPath)).toBe(true);
    expect(await logged()).toContain('approved EST-0001 · Dana Reyes');
    await expect(signOff(store, estimate, 'declined')).rejects.toThrow('already been signed');
    await expect(edit(estimate)).rejects.toThrow('has signed this off');
    await expect(voidDocument(store, estimate.id)).rejects.toThrow('Only a draft or a sent');
  });

  test('needs a signature to approve, and none to decline', async () => {
    const estimate = await addEstimate(store);
    const answer = (decision) => signInPerson(store, estimate, { signerName: 'Dana', decision });
    await expect(answer('approved')).rejects.toMatchObject({ field: 'signature' });
    await answer('declined');
    expect(await settled(estimate)).toMatchObject({ status: 'declined' });
  });

  test('is refused if the document changed after the client read it', async () => {
    const estimate = await addEstimate(store);
    await edit(estimate, { taxRate: '12' });
    await expect(signOff(store, estimate)).rejects.toThrow('was edited');
  });

  test('does not wait for the final number', async () => {
    await setLocalPlan(store, 'professional');
    const estimate = await addEstimate(store);
    await signOff(store, estimate);
    expect((await convertEstimate(store, estimate.id)).provisionalNumber).toMatch(/^INV-0001-/);
  });
});

describe('an estimate', () => {
  test('converts once, bringing its lines, evidence and deposit', async () => {
    const evidenceIds = [store.newId()];
    const estimate = await addEstimate(store, { evidenceIds, depositPercent: '50' });
    await expect(convertEstimate(store, estimate.id)).rejects.toThrow('Only an approved');
    await signOff(store, estimate);
    await pay(estimate, 11000);

    goTo('2027-03-20T09:00');
    const [invoice, again] = await Promise.all(
      [1, 2].map(() => convertEstimate(store, estimate.id)),
    );
    expect(again.id).toBe(invoice.id);
    expect(invoice).toMatchObject({ number: 'INV-0001', issueDate: '2027-03-20' });
    expect(invoice).toMatchObject({ lines: estimate.lines, evidenceIds });
    expect(await settled(invoice)).toMatchObject({ paid: 11000, balance: 11000, depositDue: 0 });
  });

  test('does not convert when declined, or past the Free limit', async () => {
    const estimates = [];
    for (const decision of ['declined', 'approved', 'approved', 'approved', 'approved']) {
      estimates.push(await addEstimate(store));
      await signOff(store, estimates.at(-1), decision);
    }
    const [declined, fourth, ...firstThree] = estimates;
    await expect(convertEstimate(store, declined.id)).rejects.toThrow('Only an approved');
    for (const { id } of firstThree) await convertEstimate(store, id);
    await expect(convertEstimate(store, fourth.id)).rejects.toThrow('Free includes 3 invoices');
  });
});

import { LIMITS } from '#invoicing/limits.js';
import { removeClient, saveClient } from '../../src/features/clients/api';
import {
  attachEvidence,
  checkRoomFor,
  listDocuments,
  readDocument,
  readForEditor,
  recordSending,
  saveDocument,
  voidDocument,
} from '../../src/features/documents/api';
import { keepDraft, listDrafts } from '../../src/features/documents/drafts';
import { countDocuments } from '../../src/features/documents/lists';
import { recordPayment } from '../../src/features/payments/api';
import { saveProject } from '../../src/features/projects/api';
import { takeOverNumbering } from '../../src/shared/db/numbering';
import { localStore, setLocalPlan } from '../support/device';
import { addEstimate, addInvoice, drawSignature, signOff } from '../support/documents';

let now;
let store;
const goTo = (localTime) => (now = new Date(localTime).getTime());
const numbers = async (filter) =>
  (await listDocuments(store, { limit: 40, ...filter })).map((row) => row.number);

async function addInvoices(count) {
  const invoices = [];
  while (invoices.length < count) invoices.push(await addInvoice(store));
  return invoices;
}

beforeEach(async () => {
  goTo('2027-03-01T09:00');
  store = await localStore({ now: () => (now += 1) });
});

describe('numbers', () => {
  test('on Free they are final at once, counted by kind, and never used again', async () => {
    await voidDocument(store, (await addInvoice(store)).id);
    await addEstimate(store);
    await addInvoice(store);
    expect(await numbers()).toEqual(['INV-0002', 'EST-0001', 'INV-0001']);
  });

  test('the ten thousandth follows the one before it', async () => {
    await addInvoice(store);
    await store.transaction((tx) => tx.run("update {documents} set number = 'INV-9999'"));
    await addInvoices(2);
    expect(await numbers()).toEqual(['INV-10001', 'INV-10000', 'INV-9999']);
  });

  test('with sync they are provisional: the invoice can be paid and not sent', async () => {
    await addInvoice(store);
    await setLocalPlan(store, 'professional');
    const [second, third] = await addInvoices(2);
    expect(second).toMatchObject({ number: null });
    expect(second.provisionalNumber).toMatch(/^INV-0002-[0-9A-F]{4}$/);
    expect(third.provisionalNumber).toBe(second.provisionalNumber.replace('0002', '0003'));

    await recordPayment(store, { documentId: second.id, amount: 5000, method: 'cash' });
    await expect(recordSending(store, second.id)).rejects.toThrow('needs its final number');
  });

  test('after a downgrade they stay provisional until the last pull', async () => {
    await store.setValue('numbersFromServer', true);
    const { id, number } = await addInvoice(store);
    expect(number).toBeNull();

    await store.transaction(takeOverNumbering);
    await addInvoice(store);
    expect(await numbers()).toEqual(['INV-0002', 'INV-0001']);
    const queued = await store.first('select payload from {outbox} where entityId = ?', [id]);
    expect(JSON.parse(queued.payload).number).toBe('INV-0001');
  });
});

describe('the Free plan', () => {
  const full = { need: 'invoicesPerMonth' };

  test('holds three invoices by the day they were made, voided ones too', async () => {
    const [first] = await addInvoices(3);
    await voidDocument(store, first.id);
    goTo('2027-03-31T23:59');
    await expect(checkRoomFor(store, 'invoice')).rejects.toMatchObject(full);
    await expect(addInvoice(store, { issueDate: '2027-04-15' })).rejects.toMatchObject(full);
    await checkRoomFor(store, 'estimate');
    await addEstimate(store);

    goTo('2027-04-01T00:00');
    expect((await addInvoice(store)).number).toBe('INV-0004');
  });

  test('after a downgrade a fourth is read-only, and is still shared and paid', async () => {
    const [first] = await addInvoices(3);
    await setLocalPlan(store, 'professional');
    const { id } = await addInvoice(store);
    await setLocalPlan(store, 'free');
    await store.transaction(takeOverNumbering);

    await saveDocument(store, { id: first.id, notes: 'Thanks' });
    await expect(saveDocument(store, { id, notes: 'Thanks' })).rejects.toThrow('read-only');
    await expect(voidDocument(store, id)).rejects.toThrow('read-only');
    await recordSending(store, id);
    await recordPayment(store, { documentId: id, amount: 22000, method: 'cash' });
    expect(await numbers({ status: 'paid' })).toEqual(['INV-0004']);
  });
});

describe('what a document holds', () => {
  const totalOf = async (values) =>
    (await store.get('documents', (await addEstimate(store, values)).id)).total;
  const times = (length, value) => Array.from({ length }, () => value);

  test.each([
    [times(3, { unitPrice: '10.10' }), '8.25', 3280],
    [[{ quantity: '45', unitPrice: '33.4567' }], '0', 150555],
    [times(2, { quantity: '2.5', unitPrice: '40.01' }), '0', 20006],
    [[{}, { unitPrice: '-100' }], '10', 0],
    [times(LIMITS.lines, {}), '0', 5_000_000],
    [[{ unitPrice: '999999999.99' }], '0', LIMITS.amount],
  ])('case %# has its total in the list', async (lines, taxRate, total) => {
    expect(await totalOf({ lines, taxRate })).toBe(total);
  });

  test.each([
    ['Add at least one line', []],
    ['up to 500 lines', times(LIMITS.lines + 1, {})],
    ['total cannot be negative', [{}, { unitPrice: '-100.01' }]],
    ['tax cannot be negative', [{ taxable: false }, { unitPrice: '-20' }]],
    ['total goes up to 999,999,999.99', [{ unitPrice: '999999999.99' }]],
    ['Line 2 comes to more', [{}, { quantity: '999999999', unitPrice: '-999999999' }]],
  ])('is refused with "%s"', async (message, lines) => {
    await expect(totalOf({ lines })).rejects.toThrow(message);
    expect(await numbers()).toEqual([]);
  });

  test('evidence is attached once, in order, up to 200 pieces', async () => {
    const ids = Array.from({ length: 201 }, store.newId);
    const { id } = await addInvoice(store, { evidenceIds: ids.slice(0, 2) });
    await attachEvidence(store, id, ids.slice(1, 200));
    await expect(attachEvidence(store, id, ids)).rejects.toThrow('up to 200 pieces');
    expect((await readDocument(store, id)).evidenceIds).toEqual(ids.slice(0, 200));
  });
});

describe('the editor', () => {
  test('starts from the business defaults, the saved signature and the project’s client', async () => {
    const signature = await drawSignature(store);
    const id = store.workspaceId;
    await store.write(async (tx) => {
      const defaults = { defaultTaxRate: '8.25', defaultTermsDays: 15, defaultNotes: 'Thanks' };
      await tx.insert('business_settings', { id, ...defaults, signatureFileId: signature.id });
      await tx.insert('files', { ...signature, ownerTable: 'business_settings', ownerId: id });
    });
    const { id: clientId } = await saveClient(store, { name: 'Dana Reyes' });
    const { id: projectId } = await saveProject(store, { name: 'Hail damage', clientId });

    const { document } = await readForEditor(store, { kind: 'invoice', projectId });
    expect(document).toMatchObject({ clientId, issueDate: '2027-03-01', taxRate: '8.25' });
    expect(document).toMatchObject({ termsDays: 15, notes: 'Thanks', signature });
    const signed = await addInvoice(store, { signature: document.signature });
    const unsigned = await addInvoice(store, { signature: null });
    expect([signed.signatureFileId, unsigned.signatureFileId]).toEqual([signature.id, null]);
  });

  test('keeps a draft for each starting point until it is saved', async () => {
    const { id: clientId } = await saveClient(store, { name: 'Dana Reyes' });
    const start = { kind: 'invoice', clientId };
    await keepDraft(store, { ...start, evidenceIds: 'a' }, { notes: 'Half a sen' });
    expect(await listDrafts(store)).toEqual([{ start, number: null, clientName: 'Dana Reyes' }]);
    expect((await readForEditor(store, { kind: 'invoice' })).draft).toBeNull();
    expect((await readForEditor(store, { ...start, evidenceIds: 'b,a' })).draft).toEqual({
      notes: 'Half a sen',
      evidenceIds: ['a', 'b'],
    });

    await expect(saveDocument(store, { ...start, lines: [] }, start)).rejects.toThrow();
    expect(await listDrafts(store)).toHaveLength(1);
    await saveDocument(store, { ...start, lines: (await addEstimate(store)).lines }, start);
    expect(await listDrafts(store)).toEqual([]);
  });

  test('refuses a client who was deleted while the draft waited', async () => {
    const { id: clientId } = await saveClient(store, { name: 'Dana Reyes' });
    await removeClient(store, clientId);
    await expect(addInvoice(store, { clientId })).rejects.toThrow('Dana Reyes has been deleted');
  });
});

test('the list filters by status and searches number, client and project', async () => {
  const { id: clientId } = await saveClient(store, { name: 'Łucja 王' });
  const { id: projectId } = await saveProject(store, { name: 'Hail damage' });
  const late = await addInvoice(store, { clientId, issueDate: '2027-01-05' });
  const dueToday = await addInvoice(store, { projectId, termsDays: 0 });
  await addInvoice(store, { clientId, projectId });
  const estimate = await addEstimate(store);
  for (const { id } of [late, dueToday, estimate]) await recordSending(store, id);
  await signOff(store, dueToday);

  const invoices = (filter) => numbers({ kind: 'invoice', ...filter });
  expect(await invoices({ status: 'unpaid' })).toEqual(['INV-0002', 'INV-0001']);
  expect(await invoices({ status: 'overdue' })).toEqual(['INV-0001']);
  expect(await invoices({ status: 'open' })).toEqual(['INV-0003', 'INV-0001']);
  expect(await invoices({ status: 'unpaid', due: ['2027-02-05', '2027-03-01'] })).toEqual([
    'INV-0002',
  ]);
  expect(await invoices({ search: 'LUCJA hail' })).toEqual(['INV-0003']);
  expect(await invoices({ search: 'inv-0002' })).toEqual(['INV-0002']);
  expect(await invoices({ search: "%'" })).toEqual([]);
  expect(await invoices({ limit: 2, offset: 2 })).toEqual(['INV-0001']);
  expect(await numbers({ kind: 'estimate', status: 'waiting' })).toEqual(['EST-0001']);
  expect(await countDocuments(store, { clientId })).toBe(2);
});

// A value that the device accepts at a limit must sync. The server rejects the next larger one.
import { randomUUID } from 'node:crypto';
import { saveClient } from '../../src/features/clients/api';
import { recordPayment } from '../../src/features/payments/api';
import { saveProject } from '../../src/features/projects/api';
import { newOwner } from '../support/accounts';
import { pushRaw, secondDevice } from '../support/devices';
import { addInvoice } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { LABEL } from '../support/marks';

// One character, but two UTF-16 code units and four UTF-8 bytes.
const createText = (length) => '🏠'.repeat(length);
const createIds = (length) => Array.from({ length }, () => randomUUID());
const createMarks = (length) => Array(length).fill({ ...LABEL, text: createText(200) });
const createLines = (length, overrides) =>
  createIds(length).map((id) => ({
    id,
    description: createText(200),
    quantity: '1.123456',
    unitPrice: '33.456789',
    taxable: true,
    inventoryItemId: null,
    ...overrides,
  }));

const AT_LIMIT = {
  clients: { name: createText(200) },
  documents: {
    lines: createLines(500),
    evidenceIds: createIds(200),
    notes: createText(10_000),
    taxRate: '8.1234',
  },
  evidence: { annotations: createMarks(500), note: createText(10_000) },
  payments: { amount: 99_999_999_999, reference: createText(200), note: createText(10_000) },
};

let owner;
let teammate;

const readFirstRow = async (store, table) =>
  (await store.rows(table, `select * from {${table}}`))[0];

beforeAll(async () => {
  owner = await newOwner();
  const { store } = owner;
  const { id: clientId } = await saveClient(store, AT_LIMIT.clients);
  const { id: projectId } = await saveProject(store, { name: createText(200), clientId });
  await addPhoto(store, projectId, AT_LIMIT.evidence);
  await addInvoice(store, { clientId, ...AT_LIMIT.documents });
  await recordPayment(store, { clientId, parts: [], method: 'check', ...AT_LIMIT.payments });
  teammate = await secondDevice(owner);
});

test.each(Object.keys(AT_LIMIT))('a row of %s at its limits syncs unchanged', async (table) => {
  expect(await readFirstRow(teammate.store, table)).toMatchObject(AT_LIMIT[table]);
});

test.each([
  ['201 pieces of evidence', 'documents', { evidenceIds: createIds(201) }],
  ['a note of 10,001 characters', 'documents', { notes: createText(10_001) }],
  ['a rate with 5 decimals', 'documents', { taxRate: '8.12345' }],
  ['a quantity with 7 decimals', 'documents', { lines: createLines(1, { quantity: '1.1234567' }) }],
  ['a price with 7 decimals', 'documents', { lines: createLines(1, { unitPrice: '1.1234567' }) }],
  ['501 marks', 'evidence', { annotations: createMarks(501) }],
])('the server rejects %s', async (_description, table, changes) => {
  const { supabase, store } = owner;
  const row = { ...(await readFirstRow(store, table)), ...changes };
  expect(await pushRaw(supabase, store.workspaceId, table, row)).toMatchObject({ code: 'invalid' });
});

import { saveClient } from '../../src/features/clients/api';
import { listDocuments } from '../../src/features/documents/api';
import { localStore } from '../support/device';
import { addInvoice } from '../support/documents';

let store;

beforeAll(async () => {
  store = await localStore();
  const clients = [{ name: 'Dana O’Reilly', phone: '5555550147' }, { name: "St. Mary's Church" }];
  for (const client of clients) {
    await addInvoice(store, { clientId: (await saveClient(store, client)).id });
  }
});

test.each([
  ["o'reilly", 'INV-0001'],
  ['oreilly', 'INV-0001'],
  ['O’Reilly, Dana', 'INV-0001'],
  ['Dana. ', 'INV-0001'],
  ['(555) 555', 'INV-0001'],
  ['\u202d(555) 555\u202c', 'INV-0001'],
  ['st marys', 'INV-0002'],
  ['#2', 'INV-0002'],
  ['INV0002', 'INV-0002'],
])('searching documents for %j finds %s', async (search, expectedNumber) => {
  expect(await listDocuments(store, { search, limit: 9 })).toMatchObject([
    { number: expectedNumber },
  ]);
});

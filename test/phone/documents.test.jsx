import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Refusal } from '../../lib/errors';
import { saveClient } from '../../src/features/clients/api';
import { listDocuments } from '../../src/features/documents/api';
import { keepDraft, listDrafts, readDraft } from '../../src/features/documents/drafts';
import { saveProject } from '../../src/features/projects/api';
import { STROKES, addEstimate, addInvoice } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { launchApp, press, type } from './support/app';

async function sign(label) {
  await press(`${label}: Tap to sign`);
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  const points = STROKES[0].map(([x, y]) => ({ x, y }));
  await act(async () => fireGestureHandler(gesture, points));
  await press('Done');
  await screen.findByRole('button', { name: `${label}: sign again` });
}

const expectListed = (store, documents) =>
  waitFor(async () => expect(await listDocuments(store, { limit: 9 })).toMatchObject(documents));

async function addItem(store) {
  await store.write(async (tx) => {
    const item = { sku: 'FELT-30', name: 'Roofing felt', unit: 'roll' };
    const { id } = await tx.insert('inventory_items', item);
    await tx.insert('inventory_prices', { id, unitPrice: '40.01' });
  });
}

test('an unfinished invoice is given a photo, signed and shared as a PDF', async () => {
  const store = await launchApp({
    async prepare(store) {
      const { id: clientId } = await saveClient(store, { name: 'Dana Reyes' });
      await addPhoto(store, (await saveProject(store, { name: 'Hail damage', clientId })).id);
      await addItem(store);
      await keepDraft(store, { kind: 'invoice' }, { notes: 'Gate code 4471' });
    },
  });
  await press('Money', 'tab');
  await press(/Unfinished invoice/);
  await press(/^Project:/);
  await press(/Hail damage/, 'radio');
  await screen.findByRole('button', { name: 'Client: Dana Reyes' });

  await press('Add from inventory');
  await press(/Roofing felt/, 'radio');
  await type('Quantity', '2,5');
  await press('Add line');
  await type('Description', 'Labor');
  await type('Unit price', '$1,024.10');
  await act(async () => fireEvent(screen.getByLabelText('Taxable'), 'valueChange', false));
  await press('Move line up');
  expect((await readDraft(store, { kind: 'invoice' })).lines).toMatchObject([
    { description: 'Labor', unitPrice: '$1,024.10', taxable: false },
    { quantity: '2,5', inventoryItemId: expect.any(String) },
  ]);
  await type('Tax rate', '10');
  expect(await screen.findAllByText('$1,134.13')).toHaveLength(2);
  await press('Attach evidence');
  await press(/^Photo/, 'checkbox');
  await press('Done');
  await screen.findByRole('button', { name: /^Remove: Photo/ });
  await sign('Your signature');
  await press('Save');

  await screen.findByRole('heading', { name: 'INV-0001' });
  await press('Preview');
  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[{ html }]] = printToFileAsync.mock.calls;
  expect(html).toMatch(/Labor.*Roofing felt \(roll\).*\$1,134\.13/s);
  expect(html).toContain('Gate code 4471');
  expect(html).toContain('data:image/svg+xml');
  expect(html).toContain('data:image/jpeg');
  await expectListed(store, [{ status: 'sent', total: 113413 }]);
  expect(await listDrafts(store)).toEqual([]);
});

test('only a PDF that reaches the share sheet sends a draft or fixes a late fee', async () => {
  const store = await launchApp({
    prepare: (store) => addInvoice(store, { issueDate: '2026-01-05', lateFeePercent: '1.5' }),
  });
  await press('Money', 'tab');
  await press(/INV-0001/);
  async function failToShare(unchanged) {
    for (const step of [printToFileAsync, shareAsync]) {
      step.mockRejectedValueOnce(new Refusal('It failed.'));
      await press('Share PDF');
      await press('OK');
    }
    await expectListed(store, [unchanged]);
  }

  await failToShare({ status: 'draft', total: 22000 });
  await press('Share PDF');
  await screen.findByText(/A late fee of \$3\.30/);
  await failToShare({ status: 'sent', total: 22000 });

  // This time the user goes on to their mail app, and never comes back.
  AppState.addEventListener.mockClear();
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await press('Share PDF');
  await waitFor(() => expect(AppState.addEventListener).toHaveBeenCalled());
  AppState.addEventListener.mock.lastCall[1]('background');
  await expectListed(store, [{ total: 22330 }]);
  expect(printToFileAsync.mock.lastCall[0].html).toContain('$223.30');
});

test('the client approves an estimate on the phone, and it becomes an invoice', async () => {
  const store = await launchApp({
    async prepare(store) {
      await addEstimate(store);
      const renumber = "update {documents} set previousNumber = number, number = 'EST-0002'";
      await store.transaction((tx) => tx.run(renumber));
    },
  });
  await press('Money', 'tab');
  await press('Estimates', 'radio');
  await press(/EST-0002/);
  await screen.findByText(/This was EST-0001/);
  await press('Client signs in person');
  await type('Your name', 'Dana Reyes');
  await sign('Signature');
  await press('Approve estimate');
  await press('Convert to invoice');

  await screen.findByRole('heading', { name: 'INV-0001' });
  expect(await listDocuments(store, { kind: 'estimate', limit: 9 })).toMatchObject([
    { status: 'approved', converted: 1 },
  ]);
});

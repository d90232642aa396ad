import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../components/navigation/navigationRef';
import { listDrafts } from '../../src/features/documents/drafts';
import { saveProject } from '../../src/features/projects/api';
import { addInvoice } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { BOX } from '../support/marks';
import { launchApp, press, type } from './support/app';

const navigateTo = (name, params) => act(async () => navigationRef.navigate(name, params));

async function openInvoiceEditor(values) {
  let invoice;
  const store = await launchApp({
    async prepare(store) {
      invoice = await addInvoice(store, values);
    },
  });
  await navigateTo('EditDocument', { id: invoice.id });
  return store;
}

test('Add line is rejected at 500 lines, and the invoice is unchanged', async () => {
  const store = await openInvoiceEditor({ lines: Array(500).fill({}) });
  await press('Add line');

  expect(await screen.findByText(/holds up to 500 lines/)).toBeOnTheScreen();
  await press('OK');
  expect(await listDrafts(store)).toEqual([]);
});

test('a note of 10,001 characters is rejected and stays in its field', async () => {
  const note = 'n'.repeat(10_001);
  await openInvoiceEditor();
  await type('Notes', note);
  await press('Save');

  expect(await screen.findByText(/at most 10,000 characters; this has 10,001/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(note);
});

test('Annotate shows the limit on a photo with 500 marks', async () => {
  let photo;
  await launchApp({
    async prepare(store) {
      const project = await saveProject(store, { name: 'Hail damage' });
      photo = await addPhoto(store, project.id, { annotations: Array(500).fill(BOX) });
    },
  });
  await navigateTo('Annotate', { ids: photo.id });

  expect(await screen.findByText(/holds up to 500 marks/)).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { dueDateOf } from '#invoicing/dates.js';
import { recordSending } from '../../src/features/documents/api';
import { listLedger, readAccount, recordPayment } from '../../src/features/payments/api';
import { addEstimate, addInvoice } from '../support/documents';
import { launchApp, press, type } from './support/app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const gone = (name) =>
  waitFor(() => expect(screen.queryAllByRole('button', { name }).length).toBe(0));

async function shared(button) {
  shareAsync.mockClear();
  await press(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return readFileSync(fileURLToPath(shareAsync.mock.calls[0][0]), 'utf8');
}

test('an invoice is paid by check, once despite a double tap, and reopens when the check bounces', async () => {
  const store = await launchApp({
    async prepare(seeded) {
      const late = {
        issueDate: dueDateOf(seeded.today(), -45),
        termsDays: 30,
        lateFeePercent: '5',
      };
      await recordSending(seeded, (await addInvoice(seeded, late)).id);
    },
  });
  await press('Money', 'tab');
  await press(/INV-0001/);
  await screen.findByText(/A late fee of \$11\.00/);
  await press('Waive late fee');
  await press('Waive');
  await gone('Waive late fee');

  await press('Record payment');
  await press('Balance $220.00', 'radio');
  await press('Check', 'radio');
  await type('Check number', '1042');
  notificationAsync.mockClear();
  const save = screen.getByRole('button', { name: 'Save payment' });
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await screen.findByText('Paid in full');
  expect(notificationAsync.mock.calls).toEqual([['success']]);

  await press(/Check 1042/);
  await press('Receipt');
  expect(await shared('Share PDF')).toMatch(/Amount received.*\$220\.00/s);
  await press('Back');

  await press(/Check 1042/);
  await press('Check bounced');
  await type('Reason', 'Account closed');
  await press('Reverse');
  await screen.findByText('$0.00 of $220.00 paid');
  expect(await listLedger(store, {})).toMatchObject([
    { cash: -22000, note: 'Account closed' },
    { cash: 22000, state: 'bounced' },
  ]);
});

test('a flagged duplicate is corrected and exported, its credit refunded, and a deposit taken', async () => {
  let clientId;
  const store = await launchApp({
    async prepare(seeded) {
      const invoice = await addInvoice(seeded);
      ({ clientId } = invoice);
      await addEstimate(seeded, { clientId, depositPercent: '25' });
      const payment = { documentId: invoice.id, amount: 10000, method: 'cash' };
      await recordPayment(seeded, payment);
      await recordPayment(seeded, payment);
    },
  });
  await press('Money', 'tab');
  await press('Payments', 'radio');
  await press('1 entry needs a look');
  await press(/Review/);
  await press('Fix a mistake');
  await type('Amount', '130,50');
  await type('What was wrong', 'Miscounted');
  await press('Save correction');
  await press('Keep as credit');
  await gone('Save correction');
  expect(await shared('Export CSV')).toContain('"100.00","-100.00","USD","Counted","Miscounted"');

  await press('Estimates', 'radio');
  await press(/EST-0001/);
  await press('Record deposit');
  await press('Save payment');
  await screen.findByText('$55.00 of $55.00 received');
  await press('Back');

  await press('More', 'tab');
  await press('Clients');
  await press(/Dana Reyes/);
  await press('Refund credit');
  await type('Reason', 'Overpaid');
  await press('Refund');
  await gone('Refund');
  await press('Statement');
  expect(await shared('Share PDF')).toMatch(/Refund by cash.*\$10\.50/s);
  expect(await readAccount(store, clientId)).toMatchObject({ owed: 0, credit: 0, deposits: 5500 });
});

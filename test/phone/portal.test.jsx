import { screen } from '@testing-library/react-native';
import { addInvoice } from '../support/documents';
import { launchApp, press } from './support/app';

test('on Free, the portal and e-mail offer the upgrade and send nothing', async () => {
  const store = await launchApp({ prepare: addInvoice });
  await press('Money', 'tab');
  await press(/INV-0001/);
  for (const action of ['Share to portal', 'E-mail']) {
    await press(new RegExp(action));
    expect(await screen.findByText('Upgrade to Professional')).toBeOnTheScreen();
    await press('Not now');
  }
  expect(await store.all('select status from {documents}')).toEqual([{ status: 'draft' }]);
});

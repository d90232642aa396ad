import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import App from '../../../App';
import { deviceParts } from '../../../lib/device';
import { createWorkspace } from '../../../src/features/workspaces/api';
import { openDevice } from '../../../src/shared/db/database';
import { setLocalPlan } from '../../support/device';

export async function press(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(target));
}

/** Android only. */
export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function type(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => void fireEvent.changeText(input, text));
}

/**
 * Launches the whole app on a device-only workspace that `prepare(store)` has filled. Resolves to a
 * store on the same database, for reading what the screens saved.
 */
export async function launchApp({ plan = 'free', prepare } = {}) {
  const device = await openDevice(await deviceParts());
  const store = await createWorkspace(device, null, {
    name: 'Summit Roofing',
    currency: 'USD',
    taxRate: '0',
  });
  await setLocalPlan(store, plan);
  await prepare?.(store);
  render(<App />);
  await screen.findByRole('tab', { name: 'More' });
  return store;
}

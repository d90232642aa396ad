import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { launchApp, press, type } from './support/app';

const heading = (name) => screen.findByRole('heading', { name });

/** Android's Back, or VoiceOver's escape gesture, while the sheet with this title is on top. */
async function backOutOf(title) {
  const top = await heading(title);
  await act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : void fireEvent(top, 'accessibilityEscape'),
  );
}

test('going back closes one sheet at a time, and asks before typed text is lost', async () => {
  await launchApp();
  await press('New project');
  await type('Project name', 'Hail damage');
  await press(/^Client:/);
  await type('Search', 'Dana');
  await press('New client');
  await type('Phone', '555 0100');
  expect(screen.queryByLabelText('Project name')).toBeNull();

  await backOutOf('New client');
  await backOutOf('Discard your changes?');
  expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Dana');
  await backOutOf('New client');
  await press('Discard');
  expect(await screen.findByLabelText('Project name')).toHaveDisplayValue('Hail damage');

  if (Platform.OS === 'android') await backOutOf('New project');
  else await press('Back');
  await press('Discard');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

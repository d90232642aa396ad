import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { STROKES } from '../support/documents';
import { launchApp, press, pressHardwareBack, type } from './support/app';

const heading = (name) => screen.findByRole('heading', { name });

/** Android's Back, or VoiceOver's escape gesture, while the sheet with this title is on top. */
async function backOutOf(title) {
  const top = await heading(title);
  if (Platform.OS === 'android') await pressHardwareBack();
  else await act(async () => void fireEvent(top, 'accessibilityEscape'));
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

test('going back asks before a drawn signature is discarded', async () => {
  await launchApp();
  await press('Money', 'tab');
  await press('New invoice');
  await press('Your signature: Tap to sign');
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  const points = STROKES[0].map(([x, y]) => ({ x, y }));
  await act(async () => fireGestureHandler(gesture, points));

  await backOutOf('Your signature');

  expect(await heading('Discard your changes?')).toBeOnTheScreen();
});

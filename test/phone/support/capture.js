import { act, screen } from '@testing-library/react-native';
import { cameraOutput } from 'expo-camera';
import { AppState } from 'react-native';
import { saveProject } from '../../../src/features/projects/api';
import { plainPicture } from '../../support/darkroom';
import { launchApp, press } from './app';

export const PHOTO_SIZE = { width: 800, height: 600 };

export const findButton = (name) => screen.findByRole('button', { name, disabled: false });

export const getCameraProps = () => screen.getByTestId('camera').props;

export const listEvidence = (store) =>
  store.rows('evidence', 'select * from {evidence} order by capturedAt');

export async function pressWhenEnabled(name) {
  await findButton(name);
  await press(name);
}

/** Sends `state` to the most recently added AppState listener. */
export async function emitAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  await act(async () => listener(state));
}

/** Launches the app on `plan` with one project and opens Capture. Resolves to the store. */
export async function openCamera(plan) {
  const bytes = await plainPicture('white', PHOTO_SIZE.width, PHOTO_SIZE.height).jpeg().toBuffer();
  cameraOutput.photo = { bytes, ...PHOTO_SIZE };
  cameraOutput.photoReady = null;
  const prepare = (store) => saveProject(store, { name: 'Hail damage' });
  const store = await launchApp({ plan, prepare });
  await press('Capture', 'tab');
  await findButton('Project: Hail damage');
  return store;
}

import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera, cameraOutput } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { renameSync } from 'node:fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import { LIMITS } from '#invoicing/limits.js';
import { stampLines } from '#invoicing/stamp.js';
import { fileOf } from '../../src/shared/media/localFiles';
import { bytesOf, variantsOf } from '../support/darkroom';
import { sha256 } from '../support/device';
import { bearsStamp } from '../support/stamps';
import { press } from './support/app';
import {
  PHOTO_SIZE,
  emitAppState,
  findButton,
  getCameraProps,
  listEvidence,
  openCamera,
  pressWhenEnabled,
} from './support/capture';
import { phone } from './support/phone';

/** Takes the first photo, waits for its copies and resolves to its evidence row. */
async function takePhoto(store) {
  await pressWhenEnabled('Take photo');
  await findButton('Photo 1');
  const [evidence] = await listEvidence(store);
  return evidence;
}

/** Presses the shutter. The camera delivers the photo when the returned function is called. */
async function startPendingPhoto() {
  let deliverPhoto;
  cameraOutput.photoReady = new Promise((resolve) => (deliverPhoto = resolve));
  await pressWhenEnabled('Take photo');
  return deliverPhoto;
}

describe('a photo', () => {
  test('is stored as a hashed original and a stamped copy', async () => {
    const store = await openCamera('free');
    const evidence = await takePhoto(store);
    const expectedHash = await sha256(cameraOutput.photo.bytes);
    expect(evidence).toMatchObject({ ...PHOTO_SIZE, source: 'camera', sha256: expectedHash });
    expect(await sha256(await bytesOf(store, evidence.id, 'original'))).toBe(expectedHash);
    const stampedCopy = await bytesOf(store, evidence.id, 'stamped');
    expect(await bearsStamp(stampedCopy, stampLines(evidence))).toBe(true);
  });

  test('opens in Annotate after Done', async () => {
    await takePhoto(await openCamera('free'));
    await press('Done');
    expect(await screen.findByRole('radio', { name: 'Arrow' })).toBeOnTheScreen();
  });

  test('is readable after an update moves the app’s directory', async () => {
    const store = await openCamera('free');
    const evidence = await takePhoto(store);
    renameSync(phone.folder, `${phone.folder}-moved`);
    phone.folder += '-moved';
    expect(await sha256(await bytesOf(store, evidence.id, 'original'))).toBe(evidence.sha256);
  });

  test('is saved when the camera is flipped during the capture', async () => {
    await openCamera('free');
    const deliverPhoto = await startPendingPhoto();
    await press('Flip camera');
    deliverPhoto();
    await findButton('Photo 1');
    expect(getCameraProps().facing).toBe('front');
  });

  test('is saved when the tab changes during the capture', async () => {
    const store = await openCamera('free');
    const deliverPhoto = await startPendingPhoto();
    await press('More', 'tab');
    deliverPhoto();
    await press('Capture', 'tab');
    await findButton('Photo 1');
    expect(await listEvidence(store)).toHaveLength(1);
  });

  test('fails with a storage message on a full disk', async () => {
    const store = await openCamera('free');
    phone.freeBytes = 0;
    await pressWhenEnabled('Take photo');
    await screen.findByText(/out of storage/);
    await press('OK');
    expect(await listEvidence(store)).toEqual([]);
  });
});

test('the torch and zoom controls set the camera’s props', async () => {
  await openCamera('free');
  await pressWhenEnabled('Zoom in');
  await press('Torch', 'switch');
  expect(getCameraProps().enableTorch).toBe(true);
  expect(getCameraProps().zoom).toBeGreaterThan(0);
});

describe('with the camera permission denied', () => {
  beforeEach(() => {
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  });

  test('the camera starts after it is granted in Settings', async () => {
    await openCamera('free');
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    await emitAppState('active');
    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  test('Import still saves a photo', async () => {
    const store = await openCamera('free');
    const pickedFile = new File(Paths.cache, 'roof.jpg');
    pickedFile.write(cameraOutput.photo.bytes);
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: pickedFile.uri }] });
    await press('Import');
    await findButton('Photo 1');
    expect(await listEvidence(store)).toMatchObject([{ source: 'import' }]);
  });
});

describe('location', () => {
  const COORDINATES = { latitude: 41.8781, longitude: -87.6298, accuracy: 4.2 };

  /** Resolves to the callbacks of the latest `watchPositionAsync` call. */
  async function waitForSubscription() {
    await waitFor(() => expect(watchPositionAsync).toHaveBeenCalled());
    const [, onPosition, onError] = watchPositionAsync.mock.lastCall;
    return { onPosition, onError };
  }

  async function emitPosition(coords) {
    const { onPosition } = await waitForSubscription();
    await act(async () => onPosition({ coords, timestamp: Date.now() }));
  }

  beforeEach(() => {
    requestForegroundPermissionsAsync.mockClear();
    watchPositionAsync.mockClear();
  });

  test('comes from the latest valid position on Premium', async () => {
    const store = await openCamera('premium');
    await emitPosition(COORDINATES);
    await emitPosition({ latitude: 0, longitude: 0, accuracy: -1 });
    expect(await takePhoto(store)).toMatchObject({ lat: 41.8781, lng: -87.6298, accuracyM: 4.2 });
  });

  test('shows as unavailable once location services are disabled', async () => {
    await openCamera('premium');
    const { onError } = await waitForSubscription();
    await act(async () => onError('Location services are disabled'));
    expect(await findButton('No location access')).toBeOnTheScreen();
  });

  test('is never requested below Premium', async () => {
    const evidence = await takePhoto(await openCamera('professional'));
    expect(evidence.locationState).toBe('off');
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('a video', () => {
  const findStampPageProps = () => waitFor(() => screen.UNSAFE_getByType('VideoStampPage').props);

  /** Opens the camera in video mode, where it will record `byteCount` bytes. Resolves to the store. */
  async function openVideoCamera(byteCount = 2_000_000) {
    cameraOutput.videoBytes = Buffer.alloc(byteCount, 'video');
    const store = await openCamera('professional');
    await press('Video', 'radio');
    return store;
  }

  async function startRecording() {
    await pressWhenEnabled('Start recording');
    await screen.findByText(/^REC 0:/);
  }

  /** Acts as a web view that cannot encode, which ends the stamping job. */
  async function skipEncoding() {
    const { onDone } = await findStampPageProps();
    await act(() => onDone(false));
  }

  /** Acts as the web view, returning the input video as the encoded copy. */
  async function echoVideo({ readPiece, writePiece, onDone }) {
    let chunk = await readPiece(0);
    for (let index = 1; chunk; index += 1) {
      await writePiece(chunk);
      chunk = await readPiece(index);
    }
    await onDone(true);
  }

  test('needs a paid plan', async () => {
    await openCamera('free');
    await press('Video', 'radio');
    await screen.findByText(/Video evidence comes with Professional/);
    await press('Not now');
    expect(getCameraProps().mode).toBe('picture');
  });

  test('gets its stamped copy from the web view', async () => {
    const store = await openVideoCamera();
    await startRecording();
    await press('Stop recording');
    const pageProps = await findStampPageProps();
    const [evidence] = await listEvidence(store);
    expect(await bearsStamp(Buffer.from(pageProps.overlay), stampLines(evidence))).toBe(true);

    await echoVideo(pageProps);
    await waitFor(async () => expect(await variantsOf(store, evidence.id)).toContain('stamped'));
    const stampedCopy = await bytesOf(store, evidence.id, 'stamped');
    expect(stampedCopy.equals(cameraOutput.videoBytes)).toBe(true);
  });

  test('is muted, with a notice, when the microphone permission is denied', async () => {
    Camera.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
    await openVideoCamera();
    await screen.findByText(/videos have no sound/);
    expect(getCameraProps()).toMatchObject({ mode: 'video', mute: true });
  });

  test('is stopped and saved when the app goes to the background', async () => {
    const store = await openVideoCamera();
    await startRecording();
    await emitAppState('background');
    await skipEncoding();
    expect(await listEvidence(store)).toMatchObject([
      { ...PHOTO_SIZE, durationMs: 12_000, sha256: await sha256(cameraOutput.videoBytes) },
    ]);
  });

  if (Platform.OS === 'android') {
    test('is stopped by Back, which leaves the camera open', async () => {
      await openVideoCamera();
      await startRecording();
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      await skipEncoding();
      await findButton('Video 1');
      expect(await findButton('Start recording')).toBeOnTheScreen();
    });
  }

  test('is stopped below 45 MB, with a message', async () => {
    const store = await openVideoCamera(LIMITS.videoBytes + 1);
    await pressWhenEnabled('Start recording');
    await screen.findByText(/stops by itself at the limit of 45 MB/);
    await press('OK');
    await skipEncoding();
    const [evidence] = await listEvidence(store);
    const original = await fileOf(store, evidence.id, 'original');
    expect(original.bytes).toBeLessThan(LIMITS.videoBytes);
  });

  test('does not start without enough free space to finish', async () => {
    const store = await openVideoCamera();
    phone.freeBytes = 60 * 1024 * 1024;
    await pressWhenEnabled('Start recording');
    await screen.findByText(/out of storage/);
    await press('OK');
    expect(await listEvidence(store)).toEqual([]);
  });
});

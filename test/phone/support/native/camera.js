// The camera leaves `lens.photo` or `lens.clip` in the cache, as the real one does.
jest.mock('expo-camera', () => {
  const { randomUUID } = jest.requireActual('node:crypto');
  const { writeFileSync } = jest.requireActual('node:fs');
  const { Component, createElement } = jest.requireActual('react');
  const { phone } = jest.requireActual('../phone');
  const lens = { photo: null, clip: Buffer.from('a clip') };

  function cached(bytes) {
    const path = `${phone.folder}/cache/${randomUUID()}`;
    writeFileSync(path, bytes);
    return `file://${path}`;
  }

  class CameraView extends Component {
    componentDidMount() {
      this.props.onCameraReady();
    }
    componentWillUnmount() {
      this.recording?.reject(new Error('Camera unmounted during taking photo process'));
    }
    async takePictureAsync() {
      const { bytes, width, height } = lens.photo;
      return { uri: cached(bytes), width, height, format: 'jpg' };
    }
    recordAsync() {
      return new Promise((resolve, reject) => (this.recording = { resolve, reject }));
    }
    stopRecording() {
      this.recording.resolve({ uri: cached(lens.clip) });
    }
    render() {
      return createElement('CameraView', { ...this.props, testID: 'camera' });
    }
  }

  const granted = () => jest.fn(async () => ({ granted: true }));
  return {
    lens,
    CameraView,
    Camera: {
      requestCameraPermissionsAsync: granted(),
      requestMicrophonePermissionsAsync: granted(),
    },
  };
});

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

// No fix arrives until a test gives `watchPositionAsync` an implementation that reports one.
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

// Like expo-camera, the mock writes each capture to the cache directory and aborts a pending one on
// unmount. Tests set `cameraOutput`: `photo`, `videoBytes`, and `photoReady`, a promise that delays
// the photo.
jest.mock('expo-camera', () => {
  const { randomUUID } = jest.requireActual('node:crypto');
  const { Component, createElement } = jest.requireActual('react');
  const { File, Paths } = jest.requireActual('../fileSystem');
  const cameraOutput = { photo: null, videoBytes: null, photoReady: null };

  function writeToCache(bytes) {
    const file = new File(Paths.cache, randomUUID());
    file.write(bytes);
    return file.uri;
  }

  class CameraView extends Component {
    componentDidMount() {
      this.props.onCameraReady();
    }
    componentWillUnmount() {
      this.unmounted = true;
      this.recording?.reject(new Error('Camera unmounted during taking photo process'));
    }
    async takePictureAsync() {
      await cameraOutput.photoReady;
      if (this.unmounted) throw new Error('Camera unmounted during taking photo process');
      const { bytes, width, height } = cameraOutput.photo;
      const uri = Paths.availableDiskSpace >= bytes.length ? writeToCache(bytes) : undefined;
      return { uri, width, height, format: 'jpg' };
    }
    async recordAsync({ maxFileSize }) {
      const { videoBytes } = cameraOutput;
      if (videoBytes.length < maxFileSize) {
        await new Promise((resolve, reject) => (this.recording = { resolve, reject }));
      }
      return { uri: writeToCache(videoBytes.subarray(0, maxFileSize)) };
    }
    stopRecording() {
      this.recording.resolve();
    }
    render() {
      return createElement('CameraView', { ...this.props, testID: 'camera' });
    }
  }

  const granted = () => jest.fn(async () => ({ granted: true }));
  return {
    cameraOutput,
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

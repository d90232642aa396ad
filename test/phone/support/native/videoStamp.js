// The web view draws nothing and runs nothing; a test plays the page's part through its props.
jest.mock('../../../../lib/VideoStampPage', () => ({
  __esModule: true,
  default: 'VideoStampPage',
}));

// Every video frame is saved as the camera mock's `cameraOutput.photo`.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = jest.requireActual('../fileSystem');
  const release = jest.fn();
  async function saveAsync() {
    const { bytes, ...size } = jest.requireMock('expo-camera').cameraOutput.photo;
    const file = new File(Paths.cache, 'frame.jpg');
    file.write(bytes);
    return { uri: file.uri, ...size };
  }
  const renderAsync = async () => ({ saveAsync, release });
  return {
    ImageManipulator: { manipulate: () => ({ renderAsync, release }) },
    SaveFormat: { JPEG: 'jpeg' },
  };
});

// The web view draws nothing and runs nothing; a test plays the page's part through its props.
jest.mock('../../../../lib/VideoStampPage', () => ({
  __esModule: true,
  default: 'VideoStampPage',
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

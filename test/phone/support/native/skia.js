// Skia is the WebAssembly build, loaded by the first job, and the worklet runtime is this thread.
jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
  async runOnRuntimeAsync(_runtime, worklet, ...args) {
    // CanvasKit needs UTF-16, which Expo's decoder lacks.
    globalThis.TextDecoder = jest.requireActual('node:util').TextDecoder;
    const { nodeSkia } = jest.requireActual('../../../support/skia');
    Object.assign(jest.requireMock('@shopify/react-native-skia').Skia, await nodeSkia());
    return worklet(...args);
  },
}));

jest.mock('expo-asset', () => {
  const actual = jest.requireActual('expo-asset');
  actual.Asset.loadAsync = async () => [
    { localUri: `file://${jest.requireActual('../../../support/skia').STAMP_FONT}` },
  ];
  return actual;
});

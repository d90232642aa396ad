// A test opens the app by a link with `phone.link = …`.
jest.mock('expo-linking', () => {
  const { phone } = jest.requireActual('../phone');
  return {
    getLinkingURL: () => phone.link,
    useLinkingURL: () => phone.link,
    clearInitialURL: () => void (phone.link = null),
    createURL: (path) => `ridgebook://${path}`,
    openURL: jest.fn(async () => true),
    openSettings: jest.fn(async () => undefined),
  };
});

// The "PDF" holds the HTML that it was made from, so a test can read what was shared.
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    const { File, Paths } = jest.requireActual('../fileSystem');
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  }),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

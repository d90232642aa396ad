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

// It runs an injected script, so `source.html` is always the page that would be on screen.
jest.mock('react-native-webview', () => {
  const React = jest.requireActual('react');
  const { runInNewContext } = jest.requireActual('node:vm');
  const { createElement: element } = React;
  function WebView({ ref, source, onLoad, ...props }) {
    const [swapped, setSwapped] = React.useState(null);
    const page = {
      DOMParser: function DOMParser() {
        this.parseFromString = (html) => ({ head: { html } });
      },
      document: {
        documentElement: { replaceChildren: (head) => setSwapped(head) },
        querySelector: () => null,
      },
    };
    React.useImperativeHandle(ref, () => ({
      injectJavaScript: (script) => runInNewContext(script, page),
    }));
    React.useEffect(() => onLoad?.(), [onLoad]);
    return element('WebView', { ...props, source: swapped ?? source });
  }
  return { WebView };
});

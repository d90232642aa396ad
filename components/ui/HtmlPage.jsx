import { useEffect, useReducer, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { PREVIEW_INSET } from '#invoicing/paper/sizes.js';
import { t } from '../../src/i18n';

const swapScript = (html, reveal) => `
  var next = new DOMParser().parseFromString(${JSON.stringify(html)}, 'text/html');
  document.documentElement.replaceChildren(next.head, next.body);
  var part = document.querySelector(${JSON.stringify(reveal)});
  if (part) scrollTo(0, part.offsetTop - ${PREVIEW_INSET});
  true;`;

// The iOS scroll view default. WebView's own default has almost no momentum, and its Android
// component does not accept the alias 'normal'.
const DECELERATION_RATE = 0.998;

const useCounter = () => useReducer((count) => count + 1, 0);

/**
 * Shows a paper, `{ html, paper }`, scaled to the width that it is given. It fills its parent and
 * scrolls. A paper that is being edited has `reveal`, a CSS selector for the part to bring into view.
 */
export default function HtmlPage({ html, reveal }) {
  const view = useRef(null);
  const [firstHtml] = useState(html);
  const [loadCount, incrementLoadCount] = useCounter();
  // The OS may kill the WebView's process under memory pressure, such as while the camera is open.
  const [mountKey, remount] = useCounter();

  // Edits are swapped in place, since a reload would flash and jump to the top at each key.
  useEffect(() => {
    if (loadCount && reveal) view.current.injectJavaScript(swapScript(html, reveal));
  }, [loadCount, html, reveal]);

  // The paper's own viewport tag scales it, and its own policy keeps any script in it from running.
  return (
    <WebView
      key={mountKey}
      ref={view}
      accessibilityLabel={t('branding.preview')}
      source={{ html: reveal ? firstHtml : html }}
      originWhitelist={['*']}
      onLoad={incrementLoadCount}
      onContentProcessDidTerminate={remount}
      onRenderProcessGone={remount}
      textZoom={100}
      decelerationRate={DECELERATION_RATE}
      nestedScrollEnabled
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });

import { useEffect, useReducer, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { PREVIEW_GUTTER } from '#invoicing/paper/sizes.js';
import { t } from '../../src/i18n';

const swapScript = (html, reveal) => `
  var next = new DOMParser().parseFromString(${JSON.stringify(html)}, 'text/html');
  document.documentElement.replaceChildren(next.head, next.body);
  var part = document.querySelector(${JSON.stringify(reveal)});
  if (part) scrollTo(0, part.offsetTop - ${2 * PREVIEW_GUTTER});
  true;`;

/**
 * Shows a paper, `{ html, paper }`, scaled to the width that it is given. It fills its parent and
 * scrolls. A paper that is being edited has `reveal`, a CSS selector for the part to bring into view.
 */
export default function HtmlPage({ html, reveal }) {
  const view = useRef(null);
  const [firstHtml] = useState(html);
  const [loads, countLoad] = useReducer((count) => count + 1, 0);

  // Edits are swapped in place, since a reload would flash and jump to the top at each key.
  useEffect(() => {
    if (loads && reveal) view.current.injectJavaScript(swapScript(html, reveal));
  }, [loads, html, reveal]);

  // The paper's own viewport tag scales it, and its own policy keeps any script in it from running.
  return (
    <WebView
      ref={view}
      accessibilityLabel={t('branding.preview')}
      source={{ html: reveal ? firstHtml : html }}
      originWhitelist={['*']}
      onLoad={countLoad}
      textZoom={100}
      nestedScrollEnabled
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });

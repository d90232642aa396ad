import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { t } from '../../src/i18n';

/** Shows a paper, `{ html, paper }`, scaled to the width that it is given. It fills its parent and scrolls. */
export default function HtmlPage({ html }) {
  // The paper's own viewport tag scales it here.
  return (
    <WebView
      aria-label={t('branding.preview')}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      textZoom={100}
      nestedScrollEnabled
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });

import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useCramped, useTheme, useWide } from '../../theme';
import Footer from './Footer';
import Header from './Header';
import ScrollBody from './ScrollBody';

/**
 * A page with a header (see `Header` for its props) and an optional `footer`, which stays above
 * the keyboard. Give `scroll={false}` when the content is a list or fills the page. `width` names
 * a theme width.
 */
export default function Screen({ scroll = true, width = 'page', footer, children, ...header }) {
  const styles = useStyles();
  const maxWidth = useTheme().width[width];
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = !useWide() && header.root;
  // In a short window, the keyboard plus a sticky footer would cover the focused field.
  const isFooterSticky = !useCramped() && scroll;
  const [footerHeight, setFooterHeight] = useState(0);
  const stickyFooterHeight = footer && isFooterSticky ? footerHeight : 0;
  return (
    <View style={[styles.page, !aboveTabBar && { paddingBottom: bottom }]}>
      <View style={[styles.column, { maxWidth }]}>
        <Header {...header} />
        {scroll ? (
          <ScrollBody stickyFooterHeight={stickyFooterHeight}>{children}</ScrollBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <KeyboardStickyView
            enabled={isFooterSticky}
            offset={{ opened: bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            <Footer>{footer}</Footer>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%' },
  fill: { flex: 1 },
  footer: { backgroundColor: colors.page },
}));

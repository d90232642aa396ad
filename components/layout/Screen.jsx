import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useTheme, useWide } from '../../theme';
import Footer from './Footer';
import Header from './Header';
import ScrollBody from './ScrollBody';

/**
 * A page with a header (see `Header` for its props) and an optional fixed `footer`. Give
 * `scroll={false}` when the content is a list or fills the page. `width` names a theme width.
 */
export default function Screen({ scroll = true, width = 'page', footer, children, ...header }) {
  const styles = useStyles();
  const maxWidth = useTheme().width[width];
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = !useWide() && header.root;
  return (
    <View style={[styles.page, !aboveTabBar && { paddingBottom: bottom }]}>
      <View style={[styles.column, { maxWidth }]}>
        <Header {...header} />
        {scroll ? <ScrollBody>{children}</ScrollBody> : <View style={styles.fill}>{children}</View>}
        {footer && <Footer>{footer}</Footer>}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%' },
  fill: { flex: 1 },
}));

import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { themed } from '../../theme';
import { RevealContext, useReveal } from './useReveal';

// Space below the focused field, for its hint or error.
const FOCUSED_FIELD_MARGIN = 48;

/**
 * A padded, scrolling column. It keeps the focused field above the keyboard and above a footer of
 * `stickyFooterHeight` points.
 */
export default function ScrollBody({ centred, stickyFooterHeight = 0, style, children }) {
  const styles = useStyles();
  const { scroller, column, reveal } = useReveal(80);
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      tabIndex={0}
      bottomOffset={stickyFooterHeight + FOCUSED_FIELD_MARGIN}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={centred && styles.centred}
    >
      <View ref={column} collapsable={false} style={[styles.column, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = themed(({ space }) => ({
  centred: { flexGrow: 1, justifyContent: 'center' },
  column: { padding: space.lg, paddingBottom: space.huge, gap: space.xl },
}));

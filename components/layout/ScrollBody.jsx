import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { themed } from '../../theme';
import { RevealContext, useReveal } from './useReveal';

/** A padded column that scrolls and keeps the focused field above the keyboard. */
export default function ScrollBody({ centred, style, children }) {
  const styles = useStyles();
  const { scroller, column, reveal } = useReveal(80);
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      tabIndex={0}
      bottomOffset={72}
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

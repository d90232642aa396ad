import { createContext, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { themed } from '../../theme';

/** A function that scrolls a view of this body into sight. */
export const RevealContext = createContext(null);

/** A padded column that scrolls and keeps the focused field above the keyboard. */
export default function ScrollBody({ centred, style, children }) {
  const styles = useStyles();
  const scroller = useRef(null);
  const column = useRef(null);
  const reveal = useCallback(
    (view) =>
      view?.measureLayout(column.current, (_x, y) =>
        scroller.current?.scrollTo({ y: Math.max(y - 80, 0) }),
      ),
    [],
  );
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      tabIndex={0}
      bottomOffset={72}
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

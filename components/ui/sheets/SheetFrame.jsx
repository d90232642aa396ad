import { Animated, Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useCramped, useWide } from '../../../theme';
import { RevealContext, useReveal } from '../../layout/useReveal';
import Layer from './Layer';
import SheetHead from './SheetHead';
import { usePullDown } from './usePullDown';

export default function SheetFrame({ title, onClose, footer, scroll = true, above, children }) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wide = useWide();
  const cramped = useCramped();
  const { grip, pulled } = usePullDown(onClose);
  const { scroller, column, reveal } = useReveal(48);

  // With little room, a fixed title and buttons would leave none for the fields.
  const allScrolls = cramped && scroll;
  const head = <SheetHead {...{ title, onClose }} grip={wide || allScrolls ? null : grip} />;
  const foot = footer && <View style={styles.body}>{footer}</View>;
  const margins = { marginTop: top + (cramped ? 12 : 48), marginBottom: bottom + 12 };
  // The keyboard shortens the sheet. Android and browsers follow the cursor by themselves.
  const followCursor = () =>
    Platform.OS === 'ios' && reveal(TextInput.State.currentlyFocusedInput());

  return (
    <Layer label={title} onClose={onClose}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={[styles.place, wide && styles.centred, { marginLeft: left, marginRight: right }]}
      >
        <Animated.View style={[styles.sheet, margins, pulled]}>
          {!allScrolls && head}
          <ScrollView
            ref={scroller}
            scrollEnabled={scroll}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            onLayout={followCursor}
          >
            <View ref={column} collapsable={false}>
              {allScrolls && head}
              <View style={styles.body}>
                <RevealContext value={reveal}>{children}</RevealContext>
              </View>
              {allScrolls && foot}
            </View>
          </ScrollView>
          {!allScrolls && foot}
        </Animated.View>
      </KeyboardAvoidingView>
      {above}
    </Layer>
  );
}

const useStyles = themed(({ colors, radius, space, width }) => ({
  scrim: { backgroundColor: colors.scrim },
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: space.md },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: width.narrow,
    flexShrink: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
}));

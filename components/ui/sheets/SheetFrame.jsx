import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../src/i18n';
import { themed, useWide } from '../../../theme';
import IconButton from '../IconButton';
import Text from '../Text';

export default function SheetFrame({ title, onClose, footer, scroll = true, above, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.place, wide && styles.centred]}
        >
          <View style={[styles.sheet, { marginTop: top + 48, marginBottom: bottom + 12 }]}>
            {!wide && <View style={styles.handle} />}
            <View style={styles.head}>
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                align="center"
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton
                icon="x"
                size={20}
                color="secondary"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView
              scrollEnabled={scroll}
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.body}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        {above}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themed(({ colors, radius, space, width }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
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
  handle: {
    width: 48,
    height: 5,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  title: { flex: 1, marginLeft: 48 },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
}));

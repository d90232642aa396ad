import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { t } from '../../../src/i18n';
import { themed } from '../../../theme';
import IconButton from '../IconButton';
import Text from '../Text';

/** A sheet's title, where a screen reader starts, and its Close. With a `grip` it has a handle. */
export default function SheetHead({ title, grip, onClose }) {
  const styles = useStyles();
  const heading = useRef(null);

  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }, []);

  return (
    <View {...grip}>
      {grip && <View style={styles.handle} />}
      <View style={styles.head}>
        <Text
          ref={heading}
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
    </View>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  handle: {
    width: 48,
    height: 5,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  title: { flex: 1, marginLeft: size.row },
}));

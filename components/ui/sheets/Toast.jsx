import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlays } from '../../../src/shared/feedback/feedback';
import { themed } from '../../../theme';
import Icon from '../Icon';
import Text from '../Text';

export default function Toast({ toast, atTop }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const remainingMs = toast.getExpiryTime() - Date.now();
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), remainingMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.toast, atTop ? { top: top + 4 } : { bottom: bottom + 96 }]}>
      <Icon name="check-circle" size={18} color="page" />
      <Text variant="small" weight="semibold" color="page" style={styles.message}>
        {toast.message}
      </Text>
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));

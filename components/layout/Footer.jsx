import { View } from 'react-native';
import { themed, useWide } from '../../theme';

/** The fixed strip under a page's content, where the thumb is. On the dashboard it keeps to the right. */
export default function Footer({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={[styles.content, useWide() && styles.wide]}>{children}</View>
    </View>
  );
}

const useStyles = themed(({ colors, space }) => ({
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: space.sm },
  wide: { minWidth: 360, alignSelf: 'flex-end' },
}));

import { View } from 'react-native';
import { themed } from '../../../theme';
import Text from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** A borderless field in a card: its label, the control, then a hint or the error. */
export default function FieldFrame({ label, required, hint, error, focused, style, children }) {
  const styles = useStyles();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, focused && (error ? styles.faulty : styles.focused), style]}>
      <Text
        variant="small"
        weight="medium"
        color={error ? 'danger' : focused ? 'link' : 'secondary'}
        style={styles.label}
      >
        {required ? `${label} *` : label}
      </Text>
      {children}
      {Boolean(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'secondary'}
          style={styles.under}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed(({ colors, space }) => ({
  field: {
    paddingLeft: space.lg - 3,
    paddingRight: space.lg,
    paddingTop: 10,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.link },
  faulty: { borderColor: colors.danger },
  label: { marginBottom: -6 },
  under: { paddingBottom: 10 },
}));

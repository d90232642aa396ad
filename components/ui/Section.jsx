import { View } from 'react-native';
import { themed } from '../../theme';
import Card from './Card';
import Text from './Text';

/** A small heading above a card of rows or fields. `bare` leaves the card out. */
export default function Section({ title, footer, bare, padded, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      {Boolean(title) && (
        <Text role="heading" aria-level={2} variant="small" weight="bold" style={styles.inset}>
          {title}
        </Text>
      )}
      {bare ? children : <Card padded={padded}>{children}</Card>}
      {Boolean(footer) && (
        <Text variant="small" color="secondary" style={styles.inset}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  section: { gap: space.sm },
  inset: { paddingHorizontal: space.xs },
}));

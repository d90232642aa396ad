import { themed } from '../../../theme';
import Icon from '../Icon';
import Tap from '../Tap';
import Text from '../Text';

/** The tappable value of a field that is filled in a picker. */
export default function Opener({ label, shown, placeholder, icon, ...tap }) {
  const styles = useStyles();
  return (
    <Tap label={`${label}: ${shown || placeholder}`} style={styles.opener} {...tap}>
      <Text color={shown ? 'text' : 'placeholder'} numberOfLines={2} style={styles.value}>
        {shown || placeholder}
      </Text>
      <Icon name={icon} />
    </Tap>
  );
}

const useStyles = themed(({ size, space }) => ({
  opener: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  value: { flex: 1, minWidth: 0, marginVertical: 10 },
}));

import { ActivityIndicator } from 'react-native';
import { Icon, Tap, Text } from '../../components/ui';
import { themed } from '../../theme';
import { ON_BLACK } from '../evidence/onBlack';

/** A control that stays legible over any picture: round with an icon alone, a pill with a title. */
export default function CameraButton({ icon, title, after, lit, busy, style, ...tap }) {
  const styles = useStyles();
  const ink = lit ? ON_BLACK.page : ON_BLACK.text;
  return (
    <Tap style={[styles.button, title && styles.pill, lit && styles.lit, style]} {...tap}>
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={title ? 16 : 22} color={ink} />
      )}
      {Boolean(title) && (
        <Text
          variant="small"
          weight="semibold"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {after && <Icon name={after} size={16} color={ink} />}
    </Tap>
  );
}

const useStyles = themed(({ radius, size, space }) => ({
  button: {
    minWidth: size.row,
    height: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    backgroundColor: ON_BLACK.control,
  },
  pill: { height: size.touch, paddingHorizontal: space.md + 2 },
  lit: { backgroundColor: ON_BLACK.text },
  title: { flexShrink: 1 },
}));

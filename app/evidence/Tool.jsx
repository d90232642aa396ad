import { ActivityIndicator } from 'react-native';
import { Icon, Tap, Text } from '../../components/ui';
import { themed, useTheme } from '../../theme';
import { ON_BLACK } from './onBlack';

/**
 * A target for a gloved thumb: an icon over its `title`, or a square with only a `label`. `on` is
 * the state of a radio or switch. It suits a black page, or with `onPage` the theme's.
 */
export default function Tool({ icon, title, label = title, on, onPage, color = 'text', ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = onPage ? colors[color] : ON_BLACK.text;
  return (
    <Tap
      label={label}
      aria-checked={on}
      style={[
        styles.tool,
        title ? styles.shared : styles.square,
        onPage && styles.onPage,
        on && styles.on,
      ]}
      {...props}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden color={ink} />
          ) : (
            <Icon name={icon} size={22} color={ink} />
          )}
          {Boolean(title) && (
            <Text
              variant="caption"
              weight="semibold"
              color={ink}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </Text>
          )}
        </>
      )}
    </Tap>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  tool: {
    minHeight: size.main,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: ON_BLACK.control,
  },
  shared: { flex: 1 },
  square: { width: size.main },
  onPage: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  on: { backgroundColor: colors.primary },
}));

import { ActivityIndicator } from 'react-native';
import { themed, useTheme } from '../../theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

const INK = {
  primary: 'onFill',
  success: 'onFill',
  danger: 'onFill',
  secondary: 'text',
  link: 'link',
  dangerLink: 'danger',
};

/** `main` is the screen's one large action. An async `onPress` shows progress by itself. */
export default function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  main,
  busy,
  style,
  ...props
}) {
  const styles = useStyles();
  const ink = useTheme().colors[INK[variant]];
  return (
    <Tap
      label={label}
      style={[styles.button, styles[variant], main && styles.main, style]}
      {...props}
    >
      {(running) => (
        <>
          {busy || running ? (
            <ActivityIndicator aria-hidden color={ink} />
          ) : (
            icon && <Icon name={icon} color={ink} />
          )}
          <Text
            variant={main ? 'heading' : 'body'}
            weight="semibold"
            color={ink}
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
        </>
      )}
    </Tap>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  button: {
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  main: { minHeight: size.main },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  success: { backgroundColor: colors.successFill },
  danger: { backgroundColor: colors.dangerFill },
  secondary: { backgroundColor: colors.sunken },
}));

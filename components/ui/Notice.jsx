import { View } from 'react-native';
import { themed, useTheme } from '../../theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

const ICONS = {
  info: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

/** A tinted message within a screen. With `onPress` it leads somewhere. */
export default function Notice({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  onPress,
  style,
}) {
  const styles = useStyles();
  const { text, tint } = useTheme().tones[tone];
  const Frame = onPress ? Tap : View;
  return (
    <Frame
      role={onPress ? 'button' : 'status'}
      onPress={onPress}
      style={[styles.notice, { backgroundColor: tint, borderColor: `${text}33` }, style]}
    >
      <Icon name={icon} size={18} color={text} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="small" weight="bold" color={text}>
            {title}
          </Text>
        )}
        <Text variant="small" weight="medium" color={text}>
          {message}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={18} color={text} />}
    </Frame>
  );
}

const useStyles = themed(({ radius, size, space }) => ({
  notice: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
}));

import { View } from 'react-native';
import { themed, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';

export default function Pill({ label, tone = 'neutral', icon, outlined, style }) {
  const styles = useStyles();
  const { text, tint } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.pill,
        outlined ? { borderColor: text } : { borderColor: `${text}22`, backgroundColor: tint },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="caption" weight="semibold" color={text}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themed(({ radius, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.round,
  },
}));

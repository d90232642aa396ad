import { View } from 'react-native';
import { useTheme } from '../../theme';
import Text from './Text';

const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export default function Avatar({ name, size = 44 }) {
  const { text, tint } = useTheme().tones.info;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text allowFontScaling={false} weight="bold" color={text}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

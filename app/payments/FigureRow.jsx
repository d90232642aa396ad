import { View } from 'react-native';
import { Tap, Text } from '../../components/ui';
import { useFormat } from '../../src/shared/format/useFormat';
import { themed, useWide } from '../../theme';

function Figure({ label, cents, color, chosen, onPress, small }) {
  const styles = useStyles();
  const { money } = useFormat();
  const large = useWide() ? 'figure' : 'body';
  const Frame = onPress ? Tap : View;
  const choice = chosen !== undefined && { role: 'radio', 'aria-checked': chosen };
  return (
    <Frame
      accessible
      onPress={onPress}
      style={[styles.figure, chosen && styles.chosen]}
      {...choice}
    >
      <Text variant="caption" color={choice ? 'link' : 'secondary'}>
        {label}
      </Text>
      <Text
        figures
        variant={small ? 'small' : large}
        weight={small ? 'semibold' : 'bold'}
        color={cents ? color : 'text'}
      >
        {cents === undefined ? '–' : money(cents)}
      </Text>
    </Frame>
  );
}

/**
 * Amounts of `{ label, cents, color, onPress }` side by side, wrapping when they are long. With
 * `chosen` they are also a choice.
 */
export default function FigureRow({ figures, small }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.filter(Boolean).map((figure) => (
        <Figure key={figure.label} small={small} {...figure} />
      ))}
    </View>
  );
}

const useStyles = themed(({ colors, radius, space, tones }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.sm, paddingVertical: 6 },
  figure: {
    flexGrow: 1,
    paddingHorizontal: space.sm - 1,
    paddingVertical: space.xs,
    gap: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control - 2,
  },
  chosen: { backgroundColor: tones.info.tint, borderColor: colors.link },
}));

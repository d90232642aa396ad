import { View } from 'react-native';
import { Tap, Text } from '../../components/ui';
import { useFormat } from '../../src/shared/format/useFormat';
import { themed, useWide } from '../../theme';

/** Labeled amounts side by side in a card, wrapping when they are long. Each may have an `onPress`. */
export default function FigureRow({ figures, small }) {
  const styles = useStyles();
  const { money } = useFormat();
  const large = useWide() ? 'figure' : 'heading';
  return (
    <View style={styles.row}>
      {figures.filter(Boolean).map(({ label, cents, color, onPress }) => {
        const Frame = onPress ? Tap : View;
        return (
          <Frame key={label} accessible onPress={onPress} style={styles.figure}>
            <Text variant="caption" color="secondary">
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
      })}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  figure: { flexGrow: 1, padding: space.sm, gap: 2 },
}));

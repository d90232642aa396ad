import { ScrollView, View } from 'react-native';
import { themed } from '../../theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** One choice among `options` of `{ value, label, icon }`, in a row that scrolls or, with `wrap`, wraps. */
export default function Chips({ options, value, onChange, label, wrap }) {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, wrap ? styles.wrapped : styles.inset]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onFill' : 'text';
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={ink} />}
            <Text variant="small" weight="semibold" color={ink}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
  wrapped: { flexWrap: 'wrap' },
  chips: { flexDirection: 'row', gap: space.sm },
  chip: {
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

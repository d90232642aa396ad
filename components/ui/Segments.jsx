import { View } from 'react-native';
import { themed } from '../../theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** Two to four equal choices of `{ value, label, icon }`, all in view. */
export default function Segments({ options, value, onChange, label }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onFill' : 'text';
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={ink} />}
            <Text variant="small" weight="semibold" align="center" color={ink}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  segment: {
    flex: 1,
    minHeight: size.touch,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control - 2,
  },
  chosen: { backgroundColor: colors.primary },
}));

import { View } from 'react-native';
import { themed, useTheme } from '../../theme';

export default function Meter({ value, max, label, color = 'primary', style }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { backgroundColor, width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed(({ colors, radius }) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.sunken },
  fill: { height: 8, borderRadius: radius.round },
}));

import { View } from 'react-native';
import { themed } from '../../theme';
import Tap from './Tap';
import Text from './Text';

/**
 * A label and its value. It hides when the value is empty. `stacked` suits long text, and `nested`
 * indents a subtotal of the row above.
 */
export default function ValueRow({ label, value, strong, stacked, nested, color, onPress }) {
  const styles = useStyles();
  if (!value && value !== 0) return null;
  const Frame = onPress ? Tap : View;
  return (
    <Frame
      onPress={onPress}
      style={[styles.frame, !stacked && styles.row, nested && styles.nested]}
    >
      <Text
        variant={stacked ? 'small' : 'body'}
        color={strong ? 'text' : 'secondary'}
        weight={strong && 'semibold'}
        style={!stacked && styles.label}
      >
        {label}
      </Text>
      <Text
        figures={!stacked && !/[a-z]{2}/i.test(value)}
        selectable={!onPress}
        color={color ?? (onPress ? 'link' : 'text')}
        weight={strong ? 'bold' : !stacked && 'medium'}
        style={!stacked && styles.value}
      >
        {value}
      </Text>
    </Frame>
  );
}

const useStyles = themed(({ size, space }) => ({
  frame: { minHeight: size.row, paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  nested: { paddingLeft: space.huge },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
}));

import { View } from 'react-native';
import { useTheme } from '../../theme';

/** A column, or with `row` a centred row, whose `gap` names a theme space. */
export default function Stack({ row, gap = 'md', grow, wrap, align, justify, style, ...props }) {
  const layout = {
    flexDirection: row ? 'row' : 'column',
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: useTheme().space[gap] ?? 0,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}

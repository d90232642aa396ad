import { Text as NativeText } from 'react-native';
import { themed, useTheme } from '../../theme';

/** `color` and `weight` name theme entries. `figures` lines digits up, for money. */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  figures,
  style,
  ...props
}) {
  const { colors, font } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        { color: colors[color] ?? color, textAlign: align },
        weight && { fontFamily: font[weight] },
        figures && styles.figures,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themed(({ font }) => ({
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: font.semibold, fontSize: 17, lineHeight: 23 },
  title: { fontFamily: font.bold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  large: { fontFamily: font.bold, fontSize: 28, lineHeight: 34 },
  display: { fontFamily: font.bold, fontSize: 34, lineHeight: 41 },
  figures: { fontVariant: ['tabular-nums'] },
}));

import { TextInput } from 'react-native';
import { themed, useTheme } from '../../theme';

/** A bare text input in the app's type. Whatever frames it shows the focus. */
export default function Input({ label, style, ...props }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.placeholder}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = themed(({ colors, font, size }) => ({
  input: {
    minHeight: size.touch,
    minWidth: 0,
    padding: 0,
    fontFamily: font.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

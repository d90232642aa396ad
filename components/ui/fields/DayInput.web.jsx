import { useTheme } from '../../../theme';

export default function DayInput({ label, value, max = '9999-12-31', onChange, onFocusChange }) {
  const { colors, dark, font, size } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      max={max}
      onChange={(event) => onChange(event.target.value || null)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={{
        flex: 1,
        minWidth: 0,
        height: size.touch,
        padding: 0,
        border: 0,
        outline: 0,
        background: 'none',
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${font.regular}`,
      }}
    />
  );
}

import { Pressable, StyleSheet } from 'react-native';
import { useAction } from '../../src/shared/feedback/useAction';

/**
 * The base of everything tappable. It shows the press, shows any failure of `onPress`, and ignores
 * taps until an async `onPress` ends. `children` may be a function of whether it is busy.
 */
export default function Tap({
  onPress,
  label,
  role = 'button',
  disabled,
  style,
  children,
  ...props
}) {
  const { run, busy } = useAction(() => onPress?.());
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });

import { themed } from '../../theme';
import Icon from './Icon';
import Tap from './Tap';

/** `label` is what a screen reader says. */
export default function IconButton({ icon, color = 'text', size = 22, style, ...props }) {
  const styles = useStyles();
  return (
    <Tap style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Tap>
  );
}

const useStyles = themed(({ radius, size }) => ({
  button: {
    width: size.row,
    height: size.row,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

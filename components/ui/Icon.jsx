import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '../../theme';

export default function Icon({ name, size = 20, color = 'secondary', style }) {
  const { colors } = useTheme();
  return (
    <Feather aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}

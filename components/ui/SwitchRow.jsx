import { Platform, Switch } from 'react-native';
import { useTheme } from '../../theme';
import Row from './Row';

export default function SwitchRow({ title, value, onChange, disabled, ...row }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ true: colors.primary, false: colors.outline }}
      thumbColor={colors.onFill}
      {...Platform.select({ web: { activeThumbColor: colors.onFill, style: { height: 26 } } })}
    />
  );
  return <Row title={title} right={control} {...row} />;
}

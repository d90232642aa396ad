import { ActivityIndicator } from 'react-native';
import { t } from '../../src/i18n';
import { useTheme } from '../../theme';

export default function Spinner() {
  const { colors, space } = useTheme();
  return (
    <ActivityIndicator
      accessible
      aria-label={t('common.loading')}
      size="large"
      color={colors.link}
      style={{ padding: space.huge }}
    />
  );
}

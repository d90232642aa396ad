import { ActivityIndicator } from 'react-native';
import { Stack, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { ON_BLACK } from '../evidence/onBlack';

/** Replaces the preview while the camera initializes or its permission prompt is open. */
export default function CameraStarting() {
  return (
    <Stack align="center">
      <ActivityIndicator aria-hidden size="large" color={ON_BLACK.secondary} />
      <Text align="center" color={ON_BLACK.secondary}>
        {t('capture.starting')}
      </Text>
    </Stack>
  );
}

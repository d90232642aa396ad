import { ScrollView } from 'react-native';
import { Button, Icon, Text } from '../../components/ui';
import { openAppSettings } from '../../lib/appSettings';
import { t } from '../../src/i18n';
import { themed } from '../../theme';
import { ON_BLACK } from '../evidence/onBlack';

/** Says why there is no picture and what to do about it. */
export default function CameraProblem({ problem, onRetry }) {
  const styles = useStyles();
  const denied = problem === 'denied';
  const remedy = denied && t(openAppSettings ? 'capture.allow.phone' : 'capture.allow.browser');
  const action =
    denied && openAppSettings
      ? { title: t('capture.allow.open'), onPress: () => openAppSettings(onRetry) }
      : { title: t('common.retry'), onPress: onRetry };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name="camera-off" size={36} color={ON_BLACK.secondary} />
      <Text role="heading" aria-level={2} variant="title" align="center" color={ON_BLACK.text}>
        {t(`capture.camera.${problem}.title`)}
      </Text>
      <Text align="center" color={ON_BLACK.secondary} style={styles.message}>
        {[t(`capture.camera.${problem}.message`), remedy].filter(Boolean).join(' ')}
      </Text>
      <Button {...action} style={styles.action} />
    </ScrollView>
  );
}

const useStyles = themed(({ space }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  message: { maxWidth: 360 },
  action: { marginTop: space.sm, paddingHorizontal: space.xxl },
}));

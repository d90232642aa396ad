import { openAppSettings } from '../../lib/appSettings';
import { t } from '../../src/i18n';
import { ask, offerUpgrade } from '../../src/shared/feedback/feedback';
import CameraButton from './CameraButton';

const ICONS = { locked: 'lock', searching: 'crosshair', located: 'map-pin', refused: 'slash' };

/** Says whether shots get coordinates just now and, when tapped, why. */
export default function LocationChip({ locator: { status, accuracyM, retry } }) {
  const title = t(`capture.location.${status}.title`);
  const accuracy = accuracyM > 0 && `±${Math.ceil(accuracyM)} m`;

  async function explain() {
    if (status === 'locked') return offerUpgrade('location');
    const message = t(`capture.location.${status}.message`);
    if (status !== 'refused') return ask({ title, message, action: t('common.ok'), cancel: null });
    const agreed = await ask({
      title,
      message: `${message} ${t(openAppSettings ? 'capture.allow.phone' : 'capture.allow.browser')}`,
      action: t(openAppSettings ? 'capture.allow.open' : 'common.retry'),
    });
    return agreed && (openAppSettings ? openAppSettings(retry) : retry());
  }

  return (
    <CameraButton
      icon={ICONS[status]}
      title={accuracy || t(`capture.location.${status}.short`)}
      label={accuracy ? `${title}, ${accuracy}` : title}
      onPress={explain}
    />
  );
}

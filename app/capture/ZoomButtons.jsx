import { Stack } from '../../components/ui';
import { t } from '../../src/i18n';
import CameraButton from './CameraButton';

const STEP = 0.25;

/** Zoom for gloved hands, which cannot pinch. */
export default function ZoomButtons({ camera: { zoom, zoomBy } }) {
  return (
    <Stack gap="sm" style={{ alignSelf: 'flex-end' }}>
      <CameraButton
        icon="zoom-in"
        label={t('capture.zoomIn')}
        disabled={zoom === 1}
        onPress={() => zoomBy(STEP)}
      />
      <CameraButton
        icon="zoom-out"
        label={t('capture.zoomOut')}
        disabled={zoom === 0}
        onPress={() => zoomBy(-STEP)}
      />
    </Stack>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../components/navigation/useBackButton';
import { Notice, ReadOnlyNotice, Stack } from '../../components/ui';
import { rememberProject } from '../../src/features/capture/api';
import { useCaptureProject } from '../../src/features/capture/queries';
import { t } from '../../src/i18n';
import { showFailure } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';
import { themed, useWide } from '../../theme';
import { ON_BLACK } from '../evidence/onBlack';
import CameraButton from './CameraButton';
import CameraControls from './CameraControls';
import CameraProblem from './CameraProblem';
import CameraStarting from './CameraStarting';
import LocationChip from './LocationChip';
import ProjectChooser from './ProjectChooser';
import RecordingTimer from './RecordingTimer';
import ShotStrip from './ShotStrip';
import UnstampedNotice from './UnstampedNotice';
import { useCamera } from './useCamera';
import { useLocator } from './useLocator';
import { useShooting } from './useShooting';
import Viewfinder from './Viewfinder';
import ZoomButtons from './ZoomButtons';

export default function CaptureScreen({ navigation, route: { params } }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const sideways = width > height && height < 520;
  // In a narrow window the tab bar keeps the home bar clear.
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useWide() ? bottom : 0;

  const store = useStore();
  const { data: project } = useCaptureProject(params?.projectId);
  const projectId = project?.id;
  const [choosing, setChoosing] = useState(false);
  const camera = useCamera({ focused: useIsFocused() });
  // After the camera's prompt, since Android shows one at a time.
  const locator = useLocator({ active: Boolean(camera.ready) });
  const { shots, shoot, importFromLibrary, finish } = useShooting({ projectId, camera, locator });
  useBackButton(camera.recording ? camera.stop : undefined);

  useEffect(() => {
    if (projectId) rememberProject(store, projectId).catch(showFailure);
  }, [store, projectId]);

  const choose = () => setChoosing(true);
  const openShot = (id) => navigation.navigate('Viewer', { id });

  /** Leaves for the project, with Annotate on top of it when asked for. */
  async function leave({ annotate }) {
    const ids = await finish();
    navigation.navigate('Projects');
    if (project && (ids.length || params?.projectId)) {
      navigation.navigate('Project', { id: project.id });
    }
    if (annotate && ids.length) navigation.navigate('Annotate', { ids: ids.join() });
  }

  return (
    <View style={[styles.screen, sideways && styles.sideways]}>
      <View style={styles.preview}>
        <Viewfinder camera={camera} />
        <Stack row gap="sm" justify="space-between">
          {camera.recording ? (
            <RecordingTimer startedAt={camera.recording.startedAt} />
          ) : (
            <CameraButton
              after="chevron-down"
              title={project?.name ?? t('capture.project.choose')}
              label={project ? t('capture.project.current', project) : undefined}
              onPress={choose}
              style={styles.project}
            />
          )}
          {!camera.problem && <LocationChip locator={locator} />}
        </Stack>
        <ReadOnlyNotice projectId={projectId} />
        <UnstampedNotice />
        {camera.type === 'video' && camera.ready && !camera.sound && (
          <Notice tone="warning" icon="mic-off" message={t('capture.silent')} />
        )}
        <View style={styles.middle}>
          {camera.live && !camera.ready && !camera.problem && <CameraStarting />}
          {camera.problem && <CameraProblem problem={camera.problem} onRetry={camera.retry} />}
          {camera.canZoom && <ZoomButtons camera={camera} />}
        </View>
        <ShotStrip shots={shots} capturing={camera.capturing} onOpen={openShot} />
      </View>
      <View style={{ paddingBottom }}>
        <CameraControls
          camera={camera}
          sideways={sideways}
          onShoot={project ? shoot : choose}
          onImport={project ? importFromLibrary : choose}
          onClose={() => leave({ annotate: false })}
          onDone={shots.length ? () => leave({ annotate: true }) : undefined}
        />
      </View>
      {choosing && (
        <ProjectChooser
          value={projectId}
          onPick={(id) => navigation.setParams({ projectId: id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  screen: { flex: 1, backgroundColor: ON_BLACK.page },
  sideways: { flexDirection: 'row' },
  // iOS crops each photo to the preview's aspect ratio, so the preview excludes the controls and
  // stays close to the sensor's 3:4.
  preview: { flex: 1, gap: space.sm, padding: space.md },
  project: { flexShrink: 1 },
  middle: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
}));

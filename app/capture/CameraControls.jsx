import { View } from 'react-native';
import { Stack, Tap } from '../../components/ui';
import { t } from '../../src/i18n';
import { useAction } from '../../src/shared/feedback/useAction';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useAccess } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import { ON_BLACK } from '../evidence/onBlack';
import CameraButton from './CameraButton';

function Shutter({ camera: { type, ready, recording, stop }, onShoot }) {
  const styles = useStyles();
  const face = recording ? 'stop' : type;
  return (
    <Tap
      label={t(`capture.shutter.${face}`)}
      disabled={!ready && !recording}
      onPress={recording ? stop : onShoot}
      style={styles.ring}
    >
      {(busy) => <View style={[styles.disc, styles[face], busy && styles.exposing]} />}
    </Tap>
  );
}

function TypeSwitch({ camera, row }) {
  const access = useAccess();
  return (
    <Stack role="radiogroup" aria-label={t('capture.mode')} row={row} gap="xs">
      {['photo', 'video'].map((type) => {
        const locked = type === 'video' && !access.has('video');
        return (
          <CameraButton
            key={type}
            role="radio"
            aria-checked={type === camera.type}
            accessibilityHint={locked ? t('common.locked') : undefined}
            lit={type === camera.type}
            icon={locked ? 'lock' : undefined}
            title={t(`capture.type.${type}`)}
            disabled={Boolean(camera.recording)}
            onPress={() => (locked ? offerUpgrade('video') : camera.chooseType(type))}
          />
        );
      })}
    </Stack>
  );
}

/** Two rows of controls under the picture or, when `sideways`, two columns beside it. */
export default function CameraControls({ camera, sideways, onShoot, onImport, onClose, onDone }) {
  const styles = useStyles();
  const importing = useAction(onImport);
  const occupied = Boolean(camera.recording) || importing.busy;

  const shutter = <Shutter camera={camera} onShoot={onShoot} />;
  const types = <TypeSwitch camera={camera} row={!sideways} />;
  const library = (
    <CameraButton
      icon="image"
      title={t('capture.import.action')}
      busy={importing.busy}
      disabled={Boolean(camera.recording)}
      onPress={importing.run}
    />
  );
  const close = (
    <CameraButton icon="x" label={t('capture.close')} disabled={occupied} onPress={onClose} />
  );
  const flip = (
    <CameraButton
      icon="refresh-cw"
      label={t('capture.flip')}
      disabled={occupied || !(camera.canFlip || camera.facing === 'front')}
      onPress={camera.flip}
    />
  );
  const torch = (
    <CameraButton
      role="switch"
      aria-checked={camera.torch}
      icon={camera.torch ? 'zap' : 'zap-off'}
      label={t('capture.torch')}
      lit={camera.torch}
      disabled={!camera.canLight}
      onPress={camera.toggleTorch}
    />
  );
  const done = (
    <CameraButton
      title={t('common.done')}
      disabled={occupied || !onDone}
      onPress={onDone}
      style={styles.done}
    />
  );

  if (sideways) {
    return (
      <Stack row align="stretch" style={styles.beside}>
        <Stack gap="xs" justify="space-evenly">
          <Stack row gap="xs">
            {flip}
            {torch}
          </Stack>
          {types}
          {library}
        </Stack>
        <Stack gap="xs" align="center" justify="space-evenly">
          {done}
          {shutter}
          {close}
        </Stack>
      </Stack>
    );
  }
  return (
    <Stack style={styles.below}>
      <Stack row justify="space-between">
        {library}
        {types}
      </Stack>
      <Stack row gap="none">
        <Stack row grow gap="none">
          {close}
          <Stack grow align="center">
            {flip}
          </Stack>
        </Stack>
        {shutter}
        <Stack row grow gap="none">
          <Stack grow align="center">
            {torch}
          </Stack>
          {done}
        </Stack>
      </Stack>
    </Stack>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  below: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: '2.5%',
    paddingVertical: space.md,
  },
  beside: { flexGrow: 1, paddingHorizontal: space.md },
  ring: {
    width: size.shutter,
    height: size.shutter,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: ON_BLACK.text,
    borderRadius: radius.round,
  },
  disc: { width: 60, height: 60, borderRadius: radius.round, backgroundColor: colors.dangerFill },
  photo: { backgroundColor: ON_BLACK.text },
  stop: { width: 30, height: 30, borderRadius: 6 },
  exposing: { opacity: 0.6, transform: [{ scale: 0.85 }] },
  done: {
    width: size.main,
    height: size.main,
    paddingHorizontal: 0,
    backgroundColor: colors.successFill,
  },
}));

import { Image } from 'expo-image';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '../../components/ui';
import { useDarkroom } from '../../providers/DarkroomProvider';
import { t } from '../../src/i18n';
import { useFileUri } from '../../src/shared/media/useFileUri';
import { themed } from '../../theme';
import { ON_BLACK } from '../evidence/onBlack';

// Done opens the older ones.
const SHOWN = 12;
const SIDE = 56;

function ShotTile({ shot, number, active, onPress }) {
  const styles = useStyles();
  const failed = Boolean(useDarkroom().failures[shot.id]);
  const state = shot.thumbId ? 'stamped' : failed ? 'failed' : 'stamping';
  // Decoding an original and animating are expensive, so only the `active` tile does either.
  const fallbackFileId = active && shot.type === 'photo' ? shot.originalId : null;
  const { uri } = useFileUri(shot.thumbId ?? fallbackFileId);
  const name = t(`capture.type.${shot.type}`);
  return (
    <Tap label={t(`capture.shot.${state}`, { name, number })} onPress={onPress} style={styles.tile}>
      {uri && <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      <View style={[styles.face, state !== 'stamped' && styles.dimmed]}>
        {state === 'stamping' && active && <ActivityIndicator aria-hidden color={ON_BLACK.text} />}
        {state === 'stamping' && !active && <Icon name="clock" color={ON_BLACK.secondary} />}
        {state === 'failed' && <Icon name="alert-triangle" color={ON_BLACK.text} />}
        {state === 'stamped' && shot.type === 'video' && <Icon name="play" color={ON_BLACK.text} />}
      </View>
    </Tap>
  );
}

/** How many shots are saved so far, and the latest of them, newest first. */
export default function ShotStrip({ shots, capturing, onOpen }) {
  const styles = useStyles();
  if (!shots.length) return null;
  return (
    <View style={styles.strip}>
      <View
        accessible
        role="status"
        aria-label={t('capture.savedCount', { count: shots.length })}
        style={styles.count}
      >
        <Text variant="heading" figures color={ON_BLACK.text} maxFontSizeMultiplier={1.2}>
          {shots.length}
        </Text>
        <Text variant="caption" color={ON_BLACK.secondary} maxFontSizeMultiplier={1.2}>
          {t('capture.saved')}
        </Text>
      </View>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={shots.slice(0, SHOWN)}
        contentContainerStyle={styles.tiles}
        renderItem={({ item, index }) => (
          <ShotTile
            shot={item}
            number={shots.length - index}
            active={index === 0 && !capturing}
            onPress={() => onOpen(item.id)}
          />
        )}
      />
    </View>
  );
}

const useStyles = themed(({ radius, space }) => {
  const square = {
    width: SIDE,
    height: SIDE,
    borderRadius: radius.small,
    backgroundColor: ON_BLACK.control,
  };
  const centered = { alignItems: 'center', justifyContent: 'center' };
  return {
    strip: { flexDirection: 'row', gap: space.sm },
    tiles: { gap: space.sm },
    count: { ...square, ...centered },
    tile: { ...square, overflow: 'hidden', borderWidth: 2, borderColor: ON_BLACK.text },
    face: { flex: 1, ...centered },
    dimmed: { backgroundColor: 'rgba(0, 0, 0, 0.35)' },
  };
});

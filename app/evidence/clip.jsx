import { VideoView, useVideoPlayer } from 'expo-video';
import { StyleSheet } from 'react-native';
import { useFileUri } from '../../src/shared/media/useFileUri';

/** A player for a stored clip, with the `uri` and `error` of opening its file. */
export function useClip(fileId) {
  const file = useFileUri(fileId);
  const player = useVideoPlayer(file.uri ?? null, (created) => {
    created.timeUpdateEventInterval = 0.25;
  });
  return { ...file, player };
}

/** The system's controls are off, because their full screen would leave the stamp and marks behind. */
export const ClipSurface = ({ player }) => (
  <VideoView
    player={player}
    nativeControls={false}
    playsInline
    surfaceType="textureView"
    allowsVideoFrameAnalysis={false}
    style={styles.surface}
  />
);

const styles = StyleSheet.create({
  surface: { position: 'absolute', width: '100%', height: '100%' },
});

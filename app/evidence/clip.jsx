import { useEvent } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useFileUri } from '../../src/shared/media/useFileUri';

/** A player for a stored clip, with the `uri` and `error` of opening its file. */
export function useClip(fileId) {
  const file = useFileUri(fileId);
  return { ...file, player: useVideoPlayer(file.uri ?? null) };
}

const TIME_UPDATE_SECONDS = 0.25;

function setTimeUpdateInterval(player, seconds) {
  player.timeUpdateEventInterval = seconds;
}

/** Returns the playback position of `player` in seconds. */
export function useCurrentTime(player) {
  // The web player's timer runs until the interval is set to 0. A native player throws once it is
  // released, which happens in a passive effect, so the reset must be in a layout effect.
  useLayoutEffect(() => {
    setTimeUpdateInterval(player, TIME_UPDATE_SECONDS);
    return () => setTimeUpdateInterval(player, 0);
  }, [player]);
  return useEvent(player, 'timeUpdate', { currentTime: 0 }).currentTime;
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

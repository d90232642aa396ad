import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Meter, Stack, Text } from '../../../components/ui';
import { Refusal } from '../../../lib/errors';
import { useDarkroom } from '../../../providers/DarkroomProvider';
import { t } from '../../../src/i18n';
import { themed } from '../../../theme';
import { ClipSurface, useClip, useCurrentTime } from '../clip';
import { clipTime } from '../labels';
import { ON_BLACK } from '../onBlack';
import Still from '../Still';
import Tool from '../Tool';
import Picture, { PageProblem } from './Picture';

const SKIP_SECONDS = 5;

/** `durationMs` is null if the recording device could not decode the clip. */
function getDurationSeconds(player, durationMs) {
  if (durationMs) return durationMs / 1000;
  return Number.isFinite(player.duration) ? player.duration : 0;
}

function Controls({ player, durationMs, disabled }) {
  const styles = useStyles();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const currentTime = useCurrentTime(player);
  const durationSeconds = getDurationSeconds(player, durationMs);

  function play() {
    if (player.duration > 0 && player.duration - player.currentTime < 0.1) player.replay();
    player.play();
  }

  return (
    <Stack row gap="xs" style={styles.controls}>
      <Tool
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'evidence.viewer.pause' : 'evidence.viewer.play')}
        disabled={disabled}
        onPress={isPlaying ? () => player.pause() : play}
      />
      <View style={styles.progress}>
        <Meter
          label={t('evidence.viewer.played')}
          value={currentTime}
          max={durationSeconds}
          style={styles.track}
        />
        <Text variant="caption" figures color={ON_BLACK.secondary}>
          {`${clipTime(currentTime)} / ${clipTime(durationSeconds)}`}
        </Text>
      </View>
      <Tool
        icon="rotate-ccw"
        label={t('evidence.viewer.rewind', { seconds: SKIP_SECONDS })}
        disabled={disabled}
        onPress={() => player.seekBy(-SKIP_SECONDS)}
      />
      <Tool
        icon="rotate-cw"
        label={t('evidence.viewer.skip', { seconds: SKIP_SECONDS })}
        disabled={disabled}
        onPress={() => player.seekBy(SKIP_SECONDS)}
      />
    </Stack>
  );
}

function Clip({ fileId, evidence, marks, drawStamp }) {
  const inFront = useIsFocused();
  const { player, uri, error } = useClip(fileId);
  const { status } = useEvent(player, 'statusChange', { status: 'idle' });
  const problem = error ?? (status === 'error' && new Refusal(t('evidence.viewer.cannotPlay')));
  const isPlayable = Boolean(uri) && !problem;
  // The poster is the print copy, which has the stamp burned in.
  const showPoster = !isPlayable && Boolean(evidence.printId);

  useEffect(() => {
    if (!inFront) player.pause();
  }, [inFront, player]);

  return (
    <>
      <Picture
        evidence={evidence}
        marks={marks}
        drawStamp={drawStamp && !showPoster}
        loading={!uri && !error}
      >
        {Boolean(uri) && <ClipSurface player={player} />}
        {showPoster && <Still evidence={evidence} />}
      </Picture>
      <Controls player={player} durationMs={evidence.durationMs} disabled={!isPlayable} />
      <PageProblem error={problem} />
    </>
  );
}

/** Plays the stamped copy or, while there is none, the original with the stamp drawn over it. */
export default function VideoPage({ evidence, marks, original }) {
  const { id, originalId } = evidence;
  const { ensureCopies } = useDarkroom();
  // A copy that is finished meanwhile waits for the next opening, so that it never cuts a viewing short.
  const [stampedId] = useState(evidence.stampedId);
  const fileId = (original ? null : stampedId) ?? originalId;

  useEffect(() => {
    if (!stampedId) ensureCopies(id);
  }, [ensureCopies, id, stampedId]);

  return <Clip key={fileId} {...{ fileId, evidence, marks }} drawStamp={!original && !stampedId} />;
}

const useStyles = themed(({ space, width }) => ({
  controls: {
    width: '100%',
    maxWidth: width.narrow,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
  },
  track: { backgroundColor: ON_BLACK.track },
  progress: { flex: 1, gap: space.xs, paddingHorizontal: space.sm },
}));

import { useEffect, useState } from 'react';
import { Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { themed } from '../../theme';
import { clipTime } from '../evidence/labels';

export default function RecordingTimer({ startedAt }) {
  const styles = useStyles();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(Math.floor((Date.now() - startedAt) / 1000)), 250);
    return () => clearInterval(timer);
  }, [startedAt]);
  return (
    <Text role="timer" variant="heading" figures color="onFill" style={styles.timer}>
      {t('capture.recording', { time: clipTime(seconds) })}
    </Text>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  timer: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.dangerFill,
  },
}));

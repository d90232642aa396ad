import { useEffect, useState } from 'react';
import { navigationRef } from '../../components/navigation/navigationRef';
import { Notice } from '../../components/ui';
import { t } from '../../src/i18n';
import { themed } from '../../theme';
import { useSyncState } from './useSyncState';

// A save that goes up within this time shifts no screen.
const PATIENCE_MS = 8000;
const SAID_BY_COUNTS = ['off', 'refused', 'waiting', 'synced'];

/** Whether `condition` has held for a while without a break. */
function useLasting(condition) {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setLasted(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return lasted;
}

/** Hidden while all is well; otherwise says what is amiss, and opens the screen that deals with it. */
export default function SyncBanner() {
  const styles = useStyles();
  const { state, title, tone, icon, counts } = useSyncState();
  const slow = useLasting(counts.waiting + counts.uploading > 0);

  const headed = !SAID_BY_COUNTS.includes(state);
  const shown = [
    'refused',
    'failed',
    'notices',
    ...(headed || slow ? ['waiting', 'uploading'] : []),
  ];
  const parts = shown
    .filter((name) => counts[name])
    .map((name) => t(`sync.count.${name}`, { count: counts[name] }));
  if (!headed && !parts.length) return null;

  const calm = state === 'synced' || state === 'off';
  return (
    <Notice
      message={[...(headed ? [title] : []), ...parts].join(' · ')}
      tone={calm ? 'warning' : tone}
      icon={calm ? undefined : icon}
      onPress={() => navigationRef.navigate(state === 'signedOut' ? 'SignInAgain' : 'Sync')}
      style={styles.banner}
    />
  );
}

const useStyles = themed(({ space }) => ({
  banner: { marginHorizontal: space.md, marginTop: space.sm, marginBottom: space.xs },
}));

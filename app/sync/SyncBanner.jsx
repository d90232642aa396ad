import { useEffect, useState, useSyncExternalStore } from 'react';
import { navigationRef } from '../../components/navigation/navigationRef';
import { Notice } from '../../components/ui';
import { t } from '../../src/i18n';
import { themed } from '../../theme';
import { useSyncState } from './useSyncState';

// The banner shifts the layout, so it stays hidden if a push or first pull ends within its delay.
const PENDING_DELAY_MS = 8000;
const CONNECTING_DELAY_MS = 3000;
const TITLED_STATES = ['offline', 'signedOut', 'unreachable', 'failed', 'loading'];

const subscribeToNavigation = (listener) => navigationRef.addListener('state', listener);
const getRouteName = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : null);

/** Whether `condition` has been true continuously for `delayMs`. */
function useDelayedFlag(condition, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && hasElapsed;
}

/** Shows the sync state and its non-zero counts above every screen except Sync, which lists them. */
export default function SyncBanner() {
  const styles = useStyles();
  const { state, title, tone, icon, counts } = useSyncState();
  const routeName = useSyncExternalStore(subscribeToNavigation, getRouteName);
  const isPushSlow = useDelayedFlag(counts.waiting + counts.uploading > 0, PENDING_DELAY_MS);
  const isFirstPullSlow = useDelayedFlag(state === 'connecting', CONNECTING_DELAY_MS);

  const showsTitle = TITLED_STATES.includes(state) || isFirstPullSlow;
  const countNames = ['refused', 'failed', 'notices'];
  if (showsTitle || isPushSlow) countNames.push('waiting', 'uploading');
  const messageParts = countNames
    .filter((name) => counts[name])
    .map((name) => t(`sync.count.${name}`, { count: counts[name] }));
  if (showsTitle) messageParts.unshift(title);
  if (!messageParts.length || routeName === 'Sync') return null;

  const isIdle = state === 'synced' || state === 'off';
  return (
    <Notice
      message={messageParts.join(' · ')}
      tone={isIdle ? 'warning' : tone}
      icon={isIdle ? undefined : icon}
      onPress={() => navigationRef.navigate(state === 'signedOut' ? 'SignInAgain' : 'Sync')}
      style={styles.banner}
    />
  );
}

const useStyles = themed(({ space }) => ({
  banner: { marginHorizontal: space.md, marginTop: space.sm, marginBottom: space.xs },
}));

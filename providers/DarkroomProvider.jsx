import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';
import Loaded from '../components/ui/Loaded';
import { prepareSkia, renderImage } from '../lib/skia';
import { readFrame } from '../lib/videoFrame';
import { burnStamp, prepareVideoStamp } from '../lib/videoStamp';
import VideoStampHost from '../lib/VideoStampHost';
import { openDarkroom } from '../src/features/capture/darkroom';
import { showFailure } from '../src/shared/feedback/feedback';
import { keys } from '../src/shared/query/keys';
import { useAccess, useStore } from '../src/shared/query/storeContext';
import { useSync } from './SyncProvider';

const FIRST_FETCH_MS = 20_000;

const DarkroomContext = createContext(null);

// Stamping fetches its tools again if this fails.
const fetchAhead = (prepare) =>
  prepare().catch((error) => console.warn('Stamping is not ready for offline use', error));

/** A new workspace opens only once it can stamp offline, unless the connection is very slow. */
async function awaitFirstFetch(store) {
  const fetched = fetchAhead(prepareSkia);
  if (await store.getValue('darkroomOpened')) return true;
  let timer;
  await Promise.race([fetched, new Promise((done) => (timer = setTimeout(done, FIRST_FETCH_MS)))]);
  clearTimeout(timer);
  await store.setValue('darkroomOpened', true);
  return true;
}

/**
 * `{ ensureCopies(id), printCopyOf(id), addShot, resume, failures }`; see `openDarkroom`. The
 * functions are stable. `failures` is `{ [evidenceId]: { message, code } }`.
 */
export function useDarkroom() {
  const darkroom = useContext(DarkroomContext);
  const failures = useSyncExternalStore(darkroom.failures.subscribe, darkroom.failures.getState);
  return useMemo(() => ({ ...darkroom, failures }), [darkroom, failures]);
}

/** Seals and stamps the open workspace's shots, whichever screen is in front. */
export default function DarkroomProvider({ children }) {
  const store = useStore();
  const { online } = useSync();
  const hasVideo = useAccess().has('video');
  const darkroom = useMemo(
    () => openDarkroom(store, { renderImage, readFrame, burnStamp }),
    [store],
  );
  const opening = useQuery({
    queryKey: keys.device('darkroom', store.membership.key),
    queryFn: () => awaitFirstFetch(store),
  });

  useEffect(() => {
    if (!online) return;
    fetchAhead(prepareSkia);
    if (hasVideo) fetchAhead(prepareVideoStamp);
  }, [hasVideo, online]);

  // What failed for want of signal or space may work after a change of either.
  useEffect(() => {
    const resume = () => darkroom.resume().catch(showFailure);
    resume();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && resume());
    return () => listener.remove();
  }, [darkroom, online]);

  useEffect(() => darkroom.pause, [darkroom]);

  return (
    <DarkroomContext value={darkroom}>
      <Loaded query={opening}>{() => children}</Loaded>
      <VideoStampHost />
    </DarkroomContext>
  );
}

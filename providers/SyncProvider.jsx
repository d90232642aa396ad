import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore as useSnapshot } from 'zustand';
import { runInBackground } from '../lib/background';
import { watchNetwork } from '../lib/network';
import { renewSession } from '../lib/renewSession';
import { useStore } from '../src/shared/query/storeContext';
import { startScheduler } from '../src/shared/sync/scheduler';
import { SyncContext } from '../src/shared/sync/syncContext';
import { hasServer } from '../src/shared/sync/syncOnce';
import { syncInBackground } from './backgroundSync';

const AT_REST = { online: true, metered: false, syncing: false, progress: null, failure: null };

/**
 * `{ online, metered, syncing, progress, failure, syncNow() }`. `syncNow` resolves once the rows are
 * up to date and rejects with a refusal that can be shown; it need not be awaited.
 */
export function useSync() {
  const { status, syncNow } = useContext(SyncContext);
  return { ...useSnapshot(status), syncNow };
}

export default function SyncProvider({ children }) {
  const store = useStore();
  const [status] = useState(() => createStore(() => AT_REST));
  const running = useRef(null);

  useEffect(() => {
    if (!hasServer(store)) return undefined;
    const scheduler = startScheduler(store, { report: status.setState, renewSession });
    running.current = scheduler;
    const stopWatching = watchNetwork(scheduler.setNetwork);
    const stopBackground = runInBackground(() => syncInBackground(store));
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') scheduler.setInFront(state === 'active');
    });
    return () => {
      appState.remove();
      stopBackground();
      stopWatching();
      scheduler.stop();
    };
  }, [store, status]);

  const sync = useMemo(
    () => ({ status, syncNow: () => running.current?.syncNow() ?? Promise.resolve() }),
    [status],
  );
  return <SyncContext value={sync}>{children}</SyncContext>;
}

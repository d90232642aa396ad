import { useContext } from 'react';
import { useAction } from '../feedback/useAction';
import { useAccess } from '../query/storeContext';
import { SyncContext } from './syncContext';

/** A list's pull-to-refresh props. Lists reload by themselves, so without sync there are none. */
export function usePullToSync() {
  const sync = useContext(SyncContext);
  // The banner says why a sync failed.
  const { run, busy } = useAction(() => Promise.allSettled([sync.syncNow()]));
  return useAccess()?.syncs && sync ? { refreshing: busy, onRefresh: run } : {};
}

import { useSync } from '../../providers/SyncProvider';
import { retryUploads } from '../../src/shared/media/uploadQueue';
import { useStore } from '../../src/shared/query/storeContext';
import { releaseAll } from '../../src/shared/sync/refusals';

/** `retry({ ownerId, problem })` sends a row's files again, after their entries if those were refused. */
export function useRetry() {
  const store = useStore();
  const { syncNow } = useSync();
  return async ({ ownerId, problem }) => {
    if (problem === 'rowRefused') await store.transaction(releaseAll);
    await retryUploads(store, ownerId);
    await syncNow();
  };
}

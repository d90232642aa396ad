import { retryUploads } from '../../src/shared/media/uploadQueue';
import { useStore } from '../../src/shared/query/storeContext';

/** `retry(ownerId)` sends one row's failed files again, and `retry()` all of them. */
export function useRetry() {
  const store = useStore();
  return (ownerId) => retryUploads(store, ownerId);
}

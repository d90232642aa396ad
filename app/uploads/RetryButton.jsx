import { Button } from '../../components/ui';
import { useSync } from '../../providers/SyncProvider';
import { t } from '../../src/i18n';
import { retryUploads } from '../../src/shared/media/uploadQueue';
import { useStore } from '../../src/shared/query/storeContext';
import { releaseAll } from '../../src/shared/sync/refusals';

/** Sends a row's files again, after their entries if it was those that the server refused. */
export default function RetryButton({ ownerId, problem, style }) {
  const store = useStore();
  const { syncNow } = useSync();

  async function retry() {
    if (problem === 'rowRefused') await store.transaction(releaseAll);
    await retryUploads(store, ownerId);
    await syncNow();
  }

  return (
    <Button
      variant="secondary"
      icon="refresh-cw"
      title={t('uploads.retry')}
      onPress={retry}
      style={style}
    />
  );
}

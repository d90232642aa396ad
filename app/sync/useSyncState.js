import { useSync } from '../../providers/SyncProvider';
import { useLastSync, useProblemCounts, useWaiting } from '../../src/features/sync/queries';
import { t } from '../../src/i18n';
import { useAccess } from '../../src/shared/query/storeContext';
import { useUploadCounts } from '../uploads/queries';

const LOOKS = {
  off: ['neutral', 'cloud-off'],
  offline: ['info', 'wifi-off'],
  signedOut: ['danger', 'log-in'],
  unreachable: ['warning', 'cloud-off'],
  failed: ['danger', 'alert-circle'],
  connecting: ['info', 'download-cloud'],
  loading: ['info', 'download-cloud'],
  refused: ['danger', 'alert-circle'],
  waiting: ['warning', 'upload-cloud'],
  synced: ['success', 'check'],
};

const FAILURES = { signedOut: 'signedOut', offline: 'unreachable', timeout: 'unreachable' };

function getSyncState({ syncs, lastSync, online, failure, progress, counts }) {
  if (!syncs) return 'off';
  if (!online) return 'offline';
  if (progress !== null) return 'loading';
  if (failure) return FAILURES[failure.code] ?? 'failed';
  if (lastSync === null) return 'connecting';
  if (counts.refused || counts.failed) return 'refused';
  return counts.waiting || counts.uploading ? 'waiting' : 'synced';
}

/** How sync stands, as one `state` with its `title`, `tone` and `icon`, and the `counts` behind it. */
export function useSyncState() {
  const { syncs } = useAccess();
  const sync = useSync();
  const lastSync = useLastSync();
  const uploads = useUploadCounts({ enabled: syncs });
  const counts = {
    ...useProblemCounts(),
    failed: uploads.failed,
    waiting: useWaiting().reduce((sum, { count }) => sum + count, 0),
    uploading: uploads.waiting,
  };
  const state = getSyncState({ ...sync, syncs, lastSync, counts });
  const [tone, icon] = LOOKS[state];
  // After the last page of a pull, `settleDeferred` can take as long as the download did.
  const titleKey = state === 'loading' && sync.progress === 1 ? 'calculating' : state;
  const title = t(`sync.state.${titleKey}`, { percent: Math.round(sync.progress * 100) });
  return { ...sync, state, title, tone, icon, counts, lastSync };
}

import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { useAccess } from '../../shared/query/storeContext';
import { syncValues } from '../../shared/sync/syncValues';
import {
  countProblems,
  countWaiting,
  listDescribedNotices,
  listRefused,
  readRefusedSave,
} from './api';

const A_FEW = { limit: 5 };

const readLastSync = (reader) => syncValues(reader).getValue('lastSyncAt');

export const useLastSync = () => useLocalQuery('lastSync', null, readLastSync).data;

export const useProblemCounts = () =>
  useLocalQuery('syncProblems', null, countProblems).data ?? { refused: 0, notices: 0 };

/** Without sync nothing counts as waiting, although the outbox keeps it all for an upgrade. */
export function useWaiting() {
  const enabled = useAccess().syncs;
  const { data } = useLocalQuery('syncWaiting', null, countWaiting, { enabled });
  return (enabled && data) || [];
}

export const useRefusedPages = () => useLocalPages('refused', null, listRefused, A_FEW);
export const useRefusedSave = (groupId) => useLocalQuery('refusedSave', groupId, readRefusedSave);
export const useNoticePages = () => useLocalPages('syncNotices', null, listDescribedNotices, A_FEW);

import { useQuery } from '@tanstack/react-query';
import { readDownloadedBytes } from '../../src/shared/media/downloads';
import { fileOf } from '../../src/shared/media/localFiles';
import { askUploadStates } from '../../src/shared/media/sendFile';
import {
  listUploads,
  readUploadCounts,
  readUploadStanding,
  readWifiOnly,
} from '../../src/shared/media/uploadQueue';
import { useLocalPages, useLocalQuery } from '../../src/shared/query/hooks';
import { keys } from '../../src/shared/query/keys';
import { useStore } from '../../src/shared/query/storeContext';

const NO_UPLOADS = { waiting: 0, failed: 0, onlyFullSize: 0, bytesLeft: 0 };
const ASK_AGAIN_MS = 20_000;

/** `{ waiting, failed, onlyFullSize, bytesLeft }`; see `readUploadCounts`. Zeros unless `enabled`. */
export function useUploadCounts({ enabled = true } = {}) {
  const { data } = useLocalQuery('uploadCounts', null, readUploadCounts, { enabled });
  return (enabled && data) || NO_UPLOADS;
}

export const useUploadStanding = (ownerId) =>
  useLocalQuery('uploadStanding', ownerId, readUploadStanding).data;

export const useUploads = (failed) =>
  useLocalPages('uploads', { failed }, listUploads, { limit: 5 });

export const useWifiOnly = () => useLocalQuery('wifiOnly', null, readWifiOnly).data ?? false;

export const useDownloadedBytes = () =>
  useLocalQuery('downloadedBytes', null, readDownloadedBytes).data;

/** Whether the server has an original that another device made; undefined until it has said. */
export function useOriginalStored(ownerId, enabled) {
  const store = useStore();
  return useQuery({
    queryKey: keys.server('originalStored', ownerId),
    async queryFn() {
      const original = await fileOf(store, ownerId, 'original');
      return Boolean((await askUploadStates(store, [original]))[original.id]?.stored);
    },
    refetchInterval: (query) => !query.state.data && ASK_AGAIN_MS,
    enabled,
  }).data;
}

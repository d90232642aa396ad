import { keepPreviousData } from '@tanstack/react-query';
import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { useAccess, useStore } from '../../shared/query/storeContext';
import { evidenceByIds, listEvidence, mayChange, readViewing } from './api';
import { listRecentThumbnailIds } from './recentThumbnails';

const TILES_PER_PAGE = 60;
const STEADY = { placeholderData: keepPreviousData };

export const useEvidencePages = (filter) =>
  useLocalPages('evidencePages', filter, listEvidence, { limit: TILES_PER_PAGE });

export const useEvidenceByIds = (ids) => useLocalQuery('evidenceByIds', ids, evidenceByIds, STEADY);

export const useRecentThumbnailIds = (projectIds, { enabled }) =>
  useLocalQuery('recentThumbnailIds', projectIds, listRecentThumbnailIds, { ...STEADY, enabled });

export const useViewing = (place) => useLocalQuery('viewing', place, readViewing, STEADY);

export const useMayChange = (evidence) => mayChange(useAccess(), useStore().memberId, evidence);

import { keepPreviousData } from '@tanstack/react-query';
import { useLocalQuery } from '../../shared/query/hooks';
import { listShots, listUnfinished, readCaptureProject } from './api';

export const useCaptureProject = (wantedId) =>
  useLocalQuery('captureProject', wantedId, readCaptureProject);

export const useShots = (ids) =>
  useLocalQuery('shots', ids, listShots, { placeholderData: keepPreviousData });

export const useUnfinished = (options) =>
  useLocalQuery('unfinishedShots', null, listUnfinished, options);

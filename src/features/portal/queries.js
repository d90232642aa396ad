import { useLocalQuery } from '../../shared/query/hooks';
import { countAwaitedPictures } from './api';

export const useAwaitedPictures = (evidenceIds) =>
  useLocalQuery('awaitedPictures', evidenceIds, countAwaitedPictures).data;

import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { listActivity, listActors } from './api';

export const useActivityPages = (memberId) => useLocalPages('activity', { memberId }, listActivity);

export const useActors = () => useLocalQuery('actors', null, listActors);

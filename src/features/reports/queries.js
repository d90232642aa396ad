import { keepPreviousData } from '@tanstack/react-query';
import { useLocalQuery } from '../../shared/query/hooks';
import { useStore } from '../../shared/query/storeContext';
import { readAging, readPeriod } from './api';

const STEADY = { placeholderData: keepPreviousData };

export const useAging = () => useLocalQuery('aging', useStore().today(), readAging, STEADY);

export const usePeriodReport = (period) =>
  useLocalQuery('periodReport', { ...period, today: useStore().today() }, readPeriod, STEADY);

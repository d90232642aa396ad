import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { tablesReadBy } from './client';
import { keys } from './keys';
import { useStore } from './storeContext';

export const ROWS_PER_PAGE = 40;

const flatten = ({ pages }) => pages.flat();

/** Runs `read(store, params)`, and again whenever a table that it read changes. */
export function useLocalQuery(name, params, read, options) {
  const store = useStore();
  return useQuery({
    queryKey: keys.local(store, name, params),
    queryFn: ({ signal }) => read(store.trackReads(tablesReadBy(name), signal), params),
    ...options,
  });
}

/** The same for a list: `read(store, { ...params, limit, offset })`. `data` is the rows so far. */
export function useLocalPages(name, params, read, { limit = ROWS_PER_PAGE, ...options } = {}) {
  const store = useStore();
  return useInfiniteQuery({
    queryKey: keys.local(store, name, params),
    queryFn: ({ pageParam, signal }) =>
      read(store.trackReads(tablesReadBy(name), signal), { ...params, limit, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length < limit ? undefined : offset + limit),
    placeholderData: keepPreviousData,
    select: flatten,
    ...options,
  });
}

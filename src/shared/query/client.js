import { QueryClient } from '@tanstack/react-query';
import { keys } from './keys';

// Queries read SQLite, so they run offline, go stale only by a write, and are cheap to read again.
export const newQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

const tablesByQuery = new Map();

/** The set of tables that the query with this name has been seen to read. */
export function tablesReadBy(name) {
  if (!tablesByQuery.has(name)) tablesByQuery.set(name, new Set());
  return tablesByQuery.get(name);
}

/** Reloads each query when a table that it read changes. Commits during a reload share the next. */
export function reloadOnChange(client, store) {
  let changed = new Set();
  let reloading = false;

  async function reload() {
    reloading = true;
    while (changed.size) {
      const names = [...changed];
      changed = new Set();
      const filter = {
        queryKey: keys.store(store),
        predicate: ({ queryKey: [, , name] }) =>
          names.some((table) => tablesReadBy(name).has(table)),
      };
      // A first load that is still under way may have read the old rows.
      await client.cancelQueries(filter);
      await client.invalidateQueries(filter);
    }
    reloading = false;
  }

  return store.subscribe((written) => {
    for (const table of written) changed.add(table);
    if (!reloading) reload();
  });
}

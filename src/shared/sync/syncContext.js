import { createContext } from 'react';

/** `{ status, syncNow }`, which never changes; `status` is a store to subscribe to. */
export const SyncContext = createContext(null);

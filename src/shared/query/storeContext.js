import { createContext, useContext } from 'react';

export const StoreContext = createContext(null);
export const AccessContext = createContext(null);

export const useStore = () => useContext(StoreContext);

/** The current plan and role; see `accessOf`. Null outside a workspace. */
export const useAccess = () => useContext(AccessContext);

import { createContext } from 'react';

/** The shell's menu groups. It hands them down, because the route list itself includes More. */
export const MenuContext = createContext([]);

import { create } from 'zustand';

const getSchemeName = ({ matches }) => (matches ? 'dark' : 'light');
const darkQuery = matchMedia('(prefers-color-scheme: dark)');

// Chromium drops a query's change event if `matches` is read just before the event is due.
// react-native-web's hook reads it on every render, so it can miss a switch to dark mode.
export const useColorScheme = create(() => getSchemeName(darkQuery));

darkQuery.addEventListener('change', (event) => useColorScheme.setState(getSchemeName(event)));

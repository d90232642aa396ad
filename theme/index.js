import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { dark, light } from './tokens';

export const useTheme = () => (useColorScheme() === 'dark' ? dark : light);

/** Whether the window is wide enough for the dashboard layout. */
export const useWide = () => useWindowDimensions().width >= light.width.dashboard;

/** Turns `theme => styles` into a hook. Each theme's sheet is built once. */
export function themed(build) {
  const sheets = new Map();
  const sheetFor = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

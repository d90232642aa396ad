import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useColorScheme } from '../lib/colorScheme';
import { dark, light } from './tokens';

export const useTheme = () => (useColorScheme() === 'dark' ? dark : light);

/** Whether few lines fit: on a phone that is held sideways or set to very large text. */
export function useCramped() {
  const { height, fontScale } = useWindowDimensions();
  return Platform.OS !== 'web' && height / fontScale < 500;
}

/** Whether the window has room for the dashboard layout. */
export function useWide() {
  const { width } = useWindowDimensions();
  return !useCramped() && width >= light.width.dashboard;
}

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

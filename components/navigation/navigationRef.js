import { StackActions, createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Goes back or, on a screen that a link opened with nothing behind it, to the tabs. */
export const leave = (navigation) =>
  navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace('Tabs'));

/** Opens a tab from anywhere, closing the screens above it. */
export const openTab = (screen, params) =>
  navigationRef.navigate('Tabs', { screen, params }, { pop: true });

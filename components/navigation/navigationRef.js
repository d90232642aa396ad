import { StackActions, createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Goes back or, on a screen that a link opened with nothing behind it, to the tabs. */
export const leave = (navigation) =>
  navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace('Tabs'));

/** What opens Sign in again, if that is the way out of `failure`. */
export const signInFor = (failure) =>
  failure?.code === 'signedOut' && navigationRef.isReady()
    ? () => navigationRef.navigate('SignInAgain')
    : null;

/** Opens a tab from anywhere, closing the screens above it. */
export const openTab = (screen, params) =>
  navigationRef.navigate('Tabs', { screen, params }, { pop: true });

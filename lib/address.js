// The link that last opened the app, which waits through signing in.
export { clearInitialURL as clearAddress, getLinkingURL as readAddress } from 'expo-linking';

// Stands in for the native modules that every screen needs. Others are in ./native/, one file each.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { wipePhone } from './phone';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', currencyCode: 'USD', regionCode: 'US' }],
}));

for (const file of readdirSync(`${__dirname}/native`)) jest.requireActual(`./native/${file}`);

configure({ asyncUtilTimeout: 30_000 });
beforeEach(() => {
  wipePhone();
  // The whole app runs here on a real database, whose answers arrive outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

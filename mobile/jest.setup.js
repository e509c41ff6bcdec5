require('react-native-gesture-handler/jestSetup');

process.env.EXPO_PUBLIC_API_URL = 'https://karibu.test';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-audio', () => require('./testing/fake-speaker'));
jest.mock('expo-secure-store', () => require('./testing/fake-keychain'));
// Only the native side is a stand-in, so a call that the library has withdrawn fails here too.
jest.mock('../node_modules/expo-contacts/src/ExpoContactsNext', () => require('./testing/fake-address-book'));
require('./lib/language/translators');

/* global jest */
// Jest has no native modules. These are the mocks that the libraries publish.
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import {NativeModules} from 'react-native';
import {keychainModule} from './keychainModule';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

require('react-native-reanimated').setUpTests();

// These libraries publish no mock. libsodium has a WebAssembly implementation.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNKeychainManager: keychainModule,
});
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-libsodium', () => require('libsodium-wrappers'));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: async () => process.env.EXPO_OS === 'ios',
  signInAsync: jest.fn(),
}));

import {File, Paths} from 'expo-file-system';
import * as Keychain from 'react-native-keychain';
import {createSecureStorage} from './secureStorage';

const mockItems = new Map();

// Only the native module is replaced; the library's JavaScript runs.
jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {
    setGenericPasswordForOptions: async (options, username, password) => {
      mockItems.set(options.service, {...options, username, password});
      return {service: options.service};
    },
    getGenericPasswordForOptions: async ({service}) =>
      mockItems.get(service) ?? false,
    resetGenericPasswordForOptions: async ({service}) =>
      mockItems.delete(service),
    getAllGenericPasswordServices: async () => [...mockItems.keys()],
  };
  const library = jest.requireActual('react-native-keychain');
  return {...library, getGenericPassword: jest.fn(library.getGenericPassword)};
});

function failNextRead(code) {
  Keychain.getGenericPassword.mockRejectedValueOnce(
    Object.assign(new Error('read failed'), {code}),
  );
}

test('keeps an item across a restart, in a class that cannot migrate to another device', async () => {
  await createSecureStorage().setItem('privateKey', 'secret');

  expect(await createSecureStorage().getItem('privateKey')).toBe('secret');
  expect(mockItems.get('app.samewhere.privateKey').accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('returns null for a removed item', async () => {
  const storage = createSecureStorage();
  await storage.setItem('session', 'token');
  await storage.removeItem('session');

  expect(await storage.getItem('session')).toBeNull();
});

test('removes only its own items after a reinstall', async () => {
  await createSecureStorage().setItem('session', 'token');
  mockItems.set('com.firebase.installations', {password: 'id'});
  new File(Paths.document, 'installation-marker').delete();

  expect(await createSecureStorage().getItem('session')).toBeNull();
  expect([...mockItems.keys()]).toEqual(['com.firebase.installations']);
});

test('returns null for an undecryptable item but rejects when storage is inaccessible', async () => {
  const storage = createSecureStorage();
  await storage.setItem('privateKey', 'secret');

  failNextRead('E_INTERNAL_ERROR');
  expect(await storage.getItem('privateKey')).toBeNull();
  failNextRead('E_STORAGE_ACCESS_ERROR');
  await expect(storage.getItem('privateKey')).rejects.toThrow('read failed');
});

import {File, Paths} from 'expo-file-system';
import {keychainItems, keychainModule} from '../../../test/keychainModule';
import {createSecureStorage} from './secureStorage';

function failNextRead(code) {
  keychainModule.getGenericPasswordForOptions.mockRejectedValueOnce(
    Object.assign(new Error('read failed'), {code}),
  );
}

test('keeps an item across a restart, in a class that cannot migrate to another device', async () => {
  await createSecureStorage().setItem('privateKey', 'secret');

  expect(await createSecureStorage().getItem('privateKey')).toBe('secret');
  expect(keychainItems.get('app.samewhere.privateKey').accessible).toBe(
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
  keychainItems.set('com.firebase.installations', {password: 'id'});
  new File(Paths.document, 'installation-marker').delete();

  expect(await createSecureStorage().getItem('session')).toBeNull();
  expect([...keychainItems.keys()]).toEqual(['com.firebase.installations']);
});

test('returns null for an undecryptable item but rejects when storage is inaccessible', async () => {
  const storage = createSecureStorage();
  await storage.setItem('privateKey', 'secret');

  failNextRead('E_INTERNAL_ERROR');
  expect(await storage.getItem('privateKey')).toBeNull();
  failNextRead('E_STORAGE_ACCESS_ERROR');
  await expect(storage.getItem('privateKey')).rejects.toThrow('read failed');
});

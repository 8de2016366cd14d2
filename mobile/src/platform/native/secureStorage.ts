import {File, Paths} from 'expo-file-system';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from '../types';
import {hasNativeErrorCode} from './errorCode';

const SERVICE_PREFIX = 'app.samewhere.';

async function readItem(key: string) {
  try {
    const item = await getGenericPassword({service: SERVICE_PREFIX + key});
    return item ? item.password : null;
  } catch (error) {
    // These codes are permanent, as when Android has lost the Keystore key.
    // Other failures propagate, so that callers do not replace a valid item.
    if (
      hasNativeErrorCode(error, ERROR_CODE.INTERNAL_ERROR) ||
      hasNativeErrorCode(error, ERROR_CODE.AUTH_INVALIDATED)
    ) {
      return null;
    }
    throw error;
  }
}

async function writeItem(key: string, value: string) {
  const result = await setGenericPassword(key, value, {
    service: SERVICE_PREFIX + key,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`the keychain did not store key=${key}`);
  }
}

async function removeAllItems() {
  const services = await getAllGenericPasswordServices();
  await Promise.all(
    services
      .filter(service => service.startsWith(SERVICE_PREFIX))
      .map(service => resetGenericPassword({service})),
  );
}

/** iOS keeps keychain items after an uninstall, but deletes the app's files. */
async function removeItemsOfPreviousInstallation() {
  const markerFile = new File(Paths.document, 'installation-marker');
  if (!markerFile.exists) {
    await removeAllItems();
    markerFile.create();
  }
}

export function createSecureStorage(): SecureStorage {
  const initialization = removeItemsOfPreviousInstallation();
  return {
    getItem: key => initialization.then(() => readItem(key)),
    setItem: (key, value) => initialization.then(() => writeItem(key, value)),
    async removeItem(key) {
      await initialization;
      await resetGenericPassword({service: SERVICE_PREFIX + key});
    },
  };
}

import type {
  KeyValueStorage,
  SecureStorage,
} from '@samewhere/mobile/src/platform/types';
import {createStore, del, delMany, get, keys, set} from 'idb-keyval';

// sessionStorage is separate for each tab and survives a reload, but is too
// small for the data itself.
const deviceId = sessionStorage.getItem('deviceId') ?? crypto.randomUUID();
sessionStorage.setItem('deviceId', deviceId);

/** Opens an IndexedDB store that only this tab uses. */
export function createDeviceStore(name: string) {
  return createStore(`${deviceId}:${name}`, 'items');
}

function createStorage(name: string): SecureStorage & KeyValueStorage {
  const store = createDeviceStore(name);
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    removeItems: itemKeys => delMany([...itemKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}

export const secureStorage: SecureStorage = createStorage('secure');
export const keyValueStorage: KeyValueStorage = createStorage('keyValue');

import type {KeyValueStorage, SecureStorage} from '../src/platform/types';

export function createMemoryStorage(): SecureStorage & KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    removeItems: async keys => keys.forEach(key => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

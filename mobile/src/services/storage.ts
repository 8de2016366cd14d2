import type {z} from 'zod';
import type {KeyValueStorage} from '../platform/types';

/** Returns null for a missing or corrupt item. */
export async function readJsonItem<Value>(
  storage: Pick<KeyValueStorage, 'getItem'>,
  key: string,
  schema: z.ZodType<Value>,
) {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export interface ScopedStorage extends KeyValueStorage {
  /** Removes every item and ignores later writes, such as those of a late response. */
  destroy(): Promise<void>;
}

function createScopedStorage(
  storage: KeyValueStorage,
  prefix: string,
): ScopedStorage {
  let isDestroyed = false;
  const getAllKeys = async () =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  const removeItems = (keys: readonly string[]) =>
    storage.removeItems(keys.map(key => prefix + key));

  return {
    getAllKeys,
    removeItems,
    getItem: key => storage.getItem(prefix + key),
    setItem: async (key, value) =>
      isDestroyed ? undefined : storage.setItem(prefix + key, value),
    removeItem: key => storage.removeItem(prefix + key),
    async destroy() {
      isDestroyed = true;
      await removeItems(await getAllKeys());
    },
  };
}

export function createAccountStorages(
  storage: KeyValueStorage,
  userId: string,
) {
  return {
    /** Copies of server data. Erased at sign-out. */
    cacheStorage: createScopedStorage(storage, `cache:${userId}:`),
    /** What exists only on this phone: private messages, outboxes and drafts. Erased with the account. */
    durableStorage: createScopedStorage(storage, `account:${userId}:`),
  };
}

/** Names the account's one item in secure storage, which holds its encryption keys. */
export const getAccountSecretsKey = (userId: string) => `keys:${userId}`;

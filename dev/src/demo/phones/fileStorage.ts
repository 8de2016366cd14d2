import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import type {
  KeyValueStorage,
  SecureStorage,
} from '@samewhere/mobile/src/platform/types';
import {z} from 'zod';

const entriesSchema = z.array(z.tuple([z.string(), z.string()]));

/** A phone's storage in one JSON file. Writes are synchronous and atomic, so Ctrl-C cannot reorder or truncate them. */
export function createFileStorage(
  filePath: string,
): SecureStorage & KeyValueStorage {
  mkdirSync(path.dirname(filePath), {recursive: true});
  const items = new Map(
    existsSync(filePath)
      ? entriesSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')))
      : [],
  );

  async function commitChange(applyChange: () => void) {
    applyChange();
    writeFileSync(`${filePath}.tmp`, JSON.stringify([...items]));
    renameSync(`${filePath}.tmp`, filePath);
  }

  return {
    getItem: async key => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    setItem: (key, value) => commitChange(() => items.set(key, value)),
    removeItem: key => commitChange(() => items.delete(key)),
    removeItems: keys =>
      commitChange(() => keys.forEach(key => items.delete(key))),
  };
}

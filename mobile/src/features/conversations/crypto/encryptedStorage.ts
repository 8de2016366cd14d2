import type {z} from 'zod';
import type {KeyValueStorage} from '../../../platform/types';
import type {AccountKeys} from './accountKeys';
import {concatBytes, decodeCiphertext, encodeBase64} from './bytes';
import {MAC_BYTES, NONCE_BYTES, type Sodium} from './sodium';

const NAME_HASH_BYTES = 18;

export type EncryptedStorage = ReturnType<typeof createEncryptedStorage>;

/** JSON rows in secret boxes. Each row contains its own name, so that one cannot be substituted for another. */
export function createEncryptedStorage(
  sodium: Sodium,
  {rowKey, rowNameKey}: AccountKeys,
  storage: KeyValueStorage,
) {
  const getItemKey = (name: string) =>
    `private:${encodeBase64(sodium, sodium.crypto_generichash(NAME_HASH_BYTES, name, rowNameKey))}`;

  function decryptRow(ciphertext: string): {name: string; value: unknown} {
    const bytes = decodeCiphertext(sodium, ciphertext, NONCE_BYTES + MAC_BYTES);
    const plaintext = sodium.crypto_secretbox_open_easy(
      bytes.slice(NONCE_BYTES),
      bytes.slice(0, NONCE_BYTES),
      rowKey,
    );
    return JSON.parse(sodium.to_string(plaintext));
  }

  return {
    /** Returns null for a missing or corrupt row, and rejects when the storage itself fails. */
    async readRow<Value>(name: string, schema: z.ZodType<Value>) {
      const ciphertext = await storage.getItem(getItemKey(name));
      try {
        const row = ciphertext === null ? null : decryptRow(ciphertext);
        return row?.name === name ? schema.parse(row.value) : null;
      } catch {
        return null;
      }
    },
    writeRow(name: string, value: unknown) {
      const nonce = sodium.randombytes_buf(NONCE_BYTES);
      const box = sodium.crypto_secretbox_easy(
        JSON.stringify({name, value}),
        nonce,
        rowKey,
      );
      return storage.setItem(
        getItemKey(name),
        encodeBase64(sodium, concatBytes(nonce, box)),
      );
    },
    removeRows: (names: string[]) => storage.removeItems(names.map(getItemKey)),
  };
}

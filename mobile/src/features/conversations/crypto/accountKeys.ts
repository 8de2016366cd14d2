import {z} from 'zod';
import type {SecureStorage} from '../../../platform/types';
import {getAccountSecretsKey, readJsonItem} from '../../../services/storage';
import {decodeBase64, encodeBase64} from './bytes';
import {KEY_BYTES, type KeyPair, type Sodium} from './sodium';

export interface AccountKeys extends KeyPair {
  /** Encrypts the rows of the local history. */
  rowKey: Uint8Array;
  /** Hashes the names of those rows, which would otherwise list the user's contacts. */
  rowNameKey: Uint8Array;
}

function createKeysCodec(sodium: Sodium) {
  const keyCodec = z.codec(
    z.base64(),
    z.custom<Uint8Array>().refine(key => key.length === KEY_BYTES),
    {
      decode: text => decodeBase64(sodium, text),
      encode: key => encodeBase64(sodium, key),
    },
  );
  return z.object({
    publicKey: keyCodec,
    privateKey: keyCodec,
    rowKey: keyCodec,
    rowNameKey: keyCodec,
  });
}

/** Returns the account's keys on this phone. Absent or unreadable keys are replaced, and stored before any use. */
export async function ensureAccountKeys(
  sodium: Sodium,
  secureStorage: SecureStorage,
  userId: string,
): Promise<AccountKeys> {
  const itemKey = getAccountSecretsKey(userId);
  const keysCodec = createKeysCodec(sodium);
  const storedKeys = await readJsonItem(secureStorage, itemKey, keysCodec);
  if (storedKeys) {
    return storedKeys;
  }
  const keys = {
    ...sodium.crypto_box_keypair(),
    rowKey: sodium.randombytes_buf(KEY_BYTES),
    rowNameKey: sodium.randombytes_buf(KEY_BYTES),
  };
  await secureStorage.setItem(itemKey, JSON.stringify(keysCodec.encode(keys)));
  return keys;
}

import {compactDecrypt, CompactEncrypt} from 'jose';

/** Encrypts with AES-256-GCM into a URL-safe string. */
export function encryptText(key: Uint8Array, text: string) {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .encrypt(key);
}

/** Rejects when `ciphertext` is malformed, altered or made with another key. */
export async function decryptText(key: Uint8Array, ciphertext: string) {
  const {plaintext} = await compactDecrypt(ciphertext, key, {
    keyManagementAlgorithms: ['dir'],
  });
  return Buffer.from(plaintext).toString();
}

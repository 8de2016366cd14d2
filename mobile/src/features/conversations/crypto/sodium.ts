/**
 * The libsodium functions that the app may call, narrowed to what react-native-libsodium's native build
 * supports: ciphertext is bytes, and there is no `'text'` output format. Its published types describe the web build.
 */
export interface Sodium {
  base64_variants: {ORIGINAL: number};
  from_base64(text: string, variant: number): Uint8Array;
  to_base64(bytes: Uint8Array, variant: number): string;
  to_string(bytes: Uint8Array): string;
  randombytes_buf(byteCount: number): Uint8Array;
  crypto_generichash(
    byteCount: number,
    message: string,
    key: Uint8Array | null,
  ): Uint8Array;
  crypto_box_keypair(): KeyPair;
  crypto_box_easy(
    message: string,
    nonce: Uint8Array,
    publicKey: Uint8Array,
    privateKey: Uint8Array,
  ): Uint8Array;
  crypto_box_open_easy(
    box: Uint8Array,
    nonce: Uint8Array,
    publicKey: Uint8Array,
    privateKey: Uint8Array,
  ): Uint8Array;
  crypto_box_seal(message: Uint8Array, publicKey: Uint8Array): Uint8Array;
  crypto_box_seal_open(
    sealedBox: Uint8Array,
    publicKey: Uint8Array,
    privateKey: Uint8Array,
  ): Uint8Array;
  crypto_secretbox_easy(
    message: string,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Uint8Array;
  crypto_secretbox_open_easy(
    box: Uint8Array,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Uint8Array;
}

export interface KeyPair {
  publicKey: Uint8Array;
  privateKey: Uint8Array;
}

// Fixed by the algorithms. The native build does not export all of these constants.
export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
export const MAC_BYTES = 16;
export const SEAL_BYTES = KEY_BYTES + MAC_BYTES;

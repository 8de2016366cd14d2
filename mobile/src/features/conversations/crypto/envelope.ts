import {privatePayloadSchema, type PrivatePayload} from '@samewhere/contract';
import {
  concatBytes,
  decodeBase64,
  decodeCiphertext,
  encodeBase64,
} from './bytes';
import {
  KEY_BYTES,
  MAC_BYTES,
  NONCE_BYTES,
  SEAL_BYTES,
  type KeyPair,
  type Sodium,
} from './sodium';

const BOX_OFFSET = KEY_BYTES + NONCE_BYTES;
const MIN_CIPHERTEXT_BYTES = SEAL_BYTES + BOX_OFFSET + MAC_BYTES;

/**
 * Returns `seal(senderPublicKey + nonce + box(payload))` in base64; the inner box authenticates the sender.
 * Returns null for a `recipientPublicKey` that libsodium rejects, such as a low-order point.
 */
export function encryptPayload(
  sodium: Sodium,
  senderKeys: KeyPair,
  recipientPublicKey: string,
  payload: PrivatePayload,
) {
  try {
    const recipientKey = decodeBase64(sodium, recipientPublicKey);
    const nonce = sodium.randombytes_buf(NONCE_BYTES);
    const box = sodium.crypto_box_easy(
      JSON.stringify(payload),
      nonce,
      recipientKey,
      senderKeys.privateKey,
    );
    return encodeBase64(
      sodium,
      sodium.crypto_box_seal(
        concatBytes(senderKeys.publicKey, nonce, box),
        recipientKey,
      ),
    );
  } catch {
    return null;
  }
}

/** Returns null for anything but a valid payload. The caller must still check whose key `senderPublicKey` is. */
export function decryptPayload(
  sodium: Sodium,
  {publicKey, privateKey}: KeyPair,
  ciphertext: string,
) {
  try {
    const bytes = sodium.crypto_box_seal_open(
      decodeCiphertext(sodium, ciphertext, MIN_CIPHERTEXT_BYTES),
      publicKey,
      privateKey,
    );
    const senderKey = bytes.slice(0, KEY_BYTES);
    const plaintext = sodium.crypto_box_open_easy(
      bytes.slice(BOX_OFFSET),
      bytes.slice(KEY_BYTES, BOX_OFFSET),
      senderKey,
      privateKey,
    );
    return {
      senderPublicKey: encodeBase64(sodium, senderKey),
      payload: privatePayloadSchema.parse(
        JSON.parse(sodium.to_string(plaintext)),
      ),
    };
  } catch {
    return null;
  }
}

import type {Sodium} from './sodium';

// libsodium's default variant is URL-safe and unpadded; the API uses standard base64.
export function encodeBase64(sodium: Sodium, bytes: Uint8Array) {
  return sodium.to_base64(bytes, sodium.base64_variants.ORIGINAL);
}

export function decodeBase64(sodium: Sodium, text: string) {
  return sodium.from_base64(text, sodium.base64_variants.ORIGINAL);
}

export function concatBytes(...parts: Uint8Array[]) {
  const bytes = new Uint8Array(
    parts.reduce((byteCount, part) => byteCount + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** The native build subtracts a box's overhead from its length unchecked, so a short input must not reach it. */
export function decodeCiphertext(
  sodium: Sodium,
  ciphertext: string,
  minByteCount: number,
) {
  const bytes = decodeBase64(sodium, ciphertext);
  if (bytes.length < minByteCount) {
    throw new RangeError(
      `ciphertext must have at least ${minByteCount} bytes, received ${bytes.length}`,
    );
  }
  return bytes;
}

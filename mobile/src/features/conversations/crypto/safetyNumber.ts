import type {Sodium} from './sodium';

const GROUP_COUNT_PER_IDENTITY = 6;
const DIGITS_PER_GROUP = 5;
const BYTES_PER_GROUP = 5;

interface Identity {
  userId: string;
  publicKey: string;
}

function computeFingerprint(sodium: Sodium, {userId, publicKey}: Identity) {
  const hash = sodium.crypto_generichash(
    GROUP_COUNT_PER_IDENTITY * BYTES_PER_GROUP,
    `samewhere-safety-number:1:${userId}:${publicKey}`,
    null,
  );
  return Array.from({length: GROUP_COUNT_PER_IDENTITY}, (_, index) => {
    const value = hash
      .slice(index * BYTES_PER_GROUP, (index + 1) * BYTES_PER_GROUP)
      .reduce((total, byte) => total * 256 + byte, 0);
    return String(value % 10 ** DIGITS_PER_GROUP).padStart(
      DIGITS_PER_GROUP,
      '0',
    );
  });
}

/**
 * Returns 12 groups of 5 digits, the same on both phones. Each identity is hashed separately, so that
 * someone who substitutes both keys needs two second preimages rather than one collision.
 */
export function computeSafetyNumber(
  sodium: Sodium,
  first: Identity,
  second: Identity,
) {
  const identities =
    first.userId < second.userId ? [first, second] : [second, first];
  return identities.flatMap(identity => computeFingerprint(sodium, identity));
}

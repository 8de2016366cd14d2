import {idSchema, instantSchema} from '@samewhere/contract';
import {compactDecrypt, CompactEncrypt} from 'jose';
import {z} from 'zod';
import {createValidationError} from '../../infrastructure/errors';
import {computeKeyedHash} from '../../infrastructure/keyedHash';

const positionSchema = z.object({
  rankedAt: instantSchema,
  afterKey: z.object({
    hasSharedIntent: z.boolean(),
    sharedEventCount: z.int(),
    activityLevel: z.int(),
    hasRelatedIntent: z.boolean(),
    pairHash: z.int(),
    userId: idSchema,
  }),
});
type ExplorePosition = z.infer<typeof positionSchema>;

/**
 * Unlike other cursors, Explore's are encrypted: the sort key tells when a person was last active,
 * and a chosen `rankedAt` would let a client search for the exact time.
 */
export function createCursorCodec(secret: string, viewerId: string) {
  const key = Buffer.from(
    computeKeyedHash(secret, 'explore-cursor', viewerId),
    'base64url',
  );
  return {
    encodeCursor: (position: ExplorePosition) =>
      new CompactEncrypt(
        Buffer.from(JSON.stringify(positionSchema.parse(position))),
      )
        .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
        .encrypt(key),

    async decodeCursor(cursor: string) {
      try {
        const {plaintext} = await compactDecrypt(cursor, key, {
          keyManagementAlgorithms: ['dir'],
        });
        return positionSchema.parse(
          JSON.parse(Buffer.from(plaintext).toString()),
        );
      } catch {
        throw createValidationError(
          'cursor',
          'is not a nextCursor of this list',
        );
      }
    },
  };
}

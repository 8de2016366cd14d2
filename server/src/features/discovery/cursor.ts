import {idSchema, instantSchema} from '@samewhere/contract';
import {z} from 'zod';
import {createInvalidCursorError} from '../../infrastructure/database/pagination';
import {decryptText, encryptText} from '../../infrastructure/encryption';
import {deriveKey} from '../../infrastructure/keyedHash';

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
  const key = deriveKey(secret, 'explore-cursor', viewerId);
  return {
    encodeCursor: (position: ExplorePosition) =>
      encryptText(key, JSON.stringify(positionSchema.parse(position))),

    async decodeCursor(cursor: string) {
      try {
        return positionSchema.parse(JSON.parse(await decryptText(key, cursor)));
      } catch {
        throw createInvalidCursorError();
      }
    },
  };
}

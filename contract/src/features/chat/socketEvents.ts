import {z} from 'zod';
import {
  countSchema,
  idSchema,
  tribeParamsSchema,
} from '../../common/primitives';
import {
  lastMessageSchema,
  revisionSchema,
  tribeMessageInputSchema,
  tribeMessageSchema,
} from './message';
import {reactionEmojiSchema} from './reactions';
import {messageReferenceSchema} from './routes';

const emptyResultSchema = z.object({});
const messageResultSchema = z.object({message: tribeMessageSchema});
const messageBatchSchema = tribeParamsSchema.extend({
  messages: z.array(tribeMessageSchema),
});
/** A null `messageId` means that nothing is pinned. */
const pinSchema = tribeParamsSchema.extend({messageId: idSchema.nullable()});

export const chatClientEvents = {
  /** Starts the tribe's live events on this socket. */
  'tribe:join': {
    payload: tribeParamsSchema,
    result: z.object({revision: revisionSchema}),
  },
  /** Stops the live events. Membership and `tribe:digest` are unaffected. */
  'tribe:leave': {payload: tribeParamsSchema, result: emptyResultSchema},
  'tribe:message': {
    payload: tribeMessageInputSchema,
    result: messageResultSchema,
  },
  'tribe:remove': {payload: messageReferenceSchema, result: emptyResultSchema},
  'tribe:read': {payload: messageReferenceSchema, result: emptyResultSchema},
  'tribe:react': {
    payload: messageReferenceSchema.extend({
      emoji: reactionEmojiSchema,
      isActive: z.boolean(),
    }),
    result: messageResultSchema,
  },
  /** A null `optionIndex` withdraws the vote. */
  'tribe:vote': {
    payload: messageReferenceSchema.extend({
      optionIndex: countSchema.nullable(),
    }),
    result: messageResultSchema,
  },
  'tribe:pin': {payload: pinSchema, result: emptyResultSchema},
  'tribe:typing': {payload: tribeParamsSchema, result: emptyResultSchema},
};

export const tribeDigestSchema = tribeParamsSchema.extend({
  /** The revision at which `lastMessage` was read. */
  revision: revisionSchema,
  lastMessage: lastMessageSchema.nullable(),
  /** The latest new messages from other people. */
  newSequences: z.array(revisionSchema),
  /** Other people's messages that were withdrawn (`delta` -1) or restored (1). */
  statusChanges: z.array(
    z.object({
      sequence: revisionSchema,
      revision: revisionSchema,
      delta: z.int(),
    }),
  ),
});
export type TribeDigest = z.infer<typeof tribeDigestSchema>;

export const chatServerEvents = {
  /** New, approved and restored messages. */
  'tribe:message': messageBatchSchema,
  /** New reaction and vote counts. `skippedRevisions` have nothing for this viewer, so they are not gaps. */
  'tribe:changes': messageBatchSchema.extend({
    skippedRevisions: z.array(revisionSchema),
  }),
  'tribe:remove': messageReferenceSchema.extend({
    revision: revisionSchema,
    /** What replaces the message: status `hidden` or `removed`, and no content. */
    message: tribeMessageSchema,
  }),
  'tribe:pin': pinSchema,
  'tribe:typing': tribeParamsSchema.extend({userId: idSchema}),
  /** Too many messages changed to broadcast them; fetch the changes. */
  'tribe:resync': tribeParamsSchema,
  /** A throttled summary for the list and the badge. Reaches every connected member, without `tribe:join`. */
  'tribe:digest': tribeDigestSchema,
};

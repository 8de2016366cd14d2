import {z} from 'zod';
import {tribeRoleSchema} from '../../common/enums';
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

const tribeDigestSchema = tribeParamsSchema.extend({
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

/** Lets every open chat name a new speaker without a request. `role` is absent for an ordinary member. */
const senderLabelSchema = z.object({
  name: z.string(),
  role: tribeRoleSchema.optional(),
});
export type SenderLabel = z.infer<typeof senderLabelSchema>;

const labelledEventSchema = tribeParamsSchema.extend({
  /** How many sockets of the sending instance have the chat open. Clients spread their avatar requests by it. */
  openChatCount: countSchema,
});

/** New reaction and vote counts. `skippedRevisions` have nothing for this viewer, so they are not gaps. */
const liveChangesSchema = z.object({
  messages: z.array(tribeMessageSchema),
  skippedRevisions: z.array(revisionSchema),
});

export const chatServerEvents = {
  /** New, approved and restored messages. */
  'tribe:message': labelledEventSchema.extend({
    messages: z.array(tribeMessageSchema),
    /** One per message, in the same order. Null for an approved or restored one. */
    senders: z.array(senderLabelSchema.nullable()),
    changes: liveChangesSchema.optional(),
  }),
  /** The `changes` of a batch that has no new message. */
  'tribe:changes': tribeParamsSchema.extend(liveChangesSchema.shape),
  'tribe:remove': messageReferenceSchema.extend({
    revision: revisionSchema,
    /** What replaces the message: status `hidden` or `removed`, and no content. */
    message: tribeMessageSchema,
  }),
  'tribe:pin': pinSchema,
  'tribe:typing': labelledEventSchema.extend({
    userId: idSchema,
    sender: senderLabelSchema,
  }),
  /** Too many messages changed to broadcast them; fetch the changes. */
  'tribe:resync': tribeParamsSchema,
  /** A throttled summary for the list and the badge. Reaches every connected member, without `tribe:join`. */
  'tribe:digest': tribeDigestSchema,
};

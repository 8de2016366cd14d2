import {z} from 'zod';
import {holdReasonSchema} from '../../common/enums';
import {countSchema, idSchema, instantSchema} from '../../common/primitives';
import {imageSchema} from '../../common/summaries';
import {
  createLineSchema,
  createTextSchema,
  hasVisibleCharacter,
} from '../../common/text';
import {mentionSchema} from './mentions';
import {reactionEmojiSchema} from './reactions';

export const CHAT_LIMITS = {
  maxTextLength: 2000,
  maxMentionCount: 10,
  minPollOptionCount: 2,
  maxPollOptionCount: 6,
  maxPollQuestionLength: 200,
  maxPollOptionLength: 80,
  /** A tribe's unread count stops here, and is shown as "99+". */
  maxUnreadCount: 100,
} as const;

/** A value of a tribe's change counter. */
export const revisionSchema = z.int().nonnegative();

const messageStatusSchema = z.enum(['visible', 'held', 'hidden', 'removed']);
export type MessageStatus = z.infer<typeof messageStatusSchema>;

const messageRemoverSchema = z.enum(['author', 'moderator']);
export type MessageRemover = z.infer<typeof messageRemoverSchema>;

/** Optional fields are absent when empty. A hidden or removed message has no content. */
export const tribeMessageSchema = z
  .object({
    id: idSchema,
    /** Null once the author's account is deleted. */
    senderId: idSchema.nullable(),
    /** For a poll, its question. */
    text: z.string(),
    createdAt: instantSchema,
    /** The revision at which the message was published. Defines the order. */
    sequence: revisionSchema,
    /** The revision of the message's latest change. */
    revision: revisionSchema,
    status: messageStatusSchema,
    holdReason: holdReasonSchema.optional(),
    removedBy: messageRemoverSchema.optional(),
    image: imageSchema
      .extend({width: countSchema, height: countSchema})
      .optional(),
    replyToId: idSchema.optional(),
    mentions: z.array(mentionSchema).optional(),
    pollOptions: z
      .array(z.object({text: z.string(), voteCount: countSchema}))
      .optional(),
    reactions: z
      .array(z.object({emoji: reactionEmojiSchema, count: countSchema}))
      .optional(),
    /** The viewer's reactions and vote. Broadcasts omit it, which leaves the known value in force. */
    viewerState: z
      .object({
        emojis: z.array(reactionEmojiSchema),
        optionIndex: countSchema.nullable(),
      })
      .optional(),
  })
  .meta({id: 'Message'});
export type TribeMessage = z.infer<typeof tribeMessageSchema>;

/** The preview of a tribe's latest message. `text` is shortened, and empty for an image without a caption. */
export const lastMessageSchema = z
  .object({
    id: idSchema,
    senderId: idSchema.nullable(),
    /** Null once the author's account is deleted. */
    senderName: z.string().nullable(),
    sequence: revisionSchema,
    kind: z.enum(['text', 'image', 'poll']),
    text: z.string(),
    createdAt: instantSchema,
  })
  .meta({id: 'LastMessage'});
export type LastMessage = z.infer<typeof lastMessageSchema>;

export const pollOptionsSchema = z
  .array(createLineSchema(CHAT_LIMITS.maxPollOptionLength))
  .min(CHAT_LIMITS.minPollOptionCount)
  .max(CHAT_LIMITS.maxPollOptionCount)
  .refine(options => new Set(options).size === options.length, {
    message: 'must not contain the same option twice',
    params: {rule: 'duplicate'},
  });

export const tribeMessageInputSchema = z
  .object({
    tribeId: idSchema,
    clientMessageId: idSchema,
    text: createTextSchema(CHAT_LIMITS.maxTextLength).default(''),
    imageId: idSchema.nullish(),
    replyToId: idSchema.nullish(),
    mentionedUserIds: z
      .array(idSchema)
      .max(CHAT_LIMITS.maxMentionCount)
      .optional(),
    pollOptions: pollOptionsSchema.optional(),
  })
  .refine(input => input.imageId || hasVisibleCharacter(input.text), {
    path: ['text'],
    message: 'must contain a visible character unless imageId is set',
  })
  .refine(input => !(input.imageId && input.pollOptions), {
    path: ['pollOptions'],
    message: 'must not be combined with imageId',
  });
export type TribeMessageInput = z.infer<typeof tribeMessageInputSchema>;

/**
 * A message's id follows from its sender's input, so a retry names the same row and the sender recognizes its
 * broadcast. It is a name-based UUID of version 8. `computeSha256` is the platform's, and returns hexadecimal digits.
 */
export function createMessageIdDeriver(
  computeSha256: (text: string) => string,
) {
  return function deriveMessageId(
    senderId: string,
    {
      tribeId,
      clientMessageId,
    }: Pick<TribeMessageInput, 'tribeId' | 'clientMessageId'>,
  ) {
    const digits = computeSha256(`${tribeId}:${senderId}:${clientMessageId}`);
    return [
      digits.slice(0, 8),
      digits.slice(8, 12),
      `8${digits.slice(13, 16)}`,
      `8${digits.slice(17, 20)}`,
      digits.slice(20, 32),
    ].join('-');
  };
}

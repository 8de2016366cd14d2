import {
  errorBodySchema,
  idSchema,
  instantSchema,
  mentionSchema,
} from '@samewhere/contract';
import {z} from 'zod';
import {pickedFileSchema} from '../../media/mediaDraft';

/** What the user composed. */
export const messageContentSchema = z.object({
  text: z.string(),
  photo: pickedFileSchema.optional(),
  replyToId: idSchema.optional(),
  mentions: z.array(mentionSchema).optional(),
  pollOptions: z.array(z.string()).optional(),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

export const outboxEntrySchema = z.object({
  /** The id that the server will give the message. */
  messageId: idSchema,
  clientMessageId: idSchema,
  tribeId: idSchema,
  content: messageContentSchema,
  /** Set once `content.photo` is uploaded, so that a retry does not upload it again. */
  imageId: idSchema.optional(),
  /** When the user last pressed Send or Retry. */
  requestedAt: instantSchema,
  status: z.enum(['sending', 'failed']),
  /** The server's reason. A failed entry without one met a network or server fault. */
  refusal: errorBodySchema.optional(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

import {z} from 'zod';
import {
  countSchema,
  idSchema,
  instantSchema,
  localDateTimeSchema,
} from '../../common/primitives';
import {
  createLineSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../common/text';

export const PRIVATE_MESSAGE_LIMITS = {
  maxTextLength: 2000,
  maxMeetingPointLength: 80,
  maxPlanNoteLength: 140,
  /** In base64 characters. Fits the longest payload, where JSON escapes each character to 6 bytes. */
  maxCiphertextLength: 20_000,
  maxQueueDays: 7,
  maxUnreadCount: 100_000,
} as const;

export const planSchema = z.object({
  /** Wall-clock time at the meeting point. */
  localTime: localDateTimeSchema,
  meetingPoint: createLineSchema(PRIVATE_MESSAGE_LIMITS.maxMeetingPointLength),
  note: createTextSchema(PRIVATE_MESSAGE_LIMITS.maxPlanNoteLength),
});
export type Plan = z.infer<typeof planSchema>;

/** `proposalId` is the `messageId` of the proposal or counter-proposal that is answered. */
const planActionSchema = z.discriminatedUnion('action', [
  planSchema.extend({action: z.literal('propose')}),
  planSchema.extend({action: z.literal('counter'), proposalId: idSchema}),
  planSchema.extend({
    action: z.literal('accept'),
    proposalId: idSchema,
    /** One more than the last acceptance that the sender knows, so that both phones order acceptances alike. */
    revision: countSchema,
  }),
]);
export type PlanAction = z.infer<typeof planActionSchema>;

export const messageContentSchema = z.object({
  /** With a `plan`, its description for clients that do not draw plan cards. */
  text: createRequiredTextSchema(PRIVATE_MESSAGE_LIMITS.maxTextLength),
  plan: planActionSchema.optional(),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

/** The plaintext of a private message, as JSON. The server never sees it. */
export const privatePayloadSchema = messageContentSchema.extend({
  version: z.literal(1),
  messageId: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  recipientId: idSchema,
  sentAt: instantSchema,
});
export type PrivatePayload = z.infer<typeof privatePayloadSchema>;

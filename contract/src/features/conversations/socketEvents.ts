import {z} from 'zod';
import {idSchema} from '../../common/primitives';
import {publicKeySchema} from '../profiles';
import {PRIVATE_MESSAGE_LIMITS} from './payload';
import {privateUnreadCountSchema} from './routes';

const envelopeSchema = z.object({
  conversationId: idSchema,
  messageId: idSchema,
  ciphertext: z.base64().min(1).max(PRIVATE_MESSAGE_LIMITS.maxCiphertextLength),
});

export const conversationClientEvents = {
  'dm:send': {
    payload: envelopeSchema.extend({recipientPublicKey: publicKeySchema}),
    result: z.object({}),
  },
  /** The peers of accepted conversations who are connected now. */
  'presence:list': {
    payload: z.object({}),
    result: z.object({userIds: z.array(idSchema)}),
  },
};

export const conversationServerEvents = {
  'dm:deliver': envelopeSchema.extend({senderId: idSchema}),
  'presence:online': z.object({userId: idSchema}),
  'presence:offline': z.object({userId: idSchema}),
};

/** What the recipient's phone answers to `dm:deliver`. */
export const deliveryReceiptSchema = z.discriminatedUnion('ok', [
  z.object({ok: z.literal(true), unreadCount: privateUnreadCountSchema}),
  z.object({ok: z.literal(false), code: z.literal('undecryptable')}),
]);
export type DeliveryReceipt = z.infer<typeof deliveryReceiptSchema>;

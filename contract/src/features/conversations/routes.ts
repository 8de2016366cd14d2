import {z} from 'zod';
import {modeSchema} from '../../common/enums';
import {createPageSchema, pageQuerySchema} from '../../common/pagination';
import {
  countSchema,
  emptySchema,
  idSchema,
  instantSchema,
  userParamsSchema,
} from '../../common/primitives';
import type {RouteTable} from '../../common/route';
import {sharedEventSchema, userSummarySchema} from '../../common/summaries';
import {publicKeySchema} from '../profiles';
import {PRIVATE_MESSAGE_LIMITS} from './payload';

export const privateUnreadCountSchema = countSchema.max(
  PRIVATE_MESSAGE_LIMITS.maxUnreadCount,
);

/** The connection that allows two people to write to each other. */
const conversationConnectionSchema = z.object({
  id: idSchema,
  mode: modeSchema,
  state: z.enum(['accepted', 'incoming_request', 'outgoing_request']),
});
export type ConversationConnection = z.infer<
  typeof conversationConnectionSchema
>;

const conversationSchema = z
  .object({
    id: idSchema,
    peer: userSummarySchema.extend({publicKey: publicKeySchema.nullable()}),
    unreadCount: privateUnreadCountSchema,
    /** The peer's phone holds a message that could not be delivered yet. */
    hasPendingMessage: z.boolean(),
    connection: conversationConnectionSchema,
    sharedEvent: sharedEventSchema.nullable(),
    lastActivityAt: instantSchema,
  })
  .meta({id: 'Conversation'});
export type Conversation = z.infer<typeof conversationSchema>;

/** A conversation that may not have been started yet. */
const conversationPreviewSchema = conversationSchema.extend({
  id: idSchema.nullable(),
  connection: conversationConnectionSchema.nullable(),
  lastActivityAt: instantSchema.nullable(),
});
export type ConversationPreview = z.infer<typeof conversationPreviewSchema>;

export const conversationRoutes = {
  createConversation: {
    method: 'POST',
    path: '/conversations',
    summary:
      'Start a conversation, with a Social request if the two people have no connection',
    access: 'onboarded',
    body: z.object({userId: idSchema}),
    response: conversationSchema,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'List conversations, most recently active first',
    access: 'onboarded',
    query: pageQuerySchema,
    response: createPageSchema(conversationSchema),
  },
  previewConversation: {
    method: 'GET',
    path: '/conversations/with/:userId',
    summary: 'Read the conversation with a person without starting it',
    access: 'onboarded',
    params: userParamsSchema,
    response: conversationPreviewSchema,
  },
  setConversationUnreadCount: {
    method: 'PUT',
    path: '/conversations/:conversationId/unread-count',
    summary: "Report the number of unread messages on the caller's phone",
    access: 'onboarded',
    params: z.object({conversationId: idSchema}),
    body: z.object({unreadCount: privateUnreadCountSchema}),
    response: emptySchema,
  },
} as const satisfies RouteTable;

import {z} from 'zod';
import {
  createPageSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
} from '../../common/pagination';
import {
  createCommaListSchema,
  idSchema,
  tribeParamsSchema,
} from '../../common/primitives';
import {tribeRoleSchema} from '../../common/enums';
import type {RouteTable} from '../../common/route';
import {userSummarySchema} from '../../common/summaries';
import {revisionSchema, tribeMessageSchema} from './message';
import {reactionEmojiSchema} from './reactions';

export const messageReferenceSchema = tribeParamsSchema.extend({
  messageId: idSchema,
});
export type MessageReference = z.infer<typeof messageReferenceSchema>;

const revisionParameterSchema = z.coerce.number<number>().pipe(revisionSchema);

export const chatSyncStateSchema = z.object({
  /** The next `afterRevision`. */
  revision: revisionSchema,
  pinnedMessageId: idSchema.nullable(),
  /** Changes when somebody becomes hidden or visible to the viewer. Messages cached under another value must be dropped. */
  visibilityKey: z.string(),
});
export type ChatSyncState = z.infer<typeof chatSyncStateSchema>;

export const chatSenderSchema = userSummarySchema.extend({
  /** Null for a former member. */
  role: tribeRoleSchema.nullable(),
});
export type ChatSender = z.infer<typeof chatSenderSchema>;

const messageReactorSchema = userSummarySchema.extend({
  emojis: z.array(reactionEmojiSchema),
});
export const chatRoutes = {
  listTribeMessages: {
    method: 'GET',
    path: '/tribes/:tribeId/messages',
    summary:
      'List messages, newest first; with afterSequence, the following ones, oldest first',
    access: 'onboarded',
    params: tribeParamsSchema,
    query: pageQuerySchema.extend({
      beforeSequence: revisionParameterSchema.optional(),
      afterSequence: revisionParameterSchema.optional(),
    }),
    response: createPageSchema(tribeMessageSchema).extend(
      chatSyncStateSchema.shape,
    ),
  },
  listTribeChanges: {
    method: 'GET',
    path: '/tribes/:tribeId/changes',
    summary: 'List new and changed messages in revision order',
    access: 'onboarded',
    params: tribeParamsSchema,
    query: z.object({
      afterRevision: revisionParameterSchema.default(0),
      limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
    }),
    response: chatSyncStateSchema.extend({
      items: z.array(tribeMessageSchema),
      hasMore: z.boolean(),
      latestRevision: revisionSchema,
    }),
  },
  getTribeMessage: {
    method: 'GET',
    path: '/tribes/:tribeId/messages/:messageId',
    summary: 'Read one message, such as a quoted or pinned one',
    access: 'onboarded',
    params: messageReferenceSchema,
    response: tribeMessageSchema,
  },
  listMessageReactors: {
    method: 'GET',
    path: '/tribes/:tribeId/messages/:messageId/reactions',
    summary: 'List the people who reacted to a message',
    access: 'onboarded',
    params: messageReferenceSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageReactorSchema),
  },
  listTribeSenders: {
    method: 'GET',
    path: '/tribes/:tribeId/senders',
    summary: 'Read the names and avatars of members and past authors',
    access: 'onboarded',
    params: tribeParamsSchema,
    query: z.object({userIds: createCommaListSchema(idSchema, MAX_PAGE_SIZE)}),
    response: createPageSchema(chatSenderSchema),
  },
} as const satisfies RouteTable;

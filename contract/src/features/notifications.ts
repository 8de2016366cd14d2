import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../common/pagination';
import {
  countSchema,
  emptySchema,
  idSchema,
  instantSchema,
} from '../common/primitives';
import type {RouteTable} from '../common/route';
import {userSummarySchema} from '../common/summaries';

export const notificationTypeSchema = z.enum([
  // refId is a conversation id.
  'message',
  // refId is a connection id.
  'connection',
  // refId is an event id.
  'event_approved',
  'event_rejected',
  'event_changed',
  'event_cancelled',
  'group_ready',
  // refId is a tribe id.
  'tribe_message',
  'tribe_moderation',
  // refId is the user's own id.
  'profile_cleared',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

/** Distinguishes the causes that share one notification type. */
export const notificationVariantSchema = z.enum([
  // connection
  'request',
  'accepted',
  'match',
  // event_approved, event_rejected
  'edit',
  // tribe_message
  'mention',
  // tribe_moderation
  'message_removed',
  'message_approved',
  'banned',
  'ban_lifted',
  'timed_out',
  'timeout_ended',
  'promoted',
  'demoted',
  'ownership_received',
  'tribe_closed',
]);
export type NotificationVariant = z.infer<typeof notificationVariantSchema>;

const notificationSchema = z.object({
  id: idSchema,
  type: notificationTypeSchema,
  variant: notificationVariantSchema.nullable(),
  refId: idSchema,
  /** The person whose action caused the notification. */
  actor: userSummarySchema.nullable(),
  /** The title of the event or the name of the tribe that `refId` names. */
  subjectTitle: z.string().nullable(),
  /** The number of unread messages, on a tribe's entry. That entry's `id` is the tribe id. */
  unreadCount: countSchema.optional(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type AppNotification = z.infer<typeof notificationSchema>;

const badgesSchema = z.object({
  tribes: countSchema,
  messages: countSchema,
  notifications: countSchema,
  /** The tribes whose entry `notifications` counts, if any, so that a client can update it from `tribe:digest`. */
  notifiedTribeIds: z.array(idSchema).optional(),
});
export type Badges = z.infer<typeof badgesSchema>;

export const notificationRoutes = {
  getBadges: {
    method: 'GET',
    path: '/me/badges',
    summary: 'Read the unread counts',
    access: 'signedIn',
    response: badgesSchema,
  },
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the given notifications, or all of them, as read',
    access: 'signedIn',
    body: z.object({notificationIds: z.array(idSchema).max(100).optional()}),
    response: emptySchema,
  },
} as const satisfies RouteTable;

export const notificationServerEvents = {
  'notification:new': notificationSchema,
};

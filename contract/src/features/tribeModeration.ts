import {z} from 'zod';
import type {RouteTable} from '../common/route';

export const moderationActionTypeSchema = z.enum([
  'approve_event',
  'reject_event',
  'cancel_event',
  'close_tribe',
  'clear_profile',
  'suspend_user',
  'lift_suspension',
  'dismiss_reports',
  'approve_message',
  'hide_message',
  'remove_message',
  'pin_message',
  'unpin_message',
  'ban_member',
  'lift_ban',
  'time_out_member',
  'end_timeout',
  'promote_member',
  'demote_member',
  'set_slow_mode',
  'set_moderators_only',
  'set_blocked_words',
]);
export type ModerationActionType = z.infer<typeof moderationActionTypeSchema>;

export const tribeModerationRoutes = {} as const satisfies RouteTable;

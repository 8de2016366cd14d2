import type {
  AppNotification,
  NotificationType,
  NotificationVariant,
} from '@samewhere/contract';
import {formatBadgeCount, isolateBidi} from '../../formatting';
import type {IconName, Tone} from '../../theme';

export interface NotificationDescription {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

/** The user-written parts of a notification, already isolated. */
interface Wording {
  actor: string;
  subject: string;
  unreadCount: number;
}

type Describer = (wording: Wording) => NotificationDescription;

const DESCRIBER_BY_TYPE: Record<NotificationType, Describer> = {
  message: ({actor}) => ({
    title: `${actor} has a message for you`,
    detail: 'Only the two of you can read it.',
    icon: 'lock',
    tone: 'success',
  }),
  connection: ({actor}) => ({
    title: `${actor} wants to connect`,
    detail: "See where you're both going.",
    icon: 'account-plus',
    tone: 'social',
  }),
  event_approved: ({subject}) => ({
    title: `${subject} was approved`,
    detail: "It's live, with its own tribe. Join it to say why you're going.",
    icon: 'check-decagram',
    tone: 'success',
  }),
  event_rejected: ({subject}) => ({
    title: `${subject} wasn't approved`,
    detail: 'See why, then edit it and submit it again.',
    icon: 'calendar-alert',
    tone: 'danger',
  }),
  event_changed: ({subject}) => ({
    title: `${subject} has changed`,
    detail: 'Check the time, venue and spots.',
    icon: 'calendar-edit',
    tone: 'warning',
  }),
  event_cancelled: ({subject}) => ({
    title: `${subject} was cancelled`,
    detail: 'Its tribe stays open if you want to make other plans.',
    icon: 'calendar-remove',
    tone: 'danger',
  }),
  group_ready: ({subject}) => ({
    title: 'Your small group is ready',
    detail: `Say hello before ${subject}.`,
    icon: 'account-multiple-plus',
    tone: 'group',
  }),
  tribe_message: ({subject, unreadCount}) => ({
    title:
      unreadCount === 1
        ? 'New message'
        : `${formatBadgeCount(unreadCount)} new messages`,
    detail: `In ${subject}`,
    icon: 'account-group',
    tone: 'accent',
  }),
  tribe_moderation: describeModeration(
    'A moderator made a change',
    'shield-star',
    'neutral',
  ),
  profile_cleared: () => ({
    title: 'We removed content from your profile',
    detail:
      'Some of it broke the community rules, so your bio, notes, photos and video were cleared. You can add new ones.',
    icon: 'shield-alert',
    tone: 'danger',
  }),
};

function describeModeration(
  title: string,
  icon: IconName,
  tone: Tone,
): Describer {
  return ({subject}) => ({title, detail: subject, icon, tone});
}

const DESCRIBER_BY_VARIANT: Partial<
  Record<`${NotificationType}:${NotificationVariant}`, Describer>
> = {
  'connection:accepted': ({actor}) => ({
    title: `${actor} accepted your request`,
    detail: 'Say hello and make a plan.',
    icon: 'account-check',
    tone: 'social',
  }),
  'connection:match': ({actor}) => ({
    title: `You and ${actor} both connected`,
    detail: 'You can message each other now.',
    icon: 'heart',
    tone: 'romantic',
  }),
  'event_approved:edit': wording => ({
    ...DESCRIBER_BY_TYPE.event_approved(wording),
    title: `Your changes to ${wording.subject} were approved`,
    detail: 'Everyone sees the new version.',
  }),
  'event_rejected:edit': wording => ({
    ...DESCRIBER_BY_TYPE.event_rejected(wording),
    title: `Your changes to ${wording.subject} weren't approved`,
    detail: 'The earlier version stays live. See why.',
  }),
  'tribe_message:mention': wording => ({
    ...DESCRIBER_BY_TYPE.tribe_message(wording),
    title: `${wording.actor} mentioned you`,
    icon: 'at',
  }),
  'tribe_moderation:message_removed': describeModeration(
    'A moderator removed your message',
    'message-minus',
    'danger',
  ),
  'tribe_moderation:message_approved': describeModeration(
    'Your message was approved',
    'message-check',
    'success',
  ),
  'tribe_moderation:banned': describeModeration(
    'You were removed from a tribe',
    'account-cancel',
    'danger',
  ),
  'tribe_moderation:ban_lifted': describeModeration(
    'Your ban was lifted',
    'account-check',
    'success',
  ),
  'tribe_moderation:timed_out': describeModeration(
    'A moderator gave you a timeout',
    'timer-outline',
    'warning',
  ),
  'tribe_moderation:timeout_ended': describeModeration(
    'Your timeout has ended',
    'timer-check-outline',
    'success',
  ),
  'tribe_moderation:promoted': describeModeration(
    "You're now a moderator",
    'shield-star',
    'accent',
  ),
  'tribe_moderation:demoted': describeModeration(
    "You're no longer a moderator",
    'shield-off',
    'neutral',
  ),
  'tribe_moderation:ownership_received': describeModeration(
    'A tribe was passed on to you',
    'crown',
    'warning',
  ),
  'tribe_moderation:tribe_closed': describeModeration(
    'One of your tribes was closed',
    'door-closed',
    'neutral',
  ),
};

export function describeNotification({
  type,
  variant,
  actor,
  subjectTitle,
  unreadCount = 1,
}: AppNotification) {
  const describe =
    (variant && DESCRIBER_BY_VARIANT[`${type}:${variant}`]) ??
    DESCRIBER_BY_TYPE[type];
  return describe({
    actor: isolateBidi(actor?.displayName ?? 'Someone'),
    subject: isolateBidi(subjectTitle ?? ''),
    unreadCount,
  });
}

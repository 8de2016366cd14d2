import type {HoldReason, ModeratedUser, ReviewItem} from '@samewhere/contract';
import {
  DELETED_USER_NAME,
  formatCount,
  formatDuration,
  formatRelativeTime,
  HIDDEN_USER_NAME,
} from '../../formatting';
import type {IconName, Tone} from '../../theme';

export const HOLD_REASON_TAGS: Record<
  HoldReason,
  {label: string; icon: IconName; tone: Tone}
> = {
  slur: {label: 'Possible slur', icon: 'alert-octagon', tone: 'danger'},
  threat: {label: 'Possible threat', icon: 'alert-octagon', tone: 'danger'},
  insult: {label: 'Possible insult', icon: 'account-alert', tone: 'danger'},
  sexual: {label: 'Possibly sexual', icon: 'eye-off', tone: 'danger'},
  blocked_word: {
    label: 'Blocked word',
    icon: 'text-box-remove-outline',
    tone: 'warning',
  },
  link: {label: 'Has a link', icon: 'link-variant', tone: 'warning'},
  phone: {label: 'Phone number', icon: 'phone', tone: 'warning'},
  payment: {label: 'Asks for money', icon: 'cash', tone: 'warning'},
};

export const REVIEW_QUEUE_TITLES = {
  reported: 'Reports',
  held: 'Held for review',
};

export function getVisibleUser(user: ModeratedUser) {
  return user.status === 'visible' ? user : null;
}

export function getModeratedUserName(user: ModeratedUser) {
  return user.status === 'visible'
    ? user.displayName
    : {hidden: HIDDEN_USER_NAME, deleted: DELETED_USER_NAME}[user.status];
}

/** "Timed out · 42 min left" */
export function formatTimeoutStatus(expiresAt: string, now = new Date()) {
  const remainingSeconds = (Date.parse(expiresAt) - now.getTime()) / 1000;
  return remainingSeconds > 0
    ? `Timed out · ${formatDuration(Math.max(60, remainingSeconds))} left`
    : 'Timeout ended';
}

/** "Reported by 2 members" or "Joined 5 minutes ago", with any restriction on a second line. */
export function describeReviewItem({
  reportCount,
  authorJoinedAt,
  authorRestriction,
  createdAt,
}: ReviewItem) {
  const timeText = authorJoinedAt
    ? `Joined ${formatRelativeTime(authorJoinedAt)}`
    : `Sent ${formatRelativeTime(createdAt)}`;
  const summary =
    reportCount > 0
      ? `Reported by ${formatCount(reportCount, 'member')}`
      : timeText;
  return authorRestriction
    ? `${summary}\n${{ban: 'Banned', timeout: 'Timed out'}[authorRestriction]}`
    : summary;
}

import type {
  TribeListItem,
  TribePreview,
  TribeVisibility,
} from '@samewhere/contract';
import {
  DELETED_USER_NAME,
  formatCount,
  formatEventStart,
  getEventPhase,
  isolateBidi,
} from '../../formatting';
import type {IconName} from '../../theme';
import type {ConversationContext} from '../../ui';

export const VISIBILITY_DESCRIPTORS: Record<
  TribeVisibility,
  {label: string; icon: IconName}
> = {
  open: {label: 'Open to everyone', icon: 'earth'},
  invite: {label: 'Invite only', icon: 'link-variant'},
};

export function formatMemberCount({memberCount}: TribePreview) {
  return formatCount(memberCount, 'member');
}

/** "Today 19:30", "Happening now"; null without a linked event. */
export function describeLinkedEvent({event, isEventCancelled}: TribePreview) {
  if (!event) {
    return null;
  }
  return isEventCancelled
    ? 'Event cancelled'
    : {
        upcoming: formatEventStart(event),
        running: 'Happening now',
        ended: 'Event ended',
      }[getEventPhase(event)];
}

export function describeTribeKind({kind, visibility}: TribePreview): {
  label: string;
  icon: IconName;
} {
  if (kind === 'custom') {
    return VISIBILITY_DESCRIPTORS[visibility];
  }
  return kind === 'group'
    ? {label: 'Small group', icon: 'account-multiple-plus'}
    : {label: 'Event tribe', icon: 'calendar-blank-outline'};
}

/** The third line of a row: the most urgent fact about the tribe. */
export function getTribeContext(tribe: TribeListItem): ConversationContext {
  const eventText = describeLinkedEvent(tribe);
  const kind = describeTribeKind(tribe);
  if (tribe.reviewCount > 0) {
    return {
      label: `You ${tribe.role === 'owner' ? 'host' : 'moderate'} · ${tribe.reviewCount} to review`,
      icon: 'shield-star-outline',
      color: 'warningText',
    };
  }
  if (tribe.isClosed) {
    return {label: 'Closed', icon: 'lock-outline'};
  }
  if (tribe.kind === 'group') {
    return {...kind, label: `${kind.label} · ${eventText}`, color: 'group'};
  }
  return eventText ? {label: eventText, icon: 'calendar-blank-outline'} : kind;
}

export function formatLastMessage(
  {lastMessage}: Pick<TribeListItem, 'lastMessage'>,
  viewerId: string,
) {
  if (!lastMessage) {
    return 'No messages yet';
  }
  const {senderId, senderName, kind, text} = lastMessage;
  const sender =
    senderId === viewerId
      ? 'You'
      : isolateBidi(senderName ?? DELETED_USER_NAME);
  const kindLabel = {text: '', image: 'Photo', poll: 'Poll'}[kind];
  return `${sender}: ${[kindLabel, text && isolateBidi(text)].filter(Boolean).join(' · ')}`;
}

function getActivityTime({joinedAt, lastMessage}: TribeListItem) {
  return Math.max(
    Date.parse(joinedAt),
    Date.parse(lastMessage?.createdAt ?? joinedAt),
  );
}

/** Restores the server's order after live updates have changed rows in the cache. */
export function sortTribesByActivity(tribes: TribeListItem[]) {
  return [...tribes].sort(
    (first, second) => getActivityTime(second) - getActivityTime(first),
  );
}

export function describeLeaveConsequences({
  kind,
  visibility,
  role,
  memberCount,
  isClosed,
}: TribePreview) {
  if (isClosed) {
    return "You won't be able to read this chat again.";
  }
  if (memberCount === 1 && kind !== 'event') {
    return "You're the last member, so the tribe will close.";
  }
  const rejoinText = {
    event:
      "This doesn't change whether you're going. Anyone going can rejoin from the event.",
    group: "You can't rejoin this group, but you can ask for another one.",
    custom:
      visibility === 'open'
        ? 'You can join again any time.'
        : "You'll need an invite link to come back.",
  }[kind];
  return role === 'owner'
    ? `The longest-standing moderator or member becomes the host. ${rejoinText}`
    : rejoinText;
}

import {
  countCodePoints,
  DISCOVERY_LIMITS,
  type ExploreCard,
  type Mode,
  type RankingReason,
} from '@samewhere/contract';
import {formatCount} from '../../formatting/counts';

const MAX_SHORT_NAME_LENGTH = 14;

/** A long name needs smaller type as a title, and does not fit in a button. */
export function isLongName(displayName: string) {
  return countCodePoints(displayName) > MAX_SHORT_NAME_LENGTH;
}

/** Says why a person is shown, from the values that ranked them. */
export function formatRankingReason(
  {hasSharedIntent, sharedEventCount, hasRelatedIntent}: RankingReason,
  mode: Mode,
) {
  const hasSeveralEvents = sharedEventCount > 1;
  const events = hasSeveralEvents
    ? formatCount(sharedEventCount, 'shared event')
    : 'same event';
  if (hasSharedIntent) {
    return `Shown first: same reason, ${events}`;
  }
  if (hasRelatedIntent) {
    return `Similar reason, ${events}`;
  }
  const subject = hasSeveralEvents ? events : 'Same event';
  return mode === 'romantic'
    ? `${subject}, and you both chose Romantic`
    : `${subject}, different reasons`;
}

export function formatPeopleCount(peopleCount: number | undefined) {
  const {maxExactPeopleCount} = DISCOVERY_LIMITS;
  if (!peopleCount) {
    return 'People at your events';
  }
  return peopleCount > maxExactPeopleCount
    ? `${maxExactPeopleCount}+ people at your events`
    : `${formatCount(peopleCount, 'person', 'people')} at your events`;
}

/** The person's note for the event on the card, or else their bio. */
export function formatIntroduction({sharedEvents, bio}: ExploreCard) {
  const note = sharedEvents[0]?.note;
  return note ? `“${note}”` : bio;
}

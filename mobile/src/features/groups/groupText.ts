import {GROUP_LIMITS} from '@samewhere/contract';
import {formatCount} from '../../formatting';

const GROUP_SUBJECTS = [
  'You',
  'Two of you',
  'Three of you',
  'Four of you',
  'Five of you',
  'Six of you',
];

export const GROUP_SIZE_RANGE = `${GROUP_LIMITS.minSize}–${GROUP_LIMITS.maxSize}`;

/** "Five of you" for four other members. */
export function formatGroupSubject(otherMemberCount: number) {
  return GROUP_SUBJECTS[otherMemberCount] ?? 'All of you';
}

export function formatWaitingStatus(neededCount: number) {
  return `Waiting for ${formatCount(neededCount, 'more person', 'more people')}`;
}

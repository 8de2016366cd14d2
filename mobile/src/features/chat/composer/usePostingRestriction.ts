import type {Tribe} from '@samewhere/contract';
import {formatDuration, isolateBidi} from '../../../formatting';
import {getErrorCodeMessage} from '../../../services';
import type {IconName, Tone} from '../../../theme';
import {useRemainingSeconds} from './useRemainingSeconds';

interface PostingRestriction {
  banner: {title: string; message: string; icon: IconName; tone: Tone};
  allowsResponses: boolean;
}

/** Why the viewer cannot post at the moment, or null when they can. */
export function usePostingRestriction({
  isClosed,
  timeout,
  isModeratorsOnly,
  role,
}: Tribe): PostingRestriction | null {
  const timeoutSeconds = useRemainingSeconds(
    timeout ? Date.parse(timeout.expiresAt) : 0,
  );
  if (isClosed) {
    return {
      allowsResponses: false,
      banner: {
        title: getErrorCodeMessage('tribe_closed'),
        message: 'You can still read its messages.',
        icon: 'lock-outline',
        tone: 'neutral',
      },
    };
  }
  if (timeout && timeoutSeconds > 0) {
    const reason = timeout.reason && ` Reason: ${isolateBidi(timeout.reason)}`;
    return {
      allowsResponses: false,
      banner: {
        title: "You're timed out.",
        message: `You can post again in ${formatDuration(timeoutSeconds)}.${reason}`,
        icon: 'timer-outline',
        tone: 'warning',
      },
    };
  }
  if (isModeratorsOnly && role === 'member') {
    return {
      allowsResponses: true,
      banner: {
        title: getErrorCodeMessage('posting_restricted'),
        message: 'You can still react and vote.',
        icon: 'bullhorn-outline',
        tone: 'accent',
      },
    };
  }
  return null;
}

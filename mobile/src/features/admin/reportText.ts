import type {
  ReportGroup,
  ReportTargetType,
  ReviewedUser,
} from '@samewhere/contract';
import {
  DELETED_USER_NAME,
  formatCount,
  stripBidiControls,
} from '../../formatting';

interface TargetWording {
  noun: string;
  userRole: string;
  removedStatus: string;
  openLabel: string;
  removal: {label: string; consequence: string; successMessage: string};
}

export const TARGET_WORDING: Record<ReportTargetType, TargetWording> = {
  user: {
    noun: 'Profile',
    userRole: 'Account',
    removedStatus: 'account deleted',
    openLabel: 'Open profile',
    removal: {
      label: 'Clear the profile',
      consequence:
        "The bio, event notes, photos and video are erased, and we tell them. The account stays. This can't be undone.",
      successMessage: 'Profile cleared',
    },
  },
  tribe_message: {
    noun: 'Message',
    userRole: 'Author',
    removedStatus: 'already deleted',
    openLabel: 'Open chat',
    removal: {
      label: 'Remove the message',
      consequence:
        "It's removed for everyone in the tribe and goes on the author's record. This can't be undone.",
      successMessage: 'Message removed',
    },
  },
  event: {
    noun: 'Event',
    userRole: 'Host',
    removedStatus: 'cancelled',
    openLabel: 'Open event',
    removal: {
      label: 'Cancel the event',
      consequence:
        "It leaves the city's list, and we tell the host and everyone going. This can't be undone.",
      successMessage: 'Event cancelled',
    },
  },
  tribe: {
    noun: 'Tribe',
    userRole: 'Owner',
    removedStatus: 'closed',
    openLabel: 'Open chat',
    removal: {
      label: 'Close the tribe',
      consequence:
        "Nobody can post in it or join it, and we tell its members. This can't be undone.",
      successMessage: 'Tribe closed',
    },
  },
};

export function canSuspendUser(
  user: ReviewedUser | null,
): user is ReviewedUser {
  return user !== null && !user.isSuspended && !user.isAdmin;
}

export function getReportTitle({targetType, targetUser, content}: ReportGroup) {
  const title =
    targetType === 'tribe_message'
      ? (targetUser?.displayName ?? DELETED_USER_NAME)
      : content.title;
  return stripBidiControls(title);
}

/** The card's quote is the message itself; for other targets, what a reporter wrote, if anything. */
export function summarizeReport(report: ReportGroup) {
  const {targetType, reportCount, contentStatus, targetUser} = report;
  const {noun, removedStatus} = TARGET_WORDING[targetType];
  const isMessage = targetType === 'tribe_message';
  const quotesReporter = !isMessage && report.text !== '';
  const parts = [
    !isMessage && noun,
    (reportCount > 1 || !quotesReporter) && formatCount(reportCount, 'report'),
    contentStatus === 'hidden' && 'auto-hidden',
    contentStatus === 'removed' && removedStatus,
    targetUser?.isSuspended && 'suspended',
    quotesReporter && `${reportCount > 1 ? 'one' : 'the'} reporter wrote`,
  ];
  return {
    subtitle: parts.filter(Boolean).join(' · '),
    quote: quotesReporter ? report.text : report.content.text,
  };
}

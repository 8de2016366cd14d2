import {
  ApiError,
  EVENT_LIMITS,
  UPLOAD_LIMITS,
  type ErrorCode,
  type ErrorDetails,
} from '@samewhere/contract';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {NetworkError} from './NetworkError';

const GENERIC_MESSAGE = 'Something went wrong on our side. Please try again.';

const formatMegabytes = (byteCount: number) => `${byteCount / 2 ** 20} MB`;
const formatWait = (seconds = 60) =>
  formatDistanceStrict(seconds * 1000, 0, {roundingMethod: 'ceil'});

const MESSAGE_BY_LIMIT_RULE: Partial<Record<string, string>> = {
  pending_events: `You have ${EVENT_LIMITS.maxPendingEventsPerHost} events waiting for review. Submit this one once some are reviewed.`,
};

const MESSAGE_BY_ERROR_CODE: Record<
  ErrorCode,
  string | ((details: ErrorDetails) => string)
> = {
  validation_failed:
    "Something you entered isn't valid. Check it and try again.",
  unauthenticated: 'You were signed out. Sign in again to continue.',
  signed_in_elsewhere:
    'You signed in on another phone, so this one was signed out.',
  suspended: ({reason}) =>
    `Your account is suspended.${reason ? ` Reason: ${reason}` : ''}`,
  user_unavailable: "This person isn't available.",
  forbidden: "You don't have access to this.",
  not_found: "This isn't available any more.",
  event_full: 'Event full',
  payload_too_large: `That file is too large. Photos can be up to ${formatMegabytes(UPLOAD_LIMITS.maxPhotoBytes)}, videos up to ${formatMegabytes(UPLOAD_LIMITS.maxVideoBytes)}.`,
  unsupported_media_type:
    "We can't read that file. Use a JPEG or PNG photo, or an MP4, MOV or WebM video.",

  code_incorrect: ({remainingAttemptCount: count}) =>
    `That code doesn't match. ${count ? `${count} ${count === 1 ? 'try' : 'tries'} left.` : 'Ask for a new one.'}`,
  code_expired: 'That code no longer works. Ask for a new one.',
  profile_required: 'Finish your profile first.',
  underage: 'You must be 18 or older.',
  birth_date_locked: "Your birth date can't be changed.",
  gender_change_too_soon: 'You can change your gender once every 30 days.',
  mode_disabled: 'Turn this mode on under You first.',
  video_too_long: `Videos can be up to ${UPLOAD_LIMITS.maxVideoSeconds} seconds long.`,
  upload_unavailable: 'That photo or video has expired. Please add it again.',

  event_ended: 'This event has ended.',
  event_cancelled: 'This event was cancelled.',
  end_in_past: 'That time has already passed. Pick a later one.',
  nonexistent_local_time:
    'The clocks skip that time in this city. Pick another one.',
  capacity_below_attendance: 'More people than that are already going.',
  already_reviewed: 'Someone else has already reviewed this.',
  changed_since_viewed:
    'This has changed since you opened it. Take another look.',

  invite_invalid: 'This invite link no longer works. Ask for a new one.',
  banned: 'A moderator removed you from this tribe.',
  timed_out: ({retryAfterSeconds}) =>
    `You're timed out. You can post again in ${formatWait(retryAfterSeconds)}.`,
  posting_restricted: 'Only moderators can post right now.',
  tribe_closed: 'This tribe is closed.',
  message_unavailable: "That message isn't available any more.",
  limit_reached: ({rule = ''}) =>
    MESSAGE_BY_LIMIT_RULE[rule] ?? "You've reached the limit for this.",

  recipient_offline: "Sending when you're both online",
  key_changed: "This person's security key has changed.",
  undecryptable: "Their phone couldn't read this message.",

  rate_limited: ({retryAfterSeconds}) =>
    `That's the limit for now. Try again in ${formatWait(retryAfterSeconds)}.`,
  internal_error: GENERIC_MESSAGE,
  service_unavailable:
    "Samewhere isn't answering right now. Try again in a moment.",
};

export function getErrorCodeMessage(
  code: ErrorCode,
  details: ErrorDetails = {},
) {
  const message = MESSAGE_BY_ERROR_CODE[code];
  return typeof message === 'string' ? message : message(details);
}

/** Describes any failure in the user's words. */
export function getErrorMessage(error: unknown) {
  if (error instanceof ApiError) {
    return getErrorCodeMessage(error.code, error.details);
  }
  return error instanceof NetworkError
    ? "Can't reach Samewhere. Check your connection."
    : GENERIC_MESSAGE;
}

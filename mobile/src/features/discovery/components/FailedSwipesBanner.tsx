import {ApiError, MAX_DAILY_SOCIAL_REQUEST_COUNT} from '@samewhere/contract';
import {formatDuration, isolateBidi} from '../../../formatting';
import {getErrorMessage} from '../../../services';
import {Banner} from '../../../ui';
import type {SwipeEntry} from '../stack/swipeLog';

const VERB_BY_ACTION = {
  skip: 'skip',
  connect: 'connect with',
  undo: 'bring back',
};

interface FailedSwipesBannerProps {
  failures: readonly SwipeEntry[];
  onRetry(): void;
}

function describeError(error: unknown) {
  return error instanceof ApiError && error.details.rule === 'daily_requests'
    ? `You can send ${MAX_DAILY_SOCIAL_REQUEST_COUNT} requests a day. Try again in ${formatDuration(error.details.retryAfterSeconds ?? 0)}.`
    : getErrorMessage(error);
}

export function FailedSwipesBanner({
  failures,
  onRetry,
}: FailedSwipesBannerProps) {
  const [failure] = failures;
  if (!failure) {
    return null;
  }
  const {action, card} = failure.swipe;
  return (
    <Banner
      tone="danger"
      title={
        failures.length > 1
          ? `${failures.length} swipes aren't saved yet.`
          : `Couldn't ${VERB_BY_ACTION[action]} ${isolateBidi(card.displayName)}.`
      }
      message={describeError(failure.error)}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}

import {hasErrorCode, type ExploreSummary} from '@samewhere/contract';
import {useAppNavigation} from '../../../navigation/types';
import {MutationErrorBanner, QueryErrorState} from '../../../queryViews';
import {EmptyState, type EmptyStateProps} from '../../../ui';
import type {CardStackState} from '../stack/useCardStack';
import type {SwipeLogController} from '../stack/useSwipeLog';
import {StackSkeleton} from './StackSkeleton';

interface EmptyStackProps extends Pick<
  SwipeLogController,
  'clearSkipsMutation'
> {
  stack: CardStackState;
  onUndo?: () => void;
  onClearFilter(): void;
}

/** Says why a stack has no card, and what to do next. */
export function EmptyStack({
  stack: {scope, cardsQuery, summaryQuery, refreshStack},
  clearSkipsMutation,
  onUndo,
  onClearFilter,
}: EmptyStackProps) {
  const navigation = useAppNavigation();
  const clearSkips = () => clearSkipsMutation.mutate(scope.mode);
  const browseAction = {
    label: 'Browse events',
    onPress: () => navigation.navigate('Tabs', {screen: 'Events'}),
  };

  function describeState(summary: ExploreSummary): EmptyStateProps {
    if (summary.events.length === 0) {
      return {
        icon: 'calendar-search',
        title: 'Join an event to see people.',
        message:
          "Say why you're going, and people with the same reason come first.",
        action: browseAction,
      };
    }
    if (summary.hasSkippedPeople || onUndo) {
      return {
        icon: 'check-all',
        title: "You've seen everyone",
        message: 'New people appear here as they join your events.',
        action: {
          label: 'Show skipped people again',
          busy: clearSkipsMutation.isPending,
          onPress: clearSkips,
        },
        secondaryAction: onUndo && {label: 'Undo last skip', onPress: onUndo},
      };
    }
    if (scope.eventId || scope.intent) {
      return {
        icon: 'filter-variant-remove',
        title: 'Nothing matches those filters',
        message: 'Try another event or reason.',
        action: {label: 'Clear filters', onPress: onClearFilter},
      };
    }
    if (summary.peopleCount > 0) {
      return {
        icon: 'check-all',
        title: "You've seen everyone",
        message: 'Join another event to meet more people.',
        action: browseAction,
      };
    }
    if (scope.mode === 'romantic') {
      return {
        icon: 'heart-outline',
        title: 'Nobody in Romantic yet',
        message:
          "People at your events appear here when they opt in and you fit each other's preferences.",
        action: browseAction,
        secondaryAction: {
          label: 'Romantic preferences',
          onPress: () => navigation.navigate('RomanticPreferences'),
        },
      };
    }
    return {
      icon: 'account-clock-outline',
      title: 'Nobody else is going yet',
      message: "You're early. People appear here as they join your events.",
      action: browseAction,
    };
  }

  if (!summaryQuery.data || !cardsQuery.data || cardsQuery.hasNextPage) {
    const error = cardsQuery.error ?? summaryQuery.error;
    // A mode that was just turned on is refused until the change is stored, and then loads again.
    return error && !hasErrorCode(error, 'mode_disabled') ? (
      <QueryErrorState error={error} onRetry={refreshStack} />
    ) : (
      <StackSkeleton />
    );
  }
  return (
    <>
      <MutationErrorBanner
        error={clearSkipsMutation.error}
        onRetry={clearSkips}
      />
      <EmptyState {...describeState(summaryQuery.data)} />
    </>
  );
}

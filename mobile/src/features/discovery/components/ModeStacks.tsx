import type {ExploreFilter, ImageAsset, Mode} from '@samewhere/contract';
import {memo, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {OfflineBanner} from '../../../queryViews';
import {MODE_DESCRIPTORS} from '../../../theme';
import {EmptyState, RemoteImage} from '../../../ui';
import {getScopeKey} from '../stack/swipeLog';
import {useCardStack} from '../stack/useCardStack';
import {useSwipeLog} from '../stack/useSwipeLog';
import {useConnectionFeedback} from '../useConnectionFeedback';
import {CardStack} from './CardStack';
import {FailedSwipesBanner} from './FailedSwipesBanner';

interface ModeStacksProps {
  mode: Mode;
  filter: ExploreFilter;
  isModeEnabled(mode: Mode): boolean;
  onEnableMode(): void;
  onClearFilter(): void;
}

const PrefetchedPhoto = memo(function PrefetchedPhotoContent({
  photo,
}: {
  photo: ImageAsset;
}) {
  return <RemoteImage image={photo} style={styles.prefetchedPhoto} />;
});

/** Shows the stack of `mode`. It holds the swipe state, so that a swipe does not render the rest of the screen. */
export function ModeStacks({
  mode,
  filter,
  isModeEnabled,
  onEnableMode,
  onClearFilter,
}: ModeStacksProps) {
  const swipes = useSwipeLog(useConnectionFeedback());
  // Both stacks stay loaded, so that a mode switch never waits.
  const stackOptions = {...filter, log: swipes.log, isModeEnabled};
  const stacks = {
    social: useCardStack('social', stackOptions),
    romantic: useCardStack('romantic', stackOptions),
  };
  const stack = stacks[mode];
  const otherStack = mode === 'social' ? stacks.romantic : stacks.social;
  const prefetchedPhoto = useDeferredValue(otherStack.cards[0]?.photos[0]);

  return (
    <>
      {prefetchedPhoto && <PrefetchedPhoto photo={prefetchedPhoto} />}
      {swipes.failures.length > 0 ? (
        <FailedSwipesBanner
          failures={swipes.failures}
          onRetry={swipes.retryFailures}
        />
      ) : (
        isModeEnabled(mode) && <OfflineBanner query={stack.cardsQuery} />
      )}
      {isModeEnabled(mode) ? (
        <CardStack
          key={getScopeKey(stack.scope)}
          stack={stack}
          swipes={swipes}
          onClearFilter={onClearFilter}
        />
      ) : (
        <EmptyState
          icon="eye-off-outline"
          title="You're hidden from Explore"
          message="Turn a mode on to see people at your events, and to be seen by them."
          action={{
            label: `Turn on ${MODE_DESCRIPTORS[mode].label} mode`,
            onPress: onEnableMode,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prefetchedPhoto: {position: 'absolute', width: 1, height: 1, opacity: 0},
});

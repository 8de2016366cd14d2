import {MODES, type ExploreFilter, type Mode} from '@samewhere/contract';
import {StyleSheet, View} from 'react-native';
import {OfflineBanner} from '../../../queryViews';
import {MODE_DESCRIPTORS, ModeAccent} from '../../../theme';
import {EmptyState} from '../../../ui';
import {getScopeKey} from '../stack/swipeLog';
import {useCardStack} from '../stack/useCardStack';
import {useSwipeLog} from '../stack/useSwipeLog';
import {useConnectionFeedback} from '../useConnectionFeedback';
import {CardStack} from './CardStack';
import {FailedSwipesBanner} from './FailedSwipesBanner';
import {StackPage} from './StackPage';

interface ModeStacksProps {
  cityId: string;
  mode: Mode;
  filter: ExploreFilter;
  isModeEnabled(mode: Mode): boolean;
  onEnableMode(): void;
  onClearFilter(): void;
}

/** Shows the stack of `mode`. It holds the swipe state, so that a swipe does not render the rest of the screen. */
export function ModeStacks({
  cityId,
  mode,
  filter,
  isModeEnabled,
  onEnableMode,
  onClearFilter,
}: ModeStacksProps) {
  const swipes = useSwipeLog(useConnectionFeedback());
  // Both stacks stay loaded, so that a mode switch never waits.
  const stackOptions = {...filter, cityId, log: swipes.log, isModeEnabled};
  const stacks = {
    social: useCardStack('social', stackOptions),
    romantic: useCardStack('romantic', stackOptions),
  };

  const renderStack = (stackMode: Mode) => (
    <StackPage
      key={getScopeKey(stacks[stackMode].scope)}
      mode={stackMode}
      isActive={stackMode === mode}>
      <CardStack
        stack={stacks[stackMode]}
        isActive={stackMode === mode}
        swipes={swipes}
        onClearFilter={onClearFilter}
      />
    </StackPage>
  );

  return (
    <>
      {swipes.failures.length > 0 ? (
        <FailedSwipesBanner
          failures={swipes.failures}
          onRetry={swipes.retryFailures}
        />
      ) : (
        isModeEnabled(mode) && <OfflineBanner query={stacks[mode].cardsQuery} />
      )}
      {isModeEnabled(mode) ? (
        <View style={styles.pages}>
          {MODES.filter(isModeEnabled).map(renderStack)}
        </View>
      ) : (
        <ModeAccent mode={mode}>
          <EmptyState
            icon="eye-off-outline"
            title="You're hidden from Explore"
            message="Turn a mode on to see people at your events, and to be seen by them."
            action={{
              label: `Turn on ${MODE_DESCRIPTORS[mode].label} mode`,
              onPress: onEnableMode,
            }}
          />
        </ModeAccent>
      )}
    </>
  );
}

const styles = StyleSheet.create({pages: {flexGrow: 1}});

import {MODES, type ExploreFilter, type Intent} from '@samewhere/contract';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {TabScreenProps} from '../../navigation/types';
import {OfflineBanner} from '../../queryViews';
import {MODE_DESCRIPTORS, ModeAccent, spacing} from '../../theme';
import {
  ConfirmSheet,
  EmptyState,
  IconButton,
  RemoteImage,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../ui';
import {NotificationBell} from '../notifications/components/NotificationBell';
import {formatPeopleCount} from './cardText';
import {ActiveFilterChips} from './components/ActiveFilterChips';
import {CardStack} from './components/CardStack';
import {FailedSwipesBanner} from './components/FailedSwipesBanner';
import {FilterSheet} from './components/FilterSheet';
import {RomanticOptInSheet} from './components/RomanticOptInSheet';
import {getScopeKey} from './stack/swipeLog';
import {useCardStack} from './stack/useCardStack';
import {useExploreMode} from './stack/useExploreMode';
import {useSwipeLog} from './stack/useSwipeLog';
import {useConnectionFeedback} from './useConnectionFeedback';

const MODE_OPTIONS = MODES.map(value => ({value, ...MODE_DESCRIPTORS[value]}));

export function ExploreScreen({navigation, route}: TabScreenProps<'Explore'>) {
  const {mode, isModeEnabled, selectMode, getOptInSheetProps} =
    useExploreMode();
  const [intent, setIntent] = useState<Intent>();
  const [isFilterVisible, setIsFilterVisible] = useState(false);
  // The event is a route parameter, so that other screens can open Explore for one event.
  const filter = {eventId: route.params?.eventId, intent};
  const swipes = useSwipeLog(useConnectionFeedback());
  // Both stacks stay loaded, so that a mode switch never waits.
  const stackOptions = {...filter, log: swipes.log, isModeEnabled};
  const stacks = {
    social: useCardStack('social', stackOptions),
    romantic: useCardStack('romantic', stackOptions),
  };
  const stack = stacks[mode];
  const otherStack = mode === 'social' ? stacks.romantic : stacks.social;
  const prefetchedPhoto = otherStack.cards[0]?.photos[0];
  const summary = isModeEnabled(mode) ? stack.summaryQuery.data : undefined;

  function changeFilter(nextFilter: ExploreFilter) {
    setIntent(nextFilter.intent);
    navigation.setParams({eventId: nextFilter.eventId});
  }

  const filterProps = {
    filter,
    events: summary?.events ?? [],
    onChange: changeFilter,
  };
  const headerButtons = (
    <>
      <IconButton
        icon="tune-variant"
        label="Filters"
        onPress={() => setIsFilterVisible(true)}
      />
      <NotificationBell />
    </>
  );

  return (
    <ModeAccent mode={mode}>
      <Screen>
        {prefetchedPhoto && (
          <RemoteImage image={prefetchedPhoto} style={styles.prefetchedPhoto} />
        )}
        <ScreenHeader
          title="Explore"
          overline={formatPeopleCount(summary?.peopleCount)}
          trailing={headerButtons}
        />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <SegmentedControl
            label="Mode"
            variant="filled"
            options={MODE_OPTIONS}
            value={mode}
            onChange={selectMode}
          />
          <ActiveFilterChips {...filterProps} />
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
              onClearFilter={() => changeFilter({})}
            />
          ) : (
            <EmptyState
              icon="eye-off-outline"
              title="You're hidden from Explore"
              message="Turn a mode on to see people at your events, and to be seen by them."
              action={{
                label: `Turn on ${MODE_DESCRIPTORS[mode].label} mode`,
                onPress: () => selectMode(mode),
              }}
            />
          )}
        </ScrollView>
        <FilterSheet
          {...filterProps}
          mode={mode}
          visible={isFilterVisible}
          onClose={() => setIsFilterVisible(false)}
        />
        <RomanticOptInSheet {...getOptInSheetProps('romantic')} />
        <ModeAccent mode="social">
          <ConfirmSheet
            {...getOptInSheetProps('social')}
            title="Turn on Social mode?"
            message="People at your events can then find you in Explore and send you a request."
            confirmLabel="Turn on Social"
            cancelLabel="Not now"
          />
        </ModeAccent>
      </Screen>
    </ModeAccent>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: spacing.screenGutter,
    paddingBottom: 12,
  },
  prefetchedPhoto: {position: 'absolute', width: 1, height: 1, opacity: 0},
});

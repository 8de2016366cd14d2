import {MODES, type ExploreFilter, type Intent} from '@samewhere/contract';
import {useCallback, useDeferredValue, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {TabScreenProps} from '../../navigation/types';
import {useOwnProfile} from '../../services';
import {MODE_DESCRIPTORS, ModeAccent, spacing} from '../../theme';
import {ConfirmSheet, Screen, SegmentedControl} from '../../ui';
import {ActiveFilterChips} from './components/ActiveFilterChips';
import {ExploreHeader} from './components/ExploreHeader';
import {FilterSheet} from './components/FilterSheet';
import {ModeStacks} from './components/ModeStacks';
import {RomanticOptInSheet} from './components/RomanticOptInSheet';
import {useExploreSummaryQuery} from './queries';
import {useExploreMode} from './stack/useExploreMode';

const MODE_OPTIONS = MODES.map(value => ({value, ...MODE_DESCRIPTORS[value]}));

export function ExploreScreen({navigation, route}: TabScreenProps<'Explore'>) {
  const {mode, isModeEnabled, selectMode, getOptInSheetProps} =
    useExploreMode();
  const [intent, setIntent] = useState<Intent>();
  const [isFilterVisible, setIsFilterVisible] = useState(false);
  // The event is a route parameter, so that other screens can open Explore for one event.
  const filter = {eventId: route.params?.eventId, intent};
  const {cityId} = useOwnProfile();
  // A mode switch shows its card first, and its count afterwards.
  const summaryMode = useDeferredValue(mode);
  const summaryQuery = useExploreSummaryQuery(
    {cityId, mode: summaryMode, ...filter},
    isModeEnabled(summaryMode),
  );
  const summary = isModeEnabled(summaryMode) ? summaryQuery.data : undefined;

  function changeFilter(nextFilter: ExploreFilter) {
    setIntent(nextFilter.intent);
    navigation.setParams({eventId: nextFilter.eventId});
  }

  const filterProps = {
    filter,
    events: summary?.events ?? [],
    onChange: changeFilter,
  };
  const openFilters = useCallback(() => setIsFilterVisible(true), []);

  return (
    <Screen>
      <ExploreHeader
        peopleCount={summary?.peopleCount}
        onOpenFilters={openFilters}
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <ModeAccent mode={mode}>
          <SegmentedControl
            label="Mode"
            variant="filled"
            options={MODE_OPTIONS}
            value={mode}
            onChange={selectMode}
          />
          <ActiveFilterChips {...filterProps} />
        </ModeAccent>
        {/* Outside the accent, whose change would render every card. */}
        <ModeStacks
          cityId={cityId}
          mode={mode}
          filter={filter}
          isModeEnabled={isModeEnabled}
          onEnableMode={() => selectMode(mode)}
          onClearFilter={() => changeFilter({})}
        />
      </ScrollView>
      <ModeAccent mode={mode}>
        <FilterSheet
          {...filterProps}
          mode={mode}
          visible={isFilterVisible}
          onClose={() => setIsFilterVisible(false)}
        />
      </ModeAccent>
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
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: spacing.screenGutter,
    paddingBottom: 12,
  },
});

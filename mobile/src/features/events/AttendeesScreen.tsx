import {EVENT_LIMITS} from '@samewhere/contract';
import {useState} from 'react';
import {truncateText} from '../../formatting';
import type {StackScreenProps} from '../../navigation/types';
import {OfflineBanner} from '../../queryViews';
import {useDebouncedValue} from '../../services';
import {
  EmptyState,
  IconButton,
  NavigationBar,
  Screen,
  SearchField,
} from '../../ui';
import {AttendeeList} from './attendees/AttendeeList';
import {IntentFilterChips} from './attendees/IntentFilterChips';
import {getEventState} from './eventState';
import {ListControls} from './list/ListControls';
import {useAttendeesQuery, useEventQuery} from './queries';

/** The limit is longer than any name, so cutting the text there changes no result. */
function normalizeSearch(text: string) {
  return truncateText(text.trim(), EVENT_LIMITS.maxSearchLength);
}

export function AttendeesScreen({
  navigation,
  route: {params},
}: StackScreenProps<'Attendees'>) {
  const [intent, setIntent] = useState(params.intent);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(normalizeSearch(searchText ?? ''));
  const {data: event} = useEventQuery(params.eventId);
  const query = useAttendeesQuery(params.eventId, {intent, search});
  const viewerIntent = event?.viewerAttendance?.intent;

  function clearFilters() {
    setIntent(undefined);
    setSearchText(null);
  }

  return (
    <Screen avoidsKeyboard>
      <NavigationBar
        title={
          event && getEventState(event) === 'ended' ? 'Who went' : "Who's going"
        }
        subtitle={event?.title}
        onBack={() => navigation.goBack()}
        trailing={
          searchText === null ? (
            <IconButton
              icon="magnify"
              label="Search"
              onPress={() => setSearchText('')}
            />
          ) : (
            <IconButton
              icon="close"
              label="Close search"
              onPress={() => setSearchText(null)}
            />
          )
        }
      />
      <ListControls>
        <OfflineBanner query={query} />
        {searchText !== null && (
          <SearchField
            label="Search by name"
            autoFocus
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        <IntentFilterChips event={event} value={intent} onChange={setIntent} />
      </ListControls>
      {/* The key returns the list to its top when the filter changes. */}
      <AttendeeList
        key={`${intent}:${search}`}
        query={query}
        viewerIntent={viewerIntent}
        onSelectViewerIntent={
          intent ? undefined : () => setIntent(viewerIntent)
        }
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={
              search ? 'No one by that name' : 'No one for this reason yet'
            }
            message={
              search
                ? 'Check the spelling, or try part of the name.'
                : 'More people may join before it starts.'
            }
            action={{label: 'Show everyone', onPress: clearFilters}}
          />
        }
      />
    </Screen>
  );
}

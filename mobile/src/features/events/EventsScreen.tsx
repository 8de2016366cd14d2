import {useState} from 'react';
import {useAppNavigation} from '../../navigation/types';
import {OfflineBanner} from '../../queryViews';
import {useOwnCity} from '../../services';
import {EmptyState, IconButton, Screen, ScreenHeader} from '../../ui';
import {NotificationBell} from '../notifications/components/NotificationBell';
import {EventFilters} from './list/EventFilters';
import {EventList} from './list/EventList';
import {ListControls} from './list/ListControls';
import {NoEventsState} from './list/NoEventsState';
import {
  isEventFilterActive,
  useEventListQuery,
  type EventFilter,
} from './queries';
import {useRefetchOnFocus} from './useRefetchOnFocus';

const NO_FILTER: EventFilter = {categoryIds: [], dateRange: 'any'};

export function EventsScreen() {
  const navigation = useAppNavigation();
  const city = useOwnCity();
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useEventListQuery(city.id, filter);
  useRefetchOnFocus(query);

  const noMatchState = (
    <EmptyState
      icon="filter-variant-remove"
      title="Nothing matches those filters"
      message="Try other categories or another date."
      action={{label: 'Clear filters', onPress: () => setFilter(NO_FILTER)}}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Events"
        overline={city.name}
        overlineIcon="map-marker"
        overlineLabel={`${city.name}, change city`}
        onPressOverline={() => navigation.navigate('ChangeCity')}
        trailing={
          <>
            <NotificationBell />
            <IconButton
              icon="plus"
              label="New event"
              variant="accent"
              onPress={() => navigation.navigate('EventForm')}
            />
          </>
        }
      />
      <ListControls>
        <OfflineBanner query={query} />
        <EventFilters filter={filter} onChange={setFilter} />
      </ListControls>
      {/* The key returns the list to its top when the city or the filter changes. */}
      <EventList
        key={JSON.stringify([city.id, filter])}
        query={query}
        emptyState={
          isEventFilterActive(filter) ? noMatchState : <NoEventsState />
        }
      />
    </Screen>
  );
}

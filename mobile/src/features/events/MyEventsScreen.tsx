import {useState} from 'react';
import type {StackScreenProps} from '../../navigation/types';
import {OfflineBanner} from '../../queryViews';
import {
  EmptyState,
  IconButton,
  NavigationBar,
  Screen,
  SegmentedControl,
} from '../../ui';
import {EventList} from './list/EventList';
import {HostedEventCard} from './list/HostedEventCard';
import {ListControls} from './list/ListControls';
import {useOwnEventsQuery} from './queries';

const SECTION_OPTIONS = [
  {value: 'going', label: 'Going'},
  {value: 'hosting', label: 'Hosting'},
  {value: 'past', label: 'Past'},
] as const;

const EMPTY_STATE_BY_SECTION = {
  going: {
    icon: 'calendar-check',
    title: 'No plans yet',
    message: 'Events you join show up here.',
  },
  hosting: {
    icon: 'calendar-plus',
    title: "You're not hosting anything",
    message: 'Start something and people in your city will find it.',
  },
  past: {
    icon: 'history',
    title: 'No past events',
    message: "Events move here once they're over.",
  },
} as const;

export function MyEventsScreen({
  navigation,
  route,
}: StackScreenProps<'MyEvents'>) {
  const [section, setSection] = useState(route.params?.section ?? 'going');
  const query = useOwnEventsQuery(section);
  const isHosting = section === 'hosting';
  const openForm = () => navigation.navigate('EventForm');
  const emptyAction = isHosting
    ? {label: 'Create event', onPress: openForm}
    : {
        label: 'Browse events',
        onPress: () => navigation.popTo('Tabs', {screen: 'Events'}),
      };

  return (
    <Screen>
      <NavigationBar
        title="My events"
        onBack={() => navigation.goBack()}
        trailing={
          <IconButton icon="plus" label="New event" onPress={openForm} />
        }
      />
      <ListControls>
        <OfflineBanner query={query} />
        <SegmentedControl
          label="My events"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      </ListControls>
      <EventList
        key={section}
        query={query}
        renderCard={
          isHosting
            ? event => <HostedEventCard key={event.id} event={event} />
            : undefined
        }
        emptyState={
          <EmptyState
            {...EMPTY_STATE_BY_SECTION[section]}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}

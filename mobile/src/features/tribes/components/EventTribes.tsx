import {View} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {usePageItems} from '../../../services';
import {GroupedCard, ListRow, SectionHeader} from '../../../ui';
import {useEventTribesQuery} from '../queries';
import {OpenTribeRow} from './OpenTribeRow';

/** The open tribes that people have linked to an approved event, and a way to start one. */
export function EventTribes({eventId}: {eventId: string}) {
  const navigation = useAppNavigation();
  const query = useEventTribesQuery(eventId);
  const tribes = usePageItems(query.data);
  return (
    <View>
      <SectionHeader title="More tribes for this event" />
      <GroupedCard>
        {tribes.map(tribe => (
          <OpenTribeRow key={tribe.id} tribe={tribe} />
        ))}
        {query.hasNextPage && (
          <ListRow
            icon="chevron-down"
            title="Show more tribes"
            disabled={query.isFetching}
            onPress={() => void query.fetchNextPage()}
          />
        )}
        {query.isLoadingError && (
          <ListRow
            icon="refresh"
            tone="warning"
            title="Couldn't load tribes"
            subtitle="Tap to try again"
            onPress={() => void query.refetch()}
          />
        )}
        <ListRow
          icon="plus"
          tone="accent"
          title="Start your own tribe"
          subtitle="Share a ride, meet before, or carry on after"
          hasChevron
          onPress={() => navigation.navigate('TribeForm', {eventId})}
        />
      </GroupedCard>
    </View>
  );
}

import {useMemo} from 'react';
import {formatBadgeCount} from '../../formatting';
import {useAppNavigation} from '../../navigation/types';
import {
  createGroupedListProps,
  OfflineBanner,
  PagedList,
} from '../../queryViews';
import {useFocusedUpdates, usePageItems} from '../../services';
import {EmptyState, IconButton, Screen, ScreenHeader} from '../../ui';
import {useRefetchOnFocus} from '../events/useRefetchOnFocus';
import {NotificationBell} from '../notifications/components/NotificationBell';
import {useBadgesQuery} from '../notifications/queries';
import {DiscoverCarousel} from './components/DiscoverCarousel';
import {listStyles} from './components/listStyles';
import {OwnTribeRow} from './components/OwnTribeRow';
import {useDiscoverTribesQuery, useTribeListQuery} from './queries';
import {sortTribesByActivity} from './tribeText';

export function TribesScreen() {
  const navigation = useAppNavigation();
  const query = useTribeListQuery(useFocusedUpdates());
  const items = usePageItems(query.data);
  const tribes = useMemo(() => sortTribesByActivity(items), [items]);
  const discoverQuery = useDiscoverTribesQuery();
  const openTribes = usePageItems(discoverQuery.data);
  const unreadCount = useBadgesQuery().data?.tribes ?? 0;
  const openForm = () => navigation.navigate('TribeForm');

  // The tab stays mounted, and no socket event announces other people's new tribes.
  useRefetchOnFocus(discoverQuery);

  return (
    <Screen>
      <ScreenHeader
        title="Tribes"
        overline={
          unreadCount > 0
            ? `${formatBadgeCount(unreadCount)} unread`
            : 'Group chats'
        }
        trailing={
          <>
            <NotificationBell />
            <IconButton
              icon="plus"
              label="Create tribe"
              variant="accent"
              onPress={openForm}
            />
          </>
        }
      />
      <OfflineBanner query={query} style={listStyles.fixedHeader} />
      <PagedList
        query={query}
        {...createGroupedListProps(
          tribes,
          tribe => tribe.id,
          tribe => <OwnTribeRow tribe={tribe} />,
        )}
        ListFooterComponent={<DiscoverCarousel tribes={openTribes} />}
        emptyState={
          <EmptyState
            icon="account-group"
            title="No tribes yet"
            message="Every event has a group chat. Join an event to meet its tribe, or start your own."
            action={{
              label: 'Browse events',
              onPress: () => navigation.navigate('Tabs', {screen: 'Events'}),
            }}
            secondaryAction={{label: 'Start a tribe', onPress: openForm}}
          />
        }
      />
    </Screen>
  );
}

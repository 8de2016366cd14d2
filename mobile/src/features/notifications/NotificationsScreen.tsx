import type {AppNotification} from '@samewhere/contract';
import {isToday} from 'date-fns/isToday';
import {StyleSheet} from 'react-native';
import type {StackScreenProps} from '../../navigation/types';
import {MutationErrorBanner, OfflineBanner, PagedList} from '../../queryViews';
import {usePageItems} from '../../services';
import {
  EmptyState,
  GroupedItem,
  IconButton,
  NavigationBar,
  Screen,
  SectionHeader,
} from '../../ui';
import {NotificationRow} from './components/NotificationRow';
import {
  useBadgesQuery,
  useMarkNotificationsReadMutation,
  useNotificationsQuery,
} from './queries';
import {useOpenNotification} from './useOpenNotification';

function getSectionTitle(notification: AppNotification | undefined) {
  return (
    notification && (isToday(notification.createdAt) ? 'Today' : 'Earlier')
  );
}

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>) {
  const query = useNotificationsQuery();
  const notifications = usePageItems(query.data);
  const unreadCount = useBadgesQuery().data?.notifications ?? 0;
  const markRead = useMarkNotificationsReadMutation();
  const openNotification = useOpenNotification();
  const markAllRead = () => markRead.mutate(undefined);

  function renderRow({item, index}: {item: AppNotification; index: number}) {
    const title = getSectionTitle(item);
    const isFirst = title !== getSectionTitle(notifications[index - 1]);
    const isLast = title !== getSectionTitle(notifications[index + 1]);
    return (
      <>
        {isFirst && title && <SectionHeader title={title} />}
        <GroupedItem
          isFirst={isFirst}
          isLast={isLast}
          style={isLast && styles.spaced}>
          <NotificationRow
            notification={item}
            onPress={() => openNotification(item)}
          />
        </GroupedItem>
      </>
    );
  }

  return (
    <Screen>
      <NavigationBar
        title="Notifications"
        subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
        onBack={navigation.goBack}
        trailing={
          unreadCount > 0 && (
            <IconButton
              icon="check-all"
              label="Mark all as read"
              busy={markRead.isPending}
              onPress={markAllRead}
            />
          )
        }
      />
      <PagedList
        query={query}
        rows={notifications}
        keyExtractor={notification => notification.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <OfflineBanner query={query} style={styles.spaced} />
            <MutationErrorBanner
              error={markRead.error}
              onRetry={markAllRead}
              style={styles.spaced}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="You're all caught up"
            message="Requests, mentions and news about your events show up here."
            action={{
              label: 'Browse events',
              onPress: () => navigation.popTo('Tabs', {screen: 'Events'}),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({spaced: {marginBottom: 6}});

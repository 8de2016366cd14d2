import {memo, useDeferredValue, useEffect, useMemo} from 'react';
import type {TabScreenProps} from '../../navigation/types';
import {
  createGroupedListProps,
  OfflineBanner,
  PagedList,
} from '../../queryViews';
import {usePageItems} from '../../services';
import {EmptyState, Screen, ScreenHeader, SectionHeader} from '../../ui';
import {useIncomingRequestsQuery} from '../connections/queries';
import {NotificationBell} from '../notifications/components/NotificationBell';
import type {MessagingState} from './engine/state';
import {ConversationListItem} from './list/ConversationListItem';
import {buildConversationRows} from './list/conversationRows';
import {EndedConversations} from './list/EndedConversations';
import {RequestsSummary} from './list/RequestsSummary';
import {useMessagingState} from './MessagingProvider';
import {useConversationsQuery} from './queries';

const MIN_ROW_COUNT = 12;

function ConversationListView({
  navigation,
  peers,
}: TabScreenProps<'Messages'> & Pick<MessagingState, 'peers'>) {
  const query = useConversationsQuery();
  const conversations = usePageItems(query.data);
  const hasRequests = usePageItems(useIncomingRequestsQuery().data).length > 0;
  const rows = useMemo(
    () => buildConversationRows(conversations, peers),
    [conversations, peers],
  );

  // A page can consist of requests, which leaves too few rows for scrolling to load the next one.
  const {fetchNextPage} = query;
  const needsMoreRows =
    rows.length < MIN_ROW_COUNT &&
    query.hasNextPage &&
    !query.isFetching &&
    !query.isError;
  useEffect(() => {
    if (needsMoreRows) {
      void fetchNextPage();
    }
  }, [needsMoreRows, fetchNextPage]);

  return (
    <Screen>
      <ScreenHeader
        title="Messages"
        overline="End-to-end encrypted"
        overlineIcon="lock"
        trailing={<NotificationBell />}
      />
      <PagedList
        query={query}
        {...createGroupedListProps(
          rows,
          row => row.conversation.id,
          row => <ConversationListItem row={row} />,
        )}
        ListHeaderComponent={
          <>
            <OfflineBanner query={query} />
            <RequestsSummary />
            {rows.length > 0 && <SectionHeader title="Conversations" />}
          </>
        }
        ListFooterComponent={<EndedConversations />}
        emptyState={
          hasRequests ? null : (
            <EmptyState
              icon="chat-outline"
              title="No messages yet"
              message="Say hi to someone who's going to the same event as you."
              action={{
                label: 'Explore people',
                onPress: () => navigation.navigate('Explore'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

const ConversationList = memo(ConversationListView);

export function MessagesScreen(props: TabScreenProps<'Messages'>) {
  // The list stays mounted below an open conversation, whose new message should not wait for it.
  const peers = useDeferredValue(useMessagingState(state => state.peers));
  return <ConversationList {...props} peers={peers} />;
}

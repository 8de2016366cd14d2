import type {Tribe} from '@samewhere/contract';
import {FlashList, type ViewToken} from '@shopify/flash-list';
import {useMutation} from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useState,
  type Ref,
} from 'react';
import {StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {QueryErrorState} from '../../../queryViews';
import {LIST_DRAW_DISTANCE} from '../../../theme';
import {EmptyState, Stack} from '../../../ui';
import {useChatState, useOutboxEntries} from '../chatHooks';
import {ChatSkeleton} from '../components/ChatSkeleton';
import {useChatSession} from '../contexts';
import {useReadMarker} from '../unread/useReadMarker';
import {ChatListRow, getRowType, HighlightContext} from './ChatListRow';
import type {ChatRow} from './chatRows';
import {FirstUnreadButton, LatestMessageButton} from './JumpButtons';
import {PageStatus} from './PageStatus';
import {TypingIndicator} from './TypingIndicator';
import {useChatRows} from './useChatRows';
import {useListScrolling} from './useListScrolling';

const HIGHLIGHT_DURATION_MS = 2000;
const CONTENT_POSITION = {startRenderingFromBottom: true};

export interface MessageListHandle {
  jumpToSequence(sequence: number): void;
  jumpToLatest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  tribe: Tribe;
  isOnScreen: boolean;
}

const getRowKey = (row: ChatRow) => row.key;
const renderRow = ({item}: {item: ChatRow}) => <ChatListRow row={item} />;

function LoadedMessageList({ref, tribe, isOnScreen}: MessageListProps) {
  const session = useChatSession();
  const chat = useChatRows(tribe.lastReadSequence);
  const {rows, hasOlderMessages, hasNewerMessages} = chat;
  const {isAtLatest, jumpToSequence, jumpToLatest, listKey, listProps} =
    useListScrolling(chat);
  const olderPage = useMutation({mutationFn: session.loadOlderMessages});
  const newerPage = useMutation({mutationFn: session.loadNewerMessages});
  const [highlightedSequence, setHighlightedSequence] = useState<number | null>(
    null,
  );
  const [isDividerSeen, setIsDividerSeen] = useState(false);

  useReadMarker(isOnScreen && isAtLatest);
  useImperativeHandle(ref, () => ({
    jumpToLatest,
    jumpToSequence: sequence =>
      jumpToSequence(sequence, () => setHighlightedSequence(sequence)),
  }));
  useEffect(() => {
    const timer = setTimeout(
      () => setHighlightedSequence(null),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [highlightedSequence]);
  useEffect(() => {
    if (isAtLatest) {
      session.trimHistory();
    }
  }, [isAtLatest, rows, session]);

  const handleViewableRows = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<ChatRow>[]}) => {
      if (viewableItems.some(({key}) => key === 'unread')) {
        setIsDividerSeen(true);
      }
    },
    [],
  );
  const jumpToFirstUnread = useLatestCallback(() =>
    jumpToSequence(chat.openingReadSequence + 1, () => setIsDividerSeen(true)),
  );

  if (rows.length === 0) {
    return (
      <Stack flex={1}>
        <EmptyState
          icon="chat-outline"
          title="No messages yet"
          message={
            tribe.isClosed
              ? undefined
              : 'Say hello, or start a poll to make a plan.'
          }
          style={styles.emptyState}
        />
        <TypingIndicator />
      </Stack>
    );
  }
  return (
    <Stack flex={1}>
      <HighlightContext value={highlightedSequence}>
        <FlashList
          key={listKey}
          {...listProps}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          // During a burst, rows beyond the screen would be replaced before anyone saw them.
          drawDistance={chat.isBurst && isAtLatest ? 0 : LIST_DRAW_DISTANCE}
          maintainVisibleContentPosition={CONTENT_POSITION}
          onViewableItemsChanged={handleViewableRows}
          onStartReached={() =>
            hasOlderMessages && !olderPage.isPending && olderPage.mutate()
          }
          onStartReachedThreshold={1}
          onEndReached={() =>
            hasNewerMessages && !newerPage.isPending && newerPage.mutate()
          }
          onEndReachedThreshold={1}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <PageStatus
              hasMore={hasOlderMessages}
              isError={olderPage.isError}
              onRetry={olderPage.mutate}
            />
          }
          ListFooterComponent={
            hasNewerMessages ? (
              <PageStatus
                hasMore
                isError={newerPage.isError}
                onRetry={newerPage.mutate}
              />
            ) : (
              TypingIndicator
            )
          }
        />
      </HighlightContext>
      {chat.unreadCount > 0 && !isDividerSeen && (
        <FirstUnreadButton
          count={chat.unreadCount}
          isLowerBound={chat.hasUnloadedUnread}
          onPress={jumpToFirstUnread}
        />
      )}
      {!isAtLatest && <LatestMessageButton onPress={jumpToLatest} />}
    </Stack>
  );
}

/** The conversation, or its loading or error state. */
export function MessageList(props: MessageListProps) {
  const session = useChatSession();
  const isLoaded = useChatState(({timeline}) => timeline !== null);
  const syncError = useChatState(state => state.syncError);
  const hasUnsentMessages = useOutboxEntries().length > 0;
  if (isLoaded || (syncError && hasUnsentMessages)) {
    return <LoadedMessageList {...props} />;
  }
  return syncError ? (
    <Stack flex={1} justify="center">
      <QueryErrorState
        error={syncError}
        onRetry={session.synchronizeMessages}
      />
    </Stack>
  ) : (
    <ChatSkeleton />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 8},
  emptyState: {flex: 1, justifyContent: 'center'},
});

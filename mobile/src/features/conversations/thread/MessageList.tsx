import type {ConversationPreview} from '@samewhere/contract';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {LIST_DRAW_DISTANCE, spacing} from '../../../theme';
import {Banner, Spinner} from '../../../ui';
import {ConversationIntro} from './ConversationIntro';
import {OpenerSuggestions} from './OpenerSuggestions';
import {TimelineItem, type MessageHandlers} from './TimelineItem';
import type {TimelineRow} from './timelineRows';
import {useEndAnchor} from './useEndAnchor';
import {useTimeline} from './useTimeline';

const ANCHOR_TO_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

interface MessageListProps extends MessageHandlers {
  conversation: ConversationPreview;
  onSelectOpener(opener: string): void;
}

export const MessageList = memo(
  ({
    conversation,
    onSelectOpener,
    onOpenOptions,
    onAcceptPlan,
    onCounterPlan,
  }: MessageListProps) => {
    const {rows, error, hasPreviousPage, loadPreviousPage} = useTimeline(
      conversation.peer.userId,
    );
    const listRef = useRef<FlashListRef<TimelineRow>>(null);
    const anchorProps = useEndAnchor(() =>
      listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false}),
    );
    const lastEntry = rows?.at(-1)?.entry;
    const lastOwnMessageId =
      lastEntry?.kind === 'message' && lastEntry.isOwn ? lastEntry.id : null;
    useEffect(() => {
      if (lastOwnMessageId) {
        // FlashList's method measures the rows on the way, but scrolls only after a timer.
        listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});
        listRef.current?.scrollToEnd({animated: false});
      }
    }, [lastOwnMessageId]);

    const renderRow = useCallback(
      ({item}: {item: TimelineRow}) => (
        <TimelineItem
          {...item}
          conversation={conversation}
          onOpenOptions={onOpenOptions}
          onAcceptPlan={onAcceptPlan}
          onCounterPlan={onCounterPlan}
        />
      ),
      [conversation, onOpenOptions, onAcceptPlan, onCounterPlan],
    );

    const loadingState = error ? (
      <Banner
        tone="danger"
        message="Couldn't open the messages on this phone."
        action={{label: 'Retry', onPress: loadPreviousPage}}
      />
    ) : (
      <Spinner />
    );
    const header = hasPreviousPage ? (
      loadingState
    ) : (
      <ConversationIntro conversation={conversation} />
    );

    if (!rows?.length) {
      return (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.emptyContent}>
          {header}
          {rows && conversation.peer.publicKey !== null && (
            <OpenerSuggestions
              conversation={conversation}
              onSelect={onSelectOpener}
            />
          )}
        </ScrollView>
      );
    }
    return (
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({entry}) => String(entry.index)}
        getItemType={({entry}) =>
          entry.kind === 'message' && entry.plan ? 'plan' : entry.kind
        }
        renderItem={renderRow}
        drawDistance={LIST_DRAW_DISTANCE}
        ListHeaderComponent={header}
        {...anchorProps}
        maintainVisibleContentPosition={ANCHOR_TO_END}
        onStartReached={loadPreviousPage}
        onStartReachedThreshold={0.5}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    );
  },
);

const styles = StyleSheet.create({
  emptyContent: {padding: spacing.chatGutter},
  // FlashList anchors a short list without counting bottom padding, so the last row provides that space.
  content: {
    paddingHorizontal: spacing.chatGutter,
    paddingTop: spacing.chatGutter,
  },
});

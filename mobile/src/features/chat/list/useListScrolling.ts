import type {FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {useRunWithRetry} from '../../../queryViews';
import {useChatSession} from '../contexts';
import type {ChatRow} from './chatRows';
import {useSlidingRows} from './useSlidingRows';

interface ListContent {
  rows: readonly ChatRow[];
  hasNewerMessages: boolean;
  isLongBurst: boolean;
}

const END_TOLERANCE = 32;
const MAX_SCROLL_ATTEMPT_COUNT = 4;
/** The space kept above a message that the list jumps to, for its divider and some context. */
const JUMP_PARAMS = {viewOffset: -120};

function findRowIndex(rows: readonly ChatRow[], sequence: number) {
  return rows.findIndex(
    row => row.type === 'message' && row.message.sequence >= sequence,
  );
}

/**
 * Keeps the latest message in view until the user scrolls up, and jumps to messages. FlashList's own autoscroll
 * judges by distance alone, so one large batch would end it.
 */
export function useListScrolling({
  rows,
  hasNewerMessages,
  isLongBurst,
}: ListContent) {
  const session = useChatSession();
  const runWithRetry = useRunWithRetry();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const lastScrollRef = useRef({offset: 0, maxOffset: 0});
  const [isFollowing, setIsFollowing] = useState(true);
  /** A jump to another range mounts a new list, which starts at `sequence` or at the end. */
  const [{key: listKey, sequence: initialSequence}, setMount] = useState<{
    key: number;
    sequence?: number;
  }>({
    key: 0,
  });
  const isAtLatest = isFollowing && !hasNewerMessages;
  const remountList = () => setMount(({key}) => ({key: key + 1}));
  const data = useSlidingRows(rows, isLongBurst && isAtLatest, remountList);

  const scrollToEnd = () =>
    listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});

  const handleScroll = useCallback(
    ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
      const offset = nativeEvent.contentOffset.y;
      const maxOffset =
        nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
      const last = lastScrollRef.current;
      lastScrollRef.current = {offset, maxOffset};
      // The list itself lowers the offset when it corrects estimated row heights, which also resizes the content.
      const isResized = Math.abs(maxOffset - last.maxOffset) > 1;
      if (maxOffset - offset < END_TOLERANCE) {
        setIsFollowing(!session.store.getState().hasNewerMessages);
      } else if (last.offset - offset > 1 && !isResized) {
        setIsFollowing(false);
      }
    },
    [session],
  );

  function followLatest() {
    if (isAtLatest) {
      scrollToEnd();
    }
  }

  // The content size is reported a frame later, and corrects this scroll to the estimated end.
  const handleRowsChange = useEffectEvent(followLatest);
  useLayoutEffect(() => handleRowsChange(), [rows]);

  /** Rows that are measured or loaded on the way move the target, so this repeats until the target stays put. */
  async function scrollToSequence(sequence: number) {
    const list = listRef.current;
    let previousY: number | undefined;
    for (let count = 0; list && count < MAX_SCROLL_ATTEMPT_COUNT; count++) {
      const index = findRowIndex(list.props.data ?? [], sequence);
      const targetY = list.getLayout(index)?.y;
      if (targetY === previousY) {
        break;
      }
      previousY = targetY;
      setIsFollowing(false);
      await list.scrollToIndex({index, ...JUMP_PARAMS});
    }
    const {offset, maxOffset} = lastScrollRef.current;
    setIsFollowing(maxOffset - offset < END_TOLERANCE);
  }

  function jumpToSequence(sequence: number, onArrival?: () => void) {
    const {start = 0, end = Infinity} =
      session.store.getState().timeline?.getRange() ?? {};
    if (sequence >= start && sequence <= end) {
      void scrollToSequence(sequence);
      onArrival?.();
      return;
    }
    runWithRetry(async () => {
      await session.revealSequence(sequence);
      setIsFollowing(false);
      setMount(({key}) => ({key: key + 1, sequence}));
      onArrival?.();
    });
  }

  function jumpToLatest() {
    if (!isAtLatest) {
      session.revealLatestMessages();
      lastScrollRef.current = {offset: 0, maxOffset: 0};
      setIsFollowing(true);
      remountList();
    }
  }

  return {
    isAtLatest,
    jumpToSequence,
    jumpToLatest,
    listKey,
    listProps: {
      ref: listRef,
      data,
      onScroll: handleScroll,
      onContentSizeChange: followLatest,
      onLayout: followLatest,

      ...(initialSequence !== undefined && {
        onLoad: () => void scrollToSequence(initialSequence),
        initialScrollIndex: findRowIndex(rows, initialSequence),
        initialScrollIndexParams: JUMP_PARAMS,
      }),
    },
  };
}

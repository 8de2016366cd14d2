import type {ExploreCard} from '@samewhere/contract';
import {useCallback, useDeferredValue, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useAnnouncement} from '../../../ui';
import {ConnectSheet} from '../../conversations/components/ConnectSheet';
import {useSendOpener} from '../../conversations/useSendOpener';
import {findUndoableCard} from '../stack/swipeLog';
import type {CardStackState} from '../stack/useCardStack';
import {useCardTransition} from '../stack/useCardTransition';
import type {SwipeLogController} from '../stack/useSwipeLog';
import {CardLayers} from './CardLayers';
import {CardOptionsSheet} from './CardOptionsSheet';
import type {SwipeDirection} from './DraggableCard';
import {EmptyStack} from './EmptyStack';
import {SwipeButtons} from './SwipeButtons';

interface CardStackProps {
  stack: CardStackState;
  /** False while the other mode is shown. */
  isActive: boolean;
  swipes: SwipeLogController;
  onClearFilter(): void;
}

/** The swipeable cards of one stack, with their buttons and sheets. */
export function CardStack({
  stack,
  isActive,
  swipes,
  onClearFilter,
}: CardStackProps) {
  const {scope} = stack;
  const {startSwipe} = swipes;
  const sendOpener = useSendOpener();
  const [transition, setTransition] = useCardTransition();
  const [sheet, setSheet] = useState<'connect' | 'options' | null>(null);
  // Kept after the sheet closes, so that its content stays during the closing animation.
  const [sheetCard, setSheetCard] = useState<ExploreCard>();
  const cards =
    sheet === 'connect'
      ? stack.cards.filter(card => card.userId !== sheetCard?.userId)
      : stack.cards;
  const [topCard] = cards;
  const undoableCard = findUndoableCard(swipes.log, scope);
  // A swipe or a mode switch waits neither for the next card nor for the Undo button.
  const settledUserId = useDeferredValue(isActive && topCard?.userId, false);
  const hasNextCard =
    settledUserId === topCard?.userId ||
    transition?.entryDirection !== undefined;
  const canUndo = useDeferredValue(undoableCard !== undefined);
  useAnnouncement(
    isActive && topCard ? `${topCard.displayName}, ${topCard.age}` : undefined,
  );

  const openOptions = useCallback((card: ExploreCard) => {
    setSheetCard(card);
    setSheet('options');
  }, []);

  const swipeTopCard = useLatestCallback((exitDirection: SwipeDirection) => {
    if (!topCard || sheet) {
      return;
    }
    setTransition({card: topCard, exitDirection});
    if (exitDirection === 1 && scope.mode === 'social') {
      setSheetCard(topCard);
      setSheet('connect');
    } else {
      const action = exitDirection === 1 ? 'connect' : 'skip';
      startSwipe({action, card: topCard, scope});
    }
  });

  const undoSkip = useLatestCallback(() => {
    if (undoableCard) {
      setTransition({card: undoableCard, entryDirection: -1});
      startSwipe({action: 'undo', card: undoableCard, scope});
    }
  });

  return (
    <>
      {topCard || transition || sheet === 'connect' ? (
        <>
          <CardLayers
            cards={cards}
            hasNextCard={hasNextCard}
            mode={scope.mode}
            transition={transition}
            onSwipe={swipeTopCard}
            onOpenOptions={openOptions}
          />
          <SwipeButtons
            mode={scope.mode}
            onSwipe={swipeTopCard}
            onUndo={canUndo ? undoSkip : undefined}
          />
        </>
      ) : (
        isActive && (
          <EmptyStack
            stack={stack}
            clearSkipsMutation={swipes.clearSkipsMutation}
            onUndo={undoableCard && undoSkip}
            onClearFilter={onClearFilter}
          />
        )
      )}
      {sheetCard?.sharedEvents[0] && (
        <ConnectSheet
          key={sheetCard.userId}
          visible={sheet === 'connect'}
          person={sheetCard}
          sharedEvent={sheetCard.sharedEvents[0]}
          onSubmit={content => {
            setSheet(null);
            startSwipe({
              action: 'connect',
              card: sheetCard,
              scope,
              onSaved: () => content && sendOpener(sheetCard.userId, content),
            });
          }}
          onClose={() => {
            setSheet(null);
            setTransition({card: sheetCard, entryDirection: 1});
          }}
        />
      )}
      {sheetCard && (
        <CardOptionsSheet
          visible={sheet === 'options'}
          person={sheetCard}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

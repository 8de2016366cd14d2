import type {ExploreCard, Mode} from '@samewhere/contract';
import {useDeferredValue} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../../../theme';
import type {CardTransition} from '../stack/useCardTransition';
import {PersonCard} from './PersonCard';
import {SwipeableCard, type SwipeDirection} from './SwipeableCard';

/** The cards below the top one are mounted, so that their photos have loaded before they show. */
const MOUNTED_CARD_COUNT = 3;
const EDGE_HEIGHT = 8;

interface CardLayersProps {
  cards: readonly ExploreCard[];
  mode: Mode;
  transition: CardTransition | null;
  onSwipe(direction: SwipeDirection): void;
  onOpenOptions(card: ExploreCard): void;
}

/** Defers mounting new lower cards and enabling the top one's controls, so that a swipe or a mode switch waits for neither. */
function useDeferredLayers(topUserId: string | undefined) {
  const deferredUserId = useDeferredValue<string | undefined | null>(
    topUserId,
    null,
  );
  if (deferredUserId === null) {
    return {mountedCardCount: 1, enabledUserId: topUserId};
  }
  return {
    mountedCardCount:
      MOUNTED_CARD_COUNT - (deferredUserId === topUserId ? 0 : 1),
    enabledUserId: deferredUserId,
  };
}

/** Draws the first cards on top of each other, below the one that is leaving. */
export function CardLayers({
  cards,
  transition,
  onSwipe,
  ...cardProps
}: CardLayersProps) {
  const styles = useStyles();
  const {mountedCardCount, enabledUserId} = useDeferredLayers(cards[0]?.userId);
  const layers = cards
    .slice(0, mountedCardCount)
    .map((card): CardTransition => ({
      card,
      entryDirection:
        card.userId === transition?.card.userId
          ? transition.entryDirection
          : undefined,
    }));
  if (
    transition?.exitDirection &&
    !layers.some(({card}) => card.userId === transition.card.userId)
  ) {
    layers.unshift(transition);
  }

  return (
    <View style={styles.container}>
      {cards.length > 1 && <View style={styles.edge} />}
      {layers.reverse().map(({card, ...directions}) => (
        <SwipeableCard
          key={card.userId}
          {...directions}
          label={`${card.displayName}, ${card.age}`}
          isTop={card === cards[0]}
          onSwipe={onSwipe}>
          <PersonCard
            {...cardProps}
            card={card}
            disabled={card.userId !== enabledUserId}
          />
        </SwipeableCard>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  container: {flex: 1, minHeight: 220, marginBottom: EDGE_HEIGHT, zIndex: 1},
  edge: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: -EDGE_HEIGHT,
    height: 2 * radii.extraLarge,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
  },
}));

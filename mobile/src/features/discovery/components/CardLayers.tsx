import type {ExploreCard, ImageAsset, Mode} from '@samewhere/contract';
import {memo, useDeferredValue} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../../../theme';
import {RemoteImage} from '../../../ui';
import type {CardTransition} from '../stack/useCardTransition';
import type {SwipeDirection} from './DraggableCard';
import {SwipeableCard} from './SwipeableCard';

/** The top card, and the one that a drag reveals. */
const MOUNTED_CARD_COUNT = 2;
const EDGE_HEIGHT = 8;

interface CardLayersProps {
  cards: readonly ExploreCard[];
  /** False while only the top card is mounted. */
  hasNextCard: boolean;
  mode: Mode;
  transition: CardTransition | null;
  onSwipe(direction: SwipeDirection): void;
  onOpenOptions(card: ExploreCard): void;
}

const PrefetchedPhoto = memo(function PrefetchedPhotoContent({
  photo,
}: {
  photo: ImageAsset;
}) {
  return <RemoteImage image={photo} style={useStyles().prefetchedPhoto} />;
});

/** Draws the first cards on top of each other, below the one that is leaving. */
function CardLayersView({
  cards,
  hasNextCard,
  transition,
  onSwipe,
  ...cardProps
}: CardLayersProps) {
  const styles = useStyles();
  const prefetchedPhoto = useDeferredValue(
    cards[MOUNTED_CARD_COUNT]?.photos[0],
  );
  const layers = cards
    .slice(0, hasNextCard ? MOUNTED_CARD_COUNT : 1)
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
      {prefetchedPhoto && <PrefetchedPhoto photo={prefetchedPhoto} />}
      {cards.length > 1 && <View style={styles.edge} />}
      {layers.reverse().map(({card, ...directions}) => (
        <SwipeableCard
          key={card.userId}
          {...directions}
          {...cardProps}
          card={card}
          isTop={card === cards[0]}
          onSwipe={onSwipe}
        />
      ))}
    </View>
  );
}

export const CardLayers = memo(CardLayersView);

const useStyles = createStyleHook(({colors, radii}) => ({
  container: {flex: 1, minHeight: 220, marginBottom: EDGE_HEIGHT, zIndex: 1},
  prefetchedPhoto: {position: 'absolute', width: 1, height: 1, opacity: 0},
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

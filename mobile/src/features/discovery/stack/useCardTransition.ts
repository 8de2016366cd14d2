import type {ExploreCard} from '@samewhere/contract';
import {useEffect, useState} from 'react';
import {durations} from '../../../theme';
import type {SwipeDirection} from '../components/DraggableCard';

export interface CardTransition {
  card: ExploreCard;
  entryDirection?: SwipeDirection;
  exitDirection?: SwipeDirection;
}

/** Remembers the card that is leaving or returning for as long as it moves. The stack itself changes at once. */
export function useCardTransition() {
  const [transition, setTransition] = useState<CardTransition | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setTransition(null), durations.cardExit);
    return () => clearTimeout(timer);
  }, [transition]);
  return [transition, setTransition] as const;
}

import {
  hasErrorCode,
  type ExploreCard,
  type ExploreFilter,
  type Mode,
  type Page,
} from '@samewhere/contract';

/** Everything that selects one stack of cards. */
export interface StackScope extends ExploreFilter {
  cityId: string;
  mode: Mode;
}

export interface CardPage extends Page<ExploreCard> {
  /** A page reflects only the swipes that were saved before it was requested. */
  requestedAtMs: number;
}

export interface Swipe {
  action: 'skip' | 'connect' | 'undo';
  card: ExploreCard;
  scope: StackScope;
  /** Runs once the server has stored the swipe, also after a retry. */
  onSaved?: () => unknown;
}

export interface SwipeEntry {
  swipe: Swipe;
  savedAtMs?: number;
  error?: unknown;
}

/** The latest swipe for each person and mode, oldest first. */
export type SwipeLog = readonly SwipeEntry[];

export type SwipeEvent =
  | {type: 'started' | 'refused'; swipe: Swipe}
  | {type: 'saved'; swipe: Swipe; savedAtMs: number}
  | {type: 'failed'; swipe: Swipe; error: unknown}
  | {type: 'skipsCleared'; mode: Mode}
  | {type: 'visibilityChanged'};

function isSameTarget(first: Swipe, second: Swipe) {
  return (
    first.card.userId === second.card.userId &&
    first.scope.mode === second.scope.mode
  );
}

export function getScopeKey({cityId, mode, eventId, intent}: StackScope) {
  return [cityId, mode, eventId, intent].join();
}

export function reduceSwipeLog(log: SwipeLog, event: SwipeEvent): SwipeLog {
  switch (event.type) {
    case 'started':
      return [
        ...log.filter(({swipe}) => !isSameTarget(swipe, event.swipe)),
        {swipe: event.swipe},
      ];
    case 'saved':
    case 'failed':
      return log.map(entry => (entry.swipe === event.swipe ? event : entry));
    case 'refused':
      return log.filter(({swipe}) => swipe !== event.swipe);
    case 'skipsCleared':
      return log.filter(
        ({swipe}) =>
          swipe.action === 'connect' || swipe.scope.mode !== event.mode,
      );
    case 'visibilityChanged':
      // Undo must not bring back the card of a person who is hidden now.
      return log.filter(entry => entry.savedAtMs === undefined);
  }
}

function isNewerThanPage({savedAtMs = Infinity}: SwipeEntry, page?: CardPage) {
  return savedAtMs >= (page?.requestedAtMs ?? 0);
}

/** A Connect past the daily limit cannot be retried for hours, so its card returns to the stack. */
function removesCard({swipe, error}: SwipeEntry) {
  return swipe.action !== 'undo' && !hasErrorCode(error, 'rate_limited');
}

function createRemovalPredicate(log: SwipeLog, mode: Mode) {
  const removalsByUserId = new Map(
    log
      .filter(entry => entry.swipe.scope.mode === mode && removesCard(entry))
      .map(entry => [entry.swipe.card.userId, entry]),
  );
  return (card: ExploreCard, page: CardPage) => {
    const removal = removalsByUserId.get(card.userId);
    return removal !== undefined && isNewerThanPage(removal, page);
  };
}

function listStackEntries(
  log: SwipeLog,
  scope: StackScope,
  action: Swipe['action'],
) {
  return log.filter(
    ({swipe}) =>
      swipe.action === action &&
      getScopeKey(swipe.scope) === getScopeKey(scope),
  );
}

/** Applies the swipes that `pages` do not reflect yet. Cards brought back by Undo come first. */
export function selectStackCards(
  pages: readonly CardPage[],
  log: SwipeLog,
  scope: StackScope,
) {
  const isRemoved = createRemovalPredicate(log, scope.mode);
  const rankedCards = pages.flatMap(page =>
    page.items.filter(card => !isRemoved(card, page)),
  );
  const restoredCards = listStackEntries(log, scope, 'undo')
    .filter(
      entry =>
        isNewerThanPage(entry, pages[0]) ||
        rankedCards.some(card => card.userId === entry.swipe.card.userId),
    )
    .map(entry => entry.swipe.card)
    .reverse();
  // A Map keeps the first position and the last, freshest value of a repeated key.
  const cardsByUserId = new Map(
    [...restoredCards, ...rankedCards].map(card => [card.userId, card]),
  );
  return [...cardsByUserId.values()];
}

/** Lists the people whom `pages` still hold although their Skip or Connect is saved. */
export function listOutdatedUserIds(
  pages: readonly CardPage[],
  log: SwipeLog,
  mode: Mode,
) {
  const savedLog = log.filter(entry => entry.savedAtMs !== undefined);
  const isRemoved = createRemovalPredicate(savedLog, mode);
  return pages
    .flatMap(page => page.items.filter(card => isRemoved(card, page)))
    .map(card => card.userId);
}

export function findUndoableCard(log: SwipeLog, scope: StackScope) {
  return listStackEntries(log, scope, 'skip').at(-1)?.swipe.card;
}

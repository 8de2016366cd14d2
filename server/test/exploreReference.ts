import type {Intent, Mode} from '@samewhere/contract';
import type {Person, Population} from './explorePopulation';

interface ReferenceQuery {
  mode: Mode;
  eventIndex?: number;
  intent?: Intent;
}

const RELATED_PAIRS = ['friends,group', 'activity_partners,explore'];

/** Relationships that remove a person from the viewer's stack of each mode. */
const EXCLUDING_RELATIONSHIPS: Record<Mode, Person['relationship'][]> = {
  social: [
    'social_skip',
    'request_sent',
    'request_declined_by_them',
    'request_declined_by_viewer',
    'connected',
  ],
  romantic: ['romantic_skip', 'interest_sent', 'matched'],
};
const HIDING_RELATIONSHIPS: Person['relationship'][] = [
  'blocked_by_viewer',
  'blocked_by_them',
  'unmatched_by_viewer',
  'unmatched_by_them',
];

function acceptsPerson({preferences}: Person, other: Person) {
  const {shownGenders = [], minAge, maxAge} = preferences ?? {};
  return (
    (shownGenders.length === 0 ||
      shownGenders.some(gender => gender === other.preferences?.gender)) &&
    other.age >= (minAge ?? 0) &&
    other.age <= (maxAge ?? Infinity)
  );
}

function isEligible(viewer: Person, person: Person, mode: Mode) {
  return (
    person.modes[mode] &&
    person.age >= 18 &&
    !person.isSuspended &&
    !HIDING_RELATIONSHIPS.includes(person.relationship) &&
    !EXCLUDING_RELATIONSHIPS[mode].includes(person.relationship) &&
    (mode === 'social' ||
      (acceptsPerson(viewer, person) && acceptsPerson(person, viewer)))
  );
}

/** The rules of Explore in plain code. A higher `score` comes first; equal scores may come in any order. */
export function listExpectedCards(
  {viewer, people, events}: Population,
  query: ReferenceQuery,
) {
  return people.flatMap((person, personIndex) => {
    const sharedEvents = events.flatMap((kind, eventIndex) => {
      const viewerIntent = viewer.intents[eventIndex];
      const intent = person.intents[eventIndex];
      const isCurrent = kind === 'upcoming' || kind === 'running';
      return isCurrent && viewerIntent && intent
        ? [{eventIndex, viewerIntent, intent}]
        : [];
    });
    const matchesFilter = sharedEvents.some(
      ({eventIndex, intent}) =>
        eventIndex === (query.eventIndex ?? eventIndex) &&
        intent === (query.intent ?? intent),
    );
    if (!matchesFilter || !isEligible(viewer, person, query.mode)) {
      return [];
    }
    const reason = {
      hasSharedIntent: sharedEvents.some(
        event => event.intent === event.viewerIntent,
      ),
      sharedEventCount: sharedEvents.length,
      hasRelatedIntent: sharedEvents.some(event =>
        RELATED_PAIRS.includes(
          [event.intent, event.viewerIntent].sort().join(),
        ),
      ),
    };
    const activityLevel = [1, 3, 14].filter(
      dayCount => person.inactiveDayCount < dayCount,
    ).length;
    const score =
      Number(reason.hasSharedIntent) * 1000 +
      reason.sharedEventCount * 100 +
      activityLevel * 10 +
      Number(reason.hasRelatedIntent);
    return [{personIndex, sharedEvents, reason, score}];
  });
}

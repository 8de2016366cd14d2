import {randomUUID} from 'node:crypto';
import {GENDERS, INTENTS, type Mode} from '@samewhere/contract';
import fc from 'fast-check';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../src/infrastructure/database/database';
import {TEST_CITIES} from './testDatabase';

export const EVENT_COUNT = 4;

const {lisbon, lima} = TEST_CITIES;
const EVENT_KINDS = {
  upcoming: {cityId: lisbon.id, status: 'approved', startDay: 1},
  running: {cityId: lisbon.id, status: 'approved', startDay: -1},
  ended: {cityId: lisbon.id, status: 'approved', startDay: -3},
  cancelled: {cityId: lisbon.id, status: 'cancelled', startDay: 1},
  otherCity: {cityId: lima.id, status: 'approved', startDay: 1},
};

const buildSkip = (from: string, to: string, mode: Mode) =>
  sql`INSERT INTO skips (user_id, skipped_id, mode) VALUES (${from}, ${to}, ${mode})`;
const buildBlock = (from: string, to: string) =>
  sql`INSERT INTO blocks (blocker_id, blocked_id) VALUES (${from}, ${to})`;
const buildInterest = (from: string, to: string) =>
  sql`INSERT INTO romantic_interests (user_id, target_id) VALUES (${from}, ${to})`;
const buildRefusal = (from: string, to: string, kind: string) =>
  sql`INSERT INTO connection_refusals (user_id, refused_id, kind) VALUES (${from}, ${to}, ${kind})`;
const buildConnection = (
  from: string,
  to: string,
  status: string,
  mode = 'social',
) =>
  sql`INSERT INTO connections (requester_id, recipient_id, status, mode) VALUES (${from}, ${to}, ${status}, ${mode})`;

const RELATIONSHIPS = {
  social_skip: (viewer, them) => [buildSkip(viewer, them, 'social')],
  romantic_skip: (viewer, them) => [buildSkip(viewer, them, 'romantic')],
  skipped_by_them: (viewer, them) => [buildSkip(them, viewer, 'romantic')],
  blocked_by_viewer: (viewer, them) => [buildBlock(viewer, them)],
  blocked_by_them: (viewer, them) => [buildBlock(them, viewer)],
  interest_sent: (viewer, them) => [buildInterest(viewer, them)],
  interest_received: (viewer, them) => [buildInterest(them, viewer)],
  request_sent: (viewer, them) => [buildConnection(viewer, them, 'requested')],
  request_received: (viewer, them) => [
    buildConnection(them, viewer, 'requested'),
  ],
  request_declined_by_them: (viewer, them) => [
    buildConnection(viewer, them, 'declined'),
    buildRefusal(them, viewer, 'decline'),
  ],
  request_declined_by_viewer: (viewer, them) => [
    buildRefusal(viewer, them, 'decline'),
  ],
  declined_request_withdrawn: (viewer, them) => [
    buildRefusal(them, viewer, 'decline'),
  ],
  connected: (viewer, them) => [buildConnection(them, viewer, 'accepted')],
  matched: (viewer, them) => [
    buildConnection(them, viewer, 'accepted', 'romantic'),
  ],
  unmatched_by_viewer: (viewer, them) => [
    buildRefusal(viewer, them, 'unmatch'),
  ],
  unmatched_by_them: (viewer, them) => [buildRefusal(them, viewer, 'unmatch')],
} satisfies Record<string, (viewerId: string, userId: string) => Sql[]>;

const createKeyArbitrary = <Key extends string>(table: Record<Key, unknown>) =>
  fc.constantFrom(...(Object.keys(table) as Key[]));
const usuallyTrue = fc.constantFrom(true, true, true, true, true, false);
const eventListLength = {minLength: EVENT_COUNT, maxLength: EVENT_COUNT};

const personArbitrary = fc.record({
  age: fc.constantFrom(25, 17, 18, 24, 26, 30, 31, 45),
  isSuspended: usuallyTrue.map(value => !value),
  modes: fc.record({social: usuallyTrue, romantic: usuallyTrue}),
  inactiveDayCount: fc.constantFrom(0, 0.9, 1.1, 2.9, 3.1, 13.9, 14.1),
  intents: fc.array(
    fc.option(fc.constantFrom(...INTENTS), {freq: 4}),
    eventListLength,
  ),
  relationship: fc.option(createKeyArbitrary(RELATIONSHIPS), {freq: 2}),
  preferences: fc.option(
    fc.record({
      gender: fc.option(fc.constantFrom(...GENDERS)),
      shownGenders: fc.subarray([...GENDERS]),
      minAge: fc.constantFrom(null, null, 25),
      maxAge: fc.constantFrom(null, null, 30),
    }),
    {freq: 2},
  ),
});

export const populationArbitrary = fc.record({
  events: fc.array(
    fc.oneof(fc.constant('upcoming'), createKeyArbitrary(EVENT_KINDS)),
    eventListLength,
  ),
  viewer: personArbitrary.map((person): Person => ({
    ...person,
    isSuspended: false,
    relationship: null,
    modes: {social: true, romantic: true},
  })),
  people: fc.array(personArbitrary, {maxLength: 40, size: 'max'}),
});

type Generated<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Person = Generated<typeof personArbitrary>;
export type Population = Generated<typeof populationArbitrary>;

function buildPersonStatements(
  person: Person,
  userId: string,
  viewerId: string,
  eventIds: string[],
) {
  const {modes, preferences, relationship} = person;
  return [
    sql`INSERT INTO users (id, suspended_at) VALUES (${userId}, ${person.isSuspended ? new Date() : null}) ON CONFLICT DO NOTHING`,
    sql`INSERT INTO profiles (user_id, display_name, birth_date, city_id, social_enabled, romantic_enabled, active_mode, last_active_at)
        VALUES (${userId}, 'Person', current_date - make_interval(years => ${person.age}), ${lisbon.id}, ${modes.social},
                ${modes.romantic}, 'social', now() - interval '1 day' * ${person.inactiveDayCount})`,
    sql`INSERT INTO attendances (user_id, event_id, intent)
        SELECT ${userId}, * FROM unnest(${eventIds}::uuid[], ${person.intents}::intent[]) AS joined (event_id, intent)
         WHERE intent IS NOT NULL`,
    preferences &&
      sql`INSERT INTO romantic_preferences (user_id, gender, shown_genders, min_age, max_age)
          VALUES (${userId}, ${preferences.gender}, ${preferences.shownGenders}, ${preferences.minAge}, ${preferences.maxAge})`,
    ...(relationship ? RELATIONSHIPS[relationship](viewerId, userId) : []),
  ].filter(statement => statement !== null);
}

/** Writes the rows directly, because the API cannot create a minor or an ended event. */
export async function insertPopulation(
  queryable: Queryable,
  {viewer, people, events}: Population,
  viewerId: string,
) {
  const eventIds: string[] = events.map(() => randomUUID());
  const eventStatements = events.map((kind, index) => {
    const {cityId, status, startDay} = EVENT_KINDS[kind];
    return sql`
      INSERT INTO events (id, title, category_id, city_id, start_at, end_at, venue, description, status)
      VALUES (${eventIds[index]}, 'Event', 'music', ${cityId}, now() + interval '1 day' * ${startDay},
              now() + interval '1 day' * ${startDay + 2}, 'Venue', '', ${status})`;
  });
  const users = people.map(person => ({person, userId: randomUUID()}));
  const personStatements = [
    {person: viewer, userId: viewerId},
    ...users,
  ].flatMap(({person, userId}) =>
    buildPersonStatements(person, userId, viewerId, eventIds),
  );
  for (const statement of [...eventStatements, ...personStatements]) {
    await queryable.execute(statement);
  }
  return {eventIds, userIds: users.map(user => user.userId)};
}

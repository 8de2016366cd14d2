import {randomInt, randomUUID} from 'node:crypto';
import type {EventInput, Intent, ProfileInput} from '@samewhere/contract';
import sql from 'sql-template-tag';
import {signAccessToken} from '../src/features/auth/accessTokens';
import type {AppContext} from '../src/infrastructure/context';
import {addMilliseconds, DAY_MS} from '../src/infrastructure/durations';
import {createHttpApi} from './httpApi';
import {TEST_CITIES} from './testDatabase';
import {connectTestSocket} from './testSocket';

export type Fixtures = ReturnType<typeof createFixtures>;
export type TestUser = Awaited<ReturnType<Fixtures['createUser']>>;

export const PROFILE_INPUT: ProfileInput = {
  displayName: 'Mira',
  birthDate: '1995-05-10',
  cityId: TEST_CITIES.lisbon.id,
  bio: '',
  photoIds: [],
  modes: {social: true, romantic: false},
  activeMode: 'social',
};

export const generateEmail = () => `${randomUUID()}@example.com`;

interface AccountOptions {
  role?: 'user' | 'admin';
  email?: string;
}

/** Arranges state for a test. Only cities, accounts and sessions are written directly; the rest goes through the API. */
export function createFixtures(
  context: Pick<AppContext, 'config' | 'database' | 'getCurrentTime'>,
  serverUrl: string,
) {
  let userCount = 0;
  let sharedAdmin: ReturnType<typeof createUser> | undefined;

  /** Creates a signed-in account that has no profile. */
  async function createAccount({
    role = 'user',
    email = generateEmail(),
  }: AccountOptions = {}) {
    const userId = randomUUID();
    const sessionId = randomUUID();
    await context.database.execute(sql`
      WITH new_user AS (INSERT INTO users (id, role) VALUES (${userId}, ${role})),
           new_identity AS (INSERT INTO identities (provider, subject, user_id) VALUES ('email', ${email}, ${userId}))
      INSERT INTO sessions (id, user_id, refresh_token_hash, rotated_at)
      VALUES (${sessionId}, ${userId}, '', ${context.getCurrentTime()})`);
    // Signed on each use, so that it stays valid when a test moves the clock.
    const getAccessToken = () => signAccessToken(context, {userId, sessionId});
    return {
      userId: userId as string,
      email,
      getAccessToken,
      api: createHttpApi(serverUrl, getAccessToken),
      connectSocket: async (url = serverUrl) =>
        connectTestSocket(url, await getAccessToken()),
    };
  }

  async function createUser({
    role,
    email,
    ...profileFields
  }: AccountOptions & Partial<ProfileInput> = {}) {
    const body: ProfileInput = {
      ...PROFILE_INPUT,
      displayName: `User ${++userCount}`,
      ...profileFields,
    };
    const account = await createAccount({role, email});
    await account.api.saveProfile({body});
    return {...account, displayName: body.displayName, cityId: body.cityId};
  }

  function createUsers(
    count: number,
    options?: Parameters<typeof createUser>[0],
  ) {
    return Promise.all(Array.from({length: count}, () => createUser(options)));
  }

  function getAdmin() {
    return (sharedAdmin ??= createUser({role: 'admin', displayName: 'Admin'}));
  }

  /** Copies a city under a new id that search does not find, so that a test has an event list of its own. */
  async function createCity(sourceCityId = TEST_CITIES.lisbon.id) {
    const cityId = String(randomInt(100_000_000, 1_000_000_000));
    await context.database.execute(sql`
      INSERT INTO cities
      SELECT (json_populate_record(cities, json_build_object('id', ${cityId}::text))).* FROM cities WHERE id = ${sourceCityId}`);
    return cityId;
  }

  type User = Awaited<ReturnType<typeof createUser>>;
  type EventOptions = Partial<EventInput> & {host?: User};

  /** Submits an event that starts in three days, in the host's city. */
  async function createPendingEvent({
    host: givenHost,
    ...eventFields
  }: EventOptions = {}) {
    const host = givenHost ?? (await createUser());
    const date = addMilliseconds(context.getCurrentTime(), 3 * DAY_MS)
      .toISOString()
      .slice(0, 10);
    return host.api.createEvent({
      body: {
        title: 'Rooftop Jazz at Dusk',
        categoryId: 'music',
        cityId: host.cityId,
        startLocal: `${date}T19:30`,
        endLocal: `${date}T22:30`,
        venue: 'Lumen Terrace, Graça',
        description: 'A local trio plays two sets as the sun goes down.',
        ...eventFields,
      },
    });
  }

  async function createApprovedEvent(options?: EventOptions) {
    const [{id: eventId}, admin] = await Promise.all([
      createPendingEvent(options),
      getAdmin(),
    ]);
    const event = await admin.api.approveEvent({params: {eventId}});
    return {...event, tribeId: event.tribeId as string};
  }

  async function joinEvent(
    users: User[],
    eventId: string,
    intent: Intent = 'friends',
    note?: string,
  ) {
    for (const user of users) {
      await user.api.joinEvent({params: {eventId}, body: {intent, note}});
    }
  }

  return {
    createAccount,
    createUser,
    createUsers,
    getAdmin,
    createCity,
    createPendingEvent,
    createApprovedEvent,
    joinEvent,
  };
}

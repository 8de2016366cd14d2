import path from 'node:path';
import {CATEGORY_IDS} from '@samewhere/contract';
import {loadSodium} from '@samewhere/mobile/src/features/conversations/crypto/loadSodium';
import {signInWithIdentity} from '@samewhere/server/features/auth/signIn';
import {buildCityUpsert} from '@samewhere/server/features/cities/cityUpsert';
import {DAY_MS} from '@samewhere/server/infrastructure/durations';
import {createHttpApi} from '@samewhere/server/test/httpApi';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {TEST_CITIES} from '@samewhere/server/test/testDatabase';
import sql from 'sql-template-tag';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {CITY_IDS} from './content/cities';
import {EVENTS} from './content/events';
import {getDemoEmail} from './content/people';
import {TRIBES} from './content/tribes';
import {createScriptedPhones} from './phones/scriptedPhones';
import {seedDemo} from './seed/seedDemo';

const server = await startSuiteServer({environment: {LOG_LEVEL: 'warn'}});
const {database} = server;

async function signIn(person) {
  const {accessToken} = await signInWithIdentity(server.context, {
    provider: 'email',
    subject: getDemoEmail(person),
  });
  return createHttpApi(server.url, () => accessToken);
}

async function listEvents(api, query = {}) {
  return (await api.listEvents({query: {limit: 50, ...query}})).items;
}

async function findEvent(api, title) {
  return (await listEvents(api)).find(event => event.title === title);
}

async function createPublicKey() {
  const {publicKey} = (await loadSodium()).crypto_box_keypair();
  return Buffer.from(publicKey).toString('base64');
}

/** The first run fails after a step and before its record, as Ctrl-C can; every test reads the resumed result. */
beforeAll(async () => {
  await database.execute(
    buildCityUpsert(
      Object.values(CITY_IDS).map(id => ({...TEST_CITIES.lisbon, id})),
    ),
  );
  await database.execute(sql`
    CREATE TABLE demo_progress (scenario_key text PRIMARY KEY, progress jsonb NOT NULL,
      CONSTRAINT interruption CHECK (scenario_key <> 'tribe:Sunday Sketchers' OR progress->>'completedStepCount' <> '4'))`);
  await expect(seedDemo(server.app)).rejects.toThrow('interruption');
  await database.execute(
    sql`ALTER TABLE demo_progress DROP CONSTRAINT interruption`,
  );
  expect((await seedDemo(server.app)).refusals).toEqual([]);
});

test('creates everything once when it is interrupted, resumed and run again', async () => {
  const threads = [...EVENTS, ...TRIBES].flatMap(
    ({chat = [], smallGroupChat = []}) => [...chat, ...smallGroupChat],
  );

  expect((await seedDemo(server.app)).stepCount).toBe(0);

  expect(
    await database.queryRow(sql`
      SELECT (SELECT count(*)::int FROM profiles) AS profile_count,
             (SELECT count(*)::int FROM events) AS event_count,
             (SELECT count(*)::int FROM tribe_messages) AS message_count`),
  ).toEqual({
    profileCount: 36,
    eventCount: EVENTS.length,
    messageCount: threads.flatMap(thread => thread.messages).length,
  });
});

test('lists events today, in every category and in every demo city', async () => {
  const api = await signIn('maya');
  const events = await listEvents(api);

  expect(new Set(events.map(event => event.categoryId))).toEqual(
    new Set(CATEGORY_IDS),
  );
  expect(
    events.filter(event => event.attendeeCount === event.capacity),
  ).toHaveLength(1);
  expect(await listEvents(api, {dateRange: 'today'})).not.toEqual([]);
  for (const cityId of Object.values(CITY_IDS)) {
    expect(await listEvents(api, {cityId})).not.toEqual([]);
  }
});

test('gives the attendee unread messages, requests, a small group and tribes to discover', async () => {
  const api = await signIn('maya');
  const {id: eventId} = await findEvent(api, 'Night Market Crawl');

  expect(await api.getBadges()).toMatchObject({tribes: 12, notifications: 5});
  expect(await api.getSmallGroup({params: {eventId}})).toMatchObject({
    status: 'placed',
  });
  expect(
    await api.listConnections({query: {filter: 'incoming_requests'}}),
  ).toMatchObject({totalCount: 2});
  expect((await api.discoverTribes()).items).toHaveLength(4);
  expect(
    (await api.listOwnEvents({query: {filter: 'past'}})).items,
  ).toHaveLength(1);
});

test('opens a group and a match when the attendee takes the next step', async () => {
  const api = await signIn('maya');
  const params = {eventId: (await findEvent(api, 'Bring Your Own Vinyl')).id};
  const mode = 'romantic';
  const [{userId}] = (await api.listExploreCards({query: {mode}})).items;

  await api.joinEvent({params, body: {intent: 'group'}});
  const connection = await api.createConnection({body: {userId, mode}});

  expect((await api.getSmallGroup({params})).status).toBe('placed');
  expect(connection.status).toBe('accepted');
});

test('gives the host events in each state and a tribe to moderate', async () => {
  const api = await signIn('leila');
  const {tribeId} = await findEvent(api, 'Sunrise Ridge Hike');
  const params = {tribeId};
  const hostedEvents = await api.listOwnEvents({query: {filter: 'hosting'}});
  const restrictions = await api.listTribeRestrictions({params});

  expect(new Set(hostedEvents.items.map(event => event.status))).toEqual(
    new Set(['approved', 'pending', 'rejected']),
  );
  expect(restrictions.items.map(({kind}) => kind).sort()).toEqual([
    'ban',
    'timeout',
  ]);
  for (const kind of ['held', 'reported']) {
    expect(
      (await api.listReviewQueue({params, query: {kind}})).items,
    ).not.toEqual([]);
  }
});

test('gives the admin events and reports to review', async () => {
  const api = await signIn('marta');

  expect((await api.listPendingEvents()).totalCount).toBe(3);
  expect((await api.listReports()).items).toHaveLength(4);
});

test('a scripted phone keeps its key across restarts, and stays off once another phone replaces it', async () => {
  const api = await signIn('yuki');
  const getPublicKey = async () => (await api.getAccount()).profile.publicKey;
  const phones = createScriptedPhones(server.context, {
    serverUrl: server.url,
    storageDirectory: path.join(server.context.config.mediaDirectory, 'phones'),
  });
  onTestFinished(phones.stopPhones);
  const restartPhones = () => phones.stopPhones().then(phones.startPhones);

  await phones.startPhones();
  await expect.poll(getPublicKey).not.toBeNull();
  const scriptedKey = await getPublicKey();
  await restartPhones();
  // An opener is attempted only after the restarted phone has checked its key.
  const hostApi = await signIn('leila');
  await hostApi.registerPublicKey({body: {publicKey: await createPublicKey()}});
  await expect
    .poll(async () => (await hostApi.listConversations()).items)
    .toContainEqual(
      expect.objectContaining({
        hasPendingMessage: true,
        peer: expect.objectContaining({publicKey: scriptedKey}),
      }),
    );

  const publicKey = await createPublicKey();
  await api.registerPublicKey({body: {publicKey}});
  await expect.poll(phones.listRunningNames).not.toContain('Yuki');
  await restartPhones();

  expect(phones.listRunningNames()).toContain('Kofi');
  expect(phones.listRunningNames()).not.toContain('Yuki');
  expect(await getPublicKey()).toBe(publicKey);
});

test('schedules ended events again a week later, and skips the steps of a suspended person', async () => {
  const {id: userId} = await (await signIn('nico')).getAccount();
  await (
    await signIn('marta')
  ).suspendUser({params: {userId}, body: {reason: 'Spam'}});
  server.clock.advanceTime(8 * DAY_MS);

  const {refusals} = await seedDemo(server.app);

  const events = await listEvents(await signIn('maya'));
  expect(refusals).not.toEqual([]);
  expect(new Set(events.map(event => event.categoryId))).toEqual(
    new Set(CATEGORY_IDS),
  );
  expect(new Set(events.map(event => event.title)).size).toBe(events.length);
});

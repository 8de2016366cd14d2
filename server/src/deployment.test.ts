import {spawnSync} from 'node:child_process';
import {cp} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from 'vitest';
import {signInByEmail} from '../test/accountFixtures';
import {connectChatMember} from '../test/chatFixtures';
import {PROFILE_INPUT} from '../test/fixtures';
import {findFreePort} from '../test/freePort';
import {createHttpApi} from '../test/httpApi';
import {REDIS_URL} from '../test/instancePair';
import {downloadFile, uploadPhoto} from '../test/mediaFiles';
import {createTestDeployment, runProgram} from '../test/processFixtures';
import {createEmptyDatabase, runStatement} from '../test/testDatabase';
import {DAY_MS} from './infrastructure/durations';

const HAS_PG_DUMP = spawnSync('pg_dump', ['--version']).status === 0;

async function signUpWithPhoto(server, profileFields) {
  const user = await signInByEmail(server);
  const photo = await uploadPhoto(user);
  await user.api.saveProfile({
    body: {...PROFILE_INPUT, ...profileFields, photoIds: [photo.id]},
  });
  return {...user, photo};
}

test('serves the main journey from an empty database, on two instances started together when REDIS_URL is set', async () => {
  const {variables, startInstance, runAdminCommand} =
    await createTestDeployment(createEmptyDatabase);
  const ports = REDIS_URL
    ? [variables.PORT, String(await findFreePort())]
    : [variables.PORT];
  const instances = await Promise.all(
    ports.map(PORT => startInstance({PORT, REDIS_URL})),
  );
  const [first, second = first] = instances;
  const listLogEntries = () =>
    instances.flatMap(instance => instance.listLogEntries());
  expect(
    listLogEntries().filter(({msg}) => msg === 'imported cities'),
  ).toHaveLength(1);
  expect(
    await runStatement(variables.DATABASE_URL, 'SELECT FROM users'),
  ).toMatchObject({rowCount: 0});

  const {
    items: [{id: cityId}],
  } = await second.anonymousApi.searchCities({query: {query: 'zurich'}});
  const ines = await signUpWithPhoto(first, {displayName: 'Ines', cityId});
  const tomas = await signUpWithPhoto(second, {displayName: 'Tomas', cityId});

  const date = new Date(Date.now() + 3 * DAY_MS).toISOString().slice(0, 10);
  const {id: eventId} = await tomas.api.createEvent({
    body: {
      title: 'Lakeside Jazz',
      categoryId: 'music',
      cityId,
      startLocal: `${date}T19:30`,
      endLocal: `${date}T22:30`,
      venue: 'Seebad Enge',
      description: 'A trio plays on the pier.',
    },
  });
  const params = {eventId};
  expect(await ines.api.listEvents()).toMatchObject({items: []});
  await expect(ines.api.approveEvent({params})).rejects.toMatchObject({
    code: 'forbidden',
  });

  expect(await runAdminCommand('grant', ines.email)).toBe(
    `${ines.email} is now an admin.`,
  );
  const {tribeId} = await ines.api.approveEvent({params});
  expect(await ines.api.listEvents()).toMatchObject({items: [{id: eventId}]});

  for (const {api} of [ines, tomas]) {
    await api.joinEvent({params, body: {intent: 'friends'}});
  }
  const {items: cards} = await ines.api.listExploreCards({
    query: {mode: 'social'},
  });
  expect(cards).toMatchObject([
    {displayName: 'Tomas', sharedEvents: [{id: eventId}]},
  ]);
  expect(
    (await fetch(cards[0].photos[0].url)).headers.get('content-type'),
  ).toBe('image/jpeg');

  const [inesChat, tomasChat] = await Promise.all(
    [ines, tomas].map(user => connectChatMember(user, tribeId)),
  );
  await inesChat.waitForMessage(
    await tomasChat.sendMessage('Meet at the gate?'),
  );
  await tomasChat.waitForMessage(await inesChat.sendMessage('See you there'));
  expect(await tomasChat.listHistory()).toMatchObject([
    {text: 'Meet at the gate?'},
    {text: 'See you there'},
  ]);

  for (const instance of instances) {
    expect(await instance.stopProcess()).toBe(0);
  }
  expect(listLogEntries().filter(({level}) => level >= 50)).toEqual([]);
});

test.runIf(HAS_PG_DUMP)(
  'restores sessions, messages and photos from a backup of a running server',
  async () => {
    const source = await createTestDeployment();
    const target = await createTestDeployment(createEmptyDatabase);
    const ines = await signUpWithPhoto(await source.startInstance());
    const {id: tribeId} = await ines.api.createTribe({
      body: {name: 'Sunday Sketchers', description: '', visibility: 'open'},
    });
    const chat = await connectChatMember(ines, tribeId);
    await chat.sendMessage('Before the backup', {imageId: ines.photo.id});

    const dumpPath = path.join(
      target.variables.MEDIA_DIRECTORY,
      'database.dump',
    );
    await runProgram('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      source.variables.DATABASE_URL,
    ]);
    await cp(
      source.variables.MEDIA_DIRECTORY,
      target.variables.MEDIA_DIRECTORY,
      {recursive: true},
    );
    await chat.sendMessage('After the backup');
    await runProgram('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${target.variables.DATABASE_URL}`,
      dumpPath,
    ]);
    const server = await target.startInstance({
      AUTH_SECRET: source.variables.AUTH_SECRET,
    });

    const {accessToken} = await server.anonymousApi.refreshSession({
      body: {refreshToken: ines.refreshToken},
    });
    const {items} = await createHttpApi(
      server.url,
      () => accessToken,
    ).listTribeMessages({params: {tribeId}});
    expect(items).toMatchObject([
      {
        text: 'Before the backup',
        image: {url: expect.stringContaining(server.url)},
      },
    ]);
    expect(await downloadFile(items[0].image.url)).toEqual(
      await downloadFile(ines.photo.url),
    );
  },
);

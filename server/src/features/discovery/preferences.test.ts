import {expect, test} from 'vitest';
import {
  createEventScenario,
  listExploreUserIds,
  sendConnect,
} from '../../../test/discoveryFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {DAY_MS} from '../../infrastructure/durations';

const server = await startSuiteServer();
const {fixtures} = server;
const savePreferences = (user, body) =>
  user.api.saveRomanticPreferences({body});

test('defaults to everyone', async () => {
  const user = await fixtures.createUser();

  expect(await user.api.getRomanticPreferences()).toEqual({
    gender: null,
    shownGenders: [],
    minAge: null,
    maxAge: null,
    genderLockedUntil: null,
  });
});

test.each([
  ['another gender', {shownGenders: ['woman']}, {gender: 'man'}],
  ['an unstated gender', {shownGenders: ['woman']}, {}],
  ['an age below the range', {minAge: 100}, {}],
  ['an age above the range', {maxAge: 18}, {}],
])(
  'hides both people from each other in Romantic for %s',
  async (_name, own, other) => {
    const {addAttendee} = await createEventScenario(fixtures);
    const first = await addAttendee();
    const second = await addAttendee();
    await savePreferences(first, own);
    await savePreferences(second, other);

    expect(await listExploreUserIds(first, 'romantic')).toEqual([]);
    expect(await listExploreUserIds(second, 'romantic')).toEqual([]);
    expect(await listExploreUserIds(first, 'social')).toEqual([second.userId]);
    await expect(sendConnect(second, first, 'romantic')).rejects.toMatchObject({
      code: 'user_unavailable',
    });
  },
);

test('includes both age bounds, and ages someone born on 29 February on 1 March', async () => {
  server.clock.setTime('2030-02-28T12:00:00Z');
  const {addAttendee} = await createEventScenario(fixtures);
  const viewer = await addAttendee();
  const ivo = await addAttendee({birthDate: '2000-02-29'});
  await savePreferences(viewer, {minAge: 30, maxAge: 30});
  expect(await listExploreUserIds(viewer, 'romantic')).toEqual([]);

  server.clock.advanceTime(DAY_MS);

  expect(await listExploreUserIds(viewer, 'romantic')).toEqual([ivo.userId]);
});

test('allows one gender change in 30 days, and other changes at any time', async () => {
  const user = await fixtures.createUser();
  const {genderLockedUntil} = await savePreferences(user, {gender: 'woman'});
  server.clock.advanceTime(29 * DAY_MS);

  for (const gender of ['man', null]) {
    await expect(savePreferences(user, {gender})).rejects.toMatchObject({
      code: 'gender_change_too_soon',
      details: {field: 'gender'},
    });
  }
  expect(
    await savePreferences(user, {
      gender: 'woman',
      shownGenders: ['man', 'man'],
    }),
  ).toMatchObject({shownGenders: ['man'], genderLockedUntil});

  server.clock.advanceTime(DAY_MS);
  expect(await savePreferences(user, {gender: 'man'})).toMatchObject({
    gender: 'man',
  });
});

test('stores one of several simultaneous gender changes', async () => {
  const user = await fixtures.createUser();

  const results = await Promise.allSettled(
    ['woman', 'man', 'nonbinary'].map(gender =>
      savePreferences(user, {gender}),
    ),
  );

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(
    1,
  );
});

test.each([
  [{minAge: 17}, 'minAge'],
  [{minAge: 40, maxAge: 30}, 'maxAge'],
  [{shownGenders: ['other']}, 'shownGenders'],
])('refuses %j and names %s', async (body, field) => {
  await expect(
    savePreferences(await fixtures.createUser(), body),
  ).rejects.toMatchObject({code: 'validation_failed', details: {field}});
});

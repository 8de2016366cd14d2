import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import {describe, expect, test} from 'vitest';
import {startSuiteServer} from '../../../test/suiteServer';
import {TEST_CITIES} from '../../../test/testDatabase';
import {EVENT_COUNT_LIFETIME_MS} from './eventCounts';
import {ensureCitiesImported, importCities} from './importCities';

const server = await startSuiteServer();
const {database} = server;
await database.execute(sql`TRUNCATE cities, city_names CASCADE`);
const importResults = await Promise.all([
  ensureCitiesImported(database),
  ensureCitiesImported(database),
]);

const searchCities = (query, page = {}) =>
  server.anonymousApi.searchCities({query: {query, ...page}});
const listLabels = async query =>
  (await searchCities(query)).items.map(
    city => `${city.name}, ${city.region}, ${city.country}`,
  );

test('imports the bundled dump once when two instances start together', async () => {
  const completedImports = importResults.filter(Boolean);

  expect(completedImports).toHaveLength(1);
  expect(completedImports[0].importedCount).toBeGreaterThan(120_000);
  expect(await ensureCitiesImported(database)).toBeNull();
});

test.each([
  ['São Paulo', 'Brazil', ['sao paulo', 'sao p', 'SÃO  PAULO']],
  ['Munich', 'Germany', ['München', 'muenchen', 'münchen deutschland']],
  [
    'New York City',
    'United States',
    ['NYC', 'new york', 'newyork', 'New York, NY'],
  ],
  ['Łódź', 'Poland', ['lodz', 'ŁÓDŹ']],
  ['Zürich', 'Switzerland', ['ZURICH ', 'Zu\u0308rich']],
  ['İzmir', 'Türkiye', ['izmir', 'İZMİR', 'ızmır']],
  ['Tromsø', 'Norway', ['tromso']],
  ['St. Louis', 'United States', ['St. Louis', 'saint louis', 'st lou']],
  ['Xi’an', 'China', ["xi'an", 'xian']],
  ['Moscow', 'Russia', ['москва']],
  ['Tokyo', 'Japan', ['東京']],
  ['Seoul', 'South Korea', ['서울']],
  ['Cairo', 'Egypt', ['القاهرة']],
  ['Athens', 'Greece', ['ΑΘΗΝΑ']],
  ['Mumbai', 'India', ['मुंबई', 'bombay']],
  ['London', 'United Kingdom', ['lo', 'london uk']],
  ['London', 'Canada', ['London, ON']],
  ['Bath', 'United Kingdom', ['bath']],
])('puts %s, %s first for %j', async (name, country, queries) => {
  for (const query of queries) {
    expect((await searchCities(query)).items[0], query).toMatchObject({
      name,
      country,
    });
  }
});

test('tells the two Portlands apart, also by a region in the query', async () => {
  const [oregon, maine] = [
    'Portland, Oregon, United States',
    'Portland, Maine, United States',
  ];

  expect((await listLabels('portland')).slice(0, 2)).toEqual([oregon, maine]);
  expect(await listLabels('portland maine')).toEqual([maine]);
  expect(await listLabels('Portland, ME, USA')).toEqual([maine]);
  expect(await listLabels('Portland, OR')).toEqual([oregon]);
});

test('names the right region where GeoNames has since reassigned the codes', async () => {
  expect((await listLabels('hanoi'))[0]).toBe('Hanoi, Hanoi, Vietnam');
});

test.each(['%', '_', '🎉', 'qqqzzz', 'portland france'])(
  'finds nothing for %s',
  async query => {
    expect(await searchCities(query)).toEqual({items: [], nextCursor: null});
  },
);

test('pages without gaps or repeats', async () => {
  const firstPage = await searchCities('spring', {limit: 10});
  const secondPage = await searchCities('spring', {
    limit: 10,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...secondPage.items]).toEqual(
    (await searchCities('spring', {limit: 20})).items,
  );
});

test('answers arbitrary text with a page or a validation error', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({unit: 'binary', maxLength: 110, size: 'max'}),
      async query => {
        expect([200, 400]).toContain(
          await searchCities(query).then(
            () => 200,
            error => error.statusCode,
          ),
        );
      },
    ),
    {seed: 1},
  );
});

test('counts approved events that have not ended, and lists their cities for an empty query', async () => {
  await database.execute(sql`
    INSERT INTO events (title, category_id, city_id, venue, description, status, start_at, end_at)
    SELECT 'Concert', 'music', ${TEST_CITIES.lisbon.id}, 'Park', '', status, now() + start_offset::interval, now() + start_offset::interval + '3 hours'
      FROM (VALUES ('approved', '1 day'), ('approved', '-1 hour'), ('approved', '-1 day'), ('pending', '1 day')) AS fixture (status, start_offset)`);
  server.clock.advanceTime(EVENT_COUNT_LIFETIME_MS);
  const expectedCity = {
    id: TEST_CITIES.lisbon.id,
    name: 'Lisbon',
    region: 'Lisbon',
    country: 'Portugal',
    timezone: 'Europe/Lisbon',
    upcomingEventCount: 2,
  };

  expect((await searchCities('lisboa')).items[0]).toEqual(expectedCity);
  expect((await searchCities(' ')).items).toEqual([expectedCity]);
});

describe('a newer dump', () => {
  function buildLine({
    id,
    name,
    featureCode = 'PPL',
    population = 5000,
    timezone = 'America/Chicago',
  }) {
    return [
      id,
      name,
      name,
      '',
      0,
      0,
      'P',
      featureCode,
      'US',
      '',
      'TX',
      '',
      '',
      '',
      population,
      '',
      0,
      timezone,
      '2027-01-01',
    ].join('\t');
  }

  async function importLines(lines) {
    const filePath = path.join(
      server.context.config.mediaDirectory,
      'cities.txt',
    );
    await writeFile(filePath, `${lines.join('\r\n')}\r\n`);
    return importCities(database, filePath);
  }

  test('adds and renames cities under their ids, and keeps those that it lacks', async () => {
    const [waxahachie] = (await searchCities('waxahachie')).items;

    const result = await importLines([
      buildLine({
        id: waxahachie.id,
        name: 'Quxville Renamed',
        population: 9000,
      }),
      buildLine({id: 99000001, name: 'Quxville New'}),
      buildLine({id: 99000002, name: 'Quxville Section', featureCode: 'PPLX'}),
      buildLine({id: 99000003, name: 'Quxville Hamlet', population: 999}),
      buildLine({id: 99000004, name: 'Quxville Crater', timezone: 'Mars/Gale'}),
    ]);

    expect(result).toEqual({importedCount: 2, unknownTimezoneCount: 1});
    expect((await searchCities('quxville')).items.map(city => city.id)).toEqual(
      [waxahachie.id, '99000001'],
    );
    expect(await listLabels('waxahachie')).toEqual([]);
    expect(await listLabels('portland maine')).toHaveLength(1);
  });

  test('changes nothing and names the line when a line is malformed', async () => {
    await expect(
      importLines([buildLine({id: 99000005, name: 'Quuxtown'}), 'not a city']),
    ).rejects.toThrow(/cities\.txt:2 must have 19/);

    expect(await listLabels('quuxtown')).toEqual([]);
  });
});

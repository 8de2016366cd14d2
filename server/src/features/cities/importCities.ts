import {Readable} from 'node:stream';
import {setTimeout as waitForDelay} from 'node:timers/promises';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {
  Database,
  Queryable,
  Transaction,
} from '../../infrastructure/database/database';
import {buildCityUpsert} from './cityUpsert';
import {readCityBatches, type GeonamesFiles} from './geonames';

const BATCH_SIZE = 2000;
const LOCK_RETRY_DELAY_MS = 250;
const TRY_LOCK_STATEMENT = sql`SELECT WHERE pg_try_advisory_xact_lock(hashtext('import_cities'))`;

async function hasCities(queryable: Queryable) {
  return (await queryable.execute(sql`SELECT FROM cities LIMIT 1`)) > 0;
}

/** Runs `work` in one transaction, after any import that another process has begun. */
async function runExclusiveImport<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
) {
  const result = await database.runTransaction(async transaction => {
    // Polls, because another import can outlast the statement timeout.
    while ((await transaction.execute(TRY_LOCK_STATEMENT)) === 0) {
      await waitForDelay(LOCK_RETRY_DELAY_MS);
    }
    return work(transaction);
  });
  // Search relies on index-only scans, which need a current visibility map.
  await database.execute(sql`VACUUM (ANALYZE, SKIP_LOCKED) cities, city_names`);
  return result;
}

async function storeDump(transaction: Transaction, files: GeonamesFiles) {
  const timezoneRows = await transaction.queryRows<{name: string}>(
    sql`SELECT name FROM pg_timezone_names`,
  );
  const knownTimezones = new Set(timezoneRows.map(row => row.name));
  const result = {importedCount: 0, unknownTimezoneCount: 0};

  async function* buildStatements() {
    for await (const batch of readCityBatches(files, BATCH_SIZE)) {
      // PostgreSQL converts event times, so a zone that it lacks would fail every query about the city.
      const cities = batch.filter(city => knownTimezones.has(city.timezone));
      result.importedCount += cities.length;
      result.unknownTimezoneCount += batch.length - cities.length;
      yield buildCityUpsert(cities);
    }
  }

  // The stream reads ahead, so the next batch is parsed while PostgreSQL stores the current one.
  const statements: AsyncIterable<Sql> = Readable.from(buildStatements(), {
    highWaterMark: 2,
  });
  for await (const statement of statements) {
    await transaction.execute(statement);
  }
  return result;
}

/** Builds the search index after the load, which is faster than updating it for each of 600,000 names. */
async function storeBundledDump(transaction: Transaction) {
  const {definition} = await transaction.queryRow<{definition: string}>(
    sql`SELECT pg_get_indexdef('city_names_by_key'::regclass) AS definition`,
  );
  await transaction.execute(sql`DROP INDEX city_names_by_key`);
  const result = await storeDump(transaction, {});
  await transaction.execute(raw(definition));
  return result;
}

/** Adds and updates cities. A city that the dump lacks stays, because profiles and events may refer to it. */
export function importCities(
  database: Database,
  citiesPath: string,
  regionsPath?: string,
) {
  return runExclusiveImport(database, transaction =>
    storeDump(transaction, {citiesPath, regionsPath}),
  );
}

/** Imports the bundled dump into an empty table. Returns null when there are cities already. */
export async function ensureCitiesImported(database: Database) {
  if (await hasCities(database)) {
    return null;
  }
  return runExclusiveImport(database, async transaction =>
    (await hasCities(transaction)) ? null : storeBundledDump(transaction),
  );
}

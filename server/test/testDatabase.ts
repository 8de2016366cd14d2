import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import pg from 'pg';
import sql from 'sql-template-tag';
import {buildCityUpsert} from '../src/features/cities/cityUpsert';
import type {Queryable} from '../src/infrastructure/database/database';
import {migrateDatabase} from '../src/infrastructure/database/migrate';

/** The cities of every test database, with their real GeoNames ids. */
export const TEST_CITIES = {
  lisbon: {
    id: '2267057',
    name: 'Lisbon',
    region: 'Lisbon',
    country: 'Portugal',
    timezone: 'Europe/Lisbon',
    population: 517802,
  },
  liverpool: {
    id: '2644210',
    name: 'Liverpool',
    region: 'England',
    country: 'United Kingdom',
    timezone: 'Europe/London',
    population: 864122,
  },
  lima: {
    id: '3936456',
    name: 'Lima',
    region: 'Lima',
    country: 'Peru',
    timezone: 'America/Lima',
    population: 7737002,
  },
  auckland: {
    id: '2193733',
    name: 'Auckland',
    region: 'Auckland',
    country: 'New Zealand',
    timezone: 'Pacific/Auckland',
    population: 417910,
  },
  losAngeles: {
    id: '5368361',
    name: 'Los Angeles',
    region: 'California',
    country: 'United States',
    timezone: 'America/Los_Angeles',
    population: 3971883,
  },
};

/** Returns the URL of `databaseName` on the PostgreSQL server in `DATABASE_URL`, or on the local one. */
export function buildDatabaseUrl(databaseName: string) {
  const url = new URL(
    process.env.DATABASE_URL ||
      `postgres://${process.env.PGUSER ?? userInfo().username}@127.0.0.1`,
  );
  url.pathname = databaseName;
  return url.href;
}

export async function runStatement(
  databaseUrl: string,
  text: string,
  values?: unknown[],
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Terminates the server's connections to the database of `databaseUrl`, and no others. */
export async function terminateServerConnections(databaseUrl: string) {
  await runStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'samewhere'`,
  );
}

export function countLockWaiters(queryable: Queryable) {
  return queryable.execute(
    sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
}

export async function createEmptyDatabase() {
  const databaseName = `samewhere_test_${randomBytes(6).toString('hex')}`;
  const maintenanceUrl = buildDatabaseUrl('postgres');
  await runStatement(maintenanceUrl, `CREATE DATABASE ${databaseName}`);
  return {
    databaseUrl: buildDatabaseUrl(databaseName),
    async dropDatabase() {
      await runStatement(
        maintenanceUrl,
        `DROP DATABASE ${databaseName} WITH (FORCE)`,
      );
    },
  };
}

/** Creates a migrated temporary database that holds `TEST_CITIES`. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.databaseUrl);
  const {text, values} = buildCityUpsert(Object.values(TEST_CITIES));
  await runStatement(database.databaseUrl, text, values);
  return database;
}

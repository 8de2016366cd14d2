import {migrateDatabase} from '@samewhere/server/infrastructure/database/migrate';
import {
  buildDatabaseUrl,
  runStatement,
} from '@samewhere/server/test/testDatabase';
import pg from 'pg';

const INVALID_CATALOG_NAME = '3D000';

export class DatabaseConnectionError extends Error {}

function getDatabaseIdentifier(databaseUrl: string) {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (
      !(error instanceof pg.DatabaseError) ||
      error.code !== INVALID_CATALOG_NAME
    ) {
      throw error;
    }
    await runStatement(
      buildDatabaseUrl('postgres'),
      `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)}`,
    );
  }
}

/** Creates and migrates the dev database, and returns its URL. `shouldReset` drops it first. */
export async function prepareDevDatabase({
  shouldReset,
}: {
  shouldReset: boolean;
}) {
  const databaseUrl =
    process.env.DATABASE_URL || buildDatabaseUrl('samewhere_dev');
  await createDatabaseIfMissing(databaseUrl).catch(
    (error: NodeJS.ErrnoException) => {
      throw new DatabaseConnectionError(
        `Cannot use PostgreSQL: ${error.message || error.code}\n` +
          'Start it, or set DATABASE_URL to a user who may create databases, for example\n' +
          '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/samewhere_dev npm run dev',
      );
    },
  );
  if (shouldReset) {
    await runStatement(
      buildDatabaseUrl('postgres'),
      `DROP DATABASE ${getDatabaseIdentifier(databaseUrl)}`,
    );
    await createDatabaseIfMissing(databaseUrl);
  }
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

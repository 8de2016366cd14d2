import {runner} from 'node-pg-migrate';
import {MIGRATIONS_DIRECTORY} from '../../paths';

/** Applies pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl: string) {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}

import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';
import type {Sql} from 'sql-template-tag';
import {mapRows, typeParsers} from './rows';

/** Rows have camelCase keys. Instants are ISO strings, dates are text, and `bigint` is a number. */
export interface Queryable {
  queryRows<Row>(statement: Sql): Promise<Row[]>;
  queryOptionalRow<Row>(statement: Sql): Promise<Row | null>;
  /** For a statement that always returns a row. */
  queryRow<Row>(statement: Sql): Promise<Row>;
  /** Returns the number of affected rows. */
  execute(statement: Sql): Promise<number>;
}

export interface Transaction extends Queryable {
  /** Defers `effect` until the commit. It is awaited; a failure is logged and does not fail the caller. */
  runAfterCommit(effect: () => unknown): void;
}

export interface Database extends Queryable {
  /** Runs `work` again after a deadlock, so it must keep other side effects in `runAfterCommit`. */
  runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  getPoolStatistics(): {
    totalCount: number;
    waitingCount: number;
  };
  closePool(): Promise<void>;
}

export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';
}

const POOL_SIZE = 10;
const MAX_TRANSACTION_ATTEMPT_COUNT = 3;
const DEADLOCK_DETECTED = '40P01';
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

function rethrowDriverError(error: Error): never {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    !UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  throw isStatementError
    ? error
    : new DatabaseUnavailableError(error.message, {cause: error});
}

// Every statement is prepared once per connection. Pass lists as arrays, so that the set of texts stays finite.
const statementNames = new Map<string, string>();

function getStatementName(text: string) {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  const runStatement = ({text, values}: Sql) =>
    client
      .query({name: getStatementName(text), text, values, rowMode: 'array'})
      .catch(rethrowDriverError);
  const queryRows = async <Row>(statement: Sql) =>
    mapRows<Row>(await runStatement(statement));

  return {
    queryRows,
    queryOptionalRow: async <Row>(statement: Sql) =>
      (await queryRows<Row>(statement))[0] ?? null,
    async queryRow<Row>(statement: Sql) {
      const [row] = await queryRows<Row>(statement);
      if (!row) {
        throw new Error(`expected a row from statement: ${statement.text}`);
      }
      return row;
    },
    execute: async statement => (await runStatement(statement)).rowCount ?? 0,
  };
}

export function createDatabase(
  databaseUrl: string,
  logger: Pick<FastifyBaseLogger, 'error' | 'warn'>,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'samewhere',
    max: POOL_SIZE,
    connectionTimeoutMillis: 15_000,
    statement_timeout: 30_000,
    // PostgreSQL cannot report its own timeout on a connection that has gone silent, as in a failover.
    query_timeout: 35_000,
    idle_in_transaction_session_timeout: 30_000,
    // JIT compilation takes longer than any of our statements.
    options: '-c jit=off -c timezone=UTC',
    types: typeParsers,
  });
  // Without both listeners, a lost connection ends the process. The pool's misses checked-out clients.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({err: error}, 'database connection lost'),
    ),
  );

  async function commitWork<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    attemptNumber = 1,
  ) {
    const effects: (() => unknown)[] = [];
    const client = await pool.connect().catch(rethrowDriverError);
    let isConnectionBroken = false;
    try {
      await client.query('BEGIN').catch(rethrowDriverError);
      const result = await work({
        ...createQueryable(client),
        runAfterCommit: effect => effects.push(effect),
      });
      await client.query('COMMIT').catch(rethrowDriverError);
      return {result, effects};
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
      const isDeadlock =
        error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptNumber === MAX_TRANSACTION_ATTEMPT_COUNT) {
        throw error;
      }
    } finally {
      client.release(isConnectionBroken);
    }
    return commitWork(work, attemptNumber + 1);
  }

  return {
    ...createQueryable(pool),
    async runTransaction(work) {
      const {result, effects} = await commitWork(work);
      for (const runEffect of effects) {
        try {
          await runEffect();
        } catch (error) {
          logger.error({err: error}, 'effect failed after commit');
        }
      }
      return result;
    },
    getPoolStatistics: () => ({
      totalCount: pool.totalCount,
      waitingCount: pool.waitingCount,
    }),
    closePool: () => pool.end(),
  };
}

import sql from 'sql-template-tag';
import type {z} from 'zod';
import type {AppContext} from './context';
import type {Queryable} from './database/database';
import {addMilliseconds} from './durations';

interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export type JobRunner = ReturnType<typeof createJobRunner>;

const POLL_INTERVAL_MS = 5000;
const MAX_ATTEMPT_COUNT = 12;

/** Stores a job. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  queryable: Queryable,
  job: JobDefinition<Payload>,
  payload: Payload,
) {
  await queryable.execute(
    sql`INSERT INTO jobs (name, payload) VALUES (${job.name}, ${JSON.stringify(payload)})`,
  );
}

/**
 * Claiming also schedules the next attempt, so a job survives a crash of its instance.
 * A job outside `names` was stored by a newer version during a rolling update, and is left to it.
 */
function claimDueJob(queryable: Queryable, names: string[], now: Date) {
  return queryable.queryOptionalRow<{
    id: number;
    name: string;
    payload: unknown;
    attemptCount: number;
  }>(sql`
    UPDATE jobs
       SET attempt_count = attempt_count + 1,
           run_at = ${now}::timestamptz + interval '1 minute' * 2 ^ attempt_count
     WHERE id = (SELECT id FROM jobs WHERE run_at <= ${now} AND name = ANY(${names})
                  ORDER BY run_at LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING id, name, payload, attempt_count`);
}

async function claimDueTask(
  queryable: Queryable,
  name: string,
  intervalMs: number,
  now: Date,
) {
  const rowCount = await queryable.execute(sql`
    INSERT INTO scheduled_tasks (name, next_run_at) VALUES (${name}, ${addMilliseconds(now, intervalMs)})
    ON CONFLICT (name) DO UPDATE SET next_run_at = excluded.next_run_at
     WHERE scheduled_tasks.next_run_at <= ${now}`);
  return rowCount === 1;
}

/** Runs stored jobs and recurring tasks, each on one instance only. */
export function createJobRunner({
  database,
  logger,
  getCurrentTime,
}: AppContext) {
  const jobHandlers = new Map<string, (payload: unknown) => Promise<unknown>>();
  const tasks: {
    name: string;
    intervalMs: number;
    runTask: () => Promise<unknown>;
  }[] = [];
  let pollController = new AbortController();
  let pollTimer: NodeJS.Timeout | undefined;
  let activePoll: Promise<void> | undefined;

  async function runAndLogFailure(
    jobName: string,
    runWork: () => Promise<unknown> | undefined,
  ) {
    try {
      await runWork();
      return true;
    } catch (error) {
      logger.error({err: error, jobName}, 'job failed');
      return false;
    }
  }

  async function runDueJobs(stopSignal?: AbortSignal) {
    for (const {name, intervalMs, runTask} of tasks) {
      if (await claimDueTask(database, name, intervalMs, getCurrentTime())) {
        await runAndLogFailure(name, runTask);
      }
    }
    while (!stopSignal?.aborted) {
      const job = await claimDueJob(
        database,
        [...jobHandlers.keys()],
        getCurrentTime(),
      );
      if (!job) {
        return;
      }
      const {id, name, payload, attemptCount} = job;
      const hasSucceeded = await runAndLogFailure(name, () =>
        jobHandlers.get(name)?.(payload),
      );
      if (hasSucceeded || attemptCount >= MAX_ATTEMPT_COUNT) {
        await database.execute(sql`DELETE FROM jobs WHERE id = ${id}`);
      }
    }
  }

  return {
    handleJob<Payload>(
      job: JobDefinition<Payload>,
      runJob: (payload: Payload) => Promise<unknown>,
    ) {
      jobHandlers.set(job.name, payload =>
        runJob(job.payloadSchema.parse(payload)),
      );
    },
    scheduleTask(
      name: string,
      intervalMs: number,
      runTask: () => Promise<unknown>,
    ) {
      tasks.push({name, intervalMs, runTask});
    },
    runDueJobs,
    startPolling() {
      pollController = new AbortController();
      pollTimer = setInterval(() => {
        activePoll ??= runAndLogFailure('poll', () =>
          runDueJobs(pollController.signal),
        ).then(() => (activePoll = undefined));
      }, POLL_INTERVAL_MS);
    },
    async stopPolling() {
      clearInterval(pollTimer);
      pollController.abort();
      await activePoll;
    },
  };
}

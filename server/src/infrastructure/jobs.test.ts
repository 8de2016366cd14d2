import sql from 'sql-template-tag';
import {expect, onTestFinished, test, vi} from 'vitest';
import {z} from 'zod';
import {signInByEmail} from '../../test/accountFixtures';
import {listStoredFiles, uploadPhoto} from '../../test/mediaFiles';
import {startSuiteServer} from '../../test/suiteServer';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './durations';
import {createJobRunner, enqueueJob} from './jobs';

const server = await startSuiteServer();
const {clock, database} = server;

const defineJob = name => ({name, payloadSchema: z.number()});
/** Runners share nothing but the database, like those of separate instances. */
const createRunner = () =>
  createJobRunner({...server.context, logger: {error() {}}});

test('runs each job once, and each task once per interval, when three instances poll together', async () => {
  const job = defineJob('count');
  const runTask = vi.fn(async () => {});
  const payloads = [];
  const runners = Array.from({length: 3}, createRunner);
  for (const runner of runners) {
    runner.scheduleTask('hourly_test_task', HOUR_MS, runTask);
    runner.handleJob(job, async payload => payloads.push(payload));
  }
  const pollTogether = () =>
    Promise.all(runners.map(runner => runner.runDueJobs()));
  const expectedPayloads = Array.from({length: 10}, (_, index) => index);
  await Promise.all(
    expectedPayloads.map(payload => enqueueJob(database, job, payload)),
  );

  await pollTogether();
  await pollTogether();
  expect(runTask).toHaveBeenCalledTimes(1);

  clock.advanceTime(HOUR_MS);
  await pollTogether();
  expect(runTask).toHaveBeenCalledTimes(2);
  expect(payloads.sort()).toEqual(expectedPayloads);
});

test('leaves a job to an instance that knows it, and retries it a minute after a failure', async () => {
  const job = defineJob('added_in_next_version');
  const runJob = vi
    .fn()
    .mockRejectedValueOnce(new Error('first attempt failed'));
  const runner = createRunner();
  runner.handleJob(job, runJob);
  await enqueueJob(database, job, 7);

  await createRunner().runDueJobs();
  await runner.runDueJobs();
  await runner.runDueJobs();
  expect(runJob.mock.calls).toEqual([[7]]);

  for (const delayMs of [MINUTE_MS, DAY_MS]) {
    clock.advanceTime(delayMs);
    await runner.runDueJobs();
    expect(runJob).toHaveBeenCalledTimes(2);
  }
});

test('purges expired codes, nonces, sessions and unattached uploads on its own timer', async () => {
  const user = await signInByEmail(server);
  await uploadPhoto(user);
  await database.execute(sql`INSERT INTO apple_nonces VALUES ('nonce', now())`);
  const countRecords = async () => ({
    ...(await database.queryRow(sql`
      SELECT (SELECT count(*) FROM sign_in_codes) AS codes, (SELECT count(*) FROM apple_nonces) AS nonces,
             (SELECT count(*) FROM sessions) AS sessions, (SELECT count(*) FROM uploads) AS uploads`)),
    files: (await listStoredFiles(server.context.config.mediaDirectory)).length,
  });
  expect(await countRecords()).toEqual({
    codes: 1,
    nonces: 1,
    sessions: 1,
    uploads: 1,
    files: 2,
  });

  clock.advanceTime(91 * DAY_MS);
  server.app.jobRunner.startPolling();
  onTestFinished(server.app.jobRunner.stopPolling);

  await expect
    .poll(countRecords, {interval: 250})
    .toEqual({codes: 0, nonces: 0, sessions: 0, uploads: 0, files: 0});
});

import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildApp, type AppDependencies} from '../src/app';
import {loadConfig} from '../src/infrastructure/config';
import {createSmtpMailer} from '../src/infrastructure/mail';
import {createFixtures} from './fixtures';
import {findFreePort} from './freePort';
import {createHttpApi} from './httpApi';
import {startMailInbox} from './mailInbox';
import {createTestDatabase} from './testDatabase';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface TestServerOptions {
  /** Overrides configuration variables. */
  environment?: Record<string, string>;
  appleClient?: AppDependencies['appleClient'];
}

/** A running clock that can be moved. */
function createTestClock() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advanceTime: (durationMs: number) => void (offsetMs += durationMs),
    setTime: (time: string | Date) =>
      void (offsetMs = new Date(time).getTime() - Date.now()),
    resetTime: () => void (offsetMs = 0),
  };
}

/** Creates a temporary database, media directory and SMTP inbox, and the variables that name them. */
export async function createTestEnvironment(
  createDatabase = createTestDatabase,
) {
  const {databaseUrl, dropDatabase} = await createDatabase();
  const inbox = await startMailInbox({port: await findFreePort()});
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'samewhere-media-'));
  const port = await findFreePort();
  return {
    inbox,
    variables: {
      DATABASE_URL: databaseUrl,
      AUTH_SECRET: randomBytes(32).toString('hex'),
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      MEDIA_DIRECTORY: mediaDirectory,
      SUPPORT_EMAIL: 'support@samewhere.example',
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Samewhere <hello@samewhere.example>',
    },
    async removeEnvironment() {
      await Promise.all([
        dropDatabase(),
        inbox.stopInbox(),
        rm(mediaDirectory, {recursive: true}),
      ]);
    },
  };
}

/** Starts the real server in this process, on loopback. Logged errors also go to standard error. */
export async function startTestServer({
  environment,
  appleClient = null,
}: TestServerOptions = {}) {
  const testEnvironment = await createTestEnvironment();
  const config = loadConfig({...testEnvironment.variables, ...environment});
  const clock = createTestClock();
  const logLines: string[] = [];
  const app = await buildApp({
    config,
    appleClient,
    mailer: createSmtpMailer(config),
    getCurrentTime: clock.getCurrentTime,
    logDestination: {
      write(line) {
        logLines.push(line);
        if (line.startsWith('{"level":50')) {
          process.stderr.write(line);
        }
      },
    },
  });
  const url = await app.startServer();

  return {
    url,
    app,
    clock,
    logLines,
    context: app.context,
    database: app.context.database,
    inbox: testEnvironment.inbox,
    anonymousApi: createHttpApi(url),
    fixtures: createFixtures(app.context, url),
    async stopServer() {
      await app.stopServer();
      await testEnvironment.removeEnvironment();
    },
  };
}

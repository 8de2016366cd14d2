import {access, constants, mkdir} from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import {buildApp} from './app';
import {createAppleClient} from './infrastructure/apple';
import {ConfigError, loadConfig} from './infrastructure/config';
import {acquireInstanceLock} from './infrastructure/database/instanceLock';
import {migrateDatabase} from './infrastructure/database/migrate';
import {createSmtpMailer} from './infrastructure/mail';
import {startMetricsServer} from './infrastructure/metrics';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}

async function prepareMediaDirectory(directory: string) {
  await mkdir(directory, {recursive: true})
    .then(() => access(directory, constants.W_OK))
    .catch(({code}: NodeJS.ErrnoException) => {
      throw new ConfigError(
        `MEDIA_DIRECTORY: must be a writable directory (${code})`,
      );
    });
}

async function startServer() {
  const config = loadConfig(process.env);
  await prepareMediaDirectory(config.mediaDirectory);
  const releaseInstanceLock = await acquireInstanceLock(config, exitWithError);
  await migrateDatabase(config.databaseUrl);

  const app = await buildApp({
    config,
    mailer: createSmtpMailer(config),
    appleClient: config.apple && createAppleClient(config.apple),
  });
  const stopMetricsServer =
    config.metricsPort === null
      ? null
      : await startMetricsServer(app, config.metricsHost, config.metricsPort);

  closeWithGrace(
    {delay: SHUTDOWN_TIMEOUT_MS, logger: app.context.logger},
    async ({err, signal}) => {
      app.context.logger[err ? 'fatal' : 'info'](
        {err, signal},
        'shutting down',
      );
      await app.stopServer();
      await Promise.all([stopMetricsServer?.(), releaseInstanceLock()]);
    },
  );
  await app.startServer();
}

await startServer().catch(exitWithError);

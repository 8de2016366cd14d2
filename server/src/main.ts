import closeWithGrace from 'close-with-grace';
import {buildApp} from './app';
import {createAppleClient} from './infrastructure/apple';
import {ConfigError, loadConfig} from './infrastructure/config';
import {acquireInstanceLock} from './infrastructure/database/instanceLock';
import {migrateDatabase} from './infrastructure/database/migrate';
import {createSmtpMailer} from './infrastructure/mail';
import {startMetricsServer} from './infrastructure/metrics';

const SHUTDOWN_TIMEOUT_MS = 15_000;

function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}

async function startServer() {
  const config = loadConfig(process.env);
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
      await app.close();
      await Promise.all([stopMetricsServer?.(), releaseInstanceLock()]);
    },
  );
  await app.listen();
}

await startServer().catch(exitWithError);

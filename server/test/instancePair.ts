import {onTestFinished} from 'vitest';
import {startTcpProxy} from './tcpProxy';
import {startTestServer} from './testServer';

export const {REDIS_URL = ''} = process.env;

async function startInstance(environment?: Record<string, string>) {
  const redisProxy = await startTcpProxy(() => REDIS_URL);
  onTestFinished(redisProxy.stopProxy);
  const server = await startTestServer({
    environment: {...environment, REDIS_URL: redisProxy.url},
  });
  onTestFinished(server.stopServer);
  return {...server, redisProxy};
}

/** Starts two servers on one database for the current test. Each reaches Redis through a proxy of its own. */
export async function startInstancePair() {
  const first = await startInstance();
  const {databaseUrl, authSecret, mediaDirectory} = first.context.config;
  const second = await startInstance({
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: authSecret,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  return [first, second] as const;
}

import {randomBytes} from 'node:crypto';
import type {Session} from '@samewhere/contract';
import sql, {raw} from 'sql-template-tag';
import {generateEmail} from './fixtures';
import {createHttpApi} from './httpApi';
import type {TestServer} from './testServer';
import {connectTestSocket} from './testSocket';

export const generatePublicKey = () => randomBytes(32).toString('base64');
export const getIncorrectCode = (code: string) =>
  code === '482917' ? '482918' : '482917';

export function createSessionClient(server: TestServer, session: Session) {
  return {
    ...session,
    api: createHttpApi(server.url, () => session.accessToken),
    connectSocket: () => connectTestSocket(server.url, session.accessToken),
  };
}

export async function requestSignInCode(server: TestServer, email: string) {
  await server.anonymousApi.requestEmailCode({body: {email}});
  return server.inbox.getLatestSignInCode(email);
}

/** Signs in through the public routes and SMTP. */
export async function signInByEmail(
  server: TestServer,
  email = generateEmail(),
) {
  const code = await requestSignInCode(server, email);
  return {
    email,
    ...createSessionClient(
      server,
      await server.anonymousApi.verifyEmailCode({body: {email, code}}),
    ),
  };
}

/** Returns the names of the tables that have `text` anywhere in a row. */
export async function findTablesContaining(
  {database}: TestServer,
  text: string,
) {
  const tables = await database.queryRows<{name: string}>(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const rowCounts = await Promise.all(
    tables.map(({name}) =>
      database.execute(
        sql`SELECT FROM ${raw(name)} entry WHERE strpos(entry::text, ${text}) > 0`,
      ),
    ),
  );
  return tables
    .filter((_table, index) => rowCounts[index])
    .map(({name}) => name);
}

import {randomBytes, randomUUID} from 'node:crypto';
import type {Conversation} from '@samewhere/contract';
import sql from 'sql-template-tag';
import {generatePublicKey} from './accountFixtures';
import type {Fixtures, TestUser} from './fixtures';
import type {TestServer} from './testServer';

export async function registerRandomKey(user: TestUser) {
  const publicKey = generatePublicKey();
  await user.api.registerPublicKey({body: {publicKey}});
  return publicKey;
}

/** Creates two users who attend one event and have registered public keys. */
export async function createKeyedPair(
  fixtures: Fixtures,
  options?: Parameters<Fixtures['createUser']>[0],
) {
  const [sender, recipient, event] = await Promise.all([
    fixtures.createUser(options),
    fixtures.createUser(options),
    fixtures.createApprovedEvent(),
  ]);
  await fixtures.joinEvent([sender, recipient], event.id);
  await Promise.all([sender, recipient].map(registerRandomKey));
  return {sender, recipient, event};
}

export function startConversation(user: TestUser, {userId}: TestUser) {
  return user.api.createConversation({body: {userId}});
}

/** A client that uses only the public socket events, with random bytes as ciphertext. */
export async function connectRelayClient(user: TestUser, serverUrl?: string) {
  const connection = await user.connectSocket(serverUrl);
  const client = {
    ...connection,
    /** The answer to each `dm:deliver`; undefined sends none. */
    receipt: {ok: true, unreadCount: 1} as unknown,
    /** Resolves to `ok` or to the error code. */
    async sendCiphertext(
      {id, peer}: Conversation,
      overrides = {},
    ): Promise<string> {
      const acknowledgement = await connection.socket.emitWithAck('dm:send', {
        conversationId: id,
        messageId: randomUUID(),
        recipientPublicKey: peer.publicKey,
        ciphertext: randomBytes(200).toString('base64'),
        ...overrides,
      });
      return acknowledgement.ok ? 'ok' : acknowledgement.code;
    },
    listOnlineUserIds: async () =>
      (await connection.sendEvent('presence:list', {})).userIds,
  };
  connection.socket.on('dm:deliver', (_envelope, acknowledge) => {
    if (client.receipt !== undefined) {
      acknowledge(client.receipt);
    }
  });
  return client;
}

/** Returns every row of every table, and the server's log, as one text. */
export async function dumpServerRecords({database, logLines}: TestServer) {
  const tables = await database.queryRows<{content: string}>(sql`
    SELECT query_to_xml(format('SELECT stored::text FROM %I.%I stored', schemaname, tablename), false, false, '')::text AS content
      FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  return [...tables.map(table => table.content), ...logLines].join('\n');
}

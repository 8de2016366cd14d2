import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import net from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {
  connectRelayClient,
  createKeyedPair,
  startConversation,
} from '../../../test/conversationFixtures';
import {startTestServer} from '../../../test/testServer';

const {REDIS_URL} = process.env;

/** Forwards to Redis, records the commands, and can cut every connection. */
async function startRedisProxy() {
  const url = new URL(REDIS_URL);
  const target = {host: url.hostname, port: Number(url.port || 6379)};
  const sockets = [];
  let traffic = '';
  const proxy = net.createServer(client => {
    const upstream = net.connect(target);
    sockets.push(
      client.on('error', () => {}),
      upstream.on('error', () => {}),
    );
    client.on('data', chunk => (traffic += chunk.toString('latin1')));
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    listCommandNames: () =>
      new Set(
        Array.from(traffic.matchAll(/\*\d+\r\n\$\d+\r\n(\w+)/g), match =>
          match[1].toLowerCase(),
        ),
      ),
    close() {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

test.runIf(REDIS_URL)(
  'relays across instances through pub/sub only, and within one while Redis is down',
  async () => {
    const proxy = await startRedisProxy();
    onTestFinished(proxy.close);
    const first = await startTestServer({environment: {REDIS_URL: proxy.url}});
    onTestFinished(first.close);
    const {databaseUrl, authSecret} = first.context.config;
    const second = await startTestServer({
      environment: {
        REDIS_URL: proxy.url,
        DATABASE_URL: databaseUrl,
        AUTH_SECRET: authSecret,
      },
    });
    onTestFinished(second.close);
    const {sender, recipient} = await createKeyedPair(first.fixtures);
    const conversation = await startConversation(sender, recipient);
    const senderClient = await connectRelayClient(sender);
    expect(await senderClient.sendCiphertext(conversation)).toBe(
      'recipient_offline',
    );

    const recipientClient = await connectRelayClient(recipient, second.url);
    await senderClient.waitForEvent('presence:online');
    const ciphertext = randomBytes(9000).toString('base64');
    expect(await senderClient.sendCiphertext(conversation, {ciphertext})).toBe(
      'ok',
    );
    expect(recipientClient.listPayloads('dm:deliver')).toMatchObject([
      {ciphertext},
    ]);
    expect(
      await recipientClient.sendCiphertext(
        await startConversation(recipient, sender),
      ),
    ).toBe('ok');
    expect(await senderClient.listOnlineUserIds()).toEqual([recipient.userId]);
    expect(proxy.listCommandNames()).toContain('publish');
    expect([
      'auth',
      'client',
      'hello',
      'info',
      'ping',
      'psubscribe',
      'publish',
      'pubsub',
      'select',
      'subscribe',
    ]).toEqual(expect.arrayContaining([...proxy.listCommandNames()]));

    proxy.close();
    expect(await senderClient.sendCiphertext(conversation)).toBe(
      'recipient_offline',
    );
    await connectRelayClient(recipient, first.url);
    expect(await senderClient.sendCiphertext(conversation)).toBe('ok');
  },
);

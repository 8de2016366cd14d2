import {describe, expect, test} from 'vitest';
import {connectChatMember} from '../../../test/chatFixtures';
import {
  connectRelayClient,
  createKeyedPair,
  startConversation,
} from '../../../test/conversationFixtures';
import {REDIS_URL, startInstancePair} from '../../../test/instancePair';
import {createTestTribe} from '../../../test/tribeFixtures';

/** The owner's socket and all HTTP requests use the first instance; the members' sockets use the second. */
async function startSplitTribe() {
  const [first, second] = await startInstancePair();
  const [owner, ...members] = await first.fixtures.createUsers(3);
  const {id: tribeId} = await createTestTribe(owner, {members});
  return {
    first,
    second,
    tribeId,
    owner: await connectChatMember(owner, tribeId),
    members: await Promise.all(
      members.map(member => connectChatMember(member, tribeId, second.url)),
    ),
  };
}

function expectDisconnection({socket}) {
  return expect.poll(() => socket.connected).toBe(false);
}

describe.runIf(REDIS_URL)('across two instances', () => {
  test('gives concurrent messages one order, and counts each once in the digests', async () => {
    const {
      owner,
      members: [sender, reader],
    } = await startSplitTribe();
    const texts = Array.from({length: 12}, (_, index) => `Message ${index}`);

    await Promise.all(
      [owner, sender].map(async member => {
        for (const text of texts) {
          await member.sendMessage(text);
        }
      }),
    );

    const history = await reader.listHistory();
    for (const member of [owner, sender, reader]) {
      await expect.poll(member.listLiveMessages).toHaveLength(24);
      const messages = member.listLiveMessages();
      for (const {userId} of [owner, sender]) {
        expect(
          messages
            .filter(({senderId}) => senderId === userId)
            .map(({text}) => text),
        ).toEqual(texts);
      }
      expect(
        messages.sort((left, right) => left.sequence - right.sequence),
      ).toEqual(history);
    }
    await expect
      .poll(() =>
        reader.socket
          .listPayloads('tribe:digest')
          .flatMap(digest => digest.newSequences)
          .sort((left, right) => left - right),
      )
      .toEqual(history.map(message => message.sequence));
  });

  test('reports presence, and ends presence and private messages with a block', async () => {
    const [first, second] = await startInstancePair();
    const {sender, recipient} = await createKeyedPair(first.fixtures);
    const conversation = await startConversation(sender, recipient);
    await recipient.api.createConnection({
      body: {userId: sender.userId, mode: 'social'},
    });
    const senderClient = await connectRelayClient(sender, second.url);

    const recipientClient = await connectRelayClient(recipient);
    expect(await senderClient.waitForEvent('presence:online')).toEqual({
      userId: recipient.userId,
    });
    recipientClient.socket.disconnect();
    await senderClient.waitForEvent('presence:offline');
    await connectRelayClient(recipient);
    expect(await senderClient.listOnlineUserIds()).toEqual([recipient.userId]);

    await recipient.api.blockUser({params: {userId: sender.userId}});
    await senderClient.waitForEvent('visibility:change');
    expect(await senderClient.listOnlineUserIds()).toEqual([]);
    expect(await senderClient.sendCiphertext(conversation)).toBe('forbidden');
  });

  test('evicts a banned member and disconnects a suspended one', async () => {
    const {
      first,
      second,
      tribeId,
      owner,
      members: [bannedMember, member],
    } = await startSplitTribe();

    await owner.api.banTribeMember({
      params: {tribeId},
      body: {target: {userId: bannedMember.userId}, reason: 'Spam'},
    });
    await member.waitForMessage(await owner.sendMessage('Members only'));
    await member.socket.waitForEvent('tribe:digest');
    await expect(bannedMember.sendMessage('Hello')).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(JSON.stringify(bannedMember.socket.receivedEvents)).not.toContain(
      'Members only',
    );

    const admin = await first.fixtures.getAdmin();
    await admin.api.suspendUser({
      params: {userId: member.userId},
      body: {reason: 'Harassment'},
    });
    expect(await member.socket.waitForEvent('session:end')).toMatchObject({
      code: 'suspended',
      reason: 'Harassment',
    });
    await expectDisconnection(member.socket);
    await expect(member.connectSocket(second.url)).rejects.toMatchObject({
      code: 'suspended',
    });
  });

  test.each(['first', 'second'])(
    'applies a ban that was lost while the %s instance had no Redis, once Redis is back',
    async instanceName => {
      const setup = await startSplitTribe();
      const {
        second,
        tribeId,
        owner,
        members: [bannedMember, member],
      } = setup;
      const {redisProxy, app} = setup[instanceName];

      const restoreRedis = redisProxy.interruptConnections();
      await expect.poll(app.redisLink.isConnected).toBe(false);
      await owner.api.removeTribeMember({
        params: {tribeId, userId: bannedMember.userId},
      });
      restoreRedis();

      for (const {socket} of [bannedMember, member, owner]) {
        await expectDisconnection(socket);
      }
      await expect(
        connectChatMember(bannedMember, tribeId, second.url),
      ).rejects.toMatchObject({code: 'forbidden'});
      const reader = await connectChatMember(member, tribeId, second.url);
      const sender = await connectChatMember(owner, tribeId);
      await reader.waitForMessage(await sender.sendMessage('Back again'));
    },
  );

  test('replaces Redis connections that stop answering without closing', async () => {
    const {
      second,
      tribeId,
      owner,
      members: [member],
    } = await startSplitTribe();

    second.redisProxy.stallResponses();

    await expectDisconnection(member.socket);
    await expectDisconnection(owner.socket);
    const reader = await connectChatMember(member, tribeId, second.url);
    const sender = await connectChatMember(owner, tribeId);
    await sender.sendMessage('Back again');
    await expect
      .poll(reader.listLiveMessages)
      .toMatchObject([{text: 'Back again'}]);
  });
});

import {expect, test} from 'vitest';
import {
  connectRelayClient,
  createKeyedPair,
  startConversation,
} from '../../../test/conversationFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();

async function createRequest() {
  const {sender, recipient} = await createKeyedPair(server.fixtures);
  const conversation = await startConversation(sender, recipient);
  const senderClient = await connectRelayClient(sender);
  const countSockets = () => server.context.realtime.io.sockets.sockets.size;
  return {
    sender,
    recipient,
    senderClient,
    sendMessage: () => senderClient.sendCiphertext(conversation),
    answerRequest: status =>
      recipient.api.answerConnection({
        params: {connectionId: conversation.connection.id},
        body: {status},
      }),
    /** Connects and disconnects the recipient, and returns what the sender learned from it. */
    async observeRecipientVisit() {
      // Events of earlier connections precede this acknowledgement.
      await server.app.socketRouter.waitUntilIdle();
      await senderClient.listOnlineUserIds();
      senderClient.receivedEvents.length = 0;
      const socketCount = countSockets();
      const {socket} = await connectRelayClient(recipient);
      await server.app.socketRouter.waitUntilIdle();
      const isListed = (await senderClient.listOnlineUserIds()).includes(
        recipient.userId,
      );
      socket.close();
      await expect.poll(countSockets).toBe(socketCount);
      await server.app.socketRouter.waitUntilIdle();
      expect(await senderClient.listOnlineUserIds()).toEqual([]);
      const eventNames = senderClient.receivedEvents
        .map(({name}) => name)
        .filter(name => name.startsWith('presence:'));
      return {isListed, eventNames};
    },
  };
}

const NO_PRESENCE = {isListed: false, eventNames: []};

test('sends presence to the peer of an accepted conversation', async () => {
  const {answerRequest, observeRecipientVisit} = await createRequest();
  await answerRequest('accepted');

  expect(await observeRecipientVisit()).toEqual({
    isListed: true,
    eventNames: ['presence:online', 'presence:offline'],
  });
});

test('sends a requester presence:online only while the first message is undelivered', async () => {
  const {recipient, sendMessage, observeRecipientVisit} = await createRequest();
  expect(await observeRecipientVisit()).toEqual(NO_PRESENCE);

  await sendMessage();
  expect(await observeRecipientVisit()).toEqual({
    isListed: false,
    eventNames: ['presence:online'],
  });

  const recipientClient = await connectRelayClient(recipient);
  expect(await sendMessage()).toBe('ok');
  recipientClient.receipt = null;
  expect(await sendMessage()).toBe('recipient_offline');
  expect(await observeRecipientVisit()).toEqual(NO_PRESENCE);
});

test('sends no presence to a declined requester', async () => {
  const {sendMessage, answerRequest, observeRecipientVisit} =
    await createRequest();
  await sendMessage();
  await answerRequest('declined');

  expect(await observeRecipientVisit()).toEqual(NO_PRESENCE);
});

test('sends no presence across a block', async () => {
  const {sender, recipient, answerRequest, observeRecipientVisit} =
    await createRequest();
  await answerRequest('accepted');
  await recipient.api.blockUser({params: {userId: sender.userId}});

  expect(await observeRecipientVisit()).toEqual(NO_PRESENCE);
});

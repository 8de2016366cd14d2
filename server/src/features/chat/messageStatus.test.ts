import {expect, test} from 'vitest';
import {createChatTribe, readChatAsText} from '../../../test/chatFixtures';
import {uploadPhoto} from '../../../test/mediaFiles';
import {fetchStatusCode} from '../../../test/requests';
import {reportMessage} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const {fixtures} = await startSuiteServer();
async function createChatWithImage(text) {
  const {
    tribeId,
    members: [owner, author, ...readers],
  } = await createChatTribe(fixtures, ['Ines', 'Ivo', 'Lena', 'Noor', 'Tomas']);
  const upload = await uploadPhoto(author);
  const message = await author.sendMessage(text, {imageId: upload.id});
  const reference = {tribeId, messageId: message.id};
  const reviewMessage = decision =>
    owner.api.reviewTribeMessage({params: reference, body: {decision}});
  return {
    tribeId,
    owner,
    author,
    readers,
    reader: readers[0],
    upload,
    message,
    reference,
    reviewMessage,
  };
}

test('withholds a removed message from history, quotes, the preview, the pin and its image URL', async () => {
  const {tribeId, owner, reader, message, reference} =
    await createChatWithImage('Secret text');
  await owner.socket.sendEvent('tribe:pin', reference);
  await reader.sendMessage('A reply', {replyToId: message.id});

  await owner.removeMessage(message);

  expect(await reader.socket.waitForEvent('tribe:remove')).toMatchObject({
    ...reference,
    revision: 3,
    message: {status: 'removed', removedBy: 'moderator', text: ''},
  });
  await reader.socket.waitForEvent('tribe:pin', pin => pin.messageId === null);
  expect(await readChatAsText(reader, reference)).not.toMatch(
    /Secret text|media/,
  );
  expect(await reader.api.getTribe({params: {tribeId}})).toMatchObject({
    pinnedMessageId: null,
  });
  expect(await fetchStatusCode(message.image.url)).toBe(404);
});

test("lets an author delete their message repeatedly, and refuses another member and another tribe's owner", async () => {
  const {author, reader, message} = await createChatWithImage('Wrong chat');
  const {
    members: [otherOwner],
  } = await createChatTribe(fixtures, ['Mira']);

  await expect(reader.removeMessage(message)).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(otherOwner.removeMessage(message)).rejects.toMatchObject({
    code: 'not_found',
  });
  await Promise.all([
    author.removeMessage(message),
    author.removeMessage(message),
  ]);

  expect(await reader.listHistory()).toMatchObject([
    {status: 'removed', removedBy: 'author', revision: 2},
  ]);
  expect(await reader.getListItem()).toMatchObject({lastMessage: null});
});

test('serves an image until its author has deleted the last message that uses it', async () => {
  const {author, upload, message} = await createChatWithImage('First');
  const secondMessage = await author.sendMessage('Second', {
    imageId: upload.id,
  });

  await author.removeMessage(message);
  expect(await fetchStatusCode(upload.url)).toBe(200);

  await author.removeMessage(secondMessage);
  expect(await fetchStatusCode(upload.url)).toBe(404);
});

test('shows a held message only to its author, also after it is removed', async () => {
  const {owner, author, reader, upload, message, reference, reviewMessage} =
    await createChatWithImage('Secret https://example.com');

  await author.waitForMessage(message);
  expect(await author.listHistory()).toMatchObject([
    {status: 'held', holdReason: 'link'},
  ]);
  expect(await fetchStatusCode(message.image.url)).toBe(200);
  expect(await fetchStatusCode(upload.url)).toBe(404);
  expect(await readChatAsText(reader, reference)).not.toContain('Secret');
  await expect(
    reader.sendMessage('Quote', {replyToId: message.id}),
  ).rejects.toMatchObject({code: 'message_unavailable'});
  await expect(
    owner.socket.sendEvent('tribe:pin', reference),
  ).rejects.toMatchObject({code: 'message_unavailable'});

  await reviewMessage('remove');

  await author.socket.waitForEvent('tribe:remove');
  const laterMessage = await owner.sendMessage('Later');
  await reader.waitForMessage(laterMessage);
  expect(await reader.listHistory()).toEqual([laterMessage]);
  expect(JSON.stringify(reader.socket.receivedEvents)).not.toContain(
    message.id,
  );
});

test('publishes an approved message as new and unread, after those sent while it was held', async () => {
  const {tribeId, owner, reader, message, reviewMessage} =
    await createChatWithImage('Map: https://example.com');
  const laterMessage = await owner.sendMessage('Later');
  await reader.socket.sendEvent('tribe:read', {
    tribeId,
    messageId: laterMessage.id,
  });

  await reviewMessage('approve');

  await reader.waitForMessage(message);
  const history = await reader.listHistory();
  expect(history.map(({id}) => id)).toEqual([laterMessage.id, message.id]);
  expect(history[1]).not.toHaveProperty('holdReason');
  expect(await fetchStatusCode(history[1].image.url)).toBe(200);
  expect(await reader.getListItem()).toMatchObject({unreadCount: 1});
});

test('withholds an auto-hidden message from everyone until it is restored in its position', async () => {
  const {author, readers, reader, message, reference, reviewMessage} =
    await createChatWithImage('Secret text');

  await reportMessage(readers, message.id);

  expect(await author.socket.waitForEvent('tribe:remove')).toMatchObject({
    message: {status: 'hidden', text: ''},
  });
  expect(await readChatAsText(author, reference)).not.toMatch(
    /Secret text|media/,
  );
  expect(await fetchStatusCode(message.image.url)).toBe(404);

  await reviewMessage('keep');

  await expect
    .poll(() => reader.listLiveMessages().at(-1))
    .toMatchObject({text: 'Secret text', sequence: 1, revision: 3});
  expect(await fetchStatusCode(message.image.url)).toBe(200);
});

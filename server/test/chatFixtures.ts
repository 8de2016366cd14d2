import {randomUUID} from 'node:crypto';
import type {
  ApiError,
  ClientEventInput,
  MessageReference,
  TribeMessage,
} from '@samewhere/contract';
import {FLOOD_LIMIT} from '../src/features/chat/sending/rateRules';
import type {Fixtures, TestUser} from './fixtures';
import {listAllItems} from './requests';
import {createTestTribe} from './tribeFixtures';

export type ChatMember = Awaited<ReturnType<typeof connectChatMember>>;
type MessageFields = Partial<ClientEventInput<'tribe:message'>>;

/** Opens the tribe's chat on a new socket of `user`, who must be a member. */
export async function connectChatMember(
  user: TestUser,
  tribeId: string,
  serverUrl?: string,
) {
  const socket = await user.connectSocket(serverUrl);
  await socket.sendEvent('tribe:join', {tribeId});
  return {
    ...user,
    socket,
    async sendMessage(text: string, fields: MessageFields = {}) {
      const {message} = await socket.sendEvent('tribe:message', {
        tribeId,
        clientMessageId: randomUUID(),
        text,
        ...fields,
      });
      return message;
    },
    removeMessage: ({id: messageId}: TribeMessage) =>
      socket.sendEvent('tribe:remove', {tribeId, messageId}),
    /** Live events keep their order, so everything that was broadcast before `message` has arrived too. */
    waitForMessage: ({id}: TribeMessage) =>
      socket.waitForEvent('tribe:message', ({messages}) =>
        messages.some(message => message.id === id),
      ),
    listLiveMessages: () =>
      socket.listPayloads('tribe:message').flatMap(({messages}) => messages),
    /** The whole history, oldest first. */
    async listHistory() {
      const messages = await listAllItems(cursor =>
        user.api.listTribeMessages({
          params: {tribeId},
          query: {cursor, limit: 100},
        }),
      );
      return messages.reverse();
    },
    async getListItem() {
      const {items} = await user.api.listTribes();
      return items.find(tribe => tribe.id === tribeId);
    },
  };
}

/** Creates an open tribe with one connected member per name. The first is its owner. */
export async function createChatTribe<
  const Names extends readonly [string, ...string[]],
>(
  fixtures: Fixtures,
  [ownerName, ...memberNames]: Names,
  name = 'Sunrise Ridge Hike',
) {
  const owner = await fixtures.createUser({displayName: ownerName});
  const {id: tribeId} = await createTestTribe(owner, {name});
  const members = await Promise.all([
    connectChatMember(owner, tribeId),
    ...memberNames.map(async displayName => {
      const user = await fixtures.createUser({displayName});
      await user.api.joinTribe({params: {tribeId}, body: {}});
      return connectChatMember(user, tribeId);
    }),
  ]);
  return {tribeId, members: members as {[Index in keyof Names]: ChatMember}};
}

/** Posts "Message `firstNumber`" and onwards in order, from as many new members as the flood rule requires. */
export async function postNumberedMessages(
  fixtures: Fixtures,
  tribeId: string,
  messageCount: number,
  firstNumber = 1,
) {
  const messages: TribeMessage[] = [];
  while (messages.length < messageCount) {
    const user = await fixtures.createUser();
    await user.api.joinTribe({params: {tribeId}, body: {}});
    const member = await connectChatMember(user, tribeId);
    const length = Math.min(
      FLOOD_LIMIT.capacity,
      messageCount - messages.length,
    );
    const sends = Array.from({length}, (_, index) =>
      member.sendMessage(`Message ${firstNumber + messages.length + index}`),
    );
    messages.push(...(await Promise.all(sends)));
    member.socket.socket.disconnect();
  }
  return messages;
}

/** Serializes every route through which `member` could read the referenced message. */
export async function readChatAsText(
  {api}: ChatMember,
  params: MessageReference,
) {
  const getErrorCode = (error: ApiError) => error.code;
  return JSON.stringify(
    await Promise.all([
      api.listTribes(),
      api.getTribe({params}),
      api.listTribeMessages({params}),
      api.listTribeChanges({params}),
      api.getTribeMessage({params}).catch(getErrorCode),
      api.listMessageReactors({params}).catch(getErrorCode),
    ]),
  );
}

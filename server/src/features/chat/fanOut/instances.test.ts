import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  connectChatMember,
  createChatTribe,
} from '../../../../test/chatFixtures';
import {REDIS_URL, startInstancePair} from '../../../../test/instancePair';

test.runIf(REDIS_URL)(
  'delivers once, filters blocks and evicts a removed member across two instances',
  async () => {
    const [first, second] = await startInstancePair();
    const {tribeId, members} = await createChatTribe(first.fixtures, [
      'Ines',
      'Mira',
      'Ivo',
    ]);
    const [ines, mira, ivo] = members;
    const [remoteInes, remoteMira, remoteIvo] = await Promise.all(
      members.map(member => connectChatMember(member, tribeId, second.url)),
    );
    await mira.api.blockUser({params: {userId: ivo.userId}});

    const attempts = await Promise.all(
      Array.from({length: 10}, (_, index) => {
        const fields = {clientMessageId: randomUUID()};
        return Promise.all(
          [ivo, remoteIvo].map(member =>
            member.sendMessage(`Blocked ${index}`, fields),
          ),
        );
      }),
    );
    const history = await ines.listHistory();
    expect(attempts).toEqual(history.map(message => [message, message]));
    for (const member of [ines, remoteInes]) {
      await expect.poll(member.listLiveMessages).toHaveLength(10);
    }

    await ines.api.removeTribeMember({params: {tribeId, userId: ivo.userId}});
    const message = await ines.sendMessage('Members only');

    await remoteMira.waitForMessage(message);
    await remoteMira.socket.waitForEvent(
      'tribe:digest',
      ({lastMessage}) => lastMessage?.id === message.id,
    );
    await expect(remoteIvo.sendMessage('Hello')).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(JSON.stringify(remoteMira.socket.receivedEvents)).not.toContain(
      'Blocked',
    );
    expect(JSON.stringify(remoteIvo.socket.receivedEvents)).not.toContain(
      'Members only',
    );
  },
);

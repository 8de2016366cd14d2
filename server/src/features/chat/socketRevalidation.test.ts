import {describe, expect, test} from 'vitest';
import {signInByEmail} from '../../../test/accountFixtures';
import {connectChatMember} from '../../../test/chatFixtures';
import {PROFILE_INPUT} from '../../../test/fixtures';
import {REDIS_URL, startInstancePair} from '../../../test/instancePair';
import {getOutcome} from '../../../test/requests';
import {suspendUser} from '../../../test/safetyFixtures';
import {createTestTribe} from '../../../test/tribeFixtures';
import {REVALIDATION_INTERVAL_MS} from './socketRevalidation';

describe.runIf(REDIS_URL)('while Redis is unreachable', () => {
  test.each([
    ["the sockets' instance", 1, 0],
    ['only the other instance', 0, REVALIDATION_INTERVAL_MS],
  ])(
    'for %s, stops broadcasts after a ban, suspension, deletion and sign-out',
    async (_description, instanceIndex, elapsedMs) => {
      const instances = await startInstancePair();
      const [first, second] = instances;
      const [owner, banned, suspended, deleted] =
        await first.fixtures.createUsers(4);
      const signedOut = await signInByEmail(second);
      await signedOut.api.saveProfile({body: PROFILE_INPUT});
      const users = [banned, suspended, deleted, signedOut];
      const {id: tribeId} = await createTestTribe(owner, {members: users});
      const openChat = user => connectChatMember(user, tribeId, second.url);
      const [sender, ...readers] = await Promise.all(
        [owner, ...users].map(openChat),
      );
      const {redisProxy, app} = instances[instanceIndex];
      redisProxy.interruptConnections();
      await expect.poll(app.redisLink.isConnected).toBe(false);

      await owner.api.removeTribeMember({
        params: {tribeId, userId: banned.userId},
      });
      await suspendUser(await first.fixtures.getAdmin(), suspended);
      await deleted.api.deleteAccount();
      await first.anonymousApi.signOut({
        body: {refreshToken: signedOut.refreshToken},
      });
      second.clock.advanceTime(elapsedMs);

      await expect
        .poll(() => readers.map(({socket}) => socket.socket.connected))
        .toEqual([false, false, false, false]);
      await sender.waitForMessage(await sender.sendMessage('Members only'));
      expect(readers.flatMap(reader => reader.listLiveMessages())).toEqual([]);
      expect(await Promise.all(users.map(openChat).map(getOutcome))).toEqual([
        'forbidden',
        'suspended',
        'unauthenticated',
        'unauthenticated',
      ]);
    },
  );
});

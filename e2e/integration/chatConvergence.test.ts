import {ApiError} from '@samewhere/contract';
import {RESYNC_INTERVAL_MS} from '@samewhere/mobile/src/features/chat/sync/synchronizer';
import {NetworkError} from '@samewhere/mobile/src/services/api/NetworkError';
import {createChatTribe} from '@samewhere/server/test/chatFixtures';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {WAIT_TIMEOUT_MS} from '@samewhere/server/test/waitTimeout';
import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {startChatDevice} from './chatDevice';

const server = await startSuiteServer();
const MEMBER_NAMES = ['Ines', 'Tomas', 'Lena', 'Ivo'] as const;
const SEED = Number(process.env.SEED ?? 20270107);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 20);

/** Each receives the acting device, another user, one of the device's messages and a small number. */
const OPERATIONS = {
  send: ({sendText, message}) =>
    sendText('Hello', {
      replyToId: message?.status === 'visible' ? message.id : undefined,
    }),
  sendMention: ({sendText, otherUser: {userId, displayName: name}}) =>
    sendText(`@${name}`, {mentions: [{userId, name}]}),
  sendHeld: ({sendText}) => sendText('I will kill you'),
  remove: ({device, message}) =>
    message && device.session.removeMessage(message.id),
  pin: ({owner, message}) => owner.session.pinMessage(message?.id ?? null),
  sendPoll: ({sendText}) =>
    sendText('Where?', {pollOptions: ['Station', 'Trailhead']}),
  vote({device, number}) {
    const poll = device.listMessages().findLast(({pollOptions}) => pollOptions);
    return (
      poll &&
      device.session.sendResponse({
        messageId: poll.id,
        optionIndex: [0, 1, null][number % 3],
      })
    );
  },
  react: ({device, message, number}) =>
    message &&
    device.session.sendResponse({
      messageId: message.id,
      emoji: ['👍', '🙌'][number % 2],
      isActive: number < 7,
    }),
  report: ({devices, message}) =>
    message &&
    Promise.allSettled(
      devices.map(({user}) =>
        user.api.createReport({
          body: {
            targetType: 'tribe_message',
            targetId: message.id,
            reason: 'spam',
          },
        }),
      ),
    ),
  async review({
    owner: {
      user: {api},
    },
    tribeId,
    number,
  }) {
    for (const [kind, acceptance] of [
      ['held', 'approve'],
      ['reported', 'keep'],
    ]) {
      const {
        items: [item],
      } = await api.listReviewQueue({params: {tribeId}, query: {kind}});
      if (item) {
        await api.reviewTribeMessage({
          params: {tribeId, messageId: item.messageId},
          body: {decision: number < 7 ? acceptance : 'remove'},
        });
      }
    }
  },
  block: ({device, otherUser: {userId}}) =>
    device.user.api.blockUser({params: {userId}}),
  unblock: ({device, otherUser: {userId}}) =>
    device.user.api.unblockUser({params: {userId}}),
  dropAcknowledgements: ({device, number}) =>
    void (device.faults.droppedAcknowledgementCount = 1 + (number % 3)),
  dropEvents: ({device, number}) =>
    void (device.faults.droppedEventCount = 1 + (number % 4)),
  disconnect: ({device}) => device.setOffline(true),
  reconnect: ({devices}) => devices.forEach(device => device.setOffline(false)),
  restart: ({device}) => device.restartApp(),
  advanceClock: ({device}) => device.clock.advanceTime(5000),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    'send',
    'send',
    'send',
    'react',
    'reconnect',
  ),
  deviceIndex: fc.nat(MEMBER_NAMES.length - 1),
  number: fc.nat(9),
  /** The other steps race with those that follow them. */
  isAwaited: fc.boolean(),
});

/** A random step may be refused or meet an injected fault, but must never cause a server error. */
function rethrowUnexpectedError(error) {
  if (!(
    error instanceof NetworkError ||
    (error instanceof ApiError && error.statusCode < 500)
  )) {
    throw error;
  }
}

async function runSteps(steps, tribeId, devices) {
  const sentMessages = devices.map(() => []);
  const results = [];
  for (const [
    stepIndex,
    {name, deviceIndex, number, isAwaited},
  ] of steps.entries()) {
    const device = devices[deviceIndex];
    const messages = device.listMessages();
    const result = Promise.resolve(
      OPERATIONS[name]({
        tribeId,
        devices,
        device,
        number,
        owner: devices[0],
        otherUser:
          devices[(deviceIndex + 1 + (number % 3)) % devices.length].user,
        message: messages.at(-1 - (number % messages.length)),
        sendText(prefix, fields) {
          const text = `${prefix} ${stepIndex}`;
          sentMessages[deviceIndex].push({
            text,
            id: device.client.outbox.enqueueMessage(tribeId, {text, ...fields}),
          });
        },
      }),
    ).catch(rethrowUnexpectedError);
    results.push(result);
    if (isAwaited) {
      await Promise.all([result, server.anonymousApi.checkHealth()]);
    }
  }
  await Promise.all(results);
  return sentMessages;
}

async function assertConverged(device, tribeId) {
  const {api, listHistory} = device.user;
  const [history, {pinnedMessageId}] = await Promise.all([
    listHistory(),
    api.listTribeChanges({params: {tribeId}}),
  ]);
  expect(device.listMessages()).toEqual(history);
  expect(device.session.store.getState()).toMatchObject({
    pinnedMessageId,
    pendingResponses: [],
    syncError: null,
  });
}

/** Approval moves a held message to the end, so only the others must keep their order. */
function assertSentOnceInOrder(device, sentMessages) {
  const storedIds = device
    .listMessages()
    .filter(({senderId}) => senderId === device.user.userId)
    .map(({id}) => id);
  const orderedIds = sentMessages
    .filter(({text}) => !text.includes('kill'))
    .map(({id}) => id);
  expect(storedIds.toSorted()).toEqual(sentMessages.map(({id}) => id).sort());
  expect(storedIds.filter(id => orderedIds.includes(id))).toEqual(orderedIds);
}

test(
  "every client ends with the server's view for its user after random actions and faults",
  {timeout: RUN_COUNT * WAIT_TIMEOUT_MS},
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 40, maxLength: 100}),
      async steps => {
        const {tribeId, members} = await createChatTribe(
          server.fixtures,
          MEMBER_NAMES,
        );
        members.forEach(({socket}) => socket.socket.disconnect());
        const devices = await Promise.all(
          members.map(member => startChatDevice(server.url, member, tribeId)),
        );
        try {
          const sentMessages = await runSteps(steps, tribeId, devices);

          for (const device of devices) {
            Object.assign(device.faults, {
              droppedAcknowledgementCount: 0,
              droppedEventCount: 0,
            });
            device.setOffline(false);
          }
          await vi.waitFor(
            async () => {
              devices.forEach(({clock}) =>
                clock.advanceTime(RESYNC_INTERVAL_MS),
              );
              expect(
                devices.flatMap(device => device.listOutboxEntries()),
              ).toEqual([]);
              await Promise.all(
                devices.map(device => assertConverged(device, tribeId)),
              );
            },
            // A shorter interval would reach the request limit before the timeout.
            {timeout: WAIT_TIMEOUT_MS, interval: 200},
          );
          devices.forEach((device, index) =>
            assertSentOnceInOrder(device, sentMessages[index]),
          );
        } finally {
          devices.forEach(device => device.stopDevice());
        }
      },
    );

    // Steps race, so a shrunk case would not reproduce reliably.
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
);

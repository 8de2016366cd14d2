import {connectChatMember, type ChatMember} from '../chatFixtures';
import {connectRelayClient} from '../conversationFixtures';
import type {TestUser} from '../fixtures';
import {suspendUser} from '../safetyFixtures';
import type {TestSocket} from '../testSocket';
import type {LeakScenario} from './leakScenario';
import {
  createOperationSender,
  isRead,
  isSocketEvent,
  listContractFields,
} from './operations';
import {buildSampleInput} from './sampleInputs';
import type {Caller} from './scenario';

/** Text that a viewer received from the route or socket event `source`. */
export interface Observation {
  source: string;
  text: string;
}

/** The sample input with every combination of target ids and of enumerated query values. */
function listInputVariants(
  scenario: LeakScenario,
  viewer: Caller,
  operationName: string,
) {
  const sample = buildSampleInput(scenario, viewer, operationName);
  const idFields = Object.entries(sample).flatMap(([part, fields]) =>
    Object.keys(fields).map(name => ({
      part,
      name,
      values: scenario.targetIds[name],
    })),
  );
  const enumFields = listContractFields(operationName)
    .filter(({part}) => part === 'query')
    .map(({part, name, enumValues}) => ({
      part,
      name,
      values: enumValues && [undefined, ...enumValues],
    }));
  return [...idFields, ...enumFields].reduce(
    (inputs: Record<string, object>[], {part, name, values}) =>
      values?.flatMap(value =>
        inputs.map(input => ({
          ...input,
          [part]: {...input[part], [name]: value},
        })),
      ) ?? inputs,
    [sample],
  );
}

/** Sends each operation with each input variant. `restoreTables` undoes a successful write. */
export async function collectResponses(
  scenario: LeakScenario,
  viewer: Caller,
  operationNames: string[],
  restoreTables: () => Promise<void>,
) {
  scenario.server.resetRequestLimit();
  const sendOperation = createOperationSender(scenario.server.url, viewer);
  const observations: Observation[] = [];
  for (const source of operationNames) {
    for (const input of listInputVariants(scenario, viewer, source)) {
      if (isSocketEvent(source)) {
        // Refills the token buckets.
        scenario.server.clock.advanceTime(1000);
      }
      const {outcome, text} = await sendOperation(source, input);
      if (outcome === 'rate_limited' || outcome === 'internal_error') {
        throw new Error(`${source} was not evaluated: ${text}`);
      }
      // A refusal may repeat an id that the viewer sent.
      const inputText = outcome === 'ok' ? '' : JSON.stringify(input);
      observations.push({
        source,
        text: text.replace(/[\da-f-]{36}/g, id =>
          inputText.includes(id) ? '' : id,
        ),
      });
      if (outcome === 'ok' && !isRead(source)) {
        await restoreTables();
      }
    }
  }
  return observations;
}

/** Comes online, types, reacts, mentions the viewer and writes to them. */
async function performActivity(
  {ids: {tribeId, messageId}}: LeakScenario,
  person: LeakScenario['people'][number],
  viewer: TestUser,
) {
  const relayClient = await connectRelayClient(person);
  const chat = await connectChatMember(person, tribeId);
  await chat.socket.sendEvent('tribe:typing', {tribeId});
  await chat.socket.sendEvent('tribe:vote', {
    tribeId,
    messageId,
    optionIndex: 0,
  });
  await chat.sendMessage(`${person.message.text} @${viewer.displayName}`, {
    mentionedUserIds: [viewer.userId],
  });
  await relayClient.sendCiphertext(person.conversation);
  [relayClient, chat.socket].forEach(({socket}) => socket.disconnect());
}

/** Quotes, mentions, reacts to and pins the person. */
async function referToPerson(
  tribeId: string,
  moderator: ChatMember,
  {
    userId,
    displayName,
    message: {id: messageId},
  }: LeakScenario['people'][number],
  viewerSocket: TestSocket,
) {
  const reply = await moderator.sendMessage(`Agreed, @${displayName}`, {
    replyToId: messageId,
    mentionedUserIds: [userId],
  });
  // A reaction arrives in `tribe:changes` only when its batch has no new message, which both waits ensure.
  await viewerSocket.waitForEvent('tribe:message', ({messages}) =>
    messages.some(({id}) => id === reply.id),
  );
  const {message} = await moderator.socket.sendEvent('tribe:react', {
    tribeId,
    messageId,
    emoji: '👍',
    isActive: true,
  });
  await viewerSocket.waitForEvent(
    'tribe:changes',
    ({messages, skippedRevisions}) =>
      [...messages.map(({revision}) => revision), ...skippedRevisions].includes(
        message.revision,
      ),
  );
  await moderator.socket.sendEvent('tribe:pin', {tribeId, messageId});
}

/** Makes the server send every kind of event to `viewer`, a tribe member, whom it suspends last. */
export async function collectServerEvents(
  scenario: LeakScenario,
  viewer: TestUser,
) {
  const {callers, subject, people, ids, server} = scenario;
  const {tribeId} = ids;
  // Refills the typing limits.
  server.clock.advanceTime(30_000);
  const listSocket = await connectRelayClient(viewer);
  const chatSocket = await connectRelayClient(viewer);
  await chatSocket.sendEvent('tribe:join', {tribeId});
  const moderator = await connectChatMember(callers.moderator, tribeId);
  const {items: members} = await moderator.api.listTribeMembers({
    params: {tribeId},
  });

  const visibleMessage = await moderator.sendMessage('Doors open soon');
  for (const person of people.filter(({userId}) =>
    members.some(member => member.userId === userId),
  )) {
    await referToPerson(tribeId, moderator, person, chatSocket);
    await performActivity(scenario, person, viewer);
  }
  // Changes are broadcast in order, and a removal leaves a hidden person's message as the latest.
  await moderator.removeMessage(visibleMessage);
  await chatSocket.waitForEvent(
    'tribe:remove',
    ({messageId}) => messageId === visibleMessage.id,
  );
  await listSocket.waitForEvent('tribe:digest', ({statusChanges}) =>
    statusChanges.some(({sequence}) => sequence === visibleMessage.sequence),
  );

  await moderator.api.updatePostingRules({
    params: {tribeId},
    body: {slowModeSeconds: 10},
  });
  // Presence is announced by handlers that no acknowledgement waits for.
  await server.app.socketRouter.waitUntilIdle();
  await suspendUser(callers.admin, subject);
  await suspendUser(callers.admin, viewer);
  const sockets = [listSocket, chatSocket];
  await Promise.all(sockets.map(socket => socket.waitForEvent('session:end')));
  return sockets
    .flatMap(({receivedEvents}) => receivedEvents)
    .map(({name, payload}): Observation => ({
      source: name,
      text: JSON.stringify(payload),
    }));
}

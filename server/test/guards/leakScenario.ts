import {randomUUID} from 'node:crypto';
import {connectChatMember} from '../chatFixtures';
import {registerRandomKey, startConversation} from '../conversationFixtures';
import {BOTH_MODES, sendConnect} from '../discoveryFixtures';
import {editEvent} from '../eventFixtures';
import {uploadPhoto} from '../mediaFiles';
import {buildUserRequest} from '../requests';
import {reportMessage, saveProfileFields, suspendUser} from '../safetyFixtures';
import {createTestTribe, joinTestTribe} from '../tribeFixtures';
import type {Scenario} from './scenario';

export type LeakScenario = Awaited<ReturnType<typeof createLeakScenario>>;

/** Creates someone who appears in every kind of list. `displayName` starts with a letter that no other name has. */
async function createPerson(
  {server, callers, ids}: Scenario,
  displayName: string,
) {
  const {fixtures} = server;
  const user = await fixtures.createUser({displayName});
  const profileSecrets = {
    userId: user.userId,
    displayName,
    initial: `"${displayName[0]}"`,
    bio: `bio-${randomUUID()}`,
    note: `note-${randomUUID()}`,
    photoId: (await uploadPhoto(user)).id,
    publicKey: await registerRandomKey(user),
  };
  const {bio, note, photoId} = profileSecrets;
  await saveProfileFields(user, {bio, photoIds: [photoId], modes: BOTH_MODES});
  await fixtures.joinEvent([user], ids.eventId, 'friends', note);
  await joinTestTribe([user], ids.tribeId, ids.inviteCode);
  const conversation = await startConversation(user, callers.attendee);
  await sendConnect(callers.attendee, user);

  const {tribeId, messageId} = ids;
  const chat = await connectChatMember(user, tribeId);
  await chat.socket.sendEvent('tribe:react', {
    tribeId,
    messageId,
    emoji: '🔥',
    isActive: true,
  });
  // A moderator reads a reported message across a block, but not its author.
  const reportedMessage = await chat.sendMessage('Cheap tickets');
  await reportMessage([callers.member], reportedMessage.id);
  const imageId = (await uploadPhoto(user)).id;
  const message = await chat.sendMessage(`Written by ${displayName[0]}`, {
    imageId,
  });
  chat.socket.socket.disconnect();

  return {
    ...user,
    conversation,
    message,
    profileSecrets,
    secrets: {...profileSecrets, text: message.text, imageId},
  };
}

async function createUnreviewedContent({
  server,
  callers: {host},
  event,
}: Scenario) {
  const generateContent = async () => ({
    title: `title-${randomUUID()}`,
    description: `description-${randomUUID()}`,
    coverId: (await uploadPhoto(host)).id,
  });
  const pendingContent = {
    ...(await generateContent()),
    venue: 'Unreviewed Cellar',
  };
  const {id} = await server.fixtures.createPendingEvent({
    host,
    ...pendingContent,
  });
  const pendingEdit = await generateContent();
  await editEvent(host, event, pendingEdit);
  return {pendingEvent: {id, ...pendingContent}, pendingEdit};
}

/** Adds people and content with distinctive values. Until `hideSecrets`, nobody is blocked, suspended or deleted. */
export async function createLeakScenario(scenario: Scenario) {
  const {server, callers, subject, ids} = scenario;
  const {fixtures} = server;
  const {stranger, attendee, host, admin} = callers;
  await registerRandomKey(attendee);
  await joinTestTribe([attendee], ids.tribeId, ids.inviteCode);

  const people = await Promise.all([
    createPerson(scenario, 'Жanna Blocked'),
    createPerson(scenario, 'Ωmar Blocking'),
    createPerson(scenario, 'Þora Suspended'),
    createPerson(scenario, 'Яna Deleted'),
  ]);
  const [blockedUser, blockingUser, suspendedUser, deletedUser] = people;
  // They are this event's first attendees, so its avatars and its small group show them.
  const groupEvent = await fixtures.createApprovedEvent({host: blockingUser});
  await fixtures.joinEvent([...people, attendee], groupEvent.id, 'group');
  const {items: tribes} = await attendee.api.listTribes();
  const group = tribes.find(
    ({kind, eventId}) => kind === 'group' && eventId === groupEvent.id,
  );

  const suspendedHostEvent = await fixtures.createApprovedEvent({
    host: suspendedUser,
    title: 'Hosted while active',
  });
  const linkedTribe = await createTestTribe(subject, {
    eventId: suspendedHostEvent.id,
  });

  const admirer = await fixtures.createUser({
    modes: BOTH_MODES,
    birthDate: '1987-11-23',
  });
  await admirer.api.saveRomanticPreferences({
    body: {gender: 'nonbinary', minAge: 19, maxAge: 113},
  });
  await fixtures.joinEvent([admirer], ids.eventId);
  const interest = await sendConnect(admirer, attendee, 'romantic');

  const author = await connectChatMember(subject, ids.tribeId);
  const imageId = (await uploadPhoto(subject)).id;
  const removedMessage = await author.sendMessage('Regretted at once', {
    imageId,
  });
  await author.sendMessage('Really?', {replyToId: removedMessage.id});
  author.socket.socket.disconnect();
  const {pendingEvent, pendingEdit} = await createUnreviewedContent(scenario);

  return {
    ...scenario,
    people,
    admirer,
    secrets: {
      blockedUser: blockedUser.secrets,
      blockingUser: blockingUser.secrets,
      suspendedUser: {
        ...suspendedUser.secrets,
        eventTitle: suspendedHostEvent.title,
      },
      // Their tribe messages stay, under "Deleted user".
      deletedUser: deletedUser.profileSecrets,
      pendingEvent,
      pendingEdit,
      removedMessage: {text: removedMessage.text, imageId},
      heldMessage: {text: 'See https://example.com'},
      romanticConnect: {id: interest.id},
      personalData: {
        email: admirer.email,
        birthDate: '1987-11-23',
        gender: '"gender":"nonbinary"',
        minAge: '"minAge":19',
        maxAge: '"maxAge":113',
      },
    },
    /** The values to try in each input field of the same name. */
    targetIds: {
      userId: [...people, admirer].map(({userId}) => userId),
      userIds: [people.map(({userId}) => userId).join()],
      eventId: [
        ids.eventId,
        groupEvent.id,
        suspendedHostEvent.id,
        pendingEvent.id,
      ],
      tribeId: [ids.tribeId, groupEvent.tribeId, group?.id, linkedTribe.id],
      inviteCode: [linkedTribe.inviteCode],
      messageId: [
        ids.messageId,
        ids.heldMessageId,
        removedMessage.id,
        ...people.map(({message}) => message.id),
      ],
      connectionId: [
        interest.id,
        ...people.map(({conversation}) => conversation.connection.id),
      ],
      conversationId: people.map(({conversation}) => conversation.id),
    } as Record<string, unknown[]>,
    async hideSecrets() {
      for (const viewer of [stranger, attendee, host]) {
        await viewer.api.blockUser(buildUserRequest(blockedUser));
        await blockingUser.api.blockUser(buildUserRequest(viewer));
      }
      await suspendUser(admin, suspendedUser);
      await deletedUser.api.deleteAccount();
      const hostSocket = await host.connectSocket();
      await hostSocket.sendEvent('tribe:remove', {
        tribeId: ids.tribeId,
        messageId: removedMessage.id,
      });
      hostSocket.socket.disconnect();
    },
  };
}

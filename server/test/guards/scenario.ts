import {createSession} from '../../src/features/auth/sessions';
import {requestSignInCode} from '../accountFixtures';
import {connectChatMember} from '../chatFixtures';
import {registerRandomKey, startConversation} from '../conversationFixtures';
import {BOTH_MODES} from '../discoveryFixtures';
import {generateEmail} from '../fixtures';
import {uploadPhoto} from '../mediaFiles';
import {buildUserRequest} from '../requests';
import {getReportRequest, reportMessage, suspendUser} from '../safetyFixtures';
import {createTestTribe, setTribeRole} from '../tribeFixtures';
import type {GuardServer} from './guardServer';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type CallerName = keyof Scenario['callers'];
export type Caller = Scenario['callers'][CallerName];

async function createCallers(server: GuardServer) {
  async function createCaller(role?: 'admin') {
    const user = await server.fixtures.createUser({role, modes: BOTH_MODES});
    const {refreshToken} = await createSession(
      server.context,
      server.database,
      user.userId,
    );
    return {
      ...user,
      refreshToken,
      signInCode: await requestSignInCode(server, user.email),
      photoId: (await uploadPhoto(user)).id,
    };
  }
  const email = generateEmail();
  const [
    stranger,
    attendee,
    member,
    moderator,
    host,
    blocked,
    banned,
    suspended,
    admin,
    signInCode,
  ] = await Promise.all([
    createCaller(),
    createCaller(),
    createCaller(),
    createCaller(),
    createCaller(),
    createCaller(),
    createCaller(),
    createCaller(),
    createCaller('admin'),
    requestSignInCode(server, email),
  ]);
  const anonymous = {email, signInCode, refreshToken: '', photoId: null};
  return {
    anonymous,
    stranger,
    attendee,
    member,
    moderator,
    host,
    blocked,
    banned,
    suspended,
    admin,
  };
}

/**
 * One event, one invite-only tribe, and `subject`, the attendee and member whom requests are about.
 *
 * | Caller    | Event   | Tribe     | Subject                          |
 * | --------- | ------- | --------- | -------------------------------- |
 * | stranger  |         |           |                                  |
 * | attendee  | attends |           | has a Social request from them   |
 * | member    |         | member    | has reported their message       |
 * | moderator |         | moderator |                                  |
 * | host      | hosts   | owner     |                                  |
 * | blocked   | attends | member    | blocked by them, mid-conversation |
 * | banned    | attends | banned    |                                  |
 * | suspended | attends | moderator |                                  |
 * | admin     |         |           |                                  |
 */
export async function createScenario(server: GuardServer) {
  const {fixtures} = server;
  const callers = await createCallers(server);
  const {attendee, member, moderator, host, blocked, banned, suspended, admin} =
    callers;
  const subject = await fixtures.createUser({modes: BOTH_MODES});
  const subjectPublicKey = await registerRandomKey(subject);

  const event = await fixtures.createApprovedEvent({
    host,
    coverId: host.photoId,
  });
  const pendingEvent = await fixtures.createPendingEvent({
    host,
    coverId: host.photoId,
  });
  await fixtures.joinEvent(
    [subject, attendee, blocked, banned, suspended],
    event.id,
    'group',
  );

  const tribe = await createTestTribe(host, {
    visibility: 'invite',
    members: [subject, member, moderator, blocked, banned, suspended],
  });
  const openTribe = await createTestTribe(host, {
    eventId: event.id,
    members: [banned],
  });
  await setTribeRole(host, tribe.id, moderator, 'moderator');
  await setTribeRole(host, tribe.id, suspended, 'moderator');
  for (const tribeId of [tribe.id, openTribe.id, event.tribeId]) {
    await host.api.removeTribeMember({
      params: {tribeId, userId: banned.userId},
    });
  }
  const restrictions = await host.api.listTribeRestrictions(tribe);

  const author = await connectChatMember(subject, tribe.id);
  const message = await author.sendMessage('Which gate?', {
    pollOptions: ['North', 'South'],
  });
  const heldMessage = await author.sendMessage('See https://example.com');
  const hostChat = await connectChatMember(host, tribe.id);
  const hostMessage = await hostChat.sendMessage('Welcome!');
  [author, hostChat].forEach(({socket}) => socket.socket.disconnect());
  await reportMessage([member], message.id);

  const conversation = await startConversation(subject, attendee);
  const endedConversation = await startConversation(blocked, subject);
  await subject.api.blockUser(buildUserRequest(blocked));
  await suspendUser(admin, suspended);

  return {
    server,
    callers,
    subject,
    subjectPublicKey,
    event,
    tribe,
    /** A path parameter defaults to the value of the same name. */
    ids: {
      userId: subject.userId,
      eventId: event.id,
      tribeId: tribe.id,
      inviteCode: tribe.inviteCode,
      messageId: message.id,
      restrictionId: restrictions.items[0]?.id,
      reportId: (await getReportRequest(admin, message.id)).params.reportId,
      connectionId: conversation.connection.id,
      conversationId: conversation.id,
      uploadId: host.photoId,
      pendingEventId: pendingEvent.id,
      eventTribeId: event.tribeId,
      openTribeId: openTribe.id,
      groupTribeId: (await subject.api.listTribes()).items.find(
        ({kind}) => kind === 'group',
      )?.id,
      heldMessageId: heldMessage.id,
      hostMessageId: hostMessage.id,
      endedConversationId: endedConversation.id,
    },
  };
}

// A child process that serves sample data until its parent disconnects.
import {randomUUID} from 'node:crypto';
import {generatePublicKey} from '@samewhere/server/test/accountFixtures';
import {
  createPhotoFile,
  createVideoFile,
} from '@samewhere/server/test/mediaFiles';
import {startTestServer} from '@samewhere/server/test/testServer';

async function getSession({userId, getAccessToken}) {
  return {userId, accessToken: await getAccessToken(), refreshToken: ''};
}

async function addProfileMedia({api}) {
  const {profile} = await api.getAccount();
  const photo = await api.uploadFile(await createPhotoFile());
  const video = await api.uploadFile(await createVideoFile());
  await api.saveProfile({
    body: {...profile, photoIds: [photo.id], videoId: video.id},
  });
}

async function reportUser(reporter, admin, {userId}) {
  await reporter.api.createReport({
    body: {targetType: 'user', targetId: userId, reason: 'spam'},
  });
  const {items} = await admin.api.listReports();
  return items.find(report => report.targetId === userId).id;
}

/** Fills the chat, the review queue and the action log of a tribe that `host` owns. */
async function addTribeActivity(tribeId, {host, author, reporter}) {
  const socket = await author.connectSocket();
  const {message} = await socket.sendEvent('tribe:message', {
    tribeId,
    clientMessageId: randomUUID(),
    text: 'See you there',
  });
  await reporter.api.createReport({
    body: {targetType: 'tribe_message', targetId: message.id, reason: 'spam'},
  });
  await host.api.updatePostingRules({
    params: {tribeId},
    body: {blockedWords: ['resale']},
  });
}

async function createSample(fixtures) {
  const admin = await fixtures.getAdmin();
  const [peer, requester, stranger, blockedUser, offender] = await Promise.all(
    ['Maya', 'Rui', 'Sofia', 'Bruno', 'Otto'].map(displayName =>
      fixtures.createUser({displayName}),
    ),
  );
  await addProfileMedia(peer);
  await peer.api.registerPublicKey({
    body: {publicKey: generatePublicKey()},
  });
  const {id: eventId, tribeId} = await fixtures.createApprovedEvent({
    host: admin,
  });
  await fixtures.joinEvent(
    [admin, peer, requester, stranger, offender],
    eventId,
    'group',
    'Hello',
  );
  await addTribeActivity(tribeId, {
    host: admin,
    author: peer,
    reporter: stranger,
  });
  const {inviteCode} = await peer.api.createTribe({
    body: {name: 'Sunday runners', description: '', visibility: 'open'},
  });
  const connection = await admin.api.createConnection({
    body: {userId: peer.userId, mode: 'social'},
  });
  await peer.api.answerConnection({
    params: {connectionId: connection.id},
    body: {status: 'accepted'},
  });
  await requester.api.createConnection({
    body: {userId: admin.userId, mode: 'social'},
  });
  await admin.api.blockUser({params: {userId: blockedUser.userId}});
  await admin.api.resolveReport({
    params: {reportId: await reportUser(peer, admin, offender)},
    body: {action: 'suspend_user'},
  });

  return {
    sessions: {
      admin: await getSession(admin),
      suspended: await getSession(offender),
      withoutProfile: await getSession(await fixtures.createAccount()),
    },
    // The union of the parameters of all screens.
    routeParams: {
      eventId,
      tribeId,
      inviteCode,
      connectionId: connection.id,
      userId: peer.userId,
      reportId: await reportUser(admin, admin, peer),
      kind: 'reported',
      email: peer.email,
      resendAfterSeconds: 30,
    },
  };
}

const server = await startTestServer();
process.once('disconnect', () => server.close().then(() => process.exit()));
await createSample(server.fixtures).then(
  sample => process.send({...sample, serverUrl: server.url}),
  error => process.send({error: error.stack}),
);

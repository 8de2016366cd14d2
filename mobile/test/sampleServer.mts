// A child process that serves sample data until its parent disconnects.
import {randomUUID} from 'node:crypto';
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

async function createSample(fixtures) {
  const admin = await fixtures.getAdmin();
  const [peer, offender] = await fixtures.createUsers(2);
  await addProfileMedia(peer);
  const {id: eventId, tribeId} = await fixtures.createApprovedEvent({
    host: admin,
  });
  await fixtures.joinEvent([admin, peer, offender], eventId, 'group', 'Hello');
  const socket = await peer.connectSocket();
  await socket.sendEvent('tribe:message', {
    tribeId,
    clientMessageId: randomUUID(),
    text: 'See you there',
  });
  const {inviteCode} = await peer.api.createTribe({
    body: {name: 'Sunday runners', description: '', visibility: 'invite'},
  });
  const connection = await admin.api.createConnection({
    body: {userId: peer.userId, mode: 'social'},
  });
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
      connection,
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

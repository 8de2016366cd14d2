// Outside clients rely on these names, so this file deliberately imports nothing from the contract.
import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {io} from 'socket.io-client';
import {describe, expect, test} from 'vitest';
import {grantAdminRole} from '../../src/features/auth/roles';
import {createPhotoFile} from '../mediaFiles';
import {APPLE_CREDENTIAL, startGuardServer} from './guardServer';

const server = await startGuardServer();
const STRING = expect.any(String);
const NUMBER = expect.any(Number);
const INSTANT = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
const SESSION = {accessToken: STRING, refreshToken: STRING, userId: STRING};
const CITY_ID = '2267057';
const PROFILE_FIELDS = {
  displayName: 'Mira',
  birthDate: '2000-05-10',
  cityId: CITY_ID,
  bio: '',
  modes: {social: true, romantic: true},
  activeMode: 'social',
};
const PROFILE = {...PROFILE_FIELDS, photoIds: []};
const EVENT = {
  title: 'Jazz',
  categoryId: 'music',
  cityId: CITY_ID,
  startLocal: '2099-07-20T10:00',
  endLocal: '2099-07-20T12:00',
  venue: 'Terrace',
  description: 'Two sets',
};

const buildList = (...items) => ({items, nextCursor: null});
const buildRefusal = (status, code) => ({status, code, message: STRING});

/** Resolves to the body of a success, or to the body and status of a refusal. */
async function sendRequest(user, route, body?) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    headers: user ? {authorization: `Bearer ${user.accessToken}`} : {},
    body:
      body &&
      (body instanceof FormData
        ? body
        : new Blob([JSON.stringify(body)], {type: 'application/json'})),
  });
  const result = JSON.parse((await response.text()) || '{}');
  return response.ok ? result : {...result, status: response.status};
}

/** Asserts that the response has `expectedFields`. Unless they name an error, it must be a success. */
async function expectResponse(user, route, body?, expectedFields = {}) {
  const result = await sendRequest(user, route, body);
  expect({code: undefined, ...result}, route).toMatchObject({
    code: undefined,
    ...expectedFields,
  });
  return result;
}

async function signIn(email = `${randomUUID()}@example.com`) {
  await expectResponse(null, 'POST /auth/email/request', {email});
  return expectResponse(
    null,
    'POST /auth/email/verify',
    {email, code: server.inbox.getLatestSignInCode(email)},
    SESSION,
  );
}

async function createUser(email?) {
  const user = {
    ...(await signIn(email)),
    publicKey: randomBytes(32).toString('base64'),
  };
  await expectResponse(user, 'PUT /me/profile', PROFILE);
  await expectResponse(user, 'PUT /me/public-key', {publicKey: user.publicKey});
  return user;
}

async function connectSocket({accessToken}) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: {token: accessToken},
    forceNew: true,
    reconnection: false,
  });
  await once(socket, 'connect');
  return socket;
}

await grantAdminRole(server.database, 'admin@example.com');
const admin = await createUser('admin@example.com');

async function createAttendees() {
  const [mira, ivo] = await Promise.all([createUser(), createUser()]);
  const {id} = await expectResponse(mira, 'POST /events', {
    ...EVENT,
    capacity: 2,
  });
  const event = await expectResponse(admin, `POST /admin/events/${id}/approve`);
  await expectResponse(mira, `PUT /events/${id}/attendance`, {
    intent: 'friends',
  });
  await expectResponse(ivo, `PUT /events/${id}/attendance`, {
    intent: 'explore',
    note: 'Hi',
  });
  return {mira, ivo, event};
}

// prettier-ignore
describe('a client that knows only the fixed names', () => {
  test('signs in, creates a profile, refreshes, signs out and deletes the account', async () => {
    await expectResponse(null, 'GET /health');
    await expectResponse(null, 'GET /me', undefined, buildRefusal(401, 'unauthenticated'));
    const user = await signIn();
    const {userId} = user;
    await expectResponse(user, 'GET /me', undefined, {id: userId, role: 'user', profile: null});
    await expectResponse(user, 'GET /cities?query=lisb', undefined,
      buildList({id: CITY_ID, name: 'Lisbon', region: 'Lisbon', country: 'Portugal', timezone: 'Europe/Lisbon'}));

    const form = new FormData();
    form.set('file', new Blob(['text']));
    await expectResponse(user, 'POST /uploads', form, buildRefusal(415, 'unsupported_media_type'));
    form.set('file', new Blob([await createPhotoFile(), Buffer.alloc(11 * 2 ** 20)]));
    await expectResponse(user, 'POST /uploads', form, buildRefusal(413, 'payload_too_large'));
    form.set('file', new Blob([await createPhotoFile()]));
    const photo = await expectResponse(user, 'POST /uploads', form, {id: STRING, width: 400, height: 300});
    expect((await fetch(photo.url)).status).toBe(200);

    await expectResponse(user, 'PUT /me/profile', {...PROFILE, displayName: ''}, buildRefusal(400, 'validation_failed'));
    await expectResponse(user, 'PUT /me/profile', {...PROFILE, birthDate: '2098-01-01'}, buildRefusal(422, 'underage'));
    await expectResponse(user, 'PUT /me/profile', {...PROFILE, photoIds: [photo.id]}, {...PROFILE_FIELDS, userId, updatedAt: INSTANT});
    await expectResponse(user, 'GET /me', undefined, {profile: PROFILE_FIELDS});
    expect(await sendRequest(user, 'GET /me/badges')).toEqual({tribes: 0, messages: 0, notifications: 0});

    const {refreshToken} = await expectResponse(null, 'POST /auth/refresh', {refreshToken: user.refreshToken}, {...SESSION, userId});
    expect(await sendRequest(null, 'POST /auth/sign-out', {refreshToken})).toEqual({});
    await expectResponse(null, 'POST /auth/refresh', {refreshToken}, buildRefusal(401, 'unauthenticated'));
    const appleUser = await expectResponse(null, 'POST /auth/apple', APPLE_CREDENTIAL, SESSION);
    await expectResponse(appleUser, 'DELETE /me');
    await expectResponse(appleUser, 'GET /me', undefined, buildRefusal(401, 'unauthenticated'));
  });

  test('submits, reviews, lists, joins and leaves events', async () => {
    const [{mira, ivo, event}, lena] = await Promise.all([createAttendees(), createUser()]);
    const path = `/events/${event.id}`;
    const categories = await expectResponse(mira, 'GET /categories', undefined, {nextCursor: null});
    expect(categories.items).toEqual(Array(11).fill({id: STRING, name: STRING, order: NUMBER}));

    const {id} = await expectResponse(lena, 'POST /events', EVENT, {...EVENT, status: 'pending', tribeId: null});
    await expectResponse(lena, 'GET /admin/events', undefined, buildRefusal(403, 'forbidden'));
    await expectResponse(admin, 'GET /admin/events', undefined, buildList({id, ...EVENT}));
    await expectResponse(admin, `POST /admin/events/${id}/reject`, {reason: 'No venue'}, {id, status: 'rejected', rejectReason: 'No venue'});
    await expectResponse(mira, `GET /events/${id}`, undefined, buildRefusal(404, 'not_found'));
    await expectResponse(lena, 'GET /notifications', undefined, buildList({id: STRING, type: 'event_rejected', refId: id, read: false, createdAt: INSTANT}));
    await expectResponse(lena, 'POST /notifications/read');
    await expectResponse(lena, 'GET /notifications', undefined, buildList({read: true}));

    const expectedEvent = {
      ...EVENT, id: event.id, hostId: mira.userId, startAt: '2099-07-20T09:00:00.000Z', endAt: INSTANT, capacity: 2,
      coverUrl: null, status: 'approved', rejectReason: null, attendeeCount: 2, tribeId: STRING,
    };
    await expectResponse(lena, `GET ${path}`, undefined, expectedEvent);
    const {items} = await expectResponse(lena, 'GET /events?categoryIds=music,art&dateRange=any&limit=100');
    expect(items).toContainEqual(expect.objectContaining(expectedEvent));
    await expectResponse(lena, 'GET /events?dateRange=today', undefined, buildList());
    await expectResponse(lena, 'GET /events?dateRange=week', undefined, buildList());
    await expectResponse(lena, 'GET /events?limit=101', undefined, buildRefusal(400, 'validation_failed'));

    const {nextCursor} = await expectResponse(mira, `GET ${path}/attendees?limit=1`, undefined, {nextCursor: STRING});
    await expectResponse(mira, `GET ${path}/attendees?cursor=${nextCursor}`, undefined,
      buildList({userId: ivo.userId, displayName: 'Mira', intent: 'explore', note: 'Hi'}));
    await expectResponse(lena, `PUT ${path}/attendance`, {intent: 'group'}, buildRefusal(409, 'event_full'));
    await expectResponse(ivo, `DELETE ${path}/attendance`);
    await expectResponse(lena, `PUT ${path}/attendance`, {intent: 'activity_partners'});
  });

  test('explores, skips, connects, blocks and reports', async () => {
    const {mira, ivo} = await createAttendees();
    const {userId} = ivo;
    const cards = buildList({userId, displayName: STRING, sharedEvents: [expect.anything()]});
    await expectResponse(mira, `GET /profiles/${userId}`, undefined, {userId, displayName: STRING, age: NUMBER});
    await expectResponse(mira, `PUT /explore/skips/${userId}?mode=social`);
    await expectResponse(mira, 'GET /explore?mode=social', undefined, buildList());
    await expectResponse(mira, 'GET /explore?mode=romantic', undefined, cards);
    await expectResponse(mira, `DELETE /explore/skips/${userId}?mode=social`);
    await expectResponse(mira, 'GET /explore?mode=social', undefined, cards);

    const request = {userId, mode: 'social'};
    const {id} = await expectResponse(mira, 'POST /connections', request, {id: STRING, ...request, status: 'requested'});
    await expectResponse(ivo, `PATCH /connections/${id}`, {status: 'declined'});
    await expectResponse(ivo, `PATCH /connections/${id}`, {status: 'accepted'});
    await expectResponse(mira, 'GET /connections', undefined, buildList({id, ...request, status: 'accepted'}));
    await expectResponse(mira, `DELETE /connections/${id}`);

    await expectResponse(mira, `PUT /blocks/${userId}`);
    await expectResponse(mira, 'GET /blocks', undefined, buildList({userId}));
    await expectResponse(mira, `GET /profiles/${userId}`, undefined, buildRefusal(403, 'user_unavailable'));
    await expectResponse(mira, `DELETE /blocks/${userId}`);

    const target = {targetType: 'user', targetId: userId};
    for (const action of ['dismiss', 'remove_content', 'suspend_user']) {
      await expectResponse(mira, 'POST /reports', {...target, reason: 'spam'});
      const {items} = await expectResponse(admin, 'GET /admin/reports', undefined, buildList({id: STRING, ...target}));
      await expectResponse(admin, `POST /admin/reports/${items[0].id}/resolve`, {action});
    }
    await expectResponse(ivo, 'GET /me', undefined, buildRefusal(403, 'suspended'));
  });

  test('creates a tribe, chats, catches up and removes a member', async () => {
    const [mira, ivo] = await Promise.all([createUser(), createUser()]);
    const fields = {name: 'Night Owls', description: 'Late walks', visibility: 'invite'};
    const {id: tribeId, inviteCode} = await expectResponse(mira, 'POST /tribes', fields,
      {...fields, inviteCode: STRING, eventId: null, ownerId: mira.userId, memberCount: 1});
    const path = `/tribes/${tribeId}`;
    await expectResponse(ivo, `PUT ${path}/membership`, {inviteCode});
    await expectResponse(ivo, `GET ${path}/members`, undefined,
      buildList({userId: mira.userId, displayName: STRING, role: 'owner'}, {userId: ivo.userId, role: 'member'}));

    const [sender, reader] = await Promise.all([connectSocket(mira), connectSocket(ivo)]);
    expect(await reader.emitWithAck('tribe:join', {tribeId})).toEqual({ok: true, revision: 0});
    const [[broadcast], acknowledgement] = await Promise.all([
      once(reader, 'tribe:message'),
      sender.emitWithAck('tribe:message', {tribeId, clientMessageId: randomUUID(), text: 'Hello'}),
    ]);
    const message = {id: STRING, senderId: mira.userId, text: 'Hello', createdAt: INSTANT, revision: 1, status: 'visible'};
    const reference = {tribeId, messageId: acknowledgement.message.id};
    expect(acknowledgement).toMatchObject({ok: true, message});
    expect(broadcast).toMatchObject({tribeId, messages: [message]});
    await expectResponse(ivo, `GET ${path}/messages`, undefined, buildList(message));
    await expectResponse(ivo, 'GET /tribes', undefined, buildList({
      id: tribeId, name: 'Night Owls', kind: 'custom', eventId: null, role: 'member', memberCount: 2, unreadCount: 1, lastMessage: {text: 'Hello'},
    }));
    expect(await reader.emitWithAck('tribe:read', reference)).toEqual({ok: true});
    await expectResponse(ivo, 'GET /me/badges', undefined, {tribes: 0});

    expect(await reader.emitWithAck('tribe:remove', reference)).toMatchObject({ok: false, code: 'forbidden', message: STRING});
    expect(await Promise.all([once(reader, 'tribe:remove'), sender.emitWithAck('tribe:remove', reference)]))
      .toMatchObject([[{...reference, revision: 2}], {ok: true}]);
    await expectResponse(ivo, `GET ${path}/changes?afterRevision=1`, undefined,
      {items: [{id: reference.messageId, text: '', status: 'removed'}], revision: 2, hasMore: false});

    await expectResponse(ivo, `DELETE ${path}/membership`);
    await expectResponse(ivo, `PUT ${path}/membership`, {inviteCode});
    await expectResponse(mira, `DELETE ${path}/members/${ivo.userId}`);
    await expectResponse(ivo, 'GET /tribes', undefined, buildList());
  });

  test('relays private messages and presence', async () => {
    const {mira, ivo} = await createAttendees();
    const peer = {userId: ivo.userId, publicKey: ivo.publicKey};
    const {id} = await expectResponse(mira, 'POST /conversations', {userId: ivo.userId}, {id: STRING, peer, unreadCount: 0});
    await expectResponse(ivo, 'POST /connections', {userId: mira.userId, mode: 'social'}, {status: 'accepted'});
    const envelope = {conversationId: id, messageId: randomUUID(), ciphertext: randomBytes(99).toString('base64')};
    const sender = await connectSocket(mira);
    const sendEnvelope = (changes?) => sender.emitWithAck('dm:send', {...envelope, recipientPublicKey: ivo.publicKey, ...changes});

    expect(await sendEnvelope()).toMatchObject({ok: false, code: 'recipient_offline', message: STRING});
    const [[online], recipient] = await Promise.all([once(sender, 'presence:online'), connectSocket(ivo)]);
    expect(online).toEqual({userId: ivo.userId});
    expect(await sendEnvelope({recipientPublicKey: mira.publicKey})).toMatchObject({code: 'key_changed'});
    expect(await sendEnvelope({conversationId: randomUUID()})).toMatchObject({code: 'forbidden'});

    recipient.once('dm:deliver', (_delivery, acknowledge) => acknowledge({ok: false, code: 'undecryptable'}));
    expect(await sendEnvelope()).toMatchObject({code: 'undecryptable'});
    const acknowledgement = sendEnvelope();
    const [delivery, acknowledge] = await once(recipient, 'dm:deliver');
    acknowledge({ok: true, unreadCount: 2});
    expect(delivery).toEqual({...envelope, senderId: mira.userId});
    expect(await acknowledgement).toEqual({ok: true});
    await expectResponse(ivo, 'GET /conversations', undefined, buildList({id, peer: {userId: mira.userId}, unreadCount: 2}));

    recipient.disconnect();
    expect(await once(sender, 'presence:offline')).toEqual([{userId: ivo.userId}]);
  });
});

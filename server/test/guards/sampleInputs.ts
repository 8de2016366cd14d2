import {randomUUID} from 'node:crypto';
import {generatePublicKey} from '../accountFixtures';
import {buildEventInput} from '../eventFixtures';
import {PROFILE_INPUT} from '../fixtures';
import {APPLE_CREDENTIAL} from './guardServer';
import type {OperationInput} from './operations';
import type {Caller, Scenario} from './scenario';

/** Every input other than the path parameters that `scenario.ids` supplies. */
function buildSamples(
  {server, ids, callers, event, subjectPublicKey}: Scenario,
  {email, signInCode, refreshToken, photoId}: Caller,
): Record<string, OperationInput> {
  const {userId, eventId, tribeId, messageId, conversationId} = ids;
  const query = {mode: 'social'};
  const eventBody = buildEventInput(event, {coverId: photoId});
  const tribeBody = {
    name: 'Night Owls',
    description: 'Late walks',
    visibility: 'open',
    eventId,
    coverId: photoId,
  };
  const pendingParams = {eventId: ids.pendingEventId};
  const reason = 'Spam';
  const {url: mediaUrl} = server.context.mediaUrls.signImage(ids.uploadId);
  const token = new URL(mediaUrl).searchParams.get('token');

  // prettier-ignore
  return {
    'POST /auth/email/request': {body: {email}},
    'POST /auth/email/verify': {body: {email, code: signInCode}},
    'POST /auth/apple': {body: APPLE_CREDENTIAL},
    'POST /auth/refresh': {body: {refreshToken}},
    'POST /auth/sign-out': {body: {refreshToken}},
    'POST /delete-account': {form: {email}},
    'PUT /me/profile': {body: {...PROFILE_INPUT, photoIds: [photoId]}},
    'PATCH /me/profile': {body: {cityId: event.cityId, modes: {romantic: true}}},
    'PUT /me/public-key': {body: {publicKey: generatePublicKey()}},
    'PUT /me/romantic-preferences': {body: {gender: 'woman', shownGenders: ['man'], minAge: 25, maxAge: 40}},
    'POST /uploads': {file: {name: 'photo.jpg', type: 'image/jpeg'}},
    'GET /media/:uploadId/:fileName': {params: {fileName: 'full.jpg'}, query: {token}},
    'GET /cities': {query: {query: 'li'}},

    'POST /events': {body: eventBody},
    'PUT /events/:eventId': {body: eventBody},
    'PUT /events/:eventId/attendance': {body: {intent: 'friends', note: 'First time'}},

    'GET /explore': {query},
    'GET /explore/summary': {query},
    'PUT /explore/skips/:userId': {query},
    'DELETE /explore/skips/:userId': {query},
    'DELETE /explore/skips': {query},
    'POST /connections': {body: {userId, mode: 'social'}},
    'PATCH /connections/:connectionId': {body: {status: 'accepted'}},
    'POST /conversations': {body: {userId}},
    'PUT /conversations/:conversationId/unread-count': {body: {unreadCount: 3}},

    'POST /tribes': {body: tribeBody},
    'PATCH /tribes/:tribeId': {body: tribeBody},
    'PUT /tribes/:tribeId/membership': {body: {inviteCode: ids.inviteCode}},
    'PATCH /tribes/:tribeId/membership': {body: {muted: true}},
    'GET /tribes/:tribeId/senders': {query: {userIds: userId}},
    'PUT /tribes/:tribeId/members/:userId/role': {body: {role: 'moderator'}},
    'POST /tribes/:tribeId/bans': {body: {target: {userId}, reason, removeRecentMessages: true}},
    'POST /tribes/:tribeId/timeouts': {body: {target: {messageId}, reason, durationMinutes: 60}},
    'PATCH /tribes/:tribeId/posting-rules': {body: {slowModeSeconds: 10, blockedWords: ['resale']}},
    'GET /tribes/:tribeId/review-queue': {query: {kind: 'reported'}},
    'POST /tribes/:tribeId/review-queue/:messageId': {body: {decision: 'remove'}},

    'POST /reports': {body: {targetType: 'tribe_message', targetId: messageId, reason: 'spam', text: 'Again'}},
    'POST /notifications/read': {body: {notificationIds: [tribeId]}},
    'POST /admin/events/:eventId/approve': {params: pendingParams, body: {revision: 1}},
    'POST /admin/events/:eventId/reject': {params: pendingParams, body: {revision: 1, reason}},
    'POST /admin/reports/:reportId/resolve': {body: {action: 'suspend_user', reason}},
    'POST /admin/held-messages/:messageId/resolve': {params: {messageId: ids.heldMessageId}, body: {action: 'suspend_user', reason}},
    'PUT /admin/suspensions/:userId': {body: {reason}},
    'DELETE /admin/suspensions/:userId': {params: {userId: callers.suspended.userId}},

    'tribe:join': {payload: {tribeId}},
    'tribe:leave': {payload: {tribeId}},
    'tribe:typing': {payload: {tribeId}},
    'tribe:message': {payload: {
      tribeId, clientMessageId: randomUUID(), text: generateText(), imageId: photoId, replyToId: messageId, mentionedUserIds: [userId],
    }},
    'tribe:remove': {payload: {tribeId, messageId}},
    'tribe:read': {payload: {tribeId, messageId}},
    'tribe:pin': {payload: {tribeId, messageId}},
    'tribe:react': {payload: {tribeId, messageId, emoji: '👍', isActive: true}},
    'tribe:vote': {payload: {tribeId, messageId, optionIndex: 1}},
    'dm:send': {payload: {conversationId, messageId, recipientPublicKey: subjectPublicKey, ciphertext: 'c2VhbGVkIGJveA=='}},
    'presence:list': {payload: {}},
  };
}

let textCount = 0;

/** Differs on each call, which avoids the repeat rule. */
function generateText() {
  return `See you at gate ${++textCount}`;
}

/** Returns a valid input of `caller` for the operation, with `overrides` merged into its parts. */
export function buildSampleInput(
  scenario: Scenario,
  caller: Caller,
  operationName: string,
  overrides: OperationInput = {},
) {
  const params = Object.fromEntries(
    Object.entries(scenario.ids).filter(([name]) =>
      operationName.includes(`/:${name}`),
    ),
  );
  const input: Record<string, object> = {};
  for (const source of [
    {params},
    buildSamples(scenario, caller)[operationName],
    overrides,
  ]) {
    for (const [part, fields] of Object.entries(source ?? {})) {
      input[part] = {...input[part], ...structuredClone(fields)};
    }
  }
  return input as OperationInput;
}

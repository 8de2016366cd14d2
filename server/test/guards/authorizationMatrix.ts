import type {ErrorCode} from '@samewhere/contract';
import type {CallerName} from './scenario';

type Outcome = 'ok' | 'status_404' | ErrorCode;
type MatrixRow = Record<CallerName, Outcome>;

// `createScenario` describes each caller.
export const ATTENDEES: CallerName[] = ['attendee', 'blocked', 'banned'];
export const MEMBERS: CallerName[] = ['member', 'moderator', 'host', 'blocked'];

/** `allowedCallers` succeed and other active users get `refusal`, apart from `exceptions`. */
export function allowOnly(
  allowedCallers: CallerName[],
  refusal: Outcome = 'forbidden',
  exceptions: Partial<MatrixRow> = {},
): MatrixRow {
  return {
    anonymous: 'unauthenticated',
    stranger: refusal,
    attendee: refusal,
    member: refusal,
    moderator: refusal,
    host: refusal,
    blocked: refusal,
    banned: refusal,
    suspended: 'suspended',
    admin: refusal,
    ...Object.fromEntries(allowedCallers.map(name => [name, 'ok'])),
    ...exceptions,
  };
}

export const ACTIVE_USERS = allowOnly([], 'ok');
const EVERYONE: MatrixRow = {...ACTIVE_USERS, anonymous: 'ok', suspended: 'ok'};
const TRIBE_MEMBERS = allowOnly(MEMBERS);
const TRIBE_MODERATORS = allowOnly(['moderator', 'host', 'admin']);
const TRIBE_OWNER = allowOnly(['host', 'admin']);
const ADMINS = allowOnly(['admin']);
const CO_ATTENDEES = allowOnly(ATTENDEES, 'forbidden', {
  blocked: 'user_unavailable',
});
const RECIPIENT = allowOnly(['attendee'], 'not_found');

/** The expected outcome of each operation's sample input, for each caller. */
// prettier-ignore
export const AUTHORIZATION_MATRIX: Record<string, MatrixRow> = {
  'GET /health': EVERYONE,
  'GET /server-info': EVERYONE,
  'GET /openapi.json': EVERYONE,
  'GET /.well-known/apple-app-site-association': EVERYONE,
  'GET /.well-known/assetlinks.json': EVERYONE,
  'GET /terms': EVERYONE,
  'GET /privacy': EVERYONE,
  'GET /child-safety': EVERYONE,
  'GET /delete-account': EVERYONE,
  'POST /delete-account': EVERYONE,
  'GET /e/:eventId': EVERYONE,
  'GET /e/:eventId/cover.jpg': EVERYONE,
  'GET /e/:eventId/calendar.ics': EVERYONE,
  'GET /i/:inviteCode': EVERYONE,
  'GET /media/:uploadId/:fileName': EVERYONE,
  'GET /cities': EVERYONE,
  'GET /categories': EVERYONE,

  'POST /auth/email/request': EVERYONE,
  'POST /auth/email/verify': {...EVERYONE, suspended: 'suspended'},
  'POST /auth/apple': EVERYONE,
  'POST /auth/sign-out': EVERYONE,
  // A suspended user can still delete their account.
  'POST /auth/refresh': {...ACTIVE_USERS, suspended: 'ok'},
  'DELETE /me': {...ACTIVE_USERS, suspended: 'ok'},
  'GET /me': ACTIVE_USERS,
  'PUT /me/profile': ACTIVE_USERS,
  'PATCH /me/profile': ACTIVE_USERS,
  'PUT /me/public-key': ACTIVE_USERS,
  'GET /me/romantic-preferences': ACTIVE_USERS,
  'PUT /me/romantic-preferences': ACTIVE_USERS,
  'GET /me/badges': ACTIVE_USERS,
  'GET /me/events': ACTIVE_USERS,
  'POST /uploads': ACTIVE_USERS,
  'GET /profiles/:userId': {...ACTIVE_USERS, stranger: 'user_unavailable', blocked: 'user_unavailable'},

  'GET /events': ACTIVE_USERS,
  'POST /events': ACTIVE_USERS,
  'GET /events/:eventId': ACTIVE_USERS,
  'PUT /events/:eventId': allowOnly(['host']),
  'POST /events/:eventId/cancel': allowOnly(['host']),
  'PUT /events/:eventId/attendance': ACTIVE_USERS,
  'DELETE /events/:eventId/attendance': ACTIVE_USERS,
  'GET /events/:eventId/attendees': allowOnly(ATTENDEES),
  'GET /events/:eventId/tribes': ACTIVE_USERS,
  'GET /events/:eventId/group': ACTIVE_USERS,
  'PUT /events/:eventId/group': allowOnly(ATTENDEES),
  'DELETE /events/:eventId/group': ACTIVE_USERS,

  'GET /explore': ACTIVE_USERS,
  'GET /explore/summary': ACTIVE_USERS,
  'PUT /explore/skips/:userId': ACTIVE_USERS,
  'DELETE /explore/skips/:userId': ACTIVE_USERS,
  'DELETE /explore/skips': ACTIVE_USERS,
  'GET /connections': ACTIVE_USERS,
  'POST /connections': CO_ATTENDEES,
  'GET /connections/:connectionId': RECIPIENT,
  'PATCH /connections/:connectionId': RECIPIENT,
  'DELETE /connections/:connectionId': RECIPIENT,
  'PUT /connections/:connectionId/seen': ACTIVE_USERS,
  'GET /conversations': ACTIVE_USERS,
  'POST /conversations': CO_ATTENDEES,
  'GET /conversations/with/:userId': CO_ATTENDEES,
  'PUT /conversations/:conversationId/unread-count': RECIPIENT,
  'dm:send': allowOnly(['attendee']),
  'presence:list': ACTIVE_USERS,

  'GET /tribes': ACTIVE_USERS,
  'POST /tribes': ACTIVE_USERS,
  'GET /tribes/discover': ACTIVE_USERS,
  'GET /invites/:inviteCode': {...ACTIVE_USERS, banned: 'banned'},
  'GET /tribes/:tribeId': allowOnly([...MEMBERS, 'admin'], 'not_found', {banned: 'banned'}),
  'PATCH /tribes/:tribeId': TRIBE_OWNER,
  'POST /tribes/:tribeId/close': TRIBE_OWNER,
  'PUT /tribes/:tribeId/membership': {...ACTIVE_USERS, banned: 'banned'},
  'PATCH /tribes/:tribeId/membership': TRIBE_MEMBERS,
  'DELETE /tribes/:tribeId/membership': ACTIVE_USERS,
  'GET /tribes/:tribeId/members': {...TRIBE_MEMBERS, admin: 'ok'},

  'GET /tribes/:tribeId/messages': TRIBE_MEMBERS,
  'GET /tribes/:tribeId/changes': TRIBE_MEMBERS,
  'GET /tribes/:tribeId/senders': TRIBE_MEMBERS,
  'GET /tribes/:tribeId/messages/:messageId': {...TRIBE_MEMBERS, blocked: 'not_found'},
  'GET /tribes/:tribeId/messages/:messageId/reactions': {...TRIBE_MEMBERS, blocked: 'not_found'},
  'tribe:join': TRIBE_MEMBERS,
  'tribe:leave': ACTIVE_USERS,
  'tribe:message': TRIBE_MEMBERS,
  'tribe:read': TRIBE_MEMBERS,
  'tribe:typing': TRIBE_MEMBERS,
  'tribe:react': {...TRIBE_MEMBERS, blocked: 'message_unavailable'},
  'tribe:vote': {...TRIBE_MEMBERS, blocked: 'message_unavailable'},

  'tribe:remove': TRIBE_MODERATORS,
  'tribe:pin': TRIBE_MODERATORS,
  'POST /tribes/:tribeId/invite/reset': TRIBE_MODERATORS,
  'DELETE /tribes/:tribeId/members/:userId': TRIBE_MODERATORS,
  'PUT /tribes/:tribeId/members/:userId/role': TRIBE_OWNER,
  'DELETE /tribes/:tribeId/hidden-moderators': TRIBE_OWNER,
  'POST /tribes/:tribeId/bans': TRIBE_MODERATORS,
  'POST /tribes/:tribeId/timeouts': TRIBE_MODERATORS,
  'GET /tribes/:tribeId/restrictions': TRIBE_MODERATORS,
  'DELETE /tribes/:tribeId/restrictions/:restrictionId': TRIBE_MODERATORS,
  'GET /tribes/:tribeId/posting-rules': TRIBE_MODERATORS,
  'PATCH /tribes/:tribeId/posting-rules': TRIBE_MODERATORS,
  'GET /tribes/:tribeId/review-queue': TRIBE_MODERATORS,
  'POST /tribes/:tribeId/review-queue/:messageId': TRIBE_MODERATORS,
  'GET /tribes/:tribeId/action-log': TRIBE_MODERATORS,

  'GET /blocks': ACTIVE_USERS,
  'PUT /blocks/:userId': ACTIVE_USERS,
  'DELETE /blocks/:userId': ACTIVE_USERS,
  'POST /reports': allowOnly([...MEMBERS, 'admin'], 'not_found'),
  'GET /notifications': ACTIVE_USERS,
  'POST /notifications/read': ACTIVE_USERS,

  'GET /admin/queue-counts': ADMINS,
  'GET /admin/events': ADMINS,
  'POST /admin/events/:eventId/approve': ADMINS,
  'POST /admin/events/:eventId/reject': ADMINS,
  'GET /admin/reports': ADMINS,
  'GET /admin/reports/:reportId': ADMINS,
  'POST /admin/reports/:reportId/resolve': ADMINS,
  'GET /admin/held-messages': ADMINS,
  'POST /admin/held-messages/:messageId/resolve': ADMINS,
  'GET /admin/suspensions': ADMINS,
  'PUT /admin/suspensions/:userId': ADMINS,
  'DELETE /admin/suspensions/:userId': ADMINS,
  'GET /admin/action-log': ADMINS,
};

/** Returns the caller with the most data among those who may perform the operation. */
export function findAllowedCaller(operationName: string) {
  const candidates: CallerName[] = /tribe/.test(operationName)
    ? ['host']
    : ['attendee', 'host'];
  return (
    candidates.find(
      name => AUTHORIZATION_MATRIX[operationName]?.[name] === 'ok',
    ) ?? 'admin'
  );
}

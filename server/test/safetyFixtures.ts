import type {
  ProfileInput,
  ReportInput,
  ReportResolution,
  ReportTargetType,
} from '@samewhere/contract';
import {connectChatMember, type ChatMember} from './chatFixtures';
import {PROFILE_INPUT, type Fixtures, type TestUser} from './fixtures';
import {buildUserRequest} from './requests';

type ApiUser = Pick<TestUser, 'api'>;

/** Creates an approved event in a new city, with one attendee per name in its chat. The first is the host. */
export async function createEventChat<
  const Names extends readonly [string, ...string[]],
>(fixtures: Fixtures, names: Names, title = 'Sunrise Ridge Hike') {
  const cityId = await fixtures.createCity();
  const users = await Promise.all(
    names.map(displayName => fixtures.createUser({displayName, cityId})),
  );
  const event = await fixtures.createApprovedEvent({host: users[0], title});
  await fixtures.joinEvent(users, event.id);
  const members = await Promise.all(
    users.map(user => connectChatMember(user, event.tribeId)),
  );
  return {
    cityId,
    eventId: event.id,
    tribeId: event.tribeId,
    members: members as {[Index in keyof Names]: ChatMember},
  };
}

/** Saves the profile that `createUser` made, with `fields` changed. */
export function saveProfileFields(
  {api, displayName, cityId}: TestUser,
  fields: Partial<ProfileInput>,
) {
  return api.saveProfile({
    body: {...PROFILE_INPUT, displayName, cityId, ...fields},
  });
}

export function reportTarget(
  {api}: ApiUser,
  targetType: ReportTargetType,
  targetId: string,
  fields: Partial<ReportInput> = {},
) {
  return api.createReport({
    body: {targetType, targetId, reason: 'harassment', ...fields},
  });
}

/** Sends the reports simultaneously. */
export function reportMessage(
  reporters: ApiUser[],
  messageId: string,
  fields?: Partial<ReportInput>,
) {
  return Promise.all(
    reporters.map(user =>
      reportTarget(user, 'tribe_message', messageId, fields),
    ),
  );
}

export async function findReportGroup({api}: ApiUser, targetId: string) {
  const {items} = await api.listReports({query: {limit: 100}});
  return items.find(group => group.targetId === targetId);
}

/** The `params` of a request about the open reports of `targetId`. */
export async function getReportRequest(admin: ApiUser, targetId: string) {
  const group = await findReportGroup(admin, targetId);
  if (!group) {
    throw new Error(`no open report with targetId=${targetId}`);
  }
  return {params: {reportId: group.id}};
}

export async function resolveTarget(
  admin: ApiUser,
  targetId: string,
  body: ReportResolution,
) {
  return admin.api.resolveReport({
    ...(await getReportRequest(admin, targetId)),
    body,
  });
}

export function suspendUser(
  {api}: ApiUser,
  user: {userId: string},
  reason = 'Sending spam.',
) {
  return api.suspendUser({...buildUserRequest(user), body: {reason}});
}

/** The logged actions whose target is `userId`, sorted by name. */
export async function listActionsAbout(
  {api}: ApiUser,
  {userId}: {userId: string},
) {
  const {items} = await api.listLoggedActions({query: {limit: 100}});
  return items
    .filter(entry => entry.targetUser?.userId === userId)
    .map(entry => entry.action)
    .sort();
}

/** Serializes every list through which `viewer` could see another attendee. */
export async function readPeopleListsAsText(
  {api}: ApiUser,
  {eventId, tribeId}: {eventId: string; tribeId: string},
) {
  const params = {eventId, tribeId};
  return JSON.stringify(
    await Promise.all([
      api.getEvent({params}),
      api.listAttendees({params}),
      api.listExploreCards({query: {mode: 'social'}}),
      api.listTribes(),
      api.getTribe({params}),
      api.listTribeMembers({params}),
      api.listTribeMessages({params}),
      api.listConnections(),
      api.listNotifications(),
    ]),
  );
}

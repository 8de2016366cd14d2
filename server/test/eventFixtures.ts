import type {EventInput, EventListItem, Page} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {TestUser} from './fixtures';
import {buildEventRequest} from './requests';
import type {TestServer} from './testServer';

/** The input that would submit `event` unchanged, with `changes` applied. */
export function buildEventInput(
  event: EventListItem,
  changes: Partial<EventInput> = {},
): EventInput {
  const {
    title,
    categoryId,
    cityId,
    startLocal,
    endLocal,
    venue,
    description,
    capacity,
  } = event;
  return {
    title,
    categoryId,
    cityId,
    startLocal,
    endLocal,
    venue,
    description,
    capacity,
    coverId: event.cover?.id,
    ...changes,
  };
}

export function editEvent(
  host: TestUser,
  event: EventListItem,
  changes?: Partial<EventInput>,
) {
  return host.api.updateEvent({
    ...buildEventRequest(event),
    body: buildEventInput(event, changes),
  });
}

export async function listTitles(page: Promise<Page<{title: string}>>) {
  return (await page).items.map(({title}) => title);
}

/** Returns the user's notifications about `event`, as `type` or `type:variant`. */
export async function listEventNotifications(
  user: TestUser,
  event: {id: string},
) {
  const {items} = await user.api.listNotifications();
  return items
    .filter(({refId}) => refId === event.id)
    .map(({type, variant}) => (variant ? `${type}:${variant}` : type));
}

/** Creates a host and a guest in a city that no other test uses. */
export async function createCityUsers(
  {fixtures}: TestServer,
  sourceCityId?: string,
) {
  const cityId = await fixtures.createCity(sourceCityId);
  const [host, guest] = await Promise.all([
    fixtures.createUser({cityId}),
    fixtures.createUser({cityId}),
  ]);
  return {cityId, host, guest};
}

export function countAttendances({database}: TestServer, eventId: string) {
  return database.execute(
    sql`SELECT FROM attendances WHERE event_id = ${eventId}`,
  );
}

export async function findQueueEntry(admin: TestUser, event: {id: string}) {
  const {items} = await admin.api.listPendingEvents({query: {limit: 100}});
  return items.find(({id}) => id === event.id);
}

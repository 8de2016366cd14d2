import {expect, test} from 'vitest';
import {editEvent} from '../../../test/eventFixtures';
import {uploadPhoto} from '../../../test/mediaFiles';
import {buildEventRequest} from '../../../test/requests';
import {suspendUser} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();
const {fixtures, clock} = server;

const SUMMER_TIMES = {
  startLocal: '2030-07-10T19:30',
  endLocal: '2030-07-10T22:30',
};

async function fetchCalendarLines(url: string) {
  const response = await fetch(url);
  expect(response.headers.get('content-type')).toBe(
    'text/calendar; charset=utf-8',
  );
  return (await response.text()).replaceAll('\r\n ', '').split(/[\r\n]+/);
}

test('the page has the details, a link preview and an app link, and names nobody', async () => {
  clock.setTime('2030-01-01T00:00Z');
  const users = await Promise.all(
    ['Leila Hostname', 'Amara Guestname'].map(displayName =>
      fixtures.createUser({displayName}),
    ),
  );
  const host = users[0]!;
  const event = await fixtures.createApprovedEvent({
    host,
    coverId: (await uploadPhoto(host)).id,
    ...SUMMER_TIMES,
  });
  await fixtures.joinEvent(users, event.id, 'friends', 'Private note');

  const page = await (await fetch(event.shareUrl!)).text();

  expect(page).toMatch(/Wednesday,? 10 July 2030.+19:30.+22:30/);
  expect(page).toContain('Lumen Terrace, Graça');
  expect(page).toContain(
    '<meta property="og:title" content="Rooftop Jazz at Dusk"',
  );
  expect(page).toContain(`href="samewhere://events/${event.id}"`);
  expect(page).toContain(`href="${event.calendarUrl}"`);
  expect(page).not.toMatch(
    new RegExp(
      `Hostname|Guestname|Private note|${users.map(({userId}) => userId).join('|')}`,
    ),
  );
  const image = await fetch(/og:image" content="(.+?)"/.exec(page)![1]!, {
    method: 'HEAD',
  });
  expect(image.headers.get('content-type')).toBe('image/jpeg');
});

test("the host's markup stays text in the page and in the calendar file", async () => {
  const text =
    '"><script>alert(1)</script>\r\nATTENDEE:a;b\rEND:VEVENT\u2028\v\u0007';
  const event = await fixtures.createApprovedEvent({
    title: text,
    venue: text,
    description: text,
  });

  const page = await (await fetch(event.shareUrl!)).text();
  const lines = await fetchCalendarLines(event.calendarUrl!);

  expect(page).toContain('&quot;&gt;&lt;script&gt;');
  expect(page).not.toContain('<script>');
  expect(lines.join('')).not.toMatch(/[\p{Cc}\u2028]/u);
  expect(lines.filter(line => /^(ATTENDEE|END:VEVENT)/.test(line))).toEqual([
    'END:VEVENT',
  ]);
});

test('the calendar file has UTC times, and the same id with a higher sequence after a change', async () => {
  clock.setTime('2030-01-01T00:00Z');
  const host = await fixtures.createUser();
  const event = await fixtures.createApprovedEvent({host, ...SUMMER_TIMES});

  expect(await fetchCalendarLines(event.calendarUrl!)).toEqual(
    expect.arrayContaining([
      `UID:${event.id}`,
      'SEQUENCE:1',
      'DTSTART:20300710T183000Z',
      'DTEND:20300710T213000Z',
      'SUMMARY:Rooftop Jazz at Dusk',
    ]),
  );
  await editEvent(host, event, {venue: 'The Cellar'});
  expect(await fetchCalendarLines(event.calendarUrl!)).toEqual(
    expect.arrayContaining([
      `UID:${event.id}`,
      'SEQUENCE:2',
      'LOCATION:The Cellar\\, Lisbon',
    ]),
  );
});

test('a pending, cancelled or malformed link gets the same 404 page as that of a suspended host', async () => {
  const host = await fixtures.createUser();
  const pending = await fixtures.createPendingEvent({
    host,
    coverId: (await uploadPhoto(host)).id,
  });
  const cancelled = await host.api.cancelEvent(
    buildEventRequest(await fixtures.createApprovedEvent({host})),
  );
  const suspended = await fixtures.createApprovedEvent();
  await suspendUser(
    await fixtures.getAdmin(),
    {userId: suspended.hostId!},
    'Spam',
  );
  const paths = [pending.id, cancelled.id, 'truncated'].flatMap(id => [
    id,
    `${id}/cover.jpg`,
    `${id}/calendar.ics`,
  ]);

  for (const path of [...paths, suspended.id]) {
    const response = await fetch(`${server.url}/e/${path}`);
    expect(response.status, path).toBe(404);
    expect(await response.text()).toContain('This event isn’t available');
  }
});

import type {EventInput} from '@samewhere/contract';
import {createCityUsers, editEvent} from '@samewhere/server/test/eventFixtures';
import type {Fixtures} from '@samewhere/server/test/fixtures';
import {readDemoImage} from '@samewhere/dev/demo/demoImages';
import {buildEventRequest} from '@samewhere/server/test/requests';
import {expect, goOffline, openLink, pickFiles, test} from '../harness';
import {getButton, getVisibleText} from '../harness/controls';
import {
  buildEventLink,
  fillEventBasics,
  fillEventLogistics,
  getFutureDate,
  openHostedEvents,
} from '../harness/events';
import {captureScreen} from './captureScreen';
import {createPortraitUser, uploadDemoImage} from './demoContent';

const ATTENDEES = [
  [
    'Amara',
    '1997',
    'friends',
    'Three weeks in Lisbon. I’ll be the one asking what every song is called.',
  ],
  ['Tomas', '1993', 'group', 'Better in a small crowd than a big one.'],
  [
    'Yuki',
    '2000',
    'friends',
    'Coming straight from work. Happy to hold a table near the front.',
  ],
  ['Rafa', '1996', 'explore', 'First jazz night ever. Tell me when to clap.'],
  ['Ines', '1999', 'activity_partners', 'Looking for a regular gig buddy.'],
] as const;

async function createEventCity(fixtures: Fixtures) {
  const cityId = await fixtures.createCity();
  const host = await createPortraitUser(fixtures, 'Leila', {cityId});
  const viewer = await createPortraitUser(fixtures, 'Maya', {cityId});

  async function buildOptions(
    coverName: string,
    dayCount: number,
    fields: Partial<EventInput>,
  ) {
    const date = getFutureDate(dayCount);
    const coverId = await uploadDemoImage(host, `covers/${coverName}`);
    return {
      host,
      coverId,
      startLocal: `${date}T19:30`,
      endLocal: `${date}T22:30`,
      ...fields,
    };
  }

  const jazzEvent = await fixtures.createApprovedEvent(
    await buildOptions('jazz', 1, {
      capacity: 10,
      description:
        'A local trio plays two sets as the sun goes down over the river. Shared tables, so it’s an easy one to come to on your own.',
    }),
  );
  const fullEvent = await fixtures.createApprovedEvent(
    await buildOptions('vinyl', 2, {
      title: 'Bring Your Own Vinyl',
      venue: 'The Listening Room',
      capacity: 5,
    }),
  );
  const hikeEvent = await fixtures.createApprovedEvent(
    await buildOptions('hike', 2, {
      title: 'Moonlight Ridge Hike',
      categoryId: 'outdoor',
      venue: 'Pine Gate trailhead',
    }),
  );
  for (const [name, birthYear, intent, note] of ATTENDEES) {
    const user = await createPortraitUser(fixtures, name, {
      cityId,
      birthDate: `${birthYear}-05-10`,
    });
    for (const {id} of [jazzEvent, fullEvent, hikeEvent]) {
      await fixtures.joinEvent([user], id, intent, note);
    }
  }
  await fixtures.joinEvent([viewer], hikeEvent.id, 'group');
  return {host, viewer, jazzEvent, fullEvent, hikeEvent, buildOptions};
}

test('browsing and joining events', async ({fixtures, openApp}) => {
  const {viewer} = await createEventCity(fixtures);
  const page = await openApp({user: viewer});
  await expect(getButton(page, /Rooftop Jazz/)).toBeVisible();
  await captureScreen(page, 'events-list');

  await getButton(page, /Rooftop Jazz/).click();
  await expect(page.getByText('Why people are going')).toBeVisible();
  await captureScreen(page, 'events-detail');

  await getButton(page, 'Join event').click();
  await page.getByRole('radio', {name: 'Make friends'}).click();
  await page
    .getByRole('textbox')
    .fill('New in town and coming solo. Say hi if you like Brazilian jazz!');
  await captureScreen(page, 'events-intent-sheet');

  await getButton(page, 'Join event and tribe').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, /Start your own tribe/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-detail-joined');

  await getButton(page, "See who's going").click();
  await expect(getButton(page, 'Message Amara')).toBeVisible();
  await captureScreen(page, 'events-attendees');

  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('Bea');
  await expect(page.getByText('No one by that name')).toBeVisible();
  await captureScreen(page, 'events-attendees-no-match');
});

test('states of an event', async ({fixtures, openApp}) => {
  const {host, viewer, jazzEvent, fullEvent, hikeEvent} =
    await createEventCity(fixtures);
  await fixtures.joinEvent([viewer], jazzEvent.id);
  const page = await openApp({
    user: viewer,
    deepLink: buildEventLink(fullEvent),
  });
  await getButton(page, 'More options').click();
  await captureScreen(page, 'events-full-menu');
  await getButton(page, 'Close sheet').click();

  await host.api.removeTribeMember({
    params: {tribeId: hikeEvent.tribeId, userId: viewer.userId},
  });
  await openLink(page, buildEventLink(hikeEvent));
  await expect(page.getByText('A moderator removed you')).toBeVisible();
  await captureScreen(page, 'events-banned');
  await getButton(page, 'Leave event').click();
  await captureScreen(page, 'events-leave-sheet');
  await getButton(page, 'Stay').click();

  await host.api.cancelEvent(buildEventRequest(hikeEvent));
  await expect(page.getByText('This event was cancelled.')).toBeVisible();
  await captureScreen(page, 'events-cancelled');

  await page.clock.setSystemTime(jazzEvent.endAt);
  await openLink(page, buildEventLink(jazzEvent));
  await expect(page.getByText('Why people went')).toBeVisible();
  await captureScreen(page, 'events-ended');
});

test('the public event page', async ({fixtures, openApp}) => {
  const {jazzEvent} = await createEventCity(fixtures);
  const page = await openApp();
  await page.goto(jazzEvent.shareUrl!);
  await captureScreen(page, 'events-public-page');
});

test('states of the event list', async ({server, openApp}) => {
  const page = await openApp({user: (await createCityUsers(server)).guest});
  await expect(page.getByText('No events in your city yet')).toBeVisible();
  await page.getByRole('checkbox', {name: 'Music'}).click();
  await expect(getButton(page, 'Clear filters')).toBeVisible();
  await captureScreen(page, 'events-no-match');

  await page.route(/dateRange=week/, () => {});
  await page.getByRole('radio', {name: 'This week'}).click();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, 'events-loading');

  await goOffline(page);
  await page.getByRole('radio', {name: 'Today'}).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'events-error');

  await page.getByRole('checkbox', {name: 'Music'}).click();
  await page.getByRole('radio', {name: 'Any'}).click();
  await expect(getVisibleText(page, /Last updated/)).toBeVisible();
  await captureScreen(page, 'events-empty-offline');
});

test('creating an event', async ({fixtures, openApp}) => {
  const page = await openApp({
    user: await createPortraitUser(fixtures, 'Leila'),
  });
  await getButton(page, 'New event').click();
  await getButton(page, 'Next: when and where').click();
  await captureScreen(page, 'events-form-errors');

  await getButton(page, 'Add cover image').click();
  await pickFiles(getButton(page, 'Choose from library'), {
    name: 'clay.jpg',
    mimeType: 'image/jpeg',
    buffer: await readDemoImage('covers/clay'),
  });
  await fillEventBasics(page, 'Clay & Coffee Morning');
  await expect(getButton(page, 'Edit cover image')).toBeVisible();
  await captureScreen(page, 'events-form-basics');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'events-form-draft-sheet');
  await getButton(page, 'Close sheet').click();

  await getButton(page, 'Next: when and where').click();
  await fillEventLogistics(page);
  await page.getByRole('textbox', {name: 'Capacity'}).fill('12');
  await captureScreen(page, 'events-form-logistics');
  await getButton(page, 'Next: review').click();
  await captureScreen(page, 'events-form-review');
  await getButton(page, 'Submit for review').click();
  await expect(page.getByText('Pending review')).toBeVisible();
  await captureScreen(page, 'events-pending');
});

test('hosted events', async ({fixtures, openApp}) => {
  const {host, jazzEvent, buildOptions} = await createEventCity(fixtures);
  const rejectedEvent = await fixtures.createPendingEvent(
    await buildOptions('comedy', 1, {
      title: 'Open Mic in the Cellar',
      categoryId: 'comedy',
      venue: 'A cellar',
      startLocal: `${getFutureDate(1)}T18:00`,
    }),
  );
  await (
    await fixtures.getAdmin()
  ).api.rejectEvent({
    ...buildEventRequest(rejectedEvent),
    body: {reason: 'Please name the venue, so that people can find it.'},
  });
  await editEvent(host, jazzEvent, {title: 'Rooftop Jazz and Samba'});
  const page = await openApp({user: host});
  await openHostedEvents(page);
  await expect(page.getByText('Edit in review')).toBeVisible();
  await captureScreen(page, 'events-hosting');

  await getButton(page, 'Cancel event').nth(1).click();
  await captureScreen(page, 'events-cancel-sheet');
  await getButton(page, 'Keep event').click();
  await page.getByRole('tab', {name: 'Going'}).click();
  await expect(page.getByText('No plans yet')).toBeVisible();
  await captureScreen(page, 'events-going-empty');
});

test('long and right-to-left text in a running multi-day event', async ({
  fixtures,
  openApp,
}) => {
  const cityId = await fixtures.createCity();
  const host = await fixtures.createUser({
    cityId,
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Sá',
  });
  const viewer = await fixtures.createUser({cityId, displayName: 'ليلى'});
  const event = await fixtures.createApprovedEvent({
    host,
    title:
      'International Festival of Street Food, Natural Wine and Very Long Shared Tables',
    categoryId: 'food',
    venue:
      'Mercado de Santa Clara, Campo de Santa Clara 124, second floor, behind the flea market',
    description: 'مهرجان للطعام على مدى ثلاثة أيام. تعالوا جائعين!',
    startLocal: `${getFutureDate(-1)}T18:00`,
    endLocal: `${getFutureDate(2)}T22:00`,
  });
  await fixtures.joinEvent([host, viewer], event.id, 'activity_partners');
  const page = await openApp({user: viewer, timezoneId: 'America/Lima'});
  await expect(getButton(page, /Street Food/)).toBeVisible();
  await captureScreen(page, 'events-long-list');
  await getButton(page, /Street Food/).click();
  await expect(page.getByText('Why people are going')).toBeVisible();
  await captureScreen(page, 'events-long-detail');
  await getButton(page, "See who's going").click();
  await expect(getButton(page, /^Message/)).toBeVisible();
  await captureScreen(page, 'events-long-attendees');
});

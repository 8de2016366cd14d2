import {randomUUID} from 'node:crypto';
import {connectChatMember} from '@samewhere/server/test/chatFixtures';
import {
  createTestTribe,
  insertTribeMembers,
} from '@samewhere/server/test/tribeFixtures';
import {
  expect,
  goOffline,
  goOnline,
  openLink,
  pickPhoto,
  readSharedLink,
  test,
} from '../harness';
import {openMediaStep, signInOnScreen} from '../harness/accounts';
import {
  getButton,
  navigateBack,
  pressButton,
  selectTab,
  waitForText,
} from '../harness/controls';
import {getTribeRow, openTribeDetails} from '../harness/tribes';

test('creates a tribe that another user discovers, joins, and sees edited and closed', async ({
  fixtures,
  openApp,
}) => {
  const [owner, member] = await fixtures.createUsers(2, {
    cityId: await fixtures.createCity(),
  });
  const event = await fixtures.createApprovedEvent({host: owner});
  await createTestTribe(owner, {name: 'Open Mic Crew'});
  const ownerPage = await openApp({user: owner});
  const nameField = ownerPage.getByRole('textbox', {name: 'Tribe name'});

  await selectTab(ownerPage, 'Tribes');
  await pressButton(ownerPage, 'Create tribe');
  await nameField.fill('Ca');
  await pressButton(ownerPage, 'Create tribe');
  await waitForText(ownerPage, 'Use at least 3 characters.');
  await nameField.fill('Café Crawl');
  await ownerPage
    .getByRole('textbox', {name: 'Description'})
    .fill('Espresso before the jazz');
  await pressButton(ownerPage, /^Linked event/);
  await ownerPage.getByRole('radio', {name: event.title}).click();
  await pressButton(ownerPage, /cover image/i);
  await Promise.all([
    ownerPage.waitForResponse('**/uploads'),
    pickPhoto(getButton(ownerPage, 'Choose from library')),
  ]);
  await goOffline(ownerPage);
  await pressButton(ownerPage, 'Create tribe');
  await waitForText(ownerPage, "Can't reach Samewhere");
  await goOnline(ownerPage);
  await pressButton(ownerPage, 'Retry');
  await waitForText(ownerPage, 'Tribe created');
  expect(
    (await member.api.listEventTribes({params: {eventId: event.id}})).items,
  ).toMatchObject([{name: 'Café Crawl', cover: {id: expect.any(String)}}]);

  const memberPage = await openApp({user: member});
  await selectTab(memberPage, 'Tribes');
  await waitForText(memberPage, 'No tribes yet');
  await pressButton(memberPage, 'See all open tribes');
  await expect(getButton(memberPage, 'Join Open Mic Crew')).toBeVisible();
  await memberPage.getByLabel('Search tribes').fill('cafe');
  await expect(getButton(memberPage, 'Join Open Mic Crew')).toBeHidden();
  await pressButton(memberPage, 'Join Café Crawl');
  await expect(memberPage.getByLabel('Message the tribe')).toBeVisible();

  await pressButton(ownerPage, /^Café Crawl/);
  await pressButton(ownerPage, 'Edit tribe');
  await nameField.fill('Espresso Club');
  await pressButton(ownerPage, 'Close');
  await pressButton(ownerPage, 'Keep editing');
  await pressButton(ownerPage, 'Save changes');
  await expect(
    ownerPage.getByRole('heading', {name: 'Espresso Club'}),
  ).toBeVisible();
  await waitForText(memberPage, 'Espresso Club');

  await pressButton(ownerPage, 'Close tribe');
  await pressButton(ownerPage, 'Close for everyone');
  await waitForText(memberPage, 'This tribe is closed.');
  await expect(memberPage.getByLabel('Message the tribe')).toBeHidden();
});

test('keeps a shared invite through sign-up, and ends it on reset', async ({
  fixtures,
  openApp,
  server,
}) => {
  const owner = await fixtures.createUser();
  const {name} = await createTestTribe(owner, {visibility: 'invite'});
  const ownerPage = await openApp({user: owner});
  await openTribeDetails(ownerPage, name);
  await pressButton(ownerPage, /^Share invite link/);
  const inviteUrl = await readSharedLink(ownerPage);

  const guestPage = await openApp({deepLink: inviteUrl});
  await signInOnScreen(guestPage, server, `${randomUUID()}@example.com`);
  await openMediaStep(guestPage);
  await pressButton(guestPage, 'Show me events');
  await expect(guestPage.getByRole('heading', {name})).toBeVisible();
  await pressButton(guestPage, 'Join tribe');
  await expect(guestPage.getByLabel('Message the tribe')).toBeVisible();

  await pressButton(ownerPage, 'Reset invite link');
  await pressButton(ownerPage, 'Reset link');
  await pressButton(ownerPage, /^Share invite link/);
  expect(await readSharedLink(ownerPage)).not.toBe(inviteUrl);
  await openLink(guestPage, inviteUrl);
  await waitForText(guestPage, 'This invite link no longer works');
});

test("mutes, leaves and rejoins an event's tribe", async ({
  fixtures,
  openApp,
}) => {
  const user = await fixtures.createUser();
  const host = await fixtures.createUser({displayName: 'ليلى'});
  const {
    id: eventId,
    tribeId,
    title,
  } = await fixtures.createApprovedEvent({host});
  await fixtures.joinEvent([user], eventId);
  const page = await openApp({user});

  await openTribeDetails(page, title);
  await page.getByRole('switch', {name: 'Mute tribe'}).click();
  await navigateBack(page, 2);
  await expect(getTribeRow(page, title)).toHaveAccessibleName(/muted/);
  await (
    await connectChatMember(host, tribeId)
  ).sendMessage('Gate 4 at 19:30!');
  await expect(getTribeRow(page, title)).toHaveAccessibleName(
    /1 unread, muted, \u2068ليلى\u2069: \u2068Gate 4 at 19:30!\u2069/,
  );
  await expect(
    page.getByRole('tab', {name: 'Tribes'}),
  ).not.toHaveAccessibleName(/unread/);

  await openTribeDetails(page, title);
  await pressButton(page, 'Leave tribe');
  await pressButton(page, 'Leave');
  await waitForText(page, 'No tribes yet');

  await openLink(page, `samewhere://events/${eventId}`);
  await pressButton(page, 'Rejoin tribe');
  await waitForText(page, 'Gate 4 at 19:30!');
});

test('finds one of 5,000 members, opens their profile and reports the tribe', async ({
  fixtures,
  openApp,
  server,
}) => {
  const [owner, user] = await fixtures.createUsers(2);
  const {id, name} = await createTestTribe(owner, {
    visibility: 'invite',
    members: [user],
  });
  await insertTribeMembers(server.database, id, 4998);
  const page = await openApp({user});

  await openTribeDetails(page, name);
  await waitForText(page, 'Members · 5,000');
  await expect(
    getButton(page, /^(Manage|Host tools|Share invite|Edit tribe)/),
  ).toHaveCount(0);
  await pressButton(page, 'Search members');
  await page.getByRole('textbox', {name: 'Search members'}).fill('4321');
  await pressButton(page, /Member 4321/);
  await expect(page.getByRole('heading', {name: 'Member 4321'})).toBeVisible();

  await navigateBack(page, 2);
  await pressButton(page, 'Report tribe');
  await pressButton(page, /^Spam/);
  await pressButton(page, 'Send report');
  const admin = await fixtures.getAdmin();
  await expect
    .poll(async () =>
      (await admin.api.listReports({query: {limit: 100}})).items.map(
        ({targetId}) => targetId,
      ),
    )
    .toContain(id);
});
